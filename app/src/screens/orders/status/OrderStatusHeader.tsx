import {
  calculateOrderTotals,
  canEditOrder,
  formatItemCount,
  isOrderOpen,
  listPickedLines,
  type Order,
} from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, formatPickedCount, HeroHeader, OrderStateBadge, SubtotalText } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { formatOrderHeadline } from '../../../features/orders/orderText';
import { usePriceToggle } from '../../../features/prices/usePriceToggle';
import { StoreContactButtons } from '../../../features/stores/StoreContactButtons';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** The PO, with the count and total of what the next pickup hands over, or else of the whole order. */
function OrderSummary({ order }: { order: Order }): ReactNode {
  const { state, accountName, poName, fulfillment, lines } = order;
  if (state === 'picked_up') return compact([accountName, poName]).join(' · ');
  const hasPickup = isOrderOpen(state) && fulfillment.pickedQty > 0;
  const totals = hasPickup ? calculateOrderTotals(listPickedLines(lines)) : order.totals;
  return (
    <>
      {compact([poName, hasPickup ? formatPickedCount(fulfillment) : formatItemCount(totals.itemCount)]).join(
        ' · ',
      )}
      <SubtotalText variant="bodySmall" prefix=" · " totals={totals} />
    </>
  );
}

export function OrderStatusHeader({ order }: { order: Order }): ReactElement {
  const { id, number, state, store } = order;
  const navigation = useAppNavigation();
  const priceToggle = usePriceToggle();
  const editAction = { label: 'Edit or cancel', onPress: () => navigation.navigate('EditOrder', { id }) };
  const isPickedUp = state === 'picked_up';
  return (
    <HeroHeader
      title={`Order ${number}`}
      onBack={() => navigation.goBack()}
      actions={compact([canEditOrder(state) && editAction, priceToggle])}
      headline={formatOrderHeadline(order)}
      illustration={!isPickedUp && <OrderStateBadge state={state} />}
    >
      <AppText variant="bodySmall" style={styles.summary}>
        <OrderSummary order={order} />
      </AppText>
      {!isPickedUp && (
        <StoreContactButtons store={store} callLabel="Call store" showDirections={isOrderOpen(state)} />
      )}
    </HeroHeader>
  );
}

// The summary is not the header's `subtitle`, so that it can extend under the badge.
const styles = StyleSheet.create({ summary: { marginTop: -SPACE.sm } });
