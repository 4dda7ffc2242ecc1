import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';

/** Serializes reservations of each (store, product) until commit. Read the stock in a later statement. */
export async function lockStock(
  transaction: DatabaseTransaction,
  storeId: string,
  productIds: string[],
): Promise<void> {
  const lockNames = productIds.map((productId) => `stock:${storeId}:${productId}`).toSorted();
  await sql`
    SELECT pg_advisory_xact_lock(hashtextextended(lock_name, 0)) FROM unnest(${lockNames}::text[]) lock_name
  `.execute(transaction);
}

/**
 * Reserves the stock of the order's stored lines and proposed substitutes, and records its backorders. Those of
 * a picked-up order belong to its remainder. Reserving more than before requires `lockStock`.
 */
export async function insertReservations(transaction: DatabaseTransaction, orderId: string): Promise<void> {
  await sql`
    INSERT INTO reservations (order_id, product_id, store_id, qty, backordered_qty, ordered_at, picked_up_at)
    SELECT orders.id, product_id, store_id, sum(qty),
      CASE WHEN picked_up_at IS NULL THEN sum(backordered_qty) ELSE 0 END, min(ordered_at), picked_up_at
    FROM orders, LATERAL (
      SELECT product_id, qty - backordered_qty AS qty, backordered_qty, ordered_at
      FROM order_lines WHERE order_id = orders.id
      UNION ALL
      SELECT (substitute->>'productId')::bigint, (substitute->>'qty')::integer, 0, NULL
      FROM order_lines WHERE order_id = orders.id AND substitute IS NOT NULL
    ) items
    WHERE orders.id = ${orderId} GROUP BY orders.id, product_id HAVING picked_up_at IS NULL OR sum(qty) > 0
  `.execute(transaction);
}

export async function deleteReservations(
  transaction: DatabaseTransaction,
  orderIds: string[],
): Promise<void> {
  await sql`DELETE FROM reservations WHERE order_id = ANY (${orderIds})`.execute(transaction);
}

/**
 * Deletes the reservations that `list_stock_levels` no longer counts: those recounted after their pickup. It keeps
 * the last `maxMarginMinutes` of them, because a later count with a wider margin makes them count again.
 */
export async function deleteRecountedReservations(
  database: Database,
  maxMarginMinutes: number,
): Promise<void> {
  await sql`
    DELETE FROM reservations
    WHERE picked_up_at + make_interval(mins => ${maxMarginMinutes}) < (
      SELECT pickup_cutoff_at FROM list_stock_levels(reservations.product_id) stock
      WHERE stock.store_id = reservations.store_id)
  `.execute(database);
}
