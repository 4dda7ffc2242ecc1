import { setBackorderedQty } from '@coilside/domain';
import { uniq } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { selectStockClaims, type StockClaim } from '../../models/backorders';
import { lockStock } from '../../models/reservations';
import { applyCountsToShortages } from '../../models/shortages';
import { applyOrderChange, processOpenOrder, type LockedOrder, type OrderChange } from './change';

/** Locks the stock of `productIds` at the order's store, and returns the order's claims on it. */
export async function lockStockClaims(
  { transaction, order }: LockedOrder,
  productIds: string[],
): Promise<StockClaim[]> {
  await lockStock(transaction, order.storeId, productIds);
  const claims = await selectStockClaims(transaction, { storeId: order.storeId, productIds });
  return claims.filter((claim) => claim.orderId === order.id);
}

async function planAllocation(lockedOrder: LockedOrder): Promise<OrderChange | null> {
  const { order } = lockedOrder;
  const productIds = order.lines.filter((line) => line.backorderedQty > 0).map((line) => line.productId);
  const claims = (await lockStockClaims(lockedOrder, productIds)).filter((claim) => !claim.hasShortage);
  if (claims.length === 0) return null;
  const details: string[] = [];
  const lines = order.lines.map((line) => {
    const arrivedQty = claims.find((claim) => claim.productId === line.productId)?.qty;
    if (!arrivedQty) return line;
    const backorderedQty = line.backorderedQty - arrivedQty;
    details.push(
      `${arrivedQty} × ${line.partNo}${backorderedQty > 0 ? `, ${backorderedQty} still to come` : ''}`,
    );
    return setBackorderedQty(line, backorderedQty);
  });
  return { update: { lines }, event: { type: 'stock_arrived', actor: 'system', details } };
}

/**
 * Turns each backorder's claim into a reservation, and tells both parties. New orders cannot take the stock
 * before this runs, because `list_stock_levels` already counts the claims as reserved.
 */
export async function allocateStock(context: ServerContext): Promise<void> {
  await applyCountsToShortages(context.database);
  const claims = (await selectStockClaims(context.database)).filter((claim) => !claim.hasShortage);
  for (const orderId of uniq(claims.map((claim) => claim.orderId))) {
    await processOpenOrder(context, orderId, async (lockedOrder) =>
      applyOrderChange(lockedOrder, await planAllocation(lockedOrder)),
    );
  }
}
