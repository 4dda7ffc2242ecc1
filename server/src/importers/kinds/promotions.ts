import { MAX_IMAGE_BYTES } from '../limits';
import { parseCalendarDate } from '../parsers/dates';
import { parseCode } from '../parsers/text';
import { copyAttachments, inspectAttachments, parseRelativePath } from '../staging/attachments';
import { rejectRows } from '../staging/invalidRows';
import { countChanges, hasField, mergeRows } from '../staging/mergeRows';
import { createReferenceListParser } from '../staging/references';
import { alignWithStoredCodes } from '../staging/storedCodes';
import type { Importer } from '../types';
import { createTextColumn, WITHDRAWN_COLUMN } from './sharedColumns';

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
    withdrawn: WITHDRAWN_COLUMN,
  },
  key: { promotion_code: 'upper(code)' },
  references: ['stores'],
  tables: ['promotions'],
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
      valueFields: ['title', 'body', 'store_ids', 'valid_from', 'valid_to', 'withdrawn', ...imageFields],
      sourceSql: 'SELECT *, file_name AS image_file_name FROM staged_rows LEFT JOIN attachments USING (line)',
    });
    await copyAttachments(run);
    return countChanges(run);
  },
};
