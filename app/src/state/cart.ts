import {
  idempotencyKeySchema,
  idSchema,
  MAX_LINE_QTY,
  MAX_ORDER_NOTE_LENGTH,
  mergeRequestedLines,
  type OrderInput,
  type OrderLimit,
  productSummarySchema,
} from '@coilside/domain';
import { omit, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { createPersistedStore, createRecordListSchema } from './createPersistedStore';
import { getRetainedNote } from './generatedNotes';

const cartLineSchema = z.object({
  /** A snapshot for display. Its `priceCents` is removed whenever the viewer changes. */
  product: productSummarySchema,
  qty: z.int().min(1).max(MAX_LINE_QTY),
});
export type CartLine = z.infer<typeof cartLineSchema>;

export interface CartState extends OrderInput {
  /** Set before the first request, and kept until the order that it created is found. */
  idempotencyKey: string | null;
  /** The time of the last request whose outcome is unknown, in epoch milliseconds. */
  unconfirmedAt: number | null;
  /** The edits that were made after the order had reached the server. */
  unsentChanges: { orderId: string; descriptions: string[] } | null;
}

export const CART_LABEL = 'your cart';
export const EMPTY_CART: CartState = {
  lines: [],
  storeId: null,
  poName: '',
  note: '',
  idempotencyKey: null,
  unconfirmedAt: null,
  unsentChanges: null,
};

export const useCartStore = createPersistedStore<CartState>({
  name: 'cart',
  label: CART_LABEL,
  version: 1,
  initialState: EMPTY_CART,
  fieldSchemas: {
    lines: createRecordListSchema(cartLineSchema),
    storeId: idSchema.nullable(),
    poName: z.string(),
    note: z.string(),
    idempotencyKey: idempotencyKeySchema.nullable(),
    unconfirmedAt: z.number().nullable(),
    unsentChanges: z.object({ orderId: idSchema, descriptions: z.array(z.string()) }).nullable(),
  },
  clearUserData: () => EMPTY_CART,
  clearAccountData: ({ lines }) => ({
    lines: lines.map((line) => ({ ...line, product: omit(line.product, ['priceCents']) })),
  }),
});

export type AddLinesResult = 'added' | OrderLimit;

/** Adds all of `newLines` or, past a limit, none. A product that is already in the cart gains the quantity. */
export function addLines(newLines: readonly CartLine[]): AddLinesResult {
  const cart = useCartStore.getState();
  const result = mergeRequestedLines(cart.lines, newLines);
  if (typeof result === 'string') return result;
  useCartStore.setState({ lines: result, note: getRetainedNote(cart) });
  return 'added';
}

/** Adds `text` to the order note once. Returns false, and changes nothing, if it does not fit. */
export function appendNote(text: string): boolean {
  const { note } = useCartStore.getState();
  if (note.includes(text)) return true;
  const combinedNote = `${note.trimEnd()}\n${text}`.trimStart();
  if (combinedNote.length > MAX_ORDER_NOTE_LENGTH) return false;
  useCartStore.setState({ note: combinedNote });
  return true;
}

export function updateCartDetails(changes: Partial<Pick<CartState, 'storeId' | 'poName' | 'note'>>): void {
  useCartStore.setState(changes);
}

export function updateCart(update: (input: OrderInput) => Partial<OrderInput>): void {
  useCartStore.setState(update);
}

/** Returns the sum of the cart's quantities. */
export function useCartItemCount(): number {
  return useCartStore(({ lines }) => sumBy(lines, (line) => line.qty));
}
