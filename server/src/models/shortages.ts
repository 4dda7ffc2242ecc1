import { getPickedQty, type OrderLine, type ShelfShortage } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';

/**
 * Records that staff did not find `shortQty` reserved units, so that the count is not promised again. It records
 * nothing if the other reservations take the whole count anyway. Call it before those units are released.
 * Requires `lockStock`.
 */
export async function upsertShortage(
  transaction: DatabaseTransaction,
  { storeId, productId, shortQty }: { storeId: string; productId: string; shortQty: number },
  now: Date,
): Promise<void> {
  await sql`
    INSERT INTO stock_shortages (product_id, store_id, counted_qty, picked_up_qty, reported_at)
    SELECT ${productId}, store_id, on_hand,
      allocated - (SELECT coalesce(sum(qty), 0) FROM reservations
        WHERE product_id = ${productId} AND store_id = ${storeId} AND picked_up_at IS NULL),
      ${now}
    FROM list_stock_levels(${productId}) WHERE store_id = ${storeId} AND on_hand > allocated - ${shortQty}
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

/** Deletes the shortage after staff found the units of `orderId`, unless another open order is still short. */
export async function deleteResolvedShortage(
  transaction: DatabaseTransaction,
  { storeId, productId, orderId }: { storeId: string; productId: string; orderId: string },
): Promise<void> {
  await sql`
    DELETE FROM stock_shortages WHERE product_id = ${productId} AND store_id = ${storeId} AND NOT EXISTS (
      SELECT FROM reservations JOIN order_lines USING (order_id, product_id)
      WHERE product_id = ${productId} AND store_id = ${storeId} AND order_id <> ${orderId}
        AND picked_up_at IS NULL AND short_qty > 0)
  `.execute(transaction);
}

/**
 * Deletes each shortage that a count has ended, so that a later count of the old value does not restore it.
 * If a count only subtracts the pickups, such as 8 after 2 of 10 were picked up, 8 becomes `counted_qty`. A later
 * count of 10 is then a delivery, and ends the shortage.
 */
export async function applyCountsToShortages(database: Database): Promise<void> {
  await sql`
    WITH recounts AS (
      SELECT product_id, store_id, on_hand, is_shortage_current(shortages, on_hand) AS is_current
      FROM stock_shortages shortages JOIN inventory USING (product_id, store_id) WHERE on_hand <> counted_qty
      FOR UPDATE OF shortages SKIP LOCKED
    ), deletion AS (
      DELETE FROM stock_shortages
      WHERE (product_id, store_id) IN (SELECT product_id, store_id FROM recounts WHERE NOT is_current)
    )
    UPDATE stock_shortages shortages SET counted_qty = on_hand, picked_up_qty = 0 FROM recounts
    WHERE (shortages.product_id, shortages.store_id) = (recounts.product_id, recounts.store_id) AND is_current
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
