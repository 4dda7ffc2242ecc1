import type { TokenStorage } from '../Services';

/** Browsers have no keychain; `localStorage` keeps a counter PC signed in across restarts. */
export const tokenStorage: TokenStorage = {
  getToken: async (key) => localStorage.getItem(key),
  setToken: async (key, token) => localStorage.setItem(key, token),
  deleteToken: async (key) => localStorage.removeItem(key),
};
