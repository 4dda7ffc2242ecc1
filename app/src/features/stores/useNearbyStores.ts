import { type NearbyStore, sortStoresByDistance, type Store } from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStoresQuery } from '../../api/stores';
import { usePreferencesStore } from '../../state/preferences';
import { useSessionStore } from '../../state/session';
import { type DeviceLocation, useDeviceLocation } from './useDeviceLocation';

export interface NearbyStores extends DeviceLocation {
  query: UseQueryResult<Store[]>;
  /** Nearest first, or by name when `origin` is `none`. Empty until `query` has data. */
  stores: NearbyStore[];
  origin: 'device' | 'default_store' | 'none';
  /** Says how `stores` are sorted, such as "Distance from Garland". */
  originLabel: string;
  /** The default store; for staff without one, the store where they work. */
  myStore: NearbyStore | null;
}

/** Sorts the stores from the device's position, else from the default store, else by name. */
export function useNearbyStores(): NearbyStores {
  const query = useStoresQuery();
  const deviceLocation = useDeviceLocation();
  const defaultStoreId = usePreferencesStore((state) => state.defaultStoreId);
  const staffStoreId = useSessionStore((state) => state.user?.staffStoreId);
  const myStoreId = defaultStoreId ?? staffStoreId;
  const { position } = deviceLocation;
  const stores = useMemo(() => {
    const allStores = query.data ?? [];
    return sortStoresByDistance(allStores, position ?? allStores.find(({ id }) => id === myStoreId) ?? null);
  }, [query.data, position, myStoreId]);
  const myStore = stores.find(({ id }) => id === myStoreId) ?? null;

  const result = { ...deviceLocation, query, stores, myStore };
  if (position) return { ...result, origin: 'device', originLabel: 'Distance from you' };
  if (myStore) return { ...result, origin: 'default_store', originLabel: `Distance from ${myStore.name}` };
  return { ...result, origin: 'none', originLabel: 'Sorted by name' };
}
