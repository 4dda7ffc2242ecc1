import { crossRefQuerySchema, crossRefResponseSchema } from '@coilside/domain';
import { findReplacements } from '../controllers/crossReference';
import { defineRoute } from './defineRoute';

export const crossReferenceRoutes = [
  defineRoute({
    method: 'get',
    path: '/crossref',
    summary: 'Find the replacements for a compressor, by model number or by specs',
    access: 'public',
    query: crossRefQuerySchema,
    response: crossRefResponseSchema,
    handle: findReplacements,
  }),
];
