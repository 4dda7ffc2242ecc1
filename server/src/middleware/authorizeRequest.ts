import { hasTradeAccess } from '@coilside/domain';
import { ApiError } from '../ApiError';
import type { ServerContext } from '../context';
import { hashToken, loadViewer } from '../controllers/sessions';
import type { Viewer } from '../controllers/viewer';
import type { AccessLevel } from '../routes/defineRoute';

/** Resolves the `Authorization` header to a viewer who meets `access`; rejects with 401 or 403 otherwise. */
export async function authorizeRequest(
  context: ServerContext,
  access: AccessLevel,
  authorization: string | undefined,
): Promise<Viewer | null> {
  if (authorization === undefined) {
    if (access === 'public') return null;
    throw new ApiError(401, 'unauthenticated', 'An Authorization header with a bearer token is required');
  }
  const viewer = await loadViewer(context, hashToken(authorization.replace(/^Bearer /i, '')));
  if (access === 'manager' && !viewer.user.isManager) {
    throw new ApiError(403, 'manager_required', 'isManager must be true');
  }
  if (access === 'staff' && viewer.user.role !== 'staff') {
    throw new ApiError(403, 'staff_required', 'The staff role is required');
  }
  if ((access === 'trade' && !hasTradeAccess(viewer.user)) || (access === 'customer' && !viewer.accountId)) {
    throw new ApiError(
      403,
      'account_required',
      `accountStatus must be approved, but is ${viewer.user.accountStatus}`,
    );
  }
  return viewer;
}
