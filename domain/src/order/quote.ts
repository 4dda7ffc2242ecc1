import { compact, keyBy, pick } from 'es-toolkit';
import type {
  Offer,
  OrderLine,
  OrderLineRequest,
  OrderTotals,
  PriceChange,
  ProductAvailability,
  StockedProduct,
} from '../schemas';
import {
  describeStoreSupply,
  findStockLevel,
  findStoreWithStock,
  getAvailableCount,
  isStockStale,
  type NearbyStore,
  type StockDemand,
} from '../store';
import type { RequestedLine } from './input';
import { calculateShortQty, getLineAvailableCount } from './lineChecks';
import { getPickedQty } from './picking';
import { selectStoreStock } from './supersession';
import { calculateOrderTotals } from './totals';

/** A requested line with its current price, and its stock at the pickup store. */
export interface LineQuote extends RequestedLine, StockDemand {
  /** The product as the catalog has it now, with its stock and its successor's at the pickup store. */
  currentProduct: StockedProduct;
  /** Undefined for a viewer who may not see prices. */
  unitPriceCents: number | null | undefined;
  /** The offer that `unitPriceCents` includes. */
  offer: Offer | null;
  /** `unitPriceCents` differs from the price that the customer saw, `product.priceCents`, other than by a better offer. */
  hasPriceChanged: boolean;
  /** Undefined without a store or stock data. */
  availableCount: number | undefined;
  /** The backorder that the customer already accepted. */
  backorderedQty: number;
  /** The store lacks more than `backorderedQty`. */
  isShort: boolean;
  /** What staff reported missing on the shelf, such as "Short: 1 is dented". Null without a report. */
  shortageNote: string | null;
}

interface QuoteContext {
  products: readonly ProductAvailability[];
  storeId: string | undefined;
  /** The lines of the submitted order that is being edited. They keep their prices. */
  agreedLines: readonly OrderLine[];
}

/** Returns such as "Short: 1 of 2 found. The other is dented", or null unless staff reported `line` short. */
export function describeShortPick(line: OrderLine): string | null {
  const details = compact([
    line.shortQty > 0 && `${getPickedQty(line)} of ${line.qty} found`,
    line.shortNote,
  ]);
  return details.length > 0 ? `Short: ${details.join('. ')}` : null;
}

export function quoteRequestedLines(lines: readonly RequestedLine[], context: QuoteContext): LineQuote[] {
  const products = keyBy(context.products, (product) => product.id);
  const agreedLines = keyBy(context.agreedLines, (line) => line.productId);
  return lines.map((line) => {
    const { product, qty } = line;
    const agreedLine = agreedLines[product.id];
    const availability: ProductAvailability = products[product.id] ?? product;
    const { inventory } = availability;
    const currentProduct = selectStoreStock(availability, context.storeId);
    const { priceCents, offer = null } = currentProduct;
    const isLoweredByOffer = offer !== null && offer.priceCents < (product.priceCents ?? 0);
    const backorderedQty = agreedLine?.backorderedQty ?? 0;
    const availableCount =
      inventory && context.storeId
        ? getLineAvailableCount(findStockLevel(inventory, context.storeId), agreedLine)
        : undefined;
    const arePricesKnown = priceCents !== undefined && product.priceCents !== undefined;
    return {
      ...line,
      inventory,
      currentProduct,
      offer: agreedLine ? null : offer,
      unitPriceCents: agreedLine ? agreedLine.unitPriceCents : priceCents,
      hasPriceChanged:
        !agreedLine && arePricesKnown && priceCents !== product.priceCents && !isLoweredByOffer,
      availableCount,
      backorderedQty,
      isShort: availableCount !== undefined && calculateShortQty({ qty, availableCount }) > backorderedQty,
      shortageNote: agreedLine ? describeShortPick(agreedLine) : null,
    };
  });
}

/** Returns undefined while any price is unknown, as it is for a guest. */
export function calculateQuoteTotals(lines: readonly LineQuote[]): OrderTotals | undefined {
  const pricedLines = lines.flatMap(({ qty, unitPriceCents }) =>
    unitPriceCents === undefined ? [] : [{ qty, unitPriceCents }],
  );
  return pricedLines.length < lines.length ? undefined : calculateOrderTotals(pricedLines);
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
    return {
      ...pick(line, ['qty', 'lookup', 'warrantySerial']),
      productId,
      expectedUnitPriceCents: unitPriceCents ?? null,
    };
  });
}

export function hasStaleStock(demands: readonly StockDemand[], storeId: string, now: Date): boolean {
  return demands.some(({ inventory }) => {
    const stock = findStockLevel(inventory, storeId);
    return stock !== undefined && isStockStale(stock, now);
  });
}

/** Returns such as "Garland has only 1. Irving has 4, 6.2 mi away." Pass `stores` nearest first. */
export function describeShortage(
  shortage: StockDemand & { availableCount?: number },
  store: Pick<NearbyStore, 'id' | 'name'>,
  stores: readonly NearbyStore[],
): string {
  const { availableCount, inventory } = shortage;
  const summary = `${store.name} has ${availableCount ? `only ${availableCount}` : 'none left'}.`;
  const otherStores = stores.filter(({ id, curbsideEnabled }) => curbsideEnabled && id !== store.id);
  const alternative = findStoreWithStock(otherStores, [shortage]);
  if (!alternative) return summary;
  const alternativeCount = getAvailableCount(findStockLevel(inventory, alternative.id));
  return `${summary} ${describeStoreSupply(alternative, alternativeCount)}`;
}
