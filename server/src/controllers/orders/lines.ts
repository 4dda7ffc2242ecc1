import {
  type BackorderConsent,
  calculateShortQty,
  findPriceChanges,
  findShortages,
  getLineAvailableCount,
  isShortageAccepted,
  type OrderLine,
  type OrderLineRequest,
  type Shortage,
  type StockedProduct,
  type Store,
} from '@coilside/domain';
import { keyBy } from 'es-toolkit';
import { ApiError } from '../../ApiError';
import type { DatabaseTransaction } from '../../database/connection';
import { selectStockedProducts, type CatalogViewer } from '../../models/productAvailability';
import { lockStock } from '../../models/reservations';
import { findStore } from '../../models/stores';
import { createConflictError } from './conflict';

interface LineInput extends BackorderConsent {
  accountId: string;
  storeId: string;
  lines: OrderLineRequest[];
  /** The lines of the submitted order that is being edited. */
  agreedLines?: OrderLine[];
}

type QuotedLine = OrderLine & OrderLineRequest & { availableCount: number; discontinued: boolean };

export async function loadOrderStore(transaction: DatabaseTransaction, storeId: string): Promise<Store> {
  const store = await findStore(transaction, storeId);
  if (!store) throw new ApiError(422, 'unknown_store', `storeId ${storeId} is not a store`);
  return store;
}

export function assertCurbsideEnabled(store: Store): void {
  if (store.curbsideEnabled) return;
  throw createConflictError({ code: 'curbside_unavailable' }, `Store ${store.id} offers no curbside pickup`);
}

/** An agreed line keeps its price. */
function quoteLine(request: OrderLineRequest, product: StockedProduct, agreedLine?: OrderLine): QuotedLine {
  const { id, priceCents = null, stock, ...snapshot } = product;
  return {
    ...snapshot,
    unitPriceCents: priceCents,
    backorderedQty: 0,
    ...agreedLine,
    ...request,
    // Lowering the quantity is the customer's answer to a short mark.
    shortNote: agreedLine && request.qty >= agreedLine.qty ? agreedLine.shortNote : null,
    availableCount: getLineAvailableCount(stock, agreedLine),
  };
}

async function quoteLines(transaction: DatabaseTransaction, input: LineInput): Promise<QuotedLine[]> {
  const productIds = input.lines.map((line) => line.productId);
  const accountViewer: CatalogViewer = {
    user: { accountStatus: 'approved', role: 'tech' },
    accountId: input.accountId,
  };
  const products = await selectStockedProducts(transaction, accountViewer, productIds, input.storeId);
  const productsById = keyBy(products, (product) => product.id);
  const agreedLines = keyBy(input.agreedLines ?? [], (line) => line.productId);
  return input.lines.map((request) => {
    const { productId } = request;
    const product = productsById[productId];
    if (!product) {
      throw new ApiError(422, 'unknown_product', `productId ${productId} is not a product`, { productId });
    }
    return quoteLine(request, product, agreedLines[productId]);
  });
}

function assertExpectedPrices(quotedLines: QuotedLine[]): void {
  const lines = findPriceChanges(quotedLines);
  if (lines.length === 0) return;
  throw createConflictError(
    { code: 'price_changed', lines },
    `unitPriceCents differs from the expected price for ${lines.map((line) => line.partNo).join(', ')}`,
  );
}

function assertNoShortages(code: 'insufficient_stock' | 'product_discontinued', lines: Shortage[]): void {
  if (lines.length === 0) return;
  throw createConflictError(
    { code, lines },
    `qty exceeds the available count for ${lines.map((line) => line.partNo).join(', ')}`,
  );
}

/** Prices the lines of a draft, which needs no stock. */
export async function buildDraftLines(
  transaction: DatabaseTransaction,
  input: LineInput,
): Promise<OrderLine[]> {
  const lines = await quoteLines(transaction, input);
  assertExpectedPrices(lines);
  return lines;
}

/** Runs the stock and price checks, and holds the stock locks so that the returned lines can be reserved. */
export async function buildSubmittedLines(
  transaction: DatabaseTransaction,
  input: LineInput,
): Promise<OrderLine[]> {
  const productIds = input.lines.map((line) => line.productId);
  if (productIds.length === 0) {
    throw createConflictError({ code: 'empty_order' }, 'A submitted order needs at least 1 line, received 0');
  }
  await lockStock(transaction, input.storeId, productIds);
  const lines = await quoteLines(transaction, input);
  // A discontinued product sells until its stock is gone; a backorder of it would never be filled.
  assertNoShortages('product_discontinued', findShortages(lines.filter((line) => line.discontinued)));
  const shortages = findShortages(lines);
  // The refusal lists the accepted shortages too, since the next consent replaces this one.
  if (!shortages.every((shortage) => isShortageAccepted(shortage, input))) {
    assertNoShortages('insufficient_stock', shortages);
  }
  assertExpectedPrices(lines);
  return lines.map((line) => ({ ...line, backorderedQty: calculateShortQty(line) }));
}
