import type { NearbyStore } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Card, type Option, Section, SegmentedControl, Stack, useProgressiveList } from '../../components';
import { CacheBanner } from '../../features/query/QueryState';
import { FeaturedStoreCard } from './FeaturedStoreCard';
import { LocationPrompt } from './LocationPrompt';
import { StoreRow } from './StoreRow';
import type { StoreDirectory, StoreOrder } from './useStoreDirectory';

const ORDER_OPTIONS: Option<StoreOrder>[] = [
  { value: 'name', label: 'A–Z' },
  { value: 'distance', label: 'Nearest' },
];

/** As many rows as a phone shows below the map. */
const FIRST_ROW_COUNT = 4;

interface StoreListProps {
  directory: StoreDirectory;
  featuredStore: NearbyStore | undefined;
  onChangeOrder(order: StoreOrder): void;
}

export function StoreList({ directory, featuredStore, onChangeOrder }: StoreListProps): ReactElement {
  const { query, stores, myStore, position, locationPermission, order, origin, originLabel } = directory;
  const otherStores = useProgressiveList(
    stores.filter((store) => store !== featuredStore),
    FIRST_ROW_COUNT,
  );
  return (
    <Stack gap="md">
      <CacheBanner query={query} message="Hours may have changed." />
      {origin === 'default_store' && (
        <SegmentedControl
          label="Sort stores"
          options={ORDER_OPTIONS}
          value={order}
          onChange={onChangeOrder}
        />
      )}
      {featuredStore && (
        <FeaturedStoreCard store={featuredStore} isMyStore={featuredStore.id === myStore?.id} />
      )}
      {!position && locationPermission && <LocationPrompt directory={directory} />}
      {otherStores.length > 0 && (
        <Section title={featuredStore ? 'Other stores' : 'All stores'} trailing={originLabel}>
          <Card divided>
            {otherStores.map((store) => (
              <StoreRow key={store.id} store={store} isMyStore={store.id === myStore?.id} />
            ))}
          </Card>
        </Section>
      )}
    </Stack>
  );
}
