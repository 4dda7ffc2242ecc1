import { sumBy } from 'es-toolkit';
import { formatCount } from '../formatCount';
import type { OrderLine, OrderTotals } from '../schemas';

export function calculateOrderTotals(
  lines: readonly Pick<OrderLine, 'qty' | 'unitPriceCents'>[],
): OrderTotals {
  return {
    itemCount: sumBy(lines, (line) => line.qty),
    subtotalCents: sumBy(lines, (line) => line.qty * (line.unitPriceCents ?? 0)),
    unpricedLineCount: lines.filter((line) => line.unitPriceCents === null).length,
  };
}

export function formatItemCount(itemCount: number): string {
  return formatCount(itemCount, 'item');
}
