import type { OpenHandler, PushPermission, SystemNotifier } from './PushChannel';

function readPermission(): PushPermission {
  // A Safari tab on iOS has no Notification API.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export function createSystemNotifier(): SystemNotifier {
  const openHandlers = new Set<OpenHandler>();
  return {
    getPermission: async () => readPermission(),
    async register() {
      if (readPermission() === 'undetermined') await Notification.requestPermission();
      // A browser has a device token only through its vendor's push service.
      return null;
    },
    async presentNotification({ id, title, body, target }) {
      if (!document.hidden && document.hasFocus()) return false;
      // Tabs that present the same `tag` produce one notification.
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => {
        window.focus();
        notification.close();
        openHandlers.forEach((handler) => handler(target, id));
      };
      // The page cannot tell whether the operating system suppressed the notification.
      return false;
    },
    onOpen(handler) {
      openHandlers.add(handler);
      return () => void openHandlers.delete(handler);
    },
  };
}
