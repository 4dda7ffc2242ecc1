import { hash } from 'node:crypto';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

export interface SignInLimiter {
  /** Counts one code request. Resolves to the seconds until the next is allowed, or 0 when this one is. */
  countCodeRequest(keys: { email: string; address: string }): Promise<number>;
}

const CODE_REQUEST_LIMITS = [
  { key: 'address', points: 300, duration: 60 * 60 },
  { key: 'email', points: 5, duration: 10 * 60 },
  { key: 'email', points: 20, duration: 24 * 60 * 60 },
] as const;

/** Keeps its counters in PostgreSQL, so that the limits hold across server processes. */
export function createSignInLimiter(pool: pg.Pool): SignInLimiter {
  const limits = CODE_REQUEST_LIMITS.map(({ key, points, duration }) => ({
    key,
    limiter: new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: `${key}-${duration}`,
      points,
      duration,
    }),
  }));
  return {
    async countCodeRequest(keys) {
      try {
        for (const { key, limiter } of limits) await limiter.consume(hash('sha256', keys[key]));
        return 0;
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) return Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        throw rejection;
      }
    },
  };
}
