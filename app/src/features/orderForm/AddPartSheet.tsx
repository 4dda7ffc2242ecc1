import { type ProductSummary, type RequestedLine, selectPartToOrder, type Store } from '@coilside/domain';
import type { ReactElement } from 'react';
import { useStoresQuery } from '../../api/stores';
import { Button, EmptyState } from '../../components';
import { ProductSearchSheet } from '../orders/ProductSearchSheet';
import { ProductListRow } from '../product/list/ProductListRow';
import { CompressorCountBanner } from './QuoteNotices';
import type { LineActions } from './useLineActions';

interface AddPartSheetProps {
  lines: readonly RequestedLine[];
  store: Store | undefined;
  actions: LineActions;
  onClose: () => void;
}

/** Stays open, so that a restock is one search and one tap per part. */
export function AddPartSheet({ lines, store, actions, onClose }: AddPartSheetProps): ReactElement {
  const { data: stores } = useStoresQuery();
  return (
    <ProductSearchSheet
      visible
      title="Add a part"
      storeId={store?.id}
      onClose={onClose}
      renderProduct={(product, { query, cached }, selectText) => {
        const qty = lines.find((line) => line.product.id === product.id)?.qty ?? 0;
        function addProduct(addedProduct: ProductSummary): void {
          actions.addProduct(addedProduct);
          selectText();
        }
        return (
          <ProductListRow
            key={product.id}
            product={product}
            query={query}
            stores={stores}
            isCached={cached}
            qty={qty}
            isEquipmentOrderable
            actions={{ ...actions, addProduct }}
            onPress={qty === 0 && selectPartToOrder(product) === product ? addProduct : undefined}
          />
        );
      }}
      footer={
        <>
          <CompressorCountBanner lines={lines} />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <EmptyState
        icon="search"
        tone="neutral"
        title="What else do you need?"
        message="Search, then tap a part to add it."
      />
    </ProductSearchSheet>
  );
}
