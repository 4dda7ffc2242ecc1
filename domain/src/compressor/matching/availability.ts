import { sortBy } from 'es-toolkit';
import type { CrossRefMatch, StockLevel } from '../../schemas';
import {
  findStockLevel,
  findStoreWithStock,
  getAvailableCount,
  getOpeningStatus,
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

export type LocatedMatch = CrossRefMatch & { pickup: Pickup | null };

/**
 * Gives each of `matches` (best fit first) the nearest of `stores` (nearest first) that has unreserved stock,
 * preferring one that is open at `now`. `today` then moves confirmed fits at an open store to the front, by distance.
 */
export function sortMatches(
  matches: readonly CrossRefMatch[],
  order: MatchOrder,
  stores: readonly NearbyStore[],
  now: Date,
): LocatedMatch[] {
  const storeStates = sortBy(
    stores.map((store) => ({ id: store.id, store, opening: getOpeningStatus(store, now) })),
    [({ opening }) => !opening.isOpen],
  );
  const locatedMatches = matches.map((match): LocatedMatch => {
    const state = findStoreWithStock(storeStates, [{ qty: 1, inventory: match.inventory }]);
    const stock = state && findStockLevel(match.inventory, state.id);
    if (!state || !stock) return { ...match, pickup: null };
    const { store, opening } = state;
    return {
      ...match,
      pickup: {
        store,
        stock,
        availableCount: getAvailableCount(stock),
        opening,
        isStale: isStockStale(stock, now),
      },
    };
  });
  if (order === 'best_fit') return locatedMatches;
  return sortBy(locatedMatches, [
    ({ pickup }) => pickup === null,
    ({ compatibility, pickup }) => pickup !== null && compatibility === 'unverified',
    ({ pickup }) => !pickup?.opening.isOpen,
    ({ pickup }) => pickup?.store.distanceMiles ?? 0,
  ]);
}
