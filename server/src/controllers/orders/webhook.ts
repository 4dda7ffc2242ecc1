import { randomUUID } from 'node:crypto';
import { setErpNumberSchema, type OrderEvent } from '@coilside/domain';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { DatabaseTransaction } from '../../database/connection';
import { postWebhook } from '../../integrations/webhook';
import { findErpOrder } from '../../models/erpOrders';
import { enqueueJobs } from '../../models/jobs';
import { setMissingErpNumber } from '../../models/orders';
import { trackServiceCall } from '../serviceCalls';

/** These events change no part, quantity or price of an order, and do not start or end it. */
const UNSENT_EVENT_TYPES: readonly OrderEvent['type'][] = [
  'on_the_way',
  'arrived',
  'stock_expected',
  'substitute_proposed',
  'substitute_withdrawn',
  'substitute_declined',
];

const payloadSchema = z.looseObject({ id: z.string(), order: z.looseObject({ id: z.string() }) });

const responseSchema = z.object({
  erpNumber: z.union([z.int().transform(String), setErpNumberSchema.shape.erpNumber]),
});

/** Queues the order as it is now, so that the event outlasts later changes and the deletion of the user. */
export async function enqueueOrderWebhook(
  { settings }: ServerContext,
  transaction: DatabaseTransaction,
  orderId: string,
  type: OrderEvent['type'],
): Promise<void> {
  if (!settings.ORDER_WEBHOOK_URL || UNSENT_EVENT_TYPES.includes(type)) return;
  const order = await findErpOrder(transaction, orderId);
  const payload = { id: `order_${randomUUID()}`, type: `order.${type}`, order };
  await enqueueJobs(transaction, 'post_order_webhook', [payload]);
}

/** Posts a queued event, and stores the ERP number if the response holds one. Any other 2xx body is ignored. */
export async function postOrderWebhook(context: ServerContext, payload: unknown): Promise<void> {
  const { database, settings } = context;
  const { id, order } = payloadSchema.parse(payload);
  const webhookCall = postWebhook(settings, 'ORDER_WEBHOOK_URL', { id, payload });
  const responseText = await trackServiceCall(context, 'order_webhook', webhookCall);
  const [, response] = attempt(() => responseSchema.parse(JSON.parse(responseText)));
  const erpNumber = response?.erpNumber;
  if (!erpNumber) return;
  await database
    .transaction()
    .execute((transaction) => setMissingErpNumber(transaction, order.id, erpNumber));
}
