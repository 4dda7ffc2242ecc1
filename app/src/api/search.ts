import {
  type FacetQuery,
  type FacetResponse,
  facetResponseSchema,
  type SearchQuery,
  type SearchResponse,
  searchResponseSchema,
} from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { RequestOptions } from './client';
import { useApiQuery } from './useApiQuery';

function buildParams(query: FacetQuery): RequestOptions['params'] {
  return { ...query, specs: query.specs && JSON.stringify(query.specs) };
}

/** Each `query` has its own cache entry and aborts the previous request, so a late response is never shown. */
export function useSearchQuery(query: SearchQuery): UseQueryResult<SearchResponse> {
  return useApiQuery({
    queryKey: ['search', { ...query, q: query.q.toUpperCase() }],
    path: '/search',
    params: buildParams(query),
    schema: searchResponseSchema,
    enabled: query.q !== '',
    keepsPreviousData: true,
  });
}

/** Lists the specs by which the matches of `query` can be filtered. */
export function useFacetsQuery(query: FacetQuery): UseQueryResult<FacetResponse> {
  return useApiQuery({
    queryKey: ['facets', query],
    path: '/search/facets',
    params: buildParams(query),
    schema: facetResponseSchema,
    enabled: query.q !== '',
    keepsPreviousData: true,
    meta: { isShared: true, isPersisted: false },
  });
}
