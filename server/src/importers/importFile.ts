import { formatCount } from '@coilside/domain';
import type pg from 'pg';
import { ImportError, type ImportProblem } from './errors';
import { IMPORTERS, type ImportKind } from './kinds';
import { MAX_REPORTED_COUNT } from './limits';
import { resolveDuplicates } from './staging/duplicates';
import { summarizeInvalidRows, writeInvalidRowReport } from './staging/invalidRows';
import { stageRows } from './staging/stageRows';
import { openTable, type Table } from './tabular/openTable';
import type { Importer, ImportOptions, ImportRun, ImportSummary } from './types';

export interface ImportRequest extends ImportOptions {
  pool: pg.Pool;
  kind: ImportKind;
}

export const IMPORT_LOCK_KEY_SQL = "hashtextextended('coilside.import', 0)";
/** The share of a file's rows whose change makes the planner's statistics out of date. */
const LARGE_CHANGE_RATIO = 0.1;
const MIN_LARGE_CHANGE_COUNT = 500;

/** Opens the transaction and waits until no other import runs. */
async function beginImport(client: pg.PoolClient, options: ImportOptions): Promise<void> {
  // The memory keeps the comparison of a million rows off the disk.
  await client.query("BEGIN; SET LOCAL work_mem = '128MB'");
  const { rowCount } = await client.query(`SELECT WHERE pg_try_advisory_xact_lock(${IMPORT_LOCK_KEY_SQL})`);
  if (rowCount) return;
  options.onProgress?.('Waiting for another import to finish');
  await client.query(`SELECT pg_advisory_xact_lock(${IMPORT_LOCK_KEY_SQL})`);
}

function describeInvalidRows(invalidCount: number, isComplete: boolean): string {
  const listNote = invalidCount > MAX_REPORTED_COUNT ? ` The first ${MAX_REPORTED_COUNT}:` : '';
  return (
    `The file has ${isComplete ? '' : 'at least '}${formatCount(invalidCount, 'invalid row')}. ` +
    `Correct the file, or pass --skip-invalid to import the valid rows.${listNote}`
  );
}

async function importTable(
  client: pg.PoolClient,
  importer: Importer,
  table: Table,
  options: ImportOptions,
): Promise<ImportSummary> {
  const warnings: ImportProblem[] = [];
  let warningCount = 0;
  const run: ImportRun = {
    client,
    options,
    columns: table.columns,
    fileModifiedAt: table.modifiedAt,
    addWarning(warning) {
      if (++warningCount <= MAX_REPORTED_COUNT) warnings.push(warning);
    },
  };
  const { rowCount, isComplete } = await stageRows(run, importer, table);
  if (rowCount === 0 && !options.partial) throw new ImportError('The file has a header but no rows.');

  options.onProgress?.(`Checking ${formatCount(rowCount, 'row')}`);
  await importer.prepareRows?.(run);
  const duplicateCount = await resolveDuplicates(run, importer.key);
  if (isComplete) await importer.validateRows?.(run);
  const { invalidCount, problems } = await summarizeInvalidRows(client);
  if (invalidCount > 0 && !options.skipInvalid) {
    throw new ImportError(describeInvalidRows(invalidCount, isComplete), problems);
  }
  if (options.skippedFilePath) await writeInvalidRowReport(client, options.skippedFilePath);
  const validCount = rowCount - invalidCount - duplicateCount;
  if (validCount === 0 && invalidCount > 0) throw new ImportError('The file has no valid row.', problems);

  options.onProgress?.(`Comparing and writing ${formatCount(validCount, 'row')}`);
  const changes = await importer.writeRows(run);
  return {
    ...changes,
    duplicateCount,
    skippedCount: invalidCount,
    problems,
    warningCount,
    warnings,
    ignoredColumns: table.ignoredColumns,
  };
}

async function analyzeAfterLargeChange(
  client: pg.PoolClient,
  importer: Importer,
  summary: ImportSummary,
): Promise<void> {
  const changeCount = summary.addedCount + summary.changedCount + summary.removedCount;
  if (changeCount < Math.max(MIN_LARGE_CHANGE_COUNT, summary.unchangedCount * LARGE_CHANGE_RATIO)) return;
  await client.query(`ANALYZE ${importer.tables.join(', ')}`);
}

/** Imports a CSV, TSV or xlsx file in one transaction. Throws an ImportError when the file is refused. */
export async function importFile({ pool, kind, ...options }: ImportRequest): Promise<ImportSummary> {
  const importer: Importer = IMPORTERS[kind];
  const client = await pool.connect();
  try {
    await beginImport(client, options);
    const summary = await importTable(client, importer, await openTable(importer, options), options);
    if (!options.dryRun) await analyzeAfterLargeChange(client, importer, summary);
    await client.query(options.dryRun ? 'ROLLBACK' : 'COMMIT');
    client.release();
    return summary;
  } catch (error) {
    // Closing the connection rolls the transaction back in any state, an interrupted COPY included.
    client.release(true);
    throw error;
  }
}
