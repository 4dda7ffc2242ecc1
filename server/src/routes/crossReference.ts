import { crossRefPageQuerySchema, crossRefResponseSchema, kitQuerySchema, kitSchema } from '@coilside/domain';
import { compressorSnapshotSchema } from '@coilside/domain/lookup';
import { getCompressorSnapshot } from '../controllers/compressorSnapshot';
import { findReplacements } from '../controllers/crossReference';
import { getChangeOutKit } from '../controllers/kit';
import { defineRoute } from './defineRoute';

export const crossReferenceRoutes = [
  defineRoute({
    method: 'get',
    path: '/crossref',
    summary: 'Find the replacements for a compressor, by model number or by specs',
    access: 'public',
    query: crossRefPageQuerySchema,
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
  defineRoute({
    method: 'get',
    path: '/crossref/snapshot',
    summary:
      'Download the compressor catalog for offline lookups, without prices or stock. Honors If-None-Match',
    access: 'public',
    response: compressorSnapshotSchema,
    handle: getCompressorSnapshot,
  }),
];
