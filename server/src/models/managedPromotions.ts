import type { PageQuery } from '@coilside/domain';
import type {
  PricePreview,
  PricePreviewQuery,
  PromotionDetail,
  PromotionInput,
  PromotionOptions,
  PromotionSummary,
} from '@coilside/domain/admin';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import type { Tables } from './tables';

type SummaryRow = Omit<PromotionSummary, 'status'> & { withdrawn: boolean };
type PromotionValues = Omit<PromotionInput, 'productIds'>;

const LISTED_PRODUCTS = sql`promotion_products WHERE promotion_id = promotions.id`;

function buildSummaryQuery(database: Database): SelectQueryBuilder<Tables, 'promotions', SummaryRow> {
  return database
    .selectFrom('promotions')
    .select(['id', 'code', 'title', 'body', 'imageFileName', 'storeIds', 'validFrom', 'validTo', 'withdrawn'])
    .select(sql<number | null>`discount_percent::float`.as('discountPercent'))
    .select(sql<number>`(SELECT count(*)::integer FROM ${LISTED_PRODUCTS})`.as('productCount'));
}

/** Returns up to `limit + 1` promotions. The last to end is first, so ended ones follow all others. */
export function selectPromotionSummaries(
  database: Database,
  { cursor, limit }: PageQuery,
): Promise<SummaryRow[]> {
  let query = buildSummaryQuery(database);
  if (cursor)
    query = query.where(
      sql<boolean>`(valid_to, id) < (SELECT valid_to, id FROM promotions WHERE id = ${cursor})`,
    );
  return query
    .orderBy('validTo', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}

export function findPromotionDetail(
  database: Database,
  id: string,
): Promise<Omit<PromotionDetail, 'status' | 'version'> | undefined> {
  return buildSummaryQuery(database)
    .select('sendsNotification')
    .select(
      sql<string[]>`ARRAY(SELECT product_id FROM ${LISTED_PRODUCTS} ORDER BY product_id)`.as('productIds'),
    )
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function lockPromotion(transaction: DatabaseTransaction, id: string): Promise<void> {
  await transaction.selectFrom('promotions').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

/** Resolves to undefined when `code` is taken. */
export function insertPromotion(
  database: Database,
  values: PromotionValues & { code: string },
): Promise<{ id: string } | undefined> {
  return database
    .insertInto('promotions')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function updatePromotion(
  database: Database,
  id: string,
  values: PromotionValues,
): Promise<void> {
  await database.updateTable('promotions').set(values).where('id', '=', id).execute();
}

export async function replacePromotionProducts(
  database: Database,
  id: string,
  productIds: string[],
): Promise<void> {
  await sql`DELETE FROM promotion_products WHERE promotion_id = ${id} AND product_id <> ALL (${productIds})`.execute(
    database,
  );
  await sql`
    INSERT INTO promotion_products (promotion_id, product_id) SELECT ${id}, unnest(${productIds}::bigint[])
    ON CONFLICT DO NOTHING
  `.execute(database);
}

export async function selectRecentImages(
  database: Database,
  limit: number,
): Promise<PromotionOptions['images']> {
  const { rows } = await sql<PromotionOptions['images'][number]>`
    SELECT image_file_name AS file_name, min(title) AS title FROM promotions
    WHERE image_file_name IS NOT NULL GROUP BY image_file_name ORDER BY max(id) DESC LIMIT ${limit}
  `.execute(database);
  return rows;
}

export async function countSubscribers(database: Database): Promise<number> {
  const { count } = await database
    .selectFrom('users')
    .select(sql<number>`count(*)::integer`.as('count'))
    .where('notifyPromos', '=', true)
    .executeTakeFirstOrThrow();
  return count;
}

/** Prices an unsaved discount with the functions that price a saved one. The rows are in the order of `productIds`. */
export async function selectPricePreviews(
  database: Database,
  { productIds, discountPercent = 0, accountId, promotionId, storeId }: PricePreviewQuery,
  time: Date,
): Promise<PricePreview[]> {
  const priceArguments = sql`id, list_price_cents, ${accountId ?? null}::bigint`;
  const { rows } = await sql<PricePreview>`
    SELECT id, part_no, description, discontinued, regular.price_cents AS regular_price_cents, offer_price_cents, (
      SELECT json_build_object('title', offer -> 'title', 'priceCents', other.price_cents)
      FROM list_offers(${priceArguments}, ${time}) other
      WHERE promotion_id IS DISTINCT FROM ${promotionId ?? null} AND other.price_cents < offer_price_cents
        AND (offer -> 'storeIds' = '[]' OR offer -> 'storeIds' ? ${storeId ?? null})
      ORDER BY other.price_cents, promotion_id LIMIT 1
    ) AS better_offer
    FROM unnest(${productIds}::bigint[]) WITH ORDINALITY listed (id, index) JOIN products USING (id),
      get_regular_price(${priceArguments}) regular,
      apply_discount(regular.price_cents, ${discountPercent}::numeric(6, 3)) offer_price_cents
    ORDER BY index
  `.execute(database);
  return rows;
}
