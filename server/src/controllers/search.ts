import type { SearchQuery, SearchResponse, SearchResult } from '@coilside/domain';
import { uniqBy } from 'es-toolkit';
import type { ServerContext } from '../context';
import { selectSearchRows, selectSharedComponents } from '../models/search';
import type { Viewer } from './viewer';
import { resolveStoreId } from './viewerStore';

const MAX_MODEL_PART_COUNT = 4;

/** Returns the models that the query can mean: an exact match alone, and none when a part ranks first. */
function listMatchedModelIds(rows: SearchResult[]): string[] {
  const [firstRow] = rows;
  if (firstRow?.kind !== 'model') return [];
  if (firstRow.match === 'exact') return [firstRow.id];
  return rows.filter(({ kind, match }) => kind === 'model' && match !== 'successor').map(({ id }) => id);
}

export async function searchProducts(
  { database }: ServerContext,
  viewer: Viewer | null,
  { q, limit, ...query }: SearchQuery,
): Promise<SearchResponse> {
  const storeId = resolveStoreId(viewer, query);
  const rows = await selectSearchRows(database, viewer, q, storeId, limit + 1);
  const modelIds = listMatchedModelIds(rows);
  const modelParts = await selectSharedComponents(database, viewer, modelIds, storeId, MAX_MODEL_PART_COUNT);
  const results = uniqBy(rows, ({ id }) => id);
  return { items: results.slice(0, limit), hasMore: results.length > limit, modelParts };
}
