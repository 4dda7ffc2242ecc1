import { getOverdueCutoff, isOrderOverdue, type Order, type OrderActor } from '@coilside/domain';
import { createNotFoundError } from '../../ApiError';
import type { Database } from '../../database/connection';
import { findOrderRecord } from '../../models/orderViews';
import type { Viewer } from '../viewer';

export interface OrderLookup {
  orderId: string;
  viewer: Viewer;
  /** The roles that the use case admits. */
  actors: readonly OrderActor[];
}

export interface VisibleOrder {
  order: Order;
  accountId: string;
  /** The admitted roles that the viewer has on this order. Staff who order at their own store have both. */
  actors: readonly OrderActor[];
}

export async function findVisibleOrder(
  database: Database,
  { orderId, viewer: { user }, actors: admittedActors }: OrderLookup,
  now: Date,
): Promise<VisibleOrder | undefined> {
  const record = await findOrderRecord(database, orderId);
  if (!record) return undefined;
  const { accountId, hasAccountAccess, ...order } = record;
  const hasRole: Record<OrderActor, boolean> = {
    customer: order.userId === user.id && hasAccountAccess,
    staff: order.storeId === user.staffStoreId && order.submittedAt !== null,
  };
  const actors = admittedActors.filter((actor) => hasRole[actor]);
  if (actors.length === 0) return undefined;
  const overdue = isOrderOverdue(order, getOverdueCutoff(order.store, now));
  return { order: { ...order, overdue }, accountId, actors };
}

/** Rejects with the same 404 whether the order does not exist or the viewer has no admitted role on it. */
export async function loadVisibleOrder(
  database: Database,
  lookup: OrderLookup,
  now: Date,
): Promise<VisibleOrder> {
  const visibleOrder = await findVisibleOrder(database, lookup, now);
  if (!visibleOrder) throw createNotFoundError('Order', lookup.orderId);
  return visibleOrder;
}
