import { sql } from 'kysely';
import type { Database } from '../database/connection';

export type ReferencedTable = 'products' | 'stores';

export async function findUnknownId(
  database: Database,
  table: ReferencedTable,
  ids: string[],
): Promise<string | undefined> {
  const { rows } = await sql<{ id: string }>`
    SELECT listed_id AS id FROM unnest(${ids}::bigint[]) listed_id
    WHERE NOT EXISTS (SELECT FROM ${sql.table(table)} WHERE id = listed_id) LIMIT 1
  `.execute(database);
  return rows[0]?.id;
}
