import { createListSchema, type Store, storeSchema } from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { selectItems, useApiQuery } from './useApiQuery';

const storeListSchema = createListSchema(storeSchema);

/** Lists all stores by name. */
export function useStoresQuery(): UseQueryResult<Store[]> {
  return useApiQuery({
    queryKey: ['stores'],
    path: '/stores',
    schema: storeListSchema,
    select: selectItems,
    staleTime: 10 * 60_000,
    meta: { isShared: true },
  });
}

/** Returns undefined until the stores have loaded, and for a withdrawn store. */
export function useStoreById(storeId: string | null | undefined): Store | undefined {
  return useStoresQuery().data?.find(({ id }) => id === storeId);
}
