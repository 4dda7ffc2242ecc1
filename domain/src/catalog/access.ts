import type { User } from '../schemas';

/** Prices, stock and warranty records are for approved customer accounts and for staff. */
export function hasTradeAccess(user: Pick<User, 'accountStatus' | 'role'> | null): boolean {
  return user?.accountStatus === 'approved' || user?.role === 'staff';
}
