import type { ServerContext } from '../context';
import { findNotificationDelivery } from '../models/notifications';

const WEBHOOK_TIMEOUT_MS = 8000;

export async function emailNotification(
  { database, mailer }: ServerContext,
  notificationId: string,
): Promise<void> {
  const delivery = await findNotificationDelivery(database, notificationId);
  if (delivery)
    await mailer.send({ to: delivery.email, subject: delivery.title, text: `${delivery.body}\n` });
}

export async function postNotificationWebhook(
  { database, settings }: ServerContext,
  notificationId: string,
): Promise<void> {
  const delivery = await findNotificationDelivery(database, notificationId);
  if (!delivery || !settings.PUSH_WEBHOOK_URL) return;
  const { email, ...payload } = delivery;
  const response = await fetch(settings.PUSH_WEBHOOK_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(payload),
    redirect: 'error',
    signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`PUSH_WEBHOOK_URL returned status ${response.status}`);
}
