import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { ReminderScheduler } from './ReminderScheduler';
import { i18n } from '../../i18n';

const NOTIFICATION_ID = 'inactivity-reminder';
const CHANNEL_ID = 'reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notification.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

// On Android the `granted` field can be true while notifications are switched off.
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

export function createExpoReminderScheduler(): ReminderScheduler {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async hasPermission() {
      return isGranted(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await createAndroidChannel();
      return isGranted(await Notifications.requestPermissionsAsync());
    },

    openSettings: () => Linking.openSettings(),

    async schedule(date) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: {
          title: i18n.t('notification.title'),
          body: i18n.t('notification.body'),
          sound: true,
          // iOS reports a date trigger as an interval, so the instant is kept with the content.
          data: { dueAt: date.toISOString() },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel() {
      return Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
    },

    async getPendingDate() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      const request = requests.find(({ identifier }) => identifier === NOTIFICATION_ID);
      const dueAt = request?.content.data?.dueAt;
      return typeof dueAt === 'string' ? new Date(dueAt) : null;
    },

    subscribeToOpen(listener) {
      function handleResponse() {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      if (Notifications.getLastNotificationResponse()) handleResponse();
      return () => subscription.remove();
    },
  };
}
