import {
  accountDecisionSchema,
  accountMemberQuerySchema,
  accountMemberSchema,
  accountRequestSchema,
  createListSchema,
  customerAccountSchema,
  idParamsSchema,
  revokeAccessSchema,
  selectAccountSchema,
  userSchema,
} from '@coilside/domain';
import {
  chooseAccount,
  decideAccountRequest,
  listAccountMembers,
  listAccountRequests,
  listOwnAccounts,
  revokeAccountAccess,
} from '../controllers/accounts';
import { defineRoute } from './defineRoute';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/accounts',
    summary: 'List the customer accounts that the user may select without approval',
    access: 'signed_in',
    response: createListSchema(customerAccountSchema),
    handle: (context, { viewer }) => listOwnAccounts(context, viewer),
  }),
  defineRoute({
    method: 'put',
    path: '/me/account',
    summary: 'Select a customer account, or request access to it',
    access: 'signed_in',
    body: selectAccountSchema,
    response: userSchema,
    handle: (context, { viewer, body }) => chooseAccount(context, viewer, body),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/account-requests',
    summary: "List the pending account requests of the staff member's store",
    access: 'staff',
    response: createListSchema(accountRequestSchema),
    handle: (context, { viewer }) => listAccountRequests(context, viewer),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/account-requests/:id/decision',
    summary: 'Approve or decline an account request',
    access: 'staff',
    params: idParamsSchema,
    body: accountDecisionSchema,
    handle: (context, { viewer, params, body }) =>
      decideAccountRequest(context, viewer, params.id, body.decision),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/account-members',
    summary: 'List the users who have access to a customer account',
    access: 'staff',
    query: accountMemberQuerySchema,
    response: createListSchema(accountMemberSchema),
    handle: (context, { query }) => listAccountMembers(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/account-revocations',
    summary: "Revoke a user's access to a customer account",
    access: 'staff',
    body: revokeAccessSchema,
    handle: (context, { body }) => revokeAccountAccess(context, body),
  }),
];
