import type { Database } from '../database/connection';

/** Deletes the counters of `RequestLimiter` whose window has ended. */
export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
}
