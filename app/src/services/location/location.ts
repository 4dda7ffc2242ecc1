import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';
import { convertPermission } from '../convertPermission';
import { MAX_POSITION_AGE_MS, POSITION_TIMEOUT_MS } from './locationLimits';
import type { LocationProvider } from '../Services';

function getCurrentPosition(): Promise<Location.LocationObject> {
  return Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
}

export const location: LocationProvider = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await withTimeout(getCurrentPosition, POSITION_TIMEOUT_MS));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
