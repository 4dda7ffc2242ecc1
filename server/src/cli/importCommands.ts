import { resolve } from 'node:path';
import { formatCount } from '@coilside/domain';
import { Argument, type Command, InvalidArgumentError, Option } from 'commander';
import { formatProblem, ImportError, quoteValue } from '../importers/errors';
import { importFile } from '../importers/importFile';
import { IMPORT_KINDS, IMPORTERS, type ImportKind } from '../importers/kinds';
import { MAX_REPORTED_COUNT } from '../importers/limits';
import { parseTimestamp } from '../importers/parsers/dates';
import { formatCsv } from '../importers/tabular/formatCsv';
import type { ImportOptions, ImportSummary } from '../importers/types';
import { runAdminTask } from './adminContext';
import { printLine, runWithProgress } from './terminal';

interface ImportFlags extends Omit<ImportOptions, 'filePath' | 'filesDirectory'> {
  map?: Record<string, string>;
  sheet?: string;
  skippedFile?: string;
}

/** Options that change what a file means. A kind that would ignore one refuses it. */
const RESTRICTED_OPTIONS: { flag: string; key: keyof ImportFlags; kinds: ImportKind[] }[] = [
  { flag: '--partial', key: 'partial', kinds: ['inventory'] },
  { flag: '--as-of', key: 'asOf', kinds: ['inventory'] },
  { flag: '--replace', key: 'replace', kinds: ['components', 'crossrefs', 'prices'] },
];

/** npm runs a script in the repository root, and puts the directory of the user's shell in INIT_CWD. */
function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

function parseMapOption(text: string, columnMap: Record<string, string> = {}): Record<string, string> {
  const [, header, column = ''] = /^(.+)=([^=]*)$/s.exec(text) ?? [];
  if (!header) throw new InvalidArgumentError('It must look like "Item #=part_no".');
  return { ...columnMap, [header.trim()]: column.trim() };
}

function parseAsOfOption(text: string): Date {
  const time = text === 'now' ? new Date() : parseTimestamp(text);
  if (!time) throw new InvalidArgumentError('It must be "now" or a time such as 2027-03-31T14:30:00-05:00.');
  return time;
}

function printSummary(kind: ImportKind, summary: ImportSummary, { dryRun }: ImportFlags): void {
  const removedLabel = kind === 'inventory' ? 'missing and set to 0' : 'removed';
  const requiredCounts = {
    added: summary.addedCount,
    changed: summary.changedCount,
    unchanged: summary.unchangedCount,
  };
  const optionalCounts = {
    [removedLabel]: summary.removedCount,
    repeated: summary.duplicateCount,
    skipped: summary.skippedCount,
  };
  const counts = [
    ...Object.entries(requiredCounts),
    ...Object.entries(optionalCounts).filter(([, count]) => count > 0),
  ]
    .map(([label, count]) => `${count.toLocaleString('en-US')} ${label}`)
    .join(', ');
  printLine(dryRun ? `Dry run of ${kind}: ${counts}. Nothing was written.` : `Imported ${kind}: ${counts}.`);
  if (summary.ignoredColumns.length > 0)
    printLine(`Ignored columns: ${summary.ignoredColumns.map(quoteValue).join(', ')}`);
  for (const problem of summary.problems) printLine(`Skipped ${formatProblem(problem)}`);
  if (summary.skippedCount > MAX_REPORTED_COUNT) {
    printLine(
      `Skipped ${formatCount(summary.skippedCount - MAX_REPORTED_COUNT, 'more row')}; --skipped-file lists all.`,
    );
  }
  for (const warning of summary.warnings) printLine(`Warning: ${formatProblem(warning)}`);
  if (summary.warningCount > MAX_REPORTED_COUNT) {
    printLine(`${formatCount(summary.warningCount - MAX_REPORTED_COUNT, 'more warning')} not shown.`);
  }
}

async function runImport(kind: ImportKind, file: string, flags: ImportFlags): Promise<void> {
  for (const { flag, key, kinds } of RESTRICTED_OPTIONS) {
    if (flags[key] && !kinds.includes(kind)) throw new Error(`${flag} applies only to ${kinds.join(', ')}.`);
  }
  const { map: columnMap, sheet: sheetName, skippedFile, ...otherFlags } = flags;
  const filePath = resolveUserPath(file);
  const skippedFilePath = skippedFile && resolveUserPath(skippedFile);
  if (skippedFilePath === filePath) throw new Error('--skipped-file must not be the imported file.');
  const options = { ...otherFlags, kind, filePath, columnMap, sheetName, skippedFilePath };
  await runAdminTask(async ({ pool, filesDirectory }) => {
    try {
      const summary = await runWithProgress((onProgress) =>
        importFile({ ...options, pool, filesDirectory, onProgress }),
      );
      printSummary(kind, summary, flags);
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      throw new Error(`Nothing was imported. ${error.message}`, { cause: error });
    }
  });
}

export function addImportCommands(program: Command): void {
  const kindArgument = new Argument('<kind>', 'the kind of data').choices(IMPORT_KINDS);
  program
    .command('import')
    .description('import a file in one transaction')
    .addArgument(kindArgument)
    .argument('<file>', 'a CSV, TSV or xlsx file')
    .option('--dry-run', 'report what would change, and write nothing')
    .option('--skip-invalid', 'import the valid rows, and list the others')
    .addOption(
      new Option('--skipped-file <file>', 'skip invalid rows, and list all in a CSV file').implies({
        skipInvalid: true,
      }),
    )
    .option('--map <header=column>', 'read a header as a column; repeat it for each header', parseMapOption)
    .option('--encoding <name>', 'the encoding of text without a byte order mark, such as windows-1252')
    .option('--sheet <name>', 'the worksheet to read')
    .addOption(
      new Option('--decimal-mark <mark>', 'decide what 1.234 and 1,234 mean').choices(['point', 'comma']),
    )
    .option('--partial', 'inventory: the file lists only changes')
    .option(
      '--as-of <time>',
      "inventory: the time of the count (default: the file's modification time)",
      parseAsOfOption,
    )
    .option('--force', 'inventory: accept a file that looks truncated')
    .option(
      '--replace',
      'components, crossrefs, prices: remove the unlisted rows of each model or account in the file',
    )
    .action(runImport);
  program
    .command('template')
    .description('print the header row of a kind as CSV')
    .addArgument(kindArgument)
    .action((kind: ImportKind) => printLine(formatCsv([Object.keys(IMPORTERS[kind].columns)]).trimEnd()));
}
