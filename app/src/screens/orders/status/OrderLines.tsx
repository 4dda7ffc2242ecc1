import {
  calculateOrderTotals,
  formatItemCount,
  getNextOrderNumber,
  isOrderOpen,
  listPickedLines,
  type Order,
  type OrderLine,
  type OrderTotals,
} from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  formatEventTime,
  IconTile,
  ListRow,
  PaymentNote,
  Row,
  Section,
  Stack,
  SubtotalText,
  useCurrentMinute,
} from '../../../components';
import { CONTROL_HEIGHT, SPACE } from '../../../constants/theme';
import { useArePricesHidden } from '../../../context/PricesHiddenContext';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { OrderLineRow } from './OrderLineRow';
import { RemainderCard } from './RemainderCard';
import { type CardStatus, StatusCard } from './StatusCard';

function SubtotalRow({ totals }: { totals: OrderTotals }): ReactElement {
  const arePricesHidden = useArePricesHidden();
  return (
    <Row wrap justify="space-between">
      <AppText color="textSupporting">
        {arePricesHidden ? 'Prices are hidden' : 'Subtotal before tax'}
      </AppText>
      <SubtotalText variant="heading" totals={totals} />
    </Row>
  );
}

/** Returns an array, so that a divided card draws a divider between the rows. */
function renderPricedRows(order: Order, lines: readonly OrderLine[]): ReactElement[] {
  const totals = calculateOrderTotals(lines);
  return [
    ...lines.map((line) => <OrderLineRow key={line.productId} line={line} />),
    <Stack key="subtotal" gap="xs" style={styles.subtotal}>
      <SubtotalRow totals={totals} />
      {isOrderOpen(order.state) && <PaymentNote accountNo={order.accountNo} totals={totals} />}
    </Stack>,
  ];
}

function getPickupStatus({ state, store, history }: Order, now: Date): CardStatus {
  const pickupEvent = history.find(({ type }) => type === 'picked_up');
  if (state === 'picked_up') {
    const detail = pickupEvent && formatEventTime(pickupEvent.createdAt, now);
    return { tone: 'success', icon: 'check-circle', title: `Picked up at ${store.name}`, detail };
  }
  return state === 'ready'
    ? { tone: 'success', icon: 'check-circle', title: 'Ready for you now' }
    : { tone: 'neutral', icon: 'inventory', title: 'In this pickup' };
}

interface OrderLinesProps {
  order: Order;
  /** The order that `order.remainderOrderId` names, once it has loaded. */
  remainder: Order | undefined;
}

/** Lists what is handed over, and apart from it what stays on order. */
export function OrderLines({ order, remainder }: OrderLinesProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const { state, lines, fulfillment, remainderOrderId } = order;
  const hasMissingUnits = isOrderOpen(state) && fulfillment.pickedQty < fulfillment.orderedQty;
  if (state !== 'picked_up' && !hasMissingUnits) {
    return (
      <Section title={formatItemCount(order.totals.itemCount)}>
        <Card divided>{renderPricedRows(order, lines)}</Card>
      </Section>
    );
  }
  const openOrder = (id: string): void => navigation.push('OrderStatus', { id });
  return (
    <Stack gap={remainderOrderId ? 'none' : 'lg'}>
      {fulfillment.pickedQty > 0 && (
        <StatusCard {...getPickupStatus(order, now)}>
          {renderPricedRows(order, listPickedLines(lines))}
        </StatusCard>
      )}
      {hasMissingUnits && (
        <RemainderCard
          order={order}
          units="missing"
          onPressLine={(id) => navigation.push('PartDetail', { id })}
        />
      )}
      {remainderOrderId !== null && (
        <ListRow
          leading={<IconTile icon="link" size={32} />}
          title={`The rest is on Order ${getNextOrderNumber(order.number)}`}
          style={styles.link}
          onPress={() => openOrder(remainderOrderId)}
        />
      )}
      {remainder && (
        <RemainderCard order={remainder} units="all" onPressLine={() => openOrder(remainder.id)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  subtotal: { padding: SPACE.md },
  link: { minHeight: CONTROL_HEIGHT.small, paddingVertical: SPACE.xs },
});
