import { MAX_CLOSURE_NAME_LENGTH } from '@coilside/domain';
import { parseCalendarDate } from '../parsers/dates';
import { parseHours } from '../parsers/hours';
import { deleteMarkedRows } from '../staging/linkRows';
import { countChanges, mergeRows } from '../staging/mergeRows';
import type { Importer } from '../types';
import { createTextColumn, FLAG_COLUMN, STORE_COLUMN } from './sharedColumns';

const CLOSURE_TARGET = { table: 'store_closures', keyFields: ['date'], nullableKeyFields: ['store_id'] };

export const closuresImporter: Importer = {
  columns: {
    date: { type: 'date', parse: parseCalendarDate },
    store_code: { ...STORE_COLUMN, optional: true },
    name: { ...createTextColumn(MAX_CLOSURE_NAME_LENGTH), optional: true },
    hours: { type: 'text', parse: parseHours, optional: true },
    remove: FLAG_COLUMN,
  },
  key: { date: 'date', store_code: 'store_id' },
  references: ['stores'],
  tables: ['store_closures'],
  async writeRows(run) {
    const removedCount = await deleteMarkedRows(run, CLOSURE_TARGET);
    await mergeRows(run, {
      ...CLOSURE_TARGET,
      valueFields: ['name', 'hours'],
      sourceSql: `
        SELECT line, date, store_id, name,
          CASE WHEN hours IS NOT NULL THEN jsonb_build_object('open', left(hours, 5), 'close', right(hours, 5)) END
            AS hours
        FROM staged_rows`,
    });
    return countChanges(run, removedCount);
  },
};
