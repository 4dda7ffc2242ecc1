import type { NotificationTarget } from '@coilside/domain';
import type { DatabaseTransaction } from '../database/connection';
import { enqueueJob } from '../models/jobs';
import { insertNotification } from '../models/notifications';
import type { Clock } from './clock';

export interface PushOptions {
  /** The transaction of the change that is announced; the notification commits with it. */
  transaction: DatabaseTransaction;
  target?: NotificationTarget;
  /** Also delivers by email, for news that a closed app must not miss. */
  emailCopy?: boolean;
}

export interface PushChannel {
  send(userId: string, title: string, body: string, options: PushOptions): Promise<void>;
}

/** Stores each notification for the app to receive from the API, and queues its outside deliveries. */
export function createDatabasePushChannel({
  hasWebhook,
  clock,
}: {
  hasWebhook: boolean;
  clock: Clock;
}): PushChannel {
  return {
    async send(userId, title, body, { transaction, target, emailCopy }) {
      const notificationId = await insertNotification(transaction, {
        userId,
        title,
        body,
        target,
        createdAt: clock.getTime().toISOString(),
      });
      const webhookJobName =
        target?.kind === 'promotion' ? 'post_promotion_webhook' : 'post_notification_webhook';
      if (hasWebhook) await enqueueJob(transaction, webhookJobName, { notificationId });
      if (emailCopy) await enqueueJob(transaction, 'email_notification', { notificationId });
    },
  };
}
