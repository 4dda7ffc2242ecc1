import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { describeError, OFFLINE_TITLE } from '../../api/describeError';
import { useIsOnline } from './useIsOnline';

/** The part of a query's or an infinite query's result that the shared states read. */
export type QueryResult<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'dataUpdatedAt' | 'isFetching'
> & { refetch(): Promise<unknown> };

const SLOW_REFETCH_MS = 2_000;
const OLD_RESULT_AGE_MS = 5 * 60_000;

/** Returns the reason why `query` shows a cached result, or null if its result is current. */
export function useCacheNotice({ error, dataUpdatedAt, isFetching }: QueryResult<unknown>): string | null {
  const isOnline = useIsOnline();
  const [slowResultTimestamp, setSlowResultTimestamp] = useState<number | null>(null);

  // On a weak signal an old result would otherwise look current until the request times out.
  useEffect(() => {
    if (!isFetching || dataUpdatedAt === 0 || Date.now() - dataUpdatedAt < OLD_RESULT_AGE_MS) return;
    const timeoutId = setTimeout(() => setSlowResultTimestamp(dataUpdatedAt), SLOW_REFETCH_MS);
    return () => clearTimeout(timeoutId);
  }, [isFetching, dataUpdatedAt]);

  if (dataUpdatedAt === 0) return null;
  if (error && error.kind !== 'cancelled') return describeError(error).title;
  if (!isOnline) return OFFLINE_TITLE;
  return slowResultTimestamp === dataUpdatedAt ? 'Checking for changes' : null;
}
