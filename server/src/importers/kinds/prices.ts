import { writeLinkRows } from '../staging/linkRows';
import { createReferenceParser } from '../staging/references';
import type { Importer } from '../types';
import { createMoneyColumn, createProductColumn, FLAG_COLUMN } from './sharedColumns';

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
  writeRows: (run) =>
    writeLinkRows(run, {
      table: 'account_prices',
      keyFields: ['account_id', 'product_id'],
      valueFields: ['price_cents'],
    }),
};
