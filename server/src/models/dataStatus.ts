import { sql } from 'kysely';
import type { Database } from '../database/connection';

export interface RowCounts {
  rowCount: number;
  withdrawnCount: number;
}

interface StoreCountTimes {
  code: string;
  name: string;
  fullCountAt: string | null;
  partialCountAt: string | null;
}

export interface StoreStockStatus extends StoreCountTimes {
  stockedCount: number;
  /** The rows that the latest full count skipped. */
  skippedCount: number;
}

/** The compressors that lack the value of one import column. */
export interface IncompleteCompressors {
  columnName: string;
  partNos: string[];
}

export async function countRows(
  database: Database,
  table: string,
  withdrawnField?: string,
): Promise<RowCounts> {
  const { rows } = await sql<RowCounts>`
    SELECT count(*)::integer AS row_count,
      count(*) FILTER (WHERE ${withdrawnField ? sql.ref(withdrawnField) : sql.lit(false)})::integer AS withdrawn_count
    FROM ${sql.table(table)}
  `.execute(database);
  return rows[0] ?? { rowCount: 0, withdrawnCount: 0 };
}

/** The rows of a full count have no `counted_at`, so the filter leaves few rows to aggregate. */
const STORE_COUNT_TIMES = sql<StoreCountTimes>`
  SELECT id, code, name, counted_at AS full_count_at, partial_count_at
  FROM stores LEFT JOIN stock_snapshots ON store_id = id LEFT JOIN (
    SELECT store_id AS id, max(counted_at) AS partial_count_at FROM inventory
    WHERE counted_at IS NOT NULL AND NOT skipped GROUP BY store_id
  ) partial_counts USING (id)
  WHERE NOT withdrawn`;

export async function selectStoreCountTimes(database: Database): Promise<StoreCountTimes[]> {
  return (await STORE_COUNT_TIMES.execute(database)).rows;
}

export async function selectStoreStockStatuses(database: Database): Promise<StoreStockStatus[]> {
  const { rows } = await sql<StoreStockStatus>`
    SELECT times.*, coalesce(stocked_count, 0)::integer AS stocked_count, coalesce(skipped_count, 0)::integer AS skipped_count
    FROM (${STORE_COUNT_TIMES}) times LEFT JOIN (
      SELECT store_id AS id, count(*) FILTER (WHERE on_hand > 0) AS stocked_count,
        count(*) FILTER (WHERE skipped) AS skipped_count
      FROM inventory GROUP BY store_id
    ) stock USING (id)
    ORDER BY code
  `.execute(database);
  return rows;
}

/** One row for each fact that a compressor on sale lacks. */
export const MISSING_COMPRESSOR_COLUMNS = sql`
  SELECT id, part_no, description, column_name
  FROM products LEFT JOIN compressors ON product_id = products.id, LATERAL (
    SELECT count(*) AS ratings, count(capacity_btuh) AS capacities, count(application) AS applications
    FROM compressor_ratings WHERE product_id = products.id
  ) counts, LATERAL (
    VALUES ('refrigerant', ratings = 0), ('voltage', voltage IS NULL), ('phase', phase IS NULL),
      ('capacity_btuh', capacities = 0), ('application', applications = 0)
  ) checks (column_name, is_missing)
  WHERE kind = 'compressor' AND NOT discontinued AND is_missing`;

export async function selectIncompleteCompressors(database: Database): Promise<IncompleteCompressors[]> {
  const { rows } = await sql<IncompleteCompressors>`
    SELECT column_name, array_agg(part_no ORDER BY part_no) AS part_nos
    FROM (${MISSING_COMPRESSOR_COLUMNS}) missing GROUP BY 1 ORDER BY 1
  `.execute(database);
  return rows;
}

/** Returns the name of each file in FILES_DIRECTORY that a document, a promotion or the logo refers to. */
export async function selectStoredFileNames(database: Database): Promise<string[]> {
  const { rows } = await sql<{ fileName: string }>`
    SELECT file_name FROM documents UNION SELECT image_file_name FROM promotions WHERE image_file_name IS NOT NULL
    UNION SELECT logo_file_name FROM distributor WHERE logo_file_name IS NOT NULL
  `.execute(database);
  return rows.map((row) => row.fileName);
}
