import { idSchema } from '@coilside/domain';
import { Logger, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { unlockStaleJobs } from '../models/jobs';
import { deleteExpiredRows } from './deleteExpiredRows';
import { emailNotification, postNotificationWebhook } from './notificationDelivery';
import { pushPromotions } from './pushPromotions';

const CRONTAB = `
17 * * * * delete_expired_rows
*/15 * * * * push_promotions ?max=1
* * * * * unlock_stale_jobs ?max=1
`;

/** Well above the timeouts of one delivery, so only a killed process or a lost database reaches it. */
const MAX_DELIVERY_LOCK_SECONDS = 60;

const deliveryPayloadSchema = z.object({ notificationId: idSchema });

/** Runs queued and scheduled jobs in this process. Each job runs once, however many processes there are. */
export function startJobRunner(context: ServerContext, pool: pg.Pool): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: 4,
    noHandleSignals: true,
    crontab: CRONTAB,
    logger: new Logger(
      () => (level, message) => context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: {
      delete_expired_rows: () => deleteExpiredRows(context),
      email_notification: (payload) =>
        emailNotification(context, deliveryPayloadSchema.parse(payload).notificationId),
      post_notification_webhook: (payload) =>
        postNotificationWebhook(context, deliveryPayloadSchema.parse(payload).notificationId),
      push_promotions: () => pushPromotions(context),
      unlock_stale_jobs: () => unlockStaleJobs(context.database, MAX_DELIVERY_LOCK_SECONDS),
    },
  });
}
