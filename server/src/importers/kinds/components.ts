import { createNumberParser } from '../parsers/numbers';
import { rejectRows } from '../staging/invalidRows';
import { writeLinkRows } from '../staging/linkRows';
import type { Importer } from '../types';
import { createProductColumn, createTextColumn, FLAG_COLUMN } from './sharedColumns';

export const componentsImporter: Importer = {
  columns: {
    model_no: createProductColumn('model_id'),
    part_no: createProductColumn('part_id'),
    position: { ...createTextColumn(100), optional: true, emptyValue: '' },
    qty_per_unit: { type: 'integer', parse: createNumberParser({ min: 1, max: 9999, integer: true }) },
    remove: FLAG_COLUMN,
  },
  key: { model_no: 'model_id', part_no: 'part_id', position: 'position' },
  references: ['products'],
  tables: ['model_components'],
  validateRows: ({ client }) =>
    rejectRows(
      client,
      `SELECT line, 'model_no', part_no,
        CASE WHEN kind = 'model' THEN 'cannot be its own component' ELSE 'is a ' || kind || ' in the catalog, not a model' END
      FROM staged_rows JOIN products ON id = model_id WHERE (kind <> 'model' OR model_id = part_id) AND NOT remove`,
    ),
  writeRows: (run) =>
    writeLinkRows(run, {
      table: 'model_components',
      keyFields: ['model_id', 'part_id', 'position'],
      valueFields: ['qty_per_unit'],
    }),
};
