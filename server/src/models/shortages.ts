import { getPickedQty, type OrderLine, type ShelfShortage } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';

/** Records that the product's current count is too high. A count of 0 needs no record. Requires `lockStock`. */
export async function upsertShortage(
  transaction: DatabaseTransaction,
  storeId: string,
  productId: string,
  now: Date,
): Promise<void> {
  await sql`
    INSERT INTO stock_shortages (product_id, store_id, counted_qty, picked_up_qty, reported_at)
    SELECT ${productId}, store_id, on_hand,
      allocated - (SELECT coalesce(sum(qty), 0) FROM reservations
        WHERE product_id = ${productId} AND store_id = ${storeId} AND picked_up_at IS NULL),
      ${now}
    FROM list_stock_levels(${productId}) WHERE store_id = ${storeId} AND on_hand > 0
    ON CONFLICT (product_id, store_id) DO UPDATE
    SET counted_qty = excluded.counted_qty, picked_up_qty = excluded.picked_up_qty, reported_at = excluded.reported_at
  `.execute(transaction);
}

/** Adds the units that `lines` hand over to the shortages of their products. Requires `lockStock`. */
export async function addPickupToShortages(
  transaction: DatabaseTransaction,
  storeId: string,
  lines: OrderLine[],
): Promise<void> {
  await sql`
    UPDATE stock_shortages SET picked_up_qty = picked_up_qty + qty
    FROM unnest(${lines.map((line) => line.productId)}::bigint[], ${lines.map(getPickedQty)}::integer[]) line (id, qty)
    WHERE product_id = line.id AND store_id = ${storeId}
  `.execute(transaction);
}

export async function deleteShortage(database: Database, storeId: string, productId: string): Promise<void> {
  await sql`DELETE FROM stock_shortages WHERE product_id = ${productId} AND store_id = ${storeId}`.execute(
    database,
  );
}

/** Deletes the shortages whose count has changed, so that a later count of the old value does not revive them. */
export async function deleteRecountedShortages(database: Database): Promise<void> {
  await sql`
    DELETE FROM stock_shortages WHERE (product_id, store_id) IN (
      SELECT product_id, store_id FROM stock_shortages shortages
      WHERE NOT is_shortage_current(shortages,
        (SELECT on_hand FROM inventory WHERE product_id = shortages.product_id AND store_id = shortages.store_id))
      FOR UPDATE SKIP LOCKED)
  `.execute(database);
}

/** Returns the current shortages of `storeId`, newest first. */
export async function selectShortages(database: Database, storeId: string): Promise<ShelfShortage[]> {
  const { rows } = await sql<ShelfShortage>`
    SELECT product_id, part_no, description, bin, on_hand, reported_at
    FROM stock_shortages shortages JOIN inventory USING (product_id, store_id) JOIN products ON id = product_id
    WHERE store_id = ${storeId} AND is_shortage_current(shortages, on_hand)
    ORDER BY reported_at DESC
  `.execute(database);
  return rows;
}
