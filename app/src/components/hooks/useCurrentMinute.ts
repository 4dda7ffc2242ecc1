import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 15_000;

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

function getMinuteTimestamp(): number {
  return Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;
}

/** Returns the start of the current minute and re-renders when it changes. */
export function useCurrentMinute(): Date {
  const timestamp = useSyncExternalStore(subscribeToClock, getMinuteTimestamp);
  return useMemo(() => new Date(timestamp), [timestamp]);
}
