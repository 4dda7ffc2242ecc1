import {
  freezePickedQtys,
  isOrderOpen,
  type Order,
  type OrderLine,
  type OrderLineParams,
} from '@coilside/domain';
import { createNotFoundError } from '../../ApiError';
import type { ServerContext } from '../../context';
import { lockOrder, updateOrder, type OrderUpdate } from '../../models/orders';
import { deleteReservations, insertReservations } from '../../models/reservations';
import type { StaffViewer } from '../viewer';
import { findOrder, loadVisibleOrder, type OrderLookup, type StoredOrder, type VisibleOrder } from './access';
import { createConflictError } from './conflict';
import {
  publishOrderEvent,
  reloadOrder,
  runOrderTransaction,
  type NewOrderEvent,
  type OrderTransaction,
} from './events';

export interface OrderChange {
  update: OrderUpdate;
  /** Absent for a change that the history omits and that notifies nobody. */
  event?: NewOrderEvent;
}

/** Null when nothing would change. */
type PlannedChange = Promise<OrderChange | null> | OrderChange | null;

export type LockedOrder = StoredOrder & OrderTransaction;

export function assertOrderVersion(order: Order, version: number | undefined): void {
  if (version === undefined || version === order.version) return;
  throw createConflictError(
    { code: 'version_conflict', order },
    `version must be ${order.version}, received ${version}`,
  );
}

export function assertOrderOpen(order: Order): void {
  if (isOrderOpen(order.state)) return;
  throw createConflictError(
    { code: 'order_not_editable', order },
    `A line cannot change in state ${order.state}`,
  );
}

export function getOrderLine(order: Order, productId: string): OrderLine {
  const orderLine = order.lines.find((line) => line.productId === productId);
  if (!orderLine) throw createNotFoundError(`In order ${order.id}, a line for product`, productId);
  return orderLine;
}

export function replaceOrderLine({ lines }: Order, newLine: OrderLine): OrderLine[] {
  return lines.map((line) => (line.productId === newLine.productId ? newLine : line));
}

/** Returns the lines to write, if any. A ready order has explicit picks, and a cancelled one has no proposal. */
function resolveLines(order: Order, { state, lines }: OrderUpdate): OrderLine[] | undefined {
  if (state === 'cancelled') return order.lines.map((line) => ({ ...line, substitute: null }));
  if (order.state === 'ready') return lines && freezePickedQtys(lines);
  return state === 'ready' ? freezePickedQtys(order.lines) : lines;
}

/** Writes `change` with its reservations, history and notifications, and returns the changed order. */
export async function applyOrderChange(lockedOrder: LockedOrder, change: OrderChange | null): Promise<Order> {
  const { transaction, order, now } = lockedOrder;
  if (!change) return order;
  const { update, event } = change;
  const state = update.state ?? order.state;
  const lines = resolveLines(order, update);
  await updateOrder(transaction, order.id, { ...update, lines }, now);
  if (state === 'cancelled') {
    await deleteReservations(transaction, [order.id]);
  } else if (lines && state !== 'draft') {
    await deleteReservations(transaction, [order.id]);
    await insertReservations(transaction, order.id);
  }
  return event ? publishOrderEvent(lockedOrder, order.id, event) : reloadOrder(lockedOrder, order.id);
}

/** Locks an order and applies the change that `planChange` returns, in one transaction. It throws to refuse. */
export function changeOrder(
  context: ServerContext,
  lookup: OrderLookup,
  planChange: (lockedOrder: LockedOrder & VisibleOrder) => PlannedChange,
): Promise<Order> {
  return runOrderTransaction(
    context,
    lookup.viewer.user.id,
    (transaction) => lockOrder(transaction, lookup.orderId),
    async (scope) => {
      const lockedOrder = { ...scope, ...(await loadVisibleOrder(scope.transaction, lookup, scope.now)) };
      return applyOrderChange(lockedOrder, await planChange(lockedOrder));
    },
  );
}

/** `changeOrder` for staff who work on one line of an open order. */
export function changeOrderLine(
  context: ServerContext,
  viewer: StaffViewer,
  { id: orderId, productId }: OrderLineParams,
  planChange: (lockedOrder: LockedOrder, line: OrderLine) => PlannedChange,
): Promise<Order> {
  return changeOrder(context, { orderId, viewer, actors: ['staff'] }, (lockedOrder) => {
    const line = getOrderLine(lockedOrder.order, productId);
    assertOrderOpen(lockedOrder.order);
    return planChange(lockedOrder, line);
  });
}

/** For jobs: locks an order and runs `task` on it in one transaction, unless the order is no longer open. */
export function processOpenOrder(
  context: ServerContext,
  orderId: string,
  task: (lockedOrder: LockedOrder) => Promise<unknown>,
): Promise<void> {
  return runOrderTransaction(
    context,
    null,
    (transaction) => lockOrder(transaction, orderId),
    async (scope) => {
      const storedOrder = await findOrder(scope.transaction, orderId, scope.now);
      if (storedOrder && isOrderOpen(storedOrder.order.state)) await task({ ...scope, ...storedOrder });
    },
  );
}
