import { sql } from 'kysely';

// These column lists read the row `products` of the enclosing query. Their aliases and types are those of the API,
// so a row is the same at the top level and inside `to_json`. They hold what a guest sees: no price and no stock.

/** The columns of a `ProductSummary`. */
export const SUMMARY_COLUMNS = sql`
  products.id::text AS id, products.kind, products.part_no AS "partNo", products.brand, products.description,
  products.category, products.discontinued,
  CASE WHEN products.kind = 'compressor' THEN
    coalesce((SELECT model FROM compressors WHERE product_id = products.id), products.part_no)
  END AS "compressorModel"`;

/**
 * Adds `successor`, the summary of the end of the product's supersession chain. The subquery's first FROM item
 * reads the enclosing `products` before the join shadows it.
 */
export const PRODUCT_COLUMNS = sql`${SUMMARY_COLUMNS}, CASE WHEN products.superseded_by_id IS NOT NULL THEN (
  SELECT to_json(successor) FROM (
    SELECT ${SUMMARY_COLUMNS}
    FROM find_successor_id(products.id, products.superseded_by_id) successor_id
    JOIN products ON products.id = successor_id
  ) successor) END AS successor`;
