import type { UserNotification } from '@coilside/domain';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { FakeNetwork } from '../../../test/fakeServices';
import { ApiError } from '../../api/ApiError';
import type { ApiClient, RequestOptions } from '../../api/client';
import { clearUserData } from '../../state/deviceData';
import { updatePreferences } from '../../state/preferences';
import { createPushChannel } from './createPushChannel';

jest.mock('expo-notifications', () => ({
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const TARGET = { kind: 'order', id: '7' } as const;
const DENIED = { granted: false, canAskAgain: false };

function createNotification(id: string): UserNotification {
  const createdAt = '2026-01-07T20:41:00.000Z';
  return { id, title: 'Order 1042 is ready', body: 'Pick it up.', target: TARGET, read: false, createdAt };
}

function createResponse(data: unknown) {
  return { notification: { request: { identifier: '0:1767818460%8a1f', content: { data } } } };
}

/** Connects a channel to an API whose requests stay pending until the test settles them. */
async function connectChannel() {
  const requests: (RequestOptions & { resolve(body: unknown): void; reject(error: Error): void })[] = [];
  const api = {
    get: (_path: string, _schema: unknown, options: RequestOptions) =>
      new Promise((resolve, reject) => requests.push({ ...options, resolve, reject })),
  } as ApiClient;
  const network = new FakeNetwork();
  const channel = createPushChannel(network);
  const handler = jest.fn();
  channel.onReceive(handler);
  const disconnect = channel.connect({ userId: '1', api });

  async function resolvePoll(ids: string[], request = requests.at(-1)!) {
    request.resolve({ items: ids.map(createNotification), cursor: ids.at(-1) ?? '10' });
    await jest.advanceTimersByTimeAsync(0);
  }
  async function rejectPoll(kind: ApiError['kind']) {
    requests.at(-1)!.reject(new ApiError(kind, 'The poll failed'));
    await jest.advanceTimersByTimeAsync(0);
  }
  await resolvePoll([]);
  return { channel, requests, network, handler, disconnect, resolvePoll, rejectPoll };
}

beforeEach(() => void jest.useFakeTimers().clearAllMocks());
afterEach(() => void jest.useRealTimers());

describe('polling', () => {
  it('continues from the last cursor, with a timeout longer than the wait', async () => {
    const { requests, resolvePoll } = await connectChannel();
    await resolvePoll(['11']);
    expect(requests.map(({ params }) => params?.after)).toEqual([undefined, '10', '11']);
    expect(requests[2]).toMatchObject({ params: { waitSeconds: 25 }, timeoutMs: 35_000 });
  });

  it('backs off after failures, and polls at once on reconnect and in the foreground', async () => {
    const { requests, network, rejectPoll } = await connectChannel();
    for (const maxDelayMs of [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]) {
      const requestCount = requests.length;
      await rejectPoll('network');
      await jest.advanceTimersByTimeAsync(maxDelayMs / 2 - 1);
      expect(requests).toHaveLength(requestCount);
      await jest.advanceTimersByTimeAsync(maxDelayMs / 2 + 1);
      expect(requests).toHaveLength(requestCount + 1);
    }
    await rejectPoll('offline');
    requests.length = 0;
    network.setStatus('disconnected');
    network.setStatus('online');
    jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
    expect(requests.map(({ params, signal }) => [params?.after, signal?.aborted])).toEqual([
      ['10', true],
      ['10', false],
    ]);
  });

  it('waits as long as a stopping server asks', async () => {
    const { requests } = await connectChannel();
    requests.at(-1)!.resolve({ items: [], cursor: '10', delaySeconds: 12 });
    await jest.advanceTimersByTimeAsync(11_999);
    expect(requests).toHaveLength(2);
    await jest.advanceTimersByTimeAsync(1);
    expect(requests).toHaveLength(3);
  });

  it('repeats a poll whose response was discarded by an account change', async () => {
    const { requests, rejectPoll } = await connectChannel();
    await rejectPoll('cancelled');
    expect(requests.map(({ params }) => params?.after)).toEqual([undefined, '10', '10']);
  });

  it('delivers nothing and stops polling after a disconnect', async () => {
    const { requests, network, handler, disconnect, resolvePoll } = await connectChannel();
    disconnect();
    await resolvePoll(['11']);
    network.setStatus('disconnected');
    network.setStatus('online');
    expect(handler).not.toHaveBeenCalled();
    expect(requests.map(({ signal }) => signal?.aborted)).toEqual([true, true]);
  });

  it('delivers only the three newest messages of a backlog', async () => {
    const { handler, resolvePoll } = await connectChannel();
    await resolvePoll(['11', '12', '13', '14', '15']);
    expect(handler.mock.calls.map(([{ id }]) => id)).toEqual(['13', '14', '15']);
  });
});

describe('presentation', () => {
  it('presents a message as a local notification', async () => {
    const { handler, resolvePoll } = await connectChannel();
    await resolvePoll(['11']);
    expect(handler.mock.calls).toEqual([[{ ...createNotification('11'), hasSystemBanner: true }]]);
    expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: '11',
      content: { title: 'Order 1042 is ready', body: 'Pick it up.', data: { target: TARGET }, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: 'default' } : null,
    });
    expect(expoNotifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.OS === 'android' ? [['default', { name: 'Orders and offers', importance: 6 }]] : [],
    );
  });

  it('leaves the amounts out of a system notification while prices are hidden', async () => {
    const { requests } = await connectChannel();
    updatePreferences({ arePricesHidden: true });
    const items = [{ ...createNotification('11'), body: 'CAP-405R: $14.48' }];
    requests.at(-1)!.resolve({ items, cursor: '11' });
    await jest.advanceTimersByTimeAsync(0);
    updatePreferences({ arePricesHidden: false });
    expect(expoNotifications.scheduleNotificationAsync.mock.lastCall[0].content.body).toBe('CAP-405R: $•••');
  });

  it('still delivers a message when the permission is denied or the system fails', async () => {
    const { handler, resolvePoll } = await connectChannel();
    expoNotifications.getPermissionsAsync.mockResolvedValueOnce(DENIED);
    await resolvePoll(['11']);
    expect(expoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    expoNotifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));
    await resolvePoll(['12']);
    expect(handler.mock.calls.map(([message]) => message.hasSystemBanner)).toEqual([false, false]);
  });

  it('shows a local notification in the foreground, and hides its remote duplicate', async () => {
    createPushChannel(new FakeNetwork());
    const [{ handleNotification }] = expoNotifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification({ request: { trigger: null } })).toMatchObject({
      shouldShowBanner: true,
    });
    expect(await handleNotification({ request: { trigger: { type: 'push' } } })).toMatchObject({
      shouldShowBanner: false,
    });
  });

  // iOS lists a push under its collapse id; ExpoPresentationDelegate.kt puts Firebase's tag into a URL.
  it('does not repeat a remote push that is in the notification center', async () => {
    const { handler, resolvePoll } = await connectChannel();
    const identifier =
      Platform.OS === 'ios' ? '11' : 'expo-notifications://foreign_notifications?tag=11&id=0';
    const presented = [{ request: { identifier, content: {} } }];
    expoNotifications.getPresentedNotificationsAsync
      .mockResolvedValueOnce(presented)
      .mockResolvedValueOnce(presented);
    await resolvePoll(['11', '12']);
    expect(expoNotifications.scheduleNotificationAsync.mock.calls).toMatchObject([[{ identifier: '12' }]]);
    expect(handler.mock.calls.map(([message]) => message.hasSystemBanner)).toEqual([true, true]);
  });

  it('does not repeat a remote push whose tap resumed the app', async () => {
    const { channel, resolvePoll } = await connectChannel();
    const openHandler = jest.fn();
    channel.onOpen(openHandler);
    const [listener] = expoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
    listener(createResponse({ id: '11', target: TARGET }));
    await resolvePoll(['11']);
    expect(openHandler).toHaveBeenCalledWith(TARGET, '11');
    expect(expoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('reports the tap that launched the app, and later taps', () => {
    const handler = jest.fn();
    expoNotifications.getLastNotificationResponse.mockReturnValueOnce(createResponse({ target: TARGET }));
    createPushChannel(new FakeNetwork()).onOpen(handler);
    expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
    const [listener] = expoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
    listener(createResponse({ target: { kind: 'unknown' } }));
    expect(handler.mock.calls.map(([target]) => target)).toEqual([TARGET, null]);
  });
});

it('registers a device token, or null without the permission or a push service', async () => {
  const channel = createPushChannel(new FakeNetwork());
  expect(await channel.register()).toBe('device-token');
  expoNotifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('Firebase is not configured'));
  expect(await channel.register()).toBeNull();
  expoNotifications.requestPermissionsAsync.mockResolvedValueOnce(DENIED);
  expect(await channel.register()).toBeNull();
});

it("removes the previous user's notifications from the notification center", () => {
  createPushChannel(new FakeNetwork());
  jest.mocked(Notifications.dismissAllNotificationsAsync).mockClear();
  clearUserData();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
