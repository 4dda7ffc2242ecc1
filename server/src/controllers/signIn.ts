import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { Session, VerifyCodeRequest } from '@coilside/domain';
import { addMinutes } from 'date-fns';
import { ApiError } from '../ApiError';
import type { ServerContext } from '../context';
import { claimSignInAttempt, deleteSignInCode, upsertSignInCode } from '../models/signInCodes';
import { createSession, hashToken, loadViewer } from './sessions';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function hashCode(secret: string, email: string, code: string): Buffer {
  return createHmac('sha256', secret).update(`${email}:${code}`).digest();
}

function createInvalidCodeError(): ApiError {
  return new ApiError(
    400,
    'invalid_code',
    `code is wrong, expired, used, or past its ${MAX_ATTEMPT_COUNT} attempts`,
  );
}

/** Emails a new code. It reads no user row, so the response cannot reveal who has an account. */
export async function sendSignInCode(context: ServerContext, email: string, address: string): Promise<void> {
  const { database, settings, clock, mailer, logger } = context;
  await context.requestLimiter.countRequest('code_requests_per_address', address);
  await context.requestLimiter.countRequest('code_requests_per_email', email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await upsertSignInCode(database, {
    email,
    codeHash: hashCode(settings.AUTH_SECRET, email, code),
    expiresAt: addMinutes(clock.getTime(), CODE_LIFETIME_MINUTES),
  });
  try {
    await mailer.send({
      to: email,
      subject: `Your ${settings.DISTRIBUTOR_NAME} sign-in code`,
      text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes.\nIf you did not ask for it, ignore this email.\n`,
    });
  } catch (error) {
    logger.error({ err: error }, 'The sign-in email could not be sent');
    throw new ApiError(
      502,
      'mail_unavailable',
      'The SMTP server did not accept the sign-in email; retry later',
    );
  }
}

export async function verifySignInCode(
  context: ServerContext,
  { email, code }: VerifyCodeRequest,
): Promise<Session> {
  const { database, settings, clock } = context;
  const now = clock.getTime();
  const codeHash = hashCode(settings.AUTH_SECRET, email, code);
  // Outside the transaction, so that a wrong guess stays counted.
  const storedHash = await claimSignInAttempt(database, email, MAX_ATTEMPT_COUNT, now);
  if (!storedHash || !timingSafeEqual(storedHash, codeHash)) throw createInvalidCodeError();
  const token = await database.transaction().execute(async (transaction) => {
    if (!(await deleteSignInCode(transaction, email, codeHash))) throw createInvalidCodeError();
    return createSession(transaction, email, now);
  });
  const { user } = await loadViewer(context, hashToken(token));
  return { token, user };
}
