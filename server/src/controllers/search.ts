import type { SearchQuery, SearchResponse, SearchResult, StockedProduct } from '@coilside/domain';
import { compact, uniqBy } from 'es-toolkit';
import type { ServerContext } from '../context';
import { selectStockedProducts } from '../models/productAvailability';
import { type SearchRow, selectSearchRows, selectSharedComponents } from '../models/search';
import type { Viewer } from './viewer';
import { resolveStoreId } from './viewerStore';

const MAX_MODEL_PART_COUNT = 4;

/** A successor is listed right after the best row and after an exact match. Other rows only name theirs. */
function getListedSuccessorId({ match, successor }: SearchRow, index: number): string | undefined {
  return index === 0 || match === 'exact' ? successor?.id : undefined;
}

function attachSuccessors(rows: SearchRow[], successors: StockedProduct[]): SearchResult[] {
  const results = rows.flatMap((row, index): SearchResult[] => {
    const { successor, ...product } = row;
    const result = { ...product, successorPartNo: successor?.partNo ?? null };
    const listedSuccessor = successors.find(({ id }) => id === getListedSuccessorId(row, index));
    if (!listedSuccessor) return [result];
    return [result, { ...listedSuccessor, match: 'successor', successorPartNo: null }];
  });
  return uniqBy(results, ({ id }) => id);
}

/** Returns the models that the query can mean: an exact match alone, and none when a part ranks first. */
function listMatchedModelIds(rows: SearchRow[]): string[] {
  const [firstRow] = rows;
  if (firstRow?.kind !== 'model') return [];
  if (firstRow.match === 'exact') return [firstRow.id];
  return rows.filter(({ kind }) => kind === 'model').map(({ id }) => id);
}

export async function searchProducts(
  { database }: ServerContext,
  viewer: Viewer | null,
  { q, limit, ...query }: SearchQuery,
): Promise<SearchResponse> {
  const storeId = resolveStoreId(viewer, query);
  const rows = await selectSearchRows(database, viewer, q, storeId, limit + 1);
  const [successors, modelParts] = await Promise.all([
    selectStockedProducts(database, viewer, compact(rows.map(getListedSuccessorId)), storeId),
    selectSharedComponents(database, viewer, listMatchedModelIds(rows), storeId, MAX_MODEL_PART_COUNT),
  ]);
  const results = attachSuccessors(rows, successors);
  return { items: results.slice(0, limit), hasMore: results.length > limit, modelParts };
}
