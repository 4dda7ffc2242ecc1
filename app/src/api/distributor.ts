import { type Distributor, distributorSchema } from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';

export function useDistributorQuery(): UseQueryResult<Distributor> {
  return useApiQuery({
    queryKey: ['distributor'],
    path: '/distributor',
    schema: distributorSchema,
    meta: { isShared: true },
  });
}
