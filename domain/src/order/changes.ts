import { compact, isEqual } from 'es-toolkit';
import { formatPrice } from '../catalog';
import type { Order, OrderLine, Store } from '../schemas';
import { formatCalendarDate } from '../time';
import { getMissingQty, getPickedQty } from './picking';
import { ORDER_STATE_LABELS } from './states';

type OrderContent = Pick<Order, 'state' | 'poName' | 'note' | 'lines'> & {
  store: Pick<Store, 'id' | 'name'>;
};

function describeLineChanges(before: OrderLine | undefined, after: OrderLine): string[] {
  const { partNo, qty, unitPriceCents, backorderedQty, shortNote } = after;
  return compact([
    !before && `Added ${qty} × ${partNo}`,
    before && before.qty !== qty && `${partNo}: quantity ${before.qty} → ${qty}`,
    before &&
      before.unitPriceCents !== unitPriceCents &&
      `${partNo}: ${formatPrice(before.unitPriceCents)} → ${formatPrice(unitPriceCents)}`,
    (before?.backorderedQty ?? 0) !== backorderedQty &&
      `${partNo}: ${backorderedQty || 'no longer'} backordered`,
    (before?.shortNote ?? null) !== shortNote && describeShortMark(after),
    before?.substitute && !after.substitute && `${partNo}: ${before.substitute.partNo} is no longer offered`,
    before &&
      before.warrantySerial !== after.warrantySerial &&
      `${partNo}: warranty serial ${after.warrantySerial ?? 'removed'}`,
    before && !isEqual(before.lookup, after.lookup) && `${partNo}: details of the old compressor changed`,
  ]);
}

export function describeShortMark({ partNo, shortNote }: Pick<OrderLine, 'partNo' | 'shortNote'>): string {
  return shortNote === null ? `${partNo} is no longer short` : `${partNo} is short: ${shortNote}`;
}

/** Returns such as "CON-130: 1 of 2 picked. The other is dented". */
export function describePick(line: OrderLine): string {
  return compact([`${line.partNo}: ${getPickedQty(line)} of ${line.qty} picked`, line.shortNote]).join('. ');
}

/** Returns such as "2 × MTR-141075, expected Jan 12, 2027". */
export function describeMissingUnits(line: OrderLine): string {
  const dateSuffix = line.expectedDate ? `, expected ${formatCalendarDate(line.expectedDate)}` : '';
  return `${getMissingQty(line)} × ${line.partNo}${dateSuffix}`;
}

/** Returns one sentence for each difference between two versions of an order. */
export function describeOrderChanges(before: OrderContent, after: OrderContent): string[] {
  const previousLines = new Map(before.lines.map((line) => [line.productId, line]));
  const productIds = new Set(after.lines.map((line) => line.productId));
  return compact([
    before.state !== after.state && `Status is now ${ORDER_STATE_LABELS[after.state]}`,
    before.store.id !== after.store.id && `Store changed to ${after.store.name}`,
    ...after.lines.flatMap((line) => describeLineChanges(previousLines.get(line.productId), line)),
    ...before.lines.map((line) => !productIds.has(line.productId) && `Removed ${line.qty} × ${line.partNo}`),
    before.poName !== after.poName &&
      `PO or job name ${after.poName ? `is now “${after.poName}”` : 'removed'}`,
    before.note !== after.note && `Note ${after.note ? `is now “${after.note}”` : 'removed'}`,
  ]);
}
