import { createListSchema } from '@coilside/domain';
import {
  activitySchema,
  missedCompressorSchema,
  missedSearchSchema,
  missQuerySchema,
  periodQuerySchema,
  stockAgeSchema,
} from '@coilside/domain/admin';
import {
  getActivity,
  listMissedCompressors,
  listMissedSearches,
  listStockAges,
} from '../../controllers/admin/overview';
import { defineAdminRoute } from './defineAdminRoute';

export const overviewRoutes = [
  defineAdminRoute({
    method: 'get',
    path: '/admin/activity',
    summary: 'Count orders, curb wait and cross-references by day',
    query: periodQuerySchema,
    response: activitySchema,
    handle: (context, { query }) => getActivity(context, query),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/stock-ages',
    summary: "List the time of each store's stock count, the oldest first",
    response: createListSchema(stockAgeSchema),
    handle: (context) => listStockAges(context),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/missed-searches',
    summary: 'List the most frequent searches that still find nothing',
    query: missQuerySchema,
    response: createListSchema(missedSearchSchema),
    handle: (context, { query }) => listMissedSearches(context, query),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/missed-compressors',
    summary: 'List the most looked up compressors that still have no match',
    query: missQuerySchema,
    response: createListSchema(missedCompressorSchema),
    handle: (context, { query }) => listMissedCompressors(context, query),
  }),
];
