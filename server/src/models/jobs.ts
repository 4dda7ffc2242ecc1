import { sql } from 'kysely';
import type { Database } from '../database/connection';

export type DeliveryJobName = 'email_notification' | 'post_notification_webhook';

/** With the queue's exponential backoff, the last attempt is about 3.5 hours after the first. */
const MAX_ATTEMPT_COUNT = 10;

export async function enqueueJob(
  database: Database,
  jobName: DeliveryJobName,
  payload: { notificationId: string },
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(${jobName}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPT_COUNT})
  `.execute(database);
}
