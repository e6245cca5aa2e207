import { createSerialQueue } from './serialQueue';
import { createPlannerScopedState, type PlannerStore } from './store';
import type { PlannerData } from '../domain/plannerData';
import type { PlannerRepository } from '../services/storage/PlannerRepository';

export interface Persistence {
  load: () => Promise<void>;
  save: () => Promise<void>;
  /** Resolves with false, leaving storage and state unchanged, if the write failed. */
  replace: (data: PlannerData | null) => Promise<boolean>;
}

/** Saves every change of `store`. Each task reads the state when it runs, never a stale copy. */
export function startPersistence(store: PlannerStore, repository: PlannerRepository): Persistence {
  const enqueueTask = createSerialQueue();

  async function loadPlanner(): Promise<void> {
    if (store.getState().phase === 'ready') return;
    try {
      const planner = await repository.load();
      store.setState({
        ...createPlannerScopedState(planner),
        phase: planner ? 'ready' : 'onboarding',
      });
    } catch {
      store.setState({ phase: 'unreadable' });
    }
  }

  async function savePlanner(): Promise<void> {
    if (store.getState().phase !== 'ready') return;
    const hasWriteFailed = await repository.save(store.getState()).then(
      () => false,
      () => true,
    );
    if (hasWriteFailed !== store.getState().hasWriteFailed) store.setState({ hasWriteFailed });
  }

  async function replacePlanner(data: PlannerData | null): Promise<boolean> {
    const planner = data && { data, expandedGoalIds: new Set<string>(), lastExportAt: null };
    try {
      await repository.replace(planner);
    } catch {
      return false;
    }
    store.setState({ ...createPlannerScopedState(planner), phase: data ? 'ready' : 'onboarding' });
    return true;
  }

  store.subscribe((state, previous) => {
    const hasChanged =
      state.data !== previous.data ||
      state.expandedGoalIds !== previous.expandedGoalIds ||
      state.lastExportAt !== previous.lastExportAt;
    if (hasChanged) void enqueueTask(savePlanner);
  });

  return {
    load: () => enqueueTask(loadPlanner),
    save: () => enqueueTask(savePlanner),
    replace: (data) => enqueueTask(() => replacePlanner(data)),
  };
}
