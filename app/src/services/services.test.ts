import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import { links } from './links/links';
import { location } from './location/location';
import { printer } from './printer';
import { tokenStorage } from './storage/tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(async () => 'token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied', canAskAgain: false })),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const openUrl = jest.spyOn(Linking, 'openURL');
beforeEach(() => void openUrl.mockReset().mockResolvedValue(undefined));

it('ignores a token that the keychain kept from an earlier installation', async () => {
  await tokenStorage.setToken('coilside.token', 'token');
  await AsyncStorage.clear();
  expect(await tokenStorage.getToken('coilside.token')).toBeNull();
});

it('keeps the token in secure storage, on this device only', async () => {
  const expectedOptions = { keychainAccessible: 'this-device-only' };
  await tokenStorage.setToken('coilside.token', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('coilside.token', 'token', expectedOptions);
  expect(await tokenStorage.getToken('coilside.token')).toBe('token');
  await tokenStorage.deleteToken('coilside.token');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('coilside.token', expectedOptions);
});

it("opens the platform's maps app with the encoded address as the destination", async () => {
  await links.openDirections('1 A&M Blvd #4, Garland');
  const destination = '1%20A%26M%20Blvd%20%234%2C%20Garland';
  const expectedUrl = Platform.select({
    ios: `https://maps.apple.com/?daddr=${destination}&dirflg=d`,
    android: `google.navigation:q=${destination}`,
  });
  expect(openUrl.mock.calls).toEqual([[expectedUrl]]);
});

it('dials only the digits and the extension of a phone number', async () => {
  await links.callPhone('(972) 555-0142 ext. 12');
  expect(openUrl).toHaveBeenCalledWith('tel:9725550142,12');
});

it('reads the location permission without a prompt', async () => {
  expect(await location.getPermission()).toBe('blocked');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

// Expo derives the codes from the exceptions that ExpoPrintWithPrinter.swift throws.
it('treats a dismissed print dialog as success, but not a failed job', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.printHtml('<p>1042</p>')).resolves.toBeUndefined();
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printer.printHtml('<p>1042</p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
