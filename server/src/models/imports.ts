import type { ImportHeader, ImportHistoryQuery, ImportJob, ImportState } from '@coilside/domain/admin';
import { isPlainObject, mapValues } from 'es-toolkit';
import { sql, type UpdateObject } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import { buildSourceCondition } from './auditEntries';
import type { Tables } from './tables';

export interface StoredImport extends ImportJob {
  /** Names the directory of the uploaded files. */
  uploadKey: string;
  mappingName: string | null;
}

export type ImportChanges = Partial<Omit<StoredImport, 'id' | 'version' | 'updatedAt'>> & {
  heartbeatAt?: null;
};

const HEADER_FIELDS = ['id', 'kind', 'fileName', 'actor', 'state', 'counts', 'updatedAt'] as const;
const FIELDS = [
  ...HEADER_FIELDS,
  'version',
  'settings',
  'progress',
  'preview',
  'summary',
  'refusal',
  'missingPaths',
  'uploadKey',
  'mappingName',
] as const;
const ACTIVE_STATES: ImportState[] = ['checking', 'importing'];
/** Unlike now(), it is not the start of the transaction, which for an import may be minutes ago. */
const CURRENT_TIME = sql<string>`clock_timestamp()`;

function encodeChanges(changes: ImportChanges): UpdateObject<Tables, 'imports'> {
  const values = mapValues(changes, (value) =>
    isPlainObject(value) || Array.isArray(value) ? JSON.stringify(value) : value,
  );
  return { ...(values as UpdateObject<Tables, 'imports'>), updatedAt: CURRENT_TIME };
}

export async function insertImport(
  database: Database,
  { kind, fileName, state, ...changes }: ImportChanges & Pick<ImportJob, 'kind' | 'fileName' | 'state'>,
): Promise<string> {
  const { id } = await database
    .insertInto('imports')
    .values({ ...encodeChanges(changes), kind, fileName, state })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findImport(database: Database, importId: string): Promise<StoredImport | undefined> {
  return database.selectFrom('imports').select(FIELDS).where('id', '=', importId).executeTakeFirst();
}

export function lockImport(
  transaction: DatabaseTransaction,
  importId: string,
): Promise<StoredImport | undefined> {
  return transaction
    .selectFrom('imports')
    .select(FIELDS)
    .where('id', '=', importId)
    .forUpdate()
    .executeTakeFirst();
}

/** Returns up to `limit + 1` imports, newest first. */
export function selectImportHeaders(
  database: Database,
  { kind, source, cursor, limit }: ImportHistoryQuery,
): Promise<ImportHeader[]> {
  let query = database.selectFrom('imports').select(HEADER_FIELDS).where(buildSourceCondition(source));
  if (kind) query = query.where('kind', '=', kind);
  if (cursor) query = query.where('id', '<', cursor);
  return query
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}

export async function updateImport(
  database: Database,
  importId: string,
  changes: ImportChanges,
): Promise<void> {
  await database.updateTable('imports').set(encodeChanges(changes)).where('id', '=', importId).execute();
}

/** Starts a new version of an import, which no process has claimed, and wakes the job that runs it. */
export async function queueImport(
  transaction: DatabaseTransaction,
  importId: string,
  changes: ImportChanges,
): Promise<void> {
  await transaction
    .updateTable('imports')
    .set({
      ...encodeChanges(changes),
      version: sql`version + 1`,
      progress: null,
      heartbeatAt: null,
      attemptCount: 0,
    })
    .where('id', '=', importId)
    .execute();
  await enqueueImportJob(transaction);
}

export async function enqueueImportJob(database: Database): Promise<void> {
  await sql`SELECT graphile_worker.add_job('run_imports', max_attempts => 1)`.execute(database);
}

/** Claims the oldest queued import, or one whose process has sent no heartbeat for `timeoutSeconds`. */
export function claimImport(
  database: Database,
  timeoutSeconds: number,
): Promise<(StoredImport & { attemptCount: number }) | undefined> {
  const nextId = database
    .selectFrom('imports')
    .select('id')
    .where(sql<boolean>`state IN ('checking', 'importing')`)
    .where(sql<boolean>`(heartbeat_at > now() - make_interval(secs => ${timeoutSeconds})) IS NOT TRUE`)
    .orderBy('id')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('imports')
    .set({ heartbeatAt: CURRENT_TIME, attemptCount: sql`attempt_count + 1` })
    .where('id', '=', nextId)
    .returning([...FIELDS, 'attemptCount'])
    .executeTakeFirst();
}

/** Also counts as a heartbeat. Resolves to false, and changes nothing, once the import has ended or has a newer `version`. */
export async function updateActiveImport(
  database: Database,
  { id, version }: Pick<ImportJob, 'id' | 'version'>,
  changes: ImportChanges,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('imports')
    .set({ heartbeatAt: CURRENT_TIME, ...encodeChanges(changes) })
    .where('id', '=', id)
    .where('version', '=', version)
    .where('state', 'in', ACTIVE_STATES)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function deleteImport(database: Database, importId: string): Promise<void> {
  await database.deleteFrom('imports').where('id', '=', importId).execute();
}

export async function deleteImportsBefore(
  database: Database,
  states: ImportState[],
  cutoff: Date,
): Promise<void> {
  await database
    .deleteFrom('imports')
    .where('state', 'in', states)
    .where('updatedAt', '<', cutoff.toISOString())
    .execute();
}

/** Returns the state of each import that a manager uploaded, by upload key. */
export async function selectUploadStates(database: Database): Promise<Map<string, ImportState>> {
  const rows = await database
    .selectFrom('imports')
    .select(['uploadKey', 'state'])
    .where(buildSourceCondition('manager'))
    .execute();
  return new Map(rows.map(({ uploadKey, state }) => [uploadKey, state]));
}

/** Returns those of `tables` that have a row. */
export async function selectFilledTables(database: Database, tables: string[]): Promise<string[]> {
  const queries = tables.map(
    (table) => sql`SELECT ${sql.lit(table)} AS name WHERE EXISTS (TABLE ${sql.table(table)})`,
  );
  const { rows } = await sql<{ name: string }>`${sql.join(queries, sql` UNION ALL `)}`.execute(database);
  return rows.map((row) => row.name);
}

export function selectStoreCodes(database: Database): Promise<{ code: string; name: string }[]> {
  return database
    .selectFrom('stores')
    .select(['code', 'name'])
    .where('withdrawn', '=', false)
    .orderBy('name')
    .execute();
}

/** Counts the stock imports in the history, so the result changes when any process commits one. */
export async function countStockImports(database: Database): Promise<number> {
  const { count } = await database
    .selectFrom('imports')
    .select(sql<number>`count(*)::integer`.as('count'))
    .where('kind', '=', 'inventory')
    .where('state', '=', 'imported')
    .executeTakeFirstOrThrow();
  return count;
}
