import { mapValues } from 'es-toolkit';
import { Logger, runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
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

/** Applies the job queue's migrations and then ours, and returns the names of ours that ran. */
export async function applyMigrations(pool: pg.Pool): Promise<string[]> {
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  const { error, results = [] } = await createMigrator(pool).migrateToLatest();
  if (error) throw error;
  return results.map((result) => result.migrationName);
}

export async function listPendingMigrations(pool: pg.Pool): Promise<string[]> {
  const migrations = await createMigrator(pool).getMigrations();
  return migrations.filter((migration) => !migration.executedAt).map((migration) => migration.name);
}
