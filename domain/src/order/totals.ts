import { sumBy } from 'es-toolkit';
import { formatCount } from '../formatCount';
import type { OrderLine, OrderTotals } from '../schemas';
import { getPickedQty } from './picking';

export function calculateOrderTotals(
  lines: readonly Pick<OrderLine, 'qty' | 'unitPriceCents'>[],
): OrderTotals {
  return {
    itemCount: sumBy(lines, (line) => line.qty),
    subtotalCents: sumBy(lines, (line) => line.qty * (line.unitPriceCents ?? 0)),
    unpricedLineCount: lines.filter((line) => line.unitPriceCents === null).length,
  };
}

/** Returns the lines that are handed over at pickup, each with its picked quantity as `qty`. */
export function listPickedLines(lines: readonly OrderLine[]): OrderLine[] {
  return lines
    .map((line) => ({ ...line, qty: getPickedQty(line), backorderedQty: 0, shortQty: 0 }))
    .filter((line) => line.qty > 0);
}

export function formatItemCount(itemCount: number): string {
  return formatCount(itemCount, 'item');
}
