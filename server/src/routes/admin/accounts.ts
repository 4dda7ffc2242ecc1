import {
  accountDecisionSchema,
  accountRequestSchema,
  createListSchema,
  idParamsSchema,
} from '@coilside/domain';
import {
  accountDetailSchema,
  accountEditSchema,
  accountSummarySchema,
  countSchema,
  memberParamsSchema,
  newAccountSchema,
  textPageQuerySchema,
} from '@coilside/domain/admin';
import {
  addMember,
  createAccount,
  decideAnyAccountRequest,
  editAccount,
  getAccount,
  listAccounts,
  listAllAccountRequests,
  revokeMember,
} from '../../controllers/admin/accounts';
import { defineAdminRoute } from './defineAdminRoute';

export const accountRoutes = [
  defineAdminRoute({
    method: 'get',
    path: '/admin/accounts',
    summary: "Find customer accounts by number, by name, or by a member's email or name",
    query: textPageQuerySchema,
    response: createListSchema(accountSummarySchema),
    handle: (context, { query }) => listAccounts(context, query),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/admin/accounts',
    summary: 'Add a customer account',
    body: newAccountSchema,
    response: accountSummarySchema,
    status: 201,
    handle: (context, { body }) => createAccount(context, body),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/accounts/:id',
    summary: 'Get a customer account with its members',
    params: idParamsSchema,
    response: accountDetailSchema,
    handle: (context, { params }) => getAccount(context, params.id),
  }),
  defineAdminRoute({
    method: 'put',
    path: '/admin/accounts/:id',
    summary: 'Change, close or reopen a customer account',
    params: idParamsSchema,
    body: accountEditSchema,
    handle: (context, { params, body }) => editAccount(context, params.id, body),
  }),
  defineAdminRoute({
    method: 'put',
    path: '/admin/accounts/:id/members/:email',
    summary: 'Let a person order on an account',
    params: memberParamsSchema,
    handle: (context, { params }) => addMember(context, params),
  }),
  defineAdminRoute({
    method: 'delete',
    path: '/admin/accounts/:id/members/:email',
    summary: "Revoke a person's access to an account",
    params: memberParamsSchema,
    handle: (context, { params }) => revokeMember(context, params),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/account-requests',
    summary: 'List the pending account requests of all stores',
    response: createListSchema(accountRequestSchema),
    handle: (context, { viewer }) => listAllAccountRequests(context, viewer),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/account-requests/count',
    summary: 'Count the pending account requests',
    response: countSchema,
    handle: async (context, { viewer }) => ({
      count: (await listAllAccountRequests(context, viewer)).items.length,
    }),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/admin/account-requests/:id/decision',
    summary: 'Approve or decline an account request',
    params: idParamsSchema,
    body: accountDecisionSchema,
    handle: (context, { viewer, params, body }) =>
      decideAnyAccountRequest(context, viewer, params.id, body.decision),
  }),
];
