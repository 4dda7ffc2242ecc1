import type { GestureResponderEvent } from 'react-native';

export const REPEATED_TAP_INTERVAL_MS = 600;
/** Less than the 48 points between the centers of two adjacent controls. */
export const REPEATED_TAP_RADIUS = 36;

interface Tap {
  x: number;
  y: number;
  timeMs: number;
  control: unknown;
  hasChangedNumber: boolean;
}

// One record for the whole app: the second tap of a double tap often reaches another control or screen.
let previousTap: Tap | null = null;

function isRepeatOf(tap: Tap, earlierTap: Tap | null): boolean {
  return (
    earlierTap !== null &&
    tap.timeMs - earlierTap.timeMs < REPEATED_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - earlierTap.x, tap.y - earlierTap.y) <= REPEATED_TAP_RADIUS
  );
}

/**
 * Calls `onPress` unless `event` repeats the previous tap, in time and position. A repeat counts only if both taps
 * were on one control that changes a number. So three taps on a stepper's minus at 3 stop at 1 and do not delete,
 * and another line's stepper that has moved under the finger stays as it is.
 */
export function dispatchTap(
  event: GestureResponderEvent | undefined,
  onPress: () => void,
  changesNumber = false,
): void {
  // A key or a screen reader presses without a position, or at 0, 0.
  if (!event?.nativeEvent.pageX && !event?.nativeEvent.pageY) return onPress();
  // Phones give the time of the touch as `timestamp`, and browsers as `timeStamp`.
  const { pageX: x, pageY: y, timestamp: timeMs = event.timeStamp } = event.nativeEvent;
  const tap = { x, y, timeMs, control: event.currentTarget, hasChangedNumber: false };
  const continuesCount =
    changesNumber && previousTap?.hasChangedNumber && previousTap.control === tap.control;
  const isIgnored = isRepeatOf(tap, previousTap) && !continuesCount;
  previousTap = tap;
  if (isIgnored) return;

  tap.hasChangedNumber = changesNumber;
  const startTimeMs = performance.now();
  onPress();
  // The interval starts once React has rendered the result, which takes a slow phone a part of it.
  queueMicrotask(() => (tap.timeMs += performance.now() - startTimeMs));
}
