import { hash } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../ApiError';
import { DatabaseUnavailableError, isAvailabilityError } from '../database/errors';

const HOUR_SECONDS = 60 * 60;

/** Each window allows `points` requests in `duration` seconds. */
const WINDOWS_BY_LIMIT = {
  code_requests_per_address: [{ points: 300, duration: HOUR_SECONDS }],
  code_requests_per_email: [
    { points: 5, duration: 10 * 60 },
    { points: 20, duration: 24 * HOUR_SECONDS },
  ],
  account_requests_per_email: [
    { points: 5, duration: HOUR_SECONDS },
    { points: 10, duration: 24 * HOUR_SECONDS },
  ],
};

/** Limits the requests that send an email or notify staff. */
export interface RequestLimiter {
  /** Counts one request of `key`, and rejects with 429 when it is past the limit. */
  countRequest(limitName: keyof typeof WINDOWS_BY_LIMIT, key: string): Promise<void>;
}

function convertRejection(rejection: unknown, limitName: string): unknown {
  if (!(rejection instanceof RateLimiterRes)) {
    return isAvailabilityError(rejection) ? new DatabaseUnavailableError(rejection) : rejection;
  }
  const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
  const detail = `The limit ${limitName} is reached; retry in ${retryAfterSeconds} s`;
  return new ApiError(429, 'rate_limited', detail, { retryAfterSeconds });
}

/** Keeps its counters in PostgreSQL, so that the limits hold across server processes. */
export function createRequestLimiter(pool: pg.Pool): RequestLimiter {
  const limitersByName = mapValues(WINDOWS_BY_LIMIT, (windows, limitName) =>
    windows.map(
      (window) =>
        new RateLimiterPostgres({
          storeClient: pool,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
          clearExpiredByTimeout: false,
          keyPrefix: `${limitName}-${window.duration}`,
          ...window,
        }),
    ),
  );
  return {
    async countRequest(limitName, key) {
      try {
        for (const limiter of limitersByName[limitName]) await limiter.consume(hash('sha256', key));
      } catch (rejection) {
        throw convertRejection(rejection, limitName);
      }
    },
  };
}
