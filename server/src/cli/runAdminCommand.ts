import { Command } from 'commander';
import { ApiError } from '../ApiError';
import { ImportError } from '../importers/errors';
import { addAccessCommands, addManagerCommands, addStaffCommands } from './accessCommands';
import { assertOptionsNotTakenByNpm } from './arguments';
import { addExportCommand } from './exportCommand';
import { addImportCommands } from './importCommands';
import { describeRefusal } from './importMessages';
import { addMappingCommands } from './mappingCommands';
import { addMigrateCommand } from './migrateCommand';
import { addStatusCommand } from './statusCommand';
import { printError } from './terminal';
import { addWithdrawalCommands } from './withdrawalCommands';

const REMEDIES_BY_ERROR_CODE: Record<string, string> = {
  access_not_found: '"access list" shows who has.',
  mapping_not_found: '"mappings list" shows the saved ones.',
  staff_not_found: '"staff list" shows who is.',
};

export function describeError(error: unknown): string {
  if (error instanceof ImportError) return `Nothing was imported. ${describeRefusal(error)}`;
  if (error instanceof ApiError)
    return [error.message, REMEDIES_BY_ERROR_CODE[error.code]].join(' ').trimEnd();
  return error instanceof Error ? error.message : String(error);
}

/** Runs the command that `args` name, and resolves to the exit code. */
export async function runAdminCommand(args: string[]): Promise<number> {
  const program = new Command('admin')
    .description('Loads and maintains the data of a Coilside server. It needs DATABASE_URL.')
    .configureOutput({ outputError: (message) => printError(message.trimEnd()) })
    .hook('preAction', (_, command) => assertOptionsNotTakenByNpm(command));

  addMigrateCommand(program);
  addImportCommands(program);
  addMappingCommands(program);
  addExportCommand(program);
  addStatusCommand(program);
  addStaffCommands(program);
  addManagerCommands(program);
  addAccessCommands(program);
  addWithdrawalCommands(program);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    printError(describeError(error));
    return 1;
  }
}
