import { hasTradeAccess, type ProductAvailability, type StockedProduct, type User } from '@coilside/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';

/** The part of a request's viewer that decides price and stock; null is a guest. */
export type CatalogViewer = {
  user: Pick<User, 'accountStatus' | 'role' | 'defaultStoreId'>;
  accountId: string | null;
  requestedAt: Date;
} | null;

export interface InventoryOptions {
  /** Leaves out the stores whose `onHand` is 0. */
  omitEmptyStores?: boolean;
  /** The store of `priceCents`. It defaults to the user's default store. */
  storeId?: string | null;
}

// The column lists below read the row `products` of the enclosing query. Their aliases and types are those of
// the API, so a row is the same at the top level and inside `to_json`.
const SUMMARY_COLUMNS = sql`
  products.id::text AS id, products.kind, products.part_no AS "partNo", products.brand, products.description,
  products.category, products.discontinued,
  CASE WHEN products.kind = 'compressor' THEN
    coalesce((SELECT model FROM compressors WHERE product_id = products.id), products.part_no)
  END AS "compressorModel"`;

const STOCK_LEVEL_QUERY = sql`
  SELECT store_id::text AS "storeId", on_hand AS "onHand", reserved,
    to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt"
  FROM list_stock_levels(products.id)`;

function isTradeViewer(viewer: CatalogViewer): viewer is NonNullable<CatalogViewer> {
  return hasTradeAccess(viewer?.user ?? null);
}

function buildPriceArguments({ accountId, requestedAt }: NonNullable<CatalogViewer>): RawBuilder<unknown> {
  return sql`products.id, products.list_price_cents, ${accountId}, ${requestedAt}`;
}

/** The columns `priceCents` and `offer` at `storeId`, or else at the user's default store. */
export function buildPriceColumns(
  viewer: NonNullable<CatalogViewer>,
  storeId?: string | null,
): RawBuilder<unknown> {
  const storeArguments = sql`${buildPriceArguments(viewer)}, ${storeId ?? viewer.user.defaultStoreId}`;
  return sql`(SELECT price_cents FROM get_price(${storeArguments})) AS "priceCents",
    (SELECT offer FROM find_offer(${storeArguments})) AS offer`;
}

export function buildOffersColumn(viewer: NonNullable<CatalogViewer>): RawBuilder<unknown> {
  return sql`(
    SELECT jsonb_agg(offer ORDER BY price_cents, promotion_id)
    FROM list_offers(${buildPriceArguments(viewer)})) AS offers`;
}

/** The columns of a `ProductSummary`. */
export function buildSummaryColumns(viewer: CatalogViewer, storeId?: string | null): RawBuilder<unknown> {
  if (!isTradeViewer(viewer)) return SUMMARY_COLUMNS;
  return sql`${SUMMARY_COLUMNS}, ${buildPriceColumns(viewer, storeId)}`;
}

/** Appends the column `successor`, which holds `columns` for the end of the product's supersession chain. */
function addSuccessorColumn(columns: RawBuilder<unknown>): RawBuilder<unknown> {
  // The first FROM item reads the enclosing `products` before the join shadows it.
  return sql`${columns}, CASE WHEN products.superseded_by_id IS NOT NULL THEN (
    SELECT to_json(successor) FROM (
      SELECT ${columns}
      FROM find_successor_id(products.id, products.superseded_by_id) successor_id
      JOIN products ON products.id = successor_id
    ) successor) END AS successor`;
}

/** The columns of a `StockedProduct`. Pass each row through `omitNullStock`. */
export function buildStockedColumns(viewer: CatalogViewer, storeId: string | null): RawBuilder<unknown> {
  if (!isTradeViewer(viewer) || storeId === null) return addSuccessorColumn(buildSummaryColumns(viewer));
  return addSuccessorColumn(sql`${buildSummaryColumns(viewer, storeId)}, (
    SELECT to_json(store_stock) FROM (
      SELECT level.*,
        CASE WHEN "onHand" <= reserved THEN
          (SELECT nearest_stock FROM find_nearest_stock(products.id, ${storeId}))
        END AS "nearestAvailable"
      FROM (${STOCK_LEVEL_QUERY} WHERE store_id = ${storeId} LIMIT 1) level
    ) store_stock) AS stock`);
}

/** The columns of a `ProductAvailability`. */
export function buildAvailabilityColumns(
  viewer: CatalogViewer,
  { omitEmptyStores, storeId }: InventoryOptions = {},
): RawBuilder<unknown> {
  if (!isTradeViewer(viewer)) return addSuccessorColumn(SUMMARY_COLUMNS);
  const levels = omitEmptyStores ? sql`${STOCK_LEVEL_QUERY} WHERE is_stocked` : STOCK_LEVEL_QUERY;
  return addSuccessorColumn(sql`${buildSummaryColumns(viewer, storeId)}, ${buildOffersColumn(viewer)},
    (SELECT coalesce(json_agg(level), '[]') FROM (${levels} ORDER BY store_id) level) AS inventory`);
}

/** SQL yields a null `stock` for an unknown or withdrawn store, where the API has no such member. */
export function omitNullStock<Row extends StockedProduct>(row: Row): Row {
  if (row.stock !== null) return row;
  return { ...row, stock: undefined, successor: row.successor && omitNullStock(row.successor) };
}

async function selectProductRows<Row>(
  database: Database,
  columns: RawBuilder<unknown>,
  productIds: readonly string[],
): Promise<Row[]> {
  if (productIds.length === 0) return [];
  // The scalar subquery hides the array's length from the planner, which then keeps one generic plan.
  const { rows } = await sql<Row>`
    SELECT ${columns}
    FROM unnest((SELECT ${[...new Set(productIds)]}::bigint[])) WITH ORDINALITY requested (id, index)
    JOIN products ON products.id = requested.id
    ORDER BY requested.index
  `.execute(database);
  return rows;
}

/** Returns each existing product of `productIds` once, in that order, with its stock at every store. */
export function selectProductAvailability(
  database: Database,
  viewer: CatalogViewer,
  productIds: readonly string[],
  options?: InventoryOptions,
): Promise<ProductAvailability[]> {
  return selectProductRows(database, buildAvailabilityColumns(viewer, options), productIds);
}

/** Returns each existing product of `productIds` once, in that order, with its stock at `storeId`. */
export async function selectStockedProducts(
  database: Database,
  viewer: CatalogViewer,
  productIds: readonly string[],
  storeId: string | null,
): Promise<StockedProduct[]> {
  const columns = buildStockedColumns(viewer, storeId);
  return (await selectProductRows<StockedProduct>(database, columns, productIds)).map(omitNullStock);
}
