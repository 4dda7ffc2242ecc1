import { normalizePartNumber, type ProductAlias } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** Replaces an alias that differs only in case or punctuation. Resolves to false for an unknown product. */
export async function upsertAlias(
  database: Database,
  productId: string,
  { alias, type }: ProductAlias,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    INSERT INTO product_aliases (product_id, alias, type) SELECT id, ${alias}, ${type} FROM products WHERE id = ${productId}
    ON CONFLICT (product_id, alias_key) DO UPDATE SET alias = excluded.alias, type = excluded.type
  `.execute(database);
  return numAffectedRows === 1n;
}

export async function deleteAlias(database: Database, productId: string, alias: string): Promise<void> {
  await database
    .deleteFrom('productAliases')
    .where('productId', '=', productId)
    .where('aliasKey', '=', normalizePartNumber(alias))
    .execute();
}
