// Runs in the service worker. A browser activates a new release only after the last tab closes, never on a
// reload. This also activates it when a tab starts, unless another tab still needs the old release's chunks.
self.addEventListener('message', (event) => {
  if (event.data !== 'activateRelease') return;
  event.waitUntil(
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }).then((tabs) => {
      if (tabs.every(({ id }) => id === event.source.id)) void self.skipWaiting();
    }),
  );
});
