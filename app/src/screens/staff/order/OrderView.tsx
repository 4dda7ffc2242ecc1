import { getOrderAlertKey, isOrderOpen } from '@coilside/domain';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useStaffOrderQuery } from '../../../api/staffOrders';
import { OrderTimeline, Screen, Section, SkeletonCards, useBreakpoint } from '../../../components';
import { AccessGate } from '../../../features/account/AccessGate';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import { QueryState } from '../../../features/query/QueryState';
import { PickList } from '../pickList/PickList';
import { markAlertSeen } from '../seenAlerts';
import { useCounterLayout } from '../useCounterLayout';
import { usePollTime } from '../usePollTime';
import { CancelOrderButton } from './CancelOrderButton';
import { ErpNumberCard, OrderFacts } from './OrderFacts';
import { HandoverSummary, OrderFooter } from './OrderFooter';
import { OrderHeading } from './OrderHeading';
import { OrderNotices } from './OrderNotices';

interface OrderViewProps {
  orderId: string;
  /** `screen` has a header with Back; `pane` sits beside the queue. */
  placement: 'screen' | 'pane';
}

/** An order as staff work on it. */
export function OrderView({ orderId, placement }: OrderViewProps): ReactElement {
  const isFocused = useIsFocused();
  const query = useStaffOrderQuery(orderId);
  const now = usePollTime(query);
  const { dataUpdatedAt } = query;
  // The query keeps the last result of an order that was deleted with its customer.
  const data = query.error?.status === 404 ? undefined : query.data;
  const { hasTable } = useCounterLayout();
  const { hasLargeText } = useBreakpoint();
  const isScreen = placement === 'screen';
  // A pane stays open on an unattended counter, so there only a tap marks an arrival as seen.
  const alertKey = isScreen && data ? getOrderAlertKey(data) : undefined;

  // In a hidden browser tab the order stays unseen until the first poll after the tab is shown.
  useEffect(() => {
    if (isFocused && focusManager.isFocused()) markAlertSeen(alertKey);
  }, [isFocused, alertKey, dataUpdatedAt]);

  return (
    <Screen
      gap="md"
      width={isScreen ? 'content' : 'wide'}
      header={isScreen && <ScreenHeader title={data ? `Order ${data.number}` : 'Order'} />}
      footer={data && data.state !== 'cancelled' && <OrderFooter order={data} />}
    >
      <AccessGate level="staff" purpose="open this order">
        <QueryState query={query} skeleton={<SkeletonCards />} cacheMessage="The order may have changed.">
          {(order) => (
            <>
              <OrderHeading order={order} now={now} hasTitle={!isScreen} />
              <OrderNotices order={order} />
              <OrderFacts order={order} now={now}>
                {hasTable && <ErpNumberCard order={order} />}
              </OrderFacts>
              <PickList order={order} />
              {hasLargeText && order.state !== 'cancelled' && <HandoverSummary order={order} />}
              {!hasTable && <ErpNumberCard order={order} />}
              <Section title="History">
                <OrderTimeline historyOnly order={order} />
              </Section>
              {isOrderOpen(order.state) && <CancelOrderButton order={order} />}
            </>
          )}
        </QueryState>
      </AccessGate>
    </Screen>
  );
}
