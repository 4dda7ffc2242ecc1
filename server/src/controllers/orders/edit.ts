import {
  canChangeOrderStore,
  canEditOrder,
  describeOrderChanges,
  type Order,
  type UpdateOrderRequest,
} from '@coilside/domain';
import type { ServerContext } from '../../context';
import type { Viewer } from '../viewer';
import { assertOrderVersion, changeOrder, type LockedOrder, type OrderChange } from './change';
import { createConflictError } from './conflict';
import { buildDraftLines, buildSubmittedLines, loadOrderStore } from './lines';

/** New `lines` get the current prices of `accountId`; without them the saved prices stay for the submit check. */
async function planDraftEdit(
  { transaction, order }: LockedOrder,
  { storeId = order.storeId, poName, note, lines: requestedLines }: UpdateOrderRequest,
  accountId: string,
): Promise<OrderChange> {
  if (storeId !== order.storeId) await loadOrderStore(transaction, storeId);
  if (!requestedLines) return { update: { storeId, poName, note } };
  const lines = await buildDraftLines(transaction, { accountId, storeId, lines: requestedLines });
  return { update: { storeId, poName, note, accountId, lines } };
}

async function planSubmittedEdit(
  { transaction, order, accountId, now }: LockedOrder,
  {
    poName = order.poName,
    note = order.note,
    lines: requestedLines,
    allowBackorder,
    acceptedBackorders,
  }: UpdateOrderRequest,
): Promise<OrderChange | null> {
  const lines =
    requestedLines &&
    (await buildSubmittedLines(transaction, {
      accountId,
      storeId: order.storeId,
      lines: requestedLines,
      agreedLines: order.lines,
      allowBackorder,
      acceptedBackorders,
    }));
  const details = describeOrderChanges(order, { ...order, poName, note, lines: lines ?? order.lines });
  if (details.length === 0) return null;
  return {
    update: { poName, note, lines, editedAt: now },
    event: { type: 'edited', actor: 'customer', details },
  };
}

export function editOrder(
  context: ServerContext,
  viewer: Viewer,
  orderId: string,
  request: UpdateOrderRequest,
): Promise<Order> {
  return changeOrder(context, { orderId, viewer, actors: ['customer'] }, (lockedOrder) => {
    const { order } = lockedOrder;
    assertOrderVersion(order, request.version);
    if (!canEditOrder(order.state)) {
      throw createConflictError(
        { code: 'order_not_editable', order },
        `An order in state ${order.state} cannot be edited`,
      );
    }
    if (request.storeId && request.storeId !== order.storeId && !canChangeOrderStore(order.state)) {
      throw createConflictError(
        { code: 'store_locked', order },
        `storeId cannot change in state ${order.state}`,
      );
    }
    return order.state === 'draft'
      ? planDraftEdit(lockedOrder, request, viewer.accountId ?? lockedOrder.accountId)
      : planSubmittedEdit(lockedOrder, request);
  });
}
