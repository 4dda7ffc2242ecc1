import { focusManager, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { ScreenContext } from '../components/layout/ScreenContext';
import { DEFAULT_STALE_TIME_MS } from './queryClient';

const CHECK_INTERVAL_MS = 60_000;

/**
 * Refetches the query of `queryKey`, if it is stale, when its screen is shown again and then once a minute.
 * Tabs and covered screens stay mounted, so the library's refetch on mount never runs for them.
 */
export function useRefetchWhileShown({
  queryKey,
  staleTime = DEFAULT_STALE_TIME_MS,
}: {
  queryKey: QueryKey;
  staleTime?: number;
}): void {
  const queryClient = useQueryClient();
  const { isFocused } = use(ScreenContext);
  const wasHidden = useRef(false);
  const refetchIfStale = useEffectEvent(() => {
    if (!focusManager.isFocused()) return;
    void queryClient.refetchQueries(
      { queryKey, exact: true, type: 'active', predicate: (query) => query.isStaleByTime(staleTime) },
      { cancelRefetch: false },
    );
  });

  useEffect(() => {
    if (wasHidden.current) refetchIfStale();
    wasHidden.current = !isFocused;
    if (!isFocused) return;
    const intervalId = setInterval(() => refetchIfStale(), CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isFocused]);
}
