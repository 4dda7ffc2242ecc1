import type { KitPart } from '@coilside/domain';
import { KIT_PART_CATEGORIES } from '@coilside/domain/matching';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { IS_OFFERED } from './crossReferences';

/** Returns the products of the kit's categories that can be sold, the cheapest first. */
export async function selectKitParts(database: Database): Promise<KitPart[]> {
  const { rows } = await sql<KitPart>`
    SELECT id, category, specs,
      (SELECT true FROM inventory WHERE product_id = products.id AND on_hand > 0 LIMIT 1) IS TRUE AS is_in_stock
    FROM products WHERE category = ANY((SELECT ${KIT_PART_CATEGORIES}::text[])::text[]) AND ${IS_OFFERED}
    ORDER BY list_price_cents, id
  `.execute(database);
  return rows;
}
