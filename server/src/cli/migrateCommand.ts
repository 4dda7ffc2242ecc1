import type { Command } from 'commander';
import { sql } from 'kysely';
import { applyMigrations } from '../database/migrator';
import { IMPORT_LOCK_KEY_SQL } from '../importers/importFile';
import { refreshCompressorIndex } from '../models/compressorIndex';
import { runWithDatabase } from './adminContext';
import { printLine } from './terminal';

export function addMigrateCommand(program: Command): void {
  program
    .command('migrate')
    .description('apply pending database migrations, and rebuild the cross-reference index')
    .action(() =>
      runWithDatabase(async ({ pool, database }) => {
        const migrationNames = await applyMigrations(pool);
        for (const name of migrationNames) printLine(`Applied ${name}`);
        await database.transaction().execute(async (transaction) => {
          await sql`SELECT pg_advisory_xact_lock(${sql.raw(IMPORT_LOCK_KEY_SQL)})`.execute(transaction);
          await refreshCompressorIndex(transaction);
        });
        printLine('The database is up to date.');
      }),
    );
}
