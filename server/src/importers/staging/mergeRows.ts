import type { ChangeCounts, ImportRun } from '../types';

export interface MergeTarget {
  table: string;
  keyFields: string[];
  /** Further key fields, in which null equals null. */
  nullableKeyFields?: string[];
  /** A field whose column the file lacks is left out, so it keeps its stored value or gets its default. */
  valueFields: string[];
  /** Those of `keyFields` that the table generates. */
  generatedFields?: string[];
  /** Selects `line`, `keyFields` and `valueFields`. Defaults to the staged rows. */
  sourceSql?: string;
  values?: unknown[];
  /** The rows belong to a staged row, as the models of a document do, so inserting one counts that row as changed. */
  isDetail?: boolean;
  /** An SQL condition for the source rows whose null means "unknown", and so keeps the stored value. */
  isIncompleteSql?: string;
}

const MIN_ANALYZED_ROW_COUNT = 500;

export function hasField({ columns }: ImportRun, field: string): boolean {
  return !columns.some(
    (column) => column.field === field && column.cellIndex < 0 && column.constant === undefined,
  );
}

/** Runs `statement`, and records each `line` that it returns as added or as changed. */
export async function recordChanges(
  { client }: ImportRun,
  change: 'added' | 'changed',
  statement: string,
  values?: unknown[],
): Promise<void> {
  await client.query(
    `WITH written AS (${statement}) INSERT INTO row_changes SELECT line, ${change === 'added'} FROM written`,
    values,
  );
}

export function buildKeyCondition({
  keyFields,
  nullableKeyFields = [],
}: Pick<MergeTarget, 'keyFields' | 'nullableKeyFields'>): string {
  return [
    ...keyFields.map((field) => `stored.${field} = source.${field}`),
    ...nullableKeyFields.map((field) => `stored.${field} IS NOT DISTINCT FROM source.${field}`),
  ].join(' AND ');
}

/**
 * After a dry run's rollback, the statistics can show a table of many pages and no rows. The planner then expects
 * none of the rows that were just inserted, and joins them to the staged rows in a nested loop of quadratic cost.
 */
async function analyzeGrownTable(
  { client }: ImportRun,
  { table, keyFields }: MergeTarget,
  insertedCount: number,
): Promise<void> {
  if (insertedCount < MIN_ANALYZED_ROW_COUNT) return;
  const { rowCount } = await client.query(
    'SELECT FROM pg_class WHERE oid = $1::regclass AND reltuples < $2',
    [table, insertedCount],
  );
  if (rowCount) await client.query(`ANALYZE ${table} (${keyFields.join(', ')})`);
}

/** Updates the stored rows that differ and inserts the new ones. Unlike an upsert, it locks no other row. */
export async function mergeRows(run: ImportRun, target: MergeTarget): Promise<void> {
  const {
    table,
    keyFields,
    nullableKeyFields = [],
    generatedFields = [],
    sourceSql = 'TABLE staged_rows',
    values,
  } = target;
  const getDefaultSql = (field: string): string | undefined =>
    run.columns.find((column) => column.field === field)?.defaultSql;
  const valueFields = target.valueFields.filter((field) => hasField(run, field) || getDefaultSql(field));
  const storedValues = valueFields.map((field) => `stored.${field}`).join(', ');
  const newValues = valueFields
    .map((field) => {
      const keepsStoredSql = getDefaultSql(field) ? 'true' : (target.isIncompleteSql ?? 'false');
      return `coalesce(source.${field}, CASE WHEN ${keepsStoredSql} THEN stored.${field} END)`;
    })
    .join(', ');
  const keyCondition = buildKeyCondition(target);
  if (valueFields.length > 0) {
    const updateSql = `
      UPDATE ${table} stored SET (${valueFields.join(', ')}) = ROW(${newValues}) FROM (${sourceSql}) source
      WHERE ${keyCondition} AND ROW(${storedValues}) IS DISTINCT FROM ROW(${newValues})
      RETURNING source.line`;
    await recordChanges(run, 'changed', updateSql, values);
  }
  const fields = [...keyFields, ...nullableKeyFields, ...valueFields].filter(
    (field) => !generatedFields.includes(field),
  );
  const insertedValues = fields.map((field) => `coalesce(${field}, ${getDefaultSql(field) ?? 'NULL'})`);
  const { rowCount } = await run.client.query(
    `WITH new_rows AS (
      SELECT * FROM (${sourceSql}) source WHERE NOT EXISTS (SELECT FROM ${table} stored WHERE ${keyCondition})
    ), inserted AS (
      INSERT INTO ${table} (${fields.join(', ')}) SELECT ${insertedValues.join(', ')} FROM new_rows ORDER BY line
    )
    INSERT INTO row_changes SELECT line, ${!target.isDetail} FROM new_rows`,
    values,
  );
  await analyzeGrownTable(run, target, rowCount ?? 0);
}

/** Counts the staged rows that were recorded as added or changed. */
export async function countChanges(
  { client }: ImportRun,
  removedCount: number | null = 0,
): Promise<ChangeCounts> {
  const { rows } = await client.query<{ addedCount: number; writtenCount: number; rowCount: number }>(`
    SELECT count(DISTINCT line) FILTER (WHERE is_added)::integer AS "addedCount",
      count(DISTINCT line)::integer AS "writtenCount", (SELECT count(*) FROM staged_rows)::integer AS "rowCount"
    FROM row_changes`);
  const { addedCount = 0, writtenCount = 0, rowCount = 0 } = rows[0] ?? {};
  return {
    addedCount,
    changedCount: writtenCount - addedCount,
    unchangedCount: rowCount - writtenCount,
    removedCount: removedCount ?? 0,
  };
}
