import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface SessionState {
  /** It stays set when the token expires, so that the open page and its input stay behind the sign-in dialog. */
  manager: { email: string; name: string | null } | null;
  token: string | null;
}

/** The admin has its own session, so that signing in here does not change the user of the app on a shared computer. */
const STORAGE_KEY = 'coilside-admin.session';

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ manager: null, token: null }), { name: STORAGE_KEY }),
);

window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) void useSession.persist.rehydrate();
});
