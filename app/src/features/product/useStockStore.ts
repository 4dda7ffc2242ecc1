import type { NearbyStore } from '@coilside/domain';
import { useNearbyStores } from '../stores/useNearbyStores';

/** `store` is the one whose stock a product shows: `selectedStoreId`, else the default, else the first of `stores`. */
export function useStockStore(selectedStoreId?: string | null): {
  store: NearbyStore | undefined;
  stores: NearbyStore[];
} {
  const { stores, myStore } = useNearbyStores();
  return { store: stores.find(({ id }) => id === selectedStoreId) ?? myStore ?? stores[0], stores };
}
