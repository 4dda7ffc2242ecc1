import { describeMissingFullCount } from '@coilside/domain/admin';
import { formatCount } from '@coilside/domain';
import type { Command } from 'commander';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import type { AdminContext } from '../controllers/admin/context';
import { listIncompleteCompressors, listRowCounts, listStockStatuses } from '../controllers/admin/status';
import { listMissingFiles } from '../controllers/admin/storedFiles';
import { createAction } from './adminContext';
import { printError, printLine, printTable } from './terminal';

const EXAMPLE_COUNT = 5;

async function printRowCounts(context: AdminContext): Promise<void> {
  const rowCounts = await listRowCounts(context);
  printTable(
    ['Kind', 'Rows', 'Withdrawn'],
    rowCounts.map(({ kind, rowCount, withdrawnCount }) => [kind, rowCount, withdrawnCount || null]),
  );
}

async function printStockAges(context: AdminContext): Promise<void> {
  const stores = await listStockStatuses(context);
  const formatAge = (time: string): string => formatDistanceToNowStrict(time, { addSuffix: true });
  printTable(
    ['Store', 'Name', 'Stocked rows', 'Full count', 'Partial count', 'Skipped rows'],
    stores.map(({ code, name, stockedCount, fullCountAt, partialCountAt, skippedCount }) => [
      code,
      name,
      stockedCount,
      fullCountAt ? formatAge(fullCountAt) : 'never',
      partialCountAt && formatAge(partialCountAt),
      skippedCount || null,
    ]),
  );
  const storeCodes = stores.filter((store) => store.lacksFullCount).map((store) => store.code);
  if (storeCodes.length > 0) printLine(`Warning: ${describeMissingFullCount(storeCodes)}`);
}

async function printIncompleteCompressors(context: AdminContext, listsAll: boolean): Promise<void> {
  const groups = await listIncompleteCompressors(context);
  if (groups.length === 0) return printLine('No compressor lacks a value that a match needs.');
  printLine('Compressors that lack a value that a match needs, unless the model number gives it:');
  printTable(
    ['Value', 'Compressors', listsAll ? 'Part numbers' : 'Examples (--all lists every one)'],
    groups.map(({ columnName, partNos }) => [
      columnName,
      partNos.length,
      partNos.slice(0, listsAll ? undefined : EXAMPLE_COUNT).join(', '),
    ]),
  );
}

export async function warnOfMissingFiles(context: AdminContext): Promise<void> {
  const fileNames = await listMissingFiles(context);
  if (fileNames.length === 0) return;
  printError(
    `Warning: ${context.settings.FILES_DIRECTORY} lacks ${formatCount(fileNames.length, 'file')} of documents and ` +
      'promotions. Set FILES_DIRECTORY to where they are, or copy them from a backup or from "files" in the previous clone.',
  );
}

export function addStatusCommand(program: Command): void {
  program
    .command('status')
    .description('report row counts, the age of stock counts, incomplete compressors and missing files')
    .option('--all', 'list every incomplete compressor')
    .action(
      createAction(async (context, { all = false }: { all?: boolean }) => {
        await printRowCounts(context);
        printLine();
        await printStockAges(context);
        printLine();
        await printIncompleteCompressors(context, all);
        await warnOfMissingFiles(context);
      }),
    );
}
