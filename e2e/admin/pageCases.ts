import { createSampleHistory } from '@coilside/dev/sampleData/createSampleHistory';
import { memoize } from 'es-toolkit';
import type { PageCase } from './pageStates';
import { createCheckedImport } from './uploads';

const createHistoryOnce = memoize(createSampleHistory);

function withSampleHistory(path: string): PageCase['path'] {
  return (backend) => createHistoryOnce(backend.context).then(() => path);
}

/** Every page of the admin. */
export const PAGE_CASES: PageCase[] = [
  {
    name: 'overview',
    path: withSampleHistory('/overview'),
    contentText: 'CF09K6E-PFV',
    emptyText: 'No stores yet',
  },
  { name: 'missed-searches', path: withSampleHistory('/overview/searches'), contentText: 'pookie' },
  {
    name: 'most-looked-up',
    path: withSampleHistory('/cross-reference'),
    contentText: 'To review',
    emptyText: 'No lookups yet',
  },
  {
    name: 'match-review',
    path: withSampleHistory('/cross-reference/review?model=ZR32K3-PFV'),
    contentText: 'Fits with changes',
    emptyText: 'No matches to show',
    dialogButtons: ['Add match'],
  },
  {
    name: 'match-decisions',
    async path(_backend, manager) {
      await manager.api.put('/admin/match-decisions', {
        sourceModel: 'ZP31K5E-PFV',
        partNo: 'APG031KAA',
        decision: 'blocked',
        reason: 'Early failures',
      });
      return '/cross-reference/decisions';
    },
    contentText: 'Early failures',
    emptyText: 'No decisions yet',
  },
  { name: 'catalog-products', path: '/catalog', contentText: 'List price', emptyText: 'No products yet' },
  {
    name: 'catalog-product',
    path: async (backend) => `/catalog/products/${await backend.getProductId('CAP-455R')}`,
    contentText: 'Details',
    emptyText: 'No aliases',
    dialogButtons: ['Add an alias', 'Discontinue'],
  },
  {
    name: 'catalog-synonyms',
    path: '/catalog/synonyms',
    contentText: 'Also finds',
    emptyText: 'No synonyms yet',
    dialogButtons: ['Add a synonym', /^Remove/],
  },
  {
    name: 'catalog-missing-facts',
    async path({ database }) {
      await database
        .insertInto('products')
        .values({ kind: 'compressor', partNo: 'COM-11873', description: 'Scroll compressor, 3 ton' })
        .execute();
      return '/catalog/compressors';
    },
    contentText: 'COM-11873',
    emptyText: 'No facts are missing',
  },
  {
    name: 'catalog-documents',
    path: '/catalog/documents',
    contentText: 'Covers',
    emptyText: 'No documents yet',
    dialogButtons: [/^Edit/],
  },
  {
    name: 'promotions',
    path: '/promotions',
    contentText: '15% off condenser',
    emptyText: 'No promotions yet',
  },
  {
    name: 'promotion',
    path: '/promotions/1',
    contentText: 'MTR-141075',
    emptyText: 'No parts listed',
    readsDataOnce: true,
  },
  {
    name: 'stores',
    path: '/stores',
    contentText: 'Garland',
    emptyText: 'No stores yet',
    dialogButtons: ['Add a closure'],
  },
  { name: 'store', path: '/stores/1', contentText: 'Contact and pickup', emptyText: 'No closures ahead' },
  {
    name: 'imports',
    async path(backend, manager) {
      const mapping = JSON.stringify({ columnMap: { ITEM_NO: 'part_no' }, constants: { store_code: 'IRV' } });
      await backend.database
        .insertInto('importMappings')
        .values({ kind: 'inventory', name: 'irving', mapping })
        .execute();
      await createCheckedImport(backend, manager);
      return '/imports';
    },
    contentText: 'irving-stock.csv',
    emptyText: 'No imports yet',
    dialogButtons: ['Delete irving'],
  },
  { name: 'import-upload', path: '/imports/new?kind=inventory', contentText: 'Counted at' },
  {
    name: 'import-columns',
    path: async (backend, manager) => `/imports/${(await createCheckedImport(backend, manager)).id}`,
    contentText: '2 invalid rows will be skipped',
    dialogButtons: ['Discard'],
  },
  {
    name: 'accounts',
    path: '/people',
    contentText: 'Lakeside Air',
    emptyText: 'No accounts yet',
    dialogButtons: ['Add an account'],
  },
  {
    name: 'account',
    path: '/people/accounts/1',
    contentText: 'tech@example.com',
    emptyText: 'No members yet',
    dialogButtons: ['Edit account', 'Add a member', /^Remove/],
  },
  {
    name: 'staff',
    path: '/people/staff',
    contentText: 'staff@example.com',
    emptyText: 'No staff yet',
    dialogButtons: ['Add staff', /^Move/, /^Remove/],
  },
  {
    name: 'managers',
    path: '/people/managers',
    contentText: 'erin@example.com',
    dialogButtons: ['Add a manager'],
  },
  { name: 'settings', path: '/settings', contentText: 'Distributor name' },
  { name: 'connections', path: '/settings/connections', contentText: 'Warranty source' },
  {
    name: 'audit-log',
    async path(_backend, manager) {
      await manager.api.put('/admin/managers/pat@example.com');
      return '/settings/audit-log';
    },
    contentText: 'Added manager pat@example.com',
    emptyText: 'No changes yet',
  },
];
