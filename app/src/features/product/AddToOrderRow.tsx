import type { ProductSummary } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { Button, Row, Stepper } from '../../components';
import type { WarrantyClaim } from '../crossref/useWarrantyClaims';
import { useAddToCart } from '../orders/useAddToCart';

interface AddToOrderRowProps {
  /** Undefined while the product reloads; the quantity is kept meanwhile. */
  product: ProductSummary | undefined;
  claim?: WarrantyClaim | null;
}

export function AddToOrderRow({ product, claim }: AddToOrderRowProps): ReactElement {
  const addToCart = useAddToCart();
  const [qty, setQty] = useState(1);
  return (
    <Row>
      <Stepper size="medium" value={qty} onChange={setQty} />
      <Button
        flex
        icon="add-shopping-cart"
        label="Add to order"
        disabled={!product}
        onPress={() =>
          product &&
          addToCart([{ product, qty, ...(claim && { warrantySerial: claim.serial }) }], {
            noteLines: [claim?.note],
          })
        }
      />
    </Row>
  );
}
