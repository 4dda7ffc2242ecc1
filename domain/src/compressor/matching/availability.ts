import { partition, sortBy } from 'es-toolkit';
import { selectStorePrice } from '../../promotion';
import type { CrossRefMatch, StockLevel } from '../../schemas';
import {
  findStockLevel,
  getAvailableCount,
  getOpeningStatus,
  hasStock,
  isStockStale,
  type NearbyStore,
  type OpeningStatus,
} from '../../store';

export type MatchOrder = 'today' | 'best_fit';

export const MATCH_ORDER_LABELS: Record<MatchOrder, string> = { today: 'Get it today', best_fit: 'Best fit' };

/** Where a match can be picked up. */
export interface Pickup {
  store: NearbyStore;
  stock: StockLevel;
  availableCount: number;
  opening: OpeningStatus;
  isStale: boolean;
}

/** A match with the price at its pickup store. */
export type LocatedMatch = CrossRefMatch & { pickup: Pickup | null };

type StoreOpening = Pick<Pickup, 'store' | 'opening'>;

/** Returns `stores` with their status at `now`, the closed ones last and otherwise in the same order. */
export function sortOpenStoresFirst(stores: readonly NearbyStore[], now: Date): StoreOpening[] {
  const openings = stores.map((store) => ({ store, opening: getOpeningStatus(store, now) }));
  return partition(openings, ({ opening }) => opening.isOpen).flat();
}

function findPickup({ inventory }: CrossRefMatch, stores: readonly StoreOpening[], now: Date): Pickup | null {
  const demands = [{ qty: 1, inventory }];
  const storeOpening = stores.find(({ store }) => hasStock(store, demands));
  const stock = storeOpening && findStockLevel(inventory, storeOpening.store.id);
  if (!stock) return null;
  const { store, opening } = storeOpening;
  return {
    store,
    stock,
    availableCount: getAvailableCount(stock),
    opening,
    isStale: isStockStale(stock, now),
  };
}

/**
 * Gives each of `matches` the nearest of `stores` (nearest first) that has unreserved stock,
 * preferring one that is open at `now`. `today` then moves confirmed fits at an open store to the front, by distance.
 * Under warranty, the original part and listed replacements stay ahead of the others.
 */
export function sortMatches(
  matches: readonly CrossRefMatch[],
  order: MatchOrder,
  stores: readonly NearbyStore[],
  now: Date,
): LocatedMatch[] {
  const sortedStores = sortOpenStoresFirst(stores, now);
  const locatedMatches = sortBy(matches, ['rank']).map((match) => {
    const pickup = findPickup(match, sortedStores, now);
    return { ...selectStorePrice(match, pickup?.store.id), pickup };
  });
  if (order === 'best_fit') return locatedMatches;
  return sortBy(locatedMatches, [
    ({ isWarrantyChoice }) => !isWarrantyChoice,
    ({ pickup }) => pickup === null,
    ({ compatibility, pickup }) => pickup !== null && compatibility === 'unverified',
    ({ pickup }) => !pickup?.opening.isOpen,
    ({ pickup }) => pickup?.store.distanceMiles ?? 0,
  ]);
}
