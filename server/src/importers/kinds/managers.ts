import { parseEmail } from '../parsers/text';
import { countChanges, mergeRows } from '../staging/mergeRows';
import type { Importer } from '../types';

/** It only adds, so no file can remove the last manager. */
export const managersImporter: Importer = {
  columns: { email: { type: 'text', parse: parseEmail } },
  key: { email: 'email' },
  tables: ['managers'],
  async writeRows(run) {
    await mergeRows(run, { table: 'managers', keyFields: ['email'], valueFields: [] });
    return countChanges(run);
  },
};
