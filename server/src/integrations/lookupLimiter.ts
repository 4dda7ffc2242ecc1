import { createHmac } from 'node:crypto';
import { LOOKUP_RETENTION_DAYS } from '@coilside/domain/admin';
import type pg from 'pg';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createSharedLimiter } from './requestLimiter';

const HOUR_SECONDS = 60 * 60;
const MAX_HOURLY_REPORT_COUNT = 120;

/** A client is a user's id, or a guest's address. */
export interface LookupLimiter {
  /** Counts a report of `client`. Resolves to false past its hourly limit. */
  acceptReport(client: string): Promise<boolean>;
  /** Resolves to false when `client` has reported `lookupKey` within the hour. */
  acceptLookup(client: string, lookupKey: string): Promise<boolean>;
  /** Records that `accountId` looked up `number`, and resolves to the number of accounts that have. */
  countAccounts(number: string, accountId: string): Promise<number>;
}

function consumePoint(limiter: RateLimiterMemory, key: string): Promise<boolean> {
  return limiter.consume(key).then(
    () => true,
    () => false,
  );
}

/** The database must not link a client to what it looked up, so a counter is in memory or under a keyed hash. */
export function createLookupLimiter(pool: pg.Pool, secret: string): LookupLimiter {
  const reportLimiter = new RateLimiterMemory({ points: MAX_HOURLY_REPORT_COUNT, duration: HOUR_SECONDS });
  const repeatLimiter = new RateLimiterMemory({ points: 1, duration: HOUR_SECONDS });
  const accountCounter = createSharedLimiter(pool, {
    keyPrefix: 'accounts_per_number',
    points: 1,
    duration: LOOKUP_RETENTION_DAYS * 24 * HOUR_SECONDS,
  });
  const hashKey = (key: string): string => createHmac('sha256', secret).update(key).digest('hex');
  return {
    acceptReport: (client) => consumePoint(reportLimiter, client),
    acceptLookup: (client, lookupKey) => consumePoint(repeatLimiter, `${client} ${lookupKey}`),
    async countAccounts(number, accountId) {
      const { isFirstInDuration } = await accountCounter.penalty(hashKey(`${number} ${accountId}`));
      const numberKey = hashKey(number);
      const total = await (isFirstInDuration
        ? accountCounter.penalty(numberKey)
        : accountCounter.get(numberKey));
      return total?.consumedPoints ?? 1;
    },
  };
}
