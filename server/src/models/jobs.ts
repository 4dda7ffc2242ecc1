import { sql } from 'kysely';
import type { Database } from '../database/connection';

/**
 * A lower `priority` runs first, so a backlog for a slow webhook does not hold up email. With the queue's
 * exponential backoff, 10 attempts take about 3.5 hours, and 25 about 4 days, which outlasts a long weekend.
 */
const OPTIONS_BY_JOB_NAME = {
  email_notification: { priority: 0, maxAttemptCount: 10 },
  post_notification_webhook: { priority: 1, maxAttemptCount: 10 },
  post_order_webhook: { priority: 1, maxAttemptCount: 25 },
  post_promotion_webhook: { priority: 2, maxAttemptCount: 10 },
};

export type DeliveryJobName = keyof typeof OPTIONS_BY_JOB_NAME;

/** Queues one job for each of `payloads`. */
export async function enqueueJobs(
  database: Database,
  jobName: DeliveryJobName,
  payloads: Record<string, unknown>[],
): Promise<void> {
  const { priority, maxAttemptCount } = OPTIONS_BY_JOB_NAME[jobName];
  await sql`
    SELECT graphile_worker.add_job(${jobName}, payload, max_attempts => ${maxAttemptCount}, priority => ${priority})
    FROM json_array_elements(${JSON.stringify(payloads)}) payload
  `.execute(database);
}

/** Requeues the jobs of workers that have held a delivery for `maxLockSeconds`. The queue itself waits 4 hours. */
export async function unlockStaleJobs(database: Database, maxLockSeconds: number): Promise<void> {
  await sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs
      WHERE task_identifier = ANY (${Object.keys(OPTIONS_BY_JOB_NAME)})
        AND locked_at < now() - make_interval(secs => ${maxLockSeconds})))
  `.execute(database);
}
