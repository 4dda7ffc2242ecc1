import { sql } from 'kysely';
import type { DatabaseTransaction } from './connection';

/**
 * Runs `operation`; when it fails, undoes only its statements and reports to `onError`.
 * Rejects only when `transaction` itself is lost.
 */
export async function runInSavepoint(
  transaction: DatabaseTransaction,
  operation: () => Promise<void>,
  onError: (error: unknown) => void,
): Promise<void> {
  await sql`SAVEPOINT operation`.execute(transaction);
  try {
    await operation();
  } catch (error) {
    onError(error);
    await sql`ROLLBACK TO SAVEPOINT operation`.execute(transaction);
  }
}
