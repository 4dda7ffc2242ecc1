import { parseEmail } from '../parsers/text';
import { countChanges, mergeRows } from '../staging/mergeRows';
import type { Importer } from '../types';
import { STORE_COLUMN } from './sharedColumns';

export const staffImporter: Importer = {
  columns: { email: { type: 'text', parse: parseEmail }, store_code: STORE_COLUMN },
  key: { email: 'email' },
  references: ['stores'],
  tables: ['staff_members'],
  async writeRows(run) {
    await mergeRows(run, { table: 'staff_members', keyFields: ['email'], valueFields: ['store_id'] });
    return countChanges(run);
  },
};
