import type { ServiceName, ServiceStatus } from '@coilside/domain/admin';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** An unchanged outcome is written at most once a minute, so that a burst of calls does not queue on one row. */
export async function upsertServiceCall(
  database: Database,
  name: ServiceName,
  calledAt: Date,
  error: string | null,
): Promise<void> {
  await sql`
    INSERT INTO service_calls (name, called_at, error)
    SELECT * FROM (VALUES (${name}, ${calledAt}::timestamptz, ${error})) latest (name, called_at, error)
    WHERE NOT EXISTS (
      SELECT FROM service_calls WHERE name = latest.name AND error IS NOT DISTINCT FROM latest.error
        AND called_at > latest.called_at - interval '1 minute')
    ON CONFLICT (name) DO UPDATE SET called_at = excluded.called_at, error = excluded.error
  `.execute(database);
}

export function selectServiceCalls(
  database: Database,
): Promise<Pick<ServiceStatus, 'name' | 'calledAt' | 'error'>[]> {
  return database.selectFrom('serviceCalls').selectAll().execute();
}

/** Counts, by job name, the jobs that have failed and have attempts left. */
export async function countRetriedJobs(database: Database): Promise<Map<string, number>> {
  const { rows } = await sql<{ taskIdentifier: string; count: number }>`
    SELECT task_identifier, count(*)::integer FROM graphile_worker.jobs
    WHERE last_error IS NOT NULL AND attempts < max_attempts GROUP BY 1
  `.execute(database);
  return new Map(rows.map(({ taskIdentifier, count }) => [taskIdentifier, count]));
}
