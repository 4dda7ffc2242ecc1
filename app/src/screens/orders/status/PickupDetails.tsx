import {
  canTransitionOrder,
  formatStoreAddress,
  getOpeningStatus,
  isOrderOpen,
  type Order,
} from '@coilside/domain';
import type { ReactElement } from 'react';
import { Card, ListRow, Section, useCurrentMinute } from '../../../components';
import { StoreContactButtons } from '../../../features/stores/StoreContactButtons';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function PickupDetails({
  order: { store, state, note, previousOrder },
}: {
  order: Order;
}): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const isLocked = isOrderOpen(state) && !canTransitionOrder(state, 'cancelled', 'customer');
  return (
    <Section title="Pickup">
      <Card divided>
        <ListRow
          icon="storefront"
          title={`${store.name} · ${getOpeningStatus(store, now).label}`}
          subtitle={formatStoreAddress(store)}
        />
        {note !== '' && <ListRow icon="notes" title="Your note" subtitle={note} />}
        {previousOrder && (
          <ListRow
            icon="link"
            title={`Continues order ${previousOrder.number}`}
            onPress={() => navigation.push('OrderStatus', { id: previousOrder.id })}
          />
        )}
        {isLocked && <ListRow icon="lock-outline" title={`Only ${store.name} can change this order now`} />}
      </Card>
      {(isLocked || state === 'picked_up') && (
        <StoreContactButtons store={store} callLabel="Call the store" showDirections={false} />
      )}
    </Section>
  );
}
