import { difference } from 'es-toolkit';
import { refreshCompressorIndex } from '../../models/compressorIndex';
import { createClientDatabase } from '../staging/clientDatabase';
import { buildParentRowsSql, rejectParentConflicts } from '../staging/duplicates';
import { countChanges, mergeRows, recordChanges } from '../staging/mergeRows';
import { alignWithStoredCodes } from '../staging/storedCodes';
import type { Importer, ImportRun } from '../types';
import { rejectEquipmentModels, rejectModelContradictions } from './compressorChecks';
import { COMPRESSOR_COLUMNS } from './compressorColumns';
import {
  RATING_KEY_FIELDS,
  RATING_VALUE_FIELDS,
  rejectAmbiguousRatings,
  replaceRatings,
} from './compressorRatings';

/** The fields of `compressors`, which every rating row of a part repeats. */
const COMPRESSOR_FIELDS = difference(
  Object.entries(COMPRESSOR_COLUMNS).map(([name, column]) => column.field ?? name),
  ['part_no', 'brand', ...RATING_KEY_FIELDS, ...RATING_VALUE_FIELDS],
);
/** A smaller file is faster with index lookups than with a scan of the catalog. */
const MIN_HASH_JOIN_ROW_COUNT = 1000;
const PARTS_SQL = buildParentRowsSql('part_no', ['brand', ...COMPRESSOR_FIELDS]);

/** Describes the row of `products`: "Scroll compressor ZP31K5E-PFV, R-410A, 208-230 V, 1-phase". */
const DESCRIPTION_SQL = `(
  SELECT concat_ws(', ',
    coalesce(upper(left(type, 1)) || replace(substr(type, 2), '_', '-') || ' compressor ', 'Compressor ') || model,
    (SELECT string_agg(DISTINCT refrigerant, ' / ') FROM compressor_ratings WHERE product_id = products.id),
    voltage || ' V', phase || '-phase')
  FROM compressors WHERE product_id = products.id)`;

/** Gives all rows of a part one spelling: that of the stored product that it means, else that of its first row. */
async function unifyPartNumbers(run: ImportRun): Promise<void> {
  await alignWithStoredCodes(run, { table: 'products', column: 'part_no' });
  await run.client.query(`
    UPDATE staged_rows SET part_no = spelling FROM (
      SELECT line, coalesce(
        (SELECT min(part_no) FROM products WHERE part_key = normalize_key(staged_rows.part_no) HAVING count(*) = 1),
        first_value(part_no) OVER (PARTITION BY upper(part_no) ORDER BY line)) AS spelling
      FROM staged_rows
    ) spellings WHERE spellings.line = staged_rows.line AND part_no <> spelling`);
}

async function writeProducts(run: ImportRun): Promise<void> {
  await recordChanges(
    run,
    'changed',
    `UPDATE products SET kind = 'compressor', brand = parts.brand FROM (${PARTS_SQL}) parts
    WHERE products.part_no = parts.part_no AND (kind <> 'compressor' OR products.brand <> parts.brand) RETURNING line`,
  );
  await run.client.query(`
    INSERT INTO products (kind, part_no, brand, description)
    SELECT 'compressor', part_no, brand, '' FROM (${PARTS_SQL}) parts
    WHERE NOT EXISTS (SELECT FROM products WHERE part_no = parts.part_no) ORDER BY line`);
}

export const compressorsImporter: Importer = {
  columns: COMPRESSOR_COLUMNS,
  key: Object.fromEntries(['part_no', ...RATING_KEY_FIELDS].map((field) => [field, field])),
  tables: ['products', 'compressors', 'compressor_ratings'],
  prepareRows: unifyPartNumbers,
  async validateRows(run) {
    await rejectEquipmentModels(run);
    await rejectModelContradictions(run);
    await rejectAmbiguousRatings(run);
    await rejectParentConflicts(run, 'part_no', ['brand', ...COMPRESSOR_FIELDS]);
  },
  async writeRows(run) {
    // The statements below join rows that have no statistics yet, for which the planner picks quadratic nested loops.
    await run.client.query(
      `SELECT set_config('enable_nestloop', (count(*) < $1)::text, true) FROM staged_rows`,
      [MIN_HASH_JOIN_ROW_COUNT],
    );
    await writeProducts(run);
    // A generated description follows the data; one from a products file is never replaced.
    await run.client.query(`
      CREATE TEMP TABLE described_products ON COMMIT DROP AS SELECT id FROM products
      WHERE kind = 'compressor' AND part_no IN (SELECT part_no FROM staged_rows)
        AND (description = '' OR description = ${DESCRIPTION_SQL})`);
    await mergeRows(run, {
      table: 'compressors',
      keyFields: ['product_id'],
      valueFields: COMPRESSOR_FIELDS,
      isIncompleteSql: 'has_skipped_rows',
      sourceSql: `SELECT parts.*, products.id AS product_id FROM (${PARTS_SQL}) parts JOIN products USING (part_no)`,
    });
    const removedCount = await replaceRatings(run);
    await run.client.query(`
      UPDATE products SET description = ${DESCRIPTION_SQL}
      WHERE id = ANY(ARRAY(TABLE described_products)) AND description <> ${DESCRIPTION_SQL}`);
    const { rows } = await run.client.query<{ id: string }>(
      `SELECT DISTINCT id FROM staged_rows JOIN products USING (part_no)
      ${removedCount ? '' : 'WHERE line IN (SELECT line FROM row_changes)'}`,
    );
    await run.client.query('SET LOCAL enable_nestloop TO DEFAULT');
    await refreshCompressorIndex(
      createClientDatabase(run.client),
      rows.map((row) => row.id),
    );
    return countChanges(run, removedCount);
  },
};
