import type { Coordinates } from '@coilside/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { MAX_POSITION_AGE_MS, POSITION_TIMEOUT_MS } from './locationLimits';
import type { LocationPermission, LocationProvider } from '../Services';

const PERMISSION_BY_STATE: Record<PermissionState, LocationPermission> = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
};

const GRANT_TIME_KEY = 'coilside.locationGrantedAt';
/** The longest time for which Safari keeps an answer to its prompt. */
const GRANT_LIFETIME_MS = 24 * 60 * 60_000;

/** Safari, and every other browser on iOS, still reports `prompt` after a grant. Elsewhere `prompt` is true. */
async function recordGrant(): Promise<void> {
  if (!navigator.vendor.startsWith('Apple')) return;
  await AsyncStorage.setItem(GRANT_TIME_KEY, String(Date.now())).catch(noop);
}

async function hasRecordedGrant(): Promise<boolean> {
  const grantTimeMs = Number(await AsyncStorage.getItem(GRANT_TIME_KEY).catch(() => null));
  return Date.now() - grantTimeMs < GRANT_LIFETIME_MS;
}

function isDenial(error: GeolocationPositionError): boolean {
  return error.code === error.PERMISSION_DENIED;
}

function getPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => {
        if (isDenial(error)) AsyncStorage.removeItem(GRANT_TIME_KEY).catch(noop);
        reject(error);
      },
      { maximumAge: MAX_POSITION_AGE_MS, timeout: POSITION_TIMEOUT_MS },
    );
  });
}

export const location: LocationProvider = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' && (await hasRecordedGrant()) ? 'granted' : PERMISSION_BY_STATE[state];
  },
  async requestPermission() {
    // A browser prompts at the first position request.
    const isDenied = await getPosition().then(() => false, isDenial);
    if (isDenied) return 'blocked';
    await recordGrant();
    return 'granted';
  },
  getPosition,
};
