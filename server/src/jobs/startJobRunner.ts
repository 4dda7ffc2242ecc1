import { Logger, run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { ServerContext } from '../context';
import { allocateStock } from '../controllers/orders/allocation';
import { reportRevokedOrders, sendPickupReminders } from '../controllers/orders/reviews';
import { postOrderWebhook } from '../controllers/orders/webhook';
import { unlockStaleJobs } from '../models/jobs';
import { deleteExpiredImports } from './deleteExpiredImports';
import { deleteExpiredRows } from './deleteExpiredRows';
import { emailStaleStock } from './emailStaleStock';
import { emailNotification, postNotificationWebhook } from './notificationDelivery';
import { pushPromotions } from './pushPromotions';
import { createImportTask } from './runImports';

const CRONTAB = `
* * * * * allocate_stock ?max=1
47 * * * * delete_expired_imports ?max=1
17 * * * * delete_expired_rows
*/10 * * * * email_stale_stock ?max=1
*/15 * * * * push_promotions ?max=1
* * * * * report_revoked_orders ?max=1
* * * * * run_imports ?max=1
7 * * * * send_pickup_reminders ?max=1
* * * * * unlock_stale_jobs ?max=1
`;

/** A delivery times out after 8 s, so a job that is locked this long belongs to a killed or disconnected process. */
const MAX_DELIVERY_LOCK_SECONDS = 60;

/** The deliveries that a user is waiting for. They have workers of their own, which no other task can occupy. */
function createUrgentTasks(context: ServerContext): TaskList {
  return {
    email_notification: (_payload, { job }) => emailNotification(context, job),
    post_notification_webhook: (_payload, { job }) => postNotificationWebhook(context, job),
  };
}

function createBackgroundTasks(context: ServerContext): TaskList {
  const runImports = createImportTask(context);
  return {
    allocate_stock: () => allocateStock(context),
    delete_expired_imports: () => deleteExpiredImports(context),
    delete_expired_rows: () => deleteExpiredRows(context),
    email_stale_stock: () => emailStaleStock(context),
    post_order_webhook: (payload) => postOrderWebhook(context, payload),
    post_promotion_webhook: (_payload, { job }) => postNotificationWebhook(context, job),
    push_promotions: (_payload, { abortSignal }) => pushPromotions(context, abortSignal),
    report_revoked_orders: () => reportRevokedOrders(context),
    run_imports: (_payload, { abortSignal }) => runImports(abortSignal),
    send_pickup_reminders: () => sendPickupReminders(context),
    unlock_stale_jobs: () => unlockStaleJobs(context.database, MAX_DELIVERY_LOCK_SECONDS),
  };
}

/** Runs queued and scheduled jobs in this process. Each job runs once, however many processes there are. */
export async function startJobRunner(context: ServerContext, pool: pg.Pool): Promise<Pick<Runner, 'stop'>> {
  const options: RunnerOptions = {
    pgPool: pool,
    concurrency: 4,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    logger: new Logger(
      () => (level, message) => context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
  };
  const runners = [
    await run({ ...options, taskList: createUrgentTasks(context), parsedCronItems: [] }),
    await run({ ...options, taskList: createBackgroundTasks(context), crontab: CRONTAB }),
  ];
  return { stop: async () => void (await Promise.all(runners.map((runner) => runner.stop()))) };
}
