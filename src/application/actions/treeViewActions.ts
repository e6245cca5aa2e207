import { getPath } from '../../domain/goalTree';
import { isInCompletedSection } from '../../domain/treeRows';
import { selectGoalTree } from '../selectors';
import type { PlannerStore } from '../store';
import type { ActionContext } from './ActionContext';

const CLOSED_SEARCH = { isSearchOpen: false, searchQuery: '' };

/** Expands the goal's ancestors, clears what would hide it, and requests a scroll to it. */
export function revealGoal(store: PlannerStore, goalId: string, { shouldExpand = false } = {}) {
  const state = store.getState();
  const path = getPath(selectGoalTree(state), goalId);
  const root = path[0];
  if (!root) return;
  const expandedNodes = shouldExpand ? path : path.slice(0, -1);
  const expandedIds = expandedNodes
    .filter(({ goal }) => goal.level !== 'detail')
    .map(({ goal }) => goal.id);
  // A new set would be written to storage even if its content is the same.
  const isAlreadyExpanded = expandedIds.every((id) => state.expandedGoalIds.has(id));
  store.setState({
    ...CLOSED_SEARCH,
    expandedGoalIds: isAlreadyExpanded
      ? state.expandedGoalIds
      : new Set([...state.expandedGoalIds, ...expandedIds]),
    areaFilter: state.areaFilter === root.area ? state.areaFilter : null,
    isCompletedExpanded: state.isCompletedExpanded || isInCompletedSection(root, state),
    scrollTargetGoalId: goalId,
  });
}

export function createTreeViewActions({ store }: ActionContext) {
  return {
    toggleExpansion: (goalId: string) => {
      const state = store.getState();
      // Ids of deleted goals are dropped here, so that the stored set does not grow forever.
      const { nodesById } = selectGoalTree(state);
      const expandedGoalIds = new Set([...state.expandedGoalIds].filter((id) => nodesById.has(id)));
      if (!expandedGoalIds.delete(goalId)) expandedGoalIds.add(goalId);
      store.setState({ expandedGoalIds });
    },
    toggleCompletedSection: () => {
      store.setState((state) => ({ isCompletedExpanded: !state.isCompletedExpanded }));
    },
    openSearchResult: (goalId: string) => revealGoal(store, goalId, { shouldExpand: true }),
    setAreaFilter: (areaFilter: string | null) => store.setState({ areaFilter }),
    showArea: (area: string) =>
      store.setState({ ...CLOSED_SEARCH, areaFilter: area, leadingArea: area }),
    openSearch: () => store.setState({ isSearchOpen: true, areaFilter: null }),
    closeSearch: () => store.setState(CLOSED_SEARCH),
    setSearchQuery: (searchQuery: string) => store.setState({ searchQuery }),
    clearScrollTarget: () => store.setState({ scrollTargetGoalId: null }),
    clearJustFinishedGoal: () => store.setState({ justFinishedGoalId: null }),
  };
}
