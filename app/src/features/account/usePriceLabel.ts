import { useAuth } from '../../context/useAuth';

/** Names the price that the server sends this viewer. Staff without a customer account get the list price. */
export function usePriceLabel(isCached: boolean): string {
  const { canOrder } = useAuth();
  if (isCached) return 'Last price';
  return canOrder ? 'Your price' : 'List price';
}
