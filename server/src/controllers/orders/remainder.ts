import {
  canMoveOrder,
  getNextOrderNumber,
  splitLinesAtPickup,
  type MoveOrderRequest,
  type Order,
  type OrderLine,
} from '@coilside/domain';
import type { ServerContext } from '../../context';
import { insertOrder } from '../../models/orders';
import { insertReservations, lockStock } from '../../models/reservations';
import { addPickupToShortages } from '../../models/shortages';
import type { Viewer } from '../viewer';
import { assertOrderVersion, changeOrder, type LockedOrder, type OrderChange } from './change';
import { createConflictError } from './conflict';
import { publishOrderEvent, reloadOrder, type NewOrderEvent } from './events';
import { assertCurbsideEnabled, buildSubmittedLines, loadOrderStore } from './lines';
import { getOrder } from './read';

/** Submits the order that continues `lockedOrder` on the same account and PO. */
async function submitNextOrder(
  lockedOrder: LockedOrder,
  content: { storeId: string; lines: OrderLine[] },
  event: Omit<NewOrderEvent, 'type'>,
): Promise<Order> {
  const { transaction, order, accountId, now } = lockedOrder;
  const orderId = await insertOrder(transaction, {
    ...content,
    accountId,
    userId: order.userId,
    poName: order.poName,
    note: order.note,
    previousOrderId: order.id,
    continuedNumber: getNextOrderNumber(order.number),
    state: 'submitted',
    submittedAt: now,
    createdAt: now,
    updatedAt: now,
  });
  await insertReservations(transaction, orderId);
  return publishOrderEvent(lockedOrder, orderId, { ...event, type: 'submitted' });
}

/** The order keeps what is handed over, and a remainder order takes the rest. */
export async function planPickup(lockedOrder: LockedOrder, allowRevoked = false): Promise<OrderChange> {
  const { transaction, order, now } = lockedOrder;
  const { storeId } = order;
  if (order.accessRevoked && !allowRevoked) {
    throw createConflictError(
      { code: 'access_revoked', order },
      `User ${order.userId} has no access to account ${order.accountNo}; confirm the pickup with allowRevoked`,
    );
  }
  const { pickedUpLines, remainderLines } = splitLinesAtPickup(order.lines);
  await lockStock(
    transaction,
    storeId,
    order.lines.map((line) => line.productId),
  );
  await addPickupToShortages(transaction, storeId, pickedUpLines);
  const remainder =
    remainderLines.length === 0
      ? undefined
      : await submitNextOrder(
          lockedOrder,
          { storeId, lines: remainderLines },
          { actor: 'system', details: [`The rest of order ${order.number}`] },
        );
  return {
    update: { state: 'picked_up', lines: pickedUpLines, pickedUpAt: now, nextOrderId: remainder?.id },
    event: {
      type: 'picked_up',
      actor: 'staff',
      details: remainder && [`The rest is on order ${remainder.number}`],
    },
  };
}

async function planMove(
  lockedOrder: LockedOrder,
  { storeId, version, ...consent }: MoveOrderRequest,
): Promise<OrderChange | null> {
  const { transaction, order, accountId } = lockedOrder;
  const isRepeated =
    order.movedToOrderId && (await reloadOrder(lockedOrder, order.movedToOrderId)).storeId === storeId;
  if (isRepeated) return null;
  assertOrderVersion(order, version);
  if (!canMoveOrder(order) || storeId === order.storeId) {
    throw createConflictError(
      { code: 'store_locked', order },
      `Only a submitted order with a backorder can move, to a store other than ${order.storeId}`,
    );
  }
  const store = await loadOrderStore(transaction, storeId);
  assertCurbsideEnabled(store);
  const lines = await buildSubmittedLines(lockedOrder, {
    ...consent,
    accountId,
    storeId,
    lines: order.lines,
    pricedLines: order.lines,
  });
  const nextOrder = await submitNextOrder(
    lockedOrder,
    { storeId, lines },
    { actor: 'customer', details: [`Moved from ${order.store.name}, order ${order.number}`] },
  );
  return {
    update: { state: 'cancelled', nextOrderId: nextOrder.id },
    event: {
      type: 'cancelled',
      actor: 'customer',
      details: [`Moved to ${store.name} as order ${nextOrder.number}`],
    },
  };
}

/** Cancels an order that waits for stock, and returns its replacement at another store, at the same prices. */
export async function moveOrder(
  context: ServerContext,
  viewer: Viewer,
  orderId: string,
  request: MoveOrderRequest,
): Promise<Order> {
  const { movedToOrderId } = await changeOrder(
    context,
    { orderId, viewer, actors: ['customer'] },
    (lockedOrder) => planMove(lockedOrder, request),
  );
  return getOrder(context, viewer, movedToOrderId ?? orderId, 'customer');
}
