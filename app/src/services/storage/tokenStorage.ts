import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenKey, TokenStorage } from '../Services';

// A token must not move to another phone with a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain survives an uninstall and AsyncStorage does not, so a token is valid only with its marker. */
function getMarkerKey(key: TokenKey): string {
  return `${key}.marker`;
}

export const tokenStorage: TokenStorage = {
  async getToken(key) {
    return (await AsyncStorage.getItem(getMarkerKey(key))) ? SecureStore.getItemAsync(key, OPTIONS) : null;
  },
  async setToken(key, token) {
    await SecureStore.setItemAsync(key, token, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },
  deleteToken: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
