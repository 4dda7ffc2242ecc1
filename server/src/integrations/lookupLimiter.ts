import { RateLimiterMemory } from 'rate-limiter-flexible';

const HOUR_SECONDS = 60 * 60;
const MAX_HOURLY_REPORT_COUNT = 120;

/** A client is a user's id, or a guest's address. */
export interface LookupLimiter {
  /** Counts a report of `client`. Resolves to false past its hourly limit. */
  acceptReport(client: string): Promise<boolean>;
  /** Resolves to false when `client` has reported `lookupKey` within the hour. */
  acceptLookup(client: string, lookupKey: string): Promise<boolean>;
}

function consumePoint(limiter: RateLimiterMemory, key: string): Promise<boolean> {
  return limiter.consume(key).then(
    () => true,
    () => false,
  );
}

/** Keeps its counters in this process's memory, since the database must not link a client to what it looked up. */
export function createLookupLimiter(): LookupLimiter {
  const reportLimiter = new RateLimiterMemory({ points: MAX_HOURLY_REPORT_COUNT, duration: HOUR_SECONDS });
  const repeatLimiter = new RateLimiterMemory({ points: 1, duration: HOUR_SECONDS });
  return {
    acceptReport: (client) => consumePoint(reportLimiter, client),
    acceptLookup: (client, lookupKey) => consumePoint(repeatLimiter, `${client} ${lookupKey}`),
  };
}
