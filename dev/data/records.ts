import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';

import type { DateKey } from '../../src/domain/dates';
import { createGoal, EMPTY_GOAL_DRAFT, type GoalDraft } from '../../src/domain/goals';
import { createPlannerData, groupByMonth, type PlannerData } from '../../src/domain/plannerData';
import type { DailyGoal, Goal, GoalLevel } from '../../src/domain/schemas';

export interface GoalOutline extends Partial<GoalDraft> {
  title: string;
  /** Defaults to the title, which lets tests and samples refer to a goal by its title. */
  id?: string;
  children?: GoalOutline[];
}

const LEVELS: GoalLevel[] = ['large', 'middle', 'detail'];

export function buildGoals(
  outlines: readonly GoalOutline[],
  now: Date,
  parentId: string | null = null,
  depth = 0,
): Goal[] {
  return outlines.flatMap(({ children = [], id, ...fields }, order) => {
    const draft = { ...EMPTY_GOAL_DRAFT, area: 'Health', ...fields };
    const position = { level: LEVELS[depth] ?? 'detail', parentId };
    const goal = createGoal(position, order, draft, { now, createId: () => id ?? fields.title });
    return [goal, ...buildGoals(children, now, goal.id, depth + 1)];
  });
}

export type DailyGoalOutline = Pick<DailyGoal, 'text'> & Partial<DailyGoal>;

export function buildDailyGoals(date: DateKey, outlines: readonly DailyGoalOutline[]): DailyGoal[] {
  const midnight = parseISO(date);
  return outlines.map(({ done = false, ...fields }, index) => ({
    id: `${date}/${index}`,
    date,
    done,
    doneAt: done ? addMinutes(midnight, 60 + index).toISOString() : null,
    linkedGoalId: null,
    createdAt: addMinutes(midnight, index).toISOString(),
    ...fields,
  }));
}

export function buildPlannerData(
  name: string,
  createdAt: Date,
  goals: readonly Goal[],
  dailyGoals: readonly DailyGoal[],
): PlannerData {
  const { profile } = createPlannerData(name, { now: createdAt, createId: () => 'profile' });
  return { profile, goals, dailyGoalsByMonth: groupByMonth(dailyGoals) };
}
