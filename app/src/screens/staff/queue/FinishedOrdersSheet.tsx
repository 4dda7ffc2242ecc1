import type { QueueOrder } from '@coilside/domain';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import {
  BottomSheet,
  Card,
  EmptyState,
  formatEventTime,
  ListRow,
  OrderStateBadge,
  SearchField,
  useCurrentMinute,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface FinishedOrdersSheetProps {
  visible: boolean;
  orders: QueueOrder[];
  onClose(): void;
}

function describeCustomer({ customerName, accountName, poName }: QueueOrder): string {
  return compact([customerName, accountName, poName]).join(' · ');
}

export function FinishedOrdersSheet({ visible, orders, onClose }: FinishedOrdersSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const [searchText, setSearchText] = useState('');
  const matches = orders.filter((order) =>
    `Order ${order.number} ${order.accountNo} ${describeCustomer(order)}`
      .toLowerCase()
      .includes(searchText.trim().toLowerCase()),
  );

  function openOrder(id: string): void {
    onClose();
    navigation.navigate('StaffOrder', { id });
  }

  return (
    <BottomSheet
      fullHeight
      visible={visible}
      title="Recently finished"
      onClose={onClose}
      header={
        <SearchField label="Order number, name or PO" value={searchText} onChangeText={setSearchText} />
      }
    >
      {matches.length === 0 ? (
        <EmptyState
          icon="history"
          tone="neutral"
          title={orders.length === 0 ? 'Nothing finished yet' : 'No recent order matches'}
          message="The latest picked-up and cancelled orders are listed here."
        />
      ) : (
        <Card divided>
          {matches.map((order) => (
            <ListRow
              key={order.id}
              title={`Order ${order.number}`}
              subtitle={`${describeCustomer(order)}\n${formatEventTime(order.updatedAt, now)}`}
              trailing={<OrderStateBadge state={order.state} />}
              onPress={() => openOrder(order.id)}
            />
          ))}
        </Card>
      )}
    </BottomSheet>
  );
}
