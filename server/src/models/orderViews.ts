import type { Order, OrderListQuery, OrderSummary, QueueOrder, Store } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

const HEADER_COLUMNS = sql`
  orders.id, orders.id AS number, orders.store_id, orders.state, orders.version, orders.po_name, orders.totals,
  orders.eta_minutes, orders.vehicle, orders.on_the_way_at, orders.arrived_at, orders.submitted_at,
  orders.created_at, orders.updated_at`;

const QUEUE_COLUMNS = sql`
  ${HEADER_COLUMNS}, orders.edited_at, users.name AS customer_name, users.phone AS customer_phone,
  users.email AS customer_email, accounts.account_no, accounts.name AS account_name`;

const CUSTOMER_JOINS = sql`
  JOIN users ON users.id = orders.user_id JOIN accounts ON accounts.id = orders.account_id`;

export interface OrderRecord extends Omit<Order, 'overdue'> {
  accountId: string;
  /** Whether the order's user still has access to the order's account. */
  hasAccountAccess: boolean;
}

export async function findOrderRecord(database: Database, orderId: string): Promise<OrderRecord | undefined> {
  const { rows } = await sql<OrderRecord>`
    SELECT ${QUEUE_COLUMNS}, orders.user_id, orders.account_id, orders.note, orders.cancel_reason,
      EXISTS (SELECT FROM account_access WHERE user_id = orders.user_id AND account_id = orders.account_id)
        AS has_account_access,
      (SELECT json_build_object('id', id::text, 'code', code, 'name', name, 'street', street, 'city', city,
          'state', state, 'zip', zip, 'lat', lat, 'lng', lng, 'phone', phone, 'timeZone', time_zone, 'hours', hours,
          'curbsideEnabled', curbside_enabled AND NOT withdrawn)
        FROM stores WHERE id = orders.store_id) AS store,
      (SELECT coalesce(json_agg(json_build_object('productId', product_id::text, 'partNo', part_no,
          'description', description, 'brand', brand, 'kind', kind, 'category', category, 'qty', qty,
          'unitPriceCents', unit_price_cents, 'backorderedQty', backordered_qty, 'shortNote', short_note,
          'compressorModel', compressor_model) ORDER BY line_index), '[]')
        FROM order_lines WHERE order_id = orders.id) AS lines,
      (SELECT coalesce(json_agg(json_build_object('type', type, 'actor', actor, 'details', details,
          'actorName', (SELECT name FROM users WHERE id = actor_user_id),
          'createdAt', to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
          ORDER BY id), '[]')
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
): Promise<Omit<QueueOrder, 'overdue'>[]> {
  const { rows } = await sql<Omit<QueueOrder, 'overdue'>>`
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

/** Also answers for a withdrawn store, whose staff still finish its open orders. */
export function getStoreSchedule(
  database: Database,
  storeId: string,
): Promise<Pick<Store, 'hours' | 'timeZone'>> {
  return database
    .selectFrom('stores')
    .select(['hours', 'timeZone'])
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
}
