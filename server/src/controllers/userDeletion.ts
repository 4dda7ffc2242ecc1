import { isOrderInFulfillment, isOrderOpen } from '@coilside/domain';
import { groupBy, uniq } from 'es-toolkit';
import type { ServerContext } from '../context';
import { deleteAccountRequests } from '../models/accountRequests';
import { anonymizeAccountRequestEntries } from '../models/auditEntries';
import { insertPickupRecords } from '../models/erpOrders';
import { deleteStaffOrderNotifications, lockRecipients } from '../models/notifications';
import { lockUnfinishedOrders, updateOrder } from '../models/orders';
import { deleteReservations } from '../models/reservations';
import { deleteUser, lockUser, selectStaffUserIds } from '../models/users';
import { notifyUsers, type NotificationMessage } from './notifications';
import { createConflictError } from './orders/conflict';
import { enqueueOrderWebhook } from './orders/webhook';
import type { Viewer } from './viewer';

/** Names no person and has no target, since the user and the orders no longer exist. */
function composeDeletionMessage(orderNumbers: string[]): NotificationMessage {
  const numbers = orderNumbers.join(', ');
  return {
    title: orderNumbers.length === 1 ? `Order ${numbers} was cancelled` : `Orders ${numbers} were cancelled`,
    body: 'The customer deleted their account.',
  };
}

/** Deletes the viewer with all orders. Each pickup leaves a record, and its reservation until the next count. */
export function deleteOwnUser(context: ServerContext, { user }: Viewer): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    const openOrders = (await lockUnfinishedOrders(transaction, user.id)).filter(({ state }) =>
      isOrderOpen(state),
    );
    const blockingOrders = openOrders.filter(({ state }) => isOrderInFulfillment(state));
    if (blockingOrders.length > 0) {
      throw createConflictError(
        { code: 'orders_in_progress', orders: blockingOrders },
        `Orders in state preparing or ready block the deletion: ${blockingOrders.map(({ id }) => id).join(', ')}`,
      );
    }
    const notices = [];
    for (const [storeId, orders] of Object.entries(groupBy(openOrders, (order) => order.storeId))) {
      const message = composeDeletionMessage(orders.map((order) => order.number));
      const staffIds = await selectStaffUserIds(transaction, storeId);
      notices.push({ message, recipientIds: staffIds.filter((staffId) => staffId !== user.id) });
    }
    const openOrderIds = openOrders.map((order) => order.id);
    for (const orderId of openOrderIds) {
      await updateOrder(transaction, orderId, { state: 'cancelled' }, context.clock.getTime());
      await enqueueOrderWebhook(context, transaction, orderId, 'cancelled');
    }
    await deleteReservations(transaction, openOrderIds);
    await insertPickupRecords(transaction, user.id);
    // `decideAccountRequest` locks the request and then its recipient; the same sequence here avoids a deadlock.
    await deleteAccountRequests(transaction, user.id);
    await anonymizeAccountRequestEntries(transaction, user.email);
    // `deleteUser` waits for any transaction that notifies this user. Locking the user as a recipient now, in
    // sorted order with the staff, keeps that wait from becoming a deadlock.
    await lockRecipients(transaction, uniq([user.id, ...notices.flatMap((notice) => notice.recipientIds)]));
    await deleteStaffOrderNotifications(transaction, user.id);
    await deleteUser(transaction, user.id);
    for (const { recipientIds, message } of notices)
      await notifyUsers(context, transaction, recipientIds, message);
  });
}
