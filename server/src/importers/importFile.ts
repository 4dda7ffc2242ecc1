import { formatCount } from '@coilside/domain';
import type pg from 'pg';
import type { Database } from '../database/connection';
import { isLockTimeout } from '../database/errors';
import { refreshSearchIndex } from '../search/refreshSearchIndex';
import { ImportError, type ImportProblem, type ImportRefusal } from './errors';
import { beginLockedTransaction } from './importLock';
import { IMPORT_KINDS, IMPORTERS, type ImportKind, KIND_DETAILS, RESTRICTED_OPTIONS } from './kinds';
import { MAX_REPORTED_COUNT } from './limits';
import { createClientDatabase } from './staging/clientDatabase';
import { resolveDuplicates } from './staging/duplicates';
import { summarizeInvalidRows, writeInvalidRowReport } from './staging/invalidRows';
import { loadReferences } from './staging/references';
import { readSampleRows } from './staging/sampleRows';
import { resolveSkippedRows } from './staging/skippedRows';
import { stageRows } from './staging/stageRows';
import { openTable } from './tabular/openTable';
import type { Importer, ImportOptions, ImportRun, ImportSummary } from './types';

interface ImportRequest extends ImportOptions {
  pool: pg.Pool;
  kind: ImportKind;
  /** Runs last in the transaction, unless it is a dry run. A rejection rolls the import back. */
  beforeCommit?: (transaction: Database, summary: ImportSummary) => Promise<void>;
}

/** The share of a file's rows whose change makes the planner's statistics out of date. */
const LARGE_CHANGE_RATIO = 0.1;
const MIN_LARGE_CHANGE_COUNT = 500;

function assertOptionsSupported(kind: ImportKind, options: ImportOptions): void {
  for (const name of RESTRICTED_OPTIONS) {
    const kinds = IMPORT_KINDS.filter((other) => KIND_DETAILS[other].options?.includes(name));
    if (!options[name] || kinds.includes(kind)) continue;
    throw new ImportError('option_unsupported', `${name} applies only to ${kinds.join(', ')}.`, [], [name]);
  }
}

async function importTable(
  client: pg.PoolClient,
  importer: Importer,
  options: ImportOptions,
): Promise<ImportSummary> {
  const [resolveReference, table] = await Promise.all([
    loadReferences(client, importer.references ?? []),
    openTable(importer, options),
  ]);
  const warnings: ImportProblem[] = [];
  const refusals: ImportRefusal[] = [];
  let warningCount = 0;
  const run: ImportRun = {
    client,
    options,
    columns: table.columns,
    addWarning(warning) {
      if (++warningCount <= MAX_REPORTED_COUNT || !warning.line) warnings.push(warning);
    },
    addRefusal: (refusal) => refusals.push(refusal),
  };
  const { rowCount, isComplete } = await stageRows(run, importer, table, resolveReference);
  if (rowCount === 0 && !options.partial)
    throw new ImportError('file_empty', 'The file has a header but no rows.');

  options.onProgress?.({ stage: 'checking', count: rowCount });
  await importer.prepareRows?.(run);
  const duplicateCount = await resolveDuplicates(run, importer.key);
  if (isComplete) await importer.validateRows?.(run);
  const { invalidCount, problems } = await summarizeInvalidRows(client);
  if (invalidCount > 0 && !options.skipInvalid) {
    const reason = `The file has ${isComplete ? '' : 'at least '}${formatCount(invalidCount, 'invalid row')}.`;
    throw new ImportError('rows_invalid', reason, problems);
  }
  if (options.skippedFilePath)
    await writeInvalidRowReport(client, options.skippedFilePath, options.reportsCells ? table : undefined);
  const validCount = rowCount - invalidCount - duplicateCount;
  const skipsOnlyNewCodes = (await resolveSkippedRows(run)) === 0;
  // A file of stock changes may list nothing but a part that is not in the catalog yet.
  if (validCount === 0 && !(options.partial && skipsOnlyNewCodes)) {
    throw new ImportError('no_valid_rows', 'The file has no valid row.', problems);
  }

  options.onProgress?.({ stage: 'writing', count: validCount });
  const changes = await importer.writeRows(run);
  return {
    ...changes,
    rowCount,
    duplicateCount,
    skippedCount: invalidCount,
    problems,
    warningCount,
    warnings,
    ignoredColumns: table.ignoredColumns,
    refusals,
    ...(options.dryRun && options.reportsCells && { sampleRows: await readSampleRows(run, importer, table) }),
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

/**
 * Imports a CSV, TSV or xlsx file in one transaction. Throws an ImportError when the file is refused. It can take
 * minutes and keeps the event loop busy, so `pool` must have no statement timeout, and the calling process
 * must not serve requests.
 */
export async function importFile({
  pool,
  kind,
  beforeCommit,
  ...options
}: ImportRequest): Promise<ImportSummary> {
  const importer: Importer = IMPORTERS[kind];
  assertOptionsSupported(kind, options);
  const client = await pool.connect();
  try {
    await beginLockedTransaction(client, () => options.onProgress?.({ stage: 'waiting', count: 0 }));
    // With the defaults of 4 MB and 8 MB, PostgreSQL would join, sort and stage a million rows on disk.
    await client.query("SET LOCAL work_mem = '128MB'; SET LOCAL temp_buffers = '128MB'");
    const summary = await importTable(client, importer, options);
    if (!options.dryRun) {
      await analyzeAfterLargeChange(client, importer, summary);
      const transaction = createClientDatabase(client);
      await refreshSearchIndex(transaction);
      await beforeCommit?.(transaction, summary);
    }
    await client.query(options.dryRun ? 'ROLLBACK' : 'COMMIT');
    client.release();
    return summary;
  } catch (error) {
    // Closing the connection rolls the transaction back in any state, an interrupted COPY included.
    client.release(true);
    if (!isLockTimeout(error)) throw error;
    throw new ImportError(
      'import_busy',
      'Another database session holds a lock on the data. Try again when it has ended.',
    );
  }
}
