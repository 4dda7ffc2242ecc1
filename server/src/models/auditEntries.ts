import type { AuditEntry, AuditQuery, ChangeSource } from '@coilside/domain/admin';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { buildContainsPattern } from './likePattern';

export async function insertAuditEntry(
  database: Database,
  actor: string | null,
  summary: string,
): Promise<void> {
  await database.insertInto('auditEntries').values({ actor, summary }).execute();
}

/** Names an account request in a summary, in the form that `anonymizeAccountRequestEntries` finds. */
export function describeAccountRequest(requester: string): string {
  return `the request of ${requester} for account`;
}

/** Removes a deleted user's `email` from the decisions on their account requests. */
export async function anonymizeAccountRequestEntries(database: Database, email: string): Promise<void> {
  const text = describeAccountRequest(email);
  await sql`
    UPDATE audit_entries SET summary = replace(summary, ${text}, ${describeAccountRequest('a deleted user')})
    WHERE strpos(summary, ${text}) > 0
  `.execute(database);
}

/** Filters a table with an `actor` column. Without `source`, every row passes. */
export function buildSourceCondition(source: ChangeSource | undefined): RawBuilder<boolean> {
  if (!source) return sql`true`;
  return source === 'manager' ? sql`actor IS NOT NULL` : sql`actor IS NULL`;
}

/** Returns up to `limit + 1` entries, newest first. */
export function selectAuditEntries(
  database: Database,
  { q, source, cursor, limit }: AuditQuery,
): Promise<AuditEntry[]> {
  let query = database.selectFrom('auditEntries').selectAll().where(buildSourceCondition(source));
  if (q) query = query.where(sql`concat_ws(' ', actor, summary)`, 'ilike', buildContainsPattern(q));
  if (cursor) query = query.where('id', '<', cursor);
  return query
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}
