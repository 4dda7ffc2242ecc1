import { convertToRequestedLine, formatItemCount, type Order } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { ActionBar, AppText, Button, Dialog } from '../../../components';
import { useCartAction } from '../../../features/header/ScreenHeader';
import { useAddToCart } from '../../../features/orders/useAddToCart';
import { resetCart, useCartItemCount } from '../../../state/cart';

/** The footer of a finished order. */
export function OrderAgainBar({ order }: { order: Order }): ReactElement {
  const { onPress: openCart } = useCartAction();
  const addToCart = useAddToCart();
  const cartItemCount = useCartItemCount();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const lines = order.lines.map(convertToRequestedLine);

  function replaceCart(): void {
    setIsDialogVisible(false);
    resetCart({ lines, storeId: order.storeId });
    openCart();
  }

  function extendCart(): void {
    setIsDialogVisible(false);
    addToCart(lines, { onAdded: openCart });
  }

  return (
    <ActionBar>
      <Button
        icon="replay"
        label="Order again"
        onPress={cartItemCount > 0 ? () => setIsDialogVisible(true) : replaceCart}
      />
      <Dialog
        visible={isDialogVisible}
        title={`Your cart has ${formatItemCount(cartItemCount)}`}
        onClose={() => setIsDialogVisible(false)}
        footer={
          <>
            <Button label="Add to my cart" onPress={extendCart} />
            <Button variant="outline" label="Replace my cart" onPress={replaceCart} />
          </>
        }
      >
        <AppText color="textSupporting">
          Add the parts from order {order.number} to it, or replace it and its PO and note.
        </AppText>
      </Dialog>
    </ActionBar>
  );
}
