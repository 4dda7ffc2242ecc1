import type { UpdateUserRequest, User } from '@coilside/domain';
import { ApiError } from '../ApiError';
import type { ServerContext } from '../context';
import { assignPushToken } from '../models/sessions';
import { findStore } from '../models/stores';
import { updateUser } from '../models/users';
import { loadViewer } from './sessions';
import type { Viewer } from './viewer';

export async function updateProfile(
  context: ServerContext,
  viewer: Viewer,
  { pushToken, ...changes }: UpdateUserRequest,
): Promise<User> {
  await context.database.transaction().execute(async (transaction) => {
    if (changes.defaultStoreId && !(await findStore(transaction, changes.defaultStoreId))) {
      throw new ApiError(422, 'unknown_store', `defaultStoreId ${changes.defaultStoreId} is not a store`);
    }
    if (changes.phone === '') changes.phone = null;
    if (changes.notifyPromos !== undefined) changes.promosAsked = true;
    await updateUser(transaction, viewer.user.id, changes);
    if (pushToken !== undefined) await assignPushToken(transaction, viewer.tokenHash, pushToken);
  });
  return (await loadViewer(context, viewer.tokenHash)).user;
}
