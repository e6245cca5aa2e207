import { findGoal, getNextOrder, replaceGoal } from './goals';
import { getChildren, getGoalTree, isFinished, isValidParent, type GoalTree } from './goalTree';
import type { PlannerData } from './plannerData';

/** Returns the ids of the siblings that the Tree displays directly above and below `goalId`. */
export function findAdjacentSiblingIds(tree: GoalTree, goalId: string, areaFilter: string | null) {
  const node = tree.nodesById.get(goalId);
  if (!node) return { previousId: undefined, nextId: undefined };
  const siblings = getChildren(tree, node.goal.parentId).filter(
    (sibling) =>
      node.goal.level !== 'large' ||
      (isFinished(sibling) === isFinished(node) &&
        (areaFilter === null || sibling.area === areaFilter)),
  );
  const index = siblings.indexOf(node);
  return { previousId: siblings[index - 1]?.goal.id, nextId: siblings[index + 1]?.goal.id };
}

export function swapSiblings(
  data: PlannerData,
  firstId: string,
  secondId: string,
  now: Date,
): PlannerData {
  const first = findGoal(data, firstId);
  const second = findGoal(data, secondId);
  if (!first || first.parentId !== second?.parentId) return data;

  // All siblings are renumbered, because imported or restored goals can share an order value.
  const siblingIds = getChildren(getGoalTree(data.goals), first.parentId).map(
    ({ goal }) => goal.id,
  );
  const ordersById = new Map(siblingIds.map((id, index) => [id, index]));
  ordersById.set(firstId, siblingIds.indexOf(secondId));
  ordersById.set(secondId, siblingIds.indexOf(firstId));
  const goals = data.goals.map((goal) => {
    const order = ordersById.get(goal.id) ?? goal.order;
    return order === goal.order ? goal : { ...goal, order, updatedAt: now.toISOString() };
  });
  return { ...data, goals };
}

export function hasAlternativeParent(data: PlannerData, goalId: string): boolean {
  const goal = findGoal(data, goalId);
  if (!goal) return false;
  return data.goals.some((other) => other.id !== goal.parentId && isValidParent(goal.level, other));
}

/** Makes the goal the last child of `parentId`. Returns `data` if that is not a valid new parent. */
export function moveGoalToParent(
  data: PlannerData,
  goalId: string,
  parentId: string,
  now: Date,
): PlannerData {
  const goal = findGoal(data, goalId);
  const parent = findGoal(data, parentId);
  if (!goal || !parent || goal.parentId === parentId) return data;
  if (!isValidParent(goal.level, parent)) return data;
  return replaceGoal(data, { ...goal, parentId, order: getNextOrder(data, parentId) }, now);
}
