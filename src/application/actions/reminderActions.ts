import type { ActionContext } from './ActionContext';
import { updateProfile } from '../../domain/plannerData';

export function createReminderActions({ store, services, commitChange }: ActionContext) {
  const { reminderScheduler } = services;

  return {
    setRemindersEnabled: async (isRequested: boolean) => {
      const isGranted =
        isRequested && (await reminderScheduler.requestPermission().catch(() => false));
      store.setState({ reminderFault: isRequested && !isGranted ? 'permissionDenied' : null });
      commitChange((data) => updateProfile(data, { remindersEnabled: isGranted }));
    },
    setInactivityDays: (inactivityDays: number) =>
      commitChange((data) => updateProfile(data, { inactivityDays })),
    openNotificationSettings: reminderScheduler.openSettings,
    subscribeToReminderOpen: reminderScheduler.subscribeToOpen,
  };
}
