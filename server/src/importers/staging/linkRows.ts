import type { ChangeCounts, ImportRun } from '../types';
import { buildKeyCondition, countChanges, mergeRows, type MergeTarget } from './mergeRows';

interface LinkTarget extends Pick<MergeTarget, 'table' | 'valueFields'> {
  /** The first is the parent, whose unlisted rows the `replace` option removes. */
  keyFields: [string, ...string[]];
  /** The SQL expression of each key field that the table generates. */
  generatedKeys?: Record<string, string>;
  /** Makes `replace` also remove the rows of the parents that the file does not name. */
  coversAllParents?: boolean;
}

function buildSelectList({ generatedKeys = {} }: Pick<LinkTarget, 'generatedKeys'>): string {
  return ['*', ...Object.entries(generatedKeys).map(([field, sql]) => `${sql} AS ${field}`)].join(', ');
}

/** Deletes the staged rows whose `remove` is yes, with their stored rows. Returns the number of stored rows. */
export async function deleteMarkedRows(
  { client, addWarning }: ImportRun,
  target: Pick<MergeTarget, 'table' | 'keyFields' | 'nullableKeyFields'> & Pick<LinkTarget, 'generatedKeys'>,
): Promise<number> {
  const { rows } = await client.query<{ line: number; isStored: boolean }>(`
    WITH source AS (DELETE FROM staged_rows WHERE remove RETURNING ${buildSelectList(target)}),
      deleted AS (DELETE FROM ${target.table} stored USING source WHERE ${buildKeyCondition(target)} RETURNING line)
    SELECT line, deleted.line IS NOT NULL AS "isStored" FROM source LEFT JOIN deleted USING (line) ORDER BY line`);
  const unmatchedRows = rows.filter(({ isStored }) => !isStored);
  for (const { line } of unmatchedRows) addWarning({ line, message: 'has no stored row to remove' });
  return rows.length - unmatchedRows.length;
}

/** Deletes the stored rows that the file lacks, of each parent that it covers. Returns their number. */
async function deleteUnlistedRows({ client }: ImportRun, target: LinkTarget): Promise<number> {
  const { table, keyFields, generatedKeys = {} } = target;
  const buildIsListedSql = (fields: string[]): string =>
    `EXISTS (SELECT FROM (SELECT ${buildSelectList(target)} FROM staged_rows) source
      WHERE ${buildKeyCondition({ keyFields: fields })})`;
  // An unreadable cell is null in `skipped_rows`. (1, 2) NOT IN ((1, NULL)) is not true, so such a row keeps every
  // stored row that it may mean.
  const { rowCount } = await client.query(`
    DELETE FROM ${table} stored
    WHERE ${target.coversAllParents ? 'true' : buildIsListedSql([keyFields[0]])} AND NOT ${buildIsListedSql(keyFields)}
      AND (${keyFields.join(', ')}) NOT IN (
        SELECT DISTINCT ${keyFields.map((field) => generatedKeys[field] ?? field).join(', ')} FROM skipped_rows)`);
  return rowCount ?? 0;
}

/** Writes rows that link a parent to a product. No order refers to them, so they can be deleted. */
export async function writeLinkRows(run: ImportRun, target: LinkTarget): Promise<ChangeCounts> {
  const unlistedCount = run.options.replace ? await deleteUnlistedRows(run, target) : 0;
  const markedCount = await deleteMarkedRows(run, target);
  await mergeRows(run, {
    ...target,
    generatedFields: Object.keys(target.generatedKeys ?? {}),
    sourceSql: `SELECT ${buildSelectList(target)} FROM staged_rows`,
  });
  return countChanges(run, unlistedCount + markedCount);
}
