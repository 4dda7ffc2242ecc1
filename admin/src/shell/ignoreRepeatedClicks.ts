const INTERVAL_MS = 500;
const RADIUS = 8;

/**
 * Drops the second click of a double click, also when the first one put another button under the pointer.
 * Returns the function that removes the listener.
 */
export function ignoreRepeatedClicks(): () => void {
  let previous: Pick<MouseEvent, 'timeStamp' | 'clientX' | 'clientY'> | undefined;
  function filterClick(event: MouseEvent): void {
    // `detail` is 0 for a click from the keyboard or a script.
    if (event.detail === 0 || !(event.target as Element).closest('button, a')) return;
    const { timeStamp, clientX, clientY } = event;
    const isRepeated =
      previous &&
      timeStamp - previous.timeStamp < INTERVAL_MS &&
      Math.hypot(clientX - previous.clientX, clientY - previous.clientY) < RADIUS;
    if (isRepeated) {
      event.preventDefault();
      event.stopPropagation();
    } else previous = { timeStamp, clientX, clientY };
  }
  window.addEventListener('click', filterClick, true);
  return () => window.removeEventListener('click', filterClick, true);
}
