import { meanBy } from 'es-toolkit';
import { useRef, type WheelEvent } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** A touch that moves less than this many points is still a press on a child. */
const DRAG_THRESHOLD = 6;
const WHEEL_DELTA_PER_DOUBLING = 300;

interface Point {
  x: number;
  y: number;
}

interface TouchSample extends Point {
  touchCount: number;
  /** The mean distance of the touches from their center. */
  spread: number;
}

export interface PanZoomStep {
  factor: number;
  shift: Point;
  /** The point of the view that keeps its position during the zoom. Without one, it is the center. */
  anchor?: Point;
}

export type PanZoomProps = ViewProps & { onWheel(event: WheelEvent): void };

function sampleTouches({ nativeEvent: { touches } }: GestureResponderEvent): TouchSample {
  const [x, y] = [meanBy(touches, ({ pageX }) => pageX), meanBy(touches, ({ pageY }) => pageY)];
  const spread = meanBy(touches, ({ pageX, pageY }) => Math.hypot(pageX - x, pageY - y));
  return { x, y, spread, touchCount: touches.length };
}

/** Returns the props of a view that reports each step of a drag, a pinch or, in a browser, the wheel. */
export function usePanZoomGesture(onStep: (step: PanZoomStep) => void): PanZoomProps {
  const lastSample = useRef<TouchSample>({ x: 0, y: 0, spread: 0, touchCount: 0 });
  return {
    onStartShouldSetResponderCapture(event) {
      lastSample.current = sampleTouches(event);
      return false;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture(event) {
      const { x, y, touchCount } = sampleTouches(event);
      return (
        touchCount > 1 || Math.hypot(x - lastSample.current.x, y - lastSample.current.y) > DRAG_THRESHOLD
      );
    },
    onResponderMove(event) {
      const [previous, current] = [lastSample.current, sampleTouches(event)];
      lastSample.current = current;
      if (current.touchCount !== previous.touchCount) return;
      const factor = previous.spread > 0 ? current.spread / previous.spread : 1;
      onStep({ factor, shift: { x: current.x - previous.x, y: current.y - previous.y } });
    },
    onWheel({ clientX, clientY, deltaY, currentTarget }) {
      const { left, top } = currentTarget.getBoundingClientRect();
      const factor = 2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING);
      onStep({ factor, shift: { x: 0, y: 0 }, anchor: { x: clientX - left, y: clientY - top } });
    },
  };
}
