import { Command } from 'commander';
import { addAccessCommands } from './accessCommands';
import { addImportCommands } from './importCommands';
import { addMigrateCommand } from './migrateCommand';
import { addStatusCommand } from './statusCommand';
import { printError } from './terminal';
import { addWithdrawalCommands } from './withdrawalCommands';

/** Runs the command that `args` name, and resolves to the exit code. */
export async function runAdminCommand(args: string[]): Promise<number> {
  const program = new Command('admin')
    .description('Loads and maintains the data of a Coilside server. It needs DATABASE_URL.')
    .configureOutput({ outputError: (message) => printError(message.trimEnd()) });

  addMigrateCommand(program);
  addImportCommands(program);
  addStatusCommand(program);
  addAccessCommands(program);
  addWithdrawalCommands(program);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    printError(error instanceof Error ? error.message : String(error));
    return 1;
  }
}
