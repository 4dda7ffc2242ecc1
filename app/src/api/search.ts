import { type SearchQuery, type SearchResponse, searchResponseSchema } from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';

/** Each `query` has its own cache entry and aborts the previous request, so a late response is never shown. */
export function useSearchQuery(query: SearchQuery): UseQueryResult<SearchResponse> {
  return useApiQuery({
    queryKey: ['search', { ...query, q: query.q.toUpperCase() }],
    path: '/search',
    params: { ...query, specs: query.specs && JSON.stringify(query.specs) },
    schema: searchResponseSchema,
    enabled: query.q !== '',
    keepsPreviousData: true,
  });
}
