import type { PermissionResponse } from 'expo';

/** Distinguishes a denial that only the system settings can reverse as `blocked`. */
export function convertPermission({
  status,
  canAskAgain,
}: PermissionResponse): PermissionResponse['status'] | 'blocked' {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
