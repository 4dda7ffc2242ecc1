const INTERVAL_MS = 500;
const RADIUS = 8;

/**
 * Drops the second click of a double click, also when the first one put another button under the pointer.
 * Returns the function that removes the listener.
 */
export function ignoreRepeatedClicks(): () => void {
  let previous: MouseEvent | undefined;
  function filterClick(event: MouseEvent): void {
    // `detail` is 0 for a click from the keyboard or a script.
    if (event.detail === 0 || !(event.target as Element).closest('button, a')) return;
    const isRepeated =
      previous &&
      event.timeStamp - previous.timeStamp < INTERVAL_MS &&
      Math.hypot(event.clientX - previous.clientX, event.clientY - previous.clientY) < RADIUS;
    if (isRepeated) {
      event.preventDefault();
      event.stopPropagation();
    } else previous = event;
  }
  window.addEventListener('click', filterClick, true);
  return () => window.removeEventListener('click', filterClick, true);
}
