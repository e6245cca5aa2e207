import { getNetworkStateAsync } from 'expo-network';

import { expoNetworkMonitor } from '../../../src/services/network/expoNetworkMonitor';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  [{ isConnected: false }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{}, false],
])('the state %j is offline: %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);
  expect(await expoNetworkMonitor.isOffline()).toBe(expected);
});

test('a failed query is not offline', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('unavailable'));
  expect(await expoNetworkMonitor.isOffline()).toBe(false);
});
