import { minBy } from 'es-toolkit';
import { calculateDistanceMiles, type Coordinates } from './distance';

const DRIVING_RANGE_MILES = 60;
const MAX_FRAMED_ORIGIN_DISTANCE_MILES = 200;

/**
 * Returns the points that a store map opens on: the stores within driving range of `origin`, and at least
 * the nearest. Without an origin, or with one far from every store, it returns all stores.
 */
export function selectFramedPoints(
  stores: readonly Coordinates[],
  origin: Coordinates | null,
): Coordinates[] {
  if (!origin) return [...stores];
  const getDistance = (store: Coordinates): number => calculateDistanceMiles(origin, store);
  const nearestStore = minBy(stores, getDistance);
  if (!nearestStore || getDistance(nearestStore) > MAX_FRAMED_ORIGIN_DISTANCE_MILES) return [...stores];
  return [
    origin,
    ...stores.filter((store) => store === nearestStore || getDistance(store) <= DRIVING_RANGE_MILES),
  ];
}
