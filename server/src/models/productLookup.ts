import {
  listModelKeyPrefixes,
  type MatchedNumber,
  normalizePartNumber,
  type StockedProduct,
  type WarrantyCatalogModel,
} from '@coilside/domain';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { addStoreStock, type CatalogViewer } from './productAvailability';
import { PRODUCT_COLUMNS, SUMMARY_COLUMNS } from './productColumns';

/** Finds the model whose number is `modelNumber`, else the one whose number is its longest prefix. */
export async function findCatalogModel(
  database: Database,
  viewer: CatalogViewer,
  modelNumber: string,
): Promise<WarrantyCatalogModel | undefined> {
  const key = normalizePartNumber(modelNumber);
  const { rows } = await sql<WarrantyCatalogModel>`
    SELECT ${SUMMARY_COLUMNS}, CASE WHEN part_key = ${key} THEN 'exact' ELSE 'prefix' END AS match,
      (SELECT to_json(compressor) FROM (
        SELECT ${SUMMARY_COLUMNS}
        FROM (SELECT part_id, position FROM model_components WHERE model_id = products.id) component
        JOIN products ON products.id = component.part_id
        WHERE products.kind = 'compressor' ORDER BY component.position, products.id LIMIT 1
      ) compressor) AS compressor
    FROM products WHERE kind = 'model' AND part_key = ANY (${listModelKeyPrefixes(key)})
    ORDER BY length(part_key) DESC, products.id
  `.execute(database);
  const row = rows.find(({ partNo }) => partNo === modelNumber) ?? rows[0];
  if (!row) return undefined;
  const [model, compressor = null] = await addStoreStock(
    database,
    viewer,
    compact([row, row.compressor]),
    null,
  );
  return { ...row, ...model, compressor };
}

/**
 * Finds the product with the first of the barcodes `gtins`, else the first that one of `numbers` identifies: as its
 * part number, else as its alias. Punctuation counts only between part numbers that differ in nothing else, such as
 * 1-12 and 11-2. A number that fits several products identifies none.
 */
export async function findProductByCode(
  database: Database,
  viewer: CatalogViewer,
  gtins: readonly string[],
  numbers: readonly string[],
): Promise<(StockedProduct & { matchedNumber: MatchedNumber | null }) | undefined> {
  const { rows } = await sql<StockedProduct & { matchedNumber: MatchedNumber | null }>`
    WITH scanned AS (
      SELECT text, normalize_key(text) AS key, priority
      FROM unnest((SELECT ${numbers}::text[])) WITH ORDINALITY scanned (text, priority)
    )
    SELECT ${PRODUCT_COLUMNS}, matched_number
    FROM (
      SELECT product_id AS id, priority - ${gtins.length} AS priority, NULL::json AS matched_number
      FROM unnest((SELECT ${gtins}::text[])) WITH ORDINALITY barcode (gtin, priority),
        -- The planner has no statistics for gtin, so a join would overestimate the matches and scan all products.
        unnest(ARRAY(SELECT product_id FROM product_barcodes WHERE gtin = barcode.gtin)) product_id
      UNION ALL
      SELECT id, priority, NULL FROM scanned JOIN products ON part_key = key
      WHERE upper(part_no) = upper(text)
        OR NOT EXISTS (SELECT FROM products other WHERE other.part_key = key AND other.id <> products.id)
      UNION ALL
      SELECT product_id, priority, matched_number FROM scanned, LATERAL (
        SELECT min(product_id) AS product_id, json_build_object('number', min(number), 'type', min(type)) AS matched_number
        FROM alias_numbers WHERE key = scanned.key HAVING min(product_id) = max(product_id)
      ) sole_alias
      WHERE NOT EXISTS (SELECT FROM products WHERE part_key = key)
    ) candidate
    JOIN products ON products.id = candidate.id
    ORDER BY priority, products.discontinued, products.superseded_by_id IS NOT NULL, products.id LIMIT 1
  `.execute(database);
  const [product] = await addStoreStock(database, viewer, rows, null);
  return product;
}

/** Finds among `numbers` the model of a catalog compressor or the source model of a listed pair. */
export async function findListedCompressorModel(
  database: Database,
  numbers: readonly string[],
): Promise<string | undefined> {
  const keys = numbers.map(normalizePartNumber);
  const { rows } = await sql<{ model: string }>`
    SELECT model FROM search_keys JOIN compressors USING (product_id)
    WHERE key = ANY (${keys}) AND key = normalize_key(model)
    UNION ALL
    SELECT source_model FROM cross_references WHERE source_key = ANY (${keys})
    LIMIT 1
  `.execute(database);
  return rows[0]?.model;
}
