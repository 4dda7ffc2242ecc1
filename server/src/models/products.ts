import type { Product } from '@coilside/domain';
import type { CompressorCatalogAttributes } from '@coilside/domain/lookup';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { DOCUMENT_COLUMNS } from './documents';
import { PRODUCT_COLUMNS } from './productColumns';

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

// The first FROM item reads the enclosing `products` before the join shadows it.
const COMPONENTS_COLUMN = sql`(
  SELECT coalesce(json_agg(component), '[]') FROM (
    SELECT ${PRODUCT_COLUMNS}, link.position, link.qty_per_unit AS "qtyPerUnit"
    FROM (SELECT * FROM model_components WHERE model_id = products.id) link
    JOIN products ON products.id = link.part_id
  ) component) AS components`;

/** Reads everything that a detail screen shows to a guest. */
export async function findProduct(database: Database, productId: string): Promise<ProductRow | undefined> {
  const { rows } = await sql<ProductRow>`
    SELECT ${PRODUCT_COLUMNS}, products.upc, products.mfg_part_no, products.specs,
      ${ALIASES_COLUMN}, ${COMPRESSOR_COLUMN}, ${DOCUMENTS_COLUMN}, ${COMPONENTS_COLUMN}
    FROM products WHERE id = ${productId}
  `.execute(database);
  return rows[0];
}
