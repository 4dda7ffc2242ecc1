import { createListSchema, type ProductAvailability, productAvailabilitySchema } from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { selectItems, useApiQuery } from './useApiQuery';

const availabilityListSchema = createListSchema(productAvailabilitySchema);

/** Reads current prices and stock. No result outlives its screen, so that an order never starts from an old one. */
export function useAvailabilityQuery(productIds: readonly string[]): UseQueryResult<ProductAvailability[]> {
  const params = { productIds: [...productIds].sort().join(',') };
  return useApiQuery({
    queryKey: ['availability', params],
    path: '/availability',
    params,
    schema: availabilityListSchema,
    select: selectItems,
    access: 'trade',
    enabled: productIds.length > 0,
    keepsPreviousData: true,
    staleTime: 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
