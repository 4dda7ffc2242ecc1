import { useState } from 'react';

/** Returns the refresh props of a `Screen` or list. The spinner shows for a pull, not for a background fetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refetch().finally(() => setRefreshing(false));
    },
  };
}
