import { cleanup } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { NOW } from './data';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  useCalendars: () => [{ firstWeekday: 2, uses24hourClock: false }],
}));

// Jest has no layout. This is the mock from FlashList's jestSetup, whose other mock is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

setUpTests();

const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];

beforeEach(() => jest.useFakeTimers({ now: NOW }));

// A warning fails the test that caused it.
afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  jest.useRealTimers();
  expect(consoleSpies.flatMap(({ mock }) => mock.calls)).toEqual([]);
});
