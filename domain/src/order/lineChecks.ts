import type {
  BackorderConsent,
  OrderLine,
  PriceChange,
  ProductAvailability,
  Shortage,
  StockLevel,
} from '../schemas';
import { getAvailableCount } from '../store';
import { getReservedQty } from './picking';

/** Returns the count that a line can take. The reservation of its own `agreedLine` counts as available. */
export function getLineAvailableCount(
  stock: StockLevel | undefined,
  agreedLine: Pick<OrderLine, 'qty' | 'backorderedQty'> | undefined,
): number {
  const ownReservedQty = agreedLine ? getReservedQty(agreedLine) : 0;
  return getAvailableCount(stock && { ...stock, reserved: stock.reserved - ownReservedQty });
}

/** A discontinued or superseded product sells until its stock is gone; a backorder would never be filled. */
export function canBackorder({
  discontinued,
  successor,
}: Pick<ProductAvailability, 'discontinued' | 'successor'>): boolean {
  return !discontinued && !successor;
}

export function calculateShortQty({ qty, availableCount }: Pick<Shortage, 'qty' | 'availableCount'>): number {
  return Math.max(0, qty - availableCount);
}

/** Returns the lines that lack more than `backorderedQty`, the backorder that the customer already accepted. */
export function findShortages(lines: readonly (Shortage & { backorderedQty?: number })[]): Shortage[] {
  return lines
    .filter((line) => calculateShortQty(line) > (line.backorderedQty ?? 0))
    .map(({ productId, partNo, qty, availableCount }) => ({ productId, partNo, qty, availableCount }));
}

export function isShortageAccepted(
  shortage: Shortage,
  { allowBackorder = false, acceptedBackorders = [] }: BackorderConsent,
): boolean {
  const backorder = acceptedBackorders.find(({ productId }) => productId === shortage.productId);
  return allowBackorder || calculateShortQty(shortage) <= (backorder?.qty ?? 0);
}

/** Returns the consent to exactly `shortages`, so that a shortage that grows afterwards is refused. */
export function acceptShortages(shortages: readonly Shortage[]): BackorderConsent {
  return {
    acceptedBackorders: shortages.map((line) => ({
      productId: line.productId,
      qty: calculateShortQty(line),
    })),
  };
}

type PricedLine = Omit<PriceChange, 'expectedUnitPriceCents'> & Partial<PriceChange>;

/** A line without `expectedUnitPriceCents` accepts any price. */
export function findPriceChanges(lines: readonly PricedLine[]): PriceChange[] {
  return lines.flatMap(({ productId, partNo, expectedUnitPriceCents, unitPriceCents }) =>
    expectedUnitPriceCents === undefined || expectedUnitPriceCents === unitPriceCents
      ? []
      : [{ productId, partNo, expectedUnitPriceCents, unitPriceCents }],
  );
}
