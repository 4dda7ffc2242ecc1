import { isOrderable, type Product } from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useProductQuery } from '../../api/products';
import { useCanAddToOrder } from './useCanAddToOrder';
import { useRecordProductLookup } from './useRecordProductLookup';

/** Loads a part and records the lookup. */
export function usePartDetail(productId: string): {
  query: UseQueryResult<Product>;
  hasOrderControls: boolean;
} {
  const query = useProductQuery(productId);
  const canAddToOrder = useCanAddToOrder();
  useRecordProductLookup(query.data);
  return { query, hasOrderControls: canAddToOrder && (query.data ? isOrderable(query.data) : !query.error) };
}
