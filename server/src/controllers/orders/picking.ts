import {
  applyPick,
  describeMissingUnits,
  describePick,
  describeShortMark,
  getCalendarDate,
  getPickedQty,
  getReservedQty,
  type Order,
  type OrderLine,
  type OrderLineParams,
  type PickLineRequest,
} from '@coilside/domain';
import { isEqual } from 'es-toolkit';
import { ApiError } from '../../ApiError';
import type { ServerContext } from '../../context';
import { deleteResolvedShortage, upsertShortage } from '../../models/shortages';
import type { StaffViewer } from '../viewer';
import { lockStockClaims } from './allocation';
import { changeOrderLine, replaceOrderLine, type LockedOrder } from './change';
import { createConflictError } from './conflict';
import type { NewOrderEvent } from './events';
import { assertNoShortages, assertQtyWithinLine } from './lines';

/**
 * A `pickedQty` below the line's reserved quantity records a shortage. One above it must be covered by the order's
 * own claim on counted stock, or by `allowUncounted`, and ends the shortage if it includes all missing units.
 */
async function reconcileStock(
  lockedOrder: LockedOrder,
  line: OrderLine,
  { pickedQty, allowUncounted }: PickLineRequest,
): Promise<void> {
  const { transaction, order, now } = lockedOrder;
  const { productId, partNo } = line;
  const reservedQty = getReservedQty(line);
  if (pickedQty === reservedQty) return;
  const [claim] = await lockStockClaims(lockedOrder, [productId]);
  const stock = { storeId: order.storeId, productId };
  if (pickedQty < reservedQty) {
    return upsertShortage(transaction, { ...stock, shortQty: reservedQty - pickedQty }, now);
  }
  const availableCount = reservedQty + (claim?.qty ?? 0);
  if (pickedQty > availableCount && !allowUncounted) {
    assertNoShortages('insufficient_stock', [{ productId, partNo, qty: pickedQty, availableCount }]);
  }
  const hasFoundMissingUnits = pickedQty >= reservedQty + (line.shortQty || line.backorderedQty);
  if (hasFoundMissingUnits) await deleteResolvedShortage(transaction, { ...stock, orderId: order.id });
}

/** A check mark that only confirms the expected quantity has no event, so the customer is not notified. */
function createPickEvent(before: OrderLine, after: OrderLine): NewOrderEvent | undefined {
  const event = { actor: 'staff' as const, details: [describePick(after)] };
  if (after.shortQty > before.shortQty) return { ...event, type: 'line_short' };
  if (getPickedQty(after) > getPickedQty(before)) return { ...event, type: 'line_short_cleared' };
  if (after.shortNote === before.shortNote) return undefined;
  return { ...event, type: after.backorderedQty > 0 ? 'line_short' : 'line_short_cleared' };
}

export function pickLine(
  context: ServerContext,
  viewer: StaffViewer,
  params: OrderLineParams,
  request: PickLineRequest,
): Promise<Order> {
  return changeOrderLine(context, viewer, params, async (lockedOrder, line) => {
    const { pickedQty, note = line.shortNote } = request;
    assertQtyWithinLine('pickedQty', pickedQty, line);
    const pickedLine = { ...applyPick(line, pickedQty), shortNote: (pickedQty < line.qty && note) || null };
    if (isEqual(pickedLine, line)) return null;
    await reconcileStock(lockedOrder, line, request);
    return {
      update: { lines: replaceOrderLine(lockedOrder.order, pickedLine) },
      event: createPickEvent(line, pickedLine),
    };
  });
}

/** Removes the check mark, and leaves what is reserved and backordered. The picks of a ready order stay. */
export function uncheckLine(
  context: ServerContext,
  viewer: StaffViewer,
  params: OrderLineParams,
): Promise<Order> {
  return changeOrderLine(context, viewer, params, ({ order }, line) =>
    line.pickedQty === null || order.state === 'ready'
      ? null
      : { update: { lines: replaceOrderLine(order, { ...line, pickedQty: null }) } },
  );
}

/** Marks a line short without a quantity, so its reservation stays. A null `shortNote` removes the mark. */
export function setLineShortNote(
  context: ServerContext,
  viewer: StaffViewer,
  params: OrderLineParams,
  shortNote: string | null,
): Promise<Order> {
  return changeOrderLine(context, viewer, params, ({ order }, line) => {
    if (line.shortNote === shortNote) return null;
    const markedLine = { ...line, shortNote };
    const update = { lines: replaceOrderLine(order, markedLine) };
    // The line is still short without its note.
    if (shortNote === null && line.shortQty > 0) return { update };
    const type = shortNote === null ? 'line_short_cleared' : 'line_short';
    return { update, event: { type, actor: 'staff', details: [describeShortMark(markedLine)] } };
  });
}

export function setExpectedDate(
  context: ServerContext,
  viewer: StaffViewer,
  params: OrderLineParams,
  expectedDate: string | null,
): Promise<Order> {
  return changeOrderLine(context, viewer, params, ({ order, now }, line) => {
    if (line.expectedDate === expectedDate) return null;
    if (line.backorderedQty === 0) {
      throw createConflictError(
        { code: 'order_not_editable', order },
        `expectedDate needs a backorder, but backorderedQty of ${line.partNo} is 0`,
      );
    }
    const today = getCalendarDate(now, order.store.timeZone);
    if (expectedDate && expectedDate < today) {
      throw new ApiError(
        422,
        'date_in_past',
        `expectedDate must be ${today} or later, received ${expectedDate}`,
      );
    }
    const datedLine = { ...line, expectedDate };
    const detail = expectedDate ? describeMissingUnits(datedLine) : `${line.partNo} no longer has a date`;
    return {
      update: { lines: replaceOrderLine(order, datedLine) },
      event: { type: 'stock_expected', actor: 'staff', details: [detail] },
    };
  });
}
