import type { MatchedNumber, Product, StockedProduct } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Lookup } from '../search/lookup';
import { PRODUCT_COLUMNS } from './productColumns';
import { INDEX_VERSION } from './searchIndex';

export interface LookupRow {
  lookupIndex: number;
  product: StockedProduct;
  /** Null for a text lookup. */
  matchedKey: string | null;
  matchedNumber: MatchedNumber | null;
  ratingTerm: string | null;
}

interface LookupResult {
  rows: LookupRow[];
  indexVersion: string | null;
}

export type DescribedProduct = Pick<Product, 'id' | 'description' | 'category' | 'specs'>;

const MAX_CATEGORY_PRODUCT_COUNT = 2000;

/** Returns up to `limit` products for each of `lookups`, in order, and the index's version at that moment. */
export async function selectLookupRows(
  database: Database,
  lookups: readonly Lookup[],
  limit: number,
): Promise<LookupResult> {
  const { rows } = await sql<LookupResult>`
    SELECT coalesce(json_agg(matched), '[]') AS rows, ${INDEX_VERSION} AS index_version FROM (
      SELECT lookup_index AS "lookupIndex", key AS "matchedKey",
        (SELECT to_json(product) FROM (SELECT ${PRODUCT_COLUMNS} FROM products WHERE id = hit.product_id) product) AS product,
        CASE WHEN number IS NOT NULL THEN json_build_object('number', number, 'type', type) END AS "matchedNumber",
        (SELECT rating_term FROM search_text_products WHERE product_id = hit.product_id) AS "ratingTerm"
      FROM run_search_lookups(${JSON.stringify(lookups)}, ${limit}) hit
    ) matched
  `.execute(database);
  return rows[0] as LookupResult;
}

/** Returns the existing products of `productIds`, in that order. */
export async function selectDescribedProducts(
  database: Database,
  productIds: readonly string[],
): Promise<DescribedProduct[]> {
  const { rows } = await sql<DescribedProduct>`
    SELECT id, description, category, specs
    FROM unnest((SELECT ${productIds}::bigint[])) WITH ORDINALITY requested (id, index) JOIN products USING (id)
    ORDER BY index
  `.execute(database);
  return rows;
}

export async function selectCategorySpecs(database: Database, category: string): Promise<Product['specs'][]> {
  const { rows } = await sql<Pick<Product, 'specs'>>`
    SELECT DISTINCT specs FROM (
      SELECT specs FROM products WHERE category = ${category} AND NOT discontinued
      LIMIT ${sql.lit(MAX_CATEGORY_PRODUCT_COUNT)}
    ) listed
  `.execute(database);
  return rows.map(({ specs }) => specs);
}

/** Returns those of `productIds` of which the store has unreserved stock. */
export async function selectAvailableIds(
  database: Database,
  productIds: readonly string[],
  storeId: string,
): Promise<Set<string>> {
  const { rows } = await sql<{ productId: string }>`
    SELECT product_id FROM inventory
    WHERE product_id = ANY (${productIds}) AND store_id = ${storeId} AND on_hand > 0 AND (
      SELECT level.on_hand > reserved FROM list_stock_levels(product_id) level WHERE level.store_id = ${storeId})
  `.execute(database);
  return new Set(rows.map(({ productId }) => productId));
}

/** Returns up to `limit` components that every one of `modelIds` has. */
export async function selectSharedComponents(
  database: Database,
  modelIds: readonly string[],
  limit: number,
): Promise<StockedProduct[]> {
  if (modelIds.length === 0) return [];
  const { rows } = await sql<StockedProduct>`
    SELECT ${PRODUCT_COLUMNS}
    FROM (
      SELECT part_id FROM model_components
      WHERE model_id = ANY ((SELECT ${modelIds}::bigint[])::bigint[])
      GROUP BY part_id HAVING count(DISTINCT model_id) = ${modelIds.length}
      ORDER BY part_id LIMIT ${sql.lit(limit)}
    ) component
    JOIN products ON products.id = component.part_id
    ORDER BY component.part_id
  `.execute(database);
  return rows;
}
