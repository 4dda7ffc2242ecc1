import type { CompressorAvailability } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

export async function selectCompressorStock(database: Database): Promise<CompressorAvailability['stock']> {
  const { rows } = await sql<CompressorAvailability['stock'][number]>`
    SELECT level.store_id::text AS "storeId", level.updated_at AS "updatedAt",
      json_object_agg(products.id, ARRAY[level.on_hand, level.reserved]) AS counts
    FROM products, list_stock_levels(products.id) level
    WHERE products.kind = 'compressor' AND level.is_stocked
    GROUP BY level.store_id, level.updated_at
    ORDER BY level.store_id, level.updated_at
  `.execute(database);
  return rows;
}

/** Returns the prices by product id. A null `accountId` gets the list prices. */
export async function selectCompressorPrices(
  database: Database,
  accountId: string | null,
): Promise<CompressorAvailability['priceCents']> {
  const { rows } = await sql<{ prices: CompressorAvailability['priceCents'] | null }>`
    SELECT json_object_agg(products.id, price.price_cents) AS prices
    FROM products, get_price(products.id, products.list_price_cents, ${accountId}) price
    WHERE products.kind = 'compressor'
  `.execute(database);
  return rows[0]?.prices ?? {};
}
