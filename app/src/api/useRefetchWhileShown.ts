import { NavigationContext } from '@react-navigation/native';
import { focusManager, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { useStableCallback } from '../components/hooks/useStableCallback';
import { DEFAULT_STALE_TIME_MS } from './queryClient';

export interface RefetchOptions {
  queryKey: QueryKey;
  enabled?: boolean;
  staleTime?: number;
  /** Unlike `refetchInterval`, it pauses while the screen is covered. Default: one minute. */
  pollIntervalMs?: number;
}

/**
 * Refetches the query of `queryKey`, if it is stale, when its screen is shown again and then every `pollIntervalMs`.
 * Tabs and covered screens stay mounted, so the library's refetch on mount never runs for them. It uses events, since
 * `useIsFocused` would render the covered screen again before the next one can appear.
 */
export function useRefetchWhileShown({
  queryKey,
  enabled = true,
  staleTime = DEFAULT_STALE_TIME_MS,
  pollIntervalMs = 60_000,
}: RefetchOptions): void {
  const queryClient = useQueryClient();
  // Undefined outside every screen.
  const navigation = use(NavigationContext);
  const refetchIfStale = useStableCallback(() => {
    if (!focusManager.isFocused() || navigation?.isFocused() === false) return;
    void queryClient.refetchQueries(
      { queryKey, exact: true, type: 'active', predicate: (query) => query.isStaleByTime(staleTime) },
      { cancelRefetch: false },
    );
  });

  useEffect(() => {
    if (!enabled) return;
    // A screen also gets a focus event when it opens.
    let wasHidden = navigation?.isFocused() === false;
    const unsubscribeFromBlur = navigation?.addListener('blur', () => (wasHidden = true));
    const unsubscribeFromFocus = navigation?.addListener('focus', () => wasHidden && refetchIfStale());
    const intervalId = setInterval(refetchIfStale, pollIntervalMs);
    return () => {
      unsubscribeFromBlur?.();
      unsubscribeFromFocus?.();
      clearInterval(intervalId);
    };
  }, [enabled, navigation, pollIntervalMs, refetchIfStale]);
}
