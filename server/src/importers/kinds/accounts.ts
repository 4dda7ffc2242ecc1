import { createNumberParser } from '../parsers/numbers';
import { parseAccountNo, parseEmail } from '../parsers/text';
import { buildParentRowsSql, rejectParentConflicts } from '../staging/duplicates';
import { countChanges, hasField, mergeRows } from '../staging/mergeRows';
import { alignWithStoredCodes } from '../staging/storedCodes';
import type { Importer, ImportRun } from '../types';
import { createTextColumn, WITHDRAWN_COLUMN } from './sharedColumns';

const ACCOUNT_FIELDS = ['name', 'discount_percent', 'closed'];

/** Makes the listed contacts the only ones of their accounts, and returns the number that it removed. */
async function replaceContacts(run: ImportRun): Promise<number | null> {
  // A skipped row keeps the contact that it names, also in an invalid cell such as "ann@a.com; bob@a.com".
  const { rowCount } = await run.client.query(`
    DELETE FROM account_contacts stored USING accounts
    WHERE accounts.id = account_id AND account_no IN (SELECT account_no FROM staged_rows)
      AND NOT EXISTS (SELECT FROM staged_rows WHERE account_no = accounts.account_no AND email = stored.email)
      AND NOT EXISTS (SELECT FROM invalid_rows WHERE ltrim(account_no, '0') = ltrim(accounts.account_no, '0')
        AND (email = stored.email OR stored.email = ANY(regexp_split_to_array(lower(problems), '[\\s",;<>]'))))`);
  await mergeRows(run, {
    table: 'account_contacts',
    keyFields: ['email', 'account_id'],
    valueFields: [],
    sourceSql: `SELECT line, email, id AS account_id FROM staged_rows JOIN accounts USING (account_no)
      WHERE email IS NOT NULL`,
  });
  return rowCount;
}

export const accountsImporter: Importer = {
  columns: {
    account_no: { type: 'text', parse: parseAccountNo },
    name: createTextColumn(200),
    contact_email: { field: 'email', type: 'text', parse: parseEmail, optional: true },
    discount_percent: {
      type: 'numeric',
      parse: createNumberParser({ min: 0, max: 100, unit: /%$/ }),
      optional: true,
    },
    // Staged as text, because the rows of an account are combined with max(), which takes no boolean.
    closed: { ...WITHDRAWN_COLUMN, type: 'text' },
  },
  key: { account_no: 'account_no', contact_email: 'email' },
  tables: ['accounts', 'account_contacts'],
  prepareRows: (run) => alignWithStoredCodes(run, { table: 'accounts', column: 'account_no' }),
  validateRows: (run) => rejectParentConflicts(run, 'account_no', ACCOUNT_FIELDS),
  async writeRows(run) {
    await mergeRows(run, {
      table: 'accounts',
      keyFields: ['account_no'],
      valueFields: ACCOUNT_FIELDS,
      // Empty cells mean a discount of 0. An account with a skipped row, which may hold the discount, keeps its own.
      sourceSql: `
        SELECT line, account_no, staged.name, staged.closed::boolean, coalesce(
          round(staged.discount_percent, 3), CASE WHEN has_skipped_rows THEN accounts.discount_percent END, 0
        ) AS discount_percent
        FROM (${buildParentRowsSql('account_no', ACCOUNT_FIELDS)}) staged LEFT JOIN accounts USING (account_no)`,
    });
    return countChanges(run, hasField(run, 'email') ? await replaceContacts(run) : 0);
  },
};
