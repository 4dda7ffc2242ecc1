import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import type { ImportProblem } from '../errors';
import { MAX_REPORTED_COUNT } from '../limits';
import { createCellReader } from '../tabular/cellReader';
import { formatCsv } from '../tabular/formatCsv';
import type { Table } from '../tabular/openTable';

interface InvalidRow {
  line: number;
  problems: string;
}

export async function moveInvalidRows(client: pg.PoolClient): Promise<void> {
  await client.query(`
    WITH moved AS (DELETE FROM staged_rows WHERE problems IS NOT NULL RETURNING *)
    INSERT INTO invalid_rows SELECT * FROM moved`);
}

/** Invalidates the staged rows that `problemsSql` selects as (line, problem as JSON). */
async function invalidateRows(client: pg.PoolClient, problemsSql: string, values?: unknown[]): Promise<void> {
  const { rowCount } = await client.query(
    `UPDATE staged_rows SET problems = rejected.problems FROM (
      SELECT line, json_agg(problem) FROM (${problemsSql}) problems (line, problem) GROUP BY line
    ) rejected (line, problems) WHERE rejected.line = staged_rows.line`,
    values,
  );
  if (rowCount) await moveInvalidRows(client);
}

/** Invalidates the staged rows that `problemsSql` selects as (line, column, value, message). */
export function rejectRows(client: pg.PoolClient, problemsSql: string, values?: unknown[]): Promise<void> {
  return invalidateRows(
    client,
    `SELECT line, json_build_object('column', name, 'value', coalesce(value::text, ''), 'message', message)
    FROM (${problemsSql}) problem (line, name, value, message)`,
    values,
  );
}

/** Invalidates the staged rows on the lines of `problems`. */
export function rejectLines(client: pg.PoolClient, problems: ImportProblem[]): Promise<void> {
  return invalidateRows(
    client,
    "SELECT (problem ->> 'line')::integer, problem FROM json_array_elements($1) problem",
    [JSON.stringify(problems)],
  );
}

function listProblems({ line, problems }: InvalidRow): ImportProblem[] {
  return (JSON.parse(problems) as ImportProblem[]).map((problem) => ({ line, ...problem }));
}

/** Counts the invalid rows, and returns the problems of the first MAX_REPORTED_COUNT. */
export async function summarizeInvalidRows(
  client: pg.PoolClient,
): Promise<{ invalidCount: number; problems: ImportProblem[] }> {
  const { rows } = await client.query<InvalidRow & { total: number }>(
    'SELECT line, problems, count(*) OVER ()::integer AS total FROM invalid_rows ORDER BY line LIMIT $1',
    [MAX_REPORTED_COUNT],
  );
  return { invalidCount: rows[0]?.total ?? 0, problems: rows.flatMap(listProblems) };
}

/** Writes one line for each problem. With `table`, the row's own cells follow, and the file is meant for a spreadsheet. */
export async function writeInvalidRowReport(
  client: pg.PoolClient,
  filePath: string,
  table?: Table,
): Promise<void> {
  await client.query(
    'DECLARE invalid_row_cursor CURSOR FOR SELECT line, problems FROM invalid_rows ORDER BY line',
  );
  const reader = table && createCellReader(table);
  async function* generateCsv(): AsyncGenerator<string> {
    // Excel reads a file as UTF-8 only when it starts with a byte order mark.
    if (table) yield '\uFEFF';
    yield formatCsv([['line', 'column', 'value', 'problem', ...(table?.headers ?? [])]]);
    for (;;) {
      const { rows } = await client.query<InvalidRow>('FETCH 1000 FROM invalid_row_cursor');
      if (rows.length === 0) return;
      const records = [];
      for (const row of rows) {
        const cells = (await reader?.readCells(row.line)) ?? [];
        records.push(
          ...listProblems(row).map(({ line, column, value, message }) => [
            line,
            column,
            value,
            message,
            ...cells,
          ]),
        );
      }
      yield formatCsv(records);
    }
  }
  await pipeline(generateCsv, createWriteStream(filePath));
  await reader?.close();
  await client.query('CLOSE invalid_row_cursor');
}
