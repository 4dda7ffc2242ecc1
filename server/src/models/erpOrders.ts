import type { Order, OrderLine } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import { buildIsoTimestamp } from './isoTimestamp';
import { buildOrderLink, ORDER_NUMBER } from './orderViews';

type LineField =
  'partNo' | 'description' | 'backorderedQty' | 'unitPriceCents' | 'replacesPartNo' | 'warrantySerial';
type OrderField =
  'id' | 'number' | 'version' | 'state' | 'erpNumber' | 'accountNo' | 'accountName' | 'poName';

export interface ErpLine extends Pick<OrderLine, LineField> {
  /** `orderedQty` until pickup and `pickedQty` after it, so an order and its remainder count no unit twice. */
  qty: number;
  orderedQty: number;
  pickedQty: number;
}

/** An order as the webhook, the exports and the pickup records hold it. It names no person. */
export interface ErpOrder extends Pick<Order, OrderField | 'previousOrder' | 'submittedAt' | 'updatedAt'> {
  storeCode: string;
  pickedUpAt: string | null;
  lines: ErpLine[];
}

/** The `ErpOrder` of the row `orders`. */
const ERP_ORDER = sql`(
  SELECT json_build_object('id', orders.id::text, 'number', ${ORDER_NUMBER}, 'version', version,
    'state', orders.state, 'erpNumber', erp_number, 'accountNo', account_no, 'accountName', accounts.name,
    'storeCode', stores.code, 'poName', po_name, 'previousOrder', ${buildOrderLink('previous_order_id')},
    'submittedAt', ${buildIsoTimestamp('submitted_at')}, 'pickedUpAt', ${buildIsoTimestamp('picked_up_at')},
    'updatedAt', ${buildIsoTimestamp('orders.updated_at')},
    'lines', ARRAY(
      SELECT json_build_object('partNo', part_no, 'description', description,
        'qty', CASE WHEN orders.state = 'picked_up' THEN picked_qty ELSE qty END, 'orderedQty', qty,
        'pickedQty', CASE WHEN orders.state = 'cancelled' THEN 0 ELSE coalesce(picked_qty, qty - backordered_qty) END,
        'backorderedQty', backordered_qty, 'unitPriceCents', unit_price_cents,
        'replacesPartNo', replaces_part_no, 'warrantySerial', warranty_serial)
      FROM order_lines WHERE order_id = orders.id ORDER BY line_index))
  FROM accounts, stores WHERE accounts.id = orders.account_id AND stores.id = orders.store_id)`;

export async function findErpOrder(database: Database, orderId: string): Promise<ErpOrder | undefined> {
  const query = sql<{
    erpOrder: ErpOrder;
  }>`SELECT ${ERP_ORDER} AS erp_order FROM orders WHERE id = ${orderId}`;
  return (await query.execute(database)).rows[0]?.erpOrder;
}

export interface ErpOrderFilter {
  /** `orders` selects every submitted order by its last change, `pickups` the picked-up ones by their pickup. */
  kind: 'orders' | 'pickups';
  since?: Date;
}

/** Returns the next `limit` matches by id, the pickup records of deleted users included. */
export async function selectErpOrders(
  database: Database,
  { kind, since }: ErpOrderFilter,
  { afterId, limit }: { afterId: string; limit: number },
): Promise<ErpOrder[]> {
  const startTime = since ?? '-infinity';
  const { rows } = await sql<{ erpOrder: ErpOrder }>`
    (SELECT id, ${ERP_ORDER} AS erp_order FROM orders
      WHERE id > ${afterId} AND submitted_at IS NOT NULL
        AND ${sql.ref(kind === 'pickups' ? 'picked_up_at' : 'updated_at')} >= ${startTime}
      ORDER BY id LIMIT ${limit})
    UNION ALL
    SELECT order_id, erp_order FROM pickup_records WHERE order_id > ${afterId} AND picked_up_at >= ${startTime}
    ORDER BY id LIMIT ${limit}
  `.execute(database);
  return rows.map((row) => row.erpOrder);
}

/** Keeps what was handed over to `userId`, whose orders are about to be deleted. */
export async function insertPickupRecords(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await sql`
    INSERT INTO pickup_records (order_id, picked_up_at, erp_order)
    SELECT id, picked_up_at, ${ERP_ORDER} FROM orders WHERE user_id = ${userId} AND state = 'picked_up'
  `.execute(transaction);
}
