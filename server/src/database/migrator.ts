import { difference, mapValues } from 'es-toolkit';
import { Logger, runMigrations } from 'graphile-worker';
import { DEFAULT_MIGRATION_TABLE, type Migration, Migrator, sql } from 'kysely';
import type pg from 'pg';
import { MIGRATIONS } from '../migrations';
import { createDatabase } from './connection';

function createMigrator(pool: pg.Pool): Migrator {
  const migrations = mapValues(MIGRATIONS, (statements): Migration => ({
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  }));
  return new Migrator({ db: createDatabase(pool), provider: { getMigrations: async () => migrations } });
}

/** Rejects when the database has a migration that this release does not know. */
async function listPendingMigrations(pool: pg.Pool): Promise<string[]> {
  const table = await pool.query('SELECT WHERE to_regclass($1) IS NOT NULL', [DEFAULT_MIGRATION_TABLE]);
  const knownNames = Object.keys(MIGRATIONS);
  if (!table.rowCount) return knownNames;
  const { rows } = await pool.query<{ name: string }>(`SELECT name FROM ${DEFAULT_MIGRATION_TABLE}`);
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

/** Applies the job queue's migrations and then ours, and returns the names of ours that ran. */
export async function applyMigrations(pool: pg.Pool): Promise<string[]> {
  await listPendingMigrations(pool);
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  const { error, results = [] } = await createMigrator(pool).migrateToLatest();
  if (error) throw error;
  return results.map((result) => result.migrationName);
}

/** Rejects unless the database has exactly the migrations of this release. */
export async function assertMigrated(pool: pg.Pool): Promise<void> {
  const pendingNames = await listPendingMigrations(pool);
  if (pendingNames.length > 0) {
    throw new Error(`Pending migrations: ${pendingNames.join(', ')}. Run "npm run admin -- migrate".`);
  }
}
