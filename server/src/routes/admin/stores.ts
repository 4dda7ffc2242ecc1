import { createListSchema, idParamsSchema, storeQuerySchema } from '@coilside/domain';
import {
  closureEditSchema,
  managedClosureSchema,
  newClosureSchema,
  storeDetailSchema,
  storeEditSchema,
} from '@coilside/domain/admin';
import { createClosure, editClosure, listClosures, removeClosure } from '../../controllers/admin/closures';
import { editStore, getStoreDetail } from '../../controllers/admin/stores';
import { defineAdminRoute } from './defineAdminRoute';

export const storeRoutes = [
  defineAdminRoute({
    method: 'get',
    path: '/admin/stores/:id',
    summary: 'Get a store with its version',
    params: idParamsSchema,
    response: storeDetailSchema,
    handle: (context, { params }) => getStoreDetail(context, params.id),
  }),
  defineAdminRoute({
    method: 'put',
    path: '/admin/stores/:id',
    summary: "Edit a store's hours, phones, curbside pickup and elevation",
    params: idParamsSchema,
    body: storeEditSchema,
    response: storeDetailSchema,
    handle: (context, { params, body }) => editStore(context, params.id, body),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/closures',
    summary: 'List the closures and short days from today on',
    query: storeQuerySchema,
    response: createListSchema(managedClosureSchema),
    handle: (context, { query }) => listClosures(context, query),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/admin/closures',
    summary: 'Add a closure or a short day',
    body: newClosureSchema,
    handle: (context, { body }) => createClosure(context, body),
  }),
  defineAdminRoute({
    method: 'put',
    path: '/admin/closures/:id',
    summary: 'Edit a closure',
    params: idParamsSchema,
    body: closureEditSchema,
    handle: (context, { params, body }) => editClosure(context, params.id, body),
  }),
  defineAdminRoute({
    method: 'delete',
    path: '/admin/closures/:id',
    summary: 'Remove a closure',
    params: idParamsSchema,
    handle: (context, { params }) => removeClosure(context, params.id),
  }),
];
