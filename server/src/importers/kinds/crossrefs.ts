import { parseCode } from '../parsers/text';
import { writeLinkRows } from '../staging/linkRows';
import type { Importer } from '../types';
import { createProductColumn, createTextColumn, DATA_SOURCE_COLUMN, FLAG_COLUMN } from './sharedColumns';

const SOURCE_KEY_SQL = 'normalize_key(source_model)';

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
  writeRows: (run) =>
    writeLinkRows(run, {
      table: 'cross_references',
      keyFields: ['source_key', 'replacement_id'],
      generatedKeys: { source_key: SOURCE_KEY_SQL },
      valueFields: ['source_model', 'match_notes', 'data_source'],
    }),
};
