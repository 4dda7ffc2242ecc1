import { formatCount } from '@coilside/domain';
import { writeLinkRows } from '../staging/linkRows';
import { createReferenceParser } from '../staging/references';
import type { Importer, ImportRun } from '../types';
import { createMoneyColumn, createProductColumn, FLAG_COLUMN } from './sharedColumns';

/**
 * An export omits an account once its last price ends, so `replace` also covers the accounts that the file lacks.
 * A file that lacks most accounts with prices is probably the price list of a few, and needs `force` for that.
 */
async function coversAllAccounts({ client, options, addWarning }: ImportRun): Promise<boolean> {
  if (!options.replace || options.partial) return false;
  const { rows } = await client.query<{ accountCount: number; unlistedCount: number }>(`
    SELECT count(*)::integer AS "accountCount",
      count(*) FILTER (WHERE account_id NOT IN (SELECT DISTINCT account_id FROM staged_rows))::integer AS "unlistedCount"
    FROM (SELECT DISTINCT account_id FROM account_prices) priced_accounts`);
  const { accountCount = 0, unlistedCount = 0 } = rows[0] ?? {};
  if (options.force || unlistedCount <= accountCount / 2) return true;
  addWarning({
    code: 'unlisted_accounts_kept',
    message: `The file lacks ${unlistedCount.toLocaleString('en-US')} of ${formatCount(accountCount, 'account')} with prices, so those prices were kept.`,
  });
  return false;
}

export const pricesImporter: Importer = {
  columns: {
    account_no: { field: 'account_id', type: 'bigint', parse: createReferenceParser('accounts') },
    part_no: createProductColumn('product_id'),
    price: createMoneyColumn('price_cents'),
    remove: FLAG_COLUMN,
  },
  key: { account_no: 'account_id', part_no: 'product_id' },
  references: ['accounts', 'products'],
  tables: ['account_prices'],
  writeRows: async (run) =>
    writeLinkRows(run, {
      table: 'account_prices',
      keyFields: ['account_id', 'product_id'],
      valueFields: ['price_cents'],
      coversAllParents: await coversAllAccounts(run),
    }),
};
