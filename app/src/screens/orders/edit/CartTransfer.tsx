import { canEditOrder, formatItemCount, type OrderInput } from '@coilside/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { Banner, useToast } from '../../../components';
import { ORDER_LIMIT_MESSAGES } from '../../../features/orders/useAddToCart';
import { useCartItemCount, useCartStore } from '../../../state/cart';
import { completeCartTransfer, startCartTransfer } from '../../../state/cartTransfer';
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
  const order = edit?.order;

  useEffect(() => {
    if (order) completeCartTransfer(order);
  }, [order]);

  // An unconfirmed cart may already be an order of its own.
  const isOffered = order && canEditOrder(order.state) && !isStarted && cart.unconfirmedAt === null;
  return {
    itemCount: isOffered ? cartItemCount : 0,
    startTransfer() {
      if (!edit) return;
      const result = startCartTransfer(edit.order, edit.input);
      if (typeof result === 'string')
        return showToast({ tone: 'danger', message: ORDER_LIMIT_MESSAGES[result] });
      updateInput(() => result);
      setIsStarted(true);
      if (!['', result.poName.trim()].includes(cart.poName.trim())) {
        showToast({
          tone: 'info',
          message: `This order has its own PO, so “${cart.poName}” is in the note.`,
        });
      }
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
