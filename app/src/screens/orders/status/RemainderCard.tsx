import { getMissingQty, isOrderOpen, type Order } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, formatExpectedDate, ListRow, useCurrentMinute } from '../../../components';
import { OrderLineRow } from './OrderLineRow';
import { type CardStatus, StatusCard } from './StatusCard';

interface RemainderCardProps {
  order: Order;
  /** `missing`: what an open order cannot hand over. `all`: the whole of a remainder order. */
  units: 'missing' | 'all';
  onPressLine: (productId: string) => void;
}

function getRemainderStatus({ order, units }: RemainderCardProps, now: Date): CardStatus {
  const { state, store, fulfillment, movedToOrderId, remainderOrderId } = order;
  if (movedToOrderId) return { tone: 'info', icon: 'storefront', title: 'Moved to another store' };
  if (state === 'cancelled') return { tone: 'neutral', icon: 'cancel', title: 'Cancelled' };
  if (state === 'picked_up') {
    return {
      tone: 'neutral',
      icon: 'done-all',
      title: remainderOrderId ? 'Partly picked up' : 'Picked up too',
    };
  }
  if (fulfillment.backorderedQty === 0) {
    const isReady = state === 'ready' && units === 'all';
    return { tone: 'success', icon: 'inventory', title: `${isReady ? 'Ready' : 'Arrived'} at ${store.name}` };
  }
  const dateSuffix = fulfillment.expectedDate
    ? `, expected ${formatExpectedDate(fulfillment.expectedDate, now)}`
    : '';
  return { tone: 'warning', icon: 'hourglass-top', title: `Waiting for stock${dateSuffix}` };
}

/** The parts that are left for a later pickup, with where they stand now. */
export function RemainderCard(props: RemainderCardProps): ReactElement {
  const { order, units, onPressLine } = props;
  const now = useCurrentMinute();
  const isWaiting = isOrderOpen(order.state) && order.fulfillment.backorderedQty > 0;
  const lines = order.lines
    .map((line) => (units === 'all' ? line : { ...line, qty: getMissingQty(line) }))
    .filter(({ qty }) => qty > 0);
  return (
    <StatusCard {...getRemainderStatus(props, now)}>
      {lines.map((line) => (
        <OrderLineRow key={line.productId} line={line} onPress={() => onPressLine(line.productId)}>
          {isWaiting && line.backorderedQty < line.qty && (
            <AppText variant="bodySmall" weight="bold" color="success">
              {line.qty - line.backorderedQty} arrived
            </AppText>
          )}
          {isWaiting && lines.length > 1 && line.expectedDate !== null && (
            <AppText variant="bodySmall" weight="bold" color="warning">
              Expected {formatExpectedDate(line.expectedDate, now)}
            </AppText>
          )}
        </OrderLineRow>
      ))}
      {isWaiting && (
        <ListRow
          icon="notifications-active"
          title={
            <AppText
              variant="bodySmall"
              color="textSupporting"
            >{`We'll tell you when it's at ${order.store.name}`}</AppText>
          }
        />
      )}
    </StatusCard>
  );
}
