import { noop } from 'es-toolkit';
import { adminSettingsSchema, parseSettings } from '../config/settings';
import type { CommandContext } from '../controllers/admin/context';
import { assertReachable, createDatabase, createPool } from '../database/connection';
import { assertMigrated } from '../database/migrator';

/** Runs `task` on the database that DATABASE_URL names, whatever its migration state. */
export async function runWithDatabase(task: (context: CommandContext) => Promise<void>): Promise<void> {
  const settings = parseSettings(adminSettingsSchema, process.env);
  // A lost connection also rejects the query that uses it, which reports the error.
  const pool = createPool(settings.DATABASE_URL, noop);
  try {
    await assertReachable(pool);
    await task({ pool, database: createDatabase(pool), settings, actor: null });
  } finally {
    await pool.end();
  }
}

/** Creates the action of a command, which runs `task` with the command's arguments unless a migration is pending. */
export function createAction<Arguments extends unknown[]>(
  task: (context: CommandContext, ...args: Arguments) => Promise<void>,
): (...args: Arguments) => Promise<void> {
  return (...args) =>
    runWithDatabase(async (context) => {
      await assertMigrated(context.pool);
      await task(context, ...args);
    });
}
