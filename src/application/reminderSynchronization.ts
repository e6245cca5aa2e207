import { createSerialQueue } from './serialQueue';
import type { PlannerState, PlannerStore } from './store';
import { updateProfile } from '../domain/plannerData';
import { computeReminderDate, getInactivityStart, getNextReminderTime } from '../domain/reminder';
import type { ReminderScheduler } from '../services/reminder/ReminderScheduler';

/**
 * `shouldRearm` decides the case of a due time in the past: true schedules the next 20:00, false
 * leaves the system as it is, whether the reminder has fired or is still pending.
 */
export type SynchronizeReminder = (options: { shouldRearm: boolean }) => Promise<void>;

function hasReminderInputChanged({ data }: PlannerState, { data: previous }: PlannerState) {
  if (data === previous) return false;
  return (
    data.profile.remindersEnabled !== previous.profile.remindersEnabled ||
    data.profile.inactivityDays !== previous.profile.inactivityDays ||
    getInactivityStart(data) !== getInactivityStart(previous)
  );
}

/** Keeps the one pending notification consistent with `store`. */
export function startReminderSynchronization(
  store: PlannerStore,
  scheduler: ReminderScheduler,
): SynchronizeReminder {
  const enqueueTask = createSerialQueue();
  // Remains true after a failure, so that the next synchronization still re-arms.
  let isRearmPending = false;

  async function disableIfPermissionRevoked(): Promise<void> {
    if (!store.getState().data.profile.remindersEnabled) return;
    if (await scheduler.hasPermission()) return;
    store.setState(({ data }) => ({
      data: updateProfile(data, { remindersEnabled: false }),
      reminderFault: 'permissionDenied',
    }));
  }

  async function updateNotification(): Promise<Date | null> {
    const dueDate = computeReminderDate(store.getState().data);
    const now = new Date();
    if (dueDate && dueDate <= now && !isRearmPending) return scheduler.getPendingDate();

    await scheduler.cancel();
    if (!dueDate) return null;
    const date = dueDate > now ? dueDate : getNextReminderTime(now);
    await scheduler.schedule(date);
    return date;
  }

  async function runSynchronization(shouldRearm: boolean): Promise<void> {
    const { phase } = store.getState();
    if (phase === 'loading' || phase === 'unreadable') return;
    isRearmPending ||= shouldRearm;
    try {
      await disableIfPermissionRevoked();
      const nextReminderDate = await updateNotification();
      isRearmPending = false;
      store.setState(({ reminderFault }) => ({
        nextReminderDate,
        reminderFault: reminderFault === 'schedulingFailed' ? null : reminderFault,
      }));
    } catch {
      store.setState({ nextReminderDate: null, reminderFault: 'schedulingFailed' });
    }
  }

  const synchronizeReminder: SynchronizeReminder = ({ shouldRearm }) =>
    enqueueTask(() => runSynchronization(shouldRearm));

  store.subscribe((state, previous) => {
    if (state.phase !== previous.phase) void synchronizeReminder({ shouldRearm: false });
    else if (hasReminderInputChanged(state, previous))
      void synchronizeReminder({ shouldRearm: true });
  });

  return synchronizeReminder;
}
