import { maskPrices } from '@coilside/domain';
import { idSchema } from '@coilside/domain';
import type { Job } from 'graphile-worker';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { sendEmail } from '../controllers/email';
import { trackServiceCall } from '../controllers/serviceCalls';
import type { Database } from '../database/connection';
import { postWebhook } from '../integrations/webhook';
import { findNotificationDelivery, type NotificationDelivery } from '../models/notifications';

const payloadSchema = z.object({ notificationId: idSchema });

/**
 * Resolves to undefined when there is nothing left to deliver. First attempts start in the order of their
 * notifications, but a retry could deliver "ready" after "cancelled", so an outdated retry is dropped.
 */
async function findDueDelivery(database: Database, job: Job): Promise<NotificationDelivery | undefined> {
  const delivery = await findNotificationDelivery(database, payloadSchema.parse(job.payload).notificationId);
  return delivery?.isOutdated && job.attempts > 1 ? undefined : delivery;
}

export async function emailNotification(context: ServerContext, job: Job): Promise<void> {
  const delivery = await findDueDelivery(context.database, job);
  if (!delivery) return;
  await sendEmail(context, { to: delivery.email, subject: delivery.title, text: `${delivery.body}\n` });
}

export async function postNotificationWebhook(context: ServerContext, job: Job): Promise<void> {
  const delivery = await findDueDelivery(context.database, job);
  if (!delivery) return;
  const { email, isOutdated, ...notification } = delivery;
  // The phone shows a push without the app, so the "Hide prices" switch cannot reach an account's price in it.
  const hasAccountPrice = delivery.target?.kind === 'order' && maskPrices(delivery.body) !== delivery.body;
  const payload = hasAccountPrice
    ? { ...notification, body: 'Open the order for the details.' }
    : notification;
  const message = { id: `notification_${payload.id}`, payload };
  await trackServiceCall(context, 'push_webhook', postWebhook(context.settings, 'PUSH_WEBHOOK_URL', message));
}
