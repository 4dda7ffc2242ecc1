import {
  canChangeOrderStore,
  canEditOrder,
  describeOrderChanges,
  type AddLineRequest,
  type BackorderConsent,
  type Order,
  type OrderLine,
  type OrderLineRequest,
  type UpdateOrderRequest,
} from '@coilside/domain';
import type { ServerContext } from '../../context';
import type { StaffViewer, Viewer } from '../viewer';
import {
  assertOrderOpen,
  assertOrderVersion,
  changeOrder,
  type LockedOrder,
  type OrderChange,
} from './change';
import { createConflictError } from './conflict';
import { assertWithinOrderLimits, buildDraftLines, buildSubmittedLines, loadOrderStore } from './lines';

/**
 * A request with `lines` prices them for `accountId`. One without keeps the saved prices, so that the submit
 * can still refuse a price that the customer has not seen.
 */
async function planDraftEdit(
  lockedOrder: LockedOrder,
  { storeId = lockedOrder.order.storeId, poName, note, lines: requestedLines }: UpdateOrderRequest,
  accountId: string,
): Promise<OrderChange> {
  const { transaction, order } = lockedOrder;
  if (storeId !== order.storeId) await loadOrderStore(transaction, storeId);
  if (!requestedLines) return { update: { storeId, poName, note } };
  const lines = await buildDraftLines(lockedOrder, { accountId, storeId, lines: requestedLines });
  return { update: { storeId, poName, note, accountId, lines } };
}

/** A product that staff have proposed as a substitute is added at the proposed price. */
function buildEditedLines(
  lockedOrder: LockedOrder,
  lines: OrderLineRequest[],
  { allowBackorder, acceptedBackorders }: BackorderConsent,
): Promise<OrderLine[]> {
  const { order, accountId } = lockedOrder;
  return buildSubmittedLines(lockedOrder, {
    accountId,
    storeId: order.storeId,
    lines,
    agreedLines: order.lines,
    pricedLines: order.lines.flatMap((line) => line.substitute ?? []),
    allowBackorder,
    acceptedBackorders,
  });
}

async function planSubmittedEdit(
  lockedOrder: LockedOrder,
  { lines: requestedLines, ...request }: UpdateOrderRequest,
): Promise<OrderChange | null> {
  const { order, now } = lockedOrder;
  const { poName = order.poName, note = order.note } = request;
  const lines = requestedLines && (await buildEditedLines(lockedOrder, requestedLines, request));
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

/** Adds a part that the customer asks for by phone or at the curb, at the prices of the order's account. */
export function addOrderLine(
  context: ServerContext,
  viewer: StaffViewer,
  orderId: string,
  request: AddLineRequest,
): Promise<Order> {
  return changeOrder(context, { orderId, viewer, actors: ['staff'] }, async (lockedOrder) => {
    const { order } = lockedOrder;
    assertOrderVersion(order, request.version);
    assertOrderOpen(order);
    const linesByProductId = new Map(order.lines.map((line) => [line.productId, line]));
    const qty = (linesByProductId.get(request.productId)?.qty ?? 0) + request.qty;
    for (const line of await buildEditedLines(lockedOrder, [{ ...request, qty }], request)) {
      linesByProductId.set(line.productId, line);
    }
    const lines = [...linesByProductId.values()];
    assertWithinOrderLimits(lines);
    const details = describeOrderChanges(order, { ...order, lines });
    return { update: { lines }, event: { type: 'edited', actor: 'staff', details } };
  });
}
