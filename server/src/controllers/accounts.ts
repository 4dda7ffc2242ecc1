import type {
  AccountDecision,
  AccountMember,
  AccountMemberQuery,
  AccountRequest,
  CustomerAccount,
  List,
  RevokeAccessRequest,
  SelectAccountRequest,
  User,
} from '@coilside/domain';
import { uniq } from 'es-toolkit';
import { ApiError, createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/connection';
import {
  deleteRevocation,
  findMember,
  insertRevocation,
  selectAccessibleAccounts,
  selectAccountMembers,
  setAccountUnlessApproved,
} from '../models/accountAccess';
import {
  approvePendingRequest,
  type Approver,
  deleteOtherPendingRequests,
  deletePendingRequest,
  insertAccountRequest,
  selectApproverIds,
  selectPendingRequests,
} from '../models/accountRequests';
import { lockUser, updateUser } from '../models/users';
import { type NotificationMessage, notifyUsers } from './notifications';
import { reportRevokedOrders } from './orders/reviews';
import { createPage } from './pagination';
import { loadViewer, lockViewer } from './sessions';
import type { StaffViewer, Viewer } from './viewer';

export async function listOwnAccounts(
  { database }: ServerContext,
  viewer: Viewer,
): Promise<List<CustomerAccount>> {
  return { items: await selectAccessibleAccounts(database, viewer.user.id) };
}

/**
 * Selects an account that the user has access to. Any other number, real or not, becomes a request, and an
 * approved account stays selected while that request waits.
 */
export async function chooseAccount(
  context: ServerContext,
  viewer: Viewer,
  { customerAccountNo: accountNo, ...contactDetails }: SelectAccountRequest,
): Promise<User> {
  const { user } = viewer;
  const accounts = await selectAccessibleAccounts(context.database, user.id);
  const hasAccess = accounts.some((account) => account.accountNo === accountNo);
  // The limiter takes its own connection. Inside the transaction, concurrent requests could exhaust the pool.
  if (!hasAccess && accountNo !== (user.pendingAccountNo ?? user.customerAccountNo)) {
    await context.requestLimiter.countRequest({ account_requests_per_email: user.email });
  }
  await context.database.transaction().execute(async (transaction) => {
    await lockViewer(transaction, viewer);
    await updateUser(transaction, user.id, {
      ...contactDetails,
      ...(hasAccess && { customerAccountNo: accountNo }),
    });
    // A switch between two approved accounts leaves the request for a third one waiting.
    if (hasAccess && viewer.accountId) return;
    await deleteOtherPendingRequests(transaction, user.id, accountNo);
    if (hasAccess) return;
    await setAccountUnlessApproved(transaction, user.id, accountNo);
    if (!(await insertAccountRequest(transaction, user.id, accountNo, context.clock.getTime()))) return;
    await notifyUsers(context, transaction, await selectApproverIds(transaction, user.defaultStoreId), {
      title: 'New account request',
      // Staff keep this notification after the user is deleted, so it holds no name.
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

/** Resolves to the message for the user, or to undefined when the request is no longer pending. */
type ApplyDecision = (
  transaction: DatabaseTransaction,
  request: AccountRequest,
) => Promise<NotificationMessage | undefined>;

const APPLY_BY_DECISION: Record<AccountDecision, ApplyDecision> = {
  async approve(transaction, { id, userId, email, accountNo, accountName }) {
    if (accountName === null)
      throw new ApiError(409, 'unknown_account', `No account has number ${accountNo}`);
    if (!(await approvePendingRequest(transaction, id))) return undefined;
    await deleteRevocation(transaction, email, accountNo);
    const isSelected = await setAccountUnlessApproved(transaction, userId, accountNo);
    return {
      title: 'Account approved',
      body: isSelected
        ? `You can now see prices and order on account ${accountNo}.`
        : `You can now use account ${accountNo}. To switch to it, open More and tap your account.`,
    };
  },
  async decline(transaction, { id, accountNo }) {
    if (!(await deletePendingRequest(transaction, id))) return undefined;
    return {
      title: 'Account request declined',
      body: `The store couldn't confirm you for account ${accountNo}. Check the number or call the store.`,
    };
  },
};

/** Decides a request, tells its user, and returns it. */
export async function applyAccountDecision(
  context: ServerContext,
  transaction: DatabaseTransaction,
  approver: Approver,
  requestId: string,
  decision: AccountDecision,
): Promise<AccountRequest> {
  const requests = await selectPendingRequests(transaction, approver);
  const request = requests.find(({ id }) => id === requestId);
  // The user's row is locked before the request's, as in `chooseAccount`, so the two cannot deadlock.
  if (request) await lockUser(transaction, request.userId);
  const message = request && (await APPLY_BY_DECISION[decision](transaction, request));
  if (!request || !message) throw createNotFoundError('Pending account request', requestId);
  await notifyUsers(context, transaction, [request.userId], {
    ...message,
    target: { kind: 'account' },
    emailCopy: true,
  });
  return request;
}

export async function decideAccountRequest(
  context: ServerContext,
  viewer: StaffViewer,
  requestId: string,
  decision: AccountDecision,
): Promise<void> {
  await context.database
    .transaction()
    .execute((transaction) => applyAccountDecision(context, transaction, viewer.user, requestId, decision));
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

export function notifyOfRevocation(
  context: ServerContext,
  transaction: DatabaseTransaction,
  { userId, accountNo }: RevokeAccessRequest,
): Promise<void> {
  return notifyUsers(context, transaction, [userId], {
    title: 'Account access removed',
    body: `You can no longer order on account ${accountNo}. Call the store if this is a mistake.`,
    target: { kind: 'account' },
  });
}

export async function revokeAccountAccess(
  context: ServerContext,
  { userId, accountNo }: RevokeAccessRequest,
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const member = await findMember(transaction, { id: userId }, accountNo);
    if (!member) throw createNotFoundError(`Access to account ${accountNo} for user`, userId);
    await insertRevocation(transaction, member.email, accountNo);
    await notifyOfRevocation(context, transaction, { userId, accountNo });
  });
  await reportRevokedOrders(context, userId);
}
