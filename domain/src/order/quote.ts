import { keyBy } from 'es-toolkit';
import type { OrderLine, OrderLineRequest, PriceChange, ProductAvailability } from '../schemas';
import {
  findStockLevel,
  findStoreWithStock,
  getAvailableCount,
  isStockStale,
  type NearbyStore,
  type StockDemand,
} from '../store';
import { describeStoreSupply } from '../store/pickupStore';
import type { RequestedLine } from './input';
import { calculateShortQty, getLineAvailableCount } from './lineChecks';

export * from '../store/pickupStore';

/** A requested line with its current price, and its stock at the pickup store. */
export interface LineQuote extends RequestedLine, StockDemand {
  /** Undefined for a viewer who may not see prices. */
  unitPriceCents: number | null | undefined;
  /** `unitPriceCents` differs from the price that the customer saw, `product.priceCents`. */
  hasPriceChanged: boolean;
  /** Undefined without a store or stock data. */
  availableCount: number | undefined;
  /** The backorder that the customer already accepted. */
  backorderedQty: number;
  /** The store lacks more than `backorderedQty`. */
  isShort: boolean;
}

interface QuoteContext {
  products: readonly ProductAvailability[];
  storeId: string | undefined;
  /** The lines of the submitted order that is being edited. They keep their prices. */
  agreedLines: readonly OrderLine[];
}

export function quoteRequestedLines(lines: readonly RequestedLine[], context: QuoteContext): LineQuote[] {
  const products = keyBy(context.products, (product) => product.id);
  const agreedLines = keyBy(context.agreedLines, (line) => line.productId);
  return lines.map(({ product, qty }) => {
    const agreedLine = agreedLines[product.id];
    const { priceCents, inventory }: ProductAvailability = products[product.id] ?? product;
    const backorderedQty = agreedLine?.backorderedQty ?? 0;
    const availableCount =
      inventory && context.storeId
        ? getLineAvailableCount(findStockLevel(inventory, context.storeId), agreedLine)
        : undefined;
    const arePricesKnown = priceCents !== undefined && product.priceCents !== undefined;
    return {
      product,
      qty,
      inventory,
      unitPriceCents: agreedLine ? agreedLine.unitPriceCents : priceCents,
      hasPriceChanged: !agreedLine && arePricesKnown && priceCents !== product.priceCents,
      availableCount,
      backorderedQty,
      isShort: availableCount !== undefined && calculateShortQty({ qty, availableCount }) > backorderedQty,
    };
  });
}

export type AcceptedPrice = Pick<PriceChange, 'productId'> & Pick<LineQuote, 'unitPriceCents'>;

/**
 * Each line expects its first price in `acceptedPrices`, or else its quoted price. A line without either
 * expects null, so that the server refuses a price that the customer has not seen.
 */
export function buildLineRequests(
  lines: readonly LineQuote[],
  acceptedPrices: readonly AcceptedPrice[],
): OrderLineRequest[] {
  return lines.map((line) => {
    const productId = line.product.id;
    const { unitPriceCents } = acceptedPrices.find((price) => price.productId === productId) ?? line;
    return { productId, qty: line.qty, expectedUnitPriceCents: unitPriceCents ?? null };
  });
}

export function hasStaleStock(demands: readonly StockDemand[], storeId: string, now: Date): boolean {
  return demands.some(({ inventory }) => {
    const stock = findStockLevel(inventory, storeId);
    return stock !== undefined && isStockStale(stock, now);
  });
}

/** Returns the first of `stores`, other than `storeId`, that offers curbside pickup and covers `demands`. */
export function findAlternativeStore(
  stores: readonly NearbyStore[],
  storeId: string,
  demands: readonly StockDemand[],
): NearbyStore | undefined {
  const candidates = stores.filter(({ id, curbsideEnabled }) => curbsideEnabled && id !== storeId);
  return findStoreWithStock(candidates, demands);
}

/** Returns such as "Garland has only 1. Irving has 4, 6.2 mi away." Pass `stores` nearest first. */
export function describeShortage(
  shortage: StockDemand & { availableCount?: number },
  store: Pick<NearbyStore, 'id' | 'name'>,
  stores: readonly NearbyStore[],
): string {
  const { availableCount, inventory } = shortage;
  const summary = `${store.name} has ${availableCount ? `only ${availableCount}` : 'none left'}.`;
  const alternative = findAlternativeStore(stores, store.id, [shortage]);
  if (!alternative) return summary;
  const alternativeCount = getAvailableCount(findStockLevel(inventory, alternative.id));
  return `${summary} ${describeStoreSupply(alternative, alternativeCount)}`;
}
