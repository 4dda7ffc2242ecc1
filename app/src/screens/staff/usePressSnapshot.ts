import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';

/** A browser sends the click after the release event. */
const RELEASE_DELAY_MS = 350;
/** Ends a snapshot whose release event never arrived. */
const MAX_PRESS_DURATION_MS = 30_000;

/**
 * Returns `value`, but keeps it constant from a press inside the view that has the returned handlers until just
 * after the release, so that neither a refresh nor the press's own result moves a control under the finger.
 */
export function usePressSnapshot<Value>(value: Value): [Value, ViewProps] {
  const [snapshot, setSnapshot] = useState<{ value: Value; lifetimeMs: number } | null>(null);

  useEffect(() => {
    if (!snapshot) return;
    const timeoutId = setTimeout(() => setSnapshot(null), snapshot.lifetimeMs);
    return () => clearTimeout(timeoutId);
  }, [snapshot]);

  function handlePress(): void {
    setSnapshot((current) => ({ value, ...current, lifetimeMs: MAX_PRESS_DURATION_MS }));
  }

  function handleRelease(): void {
    setSnapshot((current) => current && { ...current, lifetimeMs: RELEASE_DELAY_MS });
  }

  return [
    snapshot ? snapshot.value : value,
    // Phones send only touch events, and a mouse sends only pointer events.
    {
      onTouchStart: handlePress,
      onTouchEnd: handleRelease,
      onTouchCancel: handleRelease,
      onPointerDown: handlePress,
      onPointerUp: handleRelease,
      onPointerLeave: handleRelease,
    },
  ];
}
