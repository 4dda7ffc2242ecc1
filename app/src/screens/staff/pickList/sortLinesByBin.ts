import type { Order, OrderLine } from '@coilside/domain';
import { partition } from 'es-toolkit';

const BIN_COLLATOR = new Intl.Collator('en', { numeric: true });

/** Returns the lines in walking order: A-2 before A-10. Lines without a bin come last, as they were ordered. */
export function sortLinesByBin({ lines, shelfStock }: Pick<Order, 'lines' | 'shelfStock'>): OrderLine[] {
  const getBin = (line: OrderLine): string => shelfStock[line.productId]?.bin ?? '';
  const [binnedLines, otherLines] = partition(lines, (line) => getBin(line) !== '');
  return [
    ...binnedLines.sort((left, right) => BIN_COLLATOR.compare(getBin(left), getBin(right))),
    ...otherLines,
  ];
}
