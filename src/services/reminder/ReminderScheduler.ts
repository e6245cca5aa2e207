/** Manages the app's single local notification. */
export interface ReminderScheduler {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings: () => Promise<void>;
  /** `date` must be in the future. */
  schedule: (date: Date) => Promise<void>;
  cancel: () => Promise<void>;
  getPendingDate: () => Promise<Date | null>;
  /** Reports each tap on the notification, including the one that launched the app. */
  subscribeToOpen: (listener: () => void) => () => void;
}
