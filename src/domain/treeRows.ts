import { isFinished, type GoalNode, type GoalTree } from './goalTree';
import type { GoalLevel } from './schemas';
import { createGoalMatcher, isBlankQuery, listMatchesWithAncestors } from './search';

export interface TreeView {
  areaFilter: string | null;
  searchQuery: string;
  expandedGoalIds: ReadonlySet<string>;
  isCompletedExpanded: boolean;
  /** A large goal that was just finished. It keeps its position until its animation has ended. */
  justFinishedGoalId: string | null;
}

/** Structure only: a row component reads its goal from the store, so progress changes no row. */
export interface TreeRow {
  /** `addChild` stands in for the children of an expanded goal that has none. */
  kind: GoalLevel | 'addChild' | 'completedHeader';
  goalId: string;
  isExpanded: boolean;
}

function appendRows(rows: TreeRow[], nodes: readonly GoalNode[], view: TreeView): void {
  nodes.forEach(({ goal, children }) => {
    const isExpanded = goal.level !== 'detail' && view.expandedGoalIds.has(goal.id);
    rows.push({ kind: goal.level, goalId: goal.id, isExpanded });
    if (!isExpanded) return;
    if (children.length > 0) appendRows(rows, children, view);
    else rows.push({ kind: 'addChild', goalId: goal.id, isExpanded: false });
  });
}

function filterRoots({ roots }: GoalTree, { areaFilter }: TreeView): readonly GoalNode[] {
  return areaFilter === null ? roots : roots.filter(({ area }) => area === areaFilter);
}

export function isInCompletedSection(root: GoalNode, view: TreeView): boolean {
  return isFinished(root) && root.goal.id !== view.justFinishedGoalId;
}

export function listCompletedRoots(tree: GoalTree, view: TreeView): GoalNode[] {
  return filterRoots(tree, view).filter((root) => isInCompletedSection(root, view));
}

export function listTreeRows(tree: GoalTree, view: TreeView): TreeRow[] {
  const roots = filterRoots(tree, view);
  if (!isBlankQuery(view.searchQuery)) {
    const nodes = listMatchesWithAncestors(roots, createGoalMatcher(view.searchQuery));
    return nodes.map(({ goal }) => ({ kind: goal.level, goalId: goal.id, isExpanded: true }));
  }

  const completedRoots = new Set(listCompletedRoots(tree, view));
  const activeRoots = roots.filter((root) => !completedRoots.has(root));
  const rows: TreeRow[] = [];
  appendRows(rows, activeRoots, view);
  if (completedRoots.size > 0) {
    rows.push({ kind: 'completedHeader', goalId: '', isExpanded: view.isCompletedExpanded });
    if (view.isCompletedExpanded) appendRows(rows, [...completedRoots], view);
  }
  return rows;
}

export function areTreeRowsEqual(first: readonly TreeRow[], second: readonly TreeRow[]): boolean {
  return (
    first.length === second.length &&
    first.every((row, index) => {
      const other = second[index];
      return (
        row.goalId === other?.goalId &&
        row.kind === other.kind &&
        row.isExpanded === other.isExpanded
      );
    })
  );
}
