import { sql } from 'kysely';
import type { Database } from '../database/connection';

const TARGETS = {
  product: { table: 'products', keyField: 'part_no', flagField: 'discontinued' },
  store: { table: 'stores', keyField: 'code', flagField: 'withdrawn' },
  account: { table: 'accounts', keyField: 'account_no', flagField: 'closed' },
  document: { table: 'documents', keyField: 'source_path', flagField: 'withdrawn' },
  promotion: { table: 'promotions', keyField: 'code', flagField: 'withdrawn' },
};

export type WithdrawableType = keyof typeof TARGETS;

/** Sets the flag of the record whose key is `key` in any letter case, and returns its stored key. */
export async function updateWithdrawn(
  database: Database,
  type: WithdrawableType,
  key: string,
  isWithdrawn: boolean,
): Promise<string | undefined> {
  const table = sql.table(TARGETS[type].table);
  const keyField = sql.ref(TARGETS[type].keyField);
  const { rows } = await sql<{ key: string }>`
    UPDATE ${table} SET ${sql.ref(TARGETS[type].flagField)} = ${isWithdrawn}
    WHERE id = coalesce((SELECT id FROM ${table} WHERE ${keyField} = ${key}),
      (SELECT id FROM ${table} WHERE upper(${keyField}) = upper(${key}) LIMIT 1))
    RETURNING ${keyField} AS key
  `.execute(database);
  return rows[0]?.key;
}
