import { type Product, selectPartToOrder } from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useProductQuery } from '../../api/products';
import { useCanAddToOrder } from './useCanAddToOrder';
import { useRecordProductLookup } from './useRecordProductLookup';
import { useStoreProduct } from './useStoreProduct';

/** Loads a part and records the lookup. */
export function usePartDetail(productId: string): {
  query: UseQueryResult<Product>;
  hasOrderControls: boolean;
} {
  const query = useProductQuery(productId);
  const canAddToOrder = useCanAddToOrder();
  const { product } = useStoreProduct(query.data);
  useRecordProductLookup(query.data);
  return {
    query,
    hasOrderControls: canAddToOrder && (product ? selectPartToOrder(product) !== null : !query.error),
  };
}
