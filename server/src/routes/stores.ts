import { createListSchema, storeSchema } from '@coilside/domain';
import { listStores } from '../controllers/stores';
import { defineRoute } from './defineRoute';

export const storeRoutes = [
  defineRoute({
    method: 'get',
    path: '/stores',
    summary: 'List the stores by name',
    access: 'public',
    response: createListSchema(storeSchema),
    handle: listStores,
  }),
];
