import type { PlannerState, PlannerStore } from './store';
import { exceedsCapacity } from '../domain/capacity';
import { toDateKey } from '../domain/dates';
import { getGoalTree, isFinished } from '../domain/goalTree';
import type { ChangeContext, PlannerData } from '../domain/plannerData';

/** Applies a pure change. Returns false if it changed nothing or exceeded the storage limit. */
export type CommitChange = (
  change: (data: PlannerData, context: ChangeContext) => PlannerData,
) => boolean;

function findJustFinishedGoalId(data: PlannerData, previous: PlannerData): string | undefined {
  // A deletion can also finish a goal, but its Undo toast must not be replaced.
  if (data.profile.lastProgressAt === previous.profile.lastProgressAt) return undefined;
  const previousNodes = getGoalTree(previous.goals).nodesById;
  return getGoalTree(data.goals)
    .roots.filter(isFinished)
    .find(({ goal }) => {
      const previousRoot = previousNodes.get(goal.id);
      return previousRoot !== undefined && !isFinished(previousRoot);
    })?.goal.id;
}

function deriveTreeView(state: PlannerState, data: PlannerData): Partial<PlannerState> {
  if (data.goals === state.data.goals) return {};
  const { roots } = getGoalTree(data.goals);
  return {
    areaFilter: roots.some(({ area }) => area === state.areaFilter) ? state.areaFilter : null,
    justFinishedGoalId: findJustFinishedGoalId(data, state.data) ?? state.justFinishedGoalId,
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
