import { type ProductAvailability, selectPartToOrder } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { Button, ControlRow, Stepper } from '../../components';
import type { WarrantyClaim } from '../crossref/useWarrantyClaims';
import { useAddToCart } from '../orders/useAddToCart';
import { useStoreProduct } from './useStoreProduct';

interface AddToOrderRowProps {
  /** Undefined while the product reloads; the quantity is kept meanwhile. */
  product: ProductAvailability | undefined;
  claim?: WarrantyClaim | null;
}

/** Adds the part, or its successor when the store is out of it. */
export function AddToOrderRow({ claim, ...props }: AddToOrderRowProps): ReactElement {
  const { product: shownProduct } = useStoreProduct(props.product);
  const product = shownProduct && selectPartToOrder(shownProduct);
  const addToCart = useAddToCart();
  const [qty, setQty] = useState(1);
  return (
    <ControlRow>
      <Stepper size="medium" value={qty} onChange={setQty} />
      <Button
        flex
        icon="add-shopping-cart"
        label={product === shownProduct ? 'Add to order' : 'Add new part'}
        disabled={!product}
        onPress={() =>
          product &&
          addToCart([{ product, qty, ...(claim && { warrantySerial: claim.serial }) }], {
            noteLines: [claim?.note],
          })
        }
      />
    </ControlRow>
  );
}
