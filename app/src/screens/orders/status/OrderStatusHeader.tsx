import {
  calculateOrderTotals,
  canEditOrder,
  formatItemCount,
  isOrderOpen,
  listPickedLines,
  type Order,
} from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, formatPickedCount, HeroHeader, OrderStateBadge, SubtotalText } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { formatOrderHeadline } from '../../../features/orders/orderText';
import { StoreContactButtons } from '../../../features/stores/StoreContactButtons';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function OrderStatusHeader({ order }: { order: Order }): ReactElement {
  const { id, number, state, store, poName, fulfillment } = order;
  const hasPickup = state === 'picked_up' || (isOrderOpen(state) && fulfillment.pickedQty > 0);
  const totals = hasPickup ? calculateOrderTotals(listPickedLines(order.lines)) : order.totals;
  const navigation = useAppNavigation();
  const editAction = { label: 'Edit or cancel', onPress: () => navigation.navigate('EditOrder', { id }) };
  return (
    <HeroHeader
      title={`Order ${number}`}
      onBack={() => navigation.goBack()}
      actions={canEditOrder(state) ? [editAction] : []}
      headline={formatOrderHeadline(order)}
      illustration={state !== 'picked_up' && <OrderStateBadge state={state} />}
    >
      <AppText variant="bodySmall" style={styles.summary}>
        {compact([
          poName,
          hasPickup ? formatPickedCount(fulfillment) : formatItemCount(totals.itemCount),
        ]).join(' · ')}
        <SubtotalText variant="bodySmall" prefix=" · " totals={totals} />
      </AppText>
      <StoreContactButtons store={store} callLabel="Call store" showDirections={isOrderOpen(state)} />
    </HeroHeader>
  );
}

// The summary is not the header's `subtitle`, so that it can extend under the badge.
const styles = StyleSheet.create({ summary: { marginTop: -SPACE.sm } });
