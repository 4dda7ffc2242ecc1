import {
  listModelKeyPrefixes,
  normalizePartNumber,
  type ProductSummary,
  type WarrantyCatalogModel,
} from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { buildSummaryColumns, type CatalogViewer } from './productAvailability';

/** Finds the model whose number is `modelNumber`, else the one whose number is its longest prefix. */
export async function findCatalogModel(
  database: Database,
  viewer: CatalogViewer,
  modelNumber: string,
): Promise<WarrantyCatalogModel | undefined> {
  const key = normalizePartNumber(modelNumber);
  const columns = buildSummaryColumns(viewer);
  const { rows } = await sql<WarrantyCatalogModel>`
    SELECT ${columns}, CASE WHEN part_key = ${key} THEN 'exact' ELSE 'prefix' END AS match,
      (SELECT to_json(compressor) FROM (
        SELECT ${columns}
        FROM (SELECT part_id, position FROM model_components WHERE model_id = products.id) component
        JOIN products ON products.id = component.part_id
        WHERE products.kind = 'compressor' ORDER BY component.position, products.id LIMIT 1
      ) compressor) AS compressor
    FROM products WHERE kind = 'model' AND part_key = ANY (${listModelKeyPrefixes(key)})
    ORDER BY length(part_key) DESC, products.id
  `.execute(database);
  return rows.find((row) => row.partNo === modelNumber) ?? rows[0];
}

/**
 * Finds the product with `gtin`, else the first that one of `partNumbers` identifies. Punctuation counts only
 * between products that differ in nothing else; a number that fits several of those identifies none.
 */
export async function findProductByCode(
  database: Database,
  viewer: CatalogViewer,
  gtin: string | null,
  partNumbers: readonly string[],
): Promise<ProductSummary | undefined> {
  const { rows } = await sql<ProductSummary>`
    SELECT ${buildSummaryColumns(viewer)}
    FROM (
      SELECT id, 0 AS priority FROM products WHERE upc IS NOT NULL AND lpad(upc, 14, '0') = ${gtin}
      UNION ALL
      SELECT id, priority FROM unnest((SELECT ${partNumbers}::text[])) WITH ORDINALITY scanned (number, priority)
      JOIN products ON part_key = normalize_key(number)
      WHERE upper(part_no) = upper(number)
        OR NOT EXISTS (SELECT FROM products other WHERE other.part_key = products.part_key AND other.id <> products.id)
    ) candidate
    JOIN products ON products.id = candidate.id
    ORDER BY priority, products.discontinued, products.superseded_by_id IS NOT NULL, products.id LIMIT 1
  `.execute(database);
  return rows[0];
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
