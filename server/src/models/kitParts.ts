import type { KitPart } from '@coilside/domain';
import { KIT_PART_CATEGORIES } from '@coilside/domain/matching';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { cacheByCatalogVersion } from './catalogCache';
import { IS_OFFERED } from './compressorCatalog';

/** Returns the products of the kit's categories, the cheapest first. */
export const selectKitParts = cacheByCatalogVersion(async (database): Promise<readonly KitPart[]> => {
  const { rows } = await sql<KitPart>`
    SELECT id, category, description, specs, discontinued AS is_discontinued
    FROM products WHERE category = ANY(${KIT_PART_CATEGORIES}) ORDER BY list_price_cents, id
  `.execute(database);
  return rows;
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
