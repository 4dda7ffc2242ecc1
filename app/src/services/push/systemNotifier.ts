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

export function createSystemNotifier(): SystemNotifier {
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
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { target }, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
      });
      return true;
    },
    onOpen(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const { content, identifier } = notification.request;
        const target = notificationTargetSchema.safeParse(content.data?.target).data ?? null;
        handler(target, idSchema.safeParse(identifier).data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
