import { findStockLevel, findStoreWithStock, isOrderable, type Product } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Banner, Card, ProductRow, Section } from '../../components';
import { useNearbyStores } from '../stores/useNearbyStores';
import { useProductNavigation } from './useProductNavigation';

/** Says that `product` is discontinued, and shows its successor with the nearest stock. */
export function SupersessionNotice({
  product,
  isCached,
}: {
  product: Product;
  isCached: boolean;
}): ReactElement {
  const { openProduct } = useProductNavigation();
  const { stores } = useNearbyStores();
  const { successor, discontinued } = product;
  const inventory = successor?.inventory;
  const stockedStore = findStoreWithStock(stores, [{ qty: 1, inventory }]);
  const store = stockedStore ?? stores[0];
  return (
    <>
      {discontinued && (
        <Banner
          tone="warning"
          title="Discontinued"
          message={isOrderable(product) ? 'Sold while stock lasts.' : 'No store has any left.'}
        />
      )}
      {successor && (
        <Section title="Replaced by">
          <Card divided>
            <ProductRow
              product={{ ...successor, stock: store && findStockLevel(inventory, store.id) }}
              storeName={store?.name}
              cached={isCached}
              onPress={() => openProduct(successor)}
            />
          </Card>
        </Section>
      )}
    </>
  );
}
