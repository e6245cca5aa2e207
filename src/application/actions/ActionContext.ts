import type { Services } from '../../services/Services';
import type { CommitChange } from '../commitChange';
import type { Persistence } from '../persistence';
import type { SynchronizeReminder } from '../reminderSynchronization';
import type { PlannerStore } from '../store';

export interface ActionContext {
  store: PlannerStore;
  services: Services;
  persistence: Persistence;
  commitChange: CommitChange;
  synchronizeReminder: SynchronizeReminder;
  createId: () => string;
}
