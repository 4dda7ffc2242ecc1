import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { Session, VerifyCodeRequest } from '@coilside/domain';
import { addMinutes } from 'date-fns';
import { ApiError } from '../ApiError';
import type { ServerContext } from '../context';
import type { CountedRequest } from '../integrations/requestLimiter';
import {
  claimSignInAttempt,
  deleteSignInCodes,
  type SignInClient,
  upsertSignInCode,
} from '../models/signInCodes';
import { getDistributor } from './distributor';
import { sendEmail } from './email';
import { createSession, hashToken, loadViewer } from './sessions';

const CODE_LIFETIME_MINUTES = 10;
/**
 * A code works from any address, since a phone may change networks before the code is typed. Its last two
 * attempts are kept for the address that requested it, so that a stranger's guesses cannot void it.
 */
const ATTEMPT_LIMITS = { sameAddress: 5, otherAddress: 3 };

function hashCode(secret: string, email: string, code: string): Buffer {
  return createHmac('sha256', secret).update(`${email}:${code}`).digest();
}

function createInvalidCodeError(): ApiError {
  return new ApiError(
    400,
    'invalid_code',
    `code is wrong, expired, used, or past its ${ATTEMPT_LIMITS.sameAddress} attempts`,
  );
}

function buildClientKey({ email, address }: SignInClient): string {
  return `${email} ${address}`;
}

/**
 * Emails a new code. A failed send counts toward no limit and leaves the previous code valid.
 * It reads no user row, so the response cannot reveal who has an account.
 */
export async function sendSignInCode(context: ServerContext, client: SignInClient): Promise<void> {
  const { database, settings, clock, logger } = context;
  const { email, address } = client;
  const distributor = await getDistributor(context);
  const countedRequest = await context.requestLimiter.countRequest({
    code_requests_per_client: buildClientKey(client),
    code_requests_per_address: address,
    code_requests_per_email: email,
  });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await sendEmail(context, {
      to: email,
      subject: `Your ${distributor.name} sign-in code`,
      text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes.\nIf you did not ask for it, ignore this email.\n`,
    });
  } catch (error) {
    logger.error({ err: error }, 'The sign-in email could not be sent');
    await countedRequest.refund();
    throw new ApiError(
      502,
      'mail_unavailable',
      'The SMTP server did not accept the sign-in email; retry later',
    );
  }
  await upsertSignInCode(database, {
    ...client,
    codeHash: hashCode(settings.AUTH_SECRET, email, code),
    expiresAt: addMinutes(clock.getTime(), CODE_LIFETIME_MINUTES),
  });
}

/**
 * An email allows 100 wrong guesses a day: 25 from anywhere, and then a reserve of 75, of which each address gets 3.
 * So a day of guessing succeeds 1 time in 10,000, and a stranger needs 25 addresses to leave the user no attempt.
 */
function countGuess({ requestLimiter }: ServerContext, client: SignInClient): Promise<CountedRequest> {
  return requestLimiter.countRequest({ guesses_per_email: client.email }).catch(() =>
    requestLimiter.countRequest({
      reserve_guesses_per_client: buildClientKey(client),
      reserve_guesses_per_email: client.email,
    }),
  );
}

export async function verifySignInCode(
  context: ServerContext,
  { code, ...client }: VerifyCodeRequest & SignInClient,
): Promise<Session> {
  const { database, settings, clock } = context;
  const { email } = client;
  const now = clock.getTime();
  const codeHash = hashCode(settings.AUTH_SECRET, email, code);
  // Outside the transaction, so that a wrong guess stays counted.
  const storedHash = await claimSignInAttempt(database, client, ATTEMPT_LIMITS, now);
  if (!storedHash) throw createInvalidCodeError();
  const countedGuess = await countGuess(context, client);
  if (!timingSafeEqual(storedHash, codeHash)) throw createInvalidCodeError();
  await countedGuess.refund();
  const token = await database.transaction().execute(async (transaction) => {
    if (!(await deleteSignInCodes(transaction, email, codeHash))) throw createInvalidCodeError();
    return createSession(transaction, email, now);
  });
  const { user } = await loadViewer(context, hashToken(token));
  return { token, user, isNewUser: user.createdAt === now.toISOString() };
}
