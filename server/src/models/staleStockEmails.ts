import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';

/** Records that `email` is told about `storeCodes`, and returns those that it was not told about before. */
export async function claimStaleStockEmail(
  transaction: DatabaseTransaction,
  email: string,
  storeCodes: string[],
): Promise<string[]> {
  const rows = await transaction
    .insertInto('staleStockEmails')
    .values(storeCodes.map((storeCode) => ({ storeCode, email })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('storeCode')
    .execute();
  return rows.map(({ storeCode }) => storeCode);
}

export async function deleteStaleStockEmailsExcept(database: Database, storeCodes: string[]): Promise<void> {
  await sql`DELETE FROM stale_stock_emails WHERE store_code <> ALL (${storeCodes})`.execute(database);
}
