import type pg from 'pg';

/** The `inventory` table in packed form: a million rows take 17 MB, a fraction of what objects would. */
export interface StoredStock {
  rowCount: number;
  getProductId(index: number): number;
  getStoreId(index: number): number;
  getOnHand(index: number): number;
  /** Returns -1 when no row is stored. */
  findIndex(productId: number, storeId: number): number;
}

/** A row is product_id, store_id and on_hand as big-endian 32-bit integers. */
const ROW_BYTES = 12;
const PRODUCTS_PER_BATCH = 2000;

/** Fills `packedRows` in batches. A result row for each stored row would take seconds to parse. */
async function readPackedRows(
  client: pg.PoolClient,
  packedRows: Buffer,
  maxProductId: number,
): Promise<void> {
  let offset = 0;
  for (let firstProductId = 1; firstProductId <= maxProductId; firstProductId += PRODUCTS_PER_BATCH) {
    const { rows } = await client.query<{ base64: string | null }>(
      `SELECT encode(string_agg(int8send(product_id << 32 | store_id) || int4send(on_hand), ''), 'base64') AS base64
      FROM inventory WHERE product_id >= $1 AND product_id < $2`,
      [firstProductId, firstProductId + PRODUCTS_PER_BATCH],
    );
    offset += packedRows.write(rows[0]?.base64 ?? '', offset, 'base64');
  }
}

/** The caller holds the import lock, so the table does not change between the queries. */
export async function loadStoredStock(client: pg.PoolClient): Promise<StoredStock> {
  const { rows } = await client.query<{ rowCount: number; maxProductId: number }>(
    'SELECT count(*)::integer AS "rowCount", coalesce(max(product_id), 0)::integer AS "maxProductId" FROM inventory',
  );
  const { rowCount = 0, maxProductId = 0 } = rows[0] ?? {};
  const packedRows = Buffer.alloc(rowCount * ROW_BYTES);
  await readPackedRows(client, packedRows, maxProductId);
  const view = new DataView(packedRows.buffer, packedRows.byteOffset, packedRows.length);
  const getProductId = (index: number): number => view.getInt32(index * ROW_BYTES);
  const getStoreId = (index: number): number => view.getInt32(index * ROW_BYTES + 4);
  const getOnHand = (index: number): number => view.getInt32(index * ROW_BYTES + 8);

  // The rows of a product form a linked list.
  const firstIndexes = new Int32Array(maxProductId + 1).fill(-1);
  const nextIndexes = new Int32Array(rowCount);
  for (let index = 0; index < rowCount; index += 1) {
    nextIndexes[index] = firstIndexes[getProductId(index)] ?? -1;
    firstIndexes[getProductId(index)] = index;
  }
  function findIndex(productId: number, storeId: number): number {
    let index = firstIndexes[productId] ?? -1;
    while (index >= 0 && getStoreId(index) !== storeId) index = nextIndexes[index] ?? -1;
    return index;
  }
  return { rowCount, getProductId, getStoreId, getOnHand, findIndex };
}
