/** Calls `listener` when another tab may have changed one of `storageKeys`. Returns the unsubscribe function. */
export function subscribeToExternalWrites(storageKeys: string[], listener: () => void): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  // `key` is null after `localStorage.clear()`.
  window.addEventListener(
    'storage',
    ({ key }) => (key === null || storageKeys.includes(key)) && listener(),
    options,
  );
  // A page in the back/forward cache receives no storage events.
  window.addEventListener('pageshow', ({ persisted }) => persisted && listener(), options);
  return () => controller.abort();
}
