import { aliasTypeSchema, normalizeGtin } from '@coilside/domain';
import { refreshCompressorIndex } from '../../models/compressorIndex';
import { selectQueuedProductIds } from '../../models/searchIndex';
import { createKeywordParser } from '../parsers/keywords';
import { parseCode } from '../parsers/text';
import { createClientDatabase } from '../staging/clientDatabase';
import { writeLinkRows } from '../staging/linkRows';
import type { Importer, ImportRun } from '../types';
import { createProductColumn, FLAG_COLUMN } from './sharedColumns';

const ALIAS_KEY_SQL = 'normalize_key(alias)';
const UPC_LENGTH = 12;

/** A spreadsheet drops the leading zeros of a UPC, and a scan would then not find it. */
async function restoreLeadingZeros({ client, addWarning }: ImportRun): Promise<void> {
  const { rows } = await client.query<{ line: number; alias: string }>(
    String.raw`SELECT line, alias FROM staged_rows WHERE type = 'barcode' AND alias ~ '^\d{9,11}$' ORDER BY line`,
  );
  const shortenedRows = rows.filter(({ alias }) => normalizeGtin(alias.padStart(UPC_LENGTH, '0')));
  for (const { line, alias } of shortenedRows) {
    const message = `had lost its leading zeros, and was stored as ${alias.padStart(UPC_LENGTH, '0')}`;
    addWarning({ line, column: 'alias', value: alias, message });
  }
  await client.query(
    `UPDATE staged_rows SET alias = lpad(alias, ${UPC_LENGTH}, '0') WHERE line IN (SELECT unnest($1::integer[]))`,
    [shortenedRows.map(({ line }) => line)],
  );
}

export const aliasesImporter: Importer = {
  columns: {
    part_no: createProductColumn('product_id'),
    alias: { type: 'text', parse: parseCode },
    type: {
      type: 'text',
      parse: createKeywordParser(aliasTypeSchema.options, {
        manufacturer: ['mfg', 'mfr', 'mpn'],
        barcode: ['upc', 'ean', 'gtin'],
      }),
      optional: true,
    },
    remove: FLAG_COLUMN,
  },
  key: { part_no: 'product_id', alias: ALIAS_KEY_SQL },
  references: ['products'],
  tables: ['product_aliases'],
  prepareRows: restoreLeadingZeros,
  async writeRows(run) {
    const changes = await writeLinkRows(run, {
      table: 'product_aliases',
      keyFields: ['product_id', 'alias_key'],
      generatedKeys: { alias_key: ALIAS_KEY_SQL },
      valueFields: ['alias', 'type'],
    });
    const database = createClientDatabase(run.client);
    await refreshCompressorIndex(database, await selectQueuedProductIds(database));
    return changes;
  },
};
