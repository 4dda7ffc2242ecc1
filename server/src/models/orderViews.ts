import type { Order, OrderListQuery, OrderSummary, QueueOrder } from '@coilside/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import { STORE_CLOSURES } from './stores';
import { buildIsoTimestamp } from './isoTimestamp';

export const ORDER_NUMBER = sql<string>`coalesce(orders.continued_number, orders.id::text)`;

/** Whether the user of the row `orders` may still use its account. */
export const HAS_ACCOUNT_ACCESS = sql<boolean>`
  EXISTS (SELECT FROM account_access WHERE user_id = orders.user_id AND account_id = orders.account_id)`;

const HEADER_COLUMNS = sql`
  orders.id, ${ORDER_NUMBER} AS number, orders.store_id, orders.state, orders.version, orders.po_name,
  orders.totals, orders.fulfillment, orders.erp_number,
  CASE WHEN orders.state = 'picked_up' THEN orders.next_order_id END AS remainder_order_id,
  orders.eta_minutes, orders.vehicle, orders.on_the_way_at, orders.arrived_at, orders.submitted_at,
  orders.created_at, orders.updated_at`;

export const QUEUE_COLUMNS = sql`
  ${HEADER_COLUMNS}, orders.edited_at, orders.backorder_filled_at, users.name AS customer_name,
  users.phone AS customer_phone, users.email AS customer_email, accounts.account_no, accounts.name AS account_name,
  orders.state_group = 'active' AND NOT ${HAS_ACCOUNT_ACCESS} AS access_revoked`;

export const CUSTOMER_JOINS = sql`
  JOIN users ON users.id = orders.user_id JOIN accounts ON accounts.id = orders.account_id`;

/** The `id` and `number` of the order that `column` of the row `orders` refers to. */
export function buildOrderLink(column: 'previous_order_id' | 'next_order_id'): RawBuilder<unknown> {
  return sql`(SELECT json_build_object('id', id::text, 'number', coalesce(continued_number, id::text))
    FROM orders linked WHERE id = orders.${sql.raw(column)})`;
}

const LINES_COLUMN = sql`(
  SELECT coalesce(json_agg(json_build_object('productId', product_id::text, 'partNo', part_no,
    'description', description, 'brand', brand, 'kind', kind, 'category', category, 'qty', qty,
    'unitPriceCents', unit_price_cents, 'backorderedQty', backordered_qty, 'shortNote', short_note,
    'compressorModel', compressor_model, 'shortQty', short_qty, 'pickedQty', picked_qty,
    'expectedDate', expected_date, 'orderedAt', ${buildIsoTimestamp('ordered_at')}, 'substitute', substitute,
    'replacesPartNo', replaces_part_no, 'lookup', lookup, 'warrantySerial', warranty_serial)
    ORDER BY line_index), '[]')
  FROM order_lines WHERE order_id = orders.id) AS lines`;

const SHELF_STOCK_COLUMN = sql`(
  SELECT coalesce(json_object_agg(product_id, json_build_object('bin', bin, 'onHand', coalesce(on_hand, 0),
    'hasShortage', is_shortage_current(stock_shortages, on_hand))), '{}')
  FROM (
    SELECT DISTINCT item.product_id, orders.store_id
    FROM order_lines, LATERAL (VALUES (product_id), ((substitute->>'productId')::bigint)) item (product_id)
    WHERE order_id = orders.id AND orders.state_group = 'active' AND item.product_id IS NOT NULL
  ) items LEFT JOIN inventory USING (product_id, store_id) LEFT JOIN stock_shortages USING (product_id, store_id)
) AS shelf_stock`;

export type QueueOrderRow = Omit<QueueOrder, 'overdue'> & { backorderFilledAt: string | null };

interface OrderRecord extends Omit<Order, 'overdue'>, QueueOrderRow {
  accountId: string;
  hasAccountAccess: boolean;
}

export async function findOrderRecord(database: Database, orderId: string): Promise<OrderRecord | undefined> {
  const { rows } = await sql<OrderRecord>`
    SELECT ${QUEUE_COLUMNS}, orders.user_id, orders.account_id, orders.note, orders.cancel_reason,
      ${HAS_ACCOUNT_ACCESS} AS has_account_access, ${LINES_COLUMN}, ${SHELF_STOCK_COLUMN},
      ${buildOrderLink('previous_order_id')} AS previous_order,
      CASE WHEN orders.state = 'cancelled' THEN orders.next_order_id END AS moved_to_order_id,
      (SELECT json_build_object('id', id::text, 'code', code, 'name', name, 'street', street, 'city', city,
          'state', state, 'zip', zip, 'lat', lat, 'lng', lng, 'phone', phone, 'timeZone', time_zone, 'hours', hours,
          'curbsideEnabled', curbside_enabled AND NOT withdrawn, 'closures', ${STORE_CLOSURES},
          'afterHoursPhone', after_hours_phone, 'pickupNote', pickup_note, 'elevationFt', elevation_ft)
        FROM stores WHERE id = orders.store_id) AS store,
      (SELECT coalesce(json_agg(json_build_object('type', type, 'actor', actor, 'details', details,
          'actorName', (SELECT name FROM users WHERE id = actor_user_id),
          'createdAt', ${buildIsoTimestamp('created_at')}) ORDER BY id), '[]')
        FROM order_events WHERE order_id = orders.id) AS history
    FROM orders ${CUSTOMER_JOINS}
    WHERE orders.id = ${orderId}
  `.execute(database);
  return rows[0];
}

/** Returns up to `limit + 1` orders of `userId`, newest first, on the accounts that the user has access to. */
export async function selectOrderSummaries(
  database: Database,
  userId: string,
  { group, idempotencyKey, cursor, limit }: OrderListQuery,
): Promise<OrderSummary[]> {
  const conditions = [
    sql`user_id = ${userId}`,
    sql`account_id = ANY (ARRAY(SELECT account_id FROM account_access WHERE user_id = ${userId}))`,
  ];
  if (group) conditions.push(sql`state_group = ${group}`);
  if (idempotencyKey) conditions.push(sql`idempotency_key = ${idempotencyKey}`);
  if (cursor) conditions.push(sql`id < ${cursor}`);
  const { rows } = await sql<OrderSummary>`
    SELECT ${HEADER_COLUMNS}, (SELECT name FROM stores WHERE id = orders.store_id) AS store_name,
      (SELECT json_build_object('description', description, 'kind', kind, 'category', category, 'qty', qty)
        FROM order_lines WHERE order_id = orders.id AND line_index = 0) AS first_line
    FROM orders WHERE ${sql.join(conditions, sql` AND `)}
    ORDER BY orders.id DESC LIMIT ${limit + 1}
  `.execute(database);
  return rows;
}

/** Returns the open orders of `storeId`, and its latest `finishedLimit` finished ones, last changed first. */
export async function selectQueueOrders(
  database: Database,
  storeId: string,
  finishedLimit: number,
): Promise<QueueOrderRow[]> {
  const { rows } = await sql<QueueOrderRow>`
    SELECT ${QUEUE_COLUMNS} FROM (
      SELECT * FROM orders WHERE store_id = ${storeId} AND state_group = 'active'
      UNION ALL
      (SELECT * FROM orders WHERE store_id = ${storeId} AND state_group <> 'active' AND submitted_at IS NOT NULL
        ORDER BY updated_at DESC LIMIT ${sql.lit(finishedLimit)})
    ) orders ${CUSTOMER_JOINS}
    ORDER BY orders.updated_at DESC, orders.id DESC
  `.execute(database);
  return rows;
}
