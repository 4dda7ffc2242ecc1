import { MAX_ORDER_NOTE_LENGTH, type ProductSummary } from '@coilside/domain';
import { compact, differenceBy, intersectionBy } from 'es-toolkit';
import { addLines, type AddLinesResult, updateCartDetails, useCartStore } from '../../../state/cart';
import { getRetainedNote, NOTE_PREFIXES } from '../../../state/generatedNotes';

export interface KitOrder {
  products: readonly ProductSummary[];
  /** The note line that asks for what the catalog lacks; empty when it has everything. */
  requestNote: string;
  /** The note line that identifies a unit under warranty. */
  claimNote?: string;
  /** Undefined keeps the cart's store. */
  storeId?: string;
}

/** What to do with the parts of a kit that the cart already holds: leave them as they are, or add one more. */
export type OverlapPolicy = 'skip' | 'add';

export type AddKitResult = AddLinesResult | 'note_limit';

export function listProductsInCart(products: readonly ProductSummary[]): ProductSummary[] {
  const cartProducts = useCartStore.getState().lines.map((line) => line.product);
  return intersectionBy(products, cartProducts, ({ id }) => id);
}

function mergeNote(note: string, { requestNote, claimNote = '' }: KitOrder, policy: OverlapPolicy): string {
  const isRepeatedRequest = policy === 'add' && requestNote !== '' && note.includes(requestNote);
  const newLines = [claimNote, requestNote].filter((line) => !note.includes(line));
  return compact([
    note.trimEnd(),
    ...newLines,
    isRepeatedRequest && `${NOTE_PREFIXES.repeatedRequest} ${requestNote}`,
  ]).join('\n');
}

/** Adds the products, note lines and store of `kit` to the cart. Past a limit it changes nothing. */
export function addKitToCart(kit: KitOrder, policy: OverlapPolicy): AddKitResult {
  const cart = useCartStore.getState();
  const note = mergeNote(getRetainedNote(cart), kit, policy);
  if (note.length > MAX_ORDER_NOTE_LENGTH) return 'note_limit';

  const skippedProducts = policy === 'skip' ? listProductsInCart(kit.products) : [];
  const newProducts = differenceBy(kit.products, skippedProducts, ({ id }) => id);
  const result = addLines(newProducts.map((product) => ({ product, qty: 1 })));
  if (result === 'added') updateCartDetails({ note, storeId: kit.storeId ?? cart.storeId });
  return result;
}
