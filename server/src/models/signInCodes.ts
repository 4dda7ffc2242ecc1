import type { Database } from '../database/connection';

/** Stores the code of `email`, replacing an earlier one. */
export async function upsertSignInCode(
  database: Database,
  code: { email: string; codeHash: Buffer; expiresAt: Date },
): Promise<void> {
  const values = { ...code, attemptCount: 0 };
  await database
    .insertInto('signInCodes')
    .values(values)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(values))
    .execute();
}

/** Atomically counts one attempt, and returns the stored hash unless the code is expired or out of attempts. */
export async function claimSignInAttempt(
  database: Database,
  email: string,
  maxAttemptCount: number,
  now: Date,
): Promise<Buffer | undefined> {
  const row = await database
    .updateTable('signInCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', maxAttemptCount)
    .where('expiresAt', '>', now.toISOString())
    .returning('codeHash')
    .executeTakeFirst();
  return row?.codeHash;
}

/** Resolves to false when a concurrent request used or replaced the code first. */
export async function deleteSignInCode(
  database: Database,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Deletes expired codes and the expired counters that limit code requests. */
export async function deleteExpiredSignInCodes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<', now.toISOString()).execute();
  await database.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
}
