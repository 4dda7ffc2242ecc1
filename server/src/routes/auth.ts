import { requestCodeSchema, sessionSchema, verifyCodeSchema } from '@coilside/domain';
import { revokeSession } from '../controllers/sessions';
import { sendSignInCode, verifySignInCode } from '../controllers/signIn';
import { defineRoute } from './defineRoute';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/request-code',
    summary: 'Email a six-digit sign-in code. After a 429, ask for a long one',
    access: 'public',
    body: requestCodeSchema,
    handle: (context, { body, address }) => sendSignInCode(context, { ...body, address }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a bearer token',
    access: 'public',
    body: verifyCodeSchema,
    response: sessionSchema,
    handle: (context, { body, address }) => verifySignInCode(context, { ...body, address }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the bearer token',
    access: 'signed_in',
    handle: (context, { viewer }) => revokeSession(context, viewer),
  }),
];
