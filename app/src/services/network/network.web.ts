import NetInfo from '@react-native-community/netinfo';
import { createNetInfoMonitor } from './netInfoMonitor';
import type { NetworkMonitor } from '../Services';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // In Chromium NetInfo observes only `navigator.connection`, which misses some disconnects.
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => void NetInfo.refresh());
  }
  return createNetInfoMonitor(apiUrl);
}
