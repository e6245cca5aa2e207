import { createAreaResolver } from './areas';
import { compareByCreation, groupByKey } from './collections';
import { memoizeByReference } from './memoize';
import { MAX_PROGRESS, type Goal, type GoalLevel } from './schemas';

export interface GoalNode {
  readonly goal: Goal;
  /** The resolved area of the large goal at the root of this branch. */
  readonly area: string;
  /** Rolled up from the children; fractional for a large goal. */
  readonly progress: number;
  readonly children: readonly GoalNode[];
}

export interface GoalTree {
  readonly roots: readonly GoalNode[];
  readonly nodesById: ReadonlyMap<string, GoalNode>;
}

export const PARENT_LEVELS = { large: null, middle: 'large', detail: 'middle' } as const;

const NO_CHILDREN: readonly GoalNode[] = [];

export function computeMeanProgress(nodes: readonly GoalNode[]): number {
  if (nodes.length === 0) return 0;
  return nodes.reduce((sum, node) => sum + node.progress, 0) / nodes.length;
}

function computeProgress(goal: Goal, children: readonly GoalNode[]): number {
  if (goal.level === 'detail') return goal.progress;
  const mean = computeMeanProgress(children);
  return goal.level === 'middle' ? Math.round(mean) : mean;
}

function compareSiblings(first: Goal, second: Goal): number {
  return first.order - second.order || compareByCreation(first, second);
}

export const getGoalTree = memoizeByReference((goals: readonly Goal[]): GoalTree => {
  const goalsByParentId = groupByKey(goals, (goal) => goal.parentId);
  const nodesById = new Map<string, GoalNode>();
  const resolveArea = createAreaResolver();

  function buildNodes(parentId: string | null, parentArea?: string): readonly GoalNode[] {
    const siblings = goalsByParentId.get(parentId) ?? [];
    return siblings.sort(compareSiblings).map((goal) => {
      const area = parentArea ?? resolveArea(goal.area);
      const children = goal.level === 'detail' ? NO_CHILDREN : buildNodes(goal.id, area);
      const node = { goal, area, children, progress: computeProgress(goal, children) };
      nodesById.set(goal.id, node);
      return node;
    });
  }

  return { roots: buildNodes(null), nodesById };
});

export function findNode(tree: GoalTree, goalId: string | null): GoalNode | undefined {
  return goalId === null ? undefined : tree.nodesById.get(goalId);
}

export function getChildren(tree: GoalTree, parentId: string | null): readonly GoalNode[] {
  return parentId === null ? tree.roots : (tree.nodesById.get(parentId)?.children ?? NO_CHILDREN);
}

/** Returns the nodes from the large goal down to `goalId`; empty if that goal does not exist. */
export function getPath(tree: GoalTree, goalId: string | null): GoalNode[] {
  const node = findNode(tree, goalId);
  return node ? [...getPath(tree, node.goal.parentId), node] : [];
}

export function listDescendants(node: GoalNode): GoalNode[] {
  return node.children.flatMap((child) => [child, ...listDescendants(child)]);
}

export function isValidParent(level: GoalLevel, parent: Goal | undefined): boolean {
  return (parent?.level ?? null) === PARENT_LEVELS[level];
}

/** Checks the children too, because a middle goal's mean can round up to 100. */
export function isFinished(node: GoalNode): boolean {
  return node.progress === MAX_PROGRESS && node.children.every(isFinished);
}
