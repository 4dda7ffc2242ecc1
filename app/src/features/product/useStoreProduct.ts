import { locateProductStock, type ProductAvailability, type StockedProduct } from '@coilside/domain';
import { useStockStore } from './useStockStore';

/** Narrows `product` to the user's store, or else the nearest one, which is how a list has it. */
export function useStoreProduct(product: ProductAvailability | undefined): {
  product: StockedProduct | undefined;
  storeName: string | undefined;
} {
  const { store, stores } = useStockStore();
  return { product: product && locateProductStock(product, store?.id, stores), storeName: store?.name };
}
