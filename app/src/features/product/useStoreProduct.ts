import { locateProductStock, type ProductAvailability, type StockedProduct } from '@coilside/domain';
import { useNearbyStores } from '../stores/useNearbyStores';

/** Narrows `product` to the user's store, or else the nearest one, which is how a list has it. */
export function useStoreProduct(product: ProductAvailability | undefined): {
  product: StockedProduct | undefined;
  storeName: string | undefined;
} {
  const { stores, myStore } = useNearbyStores();
  const store = myStore ?? stores[0];
  return { product: product && locateProductStock(product, store?.id, stores), storeName: store?.name };
}
