import type { NewStaffMember, StaffMember, StaffMove } from '@coilside/domain/admin';
import { ApiError } from '../../ApiError';
import {
  deleteStaffRevocation,
  insertStaffRevocation,
  lockStaffStoreId,
  selectStaffMembers,
  upsertStaffMember,
} from '../../models/staffMembers';
import { findStore } from '../../models/stores';
import { runAuditedChange } from './audit';
import type { AdminContext } from './context';
import { addVersion, assertVersion } from './versions';

function createNotStaffError(email: string): ApiError {
  return new ApiError(404, 'staff_not_found', `${email} is not a staff member.`);
}

async function getStoreName({ database }: AdminContext, storeId: string): Promise<string> {
  const store = await findStore(database, storeId);
  if (!store) throw new ApiError(422, 'unknown_store', 'That store is not open to the app. Choose another.');
  return store.name;
}

/** Lists the staff by store, and then the revoked staff. */
export async function listStaff({ database }: AdminContext): Promise<StaffMember[]> {
  return (await selectStaffMembers(database)).map((member) => ({
    ...member,
    ...addVersion({ storeId: member.storeId }),
  }));
}

/** It also lifts a revocation of `email`. */
export async function addStaff(context: AdminContext, { email, storeId }: NewStaffMember): Promise<void> {
  const storeName = await getStoreName(context, storeId);
  await runAuditedChange(
    context,
    async (transaction) => {
      if (await lockStaffStoreId(transaction, email)) {
        throw new ApiError(409, 'staff_exists', `${email} is already staff. Use Move to change their store.`);
      }
      await deleteStaffRevocation(transaction, email);
      await upsertStaffMember(transaction, email, storeId);
    },
    () => `Added ${email} to the staff of ${storeName}`,
  );
}

export async function moveStaff(
  context: AdminContext,
  email: string,
  { storeId, version }: StaffMove,
): Promise<void> {
  const storeName = await getStoreName(context, storeId);
  await runAuditedChange(
    context,
    async (transaction) => {
      const storedStoreId = await lockStaffStoreId(transaction, email);
      if (!storedStoreId) throw createNotStaffError(email);
      assertVersion(addVersion({ storeId: storedStoreId }), version);
      await upsertStaffMember(transaction, email, storeId);
      return storedStoreId;
    },
    (storedStoreId) => (storedStoreId === storeId ? null : `Moved ${email} to the staff of ${storeName}`),
  );
}

/** Later imports ignore `email`, until `restoreStaff`. */
export function revokeStaff(context: AdminContext, email: string): Promise<void> {
  return runAuditedChange(
    context,
    async (transaction) => {
      if (!(await insertStaffRevocation(transaction, email))) throw createNotStaffError(email);
    },
    () => `Removed ${email} from the staff`,
  );
}

export function restoreStaff(context: AdminContext, email: string): Promise<void> {
  return runAuditedChange(
    context,
    async (transaction) => {
      if (await deleteStaffRevocation(transaction, email)) return;
      throw new ApiError(404, 'revocation_not_found', `${email} is not a revoked staff member.`);
    },
    () => `Restored ${email} to the staff`,
  );
}
