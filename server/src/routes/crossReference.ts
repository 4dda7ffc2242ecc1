import { crossRefQuerySchema, crossRefResponseSchema, kitQuerySchema, kitSchema } from '@coilside/domain';
import { findReplacements } from '../controllers/crossReference';
import { getChangeOutKit } from '../controllers/kit';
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
  defineRoute({
    method: 'get',
    path: '/crossref/kit',
    summary: 'List the parts for changing a compressor, with their options',
    access: 'public',
    query: kitQuerySchema,
    response: kitSchema,
    handle: getChangeOutKit,
  }),
];
