import type { Store } from '../schemas';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** `distanceMiles` is null when there is no origin to measure from. */
export type NearbyStore = Store & { distanceMiles: number | null };

const EARTH_RADIUS_MILES = 3958.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceMiles(origin: Coordinates, destination: Coordinates): number {
  const haversine =
    Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(origin.lat * RADIANS_PER_DEGREE) *
      Math.cos(destination.lat * RADIANS_PER_DEGREE) *
      Math.sin(((destination.lng - origin.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(haversine));
}

/** Sorts by distance from `origin`, or by name when `origin` is null. */
export function sortStoresByDistance(stores: readonly Store[], origin: Coordinates | null): NearbyStore[] {
  return stores
    .map((store) => ({ ...store, distanceMiles: origin && calculateDistanceMiles(origin, store) }))
    .sort(
      (left, right) =>
        (left.distanceMiles ?? 0) - (right.distanceMiles ?? 0) || left.name.localeCompare(right.name),
    );
}

export function formatDistance(distanceMiles: number): string {
  return `${distanceMiles < 100 ? distanceMiles.toFixed(1) : Math.round(distanceMiles).toLocaleString('en-US')} mi`;
}

export function formatStoreAddress(store: Pick<Store, 'street' | 'city' | 'state' | 'zip'>): string {
  return `${store.street}, ${store.city}, ${store.state} ${store.zip}`;
}
