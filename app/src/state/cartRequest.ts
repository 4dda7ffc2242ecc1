import { describeUnsavedInput, type Order, subtractOrderedLines } from '@coilside/domain';
import { EMPTY_CART, useCartStore } from './cart';
import { omitOrderedNotes } from './generatedNotes';

/** The idempotency key is not in storage, so a restart could lead to a second order. */
export class CartWriteError extends Error {
  override readonly name = 'CartWriteError';
}

/** Marks the cart as sent, and resolves to its idempotency key once that is in storage. */
export async function beginCartRequest(generateKey: () => string): Promise<string> {
  const idempotencyKey = useCartStore.getState().idempotencyKey ?? generateKey();
  if (!(await useCartStore.saveState(() => ({ idempotencyKey, unconfirmedAt: Date.now() })))) {
    throw new CartWriteError(`idempotencyKey ${idempotencyKey} could not be written to storage`);
  }
  return idempotencyKey;
}

/** `idempotencyKey` stays even for null, so that a delayed request and the next Submit make one order. */
export function setUnconfirmedAt(unconfirmedAt: number | null): void {
  useCartStore.setState({ unconfirmedAt });
}

/**
 * Takes `order`, which `idempotencyKey` created, out of the cart in one write. Quantities that were added
 * after the request stay. Nothing changes if the cart no longer has that key.
 */
export function completeCartRequest(idempotencyKey: string, order: Order): void {
  const cart = useCartStore.getState();
  if (cart.idempotencyKey !== idempotencyKey) return;
  const lines = subtractOrderedLines(cart.lines, order.lines);
  const note = omitOrderedNotes(cart.note, order.note);
  const descriptions = describeUnsavedInput(cart, order);
  useCartStore.setState({
    ...(lines.length > 0 ? { lines, note, kits: [], idempotencyKey: null, unconfirmedAt: null } : EMPTY_CART),
    unsentChanges: descriptions.length > 0 ? { orderId: order.id, descriptions } : null,
  });
}

export function dismissUnsentChanges(orderId: string): void {
  if (useCartStore.getState().unsentChanges?.orderId === orderId)
    useCartStore.setState({ unsentChanges: null });
}
