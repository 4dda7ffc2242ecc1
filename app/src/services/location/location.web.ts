import type { Coordinates } from '@coilside/domain';
import { MAX_POSITION_AGE_MS, POSITION_TIMEOUT_MS } from './locationLimits';
import type { LocationPermission, LocationProvider } from '../Services';

const PERMISSION_BY_STATE: Record<PermissionState, LocationPermission> = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
};

function getPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { maximumAge: MAX_POSITION_AGE_MS, timeout: POSITION_TIMEOUT_MS },
    );
  });
}

export const location: LocationProvider = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return PERMISSION_BY_STATE[state];
  },
  // A browser prompts at the first position request.
  requestPermission: () =>
    getPosition().then(
      () => 'granted',
      (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
    ),
  getPosition,
};
