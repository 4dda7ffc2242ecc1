import { difference, pick } from 'es-toolkit';
import { sql } from 'kysely';
import type pg from 'pg';
import { skipLostOrderNumbers } from '../models/orderNumbers';
import { createDatabase, type Database } from './connection';
import { dropRoutines, hasTable, listStaleObjects, rebuildStaleObjects } from './derivedObjects';
import { IMPORT_LOCK_KEY_SQL } from './importLock';
import { RELEASE_SCHEMA, type ReleaseSchema } from './releaseSchema';

const MIGRATE_INSTRUCTION = 'Run "npm run admin -- migrate".';

/** Rejects when the database has a migration that `schema` does not know. */
async function listPendingMigrations(database: Database, schema: ReleaseSchema): Promise<string[]> {
  const knownNames = Object.keys(schema.migrations).sort();
  if (!(await hasTable(database, 'kysely_migration'))) return knownNames;
  const { rows } = await sql<{ name: string }>`SELECT name FROM kysely_migration`.execute(database);
  const appliedNames = rows.map((row) => row.name);
  const unknownNames = difference(appliedNames, knownNames);
  if (unknownNames.length > 0) {
    throw new Error(
      `The database is newer than this release: it has the migrations ${unknownNames.join(', ')}. ` +
        'Run the release that applied them, or restore a backup.',
    );
  }
  return difference(knownNames, appliedNames);
}

/** Kysely's Migrator commits by itself, which would leave the database without routines if a later step failed. */
async function runPendingMigrations(database: Database, schema: ReleaseSchema): Promise<string[]> {
  const pendingNames = await listPendingMigrations(database, schema);
  if (pendingNames.length === 0) return [];
  // A view would block a change to a column that it reads.
  await dropRoutines(database);
  await sql`
    CREATE TABLE IF NOT EXISTS kysely_migration (name varchar(255) PRIMARY KEY, timestamp varchar(255) NOT NULL)
  `.execute(database);
  for (const [name, statements] of Object.entries(pick(schema.migrations, pendingNames))) {
    await sql.raw(statements).execute(database);
    await sql`INSERT INTO kysely_migration VALUES (${name}, ${new Date().toISOString()})`.execute(database);
  }
  return pendingNames;
}

/**
 * Applies the job queue's migrations. Then applies ours and rebuilds the stale routines and indexes, in one
 * transaction. Returns the names of what that transaction changed.
 */
export async function applyMigrations(pool: pg.Pool, schema = RELEASE_SCHEMA): Promise<string[]> {
  const database = createDatabase(pool);
  await listPendingMigrations(database, schema);
  // Every admin command imports this module, and loading graphile-worker would add 0.1 s to each.
  const { Logger, runMigrations } = await import('graphile-worker');
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  return database.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(${sql.raw(IMPORT_LOCK_KEY_SQL)})`.execute(transaction);
    const migrationNames = await runPendingMigrations(transaction, schema);
    await skipLostOrderNumbers(transaction);
    return [...migrationNames, ...(await rebuildStaleObjects(transaction, schema))];
  });
}

/** Rejects unless the database has exactly the migrations, routines and indexes of this release. */
export async function assertMigrated(pool: pg.Pool): Promise<void> {
  const database = createDatabase(pool);
  const pendingNames = await listPendingMigrations(database, RELEASE_SCHEMA);
  if (pendingNames.length > 0) {
    throw new Error(`Pending migrations: ${pendingNames.join(', ')}. ${MIGRATE_INSTRUCTION}`);
  }
  const staleNames = await listStaleObjects(database, RELEASE_SCHEMA);
  if (staleNames.length > 0) {
    throw new Error(`Out of date in the database: ${staleNames.join(', ')}. ${MIGRATE_INSTRUCTION}`);
  }
}
