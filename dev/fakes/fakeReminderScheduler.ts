import type { ReminderScheduler } from '../../src/services/reminder/ReminderScheduler';

export interface FakeReminderScheduler extends ReminderScheduler {
  state: {
    isPermissionGranted: boolean;
    calls: ('cancel' | 'schedule' | 'openSettings')[];
    /** Not deduplicated, so that a missing cancel is observable. */
    pendingDates: Date[];
  };
  tapNotification: () => void;
}

export function createFakeReminderScheduler(isPermissionGranted = true): FakeReminderScheduler {
  const state: FakeReminderScheduler['state'] = {
    isPermissionGranted,
    calls: [],
    pendingDates: [],
  };
  const listeners = new Set<() => void>();
  let hasUnreportedTap = false;

  return {
    state,
    hasPermission: () => Promise.resolve(state.isPermissionGranted),
    requestPermission: () => Promise.resolve(state.isPermissionGranted),
    openSettings: () => {
      state.calls.push('openSettings');
      return Promise.resolve();
    },
    schedule: (date) => {
      state.calls.push('schedule');
      state.pendingDates.push(date);
      return Promise.resolve();
    },
    cancel: () => {
      state.calls.push('cancel');
      state.pendingDates = [];
      return Promise.resolve();
    },
    getPendingDate: () => Promise.resolve(state.pendingDates[0] ?? null),
    subscribeToOpen: (listener) => {
      listeners.add(listener);
      if (hasUnreportedTap) listener();
      hasUnreportedTap = false;
      return () => listeners.delete(listener);
    },
    tapNotification: () => {
      hasUnreportedTap = listeners.size === 0;
      for (const listener of listeners) listener();
    },
  };
}
