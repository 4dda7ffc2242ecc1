import { getNextArrivalStatus, isOrderOpen, type Order } from '@coilside/domain';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useOrderQuery } from '../../api/orders';
import { ActionBar, Button, OrderTimeline, Screen } from '../../components';
import { CacheBanner } from '../../features/query/QueryState';
import { usePullToRefresh } from '../../features/query/usePullToRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getLoadedOrder, OrderFallback } from './OrderFallback';
import { ArrivalBar } from './status/ArrivalBar';
import { ArrivalFields } from './status/ArrivalFields';
import { OrderAgainBar } from './status/OrderAgainBar';
import { OrderLines } from './status/OrderLines';
import { OrderNotices } from './status/OrderNotices';
import { OrderStatusHeader } from './status/OrderStatusHeader';
import { PickupDetails } from './status/PickupDetails';
import { type ArrivalReport, useArrivalReport } from './status/useArrivalReport';

/** In a shorter window the timeline would push the estimate out of view, so it comes second. */
const MIN_TALL_WINDOW_HEIGHT = 760;

function StatusFooter({ order, report }: { order: Order; report: ArrivalReport }): ReactNode {
  const navigation = useAppNavigation();
  if (isOrderOpen(order.state)) return <ArrivalBar order={order} report={report} />;
  if (order.state !== 'draft') return order.lines.length > 0 && <OrderAgainBar order={order} />;
  return (
    <ActionBar>
      <Button label="Review and submit" onPress={() => navigation.navigate('EditOrder', { id: order.id })} />
    </ActionBar>
  );
}

function OrderStatus({ orderId }: { orderId: string }): ReactElement {
  const query = useOrderQuery(orderId, { isPolling: useIsFocused() });
  const order = getLoadedOrder(query);
  const report = useArrivalReport(orderId, order);
  const refreshProps = usePullToRefresh(query.refetch);
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  if (!order) return <OrderFallback title="Order status" query={query} />;
  return (
    <Screen
      width="form"
      {...refreshProps}
      header={<OrderStatusHeader order={order} />}
      footer={<StatusFooter order={order} report={report} />}
    >
      {!report.error && <CacheBanner query={query} message="The order may have moved on." />}
      <OrderNotices order={order} />
      {isTallWindow && <OrderTimeline order={order} />}
      {getNextArrivalStatus(order) && <ArrivalFields order={order} report={report} />}
      {!isTallWindow && <OrderTimeline order={order} />}
      <OrderLines order={order} />
      <PickupDetails order={order} />
    </Screen>
  );
}

export function OrderStatusScreen({ route }: RootScreenProps<'OrderStatus'>): ReactElement {
  return <OrderStatus key={route.params.id} orderId={route.params.id} />;
}
