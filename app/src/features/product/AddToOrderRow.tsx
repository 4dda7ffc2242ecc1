import type { ProductSummary } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { Button, type ButtonProps, Row, Stepper } from '../../components';
import { useAddToCart } from '../orders/useAddToCart';

interface AddToOrderRowProps extends Pick<ButtonProps, 'variant'> {
  /** Undefined while the product reloads; the quantity is kept meanwhile. */
  product: ProductSummary | undefined;
  orderNote?: string;
}

export function AddToOrderRow({ product, orderNote, variant }: AddToOrderRowProps): ReactElement {
  const addToCart = useAddToCart();
  const [qty, setQty] = useState(1);
  return (
    <Row>
      <Stepper size="medium" value={qty} onChange={setQty} />
      <Button
        flex
        variant={variant}
        icon="add-shopping-cart"
        label="Add to order"
        disabled={!product}
        onPress={() => product && addToCart([{ product, qty }], { noteLines: [orderNote] })}
      />
    </Row>
  );
}
