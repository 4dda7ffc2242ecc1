import type { ImportRun } from '../types';
import { rejectRows } from './invalidRows';

/** A column whose codes identify the rows of `table`, where they are stored in `field`. */
interface CodeColumn {
  table: string;
  column: string;
  field?: string;
}

/**
 * Keeps a re-import from creating a second row for one code. A staged code takes the letter case of its stored
 * row, and a new number is rejected when it looks like a stored one that lost its leading zeros.
 */
export async function alignWithStoredCodes(
  { client }: ImportRun,
  { table, column, field = column }: CodeColumn,
): Promise<void> {
  const isNewSql = `NOT EXISTS (SELECT FROM ${table} WHERE ${field} = staged.${field})`;
  await client.query(`
    UPDATE staged_rows staged SET ${field} = stored.${field} FROM ${table} stored
    WHERE upper(stored.${field}) = upper(staged.${field}) AND ${isNewSql}`);
  await rejectRows(
    client,
    `SELECT line, '${column}', staged.${field},
      format('looks like "%s" without its leading zeros, which spreadsheets drop; if they differ, list both', stored.${field})
    FROM staged_rows staged JOIN ${table} stored ON ltrim(stored.${field}, '0') = staged.${field}
    WHERE stored.${field} ~ '^0[0-9]+$' AND ${isNewSql}
      AND NOT EXISTS (SELECT FROM staged_rows WHERE ${field} = stored.${field})`,
  );
}
