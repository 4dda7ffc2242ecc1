import { maskPrices, type UserNotification } from '@coilside/domain';
import { usePreferencesStore } from '../../state/preferences';
import type { NetworkMonitor } from '../Services';
import { startNotificationPoller } from './notificationPoller';
import type { PushChannel, PushMessage } from './PushChannel';
import { createSystemNotifier } from './systemNotifier';

/** Of a backlog only the newest messages are delivered; the notification list has the others. */
const MAX_BATCH_SIZE = 3;

function applyPriceVisibility(notification: UserNotification): UserNotification {
  if (!usePreferencesStore.getState().arePricesHidden) return notification;
  return { ...notification, title: maskPrices(notification.title), body: maskPrices(notification.body) };
}

/** Creates the channel that receives notifications from the app's own API. */
export function createPushChannel(network: NetworkMonitor): PushChannel {
  const { presentNotification, ...notifier } = createSystemNotifier();
  const handlers = new Set<(message: PushMessage) => void>();

  async function deliverNotification(notification: UserNotification): Promise<void> {
    const hasSystemBanner = await notifier
      .getPermission()
      .then(
        (permission) => permission === 'granted' && presentNotification(applyPriceVisibility(notification)),
      )
      .catch(() => false);
    handlers.forEach((handler) => handler({ ...notification, hasSystemBanner }));
  }

  return {
    ...notifier,
    connect: (session) =>
      startNotificationPoller(session, network, async (notifications) => {
        for (const notification of notifications.slice(-MAX_BATCH_SIZE)) {
          await deliverNotification(notification);
        }
      }),
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
