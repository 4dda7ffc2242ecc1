import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useMarkNotificationsReadMutation, useNotificationsQuery } from '../../api/notifications';
import { EmptyState, Screen } from '../../components';
import { AccessGate } from '../../features/account/AccessGate';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { PushPermissionBanner } from '../../features/notifications/PushPermissionBanner';
import { QueryList } from '../../features/query/QueryList';
import { useIsOnline } from '../../features/query/useIsOnline';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen(): ReactElement {
  const query = useNotificationsQuery();
  const { mutate: markRead } = useMarkNotificationsReadMutation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const newestUnreadId = query.data?.find(({ read }) => !read)?.id;

  useEffect(() => {
    if (isFocused && isOnline && newestUnreadId) markRead({ throughId: newestUnreadId });
  }, [isFocused, isOnline, newestUnreadId, markRead]);

  return (
    <Screen scroll={false} gap="md" header={<ScreenHeader title="Notifications" />}>
      <AccessGate level="signed_in" purpose="see your notifications">
        <PushPermissionBanner />
        <QueryList
          query={query}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <NotificationRow notification={item} />}
          empty={
            <EmptyState
              icon="notifications-none"
              title="No notifications yet"
              message="Order updates and store offers will show here."
            />
          }
        />
      </AccessGate>
    </Screen>
  );
}
