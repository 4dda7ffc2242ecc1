import {
  type CrossRefQuery,
  type CrossRefResponse,
  crossRefResponseSchema,
  type Kit,
  type KitQuery,
  kitSchema,
} from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';

/** Finds the replacements for a compressor, with price and stock. It stays idle while `query` is null. */
export function useCrossRefQuery(query: CrossRefQuery | null): UseQueryResult<CrossRefResponse> {
  return useApiQuery({
    queryKey: ['crossref', query],
    path: '/crossref',
    params: { ...query },
    schema: crossRefResponseSchema,
    enabled: query !== null,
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
