import type { Product } from '@coilside/domain';
import type { CompressorCatalogAttributes } from '@coilside/domain/lookup';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { DOCUMENT_COLUMNS } from './documents';
import {
  buildAvailabilityColumns,
  buildStockedColumns,
  type CatalogViewer,
  omitNullStock,
} from './productAvailability';

export type ProductRow = Product & { compressor: CompressorCatalogAttributes | null };

const COMPRESSOR_COLUMN = sql`(
  SELECT to_json(compressor) FROM (
    SELECT model, type, voltage, phase, frequencies_hz AS "frequenciesHz", rla, lra, oil,
      run_capacitor_mfd AS "runCapacitorMfd", run_capacitor_volts AS "runCapacitorVolts",
      suction_in AS "suctionIn", discharge_in AS "dischargeIn", connection, height_in AS "heightIn",
      mount_in AS "mountIn", stages, modulation,
      ARRAY(
        SELECT json_build_object('refrigerant', refrigerant, 'application', application,
          'capacityBtuh', capacity_btuh, 'evaporatingTempF', evaporating_temp_f, 'condensingTempF', condensing_temp_f)
        FROM compressor_ratings WHERE product_id = products.id ORDER BY refrigerant, evaporating_temp_f
      ) AS ratings
    FROM compressors WHERE product_id = products.id
  ) compressor) AS compressor`;

const DOCUMENTS_COLUMN = sql`(
  SELECT coalesce(json_agg(document), '[]') FROM (
    SELECT ${DOCUMENT_COLUMNS} FROM document_models link JOIN documents ON documents.id = link.document_id
    WHERE link.model_id = products.id AND NOT documents.withdrawn ORDER BY documents.title, documents.id
  ) document) AS documents`;

const ALIASES_COLUMN = sql`(
  SELECT coalesce(json_agg(listed), '[]') FROM (
    SELECT alias, type FROM product_aliases WHERE product_id = products.id ORDER BY type, alias_key
  ) listed) AS aliases`;

function buildComponentsColumn(columns: RawBuilder<unknown>): RawBuilder<unknown> {
  // The first FROM item reads the enclosing `products` before the join shadows it.
  return sql`(
    SELECT coalesce(json_agg(component), '[]') FROM (
      SELECT ${columns}, link.position, link.qty_per_unit AS "qtyPerUnit"
      FROM (SELECT * FROM model_components WHERE model_id = products.id) link
      JOIN products ON products.id = link.part_id
    ) component) AS components`;
}

/** Reads everything that a detail screen shows in one statement. `storeId` selects the prices and the components' stock. */
export async function findProduct(
  database: Database,
  viewer: CatalogViewer,
  productId: string,
  storeId: string | null,
): Promise<ProductRow | undefined> {
  const { rows } = await sql<ProductRow>`
    SELECT ${buildAvailabilityColumns(viewer, { storeId })}, products.upc, products.mfg_part_no, products.specs,
      ${ALIASES_COLUMN}, ${COMPRESSOR_COLUMN}, ${DOCUMENTS_COLUMN}, ${buildComponentsColumn(buildStockedColumns(viewer, storeId))}
    FROM products WHERE id = ${productId}
  `.execute(database);
  const [product] = rows;
  return product && { ...product, components: product.components.map(omitNullStock) };
}
