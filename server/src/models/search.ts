import type { SearchResult, StockedProduct } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { buildStockedColumns, type CatalogViewer, omitNullStock } from './productAvailability';

/**
 * Returns up to `limit` matches, best first. The best match and each exact match are followed by their successor,
 * so a product can occur twice. Other matches only name their successor.
 */
export async function selectSearchRows(
  database: Database,
  viewer: CatalogViewer,
  query: string,
  storeId: string | null,
  limit: number,
): Promise<SearchResult[]> {
  const { rows } = await sql<SearchResult>`
    WITH hit AS MATERIALIZED (
      SELECT *, (
        SELECT find_successor_id(id, superseded_by_id) FROM products
        WHERE id = product_id AND superseded_by_id IS NOT NULL
      ) AS successor_id
      FROM search_products(${query}, ${limit}) WITH ORDINALITY
    )
    SELECT ${buildStockedColumns(viewer, storeId)},
      CASE listed.index WHEN 1 THEN hit.match ELSE 'successor' END AS match,
      CASE WHEN hit.successor_id <> products.id THEN
        (SELECT part_no FROM products WHERE id = hit.successor_id)
      END AS "successorPartNo"
    FROM hit,
      unnest(ARRAY[hit.product_id, CASE WHEN hit.ordinality = 1 OR hit.match = 'exact' THEN hit.successor_id END])
        WITH ORDINALITY listed (id, index)
    JOIN products ON products.id = listed.id
    ORDER BY hit.ordinality, listed.index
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
