import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoReminderScheduler } from '../../../src/services/reminder/expoReminderScheduler';

const mockSystem = {};

// Models the native behaviour that the scheduler depends on.
jest.mock('expo-notifications', () => {
  const isAndroid = jest.requireActual('react-native').Platform.OS === 'android';
  return {
    AndroidImportance: { DEFAULT: 5 },
    PermissionStatus: { GRANTED: 'granted' },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: async (channelId) => mockSystem.channelIds.add(channelId),
    getPermissionsAsync: async () => mockSystem.permission,
    requestPermissionsAsync: async () => ({
      status: isAndroid && mockSystem.channelIds.size === 0 ? 'undetermined' : 'granted',
    }),
    scheduleNotificationAsync: async (request) => {
      if (request.trigger.type === 'date') mockSystem.requests.set(request.identifier, request);
    },
    cancelScheduledNotificationAsync: async (identifier) => mockSystem.requests.delete(identifier),
    getAllScheduledNotificationsAsync: async () =>
      [...mockSystem.requests.values()].map((request) => ({
        ...request,
        trigger: { type: 'timeInterval' },
      })),
    addNotificationResponseReceivedListener: (listener) => {
      mockSystem.listener = listener;
      return { remove: () => (mockSystem.listener = null) };
    },
    getLastNotificationResponse: () => mockSystem.lastResponse,
    clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  };
});

const DATE = new Date(2027, 0, 15, 20);
const LATER_DATE = new Date(2027, 0, 16, 20);

let scheduler;

beforeEach(() => {
  Object.assign(mockSystem, { channelIds: new Set(), requests: new Map(), lastResponse: null });
  scheduler = createExpoReminderScheduler();
});

test('permission can be requested on a fresh install', async () => {
  expect(await scheduler.requestPermission()).toBe(true);
});

test('permission is missing when `granted` is true but the status is denied', async () => {
  mockSystem.permission = { granted: true, status: 'denied' };
  expect(await scheduler.hasPermission()).toBe(false);
});

test('the notification has a date trigger', async () => {
  await scheduler.schedule(DATE);
  expect([...mockSystem.requests.values()]).toMatchObject([
    { trigger: { type: 'date', date: DATE } },
  ]);
});

test('the channel of the trigger exists on Android only', async () => {
  await scheduler.schedule(DATE);
  const [{ trigger }] = mockSystem.requests.values();
  expect(mockSystem.channelIds.has(trigger.channelId)).toBe(Platform.OS === 'android');
});

test('the notification has fixed text', async () => {
  await scheduler.schedule(DATE);
  const [{ content }] = mockSystem.requests.values();
  expect(content).toMatchObject({
    title: 'Time for a small step?',
    body: 'Your goals are where you left them. Pick one thing for today.',
  });
});

test('a second schedule replaces the first', async () => {
  await scheduler.schedule(DATE);
  await scheduler.schedule(LATER_DATE);
  expect(await scheduler.getPendingDate()).toEqual(LATER_DATE);
});

test('cancel leaves none pending', async () => {
  await scheduler.schedule(DATE);
  await scheduler.cancel();
  expect(await scheduler.getPendingDate()).toBeNull();
});

test('the notification is shown in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('the tap that launched the app is reported once', () => {
  mockSystem.lastResponse = {};
  const listener = jest.fn();
  scheduler.subscribeToOpen(listener)();
  scheduler.subscribeToOpen(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('each later tap is reported', () => {
  const listener = jest.fn();
  scheduler.subscribeToOpen(listener);
  mockSystem.listener({});
  mockSystem.listener({});
  expect(listener).toHaveBeenCalledTimes(2);
});
