import { idSchema } from '@coilside/domain';
import type { Job } from 'graphile-worker';
import { z } from 'zod';
import type { ServerContext } from '../context';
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

export async function emailNotification({ database, mailer }: ServerContext, job: Job): Promise<void> {
  const delivery = await findDueDelivery(database, job);
  if (!delivery) return;
  await mailer.send({ to: delivery.email, subject: delivery.title, text: `${delivery.body}\n` });
}

export async function postNotificationWebhook(
  { database, settings }: ServerContext,
  job: Job,
): Promise<void> {
  const delivery = await findDueDelivery(database, job);
  if (!delivery) return;
  const { email, isOutdated, ...payload } = delivery;
  await postWebhook(settings, 'PUSH_WEBHOOK_URL', { id: `notification_${payload.id}`, payload });
}
