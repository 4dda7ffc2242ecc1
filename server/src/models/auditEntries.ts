import type { Database } from '../database/connection';

export async function insertAuditEntry(
  database: Database,
  actor: string | null,
  summary: string,
): Promise<void> {
  await database.insertInto('auditEntries').values({ actor, summary }).execute();
}
