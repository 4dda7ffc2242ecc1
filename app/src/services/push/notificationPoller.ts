import {
  MAX_NOTIFICATION_WAIT_SECONDS,
  notificationPollSchema,
  type UserNotification,
} from '@coilside/domain';
import { delay, noop, random } from 'es-toolkit';
import { AppState } from 'react-native';
import { ApiError } from '../../api/ApiError';
import type { NetworkMonitor, NetworkStatus } from '../Services';
import { joinLeaderElection } from './leaderElection';
import type { PushSession } from './PushChannel';

const POLL_TIMEOUT_MS = (MAX_NOTIFICATION_WAIT_SECONDS + 10) * 1000;
/** A tab without the long poll still checks this often, in case the tab that held it crashed. */
const FOLLOWER_POLL_INTERVAL_MS = 15_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff, with jitter so that clients do not all reconnect at once after a server restart. */
function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) * random(0.5, 1);
}

/** Passes each batch of new notifications to `onBatch`, oldest first. Returns the function that stops it. */
export function startNotificationPoller(
  { userId, api }: PushSession,
  network: NetworkMonitor,
  onBatch: (notifications: UserNotification[]) => void,
): () => void {
  const election = joinLeaderElection(userId, restartLoop);
  let loopController = new AbortController();
  let networkStatus: NetworkStatus = 'online';
  let cursor: string | undefined;

  /** Resolves to the delay before the next request, in milliseconds. */
  async function fetchBatch(signal: AbortSignal): Promise<number> {
    const isLeader = election.isLeader();
    const response = await api.get('/notifications/poll', notificationPollSchema, {
      params: { after: cursor, waitSeconds: isLeader ? MAX_NOTIFICATION_WAIT_SECONDS : 0 },
      timeoutMs: POLL_TIMEOUT_MS,
      signal,
    });
    if (signal.aborted) return 0;
    cursor = response.cursor;
    if (response.delaySeconds) return response.delaySeconds * 1000;
    if (response.items.length === 0) return isLeader ? 0 : FOLLOWER_POLL_INTERVAL_MS;
    if (isLeader) election.notifyFollowers();
    onBatch(response.items);
    return 0;
  }

  async function runLoop(signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    while (!signal.aborted) {
      let delayMs: number;
      try {
        delayMs = await fetchBatch(signal);
        failureCount = 0;
      } catch (error) {
        // The client discards a response when the user's account changed during the request.
        if (error instanceof ApiError && error.kind === 'cancelled') continue;
        failureCount += 1;
        delayMs = calculateRetryDelayMs(failureCount);
      }
      // Android suspends timers in the background, so a successful long poll must not wait for one.
      if (delayMs > 0) await delay(delayMs, { signal }).catch(noop);
    }
  }

  /** Replaces the current request, whose socket may have closed without an error. */
  function restartLoop(): void {
    loopController.abort();
    loopController = new AbortController();
    void runLoop(loopController.signal);
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    election.claimLeadership();
    restartLoop();
  });
  const unsubscribeFromNetwork = network.subscribe((status) => {
    if (status === 'online' && networkStatus !== 'online') restartLoop();
    networkStatus = status;
  });
  restartLoop();

  return () => {
    loopController.abort();
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    election.stop();
  };
}
