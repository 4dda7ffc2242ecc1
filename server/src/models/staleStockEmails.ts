import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** Records that `email` is told about `storeCodes`, and returns those that it was not told about before. */
export async function claimStaleStockEmail(
  database: Database,
  email: string,
  storeCodes: string[],
): Promise<string[]> {
  const rows = await database
    .insertInto('staleStockEmails')
    .values(storeCodes.map((storeCode) => ({ storeCode, email })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('storeCode')
    .execute();
  return rows.map(({ storeCode }) => storeCode);
}

/** Undoes a claim whose email was not sent. */
export async function releaseStaleStockEmail(
  database: Database,
  email: string,
  storeCodes: string[],
): Promise<void> {
  await sql`DELETE FROM stale_stock_emails WHERE email = ${email} AND store_code = ANY (${storeCodes})`.execute(
    database,
  );
}

export async function deleteStaleStockEmailsExcept(database: Database, storeCodes: string[]): Promise<void> {
  await sql`DELETE FROM stale_stock_emails WHERE store_code <> ALL (${storeCodes})`.execute(database);
}
