import { runAdminCommand } from './cli/runAdminCommand';

process.exitCode = await runAdminCommand(process.argv.slice(2));
