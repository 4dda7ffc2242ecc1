import type { Command } from 'commander';
import { applyMigrations } from '../database/migrator';
import { runConnected } from './adminContext';
import { printLine } from './terminal';

export function addMigrateCommand(program: Command): void {
  program
    .command('migrate')
    .description('apply pending database migrations')
    .action(() =>
      runConnected(async ({ pool }) => {
        const migrationNames = await applyMigrations(pool);
        for (const name of migrationNames) printLine(`Applied ${name}`);
        printLine('The database is up to date.');
      }),
    );
}
