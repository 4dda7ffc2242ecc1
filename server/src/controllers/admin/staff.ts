import { ApiError } from '../../ApiError';
import {
  deleteStaffRevocation,
  insertStaffRevocation,
  selectStaffMembers,
  type StaffMember,
} from '../../models/staffMembers';
import type { AdminContext } from './context';

export function listStaff({ database }: AdminContext): Promise<StaffMember[]> {
  return selectStaffMembers(database);
}

/** Later imports ignore `email`, until `restoreStaff`. */
export async function revokeStaff({ database }: AdminContext, email: string): Promise<void> {
  if (await insertStaffRevocation(database, email)) return;
  throw new ApiError(404, 'staff_not_found', `${email} is not a staff member.`);
}

export async function restoreStaff({ database }: AdminContext, email: string): Promise<void> {
  if (await deleteStaffRevocation(database, email)) return;
  throw new ApiError(404, 'revocation_not_found', `${email} is not a revoked staff member.`);
}
