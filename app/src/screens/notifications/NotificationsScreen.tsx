import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useMarkNotificationsReadMutation, useNotificationsQuery } from '../../api/notifications';
import { EmptyState, Screen } from '../../components';
import { AccessGate, ScreenHeader, useIsOnline } from '../shared';
import { QueryList } from '../shared/QueryList';
import { NotificationRow } from './NotificationRow';
import { PushPermissionBanner } from './PushPermissionBanner';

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
