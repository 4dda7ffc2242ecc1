import type { PageQuery, Promotion } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import { buildFileUrl } from './files';

const PRODUCT_COUNT = sql<number>`(SELECT count(*)::integer FROM promotion_products WHERE promotion_id = promotions.id)`;

/** Returns the promotions that can be valid at `now` in some time zone, newest first. */
export function selectCurrentPromotions(database: Database, now: Date): Promise<Promotion[]> {
  return database
    .selectFrom('promotions')
    .select(['id', 'title', 'body', 'storeIds', 'validFrom', 'validTo'])
    .select(buildFileUrl('imageFileName').as('imageUrl'))
    .select(sql<number | null>`discount_percent::float`.as('discountPercent'))
    .select(PRODUCT_COUNT.as('productCount'))
    .where('withdrawn', '=', false)
    .where(sql<boolean>`${now}::timestamptz::date BETWEEN valid_from - 1 AND valid_to + 1`)
    .orderBy('validFrom', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

/** Returns up to `limit + 1` ids of the promotion's products that follow `cursor`, in ascending order. */
export async function selectPromotionProductIds(
  database: Database,
  promotionId: string,
  { cursor = '0', limit }: PageQuery,
): Promise<string[]> {
  const rows = await database
    .selectFrom('promotionProducts')
    .select('productId')
    .where('promotionId', '=', promotionId)
    .where('productId', '>', cursor)
    .orderBy('productId')
    .limit(limit + 1)
    .execute();
  return rows.map((row) => row.productId);
}

/**
 * Records deliveries to up to `limit` opted-in users whose default store is `storeId`, and returns their ids.
 * A withdrawn default store counts as none. The primary key lets only one transaction claim a user.
 */
export async function claimPromotionRecipients(
  transaction: DatabaseTransaction,
  promotionId: string,
  storeId: string | null,
  limit: number,
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    INSERT INTO promotion_deliveries (promotion_id, user_id)
    SELECT ${promotionId}, users.id
    FROM users LEFT JOIN stores ON stores.id = users.default_store_id AND NOT stores.withdrawn
    WHERE users.notify_promos AND stores.id IS NOT DISTINCT FROM ${storeId}
      AND (SELECT sends_notification FROM promotions WHERE id = ${promotionId})
      AND NOT EXISTS (SELECT FROM promotion_deliveries WHERE user_id = users.id AND promotion_id = ${promotionId})
    ORDER BY users.id LIMIT ${limit} FOR KEY SHARE OF users SKIP LOCKED
    ON CONFLICT DO NOTHING
    RETURNING user_id
  `.execute(transaction);
  return rows.map((row) => row.userId);
}
