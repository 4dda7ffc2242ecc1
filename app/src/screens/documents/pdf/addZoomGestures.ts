import { clamp } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

const WHEEL_ZOOM_RATE = 0.01;
/** A trackpad sends small deltas; one notch of a mouse wheel sends about 100. */
const MAX_WHEEL_DELTA = 25;

function measurePinch({ touches }: TouchEvent): { distance: number; center: Point } | null {
  const [first, second] = Array.from(touches);
  if (!first || !second) return null;
  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    center: { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 },
  };
}

/** Calls `onZoom` for each step of a pinch or of Ctrl + wheel on `element`, until `signal` aborts. */
export function addZoomGestures(
  element: HTMLElement,
  onZoom: (factor: number, anchor: Point) => void,
  signal: AbortSignal,
): void {
  let previousDistance: number | undefined;

  function handleTouch(event: TouchEvent): void {
    const pinch = measurePinch(event);
    if (pinch && event.cancelable) event.preventDefault();
    if (pinch && previousDistance && event.type === 'touchmove')
      onZoom(pinch.distance / previousDistance, pinch.center);
    previousDistance = pinch?.distance;
  }

  // A trackpad pinch also arrives as a wheel event with `ctrlKey`.
  function handleWheel(event: WheelEvent): void {
    if (!event.ctrlKey) return;
    event.preventDefault();
    const delta = clamp(event.deltaY, -MAX_WHEEL_DELTA, MAX_WHEEL_DELTA);
    onZoom(Math.exp(-delta * WHEEL_ZOOM_RATE), { x: event.clientX, y: event.clientY });
  }

  const options = { passive: false, signal };
  element.addEventListener('touchstart', handleTouch, options);
  element.addEventListener('touchmove', handleTouch, options);
  element.addEventListener('wheel', handleWheel, options);
}
