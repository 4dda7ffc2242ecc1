import type { AccountDecision, AccountRequest, List } from '@coilside/domain';
import type {
  AccountDetail,
  AccountEdit,
  AccountSummary,
  MemberParams,
  NewAccount,
  TextPageQuery,
} from '@coilside/domain/admin';
import { ApiError, createNotFoundError } from '../../ApiError';
import { deleteRevocation } from '../../models/accountAccess';
import { selectPendingRequests } from '../../models/accountRequests';
import {
  findAccount,
  insertAccount,
  insertContact,
  lockAccount,
  selectAccounts,
  selectMemberships,
  updateAccount,
} from '../../models/accounts';
import { describeAccountRequest } from '../../models/auditEntries';
import { applyAccountDecision, notifyOfRevocation } from '../accounts';
import { createPage } from '../pagination';
import type { Viewer } from '../viewer';
import { revokeAccess } from './access';
import { runAuditedChange } from './audit';
import { describeChangedFields, summarizeChanges } from './changeSummaries';
import type { AdminContext, ManagerContext } from './context';
import { addVersion, assertVersion } from './versions';

const FIELD_LABELS = { name: 'name', discountPercent: 'discount percent', closed: 'closed' };

async function loadAccount({ database }: AdminContext, accountId: string): Promise<AccountSummary> {
  const account = await findAccount(database, accountId);
  if (!account) throw createNotFoundError('Account', accountId);
  return account;
}

export async function listAccounts(
  { database }: AdminContext,
  query: TextPageQuery,
): Promise<List<AccountSummary>> {
  return createPage(await selectAccounts(database, query), query.limit);
}

export async function getAccount(context: AdminContext, accountId: string): Promise<AccountDetail> {
  const account = await loadAccount(context, accountId);
  return { ...addVersion(account), members: await selectMemberships(context.database, account.accountNo) };
}

export function createAccount(context: AdminContext, values: NewAccount): Promise<AccountSummary> {
  return runAuditedChange(
    context,
    async (transaction) => {
      const account = await insertAccount(transaction, values);
      if (!account) throw new ApiError(409, 'account_exists', `Account ${values.accountNo} already exists.`);
      return account;
    },
    ({ accountNo, name, discountPercent }) =>
      `Added account ${accountNo}, ${name}, with ${discountPercent}% off list`,
  );
}

export async function editAccount(
  context: AdminContext,
  accountId: string,
  { version, ...values }: AccountEdit,
): Promise<void> {
  await runAuditedChange(
    context,
    async (transaction) => {
      const stored = await lockAccount(transaction, accountId);
      if (!stored) throw createNotFoundError('Account', accountId);
      assertVersion(addVersion(stored), version);
      await updateAccount(transaction, accountId, values);
      return stored;
    },
    (stored) =>
      summarizeChanges(`account ${stored.accountNo}`, describeChangedFields(stored, values, FIELD_LABELS)),
  );
}

/** Makes `email` a contact, who can order at once. It also lifts a revocation. */
export async function addMember(context: AdminContext, { id, email }: MemberParams): Promise<void> {
  const { accountNo } = await loadAccount(context, id);
  await runAuditedChange(
    context,
    async (transaction) => {
      await insertContact(transaction, id, email);
      await deleteRevocation(transaction, email, accountNo);
    },
    () => `Added ${email} to account ${accountNo}`,
  );
}

export async function revokeMember(context: ManagerContext, { id, email }: MemberParams): Promise<void> {
  const { accountNo } = await loadAccount(context, id);
  await revokeAccess(context, email, accountNo, (transaction, userId) =>
    notifyOfRevocation(context, transaction, { userId, accountNo }),
  );
}

export async function listAllAccountRequests(
  { database }: AdminContext,
  { user }: Viewer,
): Promise<List<AccountRequest>> {
  return { items: await selectPendingRequests(database, { id: user.id, staffStoreId: null }) };
}

export async function decideAnyAccountRequest(
  context: ManagerContext,
  { user }: Viewer,
  requestId: string,
  decision: AccountDecision,
): Promise<void> {
  await runAuditedChange(
    context,
    (transaction) =>
      applyAccountDecision(context, transaction, { id: user.id, staffStoreId: null }, requestId, decision),
    ({ email, accountNo }) =>
      `${decision === 'approve' ? 'Approved' : 'Declined'} ${describeAccountRequest(email)} ${accountNo}`,
  );
}
