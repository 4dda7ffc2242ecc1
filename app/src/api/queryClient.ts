import { QueryClient } from '@tanstack/react-query';
import type { ApiError } from './ApiError';

export const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60_000;
export const DEFAULT_STALE_TIME_MS = 15_000;
/** The first key segments of the results that stay available offline at any age. */
export const PERMANENT_RESOURCES: readonly unknown[] = ['stores', 'promotions'];

interface CacheMeta extends Record<string, unknown> {
  /** The result is the same for every viewer, so it survives sign-in and sign-out. Default: false. */
  isShared?: boolean;
  /** The result is written to storage for offline use. Default: true. */
  isPersisted?: boolean;
  viewerScope?: string;
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: CacheMeta;
  }
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // With `networkMode: 'always'` an offline request fails at once; the default pauses and resends it.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: DEFAULT_STALE_TIME_MS,
        gcTime: MAX_CACHE_AGE_MS,
      },
      mutations: { networkMode: 'always', retry: false },
    },
  });
  for (const resource of PERMANENT_RESOURCES) queryClient.setQueryDefaults([resource], { gcTime: Infinity });
  return queryClient;
}
