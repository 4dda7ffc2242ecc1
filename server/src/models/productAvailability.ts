import {
  findStoreOffer,
  hasTradeAccess,
  type ProductAvailability,
  type ProductSummary,
  type StockedProduct,
  type StockLevel,
  type User,
} from '@coilside/domain';
import { compact, keyBy, omit, uniq } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { buildIsoTimestamp } from './isoTimestamp';
import { PRODUCT_COLUMNS } from './productColumns';

/** The part of a request's viewer that decides price and stock; null is a guest. */
export type CatalogViewer = {
  user: Pick<User, 'accountStatus' | 'role' | 'defaultStoreId'>;
  accountId: string | null;
  requestedAt: Date;
} | null;

interface InventoryOptions {
  /** Leaves out the stores whose `onHand` is 0. */
  omitEmptyStores?: boolean;
  /** The store of `priceCents`. It defaults to the user's default store. */
  storeId?: string | null;
}

type TradeRow = Pick<ProductAvailability, 'id' | 'offers'> & {
  regularPriceCents: number | null;
  levels: StockLevel[];
};
type Price = Pick<ProductSummary, 'priceCents' | 'offer'>;
type TradeFields = Price & Pick<ProductAvailability, 'offers' | 'inventory'> & Pick<StockedProduct, 'stock'>;
type ProductReference = { id: string; successor?: { id: string } | null };

interface TradeQuery extends Pick<InventoryOptions, 'storeId'> {
  /** They filter and order the rows of `list_stock_levels`. */
  levelClauses: RawBuilder<unknown>;
  getFields(row: TradeRow): TradeFields;
}

/** The columns `regularPriceCents` and `offers`, for the row `products` of the enclosing query. */
export function buildPriceColumns({
  accountId,
  requestedAt,
}: NonNullable<CatalogViewer>): RawBuilder<unknown> {
  const priceArguments = sql`products.id, products.list_price_cents, ${accountId}`;
  return sql`(SELECT price_cents FROM get_regular_price(${priceArguments})) AS "regularPriceCents",
    (SELECT jsonb_agg(offer ORDER BY price_cents, promotion_id) FROM list_offers(${priceArguments}, ${requestedAt}))
      AS offers`;
}

function getStorePrice({ regularPriceCents, offers }: TradeRow, storeId: string | null): Price {
  const offer = findStoreOffer(offers, storeId);
  return { priceCents: offer?.priceCents ?? regularPriceCents, offer: offer && omit(offer, ['storeIds']) };
}

function buildLevelsColumn(clauses: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    SELECT coalesce(json_agg(level), '[]') FROM (
      SELECT store_id::text AS "storeId", on_hand AS "onHand", reserved,
        ${buildIsoTimestamp('updated_at')} AS "updatedAt"
      FROM (SELECT store_id, on_hand, reserved, updated_at FROM list_stock_levels(products.id) ${clauses}) listed
    ) level) AS levels`;
}

/** Selects the level of `storeId`, then that of the closest other store that has unreserved stock. */
function buildNearestClauses(storeId: string): RawBuilder<unknown> {
  return sql`
    WHERE store_id = ${storeId} OR CASE WHEN is_stocked THEN on_hand > reserved END
    ORDER BY array_position(ARRAY(
      SELECT other.id FROM stores other JOIN stores origin ON origin.id = ${storeId}
      ORDER BY other.id <> origin.id,
        (other.lat - origin.lat) ^ 2 + ((other.lng - origin.lng) * cosd(origin.lat)) ^ 2, other.id
    ), store_id)
    LIMIT 2`;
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
    FROM unnest((SELECT ${uniq(productIds)}::bigint[])) WITH ORDINALITY requested (id, index)
    JOIN products ON products.id = requested.id
    ORDER BY requested.index
  `.execute(database);
  return rows;
}

/** Adds the price and the stock to each of `products` and to its successor, if the viewer may see them. */
async function addTradeFields<Product extends ProductReference>(
  database: Database,
  viewer: CatalogViewer,
  products: readonly Product[],
  { storeId, levelClauses, getFields }: TradeQuery,
): Promise<(Product & TradeFields)[]> {
  if (!viewer || !hasTradeAccess(viewer.user)) return [...products];
  const rows = await selectProductRows<TradeRow>(
    database,
    sql`products.id, ${buildPriceColumns(viewer)}, ${buildLevelsColumn(levelClauses)}`,
    compact(products.flatMap(({ id, successor }) => [id, successor?.id])),
  );
  const rowsById = keyBy(rows, ({ id }) => id);
  const priceStoreId = storeId ?? viewer.user.defaultStoreId;
  function addFields<Item extends ProductReference>(item: Item): Item & TradeFields {
    const row = rowsById[item.id];
    if (!row) return item;
    // For a list of products, Node 20 runs this several times faster than spread syntax.
    const product = Object.assign({}, item, getStorePrice(row, priceStoreId), getFields(row));
    return item.successor ? Object.assign(product, { successor: addFields(item.successor) }) : product;
  }
  return products.map(addFields);
}

/** Adds the price and the stock at every store. */
export function addInventory<Product extends ProductReference>(
  database: Database,
  viewer: CatalogViewer,
  products: readonly Product[],
  { omitEmptyStores, storeId }: InventoryOptions = {},
): Promise<(Product & TradeFields)[]> {
  return addTradeFields(database, viewer, products, {
    storeId,
    levelClauses: omitEmptyStores ? sql`WHERE is_stocked ORDER BY store_id` : sql`ORDER BY store_id`,
    getFields: ({ offers, levels }) => ({ offers, inventory: levels }),
  });
}

/** Returns undefined for an unknown or withdrawn store, which has no level. */
function createStoreStock([level, nearest]: StockLevel[], storeId: string | null): StockedProduct['stock'] {
  if (level?.storeId !== storeId) return undefined;
  const nearestAvailable =
    nearest && level.onHand <= level.reserved
      ? { storeId: nearest.storeId, availableCount: nearest.onHand - nearest.reserved }
      : null;
  return { ...level, nearestAvailable };
}

/** Adds the price and the stock at `storeId`. Without a store, it adds only the price at the user's default store. */
export function addStoreStock<Product extends ProductReference>(
  database: Database,
  viewer: CatalogViewer,
  products: readonly Product[],
  storeId: string | null,
): Promise<(Product & TradeFields)[]> {
  return addTradeFields(database, viewer, products, {
    storeId,
    levelClauses: storeId === null ? sql`WHERE false` : buildNearestClauses(storeId),
    getFields: ({ levels }) => ({ stock: createStoreStock(levels, storeId) }),
  });
}

/** Returns each existing product of `productIds` once, in that order, with its stock at every store. */
export async function selectProductAvailability(
  database: Database,
  viewer: CatalogViewer,
  productIds: readonly string[],
  options?: InventoryOptions,
): Promise<ProductAvailability[]> {
  return addInventory(database, viewer, await selectProducts(database, productIds), options);
}

/** Returns each existing product of `productIds` once, in that order, with its stock at `storeId`. */
export async function selectStockedProducts(
  database: Database,
  viewer: CatalogViewer,
  productIds: readonly string[],
  storeId: string | null,
): Promise<StockedProduct[]> {
  return addStoreStock(database, viewer, await selectProducts(database, productIds), storeId);
}

/** Returns each existing product of `productIds` once, in that order, as a guest sees it. */
function selectProducts(database: Database, productIds: readonly string[]): Promise<StockedProduct[]> {
  return selectProductRows(database, PRODUCT_COLUMNS, productIds);
}
