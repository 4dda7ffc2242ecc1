import type { ProductSummary } from '@coilside/domain';
import { useProductQuery } from '../../api/products';
import { useStockStore } from './useStockStore';

/** Loads `product` ahead of the tap that opens it, so that its screen needs no request. */
export function ProductPreload({ product }: { product: ProductSummary }): null {
  const { store } = useStockStore();
  useProductQuery(product.id, product.kind === 'model' ? store?.id : undefined);
  return null;
}
