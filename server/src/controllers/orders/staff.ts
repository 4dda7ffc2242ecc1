import {
  getOverdueCutoff,
  isOrderOpen,
  parseOrderSearchText,
  sortOrderQueue,
  type List,
  type Order,
  type OrderQueue,
  type OrderSearchQuery,
  type QueueOrder,
  type ShelfShortage,
} from '@coilside/domain';
import { partition } from 'es-toolkit';
import { ApiError } from '../../ApiError';
import type { ServerContext } from '../../context';
import { selectMatchingOrders } from '../../models/orderSearch';
import { selectQueueOrders } from '../../models/orderViews';
import { deleteShortage, selectShortages } from '../../models/shortages';
import { getStoreSchedule } from '../../models/stores';
import { createPage } from '../pagination';
import type { StaffViewer } from '../viewer';
import { addOverdueFlag } from './access';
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
  const orders = rows.map((row) => addOverdueFlag(row, cutoff));
  const [openOrders, finished] = partition(orders, (order) => isOrderOpen(order.state));
  return { items: sortOrderQueue(openOrders), finished };
}

export async function searchOrders(
  { database, clock }: ServerContext,
  { user }: StaffViewer,
  { q, ...query }: OrderSearchQuery,
): Promise<List<QueueOrder>> {
  const searchText = parseOrderSearchText(q);
  if (q && searchText.terms.length === 0) return { items: [] };
  const [rows, schedule] = await Promise.all([
    selectMatchingOrders(database, user.staffStoreId, { ...query, ...searchText }),
    getStoreSchedule(database, user.staffStoreId),
  ]);
  const cutoff = getOverdueCutoff(schedule, clock.getTime());
  return createPage(
    rows.map((row) => addOverdueFlag(row, cutoff)),
    query.limit,
  );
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

/** Keeps `updatedAt`, which on a finished order is the time of its pickup or cancellation. */
export function setErpNumber(
  context: ServerContext,
  viewer: StaffViewer,
  orderId: string,
  erpNumber: string | null,
): Promise<Order> {
  return changeOrder(context, { orderId, viewer, actors: ['staff'] }, ({ order }) =>
    order.erpNumber === erpNumber ? null : { update: { erpNumber, updatedAt: order.updatedAt } },
  );
}

export async function listShortages(
  { database }: ServerContext,
  { user }: StaffViewer,
): Promise<List<ShelfShortage>> {
  return { items: await selectShortages(database, user.staffStoreId) };
}

/** Trusts the product's count again, so its stock goes to the waiting orders and then to new ones. */
export function clearShortage(
  { database }: ServerContext,
  { user }: StaffViewer,
  productId: string,
): Promise<void> {
  return deleteShortage(database, user.staffStoreId, productId);
}
