import { pipeline } from 'node:stream/promises';
import { formatCount } from '@coilside/domain';
import { from as copyFrom } from 'pg-copy-streams';
import { ImportError } from '../errors';
import { MAX_REPORTED_COUNT, MAX_ROW_COUNT } from '../limits';
import type { Table } from '../tabular/openTable';
import type { Importer, ImportRun, ReferenceResolver } from '../types';
import { moveInvalidRows } from './invalidRows';
import { createRowEncoder } from './rowEncoder';

export interface StagingResult {
  rowCount: number;
  /** False when reading stopped early, because the invalid rows already fill the report. */
  isComplete: boolean;
}

const COPY_CHUNK_LENGTH = 32 * 1024;

/** Streams the rows of `table` into the temporary tables `staged_rows` and `invalid_rows`. */
export async function stageRows(
  run: ImportRun,
  importer: Importer,
  table: Table,
  resolveReference: ReferenceResolver,
): Promise<StagingResult> {
  const { client, options } = run;
  const encodeRow = createRowEncoder(table, resolveReference, run.addWarning);
  const result: StagingResult = { rowCount: 0, isComplete: true };
  let invalidCount = 0;

  async function* generateCopyText(): AsyncGenerator<string> {
    let copyText = '';
    for await (const rows of table.readRows()) {
      result.isComplete = invalidCount <= MAX_REPORTED_COUNT || options.skipInvalid === true;
      if (!result.isComplete) break;
      if ((rows.at(-1)?.line ?? 0) > MAX_ROW_COUNT) {
        throw new ImportError(
          'limit_exceeded',
          `The file exceeds the limit of ${formatCount(MAX_ROW_COUNT, 'line')}. Split it.`,
        );
      }
      for (const row of rows) {
        const encodedRow = encodeRow(row);
        if (!encodedRow) continue;
        copyText += encodedRow.copyLine;
        result.rowCount += 1;
        if (!encodedRow.isValid) invalidCount += 1;
      }
      options.onProgress?.({ stage: 'reading', count: result.rowCount });
      if (copyText.length < COPY_CHUNK_LENGTH) continue;
      yield copyText;
      copyText = '';
    }
    if (copyText) yield copyText;
  }

  // `problems` is JSON in a text column, since jsonb cannot hold the NUL of an invalid value.
  const fieldDefinitions = table.columns.map(({ field, type }) => `${field} ${type}`);
  await client.query(`
    CREATE TEMP TABLE staged_rows (line integer, ${fieldDefinitions.join(', ')}, problems text, candidate_ids jsonb)
      ON COMMIT DROP;
    CREATE TEMP TABLE invalid_rows (LIKE staged_rows) ON COMMIT DROP;
    CREATE TEMP TABLE row_changes (line integer, is_added boolean) ON COMMIT DROP`);
  if (importer.stagingIndexSql) await client.query(`CREATE INDEX ON staged_rows ${importer.stagingIndexSql}`);
  // FREEZE marks the pages as all-visible, which an index-only scan needs.
  await pipeline(generateCopyText, client.query(copyFrom('COPY staged_rows FROM STDIN (FREEZE)')));
  if (invalidCount > 0) await moveInvalidRows(client);
  // A small sample suffices to plan joins that read the whole table.
  await client.query(`
    SET LOCAL default_statistics_target = 10; ANALYZE staged_rows, invalid_rows;
    SET LOCAL default_statistics_target TO DEFAULT`);
  return result;
}
