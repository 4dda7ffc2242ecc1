import { sumBy } from 'es-toolkit';
import type { OrderFulfillment, OrderLine, PricedItem, ProductSummary } from '../schemas';

type LineQuantities = Pick<OrderLine, 'qty' | 'backorderedQty' | 'pickedQty'>;

export function createPricedItem(product: ProductSummary, qty: number): PricedItem {
  const { id, partNo, description, brand, kind, category, compressorModel, priceCents = null } = product;
  return {
    productId: id,
    partNo,
    description,
    brand,
    kind,
    category,
    compressorModel,
    qty,
    unitPriceCents: priceCents,
  };
}

/** Returns a line that has all of its stock, and that staff have not looked at. */
export function createOrderLine(item: PricedItem): OrderLine {
  return {
    ...item,
    backorderedQty: 0,
    shortQty: 0,
    pickedQty: null,
    shortNote: null,
    expectedDate: null,
    orderedAt: null,
    substitute: null,
    replacesPartNo: null,
    lookup: null,
    warrantySerial: null,
  };
}

export function getReservedQty({ qty, backorderedQty }: Pick<OrderLine, 'qty' | 'backorderedQty'>): number {
  return qty - backorderedQty;
}

/** Returns the quantity that is handed over at pickup. */
export function getPickedQty(line: LineQuantities): number {
  return line.pickedQty ?? getReservedQty(line);
}

/** Returns the quantity that moves to the remainder order at pickup. */
export function getMissingQty(line: LineQuantities): number {
  return line.qty - getPickedQty(line);
}

/** Also drops what described units that are no longer missing: the short note and the expected date. */
export function setBackorderedQty(line: OrderLine, backorderedQty: number): OrderLine {
  const isFilled = backorderedQty === 0 && line.backorderedQty > 0;
  return {
    ...line,
    ...(isFilled && { shortNote: null, expectedDate: null }),
    backorderedQty,
    shortQty: Math.min(line.shortQty, backorderedQty),
  };
}

/**
 * Returns `line` with exactly `pickedQty` reserved and the rest backordered. Of 8 with 3 backordered, a pick
 * of 4 leaves 4 backordered, 1 of them short.
 */
export function applyPick(line: OrderLine, pickedQty: number): OrderLine {
  const shortQty = Math.max(0, line.shortQty + getReservedQty(line) - pickedQty);
  const substitute =
    pickedQty > getPickedQty(line) ? limitSubstitute(line, line.qty - pickedQty) : line.substitute;
  return setBackorderedQty({ ...line, pickedQty, shortQty, substitute }, line.qty - pickedQty);
}

/** Returns the proposal of `line` for at most `maxQty` units. */
function limitSubstitute({ substitute }: OrderLine, maxQty: number): OrderLine['substitute'] {
  return substitute && maxQty > 0 ? { ...substitute, qty: Math.min(substitute.qty, maxQty) } : null;
}

/** A new `qty` ends the line's proposal, and a new reserved quantity has to be picked again. */
export function applyQtyEdit(line: OrderLine, edit: Pick<OrderLine, 'qty' | 'backorderedQty'>): OrderLine {
  const pickedQty = getReservedQty(edit) === getReservedQty(line) ? line.pickedQty : null;
  const substitute = edit.qty === line.qty ? line.substitute : null;
  return setBackorderedQty({ ...line, qty: edit.qty, pickedQty, substitute }, edit.backorderedQty);
}

/** Makes each default explicit, so that stock that arrives later does not count as picked. */
export function freezePickedQtys(lines: readonly OrderLine[]): OrderLine[] {
  return lines.map((line) => ({ ...line, pickedQty: getPickedQty(line) }));
}

/** A remainder line keeps its price, its open proposal and any stock that arrived but was not picked. */
export function splitLinesAtPickup(lines: readonly OrderLine[]): {
  pickedUpLines: OrderLine[];
  remainderLines: OrderLine[];
} {
  return {
    pickedUpLines: freezePickedQtys(lines).map((line) => ({
      ...line,
      backorderedQty: getMissingQty(line),
      substitute: null,
    })),
    remainderLines: lines
      .filter((line) => getMissingQty(line) > 0)
      .map((line) => ({
        ...line,
        qty: getMissingQty(line),
        pickedQty: null,
        shortQty: 0,
        shortNote: null,
        substitute: limitSubstitute(line, getMissingQty(line)),
      })),
  };
}

export function summarizeFulfillment(lines: readonly OrderLine[]): OrderFulfillment {
  const expectedDates = lines.filter((line) => line.backorderedQty > 0).map((line) => line.expectedDate);
  return {
    orderedQty: sumBy(lines, (line) => line.qty),
    pickedQty: sumBy(lines, getPickedQty),
    backorderedQty: sumBy(lines, (line) => line.backorderedQty),
    expectedDate: expectedDates.includes(null) ? null : (expectedDates.sort().at(-1) ?? null),
    hasShortLine: lines.some((line) => line.shortQty > 0 || line.shortNote !== null),
    hasPendingSubstitute: lines.some((line) => line.substitute !== null),
    hasWarrantyLine: lines.some((line) => line.warrantySerial !== null),
  };
}

/** Returns the number of the order that continues order `number`: 1042, then 1042-2, then 1042-3. */
export function getNextOrderNumber(number: string): string {
  const [firstNumber, suffix = '1'] = number.split('-');
  return `${firstNumber}-${Number(suffix) + 1}`;
}
