import { readdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { formatCount } from '@coilside/domain';
import type { Command } from 'commander';
import { recoverMissingFiles } from '../controllers/admin/storedFiles';
import { applyMigrations } from '../database/migrator';
import { runWithDatabase } from './adminContext';
import { warnOfMissingFiles } from './statusCommand';
import { printLine } from './terminal';

/** By default, release 1.0.0 stored documents in `files` inside its clone: this one, or usually one beside it. */
async function listCloneFileDirectories(): Promise<string[]> {
  const siblingNames = await readdir('..').catch(() => []);
  return [resolve('files'), ...siblingNames.map((name) => resolve('..', name, 'files'))];
}

export function addMigrateCommand(program: Command): void {
  program
    .command('migrate')
    .description('bring the database, its indexes and the stored files up to this release')
    .action(() =>
      runWithDatabase(async (context) => {
        for (const name of await applyMigrations(context.pool)) printLine(`Applied ${name}`);
        printLine('The database is up to date.');
        const copiedCount = await recoverMissingFiles(context, await listCloneFileDirectories());
        if (copiedCount > 0) {
          printLine(
            `Copied ${formatCount(copiedCount, 'stored file')} to ${context.settings.FILES_DIRECTORY}.`,
          );
        }
        await warnOfMissingFiles(context);
      }),
    );
}
