import { createListSchema } from '@coilside/domain';
import { emailParamsSchema, managerSchema } from '@coilside/domain/admin';
import { addManager, listManagers, removeManager } from '../../controllers/admin/managers';
import { defineAdminRoute } from './defineAdminRoute';

export const peopleRoutes = [
  defineAdminRoute({
    method: 'get',
    path: '/admin/managers',
    summary: 'List the managers',
    response: createListSchema(managerSchema),
    handle: (context) => listManagers(context),
  }),
  defineAdminRoute({
    method: 'put',
    path: '/admin/managers/:email',
    summary: 'Add a manager',
    params: emailParamsSchema,
    handle: (context, { params }) => addManager(context, params.email),
  }),
  defineAdminRoute({
    method: 'delete',
    path: '/admin/managers/:email',
    summary: 'Remove a manager other than the last',
    params: emailParamsSchema,
    handle: (context, { params }) => removeManager(context, params.email),
  }),
];
