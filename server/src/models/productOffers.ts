import type { OrderLine, StockLevel } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** A product with its current price for one account and its stock at one store. */
export type ProductOffer = Omit<OrderLine, 'qty' | 'backorderedQty' | 'shortNote'> &
  Pick<StockLevel, 'onHand' | 'reserved'> & { discontinued: boolean };

export async function selectProductOffers(
  database: Database,
  productIds: string[],
  { accountId, storeId }: { accountId: string; storeId: string },
): Promise<ProductOffer[]> {
  const { rows } = await sql<ProductOffer>`
    SELECT products.id AS product_id, part_no, description, brand, kind, category, discontinued,
      price.price_cents AS unit_price_cents,
      coalesce(stock.on_hand, 0) AS on_hand, coalesce(stock.reserved, 0) AS reserved
    FROM products
    CROSS JOIN LATERAL get_price(products.id, list_price_cents, ${accountId}) price
    LEFT JOIN LATERAL list_stock_levels(products.id) stock ON stock.store_id = ${storeId}
    WHERE products.id = ANY (${productIds})
  `.execute(database);
  return rows;
}
