import { type SelectAccountRequest, type UpdateUserRequest, type User, userSchema } from '@coilside/domain';
import { Mutex } from 'es-toolkit';
import { ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import { markPreferencesSynced, selectUnsyncedPreferences, usePreferencesStore } from '../state/preferences';
import { useSessionStore } from '../state/session';
import type { SessionManager } from './sessionManager';

/** What each 403 code proves about the user. */
const USER_FIELDS_BY_PROBLEM_CODE = {
  account_required: { accountStatus: 'none', accountName: null, customerAccountNo: null },
  staff_required: { role: 'tech', staffStoreId: null },
} satisfies Record<string, Partial<User>>;

/** The requests that return the signed-in user. Each stores its response in the session. */
export interface ProfileManager {
  /** Sends unsynced preferences and fetches the user. */
  refreshUser(): Promise<User>;
  /** Refreshes the user after a 403. If that fails, it removes the access from the cached user. */
  handleAccessLoss(code: keyof typeof USER_FIELDS_BY_PROBLEM_CODE): Promise<void>;
  updateUser(changes: UpdateUserRequest): Promise<User>;
  selectAccount(request: SelectAccountRequest): Promise<User>;
}

export function createProfileManager(api: ApiClient, session: SessionManager): ProfileManager {
  const mutex = new Mutex();

  /** Runs one request at a time, so that an older copy of the user never replaces a newer one. */
  async function runUserRequest(sendRequest: () => Promise<User>): Promise<User> {
    const token = session.getToken();
    await mutex.acquire();
    try {
      if (!token || token !== session.getToken()) {
        throw new ApiError('cancelled', 'The session ended before the profile request was sent');
      }
      const user = await sendRequest();
      session.applyUser(user);
      return user;
    } finally {
      mutex.release();
    }
  }

  /** Sends the unsynced preferences, if there are any, and resolves to the current user. */
  async function syncUser(): Promise<User> {
    const changes = selectUnsyncedPreferences(usePreferencesStore.getState());
    if (Object.keys(changes).length === 0) return api.get('/me', userSchema);
    const user = await api.patch('/me', userSchema, { body: changes }).catch((error: ApiError) => {
      // A retry would be refused too, such as for a withdrawn store, so the profile's values replace `changes`.
      if (error.status === 400 || error.status === 422) return api.get('/me', userSchema);
      throw error;
    });
    markPreferencesSynced(changes);
    return user;
  }

  return {
    refreshUser: () => runUserRequest(syncUser),
    async handleAccessLoss(code) {
      const { user } = useSessionStore.getState();
      await runUserRequest(syncUser).catch(() => {
        if (user && user === useSessionStore.getState().user) {
          session.applyUser({ ...user, ...USER_FIELDS_BY_PROBLEM_CODE[code] });
        }
      });
    },
    updateUser: (body) => runUserRequest(() => api.patch('/me', userSchema, { body })),
    selectAccount: (body) =>
      runUserRequest(async () => {
        // The server routes an access request to the default store, so that preference goes first.
        if (usePreferencesStore.getState().unsyncedFields.length > 0) await syncUser();
        return api.put('/me/account', userSchema, { body });
      }),
  };
}
