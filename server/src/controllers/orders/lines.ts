import {
  applyQtyEdit,
  type BackorderConsent,
  calculateShortQty,
  canBackorder,
  createOrderLine,
  createPricedItem,
  findPriceChanges,
  findShortages,
  getLineAvailableCount,
  isShortageAccepted,
  MAX_LINE_QTY,
  MAX_ORDER_LINE_COUNT,
  type OrderLine,
  type OrderLineRequest,
  type PricedItem,
  type Shortage,
  type StockedProduct,
  type Store,
} from '@coilside/domain';
import { keyBy } from 'es-toolkit';
import { ApiError } from '../../ApiError';
import type { Database, DatabaseTransaction } from '../../database/connection';
import { selectStockedProducts, type CatalogViewer } from '../../models/productAvailability';
import { lockStock } from '../../models/reservations';
import { findStore } from '../../models/stores';
import { createConflictError } from './conflict';
import type { OrderTransaction } from './events';

interface LineInput extends BackorderConsent {
  accountId: string;
  storeId: string;
  lines: OrderLineRequest[];
  /** The lines of the submitted order that is being edited. They keep their prices and reservations. */
  agreedLines?: OrderLine[];
  /** Items whose prices replace the current ones: the lines of a moved order, or proposed substitutes. */
  pricedLines?: PricedItem[];
}

type QuotedLine = OrderLine &
  Pick<OrderLineRequest, 'expectedUnitPriceCents'> & {
    availableCount: number;
    product: StockedProduct;
    agreedLine?: OrderLine;
  };

export async function loadOrderStore(transaction: DatabaseTransaction, storeId: string): Promise<Store> {
  const store = await findStore(transaction, storeId);
  if (!store) throw new ApiError(422, 'unknown_store', `storeId ${storeId} is not a store`);
  return store;
}

export function assertCurbsideEnabled(store: Store): void {
  if (store.curbsideEnabled) return;
  throw createConflictError({ code: 'curbside_unavailable' }, `Store ${store.id} offers no curbside pickup`);
}

export function assertQtyWithinLine(field: string, qty: number, line: OrderLine): void {
  if (qty <= line.qty) return;
  throw new ApiError(422, 'qty_exceeds_line', `${field} must be at most ${line.qty}, received ${qty}`);
}

export function assertWithinOrderLimits(lines: readonly Pick<OrderLine, 'qty'>[]): void {
  if (lines.length <= MAX_ORDER_LINE_COUNT && lines.every(({ qty }) => qty <= MAX_LINE_QTY)) return;
  throw new ApiError(
    422,
    'order_limit',
    `An order holds at most ${MAX_ORDER_LINE_COUNT} lines, each with a qty of at most ${MAX_LINE_QTY}`,
  );
}

/** Resolves to a function that returns a product by its id, and throws for an id that is no product. */
export async function loadOrderProducts(
  database: Database,
  { accountId, storeId }: Pick<LineInput, 'accountId' | 'storeId'>,
  productIds: string[],
  now: Date,
): Promise<(productId: string) => StockedProduct> {
  const accountViewer: CatalogViewer = {
    user: { accountStatus: 'approved', role: 'tech', defaultStoreId: null },
    accountId,
    requestedAt: now,
  };
  const products = keyBy(
    await selectStockedProducts(database, accountViewer, productIds, storeId),
    (product) => product.id,
  );
  return (productId) => {
    const product = products[productId];
    if (product) return product;
    throw new ApiError(422, 'unknown_product', `productId ${productId} is not a product`, { productId });
  };
}

async function quoteLines({ transaction, now }: OrderTransaction, input: LineInput): Promise<QuotedLine[]> {
  const productIds = input.lines.map((line) => line.productId);
  const getProduct = await loadOrderProducts(transaction, input, productIds, now);
  const agreedLines = keyBy(input.agreedLines ?? [], (line) => line.productId);
  const pricedLines = keyBy(input.pricedLines ?? [], (line) => line.productId);
  return input.lines.map((request) => {
    const product = getProduct(request.productId);
    const agreedLine = agreedLines[product.id];
    const line = agreedLine ?? createOrderLine(createPricedItem(product, request.qty));
    const {
      qty,
      expectedUnitPriceCents,
      lookup = line.lookup,
      warrantySerial = line.warrantySerial,
    } = request;
    const { unitPriceCents } = agreedLine ?? pricedLines[product.id] ?? line;
    const availableCount = getLineAvailableCount(product.stock, agreedLine);
    const quote = { expectedUnitPriceCents, availableCount, product, agreedLine };
    return { ...line, ...quote, qty, lookup, warrantySerial, unitPriceCents };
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

export function assertNoShortages(
  code: 'insufficient_stock' | 'product_discontinued',
  lines: Shortage[],
): void {
  if (lines.length === 0) return;
  throw createConflictError(
    { code, lines },
    `qty exceeds the available count for ${lines.map((line) => line.partNo).join(', ')}`,
  );
}

/** Prices the lines of a draft, which needs no stock. */
export async function buildDraftLines(scope: OrderTransaction, input: LineInput): Promise<OrderLine[]> {
  const lines = await quoteLines(scope, input);
  assertExpectedPrices(lines);
  return lines;
}

/** Runs the stock and price checks, and holds the stock locks so that the returned lines can be reserved. */
export async function buildSubmittedLines(scope: OrderTransaction, input: LineInput): Promise<OrderLine[]> {
  const { transaction, now } = scope;
  const productIds = input.lines.map((line) => line.productId);
  if (productIds.length === 0) {
    throw createConflictError({ code: 'empty_order' }, 'A submitted order needs at least 1 line, received 0');
  }
  await lockStock(transaction, input.storeId, productIds);
  const lines = await quoteLines(scope, input);
  assertNoShortages(
    'product_discontinued',
    findShortages(lines.filter((line) => !canBackorder(line.product))),
  );
  const shortages = findShortages(lines);
  // The refusal lists the accepted shortages too: the next request's `acceptedBackorders` must repeat them.
  if (!shortages.every((shortage) => isShortageAccepted(shortage, input))) {
    assertNoShortages('insufficient_stock', shortages);
  }
  assertExpectedPrices(lines);
  return lines.map((line) => {
    const { agreedLine, qty, lookup, warrantySerial } = line;
    const backorderedQty = calculateShortQty(line);
    if (!agreedLine) return { ...line, backorderedQty, orderedAt: now.toISOString() };

    // A backorder that this edit starts must not take arriving stock from those that already wait.
    const startsBackorder = agreedLine.backorderedQty === 0 && backorderedQty > 0;
    const orderedAt = startsBackorder ? now.toISOString() : agreedLine.orderedAt;
    return applyQtyEdit({ ...agreedLine, lookup, warrantySerial, orderedAt }, { qty, backorderedQty });
  });
}
