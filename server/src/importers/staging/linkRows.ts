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

/** Writes rows that link a parent to a product. No order refers to them, so they can be deleted. */
export async function writeLinkRows(run: ImportRun, target: LinkTarget): Promise<ChangeCounts> {
  const { table, keyFields, generatedKeys = {} } = target;
  const selectList = ['*', ...Object.entries(generatedKeys).map(([field, sql]) => `${sql} AS ${field}`)].join(
    ', ',
  );
  const buildExistsSql = (rowsSql: string, fields: string[]): string =>
    `EXISTS (SELECT FROM (SELECT ${selectList} FROM ${rowsSql}) source WHERE ${buildKeyCondition({ keyFields: fields })})`;
  // NOT IN is not true of a row that a null field could match, so a skipped row keeps all that it may mean.
  const removalCondition = run.options.replace
    ? `${target.coversAllParents ? 'true' : buildExistsSql('staged_rows', [keyFields[0]])}
      AND NOT ${buildExistsSql('staged_rows WHERE NOT remove', keyFields)}
      AND (${keyFields.join(', ')}) NOT IN (
        SELECT DISTINCT ${keyFields.map((field) => generatedKeys[field] ?? field).join(', ')}
        FROM skipped_rows)`
    : buildExistsSql('staged_rows WHERE remove', keyFields);
  const unmatchedRemovals = await run.client.query<{ line: number }>(`
    SELECT line FROM (SELECT ${selectList} FROM staged_rows WHERE remove) source
    WHERE NOT EXISTS (SELECT FROM ${table} stored WHERE ${buildKeyCondition(target)}) ORDER BY line`);
  for (const { line } of unmatchedRemovals.rows)
    run.addWarning({ line, message: 'has no stored row to remove' });
  const deletion = await run.client.query(`DELETE FROM ${table} stored WHERE ${removalCondition}`);
  await run.client.query('DELETE FROM staged_rows WHERE remove');
  await mergeRows(run, {
    ...target,
    generatedFields: Object.keys(generatedKeys),
    sourceSql: `SELECT ${selectList} FROM staged_rows`,
  });
  return countChanges(run, deletion.rowCount);
}
