import type { ReactElement } from 'react';
import {
  Button,
  Card,
  type HeaderAction,
  IconButton,
  type IconName,
  ListRow,
  Row,
  useBreakpoint,
} from '../../../components';
import { usePushPermission } from '../../../features/notifications/usePushPermission';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface QueueShortcutsProps {
  layout: 'toolbar' | 'list';
  requestCount: number;
  onOpenFinished(): void;
}

export function QueueShortcuts({ layout, requestCount, onOpenFinished }: QueueShortcutsProps): ReactElement {
  const navigation = useAppNavigation();
  const { isDesktop } = useBreakpoint();
  const { permission, requestPermission } = usePushPermission();
  const shortcuts: (HeaderAction & { icon: IconName })[] = [
    { icon: 'history', label: 'Finished orders', onPress: onOpenFinished },
    {
      icon: 'group',
      label: requestCount > 0 ? `Account requests (${requestCount})` : 'Account requests',
      badge: requestCount,
      onPress: () => navigation.navigate('AccountRequests'),
    },
  ];
  if (permission === 'undetermined') {
    shortcuts.unshift({ icon: 'notifications-active', label: 'Turn on alerts', onPress: requestPermission });
  }

  if (layout === 'list') {
    return (
      <Card divided>
        {shortcuts.map(({ icon, label, onPress }) => (
          <ListRow key={icon} icon={icon} title={label} onPress={onPress} />
        ))}
      </Card>
    );
  }
  return (
    <Row>
      {shortcuts.map(({ badge, ...shortcut }) =>
        isDesktop ? (
          <Button key={shortcut.icon} {...shortcut} variant={badge ? 'filled' : 'outline'} size="small" />
        ) : (
          <IconButton key={shortcut.icon} {...shortcut} variant="outline" badge={badge} />
        ),
      )}
    </Row>
  );
}
