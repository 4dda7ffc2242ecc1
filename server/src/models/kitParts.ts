import type { KitPart } from '@coilside/domain';
import { inferKitCategory, KIT_PART_CATEGORIES, KIT_WORD_PATTERN } from '@coilside/domain/lookup';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { cacheByCatalogVersion } from './catalogCache';
import { IS_OFFERED } from './compressorCatalog';

/** A kit shows three parts per option, so it considers only this many of those with equal ratings. */
const MAX_EQUIVALENT_PART_COUNT = 25;

/**
 * Returns the products of the kit's categories, the cheapest first. A product without one of those categories gets it
 * from its description: run capacitors and contactors through the search index, and the rest by `inferKitCategory`.
 */
export const selectKitParts = cacheByCatalogVersion(async (database): Promise<readonly KitPart[]> => {
  const { rows } = await sql<KitPart>`
    SELECT id, kit_category AS category, description, specs, discontinued AS is_discontinued FROM (
      SELECT products.*, kit_category, row_number() OVER (
        PARTITION BY kit_category, discontinued, coalesce(rating_term, nullif(specs::text, '{}'), description)
        ORDER BY list_price_cents, id) AS price_rank
      FROM products
      LEFT JOIN (
        SELECT product_id, rating_term, replace(ratings->>'family', 'capacitor', 'run_capacitor') AS rated_category
        FROM search_text_products JOIN search_ratings ON term = rating_term
        WHERE ratings->>'family' IN ('capacitor', 'contactor') AND ratings->>'kind' IS DISTINCT FROM 'start'
      ) rated_parts ON product_id = id,
      coalesce(CASE WHEN category = ANY(${KIT_PART_CATEGORIES}) THEN category END, rated_category) AS kit_category
      WHERE kit_category IS NOT NULL OR (kind = 'part' AND description ~* ${KIT_WORD_PATTERN})
    ) parts WHERE price_rank <= ${MAX_EQUIVALENT_PART_COUNT} ORDER BY list_price_cents, id
  `.execute(database);
  return rows
    .map((part) => ({ ...part, category: part.category ?? inferKitCategory(part.description ?? '') }))
    .filter((part) => part.category !== null);
});

/** Returns the first `limit` products of each of `idLists` that a store has, and reads no stock beyond them. */
export async function selectFirstInStockIds(
  database: Database,
  idLists: readonly string[][],
  limit: number,
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM json_array_elements(${JSON.stringify(idLists)}) ids, LATERAL (
      SELECT id FROM json_array_elements_text(ids) WITH ORDINALITY candidate (id, index)
      WHERE (SELECT true FROM inventory WHERE product_id = candidate.id::bigint AND on_hand > 0
        AND (SELECT ${IS_OFFERED} FROM products WHERE products.id = product_id) LIMIT 1)
      ORDER BY index LIMIT ${sql.lit(limit)}
    ) in_stock
  `.execute(database);
  return new Set(rows.map((row) => row.id));
}
