import type { NotificationTarget, UserNotification } from '@coilside/domain';
import type { ReactElement } from 'react';
import {
  AppText,
  Badge,
  Card,
  formatEventTime,
  type IconName,
  IconTile,
  joinIdentifiers,
  ListRow,
  Row,
  useCurrentMinute,
} from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { openNotificationTarget } from './openNotificationTarget';

const TARGET_ICONS: Record<NotificationTarget['kind'], IconName> = {
  order: 'receipt-long',
  staff_order: 'storefront',
  promotion: 'local-offer',
  question: 'chat',
  staff_question: 'help',
  account: 'business',
  account_requests: 'person-add',
};

export function NotificationRow({ notification }: { notification: UserNotification }): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const { title, body, target, read, createdAt } = notification;
  const icon = target ? TARGET_ICONS[target.kind] : 'notifications';
  return (
    <Card divided>
      <ListRow
        leading={<IconTile icon={icon} tone={read ? 'neutral' : 'accent'} />}
        title={title}
        onPress={target ? () => openNotificationTarget(navigation, target) : undefined}
      >
        <AppText variant="bodySmall" color="textPrimary">
          {joinIdentifiers(body)}
        </AppText>
        <Row wrap justify="space-between">
          <AppText variant="bodySmall">{formatEventTime(createdAt, now)}</AppText>
          {!read && <Badge tone="accent" label="New" />}
        </Row>
      </ListRow>
    </Card>
  );
}
