import { hash, randomBytes } from 'node:crypto';
import { differenceInHours } from 'date-fns/differenceInHours';
import { subDays } from 'date-fns/subDays';
import { ApiError } from '../ApiError';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/connection';
import { deleteSession, findSessionUser, insertSession, updateSessionLastUsed } from '../models/sessions';
import { lockUser, upsertUser } from '../models/users';
import type { Viewer } from './viewer';

export const SESSION_IDLE_DAYS = 90;

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Creates a session for `email`, and the user too when there is none. Returns the bearer token. */
export async function createSession(database: Database, email: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, hashToken(token), await upsertUser(database, email, now), now);
  return token;
}

export async function loadViewer({ database, clock }: ServerContext, tokenHash: Buffer): Promise<Viewer> {
  const now = clock.getTime();
  const sessionUser = await findSessionUser(database, tokenHash);
  if (!sessionUser || new Date(sessionUser.lastUsedAt) < subDays(now, SESSION_IDLE_DAYS)) {
    throw new ApiError(401, 'unauthenticated', 'The bearer token is unknown, revoked or expired');
  }
  const { accountId, lastUsedAt, ...user } = sessionUser;
  if (differenceInHours(now, lastUsedAt) >= 1) await updateSessionLastUsed(database, tokenHash, now);
  return { user, accountId, tokenHash, requestedAt: now };
}

/** Serializes a write with the viewer's other writes and deletion. Rejects with 401 if the deletion came first. */
export async function lockViewer(transaction: DatabaseTransaction, { user }: Viewer): Promise<void> {
  if (await lockUser(transaction, user.id)) return;
  throw new ApiError(401, 'unauthenticated', `User ${user.id} was deleted`);
}

export function revokeSession({ database }: ServerContext, viewer: Viewer): Promise<void> {
  return deleteSession(database, viewer.tokenHash);
}
