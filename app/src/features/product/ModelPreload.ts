import { useProductQuery } from '../../api/products';
import { useStockStore } from './useStockStore';

/** Loads a model ahead of the tap that opens it, so that its screen needs no request. */
export function ModelPreload({ modelId }: { modelId: string }): null {
  useProductQuery(modelId, useStockStore().store?.id);
  return null;
}
