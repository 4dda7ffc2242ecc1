import type { CompressorAvailability } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { buildPriceColumns, type CatalogViewer, getStorePrice, type PriceRow } from './productAvailability';

type CompressorPrices = Pick<CompressorAvailability, 'priceCents' | 'offers'>;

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

export async function selectCompressorPrices(
  database: Database,
  viewer: NonNullable<CatalogViewer>,
): Promise<CompressorPrices> {
  const { rows } = await sql<PriceRow & { id: string }>`
    SELECT id, ${buildPriceColumns(viewer)} FROM products WHERE kind = 'compressor'
  `.execute(database);
  const prices: Required<CompressorPrices> = { priceCents: {}, offers: {} };
  for (const row of rows) {
    prices.priceCents[row.id] = getStorePrice(row, viewer.user.defaultStoreId).priceCents ?? null;
    // When every store gives the best offer, `priceCents` holds for all of them.
    if (row.offers?.[0]?.storeIds.length) prices.offers[row.id] = row.offers;
  }
  return prices;
}
