import { NavigationContainerRefContext } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { use, useCallback, useEffect, useSyncExternalStore } from 'react';
import { ACCOUNT_ACCESS_KEY } from '../../api/accountAccess';
import { NOTIFICATIONS_KEY, useMarkNotificationsReadMutation } from '../../api/notifications';
import { ORDERS_KEY } from '../../api/orders';
import { QUESTIONS_KEY } from '../../api/questions';
import { useToast } from '../../components';
import { useRuntime } from '../../context/RuntimeContext';
import { usePushRegistration } from '../../features/notifications/usePushRegistration';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { OpenHandler } from '../../services/push/PushChannel';
import { useSessionStore } from '../../state/session';
import { openNotificationTarget } from './openNotificationTarget';

const AFFECTED_QUERY_KEYS = [NOTIFICATIONS_KEY, ORDERS_KEY, ACCOUNT_ACCESS_KEY, QUESTIONS_KEY];
/** Thousands of apps receive a promotion together, so it refetches only what it changes. */
const PROMOTION_QUERY_KEYS = [NOTIFICATIONS_KEY, ['promotions']];

function useIsNavigatorReady(): boolean {
  const container = use(NavigationContainerRefContext);
  return useSyncExternalStore(
    (onChange) => container?.addListener('ready', onChange) ?? noop,
    () => container?.isReady() ?? false,
  );
}

/** Connects the push channel for the signed-in user, and handles its messages and taps. Call it once. */
export function usePushDelivery(): void {
  const { services, api, queryClient, profile } = useRuntime();
  const { pushChannel } = services;
  const navigation = useAppNavigation();
  const isNavigatorReady = useIsNavigatorReady();
  const { showToast } = useToast();
  const registerDevice = usePushRegistration();
  const userId = useSessionStore(({ user }) => user?.id);
  const { mutate: markRead } = useMarkNotificationsReadMutation();
  const openNotification = useCallback<OpenHandler>(
    (target, id) => {
      if (id && useSessionStore.getState().user) markRead({ fromId: id, throughId: id });
      openNotificationTarget(navigation, target);
    },
    [markRead, navigation],
  );

  useEffect(() => {
    if (!userId) return;
    // The server keeps the device token per session.
    pushChannel.getPermission().then((permission) => {
      if (permission === 'granted') void registerDevice();
    }, noop);
    return pushChannel.connect({ userId, api });
  }, [pushChannel, api, userId, registerDevice]);

  useEffect(() => {
    if (!userId) return;
    return pushChannel.onReceive(({ id, title, target, hasSystemBanner }) => {
      const isPromotion = target?.kind === 'promotion';
      for (const queryKey of isPromotion ? PROMOTION_QUERY_KEYS : AFFECTED_QUERY_KEYS) {
        // Invalidation alone would keep a query's first request, whose response can predate the message.
        void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
      }
      if (!isPromotion) profile.refreshUser().catch(noop);
      if (hasSystemBanner) return;
      const action = { label: 'View', onPress: () => openNotification(target, id) };
      showToast({ tone: 'info', message: title, action });
    });
  }, [pushChannel, userId, queryClient, profile, openNotification, showToast]);

  // The tap that launched the app is reported at once, and a navigator that is still mounting would drop it.
  useEffect(() => {
    if (isNavigatorReady) return pushChannel.onOpen(openNotification);
  }, [isNavigatorReady, pushChannel, openNotification]);
}
