import {
  canEditOrder,
  convertToOrderInput,
  formatItemCount,
  hasUnsavedInput,
  mergeRequestedLines,
  type Order,
  type OrderInput,
  subtractOrderedLines,
} from '@coilside/domain';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Banner, useToast } from '../../../components';
import { ORDER_LIMIT_MESSAGES } from '../../../features/orders/useAddToCart';
import { updateCart, useCartItemCount, useCartStore } from '../../../state/cart';
import type { OrderEdit } from './useOrderEdit';

interface CartTransfer {
  /** 0 when there is nothing to offer. */
  itemCount: number;
  startTransfer(): void;
}

/** Copies the cart's lines and text into `edit`. They stay in the cart until the edit is saved. */
export function useCartTransfer(
  edit: OrderEdit | undefined,
  updateInput: (update: (input: OrderInput) => Partial<OrderInput>) => void,
): CartTransfer {
  const { showToast } = useToast();
  const cart = useCartStore();
  const cartItemCount = useCartItemCount();
  const [isStarted, setIsStarted] = useState(false);
  const baseOrderRef = useRef<Order>(undefined);
  const savedOrder = edit && !hasUnsavedInput(edit.input, edit.order) ? edit.order : undefined;

  useEffect(() => {
    if (!savedOrder || !baseOrderRef.current) return;
    const addedLines = subtractOrderedLines(
      convertToOrderInput(savedOrder).lines,
      baseOrderRef.current.lines,
    ).map(({ product, qty }) => ({ productId: product.id, qty }));
    updateCart((input) => {
      const lines = subtractOrderedLines(input.lines, addedLines);
      return lines.length > 0 ? { lines } : { lines, storeId: null, poName: '', note: '' };
    });
    baseOrderRef.current = undefined;
  }, [savedOrder]);

  // An unconfirmed cart may already be an order of its own.
  const isOffered = edit && canEditOrder(edit.order.state) && !isStarted && cart.unconfirmedAt === null;
  return {
    itemCount: isOffered ? cartItemCount : 0,
    startTransfer() {
      const result = mergeRequestedLines(edit?.input.lines ?? [], cart.lines);
      if (typeof result === 'string')
        return showToast({ tone: 'danger', message: ORDER_LIMIT_MESSAGES[result] });
      updateInput(({ poName, note }) => ({
        lines: result,
        poName: poName || cart.poName,
        note: note.includes(cart.note.trim()) ? note : `${note}\n${cart.note}`.trim(),
      }));
      setIsStarted(true);
      baseOrderRef.current = edit?.order;
    },
  };
}

export function CartTransferBanner({ transfer }: { transfer: CartTransfer }): ReactNode {
  if (transfer.itemCount === 0) return null;
  return (
    <Banner
      tone="accent"
      icon="shopping-cart"
      title={`${formatItemCount(transfer.itemCount)} in your cart`}
      message="Pick it all up in one trip."
      action={{ label: 'Add here', onPress: transfer.startTransfer }}
    />
  );
}
