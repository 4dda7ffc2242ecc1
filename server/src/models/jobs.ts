import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** A lower number runs first, so a backlog for a slow webhook does not hold up email. */
const PRIORITY_BY_JOB_NAME = {
  email_notification: 0,
  post_notification_webhook: 1,
  post_promotion_webhook: 2,
};

export type DeliveryJobName = keyof typeof PRIORITY_BY_JOB_NAME;

/** With the queue's exponential backoff, the last attempt is about 3.5 hours after the first. */
const MAX_ATTEMPT_COUNT = 10;

export async function enqueueJob(
  database: Database,
  jobName: DeliveryJobName,
  payload: Record<string, string>,
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(${jobName}, ${JSON.stringify(payload)}::json,
      max_attempts => ${MAX_ATTEMPT_COUNT}, priority => ${PRIORITY_BY_JOB_NAME[jobName]})
  `.execute(database);
}

/** Requeues the jobs of workers that have held a delivery for `maxLockSeconds`. The queue itself waits 4 hours. */
export async function unlockStaleJobs(database: Database, maxLockSeconds: number): Promise<void> {
  await sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs
      WHERE task_identifier = ANY (${Object.keys(PRIORITY_BY_JOB_NAME)})
        AND locked_at < now() - make_interval(secs => ${maxLockSeconds})))
  `.execute(database);
}
