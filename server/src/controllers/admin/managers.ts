import type { List } from '@coilside/domain';
import type { Manager } from '@coilside/domain/admin';
import { ApiError } from '../../ApiError';
import { deleteManager, insertManager, lockManagers, selectManagers } from '../../models/managers';
import { runAuditedChange } from './audit';
import type { AdminContext } from './context';

export async function listManagers({ database }: AdminContext): Promise<List<Manager>> {
  return { items: await selectManagers(database) };
}

export async function addManager(context: AdminContext, email: string): Promise<void> {
  await runAuditedChange(
    context,
    (transaction) => insertManager(transaction, email),
    (isAdded) => (isAdded ? `Added manager ${email}` : null),
  );
}

/** The only way to remove a manager: imports only add, and deleting a user keeps the role. */
export function removeManager(context: AdminContext, email: string): Promise<void> {
  return runAuditedChange(
    context,
    async (transaction) => {
      const emails = await lockManagers(transaction);
      if (!emails.includes(email)) throw new ApiError(404, 'manager_not_found', `${email} is not a manager.`);
      if (emails.length === 1)
        throw new ApiError(409, 'last_manager', `${email} is the last manager. Add another one first.`);
      await deleteManager(transaction, email);
    },
    () => `Removed manager ${email}`,
  );
}
