import pg from 'pg';
import type { BoundColumn, Importer, ImportRun } from '../types';
import { rejectRows } from './invalidRows';

/**
 * Selects a problem for each row of `rowsSql` whose `column` differs from that of a row with the same
 * `group_key`. `keyLabel` names what the rows of a group have in common.
 */
function buildConflictSql(rowsSql: string, column: BoundColumn, keyLabel: string): string {
  return `
    SELECT line, ${pg.escapeLiteral(column.name)}, ${column.displaySql ?? column.field}::text,
      format('conflicts with line %s, which has the same ${keyLabel}',
        CASE WHEN compared_value = lowest_value THEN highest_line ELSE lowest_line END)
    FROM (
      SELECT *, min(compared_value) OVER peers AS lowest_value, max(compared_value) OVER peers AS highest_value,
        first_value(line) OVER peers AS lowest_line, last_value(line) OVER peers AS highest_line
      FROM (${rowsSql}) grouped_rows, coalesce(${column.field}::text, '') AS compared_value
      WINDOW peers AS (PARTITION BY group_key ORDER BY compared_value, line
        ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING)
    ) compared_rows WHERE lowest_value <> highest_value`;
}

/**
 * Rejects all rows that share `key` and differ in another column, and keeps the first of identical rows.
 * Returns the number of identical rows that it dropped.
 */
export async function resolveDuplicates(
  { client, columns }: ImportRun,
  key: Importer['key'],
): Promise<number> {
  const keySql = Object.values(key).join(', ');
  const duplicateCheck = await client.query(
    `SELECT FROM staged_rows GROUP BY ${keySql} HAVING count(*) > 1 LIMIT 1`,
  );
  if (!duplicateCheck.rowCount) return 0;
  await client.query(`
    CREATE TEMP TABLE repeated_rows ON COMMIT DROP AS SELECT * FROM (
      SELECT *, min(line) OVER peers AS group_key, count(*) OVER peers AS group_size
      FROM staged_rows WINDOW peers AS (PARTITION BY ${keySql})
    ) grouped_rows WHERE group_size > 1`);
  const conflictQueries = columns
    .filter((column) => column.cellIndex >= 0 && !(column.name in key))
    .map((column) => buildConflictSql('TABLE repeated_rows', column, Object.keys(key).join(', ')));
  if (conflictQueries.length > 0) await rejectRows(client, conflictQueries.join(' UNION ALL '));
  const { rowCount } = await client.query(
    'DELETE FROM staged_rows WHERE line IN (SELECT line FROM repeated_rows WHERE line <> group_key)',
  );
  return rowCount ?? 0;
}

/** Rejects the rows of one `parentField` that disagree about one of `fields`. An empty cell agrees with any. */
export async function rejectParentConflicts(
  { client, columns }: ImportRun,
  parentField: string,
  fields: string[],
): Promise<void> {
  const conflictQueries = columns
    .filter((column) => column.cellIndex >= 0 && fields.includes(column.field))
    .map((column) => {
      const rowsSql = `
        SELECT line, ${column.field}, ${parentField} AS group_key FROM staged_rows
        WHERE ${column.field} IS NOT NULL AND ${parentField} IN (
          SELECT ${parentField} FROM staged_rows GROUP BY 1 HAVING min(${column.field}) <> max(${column.field}))`;
      return buildConflictSql(rowsSql, column, parentField);
    });
  await rejectRows(client, conflictQueries.join(' UNION ALL '));
}

/** Selects one row for each `parentField`, with the values of `fields` that `rejectParentConflicts` checked. */
export function buildParentRowsSql(parentField: string, fields: string[]): string {
  const values = fields.map((field) => `max(${field}) AS ${field}`);
  return `
    SELECT min(line) AS line, ${parentField}, ${values.join(', ')},
      normalize_key(${parentField}) IN (SELECT normalize_key(${parentField}) FROM invalid_rows) AS has_skipped_rows
    FROM staged_rows GROUP BY ${parentField}`;
}
