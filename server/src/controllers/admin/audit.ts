import type { DatabaseTransaction } from '../../database/connection';
import { insertAuditEntry } from '../../models/auditEntries';
import type { AdminContext } from './context';

/**
 * Runs `change` and writes its audit entry in one transaction, which is `database` if that is one already.
 * `summarize` returns the text that managers read, such as "Added manager pat@example.com", or null if nothing changed.
 */
export function runAuditedChange<Result>(
  { database, actor }: Pick<AdminContext, 'database' | 'actor'>,
  change: (transaction: DatabaseTransaction) => Promise<Result>,
  summarize: (result: Result) => string | null,
): Promise<Result> {
  async function applyChange(transaction: DatabaseTransaction): Promise<Result> {
    const result = await change(transaction);
    const summary = summarize(result);
    if (summary !== null) await insertAuditEntry(transaction, actor, summary);
    return result;
  }
  return database.isTransaction
    ? applyChange(database as DatabaseTransaction)
    : database.transaction().execute(applyChange);
}
