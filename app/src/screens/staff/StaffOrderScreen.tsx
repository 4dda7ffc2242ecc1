import { getOrderAlertKey, isOrderOpen, type Order } from '@coilside/domain';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useStaffOrderQuery } from '../../api/staffOrders';
import {
  ActionBar,
  AppText,
  Card,
  OrderSubtotal,
  OrderTimeline,
  Screen,
  Section,
  SkeletonCards,
  Stack,
} from '../../components';
import { AccessGate } from '../../features/account/AccessGate';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { QueryState } from '../../features/query/QueryState';
import type { RootScreenProps } from '../../navigation/routes';
import { NextStepButton } from './NextStepButton';
import { CancelOrderButton } from './order/CancelOrderButton';
import { CustomerCard } from './order/CustomerCard';
import { OrderNotices } from './order/OrderNotices';
import { PickList } from './order/PickList';
import { markAlertSeen } from './seenAlerts';
import { usePollTime } from './usePollTime';
import { usePressSnapshot } from './usePressSnapshot';

function OrderDetails({ order }: { order: Order }): ReactElement | null {
  const details = Object.entries({ 'PO or job name': order.poName, Note: order.note }).filter(
    ([, text]) => text,
  );
  if (details.length === 0) return null;
  return (
    <Card>
      {details.map(([label, text]) => (
        <Stack key={label} gap="none">
          <AppText variant="bodySmall">{label}</AppText>
          <AppText variant="bodyStrong" selectable>
            {text}
          </AppText>
        </Stack>
      ))}
    </Card>
  );
}

function NextStepBar({ order: currentOrder }: { order: Order }): ReactElement {
  const [order, pressHandlers] = usePressSnapshot(currentOrder);
  return (
    <ActionBar>
      <Stack {...pressHandlers}>
        <NextStepButton order={order} />
      </Stack>
    </ActionBar>
  );
}

export function StaffOrderScreen({ route }: RootScreenProps<'StaffOrder'>): ReactElement {
  const { id } = route.params;
  const isFocused = useIsFocused();
  const query = useStaffOrderQuery(id, { isPolling: isFocused });
  const now = usePollTime(query);
  const { data, dataUpdatedAt } = query;
  const alertKey = data && getOrderAlertKey(data);

  // In a hidden browser tab the order stays unseen until the first poll after the tab is shown.
  useEffect(() => {
    if (isFocused && focusManager.isFocused()) markAlertSeen(alertKey);
  }, [isFocused, alertKey, dataUpdatedAt]);

  return (
    <Screen
      key={id}
      gap="md"
      header={<ScreenHeader title={data ? `Order ${data.number}` : 'Order'} />}
      footer={data && isOrderOpen(data.state) && <NextStepBar order={data} />}
    >
      <AccessGate level="staff" purpose="open this order">
        <QueryState query={query} skeleton={<SkeletonCards />} cacheMessage="The order may have changed.">
          {(order) => (
            <>
              <OrderNotices order={order} />
              <CustomerCard order={order} now={now} />
              <OrderDetails order={order} />
              <PickList order={order} />
              <Card>
                <OrderSubtotal totals={order.totals} accountNo={order.accountNo} />
              </Card>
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
