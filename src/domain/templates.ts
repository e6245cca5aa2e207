import { addGoals, createGoal, EMPTY_GOAL_DRAFT } from './goals';
import type { ChangeContext, PlannerData } from './plannerData';
import type { GoalLevel } from './schemas';

export interface PlanTemplate {
  title: string;
  note: string;
  area: string;
  middleGoals: readonly { title: string; detailTitles: readonly string[] }[];
}

/** Adds the template as ordinary goals. Its large goal is the first of the appended goals. */
export function addTemplate(
  data: PlannerData,
  { middleGoals, ...largeGoalFields }: PlanTemplate,
  context: ChangeContext,
): PlannerData {
  const largeDraft = { ...EMPTY_GOAL_DRAFT, ...largeGoalFields };
  const nextData = addGoals(data, { level: 'large', parentId: null }, [largeDraft], context);
  const largeGoalId = nextData.goals.at(-1)?.id ?? null;

  const createChild = (level: GoalLevel, parentId: string | null, title: string, order: number) =>
    createGoal({ level, parentId }, order, { ...EMPTY_GOAL_DRAFT, title }, context);
  const descendants = middleGoals.flatMap(({ title, detailTitles }, middleIndex) => {
    const middleGoal = createChild('middle', largeGoalId, title, middleIndex);
    const detailGoals = detailTitles.map((detailTitle, detailIndex) =>
      createChild('detail', middleGoal.id, detailTitle, detailIndex),
    );
    return [middleGoal, ...detailGoals];
  });
  return { ...nextData, goals: [...nextData.goals, ...descendants] };
}
