import { hasTradeAccess, type MotorCapacitor, type SearchResult, type StoreQuery } from '@coilside/domain';
import type { CapacitorRatings, PartRatings } from '@coilside/domain/search';
import { memoize, sortBy } from 'es-toolkit';
import type { Database } from '../../database/connection';
import { addStoreStock, selectStockedProducts } from '../../models/productAvailability';
import { selectAvailableIds } from '../../models/search';
import { findRatedMatches } from '../../search/findMatches';
import type { Match } from '../../search/runPlan';
import type { Viewer } from '../viewer';
import { resolveStoreId } from '../viewerStore';

/** Whose prices and which store's stock a list shows. */
export interface ListScope {
  database: Database;
  viewer: Viewer | null;
  /** Null also for a viewer who may not see stock, so that no filter or order reveals it. */
  storeId: string | null;
}

/** Leaves room for parts that turn out to be reserved, discontinued or superseded. */
const RATED_CANDIDATE_COUNT = 12;

export function createListScope(database: Database, viewer: Viewer | null, query: StoreQuery): ListScope {
  return {
    database,
    viewer,
    storeId: hasTradeAccess(viewer?.user ?? null) ? resolveStoreId(viewer, query) : null,
  };
}

/** Returns the parts that meet `required` and can be bought, those that the store has first. */
export async function listFittingParts(
  { database, storeId }: ListScope,
  required: PartRatings,
): Promise<Match[]> {
  const matches = await findRatedMatches(database, required, RATED_CANDIDATE_COUNT, storeId);
  const ids = matches.map(({ id }) => id);
  const availableIds = storeId ? await selectAvailableIds(database, ids, storeId) : new Set();
  return sortBy(
    matches.filter(({ id, discontinued, successor }) => availableIds.has(id) || !(discontinued || successor)),
    [({ id }) => !availableIds.has(id)],
  );
}

function formatCapacitorSize({ mfds, volts }: CapacitorRatings): string {
  return `${mfds.join('/')} µF, ${volts} V`;
}

/** Returns a function that finds the capacitor of a motor's ratings. It looks each size up once. */
export function createCapacitorFinder(
  scope: ListScope,
): (ratings: PartRatings | null | undefined) => Promise<MotorCapacitor> | undefined {
  const findCapacitor = memoize(
    async (capacitor: CapacitorRatings): Promise<MotorCapacitor> => {
      const bestIds = (await listFittingParts(scope, capacitor)).slice(0, 1).map(({ id }) => id);
      const [product = null] = await selectStockedProducts(
        scope.database,
        scope.viewer,
        bestIds,
        scope.storeId,
      );
      return { size: formatCapacitorSize(capacitor), product };
    },
    { getCacheKey: formatCapacitorSize },
  );
  return (ratings) =>
    ratings?.family === 'motor' && ratings.capacitor ? findCapacitor(ratings.capacitor) : undefined;
}

/** Adds the viewer's price, the store's stock, and each motor's capacitor. */
export async function completeResults(scope: ListScope, matches: readonly Match[]): Promise<SearchResult[]> {
  const { database, viewer, storeId } = scope;
  const findCapacitor = createCapacitorFinder(scope);
  const results: SearchResult[] = [];
  for (const { ratings, ...match } of await addStoreStock(database, viewer, matches, storeId)) {
    results.push(Object.assign(match, { capacitor: await findCapacitor(ratings) }));
  }
  return results;
}
