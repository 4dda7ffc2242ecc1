import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUnreadCountQuery } from '../../api/notifications';
import { IconButton } from '../../components';
import { SPACE } from '../../constants/theme';
import { useAuth } from '../../context/useAuth';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** The last control of a header, with the unread count. It renders nothing for a guest. */
export function NotificationBell(): ReactElement | null {
  const navigation = useAppNavigation();
  const { user } = useAuth();
  const unreadCount = useUnreadCountQuery().data ?? 0;
  if (!user) return null;
  return (
    <IconButton
      icon="notifications-none"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badge={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
      style={styles.bell}
    />
  );
}

// The negative margin aligns the glyph, not its touch target, with the gutter.
const styles = StyleSheet.create({ bell: { marginRight: -SPACE.md } });
