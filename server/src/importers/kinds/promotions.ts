import { CellError } from '../errors';
import { MAX_IMAGE_BYTES } from '../limits';
import { parseCalendarDate } from '../parsers/dates';
import { createNumberParser } from '../parsers/numbers';
import { parseCode } from '../parsers/text';
import { copyAttachments, inspectAttachments, parseRelativePath } from '../staging/attachments';
import { rejectRows } from '../staging/invalidRows';
import { countChanges, hasField, mergeRows, recordChanges } from '../staging/mergeRows';
import { createReferenceListParser } from '../staging/references';
import { alignWithStoredCodes } from '../staging/storedCodes';
import type { CellParser, Importer, ImportRun } from '../types';
import { createTextColumn, WITHDRAWN_COLUMN } from './sharedColumns';

const parsePercent = createNumberParser({ min: 0, max: 100, unit: /%( off)?$/i });

/** A discount of 0 is none. */
const parseDiscount: CellParser<string | null> = (...cell) => {
  const percent = parsePercent(...cell);
  if (percent > 0 && percent < 1) throw new CellError('must be at least 1; write 15 for 15% off');
  return percent === 0 ? null : percent.toFixed(3);
};

async function replaceProducts(run: ImportRun): Promise<void> {
  const listedSql = `SELECT line, unnest(product_ids) AS product_id, id AS promotion_id
    FROM staged_rows JOIN promotions USING (code)`;
  await recordChanges(
    run,
    'changed',
    `DELETE FROM promotion_products stored USING staged_rows JOIN promotions USING (code)
    WHERE promotion_id = promotions.id AND NOT EXISTS (
      SELECT FROM (${listedSql}) listed
      WHERE (listed.promotion_id, listed.product_id) = (stored.promotion_id, stored.product_id))
    RETURNING line`,
  );
  await mergeRows(run, {
    table: 'promotion_products',
    keyFields: ['product_id', 'promotion_id'],
    valueFields: [],
    sourceSql: listedSql,
    isDetail: true,
  });
}

async function warnOfUnusedDiscounts({ client, addWarning }: ImportRun): Promise<void> {
  const { rows } = await client.query<{ line: number }>(`
    SELECT line FROM staged_rows JOIN promotions USING (code)
    WHERE promotions.discount_percent IS NOT NULL
      AND NOT EXISTS (SELECT FROM promotion_products WHERE promotion_id = promotions.id)
    ORDER BY line`);
  for (const { line } of rows) {
    addWarning({ line, message: 'has a discount_percent but no part_nos, so it changes no price' });
  }
}

export const promotionsImporter: Importer = {
  columns: {
    promotion_code: { field: 'code', type: 'text', parse: parseCode },
    title: createTextColumn(200),
    body: { type: 'text', parse: (text) => text },
    image_path: { type: 'text', parse: parseRelativePath, optional: true },
    store_codes: {
      field: 'store_ids',
      type: 'bigint[]',
      parse: createReferenceListParser('stores'),
      optional: true,
      emptyValue: '{}',
      displaySql: "(SELECT string_agg(code, '; ') FROM stores WHERE id = ANY(store_ids))",
    },
    valid_from: { type: 'date', parse: parseCalendarDate },
    valid_to: { type: 'date', parse: parseCalendarDate },
    part_nos: {
      field: 'product_ids',
      type: 'bigint[]',
      parse: createReferenceListParser('products'),
      optional: true,
      emptyValue: '{}',
      displaySql: "(SELECT string_agg(part_no, '; ') FROM products WHERE id = ANY(product_ids))",
    },
    discount_percent: { type: 'numeric', parse: parseDiscount, optional: true },
    withdrawn: WITHDRAWN_COLUMN,
  },
  key: { promotion_code: 'upper(code)' },
  references: ['stores', 'products'],
  tables: ['promotions', 'promotion_products'],
  prepareRows: (run) =>
    alignWithStoredCodes(run, { table: 'promotions', column: 'promotion_code', field: 'code' }),
  async validateRows(run) {
    await rejectRows(
      run.client,
      `SELECT line, 'valid_to', valid_to, 'must not be before valid_from, ' || valid_from
      FROM staged_rows WHERE valid_to < valid_from`,
    );
    await inspectAttachments(run, {
      column: 'image_path',
      field: 'image_path',
      extensions: ['png', 'jpg', 'webp'],
      maxBytes: MAX_IMAGE_BYTES,
    });
  },
  async writeRows(run) {
    const imageFields = hasField(run, 'image_path') ? ['image_file_name'] : [];
    await mergeRows(run, {
      table: 'promotions',
      keyFields: ['code'],
      valueFields: [
        'title',
        'body',
        'store_ids',
        'valid_from',
        'valid_to',
        'discount_percent',
        'withdrawn',
        ...imageFields,
      ],
      sourceSql: 'SELECT *, file_name AS image_file_name FROM staged_rows LEFT JOIN attachments USING (line)',
    });
    if (hasField(run, 'product_ids')) await replaceProducts(run);
    await warnOfUnusedDiscounts(run);
    await copyAttachments(run);
    return countChanges(run);
  },
};
