import { acceptShortages, type Order, type StockedProduct } from '@coilside/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { parseOrderConflict } from '../../../api/orders';
import { useAddLineMutation } from '../../../api/staffOrders';
import { AppText, BottomSheet, Button, Card, ControlRow, EmptyState, Stepper } from '../../../components';
import { ProductSearchSheet } from '../../../features/orders/ProductSearchSheet';
import { SupersessionBanner } from '../../../features/orders/SupersessionBanner';
import { OrderFailureBanner } from '../OrderTextSheet';
import { CounterProductRow } from './CounterProductRow';

interface QuantitySheetProps {
  order: Order;
  product: StockedProduct;
  onChangeProduct: (product: StockedProduct | null) => void;
  onAdded: () => void;
}

function QuantitySheet({ order, product, onChangeProduct, onAdded }: QuantitySheetProps): ReactElement {
  const [qty, setQty] = useState(1);
  const mutation = useAddLineMutation(order.id);
  const error = mutation.variables?.qty === qty ? mutation.error : null;
  const conflict = parseOrderConflict(error);
  const consent = conflict?.code === 'insufficient_stock' ? acceptShortages(conflict.lines) : undefined;
  const orderedQty = order.lines.find((line) => line.productId === product.id)?.qty ?? 0;
  const [initialQty] = useState(orderedQty);
  // After a lost response, the refetched order shows that the part was added.
  const isAdded = error !== null && orderedQty === initialQty + qty;
  useEffect(() => {
    if (isAdded) onAdded();
  }, [isAdded, onAdded]);

  function addLine(): void {
    // After a lost response the same version is sent again, so that the part cannot be added twice.
    const version = error?.isUnreachable ? mutation.variables?.version : undefined;
    mutation.mutate(
      { ...consent, productId: product.id, qty, version: version ?? order.version },
      { onSuccess: onAdded },
    );
  }

  return (
    <BottomSheet
      visible
      title={`Add to order ${order.number}`}
      onClose={() => onChangeProduct(null)}
      footer={
        <>
          <OrderFailureBanner error={error} orderNumber={order.number} />
          <ControlRow>
            <Stepper size="medium" value={qty} onChange={setQty} />
            <Button
              flex
              label={consent ? 'Backorder the rest' : 'Add to order'}
              loading={mutation.isPending}
              onPress={addLine}
            />
          </ControlRow>
        </>
      }
    >
      <Card divided>
        <CounterProductRow product={product} />
      </Card>
      <SupersessionBanner product={product} storeName={order.store.name} onUseSuccessor={onChangeProduct} />
      <AppText color="textSupporting">
        {orderedQty > 0 && `The order already has ${orderedQty}. `}
        {`It's added at the account's price, and ${order.customerName ?? 'the customer'} is told.`}
      </AppText>
    </BottomSheet>
  );
}

/** Adds a part that the customer asks for by phone or at the curb. */
export function AddLineSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const [product, setProduct] = useState<StockedProduct | null>(null);
  return (
    <>
      <ProductSearchSheet
        visible={!product}
        title="Add a part"
        storeId={order.storeId}
        renderProduct={(result, rowProps) => (
          <CounterProductRow key={result.id} {...rowProps} product={result} onSelect={setProduct} />
        )}
        onClose={onClose}
      >
        <EmptyState
          icon="search"
          tone="neutral"
          title="What else do they need?"
          message="Search, then tap the part."
        />
      </ProductSearchSheet>
      {product && (
        <QuantitySheet
          key={product.id}
          order={order}
          product={product}
          onChangeProduct={setProduct}
          onAdded={onClose}
        />
      )}
    </>
  );
}
