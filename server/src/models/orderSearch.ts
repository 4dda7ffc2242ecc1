import type { OrderSearchQuery, OrderSearchText } from '@coilside/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import { CUSTOMER_JOINS, ORDER_NUMBER, QUEUE_COLUMNS, type QueueOrderRow } from './orderViews';

/** Call it with the order locked. The text starts with the order's number, which `selectMatchingOrders` uses. */
export async function refreshOrderSearchText(
  transaction: DatabaseTransaction,
  orderId: string,
): Promise<void> {
  await sql`
    INSERT INTO order_search_texts (order_id, store_id, user_id, account_id, text)
    SELECT id, store_id, user_id, account_id, normalize_order_text(concat_ws(chr(10), ${ORDER_NUMBER}, po_name,
      erp_number, (SELECT string_agg(concat_ws(chr(10), part_no, description, replaces_part_no), chr(10))
        FROM order_lines WHERE order_id = orders.id)))
    FROM orders WHERE id = ${orderId} AND submitted_at IS NOT NULL
    ON CONFLICT (order_id) DO UPDATE SET text = excluded.text WHERE order_search_texts.text <> excluded.text
  `.execute(transaction);
}

/** Names and phones are read from their own tables, so a changed one also finds the earlier orders. */
function buildTermCondition(term: string): RawBuilder<unknown> {
  const key = sql`(SELECT normalize_order_text(${term}))`;
  return sql`(strpos(text, ${key}) > 0
    OR user_id IN (SELECT id FROM users WHERE strpos(search_text, ${key}) > 0)
    OR account_id IN (SELECT id FROM accounts WHERE strpos(search_text, ${key}) > 0))`;
}

/** Returns up to `limit + 1` orders of `storeId` that match every term: order `number` first, then newest first. */
export async function selectMatchingOrders(
  database: Database,
  storeId: string,
  { terms, number, notInErp, cursor, limit }: OrderSearchText & Omit<OrderSearchQuery, 'q'>,
): Promise<QueueOrderRow[]> {
  const hasNumber = sql`starts_with(text, (SELECT normalize_order_text(${number ?? ''}) || chr(10)))`;
  // With `=`, the planner drops store_id from ORDER BY, and may then read the orders of every store by primary key.
  const conditions = [sql`store_id BETWEEN ${storeId} AND ${storeId}`, ...terms.map(buildTermCondition)];
  if (notInErp) {
    conditions.push(
      sql`(SELECT erp_number IS NULL AND state <> 'cancelled' FROM orders WHERE id = order_id)`,
    );
  }
  if (cursor) {
    conditions.push(sql`(${hasNumber}, order_id) <
      (EXISTS (SELECT FROM order_search_texts WHERE order_id = ${cursor} AND ${hasNumber}), ${cursor})`);
  }
  const { rows } = await sql<QueueOrderRow>`
    SELECT ${QUEUE_COLUMNS} FROM (
      SELECT order_id, ${hasNumber} AS has_number FROM order_search_texts WHERE ${sql.join(conditions, sql` AND `)}
      ORDER BY ${number ? sql`has_number DESC,` : sql``} store_id DESC, order_id DESC LIMIT ${sql.lit(limit + 1)}
    ) matches JOIN orders ON orders.id = order_id ${CUSTOMER_JOINS}
    ORDER BY has_number DESC, order_id DESC
  `.execute(database);
  return rows;
}
