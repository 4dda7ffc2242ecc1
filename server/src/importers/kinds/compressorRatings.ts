import { difference } from 'es-toolkit';
import { rejectRows } from '../staging/invalidRows';
import { buildKeyCondition, hasField, mergeRows, type MergeTarget } from '../staging/mergeRows';
import type { ImportRun } from '../types';

export const RATING_KEY_FIELDS = ['refrigerant', 'application', 'evaporating_temp_f', 'condensing_temp_f'];
export const RATING_VALUE_FIELDS = ['capacity_btuh', 'data_source'];

const SOURCE_SQL =
  'SELECT staged_rows.*, products.id AS product_id FROM staged_rows JOIN products USING (part_no)';

/** A stored rating is recognized by the key columns that the file has, so an absent one keeps its values. */
function createRatingTarget(run: ImportRun): MergeTarget {
  return {
    table: 'compressor_ratings',
    keyFields: ['product_id'],
    nullableKeyFields: RATING_KEY_FIELDS.filter((field) => hasField(run, field)),
    valueFields: RATING_VALUE_FIELDS,
    sourceSql: SOURCE_SQL,
  };
}

/** Rejects a capacity that would overwrite those of several rating conditions. */
export async function rejectAmbiguousRatings(run: ImportRun): Promise<void> {
  const target = createRatingTarget(run);
  const absentFields = difference(RATING_KEY_FIELDS, target.nullableKeyFields ?? []);
  if (absentFields.length === 0 || !hasField(run, 'capacity_btuh')) return;
  await rejectRows(
    run.client,
    `SELECT line, 'refrigerant', refrigerant, $1::text FROM (${SOURCE_SQL}) source
    WHERE (SELECT count(*) FROM compressor_ratings stored WHERE ${buildKeyCondition(target)}) > 1`,
    [`matches several stored ratings; add the columns that tell them apart: ${absentFields.join(', ')}`],
  );
}

/** Makes the staged ratings the only ones of each part that has no skipped row. Returns the number deleted. */
export async function replaceRatings(run: ImportRun): Promise<number | null> {
  const target = createRatingTarget(run);
  const { rowCount } = await run.client.query(`
    DELETE FROM compressor_ratings stored USING products
    WHERE products.id = stored.product_id AND part_no IN (SELECT part_no FROM staged_rows)
      AND NOT EXISTS (SELECT FROM invalid_rows WHERE normalize_key(part_no) = products.part_key)
      AND NOT EXISTS (SELECT FROM (${SOURCE_SQL}) source WHERE ${buildKeyCondition(target)})`);
  await mergeRows(run, target);
  return rowCount;
}
