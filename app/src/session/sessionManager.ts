import { type Session, type User, userSchema } from '@coilside/domain';
import { isEqual, noop, pick } from 'es-toolkit';
import { ApiError } from '../api/ApiError';
import { type ApiClient, noContentSchema } from '../api/client';
import type { TokenStorage } from '../services/Services';
import { clearCodeRequest } from '../state/codeRequest';
import { deletePerUserData } from '../state/createPerUserStore';
import { clearAccountData, clearDeviceData, clearUserData, reportWriteFailure } from '../state/deviceData';
import { subscribeToExternalWrites } from '../state/externalWrites';
import { applyServerPreferences, limitGuestPreferences } from '../state/preferences';
import { getViewerScope, isSameUser, useSessionStore } from '../state/session';

const SESSION_TOKEN_KEY = 'coilside.token';
const SIGNED_OUT_TOKEN_KEY = 'coilside.signedOutToken';
/** A deletion has failed if the user still exists after this time. */
const DELETION_TIMEOUT_MS = 2 * 60_000;

/** Owns the bearer token and every change of the signed-in user. */
export interface SessionManager {
  getToken(): string | null;
  /** Loads the stored session. It needs the network only for a token without a cached user. */
  restore(): Promise<void>;
  /** Applies each sign-in and sign-out of another browser tab. Returns the unsubscribe function. */
  subscribeToOtherTabs(): () => void;
  signIn(session: Session): Promise<void>;
  /** Stores a newer copy of the signed-in user. */
  applyUser(user: User): void;
  /** Ends the session after a 401. It keeps the user's device data, unless the 401 confirms a deletion. */
  expireSession(): Promise<void>;
  /** Ends the session and clears the user's device data. It does not wait for the server. */
  signOut(): Promise<void>;
  /** Deletes the user on the server and, only once that is known to have succeeded, their data on this device. */
  deleteUser(): Promise<void>;
  /** Revokes the token of a sign-out that has not reached the server yet. Never rejects. */
  retryRevocation(): Promise<void>;
}

export function createSessionManager(
  tokenStorage: TokenStorage,
  createClientForToken: (token: string) => ApiClient,
): SessionManager {
  let token: string | null = null;
  let isDeleting = false;

  function setUser(user: User | null, owner = useSessionStore.getState().owner): void {
    const previousScope = getViewerScope();
    const previousState = useSessionStore.getState();
    const { deletionSentAt } = previousState;
    const isPending = user && deletionSentAt !== null && Date.now() - deletionSentAt < DELETION_TIMEOUT_MS;
    const state = { user, owner, deletionSentAt: isPending ? deletionSentAt : null };
    // Storing an unchanged copy could undo another tab's sign-out, whose storage event has not arrived yet.
    if (isEqual(state, previousState)) return;
    useSessionStore.setState(state);
    if (getViewerScope() !== previousScope) clearAccountData();
  }

  function applyUser(user: User): void {
    const { owner } = useSessionStore.getState();
    if (owner && !isSameUser(owner, user)) clearUserData();
    applyServerPreferences(user);
    setUser(user, pick(user, ['id', 'email']));
  }

  async function revokeToken(signedOutToken: string): Promise<void> {
    try {
      await createClientForToken(signedOutToken).post('/auth/sign-out', noContentSchema);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) return;
    }
    await tokenStorage.deleteToken(SIGNED_OUT_TOKEN_KEY).catch(noop);
  }

  async function signOut(): Promise<void> {
    const signedOutToken = token;
    token = null;
    setUser(null, null);
    clearUserData();
    await tokenStorage.deleteToken(SESSION_TOKEN_KEY).catch(() => reportWriteFailure('your sign-out'));
    if (!signedOutToken) return;
    await tokenStorage.setToken(SIGNED_OUT_TOKEN_KEY, signedOutToken).catch(noop);
    void revokeToken(signedOutToken);
  }

  async function removeDeletedUser(): Promise<void> {
    // `deletePerUserData` reads the signed-in user, so it starts first.
    await Promise.all([deletePerUserData(), signOut()]);
    await clearDeviceData({ keepsOtherUsersData: true });
  }

  async function expireSession(): Promise<void> {
    // During `DELETE /me`, a 401 can mean an expiry or the deletion itself. That request's response says which.
    if (isDeleting) return;
    if (useSessionStore.getState().deletionSentAt !== null) return void removeDeletedUser();
    // The 401 for another tab's sign-out can arrive before its storage event.
    if (token !== (await tokenStorage.getToken(SESSION_TOKEN_KEY).catch(() => token))) return reloadSession();
    token = null;
    setUser(null);
    tokenStorage.deleteToken(SESSION_TOKEN_KEY).catch(noop);
  }

  async function deleteUser(): Promise<void> {
    if (!token) throw new ApiError('cancelled', 'The session ended before DELETE /me was sent');
    const { deletionSentAt: previousSentAt } = useSessionStore.getState();
    useSessionStore.setState({ deletionSentAt: Date.now() });
    isDeleting = true;
    const error = await createClientForToken(token)
      .delete('/me', noContentSchema)
      .catch((cause: ApiError) => cause);
    isDeleting = false;
    if (!error || (error.status === 401 && previousSentAt !== null)) return removeDeletedUser();
    if (error.kind === 'problem' || error.kind === 'offline')
      useSessionStore.setState({ deletionSentAt: previousSentAt });
    if (error.status === 401) await expireSession();
    throw error;
  }

  async function reloadSession(): Promise<void> {
    token = await tokenStorage.getToken(SESSION_TOKEN_KEY).catch(() => null);
    await useSessionStore.reloadState();
    if (!token && useSessionStore.getState().user) setUser(null);
  }

  return {
    // A guest's requests must carry no token, or their cache would receive prices.
    getToken: () => (useSessionStore.getState().user ? token : null),
    applyUser,
    async restore() {
      token = await tokenStorage.getToken(SESSION_TOKEN_KEY).catch(() => null);
      const { user, owner } = useSessionStore.getState();
      // `user` is null if its stored shape failed the schema. The cart still has that account's prices, so they go.
      if (owner && !user) clearAccountData();
      if (!token) setUser(null);
      else if (!user) await createClientForToken(token).get('/me', userSchema).then(applyUser, noop);
    },
    subscribeToOtherTabs: () =>
      subscribeToExternalWrites([SESSION_TOKEN_KEY, useSessionStore.storageKey], () => void reloadSession()),
    async signIn(session) {
      await tokenStorage
        .setToken(SESSION_TOKEN_KEY, session.token)
        .catch(() => reportWriteFailure('your sign-in'));
      token = session.token;
      clearCodeRequest();
      // After an expiry, the unsynced changes are this user's own.
      if (!isSameUser(useSessionStore.getState().owner, session.user)) limitGuestPreferences(session);
      applyUser(session.user);
    },
    expireSession,
    signOut,
    deleteUser,
    async retryRevocation() {
      const signedOutToken = await tokenStorage.getToken(SIGNED_OUT_TOKEN_KEY).catch(() => null);
      if (signedOutToken) await revokeToken(signedOutToken);
    },
  };
}
