import { sql } from 'kysely';
import type { Database } from '../database/connection';

/**
 * Returns `load` with its last result kept until products, listed pairs, match decisions or the compressor index
 * change. Concurrent callers share one load. Versions are random, so two databases never share a result.
 */
export function cacheByCatalogVersion<Value>(
  load: (database: Database) => Promise<Value>,
): (database: Database) => Promise<Value> {
  let cache: { version: string; value: Promise<Value> } | undefined;
  return async (database) => {
    const { rows } = await sql<{ token: string }>`SELECT token FROM catalog_changes ORDER BY token`.execute(
      database,
    );
    const version = rows.map((row) => row.token).join();
    if (cache?.version !== version) {
      const value = load(database).catch((error: unknown) => {
        cache = undefined;
        throw error;
      });
      cache = { version, value };
    }
    return cache.value;
  };
}
