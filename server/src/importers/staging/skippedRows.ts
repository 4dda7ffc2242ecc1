import type { ImportRun } from '../types';

/**
 * Fills `skipped_rows` with what the invalid rows may mean, so that a writer can keep the stored rows that they
 * stand for. A row with the unknown part number `123` appears with the id of `00123`, and one with a new part
 * number does not appear. A null field could be any value. Returns the number of rows.
 */
export async function resolveSkippedRows({ client, columns }: ImportRun): Promise<number> {
  const idFields = columns.filter((column) => column.type === 'bigint').map((column) => column.field);
  const selectList = columns.map(({ field }) =>
    idFields.includes(field) ? `candidate_${field}::bigint AS ${field}` : field,
  );
  const candidateJoins = idFields.map(
    (field) => `CROSS JOIN jsonb_array_elements_text(
      coalesce(candidate_ids -> '${field}', jsonb_build_array(${field}))) AS candidate_${field}`,
  );
  const { rowCount } = await client.query(`
    CREATE TEMP TABLE skipped_rows ON COMMIT DROP AS
    SELECT problems, ${selectList.join(', ')} FROM invalid_rows ${candidateJoins.join(' ')}`);
  await client.query('ANALYZE skipped_rows');
  return rowCount ?? 0;
}
