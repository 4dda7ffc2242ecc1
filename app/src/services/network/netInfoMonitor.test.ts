import axios from 'axios';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createNetInfoMonitor } from './netInfoMonitor';

// NetInfo's own JavaScript runs. The native states have the shape that ConnectivityReceiver.java sends.
jest.unmock('@react-native-community/netinfo');

const adapter = jest.fn();

async function startMonitor() {
  const statuses = [];
  createNetInfoMonitor('http://127.0.0.1/api').subscribe((status) => statuses.push(status));
  await jest.advanceTimersByTimeAsync(0);
  return statuses;
}

async function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'cellular', ...state });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    isConnected: true,
    isInternetReachable: true,
  });
  global.fetch = jest.fn();
  axios.defaults.adapter = adapter.mockReset().mockResolvedValue({ status: 200 });
});
afterEach(() => void jest.useRealTimers());

it("stays online when Android's check fails but the API answers", async () => {
  const statuses = await startMonitor();
  await emitNativeState({ isConnected: true, isInternetReachable: false });
  await jest.advanceTimersByTimeAsync(120_000);
  expect(statuses).toEqual(['online']);
  expect(adapter.mock.lastCall[0]).toMatchObject({ method: 'head', url: 'http://127.0.0.1/api/health' });
  expect(global.fetch).not.toHaveBeenCalled();
});

it('is unreachable from a failed probe until the next successful one', async () => {
  const statuses = await startMonitor();
  adapter.mockRejectedValueOnce(new Error('Network Error'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(statuses).toEqual(['online', 'unreachable']);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(statuses).toEqual(['online', 'unreachable', 'online']);
});

it('sends no probe without a link, and one as soon as it returns', async () => {
  const statuses = await startMonitor();
  adapter.mockClear();
  await emitNativeState({ isConnected: false, isInternetReachable: false });
  await jest.advanceTimersByTimeAsync(120_000);
  expect(adapter).not.toHaveBeenCalled();
  await emitNativeState({ isConnected: true, isInternetReachable: false });
  expect(adapter).toHaveBeenCalledTimes(1);
  expect(statuses).toEqual(['online', 'disconnected', 'online']);
});
