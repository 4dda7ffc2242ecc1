import { formatPrice } from '../catalog';
import type { Order, OrderLine, PricedItem, Substitute } from '../schemas';
import { createOrderLine, getMissingQty, getPickedQty, setBackorderedQty } from './picking';

type UnitPrice = Pick<PricedItem, 'unitPriceCents'>;

/** A substitute covers what is missing of `line`, or all of it when nothing is. */
export function getDefaultSubstituteQty(line: OrderLine): number {
  return getMissingQty(line) || line.qty;
}

/** Returns the unit price with its difference, such as "$14.48 (+$1.58)" or "$12.90 (same price)". */
export function formatSubstitutePrice(line: UnitPrice, substitute: UnitPrice): string {
  const price = formatPrice(substitute.unitPriceCents);
  if (line.unitPriceCents === null || substitute.unitPriceCents === null) return price;
  const differenceCents = substitute.unitPriceCents - line.unitPriceCents;
  if (differenceCents === 0) return `${price} (same price)`;
  return `${price} (${differenceCents > 0 ? '+' : '−'}${formatPrice(Math.abs(differenceCents))})`;
}

/** Returns such as "1 × CAP-405R for CAP-405R-370: $14.48 (+$1.58)". */
export function describeSubstitute(line: OrderLine, substitute: PricedItem): string {
  return `${substitute.qty} × ${substitute.partNo} for ${line.partNo}: ${formatSubstitutePrice(line, substitute)}`;
}

/** Removes `replacedQty` units from `line`: backordered ones first, and picked ones last. */
function removeReplacedUnits(line: OrderLine, replacedQty: number): OrderLine {
  const qty = line.qty - replacedQty;
  const pickedQty = line.pickedQty === null ? null : Math.min(line.pickedQty, qty);
  const backorderedQty = Math.max(0, line.backorderedQty - replacedQty);
  return setBackorderedQty({ ...line, qty, pickedQty, substitute: null }, backorderedQty);
}

/**
 * Returns `lines` with `substitute` in place of as many units of `replacedLine`. The units join the product's
 * line if the order has one. In a ready order they count as picked; before that, staff check them off.
 */
export function applySubstitute(
  { state, lines }: Pick<Order, 'state' | 'lines'>,
  replacedLine: OrderLine,
  { id, note, fit, proposedAt, ...item }: Substitute,
): OrderLine[] {
  const { partNo: replacesPartNo, lookup, warrantySerial } = replacedLine;
  const emptyLine = { ...createOrderLine({ ...item, qty: 0 }), orderedAt: proposedAt };
  const hasOwnLine = lines.some((line) => line.productId === item.productId);
  const addUnits = (line: OrderLine): OrderLine => ({
    ...line,
    qty: line.qty + item.qty,
    pickedQty: state === 'ready' ? getPickedQty(line) + item.qty : null,
    replacesPartNo,
    lookup: line.lookup ?? lookup,
    warrantySerial: line.warrantySerial ?? warrantySerial,
  });
  return lines
    .flatMap((line) =>
      line.productId === replacedLine.productId
        ? [removeReplacedUnits(line, item.qty), ...(hasOwnLine ? [] : [emptyLine])]
        : line,
    )
    .map((line) => (line.productId === item.productId ? addUnits(line) : line))
    .filter((line) => line.qty > 0);
}
