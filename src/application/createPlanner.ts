import type { Services } from '../services/Services';
import type { ActionContext } from './actions/ActionContext';
import { createBackupActions } from './actions/backupActions';
import { createDailyGoalActions } from './actions/dailyGoalActions';
import { createGoalActions } from './actions/goalActions';
import { createLifecycleActions } from './actions/lifecycleActions';
import { createProfileActions } from './actions/profileActions';
import { createReminderActions } from './actions/reminderActions';
import { createSuggestionActions } from './actions/suggestionActions';
import { createTreeViewActions } from './actions/treeViewActions';
import { createCommitChange } from './commitChange';
import { startPersistence } from './persistence';
import { startReminderSynchronization } from './reminderSynchronization';
import { createPlannerStore } from './store';

/** Connects one store to the services. Nothing is read until `actions.loadPlanner()`. */
export function createPlanner(services: Services, createId: () => string) {
  const store = createPlannerStore();
  const context: ActionContext = {
    store,
    services,
    createId,
    commitChange: createCommitChange(store, createId),
    persistence: startPersistence(store, services.plannerRepository),
    synchronizeReminder: startReminderSynchronization(store, services.reminderScheduler),
  };
  const actions = {
    ...createLifecycleActions(context),
    ...createProfileActions(context),
    ...createGoalActions(context),
    ...createTreeViewActions(context),
    ...createDailyGoalActions(context),
    ...createReminderActions(context),
    ...createBackupActions(context),
    ...createSuggestionActions(context),
  };
  return { store, actions };
}

export type Planner = ReturnType<typeof createPlanner>;
