import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { delay, noop } from 'es-toolkit';
import { createStore } from 'zustand';
import type { NetworkMonitor, NetworkStatus } from '../Services';

const PROBE_TIMEOUT_MS = 15_000;
const PROBE_INTERVALS_MS = { online: 60_000, unreachable: 5_000 };

function probeApi(apiUrl: string, signal: AbortSignal): Promise<'online' | 'unreachable'> {
  return axios
    .head(`${apiUrl}/health`, { signal, timeout: PROBE_TIMEOUT_MS, validateStatus: (status) => status < 500 })
    .then(
      () => 'online',
      () => 'unreachable',
    );
}

/**
 * Takes the link's state from NetInfo, and probes the API's health endpoint while there is a link.
 * NetInfo's `isInternetReachable` is unused: whatever its configuration, it passes on the result of Android's
 * own check, which can stay false on a network that reaches the API.
 */
export function createNetInfoMonitor(apiUrl: string): NetworkMonitor {
  const statusStore = createStore<NetworkStatus>(() => 'online');
  let loopController = new AbortController();

  async function runProbeLoop(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const status = await probeApi(apiUrl, signal);
      if (signal.aborted) return;
      statusStore.setState(status);
      await delay(PROBE_INTERVALS_MS[status], { signal }).catch(noop);
    }
  }

  // NetInfo's own probe would request a third-party URL. `configure` drops existing listeners, so it runs first.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  NetInfo.addEventListener(({ isConnected }) => {
    loopController.abort();
    loopController = new AbortController();
    if (isConnected === false) return statusStore.setState('disconnected');
    if (statusStore.getState() === 'disconnected') statusStore.setState('online');
    void runProbeLoop(loopController.signal);
  });

  return {
    subscribe(listener) {
      listener(statusStore.getState());
      return statusStore.subscribe((status) => listener(status));
    },
  };
}
