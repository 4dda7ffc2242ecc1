import type { PageQuery } from '@coilside/domain';
import type { CatalogProduct, IncompleteCompressor, PromotionOptions } from '@coilside/domain/admin';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { MISSING_COMPRESSOR_COLUMNS } from './dataStatus';

const PRODUCT_COLUMNS = [
  'id',
  'kind',
  'partNo',
  'brand',
  'description',
  'discontinued',
  'listPriceCents',
] as const;

/** Returns up to `limit + 1` products, by part number. */
export function selectCatalogPage(
  database: Database,
  { cursor, limit }: PageQuery,
): Promise<CatalogProduct[]> {
  let query = database.selectFrom('products').select(PRODUCT_COLUMNS);
  if (cursor)
    query = query.where(
      'partNo',
      '>',
      database.selectFrom('products').select('partNo').where('id', '=', cursor),
    );
  return query
    .orderBy('partNo')
    .limit(limit + 1)
    .execute();
}

/** Returns the products that exist, in the order of `productIds`. */
export function selectCatalogProducts(database: Database, productIds: string[]): Promise<CatalogProduct[]> {
  return database
    .selectFrom('products')
    .select(PRODUCT_COLUMNS)
    .where(sql<boolean>`id = ANY (${productIds})`)
    .orderBy(sql`array_position(${productIds}::bigint[], id)`)
    .execute();
}

/** Returns what all stores together can sell, by product id. */
export async function selectAvailableCounts(
  database: Database,
  productIds: string[],
): Promise<Map<string, number>> {
  const { rows } = await sql<{ id: string; count: number }>`
    SELECT id, sum(greatest(on_hand - reserved, 0))::float AS count
    FROM unnest(${productIds}::bigint[]) id, list_stock_levels(id) WHERE is_stocked GROUP BY id
  `.execute(database);
  return new Map(rows.map(({ id, count }) => [id, count]));
}

export async function selectCategories(database: Database): Promise<PromotionOptions['categories']> {
  const { rows } = await sql<PromotionOptions['categories'][number]>`
    SELECT category AS name, count(*)::integer AS product_count FROM products
    WHERE category IS NOT NULL AND NOT discontinued GROUP BY category ORDER BY category
  `.execute(database);
  return rows;
}

export async function selectCategoryProductIds(
  database: Database,
  category: string,
  limit: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('products')
    .select('id')
    .where('category', '=', category)
    .where('discontinued', '=', false)
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(({ id }) => id);
}

/** Returns up to `limit + 1` compressors, by part number. */
export async function selectIncompleteCompressorPage(
  database: Database,
  { cursor, limit }: PageQuery,
): Promise<IncompleteCompressor[]> {
  const { rows } = await sql<IncompleteCompressor>`
    SELECT id, part_no, description, array_agg(column_name) AS missing_columns FROM (${MISSING_COMPRESSOR_COLUMNS}) missing
    WHERE ${cursor ? sql`part_no > (SELECT part_no FROM products WHERE id = ${cursor})` : sql`true`}
    GROUP BY id, part_no, description ORDER BY part_no LIMIT ${limit + 1}
  `.execute(database);
  return rows;
}

/** Returns the cells of `columns` for each rating of each incomplete compressor, as the `compressors` import names them. */
export async function selectIncompleteCompressorCells(
  database: Database,
  columns: string[],
): Promise<(string | number | null)[][]> {
  const { rows } = await sql<{ cells: (string | number | null)[] }>`
    SELECT json_build_array(${sql.join(columns.map((column) => sql.ref(column)))}) AS cells
    FROM products LEFT JOIN compressors ON product_id = id LEFT JOIN compressor_ratings USING (product_id)
    WHERE id IN (SELECT id FROM (${MISSING_COMPRESSOR_COLUMNS}) missing) ORDER BY part_no, refrigerant, application
  `.execute(database);
  return rows.map(({ cells }) => cells);
}
