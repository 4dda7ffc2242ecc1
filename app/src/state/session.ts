import { type User, userSchema } from '@coilside/domain';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

interface SessionState {
  /** The signed-in user as last fetched, so that a cold start needs no connection. */
  user: User | null;
  /** The user whose data is on the device. It survives an expired session, but not a sign-out. */
  owner: Pick<User, 'id' | 'email'> | null;
  /** The time of a `DELETE /me` whose outcome is unknown, in epoch milliseconds. */
  deletionSentAt: number | null;
}

/** Only `session/` writes this store; screens read it through `useAuth`. */
export const useSessionStore = createPersistedStore<SessionState>({
  name: 'session',
  label: 'your sign-in',
  version: 1,
  // `SessionManager` reloads it together with the token.
  syncsAcrossTabs: false,
  initialState: { user: null, owner: null, deletionSentAt: null },
  fieldSchemas: {
    user: userSchema.nullable(),
    owner: userSchema.pick({ id: true, email: true }).nullable(),
    deletionSentAt: z.number().nullable(),
  },
});

/** Identifies the audience of API responses: two viewers share cached data only if their scopes are equal. */
export function selectViewerScope({ user }: SessionState): string {
  if (!user) return 'guest';
  const accountNo = user.accountStatus === 'approved' ? user.customerAccountNo : null;
  return [user.id, user.role, user.staffStoreId, accountNo].join(':');
}

export function getViewerScope(): string {
  return selectViewerScope(useSessionStore.getState());
}

/** The id alone is not enough: a restored database gives it to another person. */
export function isSameUser(first: SessionState['owner'], second: SessionState['owner']): boolean {
  return first?.id === second?.id && first?.email === second?.email;
}

export function selectIsSessionExpired({ user, owner }: SessionState): boolean {
  return user === null && owner !== null;
}

export const GUEST_KEY = 'guest';

/** Names the owner of per-user data. It outlasts a sign-out, so the creation time stands in for the email. */
export function selectUserKey({ user }: SessionState): string {
  return user ? `${user.id}-${Date.parse(user.createdAt)}` : GUEST_KEY;
}
