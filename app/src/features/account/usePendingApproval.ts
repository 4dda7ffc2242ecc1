import { useStoreById } from '../../api/stores';
import type { Action } from '../../components';
import { useAuth } from '../../context/useAuth';
import { useCallAction } from '../stores/useCallAction';

/** Describes who decides a pending account request: the default store, or any store if there is none. */
export function usePendingApproval(): { title: string; callAction: Action | undefined } {
  const { user } = useAuth();
  const createCallAction = useCallAction();
  const store = useStoreById(user?.defaultStoreId);
  return {
    title: `Waiting for ${store?.name ?? 'the store'}`,
    callAction: store && createCallAction(store, 'Call store'),
  };
}
