import { productKindSchema } from '@coilside/domain';
import { refreshCompressorIndex } from '../../models/compressorIndex';
import { parseUpc } from '../parsers/codes';
import { createKeywordParser } from '../parsers/keywords';
import { createTextParser, parseCode } from '../parsers/text';
import { createClientDatabase } from '../staging/clientDatabase';
import { rejectRows } from '../staging/invalidRows';
import { countChanges, mergeRows } from '../staging/mergeRows';
import { TOTAL_LABEL, TOTAL_ROW_MESSAGE } from '../staging/rowEncoder';
import { alignWithStoredCodes } from '../staging/storedCodes';
import type { CellParser, Importer, ImportRun } from '../types';
import { createMoneyColumn, createTextColumn, WITHDRAWN_COLUMN } from './sharedColumns';
import { resolveSuccessors, writeSuccessors } from './supersession';

const SPEC_PREFIX = 'spec:';
/** Above this, rebuilding the whole cross-reference index costs less than listing the changed ids. */
const MAX_REFRESHED_ID_COUNT = 20_000;

const parseCategoryText = createTextParser(100);
const parseCategory: CellParser<string | null> = (...cell) =>
  parseCategoryText(...cell)
    .normalize('NFKC')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu)
    ?.join('_') ?? null;

/** A stored product keeps its description, and a new one needs one. */
async function rejectUndescribedProducts({ client, addWarning }: ImportRun): Promise<void> {
  const rowsSql = `staged_rows staged
    WHERE description IS NULL AND NOT EXISTS (SELECT FROM products WHERE part_no = staged.part_no)`;
  const totals = await client.query<{ line: number }>(
    `DELETE FROM ${rowsSql} AND part_no ~* $1 RETURNING line`,
    [TOTAL_LABEL.source],
  );
  for (const { line } of totals.rows) addWarning({ line, message: TOTAL_ROW_MESSAGE });
  await rejectRows(
    client,
    `SELECT line, 'part_no', part_no, 'is not in the catalog, and a new product needs a description' FROM ${rowsSql}`,
  );
}

function writeProducts(run: ImportRun): Promise<void> {
  const specColumns = run.columns.filter((column) => column.name.startsWith(SPEC_PREFIX));
  const specNames = specColumns.map((column) => column.name.slice(SPEC_PREFIX.length));
  return mergeRows(run, {
    table: 'products',
    keyFields: ['part_no'],
    valueFields: [
      'kind',
      'brand',
      'description',
      'mfg_part_no',
      'upc',
      'list_price_cents',
      'category',
      'specs',
      'discontinued',
    ],
    // A product with compressor data stays a compressor, and keeps its brand unless the file gives one.
    // A stored spec stays unless the file has its column, in any letter case.
    sourceSql: `
      SELECT line, part_no, staged.mfg_part_no, staged.upc, staged.list_price_cents, staged.category,
        staged.discontinued, coalesce(staged.description, products.description) AS description,
        CASE WHEN compressors.product_id IS NULL THEN staged.kind ELSE 'compressor' END AS kind,
        CASE WHEN compressors.product_id IS NULL OR staged.brand <> '' THEN staged.brand ELSE products.brand END AS brand,
        coalesce(products.specs - ARRAY(
          SELECT name FROM jsonb_object_keys(products.specs) AS name WHERE lower(name) = ANY($2)), '{}')
        || jsonb_strip_nulls(jsonb_object($1, ARRAY[${specColumns.map((column) => column.field).join(', ')}]::text[])) AS specs
      FROM staged_rows staged LEFT JOIN products USING (part_no)
      LEFT JOIN compressors ON compressors.product_id = products.id`,
    values: [specNames, specNames.map((name) => name.toLowerCase())],
  });
}

/** A plain part can be a compressor too, which the index finds by its part number. */
async function refreshChangedCompressors({ client }: ImportRun): Promise<void> {
  const { rows } = await client.query<{ id: string }>(
    'SELECT id FROM staged_rows JOIN products USING (part_no) WHERE line IN (SELECT line FROM row_changes) LIMIT $1',
    [MAX_REFRESHED_ID_COUNT + 1],
  );
  const productIds = rows.length > MAX_REFRESHED_ID_COUNT ? undefined : rows.map((row) => row.id);
  await refreshCompressorIndex(createClientDatabase(client), productIds);
}

export const productsImporter: Importer = {
  columns: {
    part_no: { type: 'text', parse: parseCode },
    kind: {
      type: 'text',
      parse: createKeywordParser(productKindSchema.options, {
        part: ['parts'],
        model: ['models', 'equipment'],
        compressor: ['compressors'],
      }),
      optional: true,
      defaultSql: "'part'",
    },
    brand: { ...createTextColumn(100), optional: true, emptyValue: '' },
    description: { ...createTextColumn(1000), optional: true, requiredForNewRows: true },
    mfg_part_no: { type: 'text', parse: parseCode, optional: true },
    upc: { type: 'text', parse: parseUpc, optional: true },
    list_price: { ...createMoneyColumn('list_price_cents'), optional: true },
    category: { type: 'text', parse: parseCategory, optional: true },
    superseded_by: { type: 'text', parse: parseCode, optional: true },
    discontinued: WITHDRAWN_COLUMN,
  },
  createExtraColumn(header) {
    const specName = /^spec ?: ?(\S.*)$/i.exec(
      header
        .normalize('NFC')
        .replace(/[\s\p{Control}]+/gu, ' ')
        .trim(),
    )?.[1];
    if (!specName) return undefined;
    return { ...createTextColumn(500), optional: true, name: SPEC_PREFIX + specName };
  },
  key: { part_no: 'upper(part_no)' },
  tables: ['products'],
  prepareRows: (run) => alignWithStoredCodes(run, { table: 'products', column: 'part_no' }),
  async validateRows(run) {
    await rejectUndescribedProducts(run);
    await resolveSuccessors(run);
  },
  async writeRows(run) {
    await writeProducts(run);
    await writeSuccessors(run);
    await refreshChangedCompressors(run);
    return countChanges(run);
  },
};
