import { formatCount, type QueueOrder, type QueueStage } from '@coilside/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, EmptyState, ScrollArea, SegmentedControl, useProgressiveList } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { QueueCard } from './QueueCard';
import { groupOrdersByStage } from './queueStages';
import type { QueueView } from './useQueueView';

interface QueueListProps {
  orders: QueueOrder[];
  view: QueueView;
  footer: ReactNode;
}

/** The queue in one column. Arrived customers stay on top under every filter. */
export function QueueList({ orders, view, footer }: QueueListProps): ReactElement {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<QueueStage | 'all'>('all');
  const groups = groupOrdersByStage(orders);
  const selectedGroup = groups.find(({ stage }) => stage === filter);
  const selectedOrders = selectedGroup?.orders ?? orders;
  const waitingOrders = useProgressiveList(selectedOrders.filter(({ arrivedAt }) => !arrivedAt));
  const { requestCount } = view;
  const renderCard = (order: QueueOrder): ReactElement => (
    <QueueCard key={order.id} order={order} view={view} />
  );
  return (
    <>
      <SegmentedControl<QueueStage | 'all'>
        label="Show orders"
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'all', label: 'All', count: orders.length },
          ...groups.map((group) => ({ value: group.stage, label: group.label, count: group.orders.length })),
        ]}
      />
      <ScrollArea key={filter} contentContainerStyle={styles.content}>
        {orders.filter(({ arrivedAt }) => arrivedAt).map(renderCard)}
        {requestCount > 0 && (
          <Banner
            tone="accent"
            icon="person-add"
            title={`${formatCount(requestCount, 'account request')} waiting`}
            onPress={() => navigation.navigate('AccountRequests')}
          />
        )}
        {waitingOrders.map(renderCard)}
        {selectedOrders.length === 0 && (
          <EmptyState
            icon="task-alt"
            tone="success"
            title={selectedGroup?.emptyText ?? 'No open orders'}
            message="Curbside orders show up here by themselves."
          />
        )}
        {footer}
      </ScrollArea>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.sm, paddingBottom: SPACE.lg } });
