import { sql } from 'kysely';
import type { Database } from '../database/connection';

const CODE_TABLES = ['signInCodes', 'longSignInCodes'] as const;

/** An email, and the IP address from which it is signing in. */
export interface SignInClient {
  email: string;
  address: string;
}

/** Stores the code of a client, replacing that client's earlier one. */
export async function upsertSignInCode(
  database: Database,
  code: SignInClient & { codeHash: Buffer; expiresAt: Date },
): Promise<void> {
  const values = { ...code, attemptCount: 0 };
  await database
    .insertInto('signInCodes')
    .values(values)
    .onConflict((conflict) => conflict.columns(['email', 'address']).doUpdateSet(values))
    .execute();
}

/**
 * Atomically counts one attempt on the code that `address` requested, or else on the newest code of `email`.
 * Returns that code's hash, unless it is expired or has had the attempts that `attemptLimits` allow.
 */
export async function claimSignInAttempt(
  database: Database,
  { email, address }: SignInClient,
  attemptLimits: { sameAddress: number; otherAddress: number },
  now: Date,
): Promise<Buffer | undefined> {
  const { rows } = await sql<{ codeHash: Buffer }>`
    UPDATE sign_in_codes SET attempt_count = attempt_count + 1
    WHERE email = ${email}
      AND address = (
        SELECT address FROM sign_in_codes WHERE email = ${email} AND expires_at > ${now}
        ORDER BY address = ${address} DESC, expires_at DESC LIMIT 1)
      AND attempt_count < CASE address
        WHEN ${address} THEN ${attemptLimits.sameAddress}::integer ELSE ${attemptLimits.otherAddress} END
    RETURNING code_hash
  `.execute(database);
  return rows[0]?.codeHash;
}

/** Resolves to false, and stores nothing, when `email` already has a long code with the same `expiresAt`. */
export async function insertLongCode(
  database: Database,
  code: { email: string; codeHash: Buffer; expiresAt: Date },
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('longSignInCodes')
    .values(code)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Boolean(numInsertedOrUpdatedRows);
}

export async function hasLongCode(
  database: Database,
  email: string,
  codeHash: Buffer,
  now: Date,
): Promise<boolean> {
  const { rows } = await sql`
    SELECT FROM long_sign_in_codes WHERE email = ${email} AND code_hash = ${codeHash} AND expires_at > ${now}
  `.execute(database);
  return rows.length > 0;
}

export async function deleteLongCode(database: Database, email: string, codeHash: Buffer): Promise<void> {
  await database
    .deleteFrom('longSignInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .execute();
}

/** Deletes every code of `email`. Resolves to false when a concurrent request used or replaced `codeHash` first. */
export async function deleteSignInCodes(
  database: Database,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const deletedRows = [];
  for (const table of CODE_TABLES) {
    deletedRows.push(
      ...(await database.deleteFrom(table).where('email', '=', email).returning('codeHash').execute()),
    );
  }
  return deletedRows.some((row) => row.codeHash.equals(codeHash));
}

export async function deleteExpiredSignInCodes(database: Database, now: Date): Promise<void> {
  for (const table of CODE_TABLES)
    await database.deleteFrom(table).where('expiresAt', '<', now.toISOString()).execute();
}
