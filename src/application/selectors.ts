import type { PlannerState } from './store';
import { listDailyGoals } from '../domain/dailyGoals';
import type { DateKey } from '../domain/dates';
import { findNode, getGoalTree, type GoalNode, type GoalTree } from '../domain/goalTree';
import { getDayCompletion, getLastSelectableDate, type Completion } from '../domain/history';
import { getPlanSummary, type PlanSummary } from '../domain/progress';
import type { DailyGoal, Goal, Profile } from '../domain/schemas';
import { computeCurrentStreak } from '../domain/streaks';
import { listTreeRows, type TreeRow } from '../domain/treeRows';

export function selectProfile(state: PlannerState): Profile {
  return state.data.profile;
}

export function selectHasGoals(state: PlannerState): boolean {
  return state.data.goals.length > 0;
}

export function selectGoalTree(state: PlannerState): GoalTree {
  return getGoalTree(state.data.goals);
}

export function selectGoalNode(state: PlannerState, goalId: string | null): GoalNode | undefined {
  return findNode(selectGoalTree(state), goalId);
}

export interface GoalView {
  goal: Goal;
  area: string;
  progress: number;
}

/** Shallowly equal between states unless this goal or its rolled-up progress changed. */
export function selectGoalView(state: PlannerState, goalId: string | null): GoalView | undefined {
  const node = selectGoalNode(state, goalId);
  return node && { goal: node.goal, area: node.area, progress: node.progress };
}

export function selectPlanSummary(state: PlannerState): PlanSummary {
  return getPlanSummary(selectGoalTree(state));
}

export function selectAreas(state: PlannerState): string[] {
  return selectPlanSummary(state).areas.map(({ area }) => area);
}

export function selectTreeRows(state: PlannerState): TreeRow[] {
  return listTreeRows(selectGoalTree(state), state);
}

export function selectShownDate(state: PlannerState): DateKey {
  return state.selectedDate ?? state.today;
}

export function selectDailyGoals(state: PlannerState, date: DateKey): readonly DailyGoal[] {
  return listDailyGoals(state.data.dailyGoalsByMonth, date);
}

export function selectDayCompletion(state: PlannerState, date: DateKey): Completion {
  return getDayCompletion(state.data.dailyGoalsByMonth, date);
}

export function selectCurrentStreak(state: PlannerState): number {
  return computeCurrentStreak(state.data.dailyGoalsByMonth, state.today);
}

export function selectLastSelectableDate(state: PlannerState): DateKey {
  return getLastSelectableDate(state.data.dailyGoalsByMonth, state.today);
}
