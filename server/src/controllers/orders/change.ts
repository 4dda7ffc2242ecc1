import type { Order, OrderEvent } from '@coilside/domain';
import type { ServerContext } from '../../context';
import type { DatabaseTransaction } from '../../database/connection';
import { insertOrderEvent, lockOrder, updateOrder, type OrderUpdate } from '../../models/orders';
import { deleteReservations, insertReservations, markReservationsPickedUp } from '../../models/reservations';
import { selectStaffUserIds } from '../../models/users';
import { notifyUsers } from '../notifications';
import { loadVisibleOrder, type OrderLookup, type VisibleOrder } from './access';
import { createConflictError } from './conflict';
import { composeOrderMessage } from './messages';

type NewOrderEvent = Pick<OrderEvent, 'type' | 'actor'> & { details?: string[] };

export interface OrderChange {
  update: OrderUpdate;
  /** Absent for a change that the history omits and that notifies nobody. */
  event?: NewOrderEvent;
}

export interface LockedOrder extends VisibleOrder {
  transaction: DatabaseTransaction;
  now: Date;
}

export function assertOrderVersion(order: Order, version: number | undefined): void {
  if (version === undefined || version === order.version) return;
  throw createConflictError(
    { code: 'version_conflict', order },
    `version must be ${order.version}, received ${version}`,
  );
}

/**
 * Appends `event` to the history, notifies the other party and returns the current order.
 * Call it last in `transaction`. A draft sends no notification, and the actor is never a recipient.
 */
export async function publishOrderEvent(
  context: ServerContext,
  transaction: DatabaseTransaction,
  lookup: OrderLookup,
  { type, actor, details = [] }: NewOrderEvent,
  now: Date,
): Promise<Order> {
  const actorUserId = lookup.viewer.user.id;
  const event = { type, actor, details };
  await insertOrderEvent(transaction, { ...event, orderId: lookup.orderId, actorUserId, createdAt: now });
  const { order } = await loadVisibleOrder(transaction, lookup, now);
  if (order.submittedAt === null) return order;
  const userIds = actor === 'staff' ? [order.userId] : await selectStaffUserIds(transaction, order.storeId);
  const recipientIds = userIds.filter((userId) => userId !== actorUserId);
  await notifyUsers(context, transaction, recipientIds, composeOrderMessage(order, event));
  return order;
}

async function updateReservations(
  { transaction, order, now }: LockedOrder,
  update: OrderUpdate,
): Promise<void> {
  const state = update.state ?? order.state;
  if (state === 'picked_up') {
    await markReservationsPickedUp(transaction, order.id, now);
  } else if (state === 'cancelled') {
    await deleteReservations(transaction, [order.id]);
  } else if (state === 'submitted' && update.lines) {
    await deleteReservations(transaction, [order.id]);
    await insertReservations(transaction, order.id);
  }
}

/**
 * Locks an order and applies the change that `planChange` returns, with its reservations, history and
 * notifications, in one transaction. `planChange` throws to refuse, and returns null when nothing would change.
 */
export function changeOrder(
  context: ServerContext,
  lookup: OrderLookup,
  planChange: (lockedOrder: LockedOrder) => Promise<OrderChange | null> | OrderChange | null,
): Promise<Order> {
  return context.database.transaction().execute(async (transaction) => {
    await lockOrder(transaction, lookup.orderId);
    const now = context.clock.getTime();
    const lockedOrder = { ...(await loadVisibleOrder(transaction, lookup, now)), transaction, now };
    const change = await planChange(lockedOrder);
    if (!change) return lockedOrder.order;
    await updateOrder(transaction, lookup.orderId, { ...change.update, updatedAt: now });
    await updateReservations(lockedOrder, change.update);
    if (change.event) return publishOrderEvent(context, transaction, lookup, change.event, now);
    return (await loadVisibleOrder(transaction, lookup, now)).order;
  });
}
