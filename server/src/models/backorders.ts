import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** Counted stock that no order has reserved, and that belongs to a backorder because no earlier one needs it. */
export interface StockClaim {
  orderId: string;
  productId: string;
  qty: number;
  /** A short pick contradicts the count, so only staff who find the units can reserve them. */
  hasShortage: boolean;
}

/** Returns the claims on the products of `scope`, or on all products without it, earliest first. */
export async function selectStockClaims(
  database: Database,
  scope?: { storeId: string; productIds: string[] },
): Promise<StockClaim[]> {
  const { rows } = await sql<StockClaim>`
    WITH backorders AS (
      SELECT *, sum(backordered_qty) OVER (PARTITION BY product_id, store_id ORDER BY ordered_at, order_id)
        - backordered_qty AS earlier_qty
      FROM reservations WHERE backordered_qty > 0
        ${scope ? sql`AND store_id = ${scope.storeId} AND product_id = ANY (${scope.productIds})` : sql``}
    ), stock AS MATERIALIZED (
      SELECT product_id, levels.store_id, on_hand - allocated AS free_qty, has_shortage
      FROM (SELECT DISTINCT product_id, store_id FROM backorders) pairs, list_stock_levels(product_id) levels
      WHERE levels.store_id = pairs.store_id AND is_stocked
    )
    SELECT order_id, product_id, least(backordered_qty, free_qty - earlier_qty)::integer AS qty, has_shortage
    FROM backorders JOIN stock USING (product_id, store_id) WHERE free_qty > earlier_qty
    ORDER BY ordered_at, order_id
  `.execute(database);
  return rows;
}
