import { getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from './NetworkMonitor';

export const expoNetworkMonitor: NetworkMonitor = {
  async isOffline() {
    // isInternetReachable is wrong on VPNs, and an unknown state must not block the request.
    const state = await getNetworkStateAsync().catch(() => null);
    return state?.isConnected === false;
  },
};
