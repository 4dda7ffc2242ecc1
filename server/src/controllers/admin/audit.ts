import type { List } from '@coilside/domain';
import type { AuditEntry, AuditQuery } from '@coilside/domain/admin';
import { ApiError } from '../../ApiError';
import type { DatabaseTransaction } from '../../database/connection';
import { isLockTimeout } from '../../database/errors';
import { limitLockWait } from '../../database/importLock';
import { insertAuditEntry, selectAuditEntries } from '../../models/auditEntries';
import { createPage } from '../pagination';
import type { AdminContext } from './context';

const BUSY_MESSAGE = 'Not saved: a running import is changing this. Try again when it has finished.';

/**
 * Runs `change` and writes its audit entry in one transaction. Only the command line waits for a running import.
 * `summarize` returns the text that managers read, such as "Added manager pat@example.com", or null if nothing changed.
 */
export async function runAuditedChange<Result>(
  { database, actor }: Pick<AdminContext, 'database' | 'actor'>,
  change: (transaction: DatabaseTransaction) => Promise<Result>,
  summarize: (result: Result) => string | null,
): Promise<Result> {
  async function applyChange(transaction: DatabaseTransaction): Promise<Result> {
    if (actor) await limitLockWait(transaction);
    const result = await change(transaction);
    const summary = summarize(result);
    if (summary !== null) await insertAuditEntry(transaction, actor, summary);
    return result;
  }
  try {
    return await database.transaction().execute(applyChange);
  } catch (error) {
    throw isLockTimeout(error) ? new ApiError(409, 'import_running', BUSY_MESSAGE) : error;
  }
}

export async function listAuditEntries(
  { database }: AdminContext,
  query: AuditQuery,
): Promise<List<AuditEntry>> {
  return createPage(await selectAuditEntries(database, query), query.limit);
}
