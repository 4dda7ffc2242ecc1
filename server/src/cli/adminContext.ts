import { noop } from 'es-toolkit';
import type pg from 'pg';
import { adminSettingsSchema, parseSettings } from '../config/settings';
import { assertReachable, createDatabase, createPool, type Database } from '../database/connection';
import { assertMigrated } from '../database/migrator';

interface AdminContext {
  pool: pg.Pool;
  database: Database;
  filesDirectory: string;
}

type AdminTask = (context: AdminContext) => Promise<void>;

/** Runs `task` on the database that DATABASE_URL names, whatever its migration state. */
export async function runWithDatabase(task: AdminTask): Promise<void> {
  const settings = parseSettings(adminSettingsSchema, process.env);
  // A lost connection also rejects the query that uses it, which reports the error.
  const pool = createPool(settings.DATABASE_URL, noop);
  try {
    await assertReachable(pool);
    await task({ pool, database: createDatabase(pool), filesDirectory: settings.FILES_DIRECTORY });
  } finally {
    await pool.end();
  }
}

/** Runs `task`, unless a migration is pending. */
export function runAdminTask(task: AdminTask): Promise<void> {
  return runWithDatabase(async (context) => {
    await assertMigrated(context.pool);
    await task(context);
  });
}
