import {
  canMoveOrder,
  findPickupStore,
  findStockLevel,
  getAvailableCount,
  hasStaleStock,
  hasStock,
  type NearbyStore,
  type Order,
} from '@coilside/domain';
import { useAvailabilityQuery } from '../../../api/availability';
import { useCurrentMinute } from '../../../components';
import { useCacheNotice } from '../../../features/query/useCacheNotice';
import { useNearbyStores } from '../../../features/stores/useNearbyStores';

export interface MoveOffer {
  order: Order;
  /** Every other curbside store that has the whole order, nearest first. */
  stores: NearbyStore[];
  /** The suggested one of `stores`. */
  store: NearbyStore;
  /** What `store` can sell of the order's part. Undefined for an order of several parts. */
  availableCount: number | undefined;
  isStockStale: boolean;
  refreshStock(): void;
}

/** Returns undefined unless `order` waits for stock that another store has now. */
export function useMoveOffer(order: Order | undefined): MoveOffer | undefined {
  const now = useCurrentMinute();
  const { stores: nearbyStores } = useNearbyStores();
  const lines = order && canMoveOrder(order) ? order.lines : [];
  const query = useAvailabilityQuery(lines.map((line) => line.productId));
  const isCached = useCacheNotice(query) !== null;
  if (!order || lines.length === 0 || isCached) return undefined;

  const demands = lines.map(({ productId, qty }) => ({
    qty,
    inventory: query.data?.find(({ id }) => id === productId)?.inventory,
  }));
  const hasEverything = (store: NearbyStore): boolean =>
    store.id !== order.storeId && hasStock(store, demands);
  const store = findPickupStore(nearbyStores, hasEverything, now);
  if (!store) return undefined;
  return {
    order,
    store,
    stores: nearbyStores.filter((candidate) => candidate.curbsideEnabled && hasEverything(candidate)),
    availableCount:
      lines.length === 1 ? getAvailableCount(findStockLevel(demands[0]?.inventory, store.id)) : undefined,
    isStockStale: hasStaleStock(demands, store.id, now),
    refreshStock: () => void query.refetch(),
  };
}
