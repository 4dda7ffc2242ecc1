import { useProductQuery } from '../../api/products';
import { useNearbyStores } from '../stores/useNearbyStores';

/** Loads a model ahead of the tap that opens it, so that its screen needs no request. */
export function ModelPreload({ modelId }: { modelId: string }): null {
  const { stores, myStore } = useNearbyStores();
  useProductQuery(modelId, (myStore ?? stores[0])?.id);
  return null;
}
