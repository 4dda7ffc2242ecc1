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

/** Reserves the quantities of the order's stored lines that are not backordered. Requires `lockStock`. */
export async function insertReservations(transaction: DatabaseTransaction, orderId: string): Promise<void> {
  await sql`
    INSERT INTO reservations (order_id, product_id, store_id, qty)
    SELECT order_id, product_id, store_id, qty - backordered_qty
    FROM order_lines JOIN orders ON orders.id = order_id
    WHERE order_id = ${orderId} AND qty > backordered_qty
  `.execute(transaction);
}

export async function deleteReservations(
  transaction: DatabaseTransaction,
  orderIds: string[],
): Promise<void> {
  await sql`DELETE FROM reservations WHERE order_id = ANY (${orderIds})`.execute(transaction);
}

export async function markReservationsPickedUp(
  transaction: DatabaseTransaction,
  orderId: string,
  pickedUpAt: Date,
): Promise<void> {
  await transaction.updateTable('reservations').set({ pickedUpAt }).where('orderId', '=', orderId).execute();
}

/** Deletes the reservations that `list_stock_levels` no longer counts: those recounted after their pickup. */
export async function deleteRecountedReservations(database: Database): Promise<void> {
  await sql`
    DELETE FROM reservations
    WHERE picked_up_at < (
      SELECT pickup_cutoff_at FROM list_stock_levels(reservations.product_id) stock
      WHERE stock.store_id = reservations.store_id)
  `.execute(database);
}
