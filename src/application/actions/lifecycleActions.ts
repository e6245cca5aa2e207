import type { ActionContext } from './ActionContext';
import { getDayPeriod, toDateKey } from '../../domain/dates';

export function createLifecycleActions(context: ActionContext) {
  const { store, services, persistence, synchronizeReminder } = context;

  function refreshToday(): void {
    const now = new Date();
    const today = toDateKey(now);
    store.setState((state) => ({
      today,
      dayPeriod: getDayPeriod(now),
      selectedDate: today === state.today ? state.selectedDate : null,
    }));
  }

  return {
    loadPlanner: persistence.load,
    retrySave: persistence.save,
    refreshToday,
    handleForeground: async () => {
      await Promise.all([persistence.save(), synchronizeReminder({ shouldRearm: false })]);
    },
    dismissCapacityNotice: () => store.setState({ isOverCapacity: false }),
    deleteAllData: async (): Promise<boolean> => {
      // The cached files go first, so that success is never reported while a copy remains.
      try {
        services.backupFileService.clearCachedFiles();
      } catch {
        return false;
      }
      return persistence.replace(null);
    },
  };
}
