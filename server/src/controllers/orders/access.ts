import { getOverdueCutoff, isOrderOverdue, type Order, type OrderActor } from '@coilside/domain';
import { createNotFoundError } from '../../ApiError';
import type { Database } from '../../database/connection';
import { findOrderRecord, type QueueOrderRow } from '../../models/orderViews';
import type { Viewer } from '../viewer';

export interface OrderLookup {
  orderId: string;
  viewer: Viewer;
  /** The roles that the use case admits. */
  actors: readonly OrderActor[];
}

export interface StoredOrder {
  order: Order;
  accountId: string;
  hasAccountAccess: boolean;
}

export interface VisibleOrder extends StoredOrder {
  /** The admitted roles that the viewer has on this order. Staff who order at their own store have both. */
  actors: readonly OrderActor[];
}

/** `cutoff` comes from `getOverdueCutoff`. */
export function addOverdueFlag<Row extends QueueOrderRow>(
  row: Row,
  cutoff: Date,
): Omit<Row, 'backorderFilledAt'> & { overdue: boolean } {
  const { backorderFilledAt, ...order } = row;
  return { ...order, overdue: isOrderOverdue(row, cutoff) };
}

/** Checks no access. A request starts from `loadVisibleOrder` instead. */
export async function findOrder(
  database: Database,
  orderId: string,
  now: Date,
): Promise<StoredOrder | undefined> {
  const record = await findOrderRecord(database, orderId);
  if (!record) return undefined;
  const { accountId, hasAccountAccess, ...row } = record;
  return { order: addOverdueFlag(row, getOverdueCutoff(row.store, now)), accountId, hasAccountAccess };
}

export async function findVisibleOrder(
  database: Database,
  { orderId, viewer: { user }, actors: admittedActors }: OrderLookup,
  now: Date,
): Promise<VisibleOrder | undefined> {
  const storedOrder = await findOrder(database, orderId, now);
  if (!storedOrder) return undefined;
  const { order, hasAccountAccess } = storedOrder;
  const hasRole: Record<OrderActor, boolean> = {
    customer: order.userId === user.id && hasAccountAccess,
    staff: order.storeId === user.staffStoreId && order.submittedAt !== null,
  };
  const actors = admittedActors.filter((actor) => hasRole[actor]);
  return actors.length === 0 ? undefined : { ...storedOrder, actors };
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
