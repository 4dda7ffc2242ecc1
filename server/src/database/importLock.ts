import { sql } from 'kysely';
import type { DatabaseTransaction } from './connection';

/** The key of the advisory lock that lets one import or migration run at a time. */
export const IMPORT_LOCK_KEY_SQL = "hashtextextended('coilside.import', 0)";

/** Keeps imports from starting until `transaction` ends. Resolves to false, without waiting, if one is running. */
export async function tryLockImports(transaction: DatabaseTransaction): Promise<boolean> {
  const { rows } = await sql`SELECT WHERE pg_try_advisory_xact_lock(${sql.raw(IMPORT_LOCK_KEY_SQL)})`.execute(
    transaction,
  );
  return rows.length > 0;
}

/** Makes `transaction` fail on a row that an import has locked. Every other writer commits well within the timeout. */
export async function limitLockWait(transaction: DatabaseTransaction): Promise<void> {
  await sql`SET LOCAL lock_timeout = '3s'`.execute(transaction);
}
