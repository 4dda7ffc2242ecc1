import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './Services';

// A token must not move to another phone with a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  getToken: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setToken: (key, token) => SecureStore.setItemAsync(key, token, OPTIONS),
  deleteToken: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
