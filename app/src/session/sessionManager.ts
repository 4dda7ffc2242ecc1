import { type Session, type User, userSchema } from '@coilside/domain';
import { noop, pick } from 'es-toolkit';
import { ApiError } from '../api/ApiError';
import { type ApiClient, noContentSchema } from '../api/client';
import type { TokenStorage } from '../services/Services';
import { clearAccountData, clearUserData, reportWriteFailure } from '../state/deviceData';
import { subscribeToExternalWrites } from '../state/externalWrites';
import { applyServerPreferences } from '../state/preferences';
import { getViewerScope, useSessionStore } from '../state/session';

const TOKEN_KEY = 'coilside.token';
const SIGNED_OUT_TOKEN_KEY = 'coilside.signedOutToken';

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
  /** Ends the session after a 401, and keeps the user's device data for their return. */
  expire(): void;
  /** Ends the session and clears the user's device data. It does not wait for the server. */
  signOut(): Promise<void>;
  /** Revokes the token of a sign-out that has not reached the server yet. Never rejects. */
  retryRevocation(): Promise<void>;
}

export function createSessionManager(
  tokenStorage: TokenStorage,
  createClientForToken: (token: string) => ApiClient,
): SessionManager {
  let token: string | null = null;

  function setUser(user: User | null, owner = useSessionStore.getState().owner): void {
    const previousScope = getViewerScope();
    useSessionStore.setState({ user, owner });
    if (getViewerScope() !== previousScope) clearAccountData();
  }

  function applyUser(user: User): void {
    const { owner } = useSessionStore.getState();
    if (owner && owner.id !== user.id) clearUserData();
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

  async function reloadSession(): Promise<void> {
    token = await tokenStorage.getToken(TOKEN_KEY).catch(() => null);
    await useSessionStore.reloadState();
    if (!token && useSessionStore.getState().user) setUser(null);
  }

  return {
    // A guest's requests must carry no token, or their cache would receive prices.
    getToken: () => (useSessionStore.getState().user ? token : null),
    applyUser,
    async restore() {
      token = await tokenStorage.getToken(TOKEN_KEY).catch(() => null);
      const { user, owner } = useSessionStore.getState();
      // The stored user can fail its schema after an update, which leaves that account's prices to a guest.
      if (owner && !user) clearAccountData();
      if (!token) setUser(null);
      else if (!user) await createClientForToken(token).get('/me', userSchema).then(applyUser, noop);
    },
    subscribeToOtherTabs: () =>
      subscribeToExternalWrites([TOKEN_KEY, useSessionStore.storageKey], () => void reloadSession()),
    async signIn(session) {
      await tokenStorage.setToken(TOKEN_KEY, session.token).catch(() => reportWriteFailure('your sign-in'));
      token = session.token;
      applyUser(session.user);
    },
    expire() {
      token = null;
      setUser(null);
      tokenStorage.deleteToken(TOKEN_KEY).catch(noop);
    },
    async signOut() {
      const signedOutToken = token;
      token = null;
      setUser(null, null);
      clearUserData();
      await tokenStorage.deleteToken(TOKEN_KEY).catch(() => reportWriteFailure('your sign-out'));
      if (!signedOutToken) return;
      await tokenStorage.setToken(SIGNED_OUT_TOKEN_KEY, signedOutToken).catch(noop);
      void revokeToken(signedOutToken);
    },
    async retryRevocation() {
      const signedOutToken = await tokenStorage.getToken(SIGNED_OUT_TOKEN_KEY).catch(() => null);
      if (signedOutToken) await revokeToken(signedOutToken);
    },
  };
}
