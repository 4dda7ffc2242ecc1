import type { List } from '@coilside/domain';
import type { AuditEntry, AuditQuery } from '@coilside/domain/admin';
import type { DatabaseTransaction } from '../../database/connection';
import { insertAuditEntry, selectAuditEntries } from '../../models/auditEntries';
import { createPage } from '../pagination';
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

function formatValue(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return value === null ? 'none' : JSON.stringify(value);
}

/** Describes each field of `labels` whose value differs, such as `discount percent from 5 to 10`. */
export function describeChangedFields<Name extends string>(
  stored: Record<NoInfer<Name>, unknown>,
  edited: Record<NoInfer<Name>, unknown>,
  labels: Record<Name, string>,
): string[] {
  return (Object.keys(labels) as Name[]).flatMap((name) => {
    const [storedText, editedText] = [stored[name], edited[name]].map(formatValue);
    return storedText === editedText ? [] : `${labels[name]} from ${storedText} to ${editedText}`;
  });
}

export async function listAuditEntries(
  { database }: AdminContext,
  query: AuditQuery,
): Promise<List<AuditEntry>> {
  return createPage(await selectAuditEntries(database, query), query.limit);
}
