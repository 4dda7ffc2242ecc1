import { getArrivalStatus, isStoreClosed, ORDER_STATE_LABELS, type OrderSummary } from '@coilside/domain';
import type { ReactNode } from 'react';
import { useOrdersQuery } from '../../api/orders';
import { useStoreById } from '../../api/stores';
import {
  AppText,
  ContentColumn,
  Icon,
  Stack,
  Touchable,
  useBreakpoint,
  useCurrentMinute,
} from '../../components';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { describeNextStep } from '../../features/orders/orderText';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Prefers an order that needs an answer, then the one that the user is picking up, then a ready one, then the newest. */
function selectFeaturedOrder(orders: readonly OrderSummary[]): OrderSummary | undefined {
  return (
    orders.find(({ fulfillment }) => fulfillment.hasPendingSubstitute) ??
    orders.find(getArrivalStatus) ??
    orders.find(({ state }) => state === 'ready') ??
    orders[0]
  );
}

/** Leads to the user's open order. It renders nothing without one. */
export function ActiveOrderBar(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: orders = [] } = useOrdersQuery('active');
  const order = selectFeaturedOrder(orders);
  const store = useStoreById(order?.storeId);
  const now = useCurrentMinute();
  const { isNarrow } = useBreakpoint();
  if (!order) return null;
  return (
    <ContentColumn style={styles.column}>
      <Touchable style={styles.bar} onPress={() => navigation.navigate('OrderStatus', { id: order.id })}>
        {!isNarrow && (
          <Icon name={order.state === 'ready' ? 'check-circle' : 'local-shipping'} color="onAccent" />
        )}
        <Stack flex gap="none">
          <AppText variant="bodyStrong" weight="extraBold" color="onAccent">
            Order {order.number} · {ORDER_STATE_LABELS[order.state]}
          </AppText>
          <AppText variant="bodySmall" weight="bold" color="onAccent">
            {describeNextStep(order, order.storeName, store !== undefined && isStoreClosed(store, now))}
          </AppText>
        </Stack>
        {!isNarrow && <Icon name="arrow-forward" color="onAccent" />}
      </Touchable>
    </ContentColumn>
  );
}

const useStyles = createStyleHook(({ colors, floatingShadow }) => ({
  column: { paddingBottom: SPACE.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: CONTROL_HEIGHT.medium,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
    boxShadow: floatingShadow,
  },
}));
