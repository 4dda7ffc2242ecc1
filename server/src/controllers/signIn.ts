import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  LONG_CODE_DIGIT_COUNT,
  LONG_CODE_INTERVAL_MINUTES,
  SHORT_CODE_LIFETIME_MINUTES,
  type RequestCodeRequest,
  type Session,
  type VerifyCodeRequest,
} from '@coilside/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { ApiError } from '../ApiError';
import type { ServerContext } from '../context';
import { DatabaseUnavailableError } from '../database/errors';
import type { CountedRequest } from '../integrations/requestLimiter';
import {
  claimSignInAttempt,
  deleteLongCode,
  deleteSignInCodes,
  hasLongCode,
  insertLongCode,
  type SignInClient,
  upsertSignInCode,
} from '../models/signInCodes';
import { getDistributor } from './distributor';
import { sendEmail } from './email';
import { createSession, hashToken, loadViewer } from './sessions';

const SHORT_CODE_DIGIT_COUNT = 6;
/**
 * A short code works from any address, since a phone may change networks before the code is typed. Its last two
 * attempts are kept for the address that requested it, so that a stranger's guesses cannot void it.
 */
const ATTEMPT_LIMITS = { sameAddress: 5, otherAddress: 3 };

function generateCode(digitCount: number): string {
  return Array.from({ length: digitCount }, () => randomInt(10)).join('');
}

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

/** If the email is not sent, it runs `rollBack` and rejects with 502. */
async function emailCode(
  context: ServerContext,
  { email, codeText, lifetimeMinutes }: { email: string; codeText: string; lifetimeMinutes: number },
  rollBack: () => Promise<unknown>,
): Promise<void> {
  try {
    await sendEmail(context, {
      to: email,
      subject: `Your ${(await getDistributor(context)).name} sign-in code`,
      text: `Your sign-in code is ${codeText}\n\nIt works once, for ${lifetimeMinutes} minutes.\nIf you did not ask for it, ignore this email.\n`,
    });
  } catch (error) {
    context.logger.error({ err: error }, 'The sign-in email could not be sent');
    await rollBack();
    if (error instanceof DatabaseUnavailableError) throw error;
    throw new ApiError(
      502,
      'mail_unavailable',
      'The SMTP server did not accept the sign-in email; retry later',
    );
  }
}

async function sendShortCode(context: ServerContext, client: SignInClient): Promise<void> {
  const { database, settings, clock } = context;
  const { email, address } = client;
  const { refund } = await context.requestLimiter.countRequest({
    code_requests_per_client: buildClientKey(client),
    code_requests_per_address: address,
    code_requests_per_email: email,
  });
  const code = generateCode(SHORT_CODE_DIGIT_COUNT);
  await emailCode(context, { email, codeText: code, lifetimeMinutes: SHORT_CODE_LIFETIME_MINUTES }, refund);
  await upsertSignInCode(database, {
    ...client,
    codeHash: hashCode(settings.AUTH_SECRET, email, code),
    expiresAt: addMinutes(clock.getTime(), SHORT_CODE_LIFETIME_MINUTES),
  });
}

/**
 * The fallback for an email whose limits a stranger has used up. A long code cannot be guessed, so it needs no limit
 * on attempts, and no request replaces it. Only the first request of each interval sends an email. Whoever made that
 * request, the owner of the mailbox then has a code that is valid until the end of the next interval.
 */
async function sendLongCode(context: ServerContext, { email, address }: SignInClient): Promise<void> {
  const { database, settings, clock } = context;
  const { refund } = await context.requestLimiter.countRequest({ code_requests_per_address: address });
  const code = generateCode(LONG_CODE_DIGIT_COUNT);
  const codeHash = hashCode(settings.AUTH_SECRET, email, code);
  const intervalMs = minutesToMilliseconds(LONG_CODE_INTERVAL_MINUTES);
  const intervalIndex = Math.floor(clock.getTime().getTime() / intervalMs);
  const expiresAt = new Date((intervalIndex + 2) * intervalMs);
  if (!(await insertLongCode(database, { email, codeHash, expiresAt }))) return;
  const codeText = code.replace(/\d{4}\B/g, '$& ');
  await emailCode(context, { email, codeText, lifetimeMinutes: LONG_CODE_INTERVAL_MINUTES }, () =>
    Promise.all([refund(), deleteLongCode(database, email, codeHash)]),
  );
}

/**
 * Emails a code. A failed send counts toward no limit and leaves the previous code valid.
 * It reads no user row, so the response cannot reveal who has an account.
 */
export function sendSignInCode(
  context: ServerContext,
  { isLong, ...client }: RequestCodeRequest & SignInClient,
): Promise<void> {
  return isLong ? sendLongCode(context, client) : sendShortCode(context, client);
}

/**
 * An email allows 100 wrong short codes a day, so a day of guessing succeeds 1 time in 10,000. The first 25 may come
 * from anywhere. Of the other 75 each address gets 3, so that one stranger cannot use up the user's attempts.
 */
function countGuess({ requestLimiter }: ServerContext, client: SignInClient): Promise<CountedRequest> {
  return requestLimiter.countRequest({ guesses_per_email: client.email }).catch(() =>
    requestLimiter.countRequest({
      reserve_guesses_per_client: buildClientKey(client),
      reserve_guesses_per_email: client.email,
    }),
  );
}

/** Call it outside a transaction, so that a wrong guess stays counted. */
async function checkShortCode(
  context: ServerContext,
  client: SignInClient,
  codeHash: Buffer,
  now: Date,
): Promise<boolean> {
  const storedHash = await claimSignInAttempt(context.database, client, ATTEMPT_LIMITS, now);
  if (!storedHash) return false;
  const countedGuess = await countGuess(context, client);
  const isCorrect = timingSafeEqual(storedHash, codeHash);
  if (isCorrect) await countedGuess.refund();
  return isCorrect;
}

export async function verifySignInCode(
  context: ServerContext,
  { code, ...client }: VerifyCodeRequest & SignInClient,
): Promise<Session> {
  const { database, settings, clock } = context;
  const { email } = client;
  const now = clock.getTime();
  const codeHash = hashCode(settings.AUTH_SECRET, email, code);
  const isCorrect =
    code.length === LONG_CODE_DIGIT_COUNT
      ? await hasLongCode(database, email, codeHash, now)
      : await checkShortCode(context, client, codeHash, now);
  if (!isCorrect) throw createInvalidCodeError();
  const token = await database.transaction().execute(async (transaction) => {
    if (!(await deleteSignInCodes(transaction, email, codeHash))) throw createInvalidCodeError();
    return createSession(transaction, email, now);
  });
  const { user } = await loadViewer(context, hashToken(token));
  return { token, user, isNewUser: user.createdAt === now.toISOString() };
}
