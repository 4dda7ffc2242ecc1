import { hash } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../ApiError';
import { DatabaseUnavailableError, isAvailabilityError } from '../database/errors';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Each window allows `points` requests in `duration` seconds. A client is one email at one IP address. */
const WINDOWS_BY_LIMIT = {
  code_requests_per_address: [{ points: 300, duration: HOUR_SECONDS }],
  code_requests_per_client: [
    { points: 5, duration: 10 * 60 },
    { points: 20, duration: DAY_SECONDS },
  ],
  code_requests_per_email: [{ points: 30, duration: 10 * 60 }],
  guesses_per_email: [{ points: 25, duration: DAY_SECONDS }],
  reserve_guesses_per_client: [{ points: 3, duration: DAY_SECONDS }],
  reserve_guesses_per_email: [{ points: 75, duration: DAY_SECONDS }],
  account_requests_per_email: [
    { points: 5, duration: HOUR_SECONDS },
    { points: 10, duration: DAY_SECONDS },
  ],
  nameplate_reads_per_user: [{ points: 120, duration: HOUR_SECONDS }],
  counter_questions_per_user: [{ points: 30, duration: HOUR_SECONDS }],
};

type LimitName = keyof typeof WINDOWS_BY_LIMIT;

export interface CountedRequest {
  /** Takes the request out of its limits again. */
  refund(): Promise<void>;
}

/** Limits the requests that send an email, notify staff, read a photo or guess a sign-in code. */
export interface RequestLimiter {
  /** Counts one request in each given limit, under that limit's key. Past any of them, it counts none and rejects with 429. */
  countRequest(keysByLimit: Partial<Record<LimitName, string>>): Promise<CountedRequest>;
}

function convertRejection(rejection: unknown, limitName: string): unknown {
  if (!(rejection instanceof RateLimiterRes)) {
    return isAvailabilityError(rejection) ? new DatabaseUnavailableError(rejection) : rejection;
  }
  const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
  const detail = `The limit ${limitName} is reached; retry in ${retryAfterSeconds} s`;
  return new ApiError(429, 'rate_limited', detail, { retryAfterSeconds });
}

/** Keeps its counters in PostgreSQL, so that they hold across server processes. */
export function createSharedLimiter(
  pool: pg.Pool,
  options: { keyPrefix: string; points: number; duration: number },
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    ...options,
  });
}

export function createRequestLimiter(pool: pg.Pool): RequestLimiter {
  const limitersByName = mapValues(WINDOWS_BY_LIMIT, (windows, limitName) =>
    windows.map((window) =>
      createSharedLimiter(pool, { keyPrefix: `${limitName}-${window.duration}`, ...window }),
    ),
  );
  return {
    async countRequest(keysByLimit) {
      const counters: { limiter: RateLimiterPostgres; keyHash: string }[] = [];
      async function refund(): Promise<void> {
        await Promise.allSettled(counters.map(({ limiter, keyHash }) => limiter.reward(keyHash)));
      }
      for (const [limitName, key] of Object.entries(keysByLimit)) {
        const keyHash = hash('sha256', key);
        for (const limiter of limitersByName[limitName as LimitName]) {
          // `consume` also counts the request that it rejects.
          counters.push({ limiter, keyHash });
          await limiter.consume(keyHash).catch(async (rejection: unknown) => {
            if (rejection instanceof RateLimiterRes) await refund();
            throw convertRejection(rejection, limitName);
          });
        }
      }
      return { refund };
    },
  };
}
