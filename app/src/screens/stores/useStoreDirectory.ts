import { sortStoresByDistance } from '@coilside/domain';
import { useMemo } from 'react';
import { type NearbyStores, useNearbyStores } from '../../features/stores/useNearbyStores';

export type StoreDirectory = Omit<NearbyStores, 'origin'>;

/** Sorts the stores from the device's position, else by name: never from the default store. */
export function useStoreDirectory(): StoreDirectory {
  const nearbyStores = useNearbyStores();
  const { query, position, originLabel } = nearbyStores;
  const stores = useMemo(() => sortStoresByDistance(query.data ?? [], position), [query.data, position]);
  return { ...nearbyStores, stores, originLabel: position ? originLabel : 'Sorted by name' };
}
