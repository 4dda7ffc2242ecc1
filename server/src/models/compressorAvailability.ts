import type { CompressorAvailability } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { buildOffersColumn, buildPriceColumns, type CatalogViewer } from './productAvailability';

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
  const { rows } = await sql<CompressorPrices>`
    SELECT coalesce(json_object_agg(id, "priceCents"), '{}') AS price_cents,
      coalesce(json_object_agg(id, offers) FILTER (WHERE offers -> 0 -> 'storeIds' <> '[]'), '{}') AS offers
    FROM (
      SELECT id, ${buildPriceColumns(viewer)}, ${buildOffersColumn(viewer)} FROM products WHERE kind = 'compressor'
      OFFSET 0 -- Keeps the planner from evaluating offers once for each use.
    ) priced
  `.execute(database);
  return rows[0] as CompressorPrices;
}
