import { isValidParent } from './goalTree';
import { updateMatchingDailyGoals, type PlannerData } from './plannerData';
import type { Goal } from './schemas';

export type HierarchyError =
  { code: 'duplicateId' } | { code: 'missingParent' | 'wrongParentLevel'; title: string };

export function hasDuplicateIds(records: readonly { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size < records.length;
}

export function findHierarchyError(goals: readonly Goal[]): HierarchyError | null {
  if (hasDuplicateIds(goals)) return { code: 'duplicateId' };
  const goalsById = new Map<string | null, Goal>(goals.map((goal) => [goal.id, goal]));
  for (const { level, parentId, title } of goals) {
    const parent = goalsById.get(parentId);
    const needsParent = parentId !== null || level !== 'large';
    if (needsParent && !parent) return { code: 'missingParent', title };
    if (!isValidParent(level, parent)) return { code: 'wrongParentLevel', title };
  }
  return null;
}

export function clearDanglingLinks(data: PlannerData): PlannerData {
  const detailGoalIds = new Set(
    data.goals.filter(({ level }) => level === 'detail').map(({ id }) => id),
  );
  return updateMatchingDailyGoals(
    data,
    ({ linkedGoalId }) => linkedGoalId !== null && !detailGoalIds.has(linkedGoalId),
    (dailyGoal) => ({ ...dailyGoal, linkedGoalId: null }),
  );
}
