import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAuth } from '../context/useAuth';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { isSameUser, selectIsSessionExpired, useSessionStore } from '../state/session';

const PENDING_REFRESH_INTERVAL_MS = 5_000;
const REFRESH_INTERVAL_MS = 5 * 60_000;

/**
 * Refreshes the user at launch, on focus, on reconnect and periodically. It opens Sign in after a 401, and
 * closes the previous user's screens, whose params and fields can hold serials and notes.
 */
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
        if (previousState.owner && !isSameUser(previousState.owner, state.owner)) {
          const tabsRoute = {
            name: 'Tabs' as const,
            state: { routes: [{ name: state.user ? 'Home' : 'More' }] },
          };
          // The new user may still have the account step to complete.
          const signInRoutes = navigation.getState().routes.filter(({ name }) => name === 'SignIn');
          navigation.reset({ routes: [tabsRoute, ...signInRoutes.map(({ key, name }) => ({ key, name }))] });
        }
      }),
    [navigation],
  );
}
