import { selectFailingListedPairs } from '../../models/crossReferences';
import { parseCode } from '../parsers/text';
import { createClientDatabase } from '../staging/clientDatabase';
import { writeLinkRows } from '../staging/linkRows';
import type { Importer, ImportRun } from '../types';
import { createProductColumn, createTextColumn, DATA_SOURCE_COLUMN, FLAG_COLUMN } from './sharedColumns';

const SOURCE_KEY_SQL = 'normalize_key(source_model)';

/** Such a pair is still stored: a lookup applies the same exclusions, and shows it as ruled out. */
async function reportFailingPairs({ client, addWarning }: ImportRun): Promise<void> {
  const { rows } = await client.query<{ line: number; sourceModel: string; partNo: string }>(`
    SELECT line, source_model AS "sourceModel", part_no AS "partNo"
    FROM staged_rows JOIN products ON id = replacement_id WHERE NOT remove ORDER BY line`);
  for (const { line, sourceModel, partNo, reasons } of await selectFailingListedPairs(
    createClientDatabase(client),
    rows,
  )) {
    addWarning({
      line,
      column: 'part_no',
      value: partNo,
      message: `will not be offered for ${sourceModel}: ${reasons.join('; ')}`,
    });
  }
}

export const crossrefsImporter: Importer = {
  columns: {
    source_model: { type: 'text', parse: parseCode },
    part_no: createProductColumn('replacement_id'),
    match_notes: { ...createTextColumn(1000), optional: true, emptyValue: '' },
    data_source: DATA_SOURCE_COLUMN,
    remove: FLAG_COLUMN,
  },
  key: { source_model: SOURCE_KEY_SQL, part_no: 'replacement_id' },
  references: ['products'],
  tables: ['cross_references'],
  validateRows: reportFailingPairs,
  writeRows: (run) =>
    writeLinkRows(run, {
      table: 'cross_references',
      keyFields: ['source_key', 'replacement_id'],
      generatedKeys: { source_key: SOURCE_KEY_SQL },
      valueFields: ['source_model', 'match_notes', 'data_source'],
    }),
};
