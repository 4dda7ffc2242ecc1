import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAuth } from '../context/useAuth';
import { selectIsSessionExpired, useSessionStore } from '../state/session';
import { useAppNavigation } from './useAppNavigation';

const PENDING_REFRESH_INTERVAL_MS = 5_000;
const REFRESH_INTERVAL_MS = 5 * 60_000;

/** Refreshes the user at launch, on focus, on reconnect and periodically; opens Sign in after a 401. */
export function useSessionRefresh(): void {
  const navigation = useAppNavigation();
  const { user, refreshUser } = useAuth();

  useQuery({
    queryKey: ['userRefresh'],
    // The session store holds the user; the query only schedules the request.
    queryFn: () => refreshUser().then(() => null),
    enabled: user !== null,
    staleTime: 0,
    refetchInterval: user?.accountStatus === 'pending' ? PENDING_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS,
    notifyOnChangeProps: [],
    meta: { isShared: true, isPersisted: false },
  });

  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (previousState.user && selectIsSessionExpired(state)) navigation.navigate('SignIn');
      }),
    [navigation],
  );
}
