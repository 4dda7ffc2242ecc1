import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor, NetworkStatus } from '../Services';

function getNetworkStatus(state: NetInfoState): NetworkStatus {
  if (state.isConnected === false) return 'disconnected';
  return state.isInternetReachable === false ? 'unreachable' : 'online';
}

/** Probes the API's health endpoint in place of NetInfo's default third-party URL. */
export function createNetInfoMonitor(apiUrl: string): NetworkMonitor {
  // `configure` drops existing listeners, so it runs before any subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status < 500,
    useNativeReachability: false,
  });
  return { subscribe: (listener) => NetInfo.addEventListener((state) => listener(getNetworkStatus(state))) };
}
