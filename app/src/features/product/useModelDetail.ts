import type { NearbyStore, Product } from '@coilside/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { findCachedProduct, useProductQuery } from '../../api/products';
import type { QueryResult } from '../query/useCacheNotice';
import { useRecordProductLookup } from './useRecordProductLookup';
import { useStockStore } from './useStockStore';

export interface ModelDetail {
  query: QueryResult<Product> & { isPlaceholderData: boolean };
  /** The store of the components' stock. */
  store: NearbyStore | undefined;
  /** Null until the user selects a store on this screen. */
  selectedStoreId: string | null;
  selectStore(storeId: string): void;
}

function removeComponentStock(model: Product): Product {
  const components = model.components.map(({ stock, successor, ...component }) => ({
    ...component,
    successor: successor && { ...successor, stock: undefined },
  }));
  return { ...model, components };
}

/** When the server is unreachable and `storeId` is not cached, returns another store's result without its stock. */
function useModelQuery(modelId: string, storeId: string | undefined): ModelDetail['query'] {
  const queryClient = useQueryClient();
  const query = useProductQuery(modelId, storeId);
  const { data, error, isFetching, refetch } = query;
  const cachedResult = error?.isUnreachable && !data ? findCachedProduct(queryClient, modelId) : undefined;
  if (!cachedResult?.data) return query;
  return {
    data: removeComponentStock(cachedResult.data),
    dataUpdatedAt: cachedResult.dataUpdatedAt,
    isPlaceholderData: false,
    error,
    isFetching,
    refetch,
  };
}

/** Loads an equipment model and records the lookup. */
export function useModelDetail(modelId: string): ModelDetail {
  const [selectedStoreId, selectStore] = useState<string | null>(null);
  const { store } = useStockStore(selectedStoreId);
  const query = useModelQuery(modelId, store?.id);
  useRecordProductLookup(query.data);
  return { query, store, selectedStoreId, selectStore };
}
