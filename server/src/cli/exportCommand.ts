import { Argument, InvalidArgumentError, type Command } from 'commander';
import { exportOrders, type OrderExportFilter } from '../controllers/orders/export';
import { parseTimestamp } from '../importers/parsers/dates';
import { createAction } from './adminContext';

function parseSinceOption(text: string): Date {
  const time = parseTimestamp(text);
  if (!time)
    throw new InvalidArgumentError('It must be a date, or a time such as 2027-03-31T14:30:00-05:00.');
  return time;
}

export function addExportCommand(program: Command): void {
  program
    .command('export')
    .description('print submitted orders, or what was handed over, as CSV with one row per line')
    .addArgument(new Argument('<kind>', 'what to export').choices(['orders', 'pickups']))
    .option('--since <time>', 'only orders changed, or pickups made, at or after this time', parseSinceOption)
    .addHelpText('after', '\nUse "npm run --silent admin", or npm prints its own lines above the CSV.')
    .action(
      createAction(({ database }, kind: OrderExportFilter['kind'], { since }: { since?: Date }) =>
        exportOrders(database, { kind, since }, process.stdout),
      ),
    );
}
