import type { NearbyStore, Product } from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useProductQuery } from '../../api/products';
import { useNearbyStores } from '../shared';
import { useRecordProductLookup } from './useRecordProductLookup';

export interface ModelDetail {
  query: UseQueryResult<Product>;
  /** The store of the components' stock: the selected one, else the default, else the first listed. */
  store: NearbyStore | undefined;
  /** Null until the user selects a store on this screen. */
  selectedStoreId: string | null;
  selectStore(storeId: string): void;
}

/** Loads an equipment model and records the lookup. */
export function useModelDetail(modelId: string): ModelDetail {
  const { stores, myStore } = useNearbyStores();
  const [selectedStoreId, selectStore] = useState<string | null>(null);
  const store = stores.find(({ id }) => id === selectedStoreId) ?? myStore ?? stores[0];
  const query = useProductQuery(modelId, store?.id);
  useRecordProductLookup(query.data);
  return { query, store, selectedStoreId, selectStore };
}
