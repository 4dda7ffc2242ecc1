import { lookupReportSchema } from '@coilside/domain';
import { countLookup } from '../controllers/lookups/reports';
import { defineRoute } from './defineRoute';

export const lookupRoutes = [
  defineRoute({
    method: 'post',
    path: '/lookups',
    summary: 'Count a cross-reference, or a finished search that found nothing, without its user',
    access: 'public',
    body: lookupReportSchema,
    handle: countLookup,
  }),
];
