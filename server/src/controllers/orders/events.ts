import type { Order, OrderEvent } from '@coilside/domain';
import { uniq } from 'es-toolkit';
import { createNotFoundError } from '../../ApiError';
import type { ServerContext } from '../../context';
import type { DatabaseTransaction } from '../../database/connection';
import { lockRecipients } from '../../models/notifications';
import { insertOrderEvent } from '../../models/orders';
import { selectStaffUserIds } from '../../models/users';
import { notifyUsers } from '../notifications';
import { findOrder } from './access';
import { composeEventNotices, type OrderNotice } from './messages';
import { enqueueOrderWebhook } from './webhook';

export type NewOrderEvent = Pick<OrderEvent, 'type' | 'actor'> & { details?: string[] };

/** One transaction that changes orders. */
export interface OrderTransaction {
  context: ServerContext;
  transaction: DatabaseTransaction;
  /** Null in a job. */
  actorUserId: string | null;
  now: Date;
  /** Sent just before the commit, because recipients are the last locks that a transaction may take. */
  notices: OrderNotice[];
}

/** The actor is never a recipient. */
async function sendNotices({ context, transaction, actorUserId, notices }: OrderTransaction): Promise<void> {
  const deliveries = [];
  for (const { order, audience, ...content } of notices) {
    const isForStaff = audience === 'staff';
    const userIds = isForStaff ? await selectStaffUserIds(transaction, order.storeId) : [order.userId];
    deliveries.push({
      userIds: userIds.filter((userId) => userId !== actorUserId),
      message: { ...content, target: { kind: isForStaff ? 'staff_order' : 'order', id: order.id } } as const,
    });
  }
  if (deliveries.length > 1)
    await lockRecipients(transaction, uniq(deliveries.flatMap(({ userIds }) => userIds)));
  for (const { userIds, message } of deliveries) await notifyUsers(context, transaction, userIds, message);
}

/**
 * Runs `task` in a transaction, and then sends its notices. `now` is read after `acquireLock`, so that a change
 * that waited for another also has the later time.
 */
export function runOrderTransaction<Result>(
  context: ServerContext,
  actorUserId: string | null,
  acquireLock: (transaction: DatabaseTransaction) => Promise<void>,
  task: (scope: OrderTransaction) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction().execute(async (transaction) => {
    await acquireLock(transaction);
    const scope = { context, transaction, actorUserId, now: context.clock.getTime(), notices: [] };
    const result = await task(scope);
    await sendNotices(scope);
    return result;
  });
}

export async function reloadOrder({ transaction, now }: OrderTransaction, orderId: string): Promise<Order> {
  const storedOrder = await findOrder(transaction, orderId, now);
  if (!storedOrder) throw createNotFoundError('Order', orderId);
  return storedOrder.order;
}

/** Appends an event to the history, announces it unless the order was never submitted, and returns the order. */
export async function publishOrderEvent(
  scope: OrderTransaction,
  orderId: string,
  { type, actor, details = [] }: NewOrderEvent,
): Promise<Order> {
  const { transaction, actorUserId, now } = scope;
  const event = { type, actor, details };
  await insertOrderEvent(transaction, {
    ...event,
    orderId,
    actorUserId: actor === 'system' ? null : actorUserId,
    createdAt: now,
  });
  const order = await reloadOrder(scope, orderId);
  if (order.submittedAt === null) return order;
  await enqueueOrderWebhook(scope.context, transaction, orderId, type);
  scope.notices.push(...composeEventNotices(order, event));
  return order;
}
