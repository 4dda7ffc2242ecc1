import { ApiError } from '../../ApiError';
import type { DatabaseTransaction } from '../../database/connection';
import { type AccessEntry, selectAccessEntries } from '../../models/accessEntries';
import { deleteRevocation, findMember, insertRevocation } from '../../models/accountAccess';
import { runAuditedChange } from './audit';
import type { AdminContext } from './context';

type AccessStatus = AccessEntry['status'] | undefined;

export function listAccess({ database }: AdminContext, searchText: string): Promise<AccessEntry[]> {
  return selectAccessEntries(database, searchText);
}

async function findAccessStatus(
  context: AdminContext,
  email: string,
  accountNo: string,
): Promise<AccessStatus> {
  const entries = await listAccess(context, email);
  return entries.find((entry) => entry.email === email && entry.accountNo === accountNo)?.status;
}

/** Calls `notifyUser` if a user loses access. The command line has no push channel, and omits it. */
export async function revokeAccess(
  context: AdminContext,
  email: string,
  accountNo: string,
  notifyUser?: (transaction: DatabaseTransaction, userId: string) => Promise<void>,
): Promise<void> {
  if (!(await findAccessStatus(context, email, accountNo))) {
    throw new ApiError(404, 'access_not_found', `${email} has no access to account ${accountNo}.`);
  }
  await runAuditedChange(
    context,
    async (transaction) => {
      const member = await findMember(transaction, { email }, accountNo);
      await insertRevocation(transaction, email, accountNo);
      if (member) await notifyUser?.(transaction, member.id);
    },
    () => `Removed ${email} from account ${accountNo}`,
  );
}

/** Lifts a revocation, and returns the resulting status: none when the person must request access again. */
export async function restoreAccess(
  context: AdminContext,
  email: string,
  accountNo: string,
): Promise<AccessStatus> {
  if ((await findAccessStatus(context, email, accountNo)) !== 'revoked') {
    throw new ApiError(
      404,
      'revocation_not_found',
      `The access of ${email} to account ${accountNo} is not revoked.`,
    );
  }
  await runAuditedChange(
    context,
    (transaction) => deleteRevocation(transaction, email, accountNo),
    () => `Lifted the removal of ${email} from account ${accountNo}`,
  );
  return findAccessStatus(context, email, accountNo);
}
