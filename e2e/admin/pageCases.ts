import type { PageCase } from './pageStates';
import { createCheckedImport } from './uploads';

/** Every page of the admin. */
export const PAGE_CASES: PageCase[] = [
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
    dialogButtons: ['Edit account'],
  },
  {
    name: 'staff',
    path: '/people/staff',
    contentText: 'staff@example.com',
    emptyText: 'No staff yet',
    dialogButtons: ['Add staff'],
  },
  { name: 'managers', path: '/people/managers', contentText: 'erin@example.com' },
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
