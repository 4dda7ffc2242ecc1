import { parseEmail } from '../parsers/text';
import { countChanges, mergeRows } from '../staging/mergeRows';
import type { Importer, ImportRun } from '../types';
import { STORE_COLUMN } from './sharedColumns';

/** Such a row is no error, so that a scheduled import of an unchanged file keeps working. */
async function dropRevokedRows({ client, addWarning }: ImportRun): Promise<void> {
  const { rows } = await client.query<{ line: number; email: string }>(
    'DELETE FROM staged_rows WHERE email IN (SELECT email FROM staff_revocations) RETURNING line, email',
  );
  for (const { line, email } of rows) {
    addWarning({
      code: 'staff_revoked',
      line,
      column: 'email',
      value: email,
      message: 'is revoked, and was ignored',
    });
  }
}

export const staffImporter: Importer = {
  columns: { email: { type: 'text', parse: parseEmail }, store_code: STORE_COLUMN },
  key: { email: 'email' },
  references: ['stores'],
  tables: ['staff_members'],
  async writeRows(run) {
    await dropRevokedRows(run);
    await mergeRows(run, { table: 'staff_members', keyFields: ['email'], valueFields: ['store_id'] });
    return countChanges(run);
  },
};
