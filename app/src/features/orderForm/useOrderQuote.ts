import {
  canChangeOrderStore,
  findAlternativeStore,
  type LineQuote,
  type NearbyStore,
  type Order,
  type OrderInput,
  type ProductAvailability,
  quoteRequestedLines,
} from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAvailabilityQuery } from '../../api/availability';
import { useCacheNotice } from '../query/useCacheNotice';
import { type NearbyStores, useNearbyStores } from '../stores/useNearbyStores';

export interface OrderQuote {
  lines: LineQuote[];
  /** Undefined until there is a pickup store. */
  store: NearbyStore | undefined;
  canChangeStore: boolean;
  /** The nearest other store that has every line, if the order can move there. */
  alternativeStore: NearbyStore | undefined;
  nearby: NearbyStores;
  query: UseQueryResult<ProductAvailability[]>;
  /** The stock could not be refreshed. */
  isCached: boolean;
}

/** A cart without a chosen store goes to the default store, or else to the nearest one with curbside pickup. */
function selectPickupStore(storeId: string | null, nearby: NearbyStores): NearbyStore | undefined {
  const { stores, myStore, origin } = nearby;
  if (storeId !== null) return stores.find(({ id }) => id === storeId);
  if (myStore?.curbsideEnabled) return myStore;
  const curbsideStores = stores.filter(({ curbsideEnabled }) => curbsideEnabled);
  return origin === 'none' && curbsideStores.length > 1 ? undefined : curbsideStores[0];
}

/** Resolves the store, prices and stock of `input`. `order` is the saved order that it edits, if any. */
export function useOrderQuote(input: OrderInput, order: Order | undefined): OrderQuote {
  const nearby = useNearbyStores();
  const query = useAvailabilityQuery(input.lines.map((line) => line.product.id));
  const lockedOrder = order && !canChangeOrderStore(order.state) ? order : undefined;
  const listedStore = selectPickupStore(lockedOrder?.storeId ?? input.storeId, nearby);
  const store = listedStore ?? (lockedOrder && { ...lockedOrder.store, distanceMiles: null });
  const lines = quoteRequestedLines(input.lines, {
    products: query.data ?? [],
    storeId: store?.id,
    agreedLines: lockedOrder?.lines ?? [],
  });
  return {
    lines,
    store,
    canChangeStore: !lockedOrder,
    alternativeStore:
      store && !lockedOrder ? findAlternativeStore(nearby.stores, store.id, lines) : undefined,
    nearby,
    query,
    isCached: useCacheNotice(query) !== null,
  };
}
