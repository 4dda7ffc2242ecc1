import { findStoreWithStock, type StockLevel } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { AppText, Button, Section, StockTable } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { QueryState } from '../query/QueryState';
import { type NearbyStores, useNearbyStores } from './useNearbyStores';

interface StoreStockProps {
  inventory: readonly StockLevel[];
  cached: boolean;
  /** The row count before "Show all". The default store and the nearest one with stock are always listed. */
  limit?: number;
}

function LocationPrompt({ locationPermission, isLocating, requestLocation }: NearbyStores): ReactElement {
  const { links } = useServices();
  if (locationPermission === 'blocked' && !links.openSettings) {
    return (
      <AppText variant="bodySmall" align="center">
        Allow location in your browser to measure from where you are.
      </AppText>
    );
  }
  const hasFailed = locationPermission === 'granted' && !isLocating;
  return (
    <Button
      variant="text"
      icon="my-location"
      label={hasFailed ? "Couldn't locate you. Try again" : 'Use my location'}
      loading={isLocating}
      onPress={requestLocation}
    />
  );
}

/** A section with the stock of one product at each store, nearest first, that names the origin. */
export function StoreStock({ inventory, cached, limit = Infinity }: StoreStockProps): ReactElement {
  const nearbyStores = useNearbyStores();
  const [isExpanded, setIsExpanded] = useState(false);
  const { query, stores, myStore, origin, originLabel } = nearbyStores;
  if (!query.data) return <QueryState query={query}>{() => null}</QueryState>;

  const nearestStockedStore = findStoreWithStock(stores, [{ qty: 1, inventory }]);
  const visibleStores = stores.filter(
    (store, index) => isExpanded || index < limit || store === myStore || store === nearestStockedStore,
  );
  return (
    <Section title="Stock by store" trailing={originLabel}>
      <StockTable stores={visibleStores} inventory={inventory} defaultStoreId={myStore?.id} cached={cached} />
      {visibleStores.length < stores.length && (
        <Button
          variant="tonal"
          size="small"
          label={`Show all ${stores.length} stores`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {origin !== 'device' && <LocationPrompt {...nearbyStores} />}
    </Section>
  );
}
