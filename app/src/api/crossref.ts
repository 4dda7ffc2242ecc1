import {
  type CrossRefQuery,
  type CrossRefResponse,
  crossRefResponseSchema,
  type Kit,
  type KitQuery,
  kitSchema,
  type Product,
  productSchema,
} from '@coilside/domain';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { findCachedProduct } from './products';
import { encodePath } from './urls';
import { useApiPagesQuery, useApiQuery } from './useApiQuery';

const MATCHES_PER_PAGE = 20;

/** A catalog import between two requests can put one match on two pages. */
function mergePages({ pages }: InfiniteData<CrossRefResponse>): CrossRefResponse {
  return pages.reduce((merged, page) => ({
    ...merged,
    matches: uniqBy([...merged.matches, ...page.matches], (match) => match.productId),
  }));
}

/**
 * Finds the replacements for a compressor, with price and stock. `data.matches` holds all loaded pages.
 * It stays idle while `query` is null.
 */
export function useCrossRefQuery(query: CrossRefQuery | null): UseInfiniteQueryResult<CrossRefResponse> {
  return useApiPagesQuery({
    queryKey: ['crossref', 'pages', query],
    path: '/crossref',
    params: { ...query, limit: MATCHES_PER_PAGE },
    schema: crossRefResponseSchema,
    enabled: query !== null,
    select: mergePages,
  });
}

/** Loads every option of a change-out kit. It stays idle while `query` is null. */
export function useKitQuery(query: KitQuery | null): UseQueryResult<Kit> {
  return useApiQuery({
    queryKey: ['crossref', 'kit', query],
    path: '/crossref/kit',
    params: { ...query },
    schema: kitSchema,
    enabled: query !== null,
  });
}

/** Reads the equipment model that a compressor is in. It sends no request if Model Detail has cached it. */
export function useEquipment(equipmentId = ''): { equipment: Product | null; isLoading: boolean } {
  const cachedEquipment = findCachedProduct(useQueryClient(), equipmentId)?.data;
  const { data, isLoading } = useApiQuery({
    queryKey: ['products', equipmentId, {}],
    path: encodePath`/products/${equipmentId}`,
    schema: productSchema,
    enabled: equipmentId !== '' && !cachedEquipment,
  });
  return { equipment: cachedEquipment ?? data ?? null, isLoading };
}
