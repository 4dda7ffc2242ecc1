import { describeImportProgress } from '@coilside/domain/admin';
import { Argument, type Command, InvalidArgumentError, Option } from 'commander';
import { pick } from 'es-toolkit';
import type { CommandContext } from '../controllers/admin/context';
import { importLocalFile } from '../controllers/admin/imports/run';
import { quoteValue } from '../importers/errors';
import { IMPORTERS, type ImportKind } from '../importers/kinds';
import { describeLocalFile } from '../importers/localFile';
import { parseTimestamp } from '../importers/parsers/dates';
import { previewFile } from '../importers/previewFile';
import { formatCsv } from '../importers/tabular/formatCsv';
import type { ImportOptions } from '../importers/types';
import { createAction } from './adminContext';
import { KIND_ARGUMENT, resolveUserPath } from './arguments';
import { describeRefusal, printSummary } from './importMessages';
import { addMappingOptions, type MappingFlags, parseMappingName, resolveMapping } from './mappingCommands';
import { printLine, printTable, runWithProgress } from './terminal';

/** The flags that are import options of the same name. */
const OPTION_FLAGS = ['dryRun', 'skipInvalid', 'partial', 'asOf', 'force', 'replace'] as const;

interface ImportFlags extends MappingFlags, Pick<ImportOptions, (typeof OPTION_FLAGS)[number]> {
  skippedFile?: string;
  attachments?: string;
  saveMapping?: string;
}

const FILE_ARGUMENT = new Argument('<file>', 'a CSV, TSV or xlsx file').argParser(resolveUserPath);

function parseAsOfOption(text: string): Date {
  const time = text === 'now' ? new Date() : parseTimestamp(text);
  if (!time) throw new InvalidArgumentError('It must be "now" or a time such as 2027-03-31T14:30:00-05:00.');
  return time;
}

async function runImport(
  context: CommandContext,
  kind: ImportKind,
  filePath: string,
  flags: ImportFlags,
): Promise<void> {
  if (flags.skippedFile === filePath) throw new Error('--skipped-file must not be the imported file.');
  const mapping = await resolveMapping(context, kind, flags);
  const localFile = describeLocalFile(filePath);
  const summary = await runWithProgress((showProgress) =>
    importLocalFile(context, {
      ...localFile,
      ...mapping,
      ...pick(flags, OPTION_FLAGS),
      kind,
      mappingName: flags.saveMapping,
      filesDirectory: context.settings.FILES_DIRECTORY,
      attachmentDirectory: flags.attachments ?? localFile.attachmentDirectory,
      skippedFilePath: flags.skippedFile,
      onProgress: (progress) => showProgress(describeImportProgress(progress)),
    }),
  );
  printSummary(kind, summary, flags.dryRun);
  if (flags.saveMapping && !flags.dryRun) printLine(`Saved the mapping ${flags.saveMapping}.`);
  if (summary.refusals.length > 0) {
    throw new Error(`A part of the file was refused. ${summary.refusals.map(describeRefusal).join('\n')}`);
  }
}

async function printPreview(
  context: CommandContext,
  kind: ImportKind,
  filePath: string,
  flags: MappingFlags,
): Promise<void> {
  const { headers, missingColumnNames } = await previewFile(
    kind,
    filePath,
    await resolveMapping(context, kind, flags),
  );
  printTable(
    ['Header', 'Column', 'First values'],
    headers.map(({ header, columnNames, sampleValues }) => [
      quoteValue(header),
      columnNames.join(', ') || '(ignored)',
      sampleValues.map(quoteValue).join(', '),
    ]),
  );
  if (missingColumnNames.length > 0)
    printLine(`Required columns are missing: ${missingColumnNames.join(', ')}.`);
}

export function addImportCommands(program: Command): void {
  const addFileCommand = (name: string, description: string): Command =>
    addMappingOptions(
      program.command(name).description(description).addArgument(KIND_ARGUMENT).addArgument(FILE_ARGUMENT),
    );
  addFileCommand('import', 'import a file in one transaction')
    .option(
      '--save-mapping <name>',
      'save those five options under a name, once the file is imported',
      parseMappingName,
    )
    .option('--dry-run', 'report what would change, and write nothing')
    .option('--skip-invalid', 'import the valid rows, and list the others')
    .addOption(
      new Option('--skipped-file <file>', 'skip invalid rows, and list all in a CSV file')
        .argParser(resolveUserPath)
        .implies({ skipInvalid: true }),
    )
    .option(
      '--attachments <directory>',
      "documents, promotions: where their files are (default: the file's directory)",
      resolveUserPath,
    )
    .option(
      '--as-of <time>',
      "inventory: the time of the count (default: the file's modification time)",
      parseAsOfOption,
    )
    .option(
      '--replace',
      'links to products, such as components and prices: remove the stored rows that the file lacks',
    )
    .option('--partial', 'inventory: the file lists only changes; prices: it lists only some accounts')
    .option('--force', 'inventory, prices: accept a file that looks truncated')
    .action(createAction(runImport));
  addFileCommand('preview', 'show the headers of a file, their columns and their first values').action(
    createAction(printPreview),
  );
  program
    .command('template')
    .description('print the header row of a kind as CSV')
    .addArgument(KIND_ARGUMENT)
    .action((kind: ImportKind) => printLine(formatCsv([Object.keys(IMPORTERS[kind].columns)]).trimEnd()));
}
