import { updateUserSchema, userSchema } from '@coilside/domain';
import { updateProfile } from '../controllers/profile';
import { deleteOwnUser } from '../controllers/userDeletion';
import { defineRoute } from './defineRoute';

export const profileRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'signed_in',
    response: userSchema,
    handle: async (_context, { viewer }) => viewer.user,
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Change contact details, preferences or the device token',
    access: 'signed_in',
    body: updateUserSchema,
    response: userSchema,
    handle: (context, { viewer, body }) => updateProfile(context, viewer, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: "Delete the signed-in user and the user's orders",
    access: 'signed_in',
    handle: (context, { viewer }) => deleteOwnUser(context, viewer),
  }),
];
