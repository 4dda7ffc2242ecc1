import { hasSpecs, type SearchQuery, type SearchResponse, type SearchResult } from '@coilside/domain';
import { compareRatings } from '@coilside/domain/search';
import { keyBy, uniqBy } from 'es-toolkit';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { addStoreStock } from '../../models/productAvailability';
import { selectAvailableIds, selectDescribedProducts, selectSharedComponents } from '../../models/search';
import { findMatches } from '../../search/findMatches';
import type { Match } from '../../search/runPlan';
import { createSearchRequest, FILTERED_MATCH_COUNT, type SearchRequest } from '../../search/searchRequest';
import type { Viewer } from '../viewer';
import { completeResults, createListScope } from './results';

const MAX_MODEL_PART_COUNT = 4;
/** The index filters by the count on hand. These extra matches replace those whose whole count is reserved. */
const RESERVED_MATCH_MARGIN = 20;

/** Returns the models that the query can mean: an exact match alone, and none when a part ranks first. */
function listMatchedModelIds(rows: SearchResult[]): string[] {
  const [firstRow] = rows;
  if (firstRow?.kind !== 'model') return [];
  if (firstRow.match === 'exact') return [firstRow.id];
  return rows.filter(({ kind, match }) => kind === 'model' && match !== 'successor').map(({ id }) => id);
}

/** Lists the successor after the best match and after each exact one, unless it is listed as a substitute. */
function insertSuccessors(matches: readonly Match[]): Match[] {
  const substituteIds = matches.filter(({ match }) => match === 'substitute').map(({ id }) => id);
  const rows = matches.flatMap((row, index): Match[] =>
    row.successor && (index === 0 || row.match === 'exact') && !substituteIds.includes(row.successor.id)
      ? [row, { ...row.successor, successor: null, match: 'successor', successorPartNo: null }]
      : [row],
  );
  return uniqBy(rows, ({ id }) => id);
}

/** A part that meets the picked ratings, as 370/440 V and 440 V meet 370 V, needs only the other specs. */
async function filterBySpecs(database: Database, matches: Match[], request: SearchRequest): Promise<Match[]> {
  const productsById = keyBy(
    await selectDescribedProducts(
      database,
      matches.map(({ id }) => id),
    ),
    ({ id }) => id,
  );
  return matches.filter(({ id, ratings }) => {
    const fit = request.ratings && ratings && compareRatings(request.ratings, ratings).fit;
    const requiredSpecs = fit === 'same' || fit === 'substitute' ? request.unratedSpecs : request.specs;
    return hasSpecs(productsById[id]?.specs ?? {}, requiredSpecs);
  });
}

async function filterByStock(database: Database, matches: Match[], storeId: string): Promise<Match[]> {
  const availableIds = await selectAvailableIds(
    database,
    matches.map(({ id }) => id),
    storeId,
  );
  return matches.filter(({ id }) => availableIds.has(id));
}

export async function searchProducts(
  { database }: ServerContext,
  viewer: Viewer | null,
  { limit, inStock, ...query }: SearchQuery,
): Promise<SearchResponse> {
  const scope = createListScope(database, viewer, query);
  const stockStoreId = inStock ? scope.storeId : null;
  const hasSpecFilter = Object.keys(query.specs ?? {}).length > 0;
  const pageMatchCount = limit + 1 + (stockStoreId ? RESERVED_MATCH_MARGIN : 0);
  const request = createSearchRequest(
    query,
    hasSpecFilter ? FILTERED_MATCH_COUNT : pageMatchCount,
    stockStoreId,
  );
  let matches = await findMatches(database, request);
  if (hasSpecFilter) matches = await filterBySpecs(database, matches, request);
  matches = insertSuccessors(matches);
  if (stockStoreId) matches = await filterByStock(database, matches, stockStoreId);

  const modelIds = listMatchedModelIds(matches.slice(0, limit + 1));
  const modelParts = await selectSharedComponents(database, modelIds, MAX_MODEL_PART_COUNT);
  return {
    items: await completeResults(scope, matches.slice(0, limit)),
    hasMore: matches.length > limit,
    modelParts: await addStoreStock(database, viewer, modelParts, scope.storeId),
  };
}
