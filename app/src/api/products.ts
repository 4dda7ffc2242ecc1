import {
  createListSchema,
  type Product,
  productSchema,
  type StockLevel,
  stockLevelSchema,
  type SubstitutesResponse,
  substitutesResponseSchema,
} from '@coilside/domain';
import type { QueryClient, QueryState, UseQueryResult } from '@tanstack/react-query';
import { maxBy } from 'es-toolkit';
import { encodePath } from './urls';
import { selectItems, useApiQuery } from './useApiQuery';

const inventorySchema = createListSchema(stockLevelSchema);

/**
 * Reads a part or a model. `storeId` selects the store of a model's component stock; while it changes, `data`
 * keeps the previous store's result, so compare each `stock.storeId` before showing it.
 */
export function useProductQuery(productId: string, storeId?: string): UseQueryResult<Product> {
  return useApiQuery({
    queryKey: ['products', productId, { storeId }],
    path: encodePath`/products/${productId}`,
    params: { storeId },
    schema: productSchema,
    keepsPreviousData: storeId !== undefined,
  });
}

/** Returns the newest cached result of `useProductQuery` for `productId`, with any `storeId`. */
export function findCachedProduct(
  queryClient: QueryClient,
  productId: string,
): QueryState<Product> | undefined {
  const queries = queryClient.getQueryCache().findAll({ queryKey: ['products', productId] });
  const newestQuery = maxBy(queries, ({ state }) => state.dataUpdatedAt);
  return newestQuery && queryClient.getQueryState<Product>(newestQuery.queryKey);
}

/** Lists the stock of a product at every store. */
export function useInventoryQuery(productId: string): UseQueryResult<StockLevel[]> {
  return useApiQuery({
    queryKey: ['inventory', productId],
    path: '/inventory',
    params: { productId },
    schema: inventorySchema,
    select: selectItems,
    access: 'trade',
  });
}

/** Lists the parts whose ratings do the job of a product. It stays idle while `productId` is null. */
export function useSubstitutesQuery(
  productId: string | null,
  storeId?: string,
): UseQueryResult<SubstitutesResponse> {
  return useApiQuery({
    queryKey: ['substitutes', productId, { storeId }],
    path: encodePath`/products/${productId ?? ''}/substitutes`,
    params: { storeId },
    schema: substitutesResponseSchema,
    enabled: productId !== null,
  });
}
