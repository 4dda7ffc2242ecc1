import {
  type WarrantyLookup,
  warrantyLookupSchema,
  type WarrantyQuery,
  warrantyQuerySchema,
} from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';

/** Reads a warranty record. The query is idle while `input` is invalid or the viewer lacks trade access. */
export function useWarrantyQuery(input: Partial<WarrantyQuery>): UseQueryResult<WarrantyLookup> {
  const { data: query } = warrantyQuerySchema.safeParse(input);
  const params = { serial: query?.serial, model: query?.model || undefined };
  return useApiQuery({
    queryKey: ['warranty', params],
    path: '/warranty',
    params,
    schema: warrantyLookupSchema,
    access: 'trade',
    enabled: query !== undefined,
    // Each request reaches the outside warranty source, and the following screens read the same record.
    staleTime: 5 * 60_000,
  });
}
