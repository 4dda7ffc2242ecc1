import { createHmac } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { ServerSettings, WebhookSettingName } from '../config/settings';

const TIMEOUT_MS = 8000;

interface WebhookMessage {
  /** The same on every attempt, so that the receiver can ignore a repeat. It must hold no period. */
  id: string;
  payload: unknown;
}

/**
 * Posts `payload` as JSON to the URL in the setting `settingName`, with a Standard Webhooks signature.
 * Does nothing when that setting is unset, and rejects unless a 2xx status arrives within `TIMEOUT_MS`.
 * Resolves to the response's body.
 */
export async function postWebhook(
  settings: ServerSettings,
  settingName: WebhookSettingName,
  { id, payload }: WebhookMessage,
): Promise<string> {
  const { [settingName]: url, WEBHOOK_SECRET: secret } = settings;
  if (!url || !secret) return '';
  const body = JSON.stringify(payload);
  const timestamp = String(getUnixTime(Date.now()));
  const signature = createHmac('sha256', secret).update(`${id}.${timestamp}.${body}`).digest('base64');
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'Webhook-Id': id,
      'Webhook-Timestamp': timestamp,
      'Webhook-Signature': `v1,${signature}`,
    },
    body,
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`${settingName} returned status ${response.status}`);
  return responseText;
}
