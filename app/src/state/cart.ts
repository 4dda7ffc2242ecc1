import {
  crossRefQuerySchema,
  idempotencyKeySchema,
  idSchema,
  MAX_LINE_QTY,
  type OrderInput,
  productSummarySchema,
  serialSchema,
} from '@coilside/domain';
import { omit, sumBy } from 'es-toolkit';
import { z } from 'zod';
import {
  applyCartAddition,
  type CartAddition,
  type CartKit,
  cartKitSchema,
  type CartLimit,
  type ConflictResolution,
} from './cartKits';
import { createPersistedStore, createRecordListSchema } from './createPersistedStore';

const cartLineSchema = z.object({
  /** A snapshot for display. Its prices are removed whenever the viewer changes. */
  product: productSummarySchema,
  qty: z.int().min(1).max(MAX_LINE_QTY),
  // An unreadable detail must not cost the line itself.
  lookup: crossRefQuerySchema.nullish().catch(undefined),
  warrantySerial: serialSchema.nullish().catch(undefined),
});

export interface CartState extends OrderInput {
  kits: CartKit[];
  /** Set by "Add here": the order that the lines were copied into, and how many of each it already has. */
  transfer: { orderId: string; orderedLines: CartKit['lines'] } | null;
  /** Set before the first request, and kept until the order that it created is found. */
  idempotencyKey: string | null;
  /** The time of the last request whose outcome is unknown, in epoch milliseconds. */
  unconfirmedAt: number | null;
  /** The edits that were made after the order had reached the server. */
  unsentChanges: { orderId: string; descriptions: string[] } | null;
}

export const EMPTY_CART: CartState = {
  lines: [],
  storeId: null,
  poName: '',
  note: '',
  kits: [],
  transfer: null,
  idempotencyKey: null,
  unconfirmedAt: null,
  unsentChanges: null,
};

export const useCartStore = createPersistedStore<CartState>({
  name: 'cart',
  label: 'your cart',
  version: 1,
  initialState: EMPTY_CART,
  fieldSchemas: {
    lines: createRecordListSchema(cartLineSchema),
    storeId: idSchema.nullable(),
    poName: z.string(),
    note: z.string(),
    kits: createRecordListSchema(cartKitSchema),
    transfer: z.object({ orderId: idSchema, orderedLines: cartKitSchema.shape.lines }).nullable(),
    idempotencyKey: idempotencyKeySchema.nullable(),
    unconfirmedAt: z.number().nullable(),
    unsentChanges: z.object({ orderId: idSchema, descriptions: z.array(z.string()) }).nullable(),
  },
  clearUserData: () => EMPTY_CART,
  clearAccountData: ({ lines }) => ({
    lines: lines.map((line) => ({ ...line, product: omit(line.product, ['priceCents', 'offer']) })),
  }),
});

export type AddLinesResult = 'added' | CartLimit;

/** Adds all of `lines` or, past a limit, nothing. A product that is already in the cart gains the quantity. */
export function addLines(
  lines: CartAddition['lines'],
  options: Omit<CartAddition, 'lines'> = {},
  resolution: ConflictResolution = {},
): AddLinesResult {
  const cart = useCartStore.getState();
  const result = applyCartAddition(cart, { ...options, lines }, resolution);
  if (typeof result === 'string') return result;
  useCartStore.setState({ ...result, storeId: options.storeId ?? cart.storeId });
  return 'added';
}

export function updateCartDetails(changes: Partial<Pick<CartState, 'storeId' | 'poName' | 'note'>>): void {
  useCartStore.setState(changes);
}

export function updateCart(update: (input: OrderInput) => Partial<OrderInput>): void {
  useCartStore.setState(update);
}

/** Replaces everything that the user entered. An unconfirmed request keeps its key, so its order is still found. */
export function resetCart(input: Partial<OrderInput> = {}): void {
  useCartStore.setState({
    ...omit(EMPTY_CART, ['idempotencyKey', 'unconfirmedAt', 'unsentChanges']),
    ...input,
  });
}

/** Returns the sum of the cart's quantities. */
export function useCartItemCount(): number {
  return useCartStore(({ lines }) => sumBy(lines, (line) => line.qty));
}
