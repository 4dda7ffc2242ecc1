import {
  MAX_ORDER_NOTE_LENGTH,
  mergeRequestedLines,
  type Order,
  type OrderInput,
  subtractOrderedLines,
} from '@coilside/domain';
import { compact } from 'es-toolkit';
import { resetCart, useCartStore } from './cart';
import type { CartLimit } from './cartKits';
import { omitOrderedNotes } from './generatedNotes';

function getOrderedQty(order: Order, productId: string): number {
  return order.lines.find((line) => line.productId === productId)?.qty ?? 0;
}

/** An order has one PO, so a second one goes into its note, with the parts that it is for if they fit. */
function mergeNotes(input: OrderInput, cart: OrderInput): string | undefined {
  const poName = cart.poName.trim();
  const hasSecondPo = poName !== '' && ![poName, ''].includes(input.poName.trim());
  const parts = cart.lines.map(({ product, qty }) => `${qty} × ${product.partNo}`).join(', ');
  const poLines = hasSecondPo ? [`PO or job “${poName}”: ${parts}`, `Also PO or job “${poName}”`] : [''];
  const cartNote = input.note.includes(cart.note.trim()) ? '' : cart.note.trim();
  return poLines
    .map((poLine) => compact([input.note.trim(), cartNote, poLine]).join('\n'))
    .find((note) => note.length <= MAX_ORDER_NOTE_LENGTH);
}

/**
 * Returns `input`, an unsaved edit of `order`, with the cart's lines and text added. The cart keeps them until
 * `completeCartTransfer` finds them in the saved order.
 */
export function startCartTransfer(order: Order, input: OrderInput): OrderInput | CartLimit {
  const cart = useCartStore.getState();
  const lines = mergeRequestedLines(input.lines, cart.lines);
  if (typeof lines === 'string') return lines;
  const note = mergeNotes(input, cart);
  if (note === undefined) return 'note_limit';
  const orderedLines = cart.lines.map(({ product: { id } }) => ({
    productId: id,
    qty: getOrderedQty(order, id),
  }));
  useCartStore.setState({ transfer: { orderId: order.id, orderedLines } });
  return { ...input, lines, note, poName: input.poName.trim() || cart.poName };
}

/** Takes out of the cart what `order` has gained since the transfer started. Call it with every version of `order`. */
export function completeCartTransfer(order: Order): void {
  const { transfer, lines: cartLines, note: cartNote } = useCartStore.getState();
  if (transfer?.orderId !== order.id) return;
  const gains = transfer.orderedLines.map(({ productId, qty: previousQty }) => ({
    productId,
    previousQty,
    qty: Math.max(0, getOrderedQty(order, productId) - previousQty),
  }));
  if (gains.every(({ qty }) => qty === 0)) return;
  const lines = subtractOrderedLines(cartLines, gains);
  if (lines.length === 0) return resetCart();
  const orderedLines = gains.map(({ productId, previousQty, qty }) => ({
    productId,
    qty: previousQty + qty,
  }));
  const note = omitOrderedNotes(cartNote, order.note);
  useCartStore.setState({ lines, note, transfer: { ...transfer, orderedLines } });
}
