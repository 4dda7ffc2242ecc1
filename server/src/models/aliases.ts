import { normalizePartNumber, type ProductAlias } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** Replaces an alias that differs only in case or punctuation. Resolves to false when nothing changed. */
export async function upsertAlias(
  database: Database,
  productId: string,
  { alias, type }: ProductAlias,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    INSERT INTO product_aliases (product_id, alias, type) VALUES (${productId}, ${alias}, ${type})
    ON CONFLICT (product_id, alias_key) DO UPDATE SET alias = excluded.alias, type = excluded.type
    WHERE (product_aliases.alias, product_aliases.type) IS DISTINCT FROM (excluded.alias, excluded.type)
  `.execute(database);
  return numAffectedRows === 1n;
}

/** Resolves to false when the product has no such alias. */
export async function deleteAlias(database: Database, productId: string, alias: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('productAliases')
    .where('productId', '=', productId)
    .where('aliasKey', '=', normalizePartNumber(alias))
    .executeTakeFirst();
  return numDeletedRows > 0n;
}
