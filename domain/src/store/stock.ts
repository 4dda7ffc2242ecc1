import type { StockLevel } from '../schemas';

const STALE_STOCK_AGE_MS = 24 * 60 * 60 * 1000;

/** Returns the count that a new order can reserve. A missing `stock` counts as 0. */
export function getAvailableCount(stock: Pick<StockLevel, 'onHand' | 'reserved'> | undefined): number {
  return stock ? Math.max(0, stock.onHand - stock.reserved) : 0;
}

export function findStockLevel(
  inventory: readonly StockLevel[] | undefined,
  storeId: string,
): StockLevel | undefined {
  return inventory?.find((stock) => stock.storeId === storeId);
}

/** A count is stale when it is older than 24 hours. */
export function isStockStale({ updatedAt }: Pick<StockLevel, 'updatedAt'>, now: Date): boolean {
  return updatedAt !== null && now.getTime() - Date.parse(updatedAt) > STALE_STOCK_AGE_MS;
}

export interface StockDemand {
  qty: number;
  inventory?: readonly StockLevel[];
}

/** Returns true if `store` has unreserved stock for every demand. */
export function hasStock(store: { id: string }, demands: readonly StockDemand[]): boolean {
  return demands.every(({ qty, inventory }) => getAvailableCount(findStockLevel(inventory, store.id)) >= qty);
}

/** Returns the first of `stores` that has unreserved stock for every demand. Pass `stores` nearest first. */
export function findStoreWithStock<StoreLike extends { id: string }>(
  stores: readonly StoreLike[],
  demands: readonly StockDemand[],
): StoreLike | undefined {
  return stores.find((store) => hasStock(store, demands));
}
