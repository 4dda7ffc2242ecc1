import { isEqual, keyBy, union } from 'es-toolkit';
import {
  MAX_LINE_QTY,
  MAX_ORDER_LINE_COUNT,
  type Order,
  type OrderDetails,
  type OrderLine,
  type OrderLineRequest,
  type PricedItem,
  type ProductSummary,
  productSummarySchema,
} from '../schemas';

export interface RequestedLine extends Pick<OrderLineRequest, 'lookup' | 'warrantySerial'> {
  /** Its `priceCents` is the price that the customer saw when adding it. */
  product: ProductSummary;
  qty: number;
}

/** What a customer enters: the cart, or the unsaved edit of an order. */
export interface OrderInput extends OrderDetails {
  /** Null until the customer picks a store. */
  storeId: string | null;
  lines: RequestedLine[];
}

type SavedInput = Pick<Order, 'storeId' | 'poName' | 'note' | 'lines'>;

/** Returns only the product and quantity: ordering a part again repeats no lookup or warranty claim. */
export function convertToRequestedLine(line: PricedItem): RequestedLine {
  const { productId: id, partNo, description, brand, kind, category, compressorModel, qty } = line;
  const product = { id, partNo, description, brand, kind, category, compressorModel, discontinued: false };
  return { product: { ...product, priceCents: line.unitPriceCents }, qty };
}

function convertToEditableLine(line: OrderLine): RequestedLine {
  const { lookup, warrantySerial } = line;
  return {
    ...convertToRequestedLine(line),
    ...(lookup && { lookup }),
    ...(warrantySerial && { warrantySerial }),
  };
}

export function convertToOrderInput({ storeId, poName, note, lines }: SavedInput): OrderInput {
  return { storeId, poName, note, lines: lines.map(convertToEditableLine) };
}

export type OrderLimit = 'qty_limit' | 'line_limit';

/** Returns both lists with one line per product, or the limit that they exceed together. */
export function mergeRequestedLines(
  lines: readonly RequestedLine[],
  newLines: readonly RequestedLine[],
): RequestedLine[] | OrderLimit {
  const linesByProductId = new Map<string, RequestedLine>();
  for (const line of [...lines, ...newLines]) {
    const earlierLine = linesByProductId.get(line.product.id);
    const qty = (earlierLine?.qty ?? 0) + line.qty;
    if (qty > MAX_LINE_QTY) return 'qty_limit';
    // Parsing drops what a wider product type carries, such as stock.
    const product = productSummarySchema.parse(line.product);
    linesByProductId.set(product.id, { ...earlierLine, ...line, product, qty });
  }
  return linesByProductId.size > MAX_ORDER_LINE_COUNT ? 'line_limit' : [...linesByProductId.values()];
}

function indexLines(lines: readonly RequestedLine[]): Partial<Record<string, RequestedLine>> {
  return keyBy(lines, (line) => line.product.id);
}

/** Returns one sentence for each value of `input` that `order` does not have. A null `storeId` matches any. */
export function describeUnsavedInput(input: OrderInput, order: SavedInput): string[] {
  const savedLines = indexLines(order.lines.map(convertToRequestedLine));
  const enteredLines = indexLines(input.lines);
  const [poName, note] = [input.poName.trim(), input.note.trim()];
  return [
    ...input.lines
      .filter(({ product, qty }) => qty !== savedLines[product.id]?.qty)
      .map(({ product, qty }) => `${qty} × ${product.partNo}`),
    ...order.lines.filter((line) => !enteredLines[line.productId]).map((line) => `Remove ${line.partNo}`),
    ...(input.storeId === null || input.storeId === order.storeId ? [] : ['Another pickup store']),
    ...(poName === order.poName ? [] : [poName ? `PO or job name “${poName}”` : 'No PO or job name']),
    ...(note === order.note ? [] : [note ? `Note “${note}”` : 'No note']),
  ];
}

export function hasUnsavedInput(input: OrderInput, order: SavedInput): boolean {
  return describeUnsavedInput(input, order).length > 0;
}

/** Returns the quantities of `lines` beyond those of `orderedLines`. */
export function subtractOrderedLines(
  lines: readonly RequestedLine[],
  orderedLines: readonly Pick<OrderLine, 'productId' | 'qty'>[],
): RequestedLine[] {
  const orderedQtys = new Map(orderedLines.map((line) => [line.productId, line.qty]));
  return lines
    .map((line) => ({ ...line, qty: line.qty - (orderedQtys.get(line.product.id) ?? 0) }))
    .filter((line) => line.qty > 0);
}

/**
 * Merges three ways: a value that `input` changed from `baseOrder` stays, and every other value comes from
 * `currentOrder`. Saving the result therefore reverts nothing that was changed elsewhere.
 */
export function rebaseOrderInput(
  input: OrderInput,
  baseOrder: SavedInput,
  currentOrder: SavedInput,
): OrderInput {
  const base = convertToOrderInput(baseOrder);
  const current = convertToOrderInput(currentOrder);
  const mergeField = <Field extends keyof OrderInput>(field: Field): OrderInput[Field] =>
    isEqual(input[field], base[field]) ? current[field] : input[field];
  const enteredLines = indexLines(input.lines);
  const baseLines = indexLines(base.lines);
  const currentLines = indexLines(current.lines);
  const listProductIds = ({ lines }: OrderInput): string[] => lines.map((line) => line.product.id);
  return {
    storeId: mergeField('storeId'),
    poName: mergeField('poName'),
    note: mergeField('note'),
    lines: union(listProductIds(input), listProductIds(current)).flatMap(
      (id) => (enteredLines[id]?.qty === baseLines[id]?.qty ? currentLines[id] : enteredLines[id]) ?? [],
    ),
  };
}
