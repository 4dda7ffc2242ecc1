import { getNextArrivalStatus, isOrderOpen, type Order } from '@coilside/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useOrderQuery } from '../../api/orders';
import { ActionBar, Button, OrderTimeline, Screen } from '../../components';
import { useAuth } from '../../context/useAuth';
import { isFullyBackordered } from '../../features/orders/orderText';
import { OfferQuestion } from '../../features/promotions/OfferQuestion';
import { CacheBanner } from '../../features/query/QueryState';
import { usePullToRefresh } from '../../features/query/usePullToRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getLoadedOrder, OrderFallback } from './OrderFallback';
import { ArrivalBar } from './status/ArrivalBar';
import { ArrivalFields } from './status/ArrivalFields';
import { MoveOrderRow } from './status/MoveOrderRow';
import { OrderAgainBar } from './status/OrderAgainBar';
import { OrderLines } from './status/OrderLines';
import { OrderNotices } from './status/OrderNotices';
import { OrderStatusHeader } from './status/OrderStatusHeader';
import { PickupDetails } from './status/PickupDetails';
import { type ArrivalReport, useArrivalReport } from './status/useArrivalReport';
import { type MoveOffer, useMoveOffer } from './status/useMoveOffer';

/** In a shorter window the timeline would push the estimate out of view, so it comes second. */
const MIN_TALL_WINDOW_HEIGHT = 760;

interface StatusFooterProps {
  order: Order;
  report: ArrivalReport;
  moveOffer: MoveOffer | undefined;
}

function StatusFooter({ order, report, moveOffer }: StatusFooterProps): ReactNode {
  const navigation = useAppNavigation();
  const { id, state, movedToOrderId } = order;
  const moveRow = moveOffer && <MoveOrderRow offer={moveOffer} />;
  if (isOrderOpen(state))
    return (
      <ArrivalBar order={order} report={report}>
        {moveRow}
      </ArrivalBar>
    );
  if (moveRow) return <ActionBar>{moveRow}</ActionBar>;
  if (movedToOrderId) {
    return (
      <ActionBar>
        <Button
          label="Open the new order"
          onPress={() => navigation.replace('OrderStatus', { id: movedToOrderId })}
        />
      </ActionBar>
    );
  }
  if (state !== 'draft') return order.lines.length > 0 && <OrderAgainBar order={order} />;
  return (
    <ActionBar>
      <Button label="Review and submit" onPress={() => navigation.navigate('EditOrder', { id })} />
    </ActionBar>
  );
}

function OrderStatus({ orderId }: { orderId: string }): ReactElement {
  const query = useOrderQuery(orderId);
  const order = getLoadedOrder(query);
  const remainder = getLoadedOrder(useOrderQuery(order?.remainderOrderId ?? null));
  const moveOffer = useMoveOffer(remainder ?? order);
  const report = useArrivalReport(orderId, order);
  const refreshProps = usePullToRefresh(query.refetch);
  const [asksAboutOffers] = useState(useAuth().user?.promosAsked === false);
  const isTimelineFirst = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT && !asksAboutOffers;
  if (!order) return <OrderFallback title="Order status" query={query} />;
  // Without a trip ahead, the parts matter more than the progress, and moving them is the main action.
  const hasTripAhead = isOrderOpen(order.state) && !isFullyBackordered(order);
  const timeline = <OrderTimeline order={order} />;
  return (
    <Screen
      width="form"
      {...refreshProps}
      header={<OrderStatusHeader order={order} />}
      footer={<StatusFooter order={order} report={report} moveOffer={hasTripAhead ? undefined : moveOffer} />}
    >
      {!report.error && <CacheBanner query={query} message="The order may have moved on." />}
      <OrderNotices order={order} />
      {hasTripAhead && (
        <>
          {moveOffer && <MoveOrderRow offer={moveOffer} />}
          {isTimelineFirst && timeline}
          {getNextArrivalStatus(order) && <ArrivalFields order={order} report={report} />}
          {asksAboutOffers && <OfferQuestion />}
          {!isTimelineFirst && timeline}
        </>
      )}
      <OrderLines order={order} remainder={remainder} />
      {!hasTripAhead && timeline}
      <PickupDetails order={order} />
    </Screen>
  );
}

export function OrderStatusScreen({ route }: RootScreenProps<'OrderStatus'>): ReactElement {
  return <OrderStatus key={route.params.id} orderId={route.params.id} />;
}
