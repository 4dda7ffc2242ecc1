import { warrantyLookupSchema, warrantyQuerySchema } from '@coilside/domain';
import { lookUpWarranty } from '../controllers/warranty';
import { defineRoute } from './defineRoute';

export const warrantyRoutes = [
  defineRoute({
    method: 'get',
    path: '/warranty',
    summary: "Look up a unit's coverage and service history by serial",
    access: 'trade',
    query: warrantyQuerySchema,
    response: warrantyLookupSchema,
    handle: (context, { viewer, query }) => lookUpWarranty(context, viewer, query),
  }),
];
