import type { SearchResult, StockedProduct } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { buildStockedColumns, type CatalogViewer, omitNullStock } from './productAvailability';

export type SearchRow = Omit<SearchResult, 'successorPartNo'> & {
  successor: Pick<SearchResult, 'id' | 'partNo'> | null;
};

/** Returns up to `limit` products, best first. */
export async function selectSearchRows(
  database: Database,
  viewer: CatalogViewer,
  query: string,
  storeId: string | null,
  limit: number,
): Promise<SearchRow[]> {
  const { rows } = await sql<SearchRow>`
    SELECT ${buildStockedColumns(viewer, storeId)}, hit.match,
      CASE WHEN products.superseded_by_id IS NOT NULL THEN (
        SELECT json_build_object('id', id::text, 'partNo', part_no) FROM products successor
        WHERE id = find_successor_id(products.id, products.superseded_by_id)
      ) END AS successor
    FROM search_products(${query}, ${limit}) WITH ORDINALITY hit JOIN products ON products.id = hit.product_id
    ORDER BY hit.ordinality
  `.execute(database);
  return rows.map(omitNullStock);
}

/** Returns up to `limit` components that every one of `modelIds` has. */
export async function selectSharedComponents(
  database: Database,
  viewer: CatalogViewer,
  modelIds: readonly string[],
  storeId: string | null,
  limit: number,
): Promise<StockedProduct[]> {
  if (modelIds.length === 0) return [];
  const { rows } = await sql<StockedProduct>`
    SELECT ${buildStockedColumns(viewer, storeId)}
    FROM (
      SELECT part_id FROM model_components
      WHERE model_id = ANY ((SELECT ${modelIds}::bigint[])::bigint[])
      GROUP BY part_id HAVING count(DISTINCT model_id) = ${modelIds.length}
      ORDER BY part_id LIMIT ${sql.lit(limit)}
    ) component
    JOIN products ON products.id = component.part_id
    ORDER BY component.part_id
  `.execute(database);
  return rows.map(omitNullStock);
}
