import { useMemo } from 'react';
import { type NearbyStores, useNearbyStores } from '../../features/stores/useNearbyStores';

export type StoreOrder = 'name' | 'distance';

export interface StoreDirectory extends NearbyStores {
  order: StoreOrder;
}

/** Sorts the stores from the device's position. Without one, `preferredOrder` applies, from the default store. */
export function useStoreDirectory(preferredOrder: StoreOrder = 'name'): StoreDirectory {
  const nearbyStores = useNearbyStores();
  const { origin, myStore } = nearbyStores;
  const order = ({ device: 'distance', default_store: preferredOrder, none: 'name' } as const)[origin];
  const stores = useMemo(() => {
    const listedStores = nearbyStores.stores.map((store) =>
      origin === 'default_store' && store === myStore ? { ...store, distanceMiles: null } : store,
    );
    return order === 'name' ? listedStores.sort((a, b) => a.name.localeCompare(b.name)) : listedStores;
  }, [nearbyStores.stores, origin, myStore, order]);
  return { ...nearbyStores, stores, order };
}
