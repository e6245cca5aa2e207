import type { PlannerState, PlannerStore } from './store';
import { exceedsCapacity } from '../domain/capacity';
import { toDateKey } from '../domain/dates';
import { getGoalTree, isFinished } from '../domain/goalTree';
import type { ChangeContext, PlannerData } from '../domain/plannerData';

/** Applies a pure change. Returns false if it changed nothing or exceeded the storage limit. */
export type CommitChange = (
  change: (data: PlannerData, context: ChangeContext) => PlannerData,
) => boolean;

function deriveTreeView(state: PlannerState, data: PlannerData): Partial<PlannerState> {
  if (data.goals === state.data.goals) return {};
  const { roots } = getGoalTree(data.goals);
  const previousTree = getGoalTree(state.data.goals);
  const justFinishedRoot = roots.filter(isFinished).find(({ goal }) => {
    const previousRoot = previousTree.nodesById.get(goal.id);
    return previousRoot !== undefined && !isFinished(previousRoot);
  });
  return {
    areaFilter: roots.some(({ area }) => area === state.areaFilter) ? state.areaFilter : null,
    justFinishedGoalId: justFinishedRoot?.goal.id ?? state.justFinishedGoalId,
  };
}

export function createCommitChange(store: PlannerStore, createId: () => string): CommitChange {
  return (change) => {
    const state = store.getState();
    const now = new Date();
    const data = change(state.data, { now, createId });
    if (data === state.data) return false;
    if (exceedsCapacity(data, state.data)) {
      store.setState({ isOverCapacity: true });
      return false;
    }
    // `today` is recomputed because Android pauses the midnight timer in the background.
    store.setState({
      ...deriveTreeView(state, data),
      data,
      today: toDateKey(now),
      isOverCapacity: false,
    });
    return true;
  };
}
