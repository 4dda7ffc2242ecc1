import { formatCount } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { QueueView } from './useQueueView';

interface QueueNoticesProps {
  view: QueueView;
  onOpenShortages: () => void;
}

/** The counter's work other than orders. */
export function QueueNotices({
  view: { requestCount, shortageCount },
  onOpenShortages,
}: QueueNoticesProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      {requestCount > 0 && (
        <Banner
          tone="accent"
          icon="person-add"
          title={`${formatCount(requestCount, 'account request')} waiting`}
          onPress={() => navigation.navigate('AccountRequests')}
        />
      )}
      {shortageCount > 0 && (
        <Banner
          tone="warning"
          icon="inventory"
          title={`${formatCount(shortageCount, 'part')} short on the shelf`}
          onPress={onOpenShortages}
        />
      )}
    </>
  );
}
