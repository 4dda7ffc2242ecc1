import { createListSchema, documentQuerySchema, documentSchema, idParamsSchema } from '@coilside/domain';
import { getDocument, listDocuments } from '../controllers/documents';
import { defineRoute } from './defineRoute';

export const documentRoutes = [
  defineRoute({
    method: 'get',
    path: '/documents',
    summary: 'List documents by title, filtered by type, model or text',
    access: 'public',
    query: documentQuerySchema,
    response: createListSchema(documentSchema),
    handle: (context, { query }) => listDocuments(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/documents/:id',
    summary: 'Get a document',
    access: 'public',
    params: idParamsSchema,
    response: documentSchema,
    handle: (context, { params }) => getDocument(context, params.id),
  }),
];
