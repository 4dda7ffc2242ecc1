import { createListSchema } from '@coilside/domain';
import {
  emailParamsSchema,
  managerSchema,
  newStaffMemberSchema,
  staffMemberSchema,
  staffMoveSchema,
} from '@coilside/domain/admin';
import { addManager, listManagers, removeManager } from '../../controllers/admin/managers';
import { addStaff, listStaff, moveStaff, restoreStaff, revokeStaff } from '../../controllers/admin/staff';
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
  defineAdminRoute({
    method: 'get',
    path: '/admin/staff',
    summary: 'List the staff of every store, and then the revoked staff',
    response: createListSchema(staffMemberSchema),
    handle: async (context) => ({ items: await listStaff(context) }),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/admin/staff',
    summary: 'Add a staff member',
    body: newStaffMemberSchema,
    handle: (context, { body }) => addStaff(context, body),
  }),
  defineAdminRoute({
    method: 'put',
    path: '/admin/staff/:email',
    summary: 'Move a staff member to another store',
    params: emailParamsSchema,
    body: staffMoveSchema,
    handle: (context, { params, body }) => moveStaff(context, params.email, body),
  }),
  defineAdminRoute({
    method: 'delete',
    path: '/admin/staff/:email',
    summary: 'Revoke a staff member',
    params: emailParamsSchema,
    handle: (context, { params }) => revokeStaff(context, params.email),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/admin/staff/:email/restore',
    summary: 'Restore a revoked staff member',
    params: emailParamsSchema,
    handle: (context, { params }) => restoreStaff(context, params.email),
  }),
];
