import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useOrderQueueQuery } from '../../api/staffOrders';
import { useStoresQuery } from '../../api/stores';
import {
  AppText,
  Icon,
  OfflineBanner,
  PageHeading,
  Row,
  Screen,
  SkeletonCards,
  Stack,
  useBreakpoint,
} from '../../components';
import { SPACE } from '../../constants/theme';
import { useAuth } from '../../context/useAuth';
import { QueryState } from '../../features/query/QueryState';
import { FinishedOrdersSheet } from './queue/FinishedOrdersSheet';
import { QueueBoard } from './queue/QueueBoard';
import { QueueList } from './queue/QueueList';
import { QueueShortcuts } from './queue/QueueShortcuts';
import { useQueueView } from './queue/useQueueView';
import { usePressSnapshot } from './usePressSnapshot';

/** In a lower window, such as a phone in landscape, the arrived strip would leave the columns no room. */
const MIN_BOARD_HEIGHT = 560;

function SyncStatus({ isStale }: { isStale: boolean }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={isStale ? 'sync-disabled' : 'sync'} size={18} color={isStale ? 'danger' : 'success'} />
      <AppText variant="bodySmall" color={isStale ? 'danger' : 'textSupporting'}>
        {isStale ? 'Not updating' : 'Updated just now'}
      </AppText>
    </Row>
  );
}

/** The Orders tab of a staff member. */
export function StaffQueueScreen(): ReactElement {
  const { user } = useAuth();
  const storeName = useStoresQuery().data?.find(({ id }) => id === user?.staffStoreId)?.name ?? 'Store';
  const query = useOrderQueueQuery();
  const [view, pressHandlers] = usePressSnapshot(useQueueView());
  const [isFinishedVisible, setIsFinishedVisible] = useState(false);
  const { height } = useWindowDimensions();
  const hasBoard = useBreakpoint().hasColumns && height >= MIN_BOARD_HEIGHT;
  const { orders, staleReason } = view;
  const shortcuts = (
    <QueueShortcuts
      layout={hasBoard ? 'toolbar' : 'list'}
      requestCount={view.requestCount}
      onOpenFinished={() => setIsFinishedVisible(true)}
    />
  );
  return (
    <Screen scroll={false} width={hasBoard ? 'wide' : 'content'}>
      <Stack flex gap="md" {...pressHandlers}>
        <Row wrap justify="space-between" style={hasBoard && styles.boardHeader}>
          <PageHeading overline={`${storeName} counter`} title="Staff queue" />
          <Row gap="lg">
            {orders && <SyncStatus isStale={staleReason !== null} />}
            {hasBoard && shortcuts}
          </Row>
        </Row>
        {staleReason !== null && (
          <OfflineBanner
            title={staleReason}
            cachedAt={query.dataUpdatedAt}
            message="New orders and arrivals may be missing."
            retrying={query.isFetching}
            onRetry={() => void query.refetch()}
          />
        )}
        {!orders && (
          <QueryState query={query} skeleton={<SkeletonCards />}>
            {() => null}
          </QueryState>
        )}
        {orders && hasBoard && <QueueBoard orders={orders} view={view} />}
        {orders && !hasBoard && <QueueList orders={orders} view={view} footer={shortcuts} />}
      </Stack>
      <FinishedOrdersSheet
        visible={isFinishedVisible}
        orders={query.data?.finished ?? []}
        onClose={() => setIsFinishedVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ boardHeader: { paddingVertical: SPACE.sm } });
