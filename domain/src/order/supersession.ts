import { compact } from 'es-toolkit';
import { isOutOfStock } from '../catalog';
import { selectStorePrice } from '../promotion';
import type { ProductAvailability, StockedProduct } from '../schemas';
import { findStockLevel, findStoreWithStock, getAvailableCount } from '../store';
import { canBackorder } from './lineChecks';

/** What a customer must know, and can do, about a discontinued or superseded product. */
export interface Supersession {
  title: string;
  message: string;
  /** The part to order instead. Null for a compressor, because only the cross-reference checks its fit. */
  successor: StockedProduct | null;
  /** The model to cross-reference; null unless the product is a compressor. */
  compressorModel: string | null;
}

/** Returns `product`, and its successor, with their price and only their stock at `storeId`. */
export function selectStoreStock(product: ProductAvailability, storeId: string | undefined): StockedProduct {
  const { inventory, successor, ...summary } = selectStorePrice(product, storeId);
  return {
    ...summary,
    stock: storeId ? findStockLevel(inventory, storeId) : undefined,
    successor: successor && selectStoreStock(successor, storeId),
  };
}

/** Like `selectStoreStock`, with the first of `stores` that has some as `nearestAvailable`, as a search result has it. */
export function locateProductStock(
  product: ProductAvailability,
  storeId: string | undefined,
  stores: readonly { id: string }[],
): StockedProduct {
  const { inventory, successor } = product;
  const storeProduct = selectStoreStock(product, storeId);
  const otherStore = isOutOfStock(storeProduct) ? findStoreWithStock(stores, [{ qty: 1, inventory }]) : null;
  const nearestAvailable = otherStore && {
    storeId: otherStore.id,
    availableCount: getAvailableCount(findStockLevel(inventory, otherStore.id)),
  };
  return {
    ...storeProduct,
    stock: storeProduct.stock && { ...storeProduct.stock, nearestAvailable },
    successor: successor && locateProductStock(successor, storeId, stores),
  };
}

/** Returns null for a current product. `isShort` means that the store has fewer than the customer wants. */
export function describeSupersession(
  product: StockedProduct,
  { isShort, storeName }: { isShort: boolean; storeName: string | undefined },
): Supersession | null {
  if (canBackorder(product)) return null;
  const { kind, partNo, compressorModel, successor = null } = product;
  const successorCount = getAvailableCount(successor?.stock);
  return {
    title: successor ? `Replaced by ${successor.partNo}` : 'Discontinued',
    message: compact([
      successor?.stock && storeName && `${storeName} has ${successorCount || 'none'} of the new part.`,
      successor ? 'The old one' : 'It',
      isShort ? "can't be backordered." : 'is sold while stock lasts.',
    ]).join(' '),
    successor: kind === 'compressor' ? null : successor,
    compressorModel: kind === 'compressor' ? (compressorModel ?? partNo) : null,
  };
}

/** Returns true if no store has `product` and none can order it, so that it must not enter a cart. */
export function isSoldOut(product: StockedProduct): boolean {
  const { stock } = product;
  return !canBackorder(product) && !!stock && getAvailableCount(stock) === 0 && !stock.nearestAvailable;
}

/**
 * Returns what "Add to order" adds for `product`, or null when nothing can be had. That is the successor when
 * the store has only the successor, or when no store has `product`. It is never a compressor's successor, whose
 * fit only the cross-reference checks.
 */
export function selectPartToOrder(product: StockedProduct): StockedProduct | null {
  const successor = product.kind === 'compressor' ? null : product.successor;
  if (isSoldOut(product)) return successor && !isSoldOut(successor) ? successor : null;
  return successor && isOutOfStock(product) && !isOutOfStock(successor) ? successor : product;
}
