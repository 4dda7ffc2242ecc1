import type { NotificationTarget } from '@coilside/domain';
import type { DatabaseTransaction } from '../database/connection';
import { enqueueJobs } from '../models/jobs';
import { insertNotifications } from '../models/notifications';
import type { Clock } from './clock';

export interface PushOptions {
  /** The transaction of the change that is announced; the notification commits with it. */
  transaction: DatabaseTransaction;
  target?: NotificationTarget;
  /** Also delivers by email, for news that a closed app must not miss. */
  emailCopy?: boolean;
}

export interface PushChannel {
  /** With several ids, each user receives the same message. */
  send(userId: string | readonly string[], title: string, body: string, options: PushOptions): Promise<void>;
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
      const notificationIds = await insertNotifications(transaction, [userId].flat(), {
        title,
        body,
        target,
        createdAt: clock.getTime(),
      });
      const payloads = notificationIds.map((notificationId) => ({ notificationId }));
      const webhookJobName =
        target?.kind === 'promotion' ? 'post_promotion_webhook' : 'post_notification_webhook';
      if (hasWebhook) await enqueueJobs(transaction, webhookJobName, payloads);
      if (emailCopy) await enqueueJobs(transaction, 'email_notification', payloads);
    },
  };
}
