import { hasTradeAccess, type User } from '@coilside/domain';

/** The levels of the API's routes. `trade` is an approved account or staff; `customer` is an approved account. */
export type AccessLevel = 'public' | 'signed_in' | 'trade' | 'customer' | 'staff';

export function hasAccess(user: User | null, level: AccessLevel): boolean {
  return {
    public: true,
    signed_in: user !== null,
    trade: hasTradeAccess(user),
    customer: user?.accountStatus === 'approved',
    staff: user?.role === 'staff',
  }[level];
}
