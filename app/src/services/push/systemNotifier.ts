import { idSchema, notificationTargetSchema } from '@coilside/domain';
import { noop } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { registerDeviceData } from '../../state/deviceData';
import type { PushPermission, SystemNotifier } from './PushChannel';

const ANDROID_CHANNEL_ID = 'default';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Orders and offers',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function dismissNotifications(): void {
  Notifications.dismissAllNotificationsAsync().catch(noop);
}

/** Returns the server's id of a notification, which a relay sends as the tag or collapse id, and in the data. */
function readNotificationId({
  request: { identifier, content },
}: Notifications.Notification): string | undefined {
  // A notification that Firebase displayed is listed as `expo-notifications://foreign_notifications?tag=17&id=0`.
  const tag = /[?&]tag=(\d+)/.exec(identifier)?.[1];
  return idSchema.safeParse(content.data?.id ?? tag ?? identifier).data;
}

export function createSystemNotifier(): SystemNotifier {
  const openedIds = new Set<string | undefined>();

  /** The poll also returns a message whose remote push the system showed while the app was in the background. */
  async function hasBeenShown(id: string): Promise<boolean> {
    const presentedIds = (await Notifications.getPresentedNotificationsAsync()).map(readNotificationId);
    return presentedIds.includes(id) || openedIds.has(id);
  }

  // The notification center would show the next user messages such as "Order 1042 is ready".
  registerDeviceData('notifications', {
    clearUserData: dismissNotifications,
    clearAllData: dismissNotifications,
  });
  Notifications.setNotificationHandler({
    async handleNotification({ request: { trigger } }) {
      // In the foreground a remote push would duplicate the local notification for the same message.
      const isLocal = !(trigger && 'type' in trigger && trigger.type === 'push');
      return {
        shouldShowBanner: isLocal,
        shouldShowList: isLocal,
        shouldPlaySound: isLocal,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission,
    async register() {
      // Android 13 shows the permission prompt only once a channel exists.
      await createAndroidChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      if (!granted) return null;
      // The request rejects in a build without FCM or APNs credentials.
      const deviceToken = await Notifications.getDevicePushTokenAsync().catch(() => null);
      return deviceToken && String(deviceToken.data);
    },
    async presentNotification({ id, title, body, target }) {
      if (await hasBeenShown(id)) return true;
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        // A remote push that arrives later with this tag or collapse id replaces it.
        identifier: id,
        content: { title, body, data: { target }, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
      });
      return true;
    },
    onOpen(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const id = readNotificationId(notification);
        openedIds.add(id);
        handler(
          notificationTargetSchema.safeParse(notification.request.content.data?.target).data ?? null,
          id,
        );
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
