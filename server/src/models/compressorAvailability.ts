import { type CompressorAvailability, findStoreOffer } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { buildPriceColumns, type CatalogViewer } from './productAvailability';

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
  const { rows } = await sql<Required<CompressorPrices>>`
    SELECT coalesce(json_object_agg(id, "regularPriceCents"), '{}') AS price_cents,
      coalesce(json_object_agg(id, offers) FILTER (WHERE offers IS NOT NULL), '{}') AS offers
    FROM (
      SELECT id, ${buildPriceColumns(viewer)} FROM products WHERE kind = 'compressor'
      OFFSET 0 -- Keeps the planner from evaluating offers once for each use.
    ) priced
  `.execute(database);
  const { priceCents = {}, offers = {} } = rows[0] ?? {};
  for (const [id, productOffers] of Object.entries(offers)) {
    const offer = findStoreOffer(productOffers, viewer.user.defaultStoreId);
    if (offer) priceCents[id] = offer.priceCents;
  }
  // When every store gives the best offer, `priceCents` holds for all of them.
  const storeOffers = Object.entries(offers).filter(
    ([, productOffers]) => productOffers?.[0]?.storeIds.length,
  );
  return { priceCents, offers: Object.fromEntries(storeOffers) };
}
