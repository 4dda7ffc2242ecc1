import type { ReactElement } from 'react';
import { Card, ListRow } from '../../../components';
import { usePushPermission } from '../../../features/notifications/usePushPermission';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function QueueShortcuts({ requestCount }: { requestCount: number }): ReactElement {
  const navigation = useAppNavigation();
  const { permission, requestPermission } = usePushPermission();
  return (
    <Card divided>
      {permission === 'undetermined' && (
        <ListRow icon="notifications-active" title="Turn on alerts" onPress={requestPermission} />
      )}
      <ListRow
        icon="group"
        title={requestCount > 0 ? `Account requests (${requestCount})` : 'Account requests'}
        onPress={() => navigation.navigate('AccountRequests')}
      />
    </Card>
  );
}
