import type { SampleRow } from '@coilside/domain/admin';
import { createCellReader } from '../tabular/cellReader';
import type { Table } from '../tabular/openTable';
import type { Importer, ImportRun } from '../types';

const SAMPLE_ROW_COUNT = 6;
/** The cells come from a second reading of the file, which stops at this line. */
const MAX_SAMPLE_LINE = 20_000;
const DEFAULT_CHANGES_SQL = 'SELECT line, bool_or(is_added), NULL::json FROM row_changes GROUP BY line';

/** Returns a few written rows as the file spells them. Added and changed rows take precedence. */
export async function readSampleRows(
  { client, columns }: ImportRun,
  importer: Importer,
  table: Table,
): Promise<SampleRow[]> {
  const { rows } = await client.query<Omit<SampleRow, 'values'>>(`
    SELECT line, stored_values AS "storedValues",
      CASE is_added WHEN true THEN 'added' WHEN false THEN 'changed' ELSE 'unchanged' END AS result
    FROM staged_rows
    LEFT JOIN (
      SELECT * FROM (${importer.changesSql ?? DEFAULT_CHANGES_SQL}) changes (line, is_added, stored_values)
      WHERE line <= ${MAX_SAMPLE_LINE}
    ) early_changes USING (line)
    WHERE line <= ${MAX_SAMPLE_LINE} ORDER BY is_added IS NULL, line LIMIT ${SAMPLE_ROW_COUNT}`);
  const presentColumns = columns.filter(
    ({ cellIndex, constant }) => cellIndex >= 0 || constant !== undefined,
  );
  const reader = createCellReader(table);
  const sampleRows: SampleRow[] = [];
  for (const row of rows.sort((first, second) => first.line - second.line)) {
    const cells = await reader.readCells(row.line);
    const values = presentColumns.map(({ name, cellIndex, constant }) => [
      name,
      constant ?? cells[cellIndex] ?? '',
    ]);
    sampleRows.push({ ...row, values: Object.fromEntries(values) });
  }
  await reader.close();
  return sampleRows;
}
