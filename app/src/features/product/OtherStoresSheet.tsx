import type { ProductSummary } from '@coilside/domain';
import type { ReactElement } from 'react';
import { useInventoryQuery } from '../../api/products';
import { BottomSheet, Card, ProductRow } from '../../components';
import { QueryState } from '../query/QueryState';
import { StoreStock } from '../stores/StoreStock';

interface OtherStoresSheetProps {
  product: ProductSummary;
  onClose: () => void;
}

export function OtherStoresSheet({ product, onClose }: OtherStoresSheetProps): ReactElement {
  const query = useInventoryQuery(product.id);
  return (
    <BottomSheet visible fullHeight title="Other stores" onClose={onClose}>
      <Card divided>
        <ProductRow product={{ ...product, stock: undefined }} />
      </Card>
      <QueryState query={query} cacheMessage="Stock may have changed.">
        {(inventory, { isCached }) => <StoreStock inventory={inventory} cached={isCached} />}
      </QueryState>
    </BottomSheet>
  );
}
