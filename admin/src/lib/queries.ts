import { createListSchema } from '@coilside/domain';
import {
  type Query,
  QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { api, ApiError } from './api';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The default mode pauses while the browser reports no internet, although the server may be on the LAN.
      networkMode: 'always',
      retry: (failureCount, error) => failureCount < 1 && error instanceof ApiError && !error.status,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Several queries of a page usually fail together, so one retry covers them all. */
export function retryFailedQueries(): void {
  void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
}

/** Refetches every query, and resolves without waiting for the sidebar's counts, which can be the slowest. */
export function refreshQueries(): Promise<void> {
  const isCount = ({ queryKey: [path] }: Query): boolean => String(path).endsWith('/count');
  void queryClient.invalidateQueries({ predicate: isCount });
  return queryClient.invalidateQueries({ predicate: (query) => !isCount(query) });
}

type QueryParams = Record<string, string | number | boolean | undefined>;
type QueryOptions<Result> = Pick<
  UseQueryOptions<Result>,
  'enabled' | 'refetchInterval' | 'staleTime' | 'gcTime'
>;

/** When only `params` change, the previous result stays on screen until the next one arrives. */
export function useApiQuery<Result>(
  path: string,
  schema: z.ZodType<Result>,
  params: QueryParams = {},
  options: QueryOptions<Result> = {},
): UseQueryResult<Result> {
  return useQuery<Result>({
    queryKey: [path, params],
    queryFn: ({ signal }) => api.get(path, schema, { params, signal }),
    placeholderData: (data, query) => (query?.queryKey[0] === path ? data : undefined),
    ...options,
  });
}

/** Reads an `{ items, nextCursor }` endpoint. `data` holds the items of every loaded page. */
export function useApiList<Item>(
  path: string,
  itemSchema: z.ZodType<Item>,
  params: QueryParams = {},
  options: { enabled?: boolean; refetchInterval?: number } = {},
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey: [path, params, 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(path, createListSchema(itemSchema), { params: { ...params, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: (data, query) => (query?.queryKey[0] === path ? data : undefined),
    ...options,
  });
}
