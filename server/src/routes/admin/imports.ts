import { createListSchema, idParamsSchema } from '@coilside/domain';
import {
  attachmentQuerySchema,
  importConfirmationSchema,
  importHeaderSchema,
  importHistoryQuerySchema,
  importJobSchema,
  importKindDetailsSchema,
  importSettingsSchema,
  importUploadQuerySchema,
  mappingParamsSchema,
  savedMappingSchema,
} from '@coilside/domain/admin';
import {
  addAttachment,
  checkImport,
  confirmImport,
  createImport,
  discardImport,
} from '../../controllers/admin/imports/change';
import {
  getImport,
  getSkippedRows,
  listImportKinds,
  listImports,
} from '../../controllers/admin/imports/read';
import { listMappings, removeMapping } from '../../controllers/admin/mappings';
import { defineAdminRoute } from './defineAdminRoute';

export const importRoutes = [
  defineAdminRoute({
    method: 'get',
    path: '/admin/import-kinds',
    summary: 'List the kinds of import with their columns and options',
    response: createListSchema(importKindDetailsSchema),
    handle: (context) => listImportKinds(context),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/imports',
    summary: 'List the imports of managers and of the command line, newest first',
    query: importHistoryQuerySchema,
    response: createListSchema(importHeaderSchema),
    handle: (context, { query }) => listImports(context, query),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/admin/imports',
    summary: 'Upload a CSV, TSV or xlsx file, and queue its dry run',
    query: importUploadQuerySchema,
    hasStreamedBody: true,
    response: importJobSchema,
    status: 201,
    handle: (context, { query, saveBody }) => createImport(context, query, saveBody),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/imports/:id',
    summary: "Get an import's preview, progress and result",
    params: idParamsSchema,
    response: importJobSchema,
    handle: (context, { params }) => getImport(context, params.id),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/admin/imports/:id/check',
    summary: 'Queue a dry run with another mapping or other options',
    params: idParamsSchema,
    body: importSettingsSchema,
    handle: (context, { params, body }) => checkImport(context, params.id, body),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/admin/imports/:id/attachments',
    summary: 'Upload a document or image that is in missingPaths',
    params: idParamsSchema,
    query: attachmentQuerySchema,
    hasStreamedBody: true,
    handle: (context, { params, query, saveBody }) => addAttachment(context, params.id, query.path, saveBody),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/admin/imports/:id/confirm',
    summary: 'Queue the import of a file that passed its dry run',
    params: idParamsSchema,
    body: importConfirmationSchema,
    handle: (context, { params, body }) => confirmImport(context, params.id, body),
  }),
  defineAdminRoute({
    method: 'delete',
    path: '/admin/imports/:id',
    summary: 'Discard an upload, and roll back its import if that is running',
    params: idParamsSchema,
    handle: (context, { params }) => discardImport(context, params.id),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/imports/:id/skipped-rows',
    summary: "Download an upload's invalid rows with their problems",
    params: idParamsSchema,
    binaryResponse: { contentTypes: ['text/csv'] },
    handle: (context, { params }) => getSkippedRows(context, params.id),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/import-mappings',
    summary: 'List the saved mappings',
    response: createListSchema(savedMappingSchema),
    handle: async (context) => ({ items: await listMappings(context) }),
  }),
  defineAdminRoute({
    method: 'delete',
    path: '/admin/import-mappings/:kind/:name',
    summary: 'Delete a saved mapping',
    params: mappingParamsSchema,
    handle: (context, { params }) => removeMapping(context, params.kind, params.name),
  }),
];
