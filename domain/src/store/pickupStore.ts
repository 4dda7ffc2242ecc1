import { compact, uniqBy } from 'es-toolkit';
import { formatDistance, type NearbyStore } from './distance';
import { findClosureName, getOpeningStatus, isStoreClosed } from './hours';

/** A store that has the goods, but is not the one suggested for pickup. */
export interface SkippedStore {
  store: NearbyStore;
  reason: 'closed' | 'no_curbside';
}

type StorePredicate = (store: NearbyStore) => boolean;

function getSkipReason(store: NearbyStore, now: Date): SkippedStore['reason'] | undefined {
  if (!store.curbsideEnabled) return 'no_curbside';
  return getOpeningStatus(store, now).isOpen ? undefined : 'closed';
}

/** Returns the first curbside store of `stores` that has everything, preferring one that is open at `now`. */
export function findPickupStore(
  stores: readonly NearbyStore[],
  hasEverything: StorePredicate,
  now: Date,
): NearbyStore | undefined {
  const candidates = stores.filter((store) => store.curbsideEnabled && hasEverything(store));
  return candidates.find((store) => !getSkipReason(store, now)) ?? candidates[0];
}

/**
 * Of the stores that have everything but were passed over for `pickupStore`, returns the nearest closed one and
 * the nearest without curbside. A farther store counts only if `pickupStore` lacks something.
 * Pass `stores` nearest first.
 */
export function listSkippedStores(
  stores: readonly NearbyStore[],
  pickupStore: NearbyStore | undefined,
  hasEverything: StorePredicate,
  now: Date,
): SkippedStore[] {
  const maxMiles = pickupStore && hasEverything(pickupStore) ? (pickupStore.distanceMiles ?? 0) : Infinity;
  const skippedStores = stores.flatMap((store) => {
    const reason = (store.distanceMiles ?? 0) < maxMiles && hasEverything(store) && getSkipReason(store, now);
    return reason ? [{ store, reason }] : [];
  });
  return uniqBy(skippedStores, ({ reason }) => reason);
}

/** Returns a title that is true despite `skippedStores`, such as "Nearest open store with everything". */
export function formatNearestStoreTitle(skippedStores: readonly SkippedStore[]): string {
  const reasons = skippedStores.map(({ reason }) => reason);
  return compact([
    'Nearest',
    reasons.includes('closed') && 'open',
    reasons.includes('no_curbside') && 'curbside',
    'store with everything',
  ]).join(' ');
}

/** Returns such as "Irving has 4, 6.2 mi away." */
export function describeStoreSupply({ name, distanceMiles }: NearbyStore, supply: string | number): string {
  return `${name} has ${supply}${distanceMiles ? `, ${formatDistance(distanceMiles)} away` : ''}.`;
}

/** Returns such as "Closed now. Opens at 7 AM." */
export function describeSkipReason({ store, reason }: SkippedStore, now: Date): string {
  const closureName = findClosureName(store, now);
  return compact([
    reason === 'no_curbside' && 'No curbside pickup: buy at its counter.',
    isStoreClosed(store, now) && (closureName ? `Closed for ${closureName}.` : 'Closed now.'),
    `${getOpeningStatus(store, now).label}.`,
  ]).join(' ');
}
