import { findGoal } from './goals';
import { getGoalTree, isValidParent, listDescendants } from './goalTree';
import { clearDanglingLinks } from './integrity';
import { listAllDailyGoals, updateMatchingDailyGoals, type PlannerData } from './plannerData';
import type { DailyGoal, Goal } from './schemas';

/** Everything that the deletion of `goal` removes, and that Undo restores. */
export interface GoalDeletion {
  goal: Goal;
  descendants: readonly Goal[];
  linkedGoalIdsByDailyGoalId: ReadonlyMap<string, string | null>;
}

export function describeGoalDeletion(data: PlannerData, goalId: string): GoalDeletion | null {
  const node = getGoalTree(data.goals).nodesById.get(goalId);
  if (!node) return null;
  const descendants = listDescendants(node).map(({ goal }) => goal);
  const deletedIds = new Set<string | null>([goalId, ...descendants.map(({ id }) => id)]);
  const links = listAllDailyGoals(data.dailyGoalsByMonth)
    .filter(({ linkedGoalId }) => deletedIds.has(linkedGoalId))
    .map(({ id, linkedGoalId }) => [id, linkedGoalId] as const);
  return { goal: node.goal, descendants, linkedGoalIdsByDailyGoalId: new Map(links) };
}

export function applyGoalDeletion(data: PlannerData, deletion: GoalDeletion): PlannerData {
  const deletedIds = new Set([deletion.goal, ...deletion.descendants].map(({ id }) => id));
  return clearDanglingLinks({ ...data, goals: data.goals.filter(({ id }) => !deletedIds.has(id)) });
}

/** Keeps later changes. Returns `data` if the parent no longer exists or the goals already do. */
export function revertGoalDeletion(data: PlannerData, deletion: GoalDeletion): PlannerData {
  const { goal, descendants, linkedGoalIdsByDailyGoalId } = deletion;
  const goals = [goal, ...descendants];
  if (!isValidParent(goal.level, findGoal(data, goal.parentId))) return data;
  if (goals.some(({ id }) => findGoal(data, id))) return data;

  const isStillUnlinked = ({ id, linkedGoalId }: DailyGoal) =>
    linkedGoalId === null && linkedGoalIdsByDailyGoalId.has(id);
  return updateMatchingDailyGoals(
    { ...data, goals: [...data.goals, ...goals] },
    isStillUnlinked,
    (item) => ({ ...item, linkedGoalId: linkedGoalIdsByDailyGoalId.get(item.id) ?? null }),
  );
}
