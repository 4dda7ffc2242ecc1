import type { KitPart } from '@coilside/domain';
import { KIT_PART_CATEGORIES } from '@coilside/domain/matching';
import { memoize } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { IS_OFFERED } from './crossReferences';

/**
 * Returns the products of the kit's categories that can be sold, the cheapest first. Products with equal specs share
 * one `specs` object, so that a kit interprets it once.
 */
export async function selectKitParts(database: Database): Promise<KitPart[]> {
  const { rows } = await sql<{ id: string; category: string; specs: string }>`
    SELECT id, category, specs::text
    FROM products WHERE category = ANY((SELECT ${KIT_PART_CATEGORIES}::text[])::text[]) AND ${IS_OFFERED}
    ORDER BY list_price_cents, id
  `.execute(database);
  const parseSpecs = memoize((json: string) => JSON.parse(json) as KitPart['specs']);
  return rows.map(({ id, category, specs }) => ({ id, category, specs: parseSpecs(specs) }));
}

/** Returns the first `limit` products of each of `idLists` that a store has, and reads no stock beyond them. */
export async function selectFirstInStockIds(
  database: Database,
  idLists: readonly string[][],
  limit: number,
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM json_array_elements(${JSON.stringify(idLists)}) ids, LATERAL (
      SELECT id FROM json_array_elements_text(ids) WITH ORDINALITY candidate (id, index)
      WHERE (SELECT true FROM inventory WHERE product_id = candidate.id::bigint AND on_hand > 0 LIMIT 1)
      ORDER BY index LIMIT ${sql.lit(limit)}
    ) in_stock
  `.execute(database);
  return new Set(rows.map((row) => row.id));
}
