import type { List } from '@coilside/domain';
import {
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { z } from 'zod';
import { useRuntime } from '../context/RuntimeContext';
import { type AccessLevel, hasAccess } from '../session/access';
import { selectViewerScope, useSessionStore } from '../state/session';
import type { ApiError } from './ApiError';
import type { RequestOptions } from './client';
import { validateRestoredResult } from './queryPersistence';
import { type RefetchOptions, useRefetchWhileShown } from './useRefetchWhileShown';

interface EndpointOptions<Body> extends RefetchOptions {
  /** Starts with the resource's name, and holds every value that `path` and `params` depend on. */
  queryKey: QueryKey;
  path: string;
  params?: RequestOptions['params'];
  schema: z.ZodType<Body>;
  /** The query stays idle until the viewer has this level, then runs by itself. Default: `public`. */
  access?: AccessLevel;
  /** Shows the previous key's result while the next one loads, but never another viewer's. */
  keepsPreviousData?: boolean;
  meta?: Pick<QueryMeta, 'isShared' | 'isPersisted'>;
}

type ApiQueryOptions<Body, Data> = EndpointOptions<Body> &
  Pick<
    UseQueryOptions<Body, ApiError, Data>,
    'select' | 'gcTime' | 'refetchInterval' | 'refetchIntervalInBackground' | 'refetchOnMount'
  >;

interface ViewerOptions {
  enabled: boolean;
  meta: QueryMeta;
  placeholderData<Data>(data: Data | undefined, query: { meta?: QueryMeta } | undefined): Data | undefined;
}

/** Subscribes to the viewer, so that a mounted query is rebuilt and refetched after the cache is purged. */
function useViewerOptions(options: EndpointOptions<unknown>): ViewerOptions {
  const { access = 'public', enabled = true, keepsPreviousData = false } = options;
  const viewerScope = useSessionStore(selectViewerScope);
  const isAllowed = useSessionStore(({ user }) => hasAccess(user, access));
  return {
    enabled: enabled && isAllowed,
    meta: { ...options.meta, viewerScope },
    placeholderData: (data, query) =>
      keepsPreviousData && query?.meta?.viewerScope === viewerScope ? data : undefined,
  };
}

/** Runs a cached GET. Every API query uses a hook of this module, never `useQuery` itself. */
export function useApiQuery<Body, Data = Body>(options: ApiQueryOptions<Body, Data>): UseQueryResult<Data> {
  const { api, queryClient } = useRuntime();
  const { path, params, schema, access, keepsPreviousData, pollIntervalMs, ...queryOptions } = options;
  validateRestoredResult(queryClient, options.queryKey, () => schema);
  useRefetchWhileShown(options);
  return useQuery<Body, ApiError, Data>({
    ...queryOptions,
    ...useViewerOptions(options),
    queryFn: ({ queryKey, signal }) =>
      api.get(path, schema, { params, signal, cachedBody: queryClient.getQueryData<Body>(queryKey) }),
  });
}

type PagesQueryOptions<Page> = EndpointOptions<Page> & { refetchInterval?: number | false };

/** Runs a cached GET that is paged by `cursor`. `data` is the result of `select` for all loaded pages. */
export function useApiPagesQuery<Page extends Pick<List<unknown>, 'nextCursor'>, Data>(
  options: PagesQueryOptions<Page> & { select(data: InfiniteData<Page>): Data },
): UseInfiniteQueryResult<Data> {
  const { api, queryClient } = useRuntime();
  const { path, params, schema, access, keepsPreviousData, pollIntervalMs, ...queryOptions } = options;
  validateRestoredResult(queryClient, options.queryKey, () =>
    z.object({ pages: z.array(schema), pageParams: z.array(z.string().nullable()) }),
  );
  useRefetchWhileShown(options);
  return useInfiniteQuery<Page, ApiError, Data, QueryKey, string | null>({
    ...queryOptions,
    ...useViewerOptions(options),
    queryFn: ({ pageParam, signal }) =>
      api.get(path, schema, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

function flattenPages<Item>({ pages }: InfiniteData<List<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Runs a cached GET of a list that is paged by `cursor`. `data` holds the items of all loaded pages. */
export function useApiInfiniteQuery<Item>(
  options: PagesQueryOptions<List<Item>>,
): UseInfiniteQueryResult<Item[]> {
  return useApiPagesQuery({ ...options, select: flattenPages<Item> });
}

/** A `select` function for an unpaged list. */
export function selectItems<Item>(list: List<Item>): Item[] {
  return list.items;
}
