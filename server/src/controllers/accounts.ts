import type {
  AccountDecision,
  AccountMember,
  AccountMemberQuery,
  AccountRequest,
  CustomerAccount,
  List,
  RevokeAccessRequest,
  User,
} from '@coilside/domain';
import { uniq } from 'es-toolkit';
import { ApiError, createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import {
  deleteRevocation,
  findMemberEmail,
  insertRevocation,
  selectAccessibleAccounts,
  selectAccountMembers,
} from '../models/accountAccess';
import {
  approvePendingRequest,
  deleteOtherPendingRequests,
  deletePendingRequest,
  insertAccountRequest,
  selectApproverIds,
  selectPendingRequests,
} from '../models/accountRequests';
import { lockUser, updateUser } from '../models/users';
import { notifyUsers } from './notifications';
import { createPage } from './pagination';
import { loadViewer } from './sessions';
import type { StaffViewer, Viewer } from './viewer';

export async function listOwnAccounts(
  { database }: ServerContext,
  viewer: Viewer,
): Promise<List<CustomerAccount>> {
  return { items: await selectAccessibleAccounts(database, viewer.user.id) };
}

/** Selects an account that the user has access to; any other `accountNo`, real or not, becomes a request. */
export async function chooseAccount(
  context: ServerContext,
  viewer: Viewer,
  accountNo: string,
): Promise<User> {
  const { user } = viewer;
  const accounts = await selectAccessibleAccounts(context.database, user.id);
  const hasAccess = accounts.some((account) => account.accountNo === accountNo);
  // Outside the transaction, since the limiter takes a connection of its own.
  if (!hasAccess && accountNo !== user.customerAccountNo) {
    await context.requestLimiter.countRequest('account_requests_per_email', user.email);
  }
  await context.database.transaction().execute(async (transaction) => {
    if (!(await lockUser(transaction, user.id))) return;
    await updateUser(transaction, user.id, { customerAccountNo: accountNo });
    await deleteOtherPendingRequests(transaction, user.id, accountNo);
    if (hasAccess) return;
    if (!(await insertAccountRequest(transaction, user.id, accountNo, context.clock.getTime()))) return;
    await notifyUsers(context, transaction, await selectApproverIds(transaction, user.defaultStoreId), {
      title: 'New account request',
      // Names no person, because it outlives the deletion of the user.
      body: `A technician asks to use account ${accountNo}.`,
      target: { kind: 'account_requests' },
    });
  });
  return (await loadViewer(context, viewer.tokenHash)).user;
}

export async function listAccountRequests(
  { database }: ServerContext,
  viewer: StaffViewer,
): Promise<List<AccountRequest>> {
  return { items: await selectPendingRequests(database, viewer.user) };
}

export function decideAccountRequest(
  context: ServerContext,
  viewer: StaffViewer,
  requestId: string,
  decision: AccountDecision,
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const requests = await selectPendingRequests(transaction, viewer.user);
    const request = requests.find(({ id }) => id === requestId);
    const isApproval = decision === 'approve';
    const applyDecision = isApproval ? approvePendingRequest : deletePendingRequest;
    if (!request || !(await applyDecision(transaction, requestId))) {
      throw createNotFoundError('Pending account request', requestId);
    }
    const { accountNo, email, userId } = request;
    if (isApproval) {
      if (request.accountName === null)
        throw new ApiError(409, 'unknown_account', `No account has number ${accountNo}`);
      await deleteRevocation(transaction, email, accountNo);
    }
    await notifyUsers(context, transaction, [userId], {
      title: isApproval ? 'Account approved' : 'Account request declined',
      body: isApproval
        ? `You can now see prices and order on account ${accountNo}.`
        : `The store couldn't confirm you for account ${accountNo}. Check the number or call the store.`,
      target: { kind: 'account' },
    });
  });
}

/** Pages by user, so that all of one user's accounts are on the same page. */
export async function listAccountMembers(
  { database }: ServerContext,
  query: AccountMemberQuery,
): Promise<List<AccountMember>> {
  const members = await selectAccountMembers(database, query);
  const users = uniq(members.map((member) => member.userId)).map((id) => ({ id }));
  const nextPageUserId = users[query.limit]?.id;
  return {
    ...createPage(users, query.limit),
    items: members.filter((member) => member.userId !== nextPageUserId),
  };
}

export function revokeAccountAccess(
  context: ServerContext,
  { userId, accountNo }: RevokeAccessRequest,
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const email = await findMemberEmail(transaction, userId, accountNo);
    if (!email) throw createNotFoundError(`Access to account ${accountNo} for user`, userId);
    await insertRevocation(transaction, email, accountNo);
    await notifyUsers(context, transaction, [userId], {
      title: 'Account access removed',
      body: `You can no longer order on account ${accountNo}. Call the store if this is a mistake.`,
      target: { kind: 'account' },
    });
  });
}
