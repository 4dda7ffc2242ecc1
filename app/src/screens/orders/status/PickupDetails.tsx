import {
  canTransitionOrder,
  formatStoreAddress,
  getOpeningStatus,
  isOrderOpen,
  type Order,
} from '@coilside/domain';
import type { ReactElement } from 'react';
import { Card, ListRow, Section, useCurrentMinute } from '../../../components';
import { useExternalActions } from '../../../features/stores/useExternalActions';

export function PickupDetails({ order: { store, state, note } }: { order: Order }): ReactElement {
  const { callPhone } = useExternalActions();
  const now = useCurrentMinute();
  return (
    <Section title="Pickup">
      <Card divided>
        <ListRow
          icon="storefront"
          title={`${store.name} · ${getOpeningStatus(store, now).label}`}
          subtitle={formatStoreAddress(store)}
        />
        {note !== '' && <ListRow icon="notes" title="Your note" subtitle={note} />}
        {isOrderOpen(state) && !canTransitionOrder(state, 'cancelled', 'customer') && (
          <ListRow
            icon="call"
            title="Call the store"
            subtitle={`Only ${store.name} can change this order now. ${store.phone}`}
            onPress={() => callPhone(store.phone)}
          />
        )}
      </Card>
    </Section>
  );
}
