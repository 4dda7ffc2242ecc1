import type { User } from '@coilside/domain';
import { hasAccess } from '../session/access';
import { useSessionStore } from '../state/session';
import { useRuntime } from './RuntimeContext';

export interface Auth {
  /** Null for a guest. */
  user: User | null;
  /** May see prices, stock and warranty records: an approved account, or staff. */
  hasTradeAccess: boolean;
  /** Has an approved customer account. */
  canOrder: boolean;
  isStaff: boolean;
  refreshUser(): Promise<User>;
  /** Works offline and never rejects. */
  signOut(): Promise<void>;
}

export function useAuth(): Auth {
  const { session, profile } = useRuntime();
  const user = useSessionStore((state) => state.user);
  return {
    user,
    hasTradeAccess: hasAccess(user, 'trade'),
    canOrder: hasAccess(user, 'customer'),
    isStaff: hasAccess(user, 'staff'),
    refreshUser: profile.refreshUser,
    signOut: session.signOut,
  };
}
