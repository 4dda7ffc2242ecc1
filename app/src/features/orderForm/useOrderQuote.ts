import {
  canChangeOrderStore,
  findPickupStore,
  hasStock,
  type LineQuote,
  listSkippedStores,
  type NearbyStore,
  type Order,
  type OrderInput,
  type ProductAvailability,
  quoteRequestedLines,
  type SkippedStore,
} from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAvailabilityQuery } from '../../api/availability';
import { useCurrentMinute } from '../../components';
import { useCacheNotice } from '../query/useCacheNotice';
import { type NearbyStores, useNearbyStores } from '../stores/useNearbyStores';

export interface OrderQuote {
  lines: LineQuote[];
  /** Undefined until there is a pickup store. */
  store: NearbyStore | undefined;
  /** The default or nearest store, when `store` stands in for it because it has no curbside pickup. */
  replacedStore: NearbyStore | undefined;
  canChangeStore: boolean;
  /** For a short order that can change its store: another store that has every line. */
  alternativeStore: NearbyStore | undefined;
  /** The stores that have every line too, but were passed over for `alternativeStore`. */
  skippedStores: SkippedStore[];
  nearby: NearbyStores;
  query: UseQueryResult<ProductAvailability[]>;
  /** The stock could not be refreshed. */
  isCached: boolean;
}

/** A cart without a chosen store goes to the default store, or else to the nearest one with curbside pickup. */
function selectPickupStore(
  storeId: string | null,
  { stores, myStore, origin }: NearbyStores,
): Partial<Pick<OrderQuote, 'store' | 'replacedStore'>> {
  if (storeId !== null) return { store: stores.find(({ id }) => id === storeId) };
  const preferredStore = myStore ?? (origin === 'none' ? undefined : stores[0]);
  if (preferredStore?.curbsideEnabled) return { store: preferredStore };
  const curbsideStores = stores.filter(({ curbsideEnabled }) => curbsideEnabled);
  if (!preferredStore && curbsideStores.length > 1) return {};
  return { store: curbsideStores[0], replacedStore: preferredStore };
}

/** Resolves the store, prices and stock of `input`. `order` is the saved order that it edits, if any. */
export function useOrderQuote(input: OrderInput, order: Order | undefined): OrderQuote {
  const nearby = useNearbyStores();
  const now = useCurrentMinute();
  const query = useAvailabilityQuery(input.lines.map((line) => line.product.id));
  const lockedOrder = order && !canChangeOrderStore(order.state) ? order : undefined;
  const { store: listedStore, replacedStore } = selectPickupStore(
    lockedOrder?.storeId ?? input.storeId,
    nearby,
  );
  const store = listedStore ?? (lockedOrder && { ...lockedOrder.store, distanceMiles: null });
  const [products, storeId, agreedLines] = [query.data, store?.id, lockedOrder?.lines];
  const lines = useMemo(
    () =>
      quoteRequestedLines(input.lines, { products: products ?? [], storeId, agreedLines: agreedLines ?? [] }),
    [input.lines, products, storeId, agreedLines],
  );
  const candidateStores = lockedOrder || !lines.some((line) => line.isShort) ? [] : nearby.stores;
  const hasEverything = (candidate: NearbyStore): boolean => hasStock(candidate, lines);
  const alternativeStore = findPickupStore(candidateStores, hasEverything, now);
  return {
    lines,
    store,
    replacedStore,
    canChangeStore: !lockedOrder,
    alternativeStore,
    skippedStores: listSkippedStores(candidateStores, alternativeStore, hasEverything, now),
    nearby,
    query,
    isCached: useCacheNotice(query) !== null,
  };
}
