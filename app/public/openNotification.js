// Runs in the service worker, which receives the taps on the notifications that systemNotifier.web.ts shows.

const ADMIN_PATH_PATTERN = /^\/admin(\/|$)/;

async function openNotification(notification) {
  notification.close();
  // The list starts with the most recently focused tab.
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const appTab = tabs.find(({ url }) => !ADMIN_PATH_PATTERN.test(new URL(url).pathname));
  if (!appTab) return self.clients.openWindow('/notifications');
  appTab.postMessage({ openedNotification: notification.data });
  return appTab.focus();
}

self.addEventListener('notificationclick', (event) => event.waitUntil(openNotification(event.notification)));
