import type { UserNotification } from '@coilside/domain';
import { noop } from 'es-toolkit';
import { registerDeviceData } from '../../state/deviceData';
import type { OpenHandler, PushPermission, SystemNotifier } from './PushChannel';

type NotificationData = Pick<UserNotification, 'id' | 'target'>;

/** Posted by public/openNotification.js. */
type WorkerMessage = MessageEvent<{ openedNotification?: NotificationData }>;

function readPermission(): PushPermission {
  // A Safari tab on iOS has no Notification API.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Resolves to null on an insecure origin, which has no service workers, and until the first one is installed. */
async function findActiveRegistration(): Promise<ServiceWorkerRegistration | null> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : null;
}

function dismissNotifications(): void {
  findActiveRegistration()
    .then((registration) => registration?.getNotifications())
    .then((notifications) => notifications?.forEach((notification) => notification.close()), noop);
}

export function createSystemNotifier(): SystemNotifier {
  const openHandlers = new Set<OpenHandler>();

  function openNotification({ id, target }: NotificationData): void {
    openHandlers.forEach((handler) => handler(target, id));
  }

  registerDeviceData('notifications', {
    clearUserData: dismissNotifications,
    clearAllData: dismissNotifications,
  });
  navigator.serviceWorker?.addEventListener('message', ({ data }: WorkerMessage) => {
    if (data.openedNotification) openNotification(data.openedNotification);
  });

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
      const options = { body, tag: id, icon: '/icons/icon-192.png', data: { id, target } };
      const registration = await findActiveRegistration();
      if (registration) {
        // The only way on a phone, where the `Notification` constructor throws.
        await registration.showNotification(title, options);
      } else {
        const notification = new Notification(title, options);
        notification.onclick = () => {
          window.focus();
          notification.close();
          openNotification(options.data);
        };
      }
      // The page cannot tell whether the operating system suppressed the notification.
      return false;
    },
    onOpen(handler) {
      openHandlers.add(handler);
      return () => void openHandlers.delete(handler);
    },
  };
}
