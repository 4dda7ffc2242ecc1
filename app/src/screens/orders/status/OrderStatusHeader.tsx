import { canEditOrder, formatItemCount, isOrderOpen, type Order } from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, formatSubtotal, HeroHeader, OrderStateBadge } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { formatOrderHeadline } from '../../../features/orders/orderText';
import { StoreContactButtons } from '../../../features/stores/StoreContactButtons';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function OrderStatusHeader({ order }: { order: Order }): ReactElement {
  const { id, number, state, store, poName, totals } = order;
  const navigation = useAppNavigation();
  const editAction = { label: 'Edit or cancel', onPress: () => navigation.navigate('EditOrder', { id }) };
  return (
    <HeroHeader
      title={`Order ${number}`}
      onBack={() => navigation.goBack()}
      actions={canEditOrder(state) ? [editAction] : []}
      headline={formatOrderHeadline(state, store.name)}
      illustration={<OrderStateBadge state={state} />}
    >
      <AppText variant="bodySmall" style={styles.summary}>
        {compact([poName, formatItemCount(totals.itemCount), formatSubtotal(totals)]).join(' · ')}
      </AppText>
      <StoreContactButtons store={store} callLabel="Call store" showDirections={isOrderOpen(state)} />
    </HeroHeader>
  );
}

// The summary is not the header's `subtitle`, so that it can extend under the badge.
const styles = StyleSheet.create({ summary: { marginTop: -SPACE.sm } });
