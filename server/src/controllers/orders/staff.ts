import {
  describeShortMark,
  getOverdueCutoff,
  isOrderOpen,
  isOrderOverdue,
  sortOrderQueue,
  type Order,
  type OrderQueue,
} from '@coilside/domain';
import { partition } from 'es-toolkit';
import { ApiError, createNotFoundError } from '../../ApiError';
import type { ServerContext } from '../../context';
import { getStoreSchedule, selectQueueOrders } from '../../models/orderViews';
import type { StaffViewer } from '../viewer';
import { changeOrder } from './change';
import { createConflictError } from './conflict';

const MAX_FINISHED_ORDER_COUNT = 50;

export async function getOrderQueue(
  { database, clock }: ServerContext,
  { user }: StaffViewer,
  storeId: string = user.staffStoreId,
): Promise<OrderQueue> {
  if (storeId !== user.staffStoreId) {
    throw new ApiError(403, 'wrong_store', `storeId must be ${user.staffStoreId}, received ${storeId}`);
  }
  const [rows, schedule] = await Promise.all([
    selectQueueOrders(database, storeId, MAX_FINISHED_ORDER_COUNT),
    getStoreSchedule(database, storeId),
  ]);
  const cutoff = getOverdueCutoff(schedule, clock.getTime());
  const orders = rows.map((row) => ({ ...row, overdue: isOrderOverdue(row, cutoff) }));
  const [openOrders, finished] = partition(orders, (order) => isOrderOpen(order.state));
  return { items: sortOrderQueue(openOrders), finished };
}

export function cancelOrderAsStaff(
  context: ServerContext,
  viewer: StaffViewer,
  orderId: string,
  reason: string,
): Promise<Order> {
  return changeOrder(context, { orderId, viewer, actors: ['staff'] }, ({ order }) => {
    if (!isOrderOpen(order.state)) {
      throw createConflictError(
        { code: 'illegal_transition', order },
        `An order in state ${order.state} cannot be cancelled`,
      );
    }
    return {
      update: { state: 'cancelled', cancelReason: reason },
      event: { type: 'cancelled', actor: 'staff', details: [reason] },
    };
  });
}

/** Marks a line short; a null `shortNote` removes the mark. The state and the reservation stay as they are. */
export function setLineShortNote(
  context: ServerContext,
  viewer: StaffViewer,
  { id: orderId, productId }: { id: string; productId: string },
  shortNote: string | null,
): Promise<Order> {
  return changeOrder(context, { orderId, viewer, actors: ['staff'] }, ({ order }) => {
    const currentLine = order.lines.find((line) => line.productId === productId);
    if (!currentLine) throw createNotFoundError(`In order ${orderId}, a line for product`, productId);
    if (!isOrderOpen(order.state)) {
      throw createConflictError(
        { code: 'order_not_editable', order },
        `A line cannot be marked in state ${order.state}`,
      );
    }
    if (currentLine.shortNote === shortNote) return null;
    const markedLine = { ...currentLine, shortNote };
    const type = shortNote === null ? 'line_short_cleared' : 'line_short';
    return {
      update: { lines: order.lines.map((line) => (line === currentLine ? markedLine : line)) },
      event: { type, actor: 'staff', details: [describeShortMark(markedLine)] },
    };
  });
}
