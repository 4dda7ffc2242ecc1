import type { Coordinates } from '@coilside/domain';
import { meanBy } from 'es-toolkit';
import { useMemo, useRef, useState, type WheelEvent } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import {
  type Box,
  fitViewport,
  getBoxCenter,
  type Point,
  transformViewport,
  type Viewport,
} from './viewport';

/** A touch that moves less than this many points is still a press on a marker. */
const DRAG_THRESHOLD = 6;
const WHEEL_DELTA_PER_DOUBLING = 300;

interface TouchSample extends Point {
  touchCount: number;
  /** The mean distance of the touches from their center. */
  spread: number;
}

interface ViewportControls {
  viewport: Viewport;
  updateViewport(update: (viewport: Viewport) => Viewport): void;
  /** Drag, pinch and, in a browser, the wheel. */
  gestureProps: ViewProps & { onWheel(event: WheelEvent): void };
}

function sampleTouches({ nativeEvent: { touches } }: GestureResponderEvent): TouchSample {
  const [x, y] = [meanBy(touches, ({ pageX }) => pageX), meanBy(touches, ({ pageY }) => pageY)];
  const spread = meanBy(touches, ({ pageX, pageY }) => Math.hypot(pageX - x, pageY - y));
  return { x, y, spread, touchCount: touches.length };
}

/** Fits `framedPoints` into `contentBox` until the user moves the map, and again when they change. */
export function useViewport(framedPoints: readonly Coordinates[], contentBox: Box): ViewportControls {
  const fittedViewport = useMemo(() => fitViewport(framedPoints, contentBox), [framedPoints, contentBox]);
  const [override, setOverride] = useState<{ base: Viewport; viewport: Viewport } | null>(null);
  const lastSample = useRef<TouchSample>({ x: 0, y: 0, spread: 0, touchCount: 0 });
  const resolveViewport = (state: typeof override): Viewport =>
    state?.base === fittedViewport ? state.viewport : fittedViewport;

  function updateViewport(update: (viewport: Viewport) => Viewport): void {
    setOverride((state) => ({ base: fittedViewport, viewport: update(resolveViewport(state)) }));
  }

  return {
    viewport: resolveViewport(override),
    updateViewport,
    gestureProps: {
      onStartShouldSetResponderCapture(event) {
        lastSample.current = sampleTouches(event);
        return false;
      },
      onStartShouldSetResponder: () => true,
      onMoveShouldSetResponderCapture(event) {
        const { x, y } = sampleTouches(event);
        return Math.hypot(x - lastSample.current.x, y - lastSample.current.y) > DRAG_THRESHOLD;
      },
      onResponderMove(event) {
        const [previous, current] = [lastSample.current, sampleTouches(event)];
        lastSample.current = current;
        if (current.touchCount !== previous.touchCount) return;
        const center = getBoxCenter(contentBox);
        const target = { x: center.x + current.x - previous.x, y: center.y + current.y - previous.y };
        const factor = previous.spread > 0 ? current.spread / previous.spread : 1;
        updateViewport((viewport) => transformViewport(viewport, factor, center, target));
      },
      onWheel({ clientX, clientY, deltaY, currentTarget }) {
        const { left, top } = currentTarget.getBoundingClientRect();
        const factor = 2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING);
        updateViewport((viewport) =>
          transformViewport(viewport, factor, { x: clientX - left, y: clientY - top }),
        );
      },
    },
  };
}
