import {
  calculateOrderTotals,
  getOrderGroup,
  getReservedQty,
  listPickedLines,
  summarizeFulfillment,
  type OrderHeader,
  type OrderLine,
  type OrderState,
} from '@coilside/domain';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import { refreshOrderSearchText } from './orderSearch';
import { ORDER_NUMBER } from './orderViews';
import type { Tables } from './tables';

type DerivedColumn =
  'stateGroup' | 'totals' | 'fulfillment' | 'version' | 'stockHeldSince' | 'backorderFilledAt';
type NewOrder = Omit<Insertable<Tables['orders']>, DerivedColumn> & { lines: OrderLine[] };
export type OrderUpdate = Omit<Updateable<Tables['orders']>, DerivedColumn> & { lines?: OrderLine[] };

/** Passes `lines` as one parameter, so that one prepared statement serves every line count. */
async function insertOrderLines(
  transaction: DatabaseTransaction,
  orderId: string,
  lines: OrderLine[],
): Promise<void> {
  const rows = lines.map((line, lineIndex) => ({ ...line, lineIndex }));
  await sql`
    INSERT INTO order_lines (order_id, line_index, product_id, part_no, description, brand, kind, category,
      compressor_model, qty, unit_price_cents, backordered_qty, short_note, short_qty, picked_qty, expected_date,
      ordered_at, substitute, replaces_part_no, lookup, warranty_serial)
    SELECT ${orderId}, line.* FROM json_to_recordset(${JSON.stringify(rows)}) AS line (
      "lineIndex" integer, "productId" bigint, "partNo" text, description text, brand text, kind text, category text,
      "compressorModel" text, qty integer, "unitPriceCents" integer, "backorderedQty" integer, "shortNote" text,
      "shortQty" integer, "pickedQty" integer, "expectedDate" date, "orderedAt" timestamptz, substitute jsonb,
      "replacesPartNo" text, lookup jsonb, "warrantySerial" text)
  `.execute(transaction);
}

function summarizeLines(lines: OrderLine[], state?: OrderState): { totals: string; fulfillment: string } {
  return {
    totals: JSON.stringify(calculateOrderTotals(state === 'picked_up' ? listPickedLines(lines) : lines)),
    fulfillment: JSON.stringify(summarizeFulfillment(lines)),
  };
}

/** The lines of a draft have no `orderedAt`, and reserve nothing. */
function hasReservedStock(lines: OrderLine[]): boolean {
  return lines.some((line) => line.orderedAt && (getReservedQty(line) > 0 || line.substitute));
}

export async function insertOrder(
  transaction: DatabaseTransaction,
  { lines, ...values }: NewOrder,
): Promise<string> {
  const { id } = await transaction
    .insertInto('orders')
    .values({
      ...values,
      ...summarizeLines(lines),
      stateGroup: getOrderGroup(values.state),
      stockHeldSince: hasReservedStock(lines) ? values.createdAt : null,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await insertOrderLines(transaction, id, lines);
  await refreshOrderSearchText(transaction, id);
  return id;
}

/** Writes the defined fields and increments the version. `lines` replaces all lines. */
export async function updateOrder(
  transaction: DatabaseTransaction,
  orderId: string,
  { lines, ...values }: OrderUpdate,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('orders')
    .set({
      updatedAt: now,
      ...values,
      ...(lines && {
        ...summarizeLines(lines, values.state),
        stockHeldSince: hasReservedStock(lines) ? sql`coalesce(stock_held_since, ${now})` : null,
        // SQL reads `fulfillment` as it was before this update. So each change to an order with a backorder writes
        // `now`, and the last one to do so is the change that fills it.
        backorderFilledAt: sql`
          CASE WHEN (fulfillment->>'backorderedQty')::integer > 0 THEN ${now} ELSE backorder_filled_at END`,
      }),
      stateGroup: values.state && getOrderGroup(values.state),
      version: sql`version + 1`,
    })
    .where('id', '=', orderId)
    .execute();
  if (lines) {
    await transaction.deleteFrom('orderLines').where('orderId', '=', orderId).execute();
    await insertOrderLines(transaction, orderId, lines);
  }
  if (lines || values.poName !== undefined || values.erpNumber !== undefined) {
    await refreshOrderSearchText(transaction, orderId);
  }
}

/** Leaves a stored number, and the version: the webhook's answer must not make a user's next edit stale. */
export async function setMissingErpNumber(
  transaction: DatabaseTransaction,
  orderId: string,
  erpNumber: string,
): Promise<void> {
  const query = transaction.updateTable('orders').set({ erpNumber }).where('id', '=', orderId);
  const { numUpdatedRows } = await query.where('erpNumber', 'is', null).executeTakeFirst();
  if (numUpdatedRows > 0) await refreshOrderSearchText(transaction, orderId);
}

export async function insertOrderEvent(
  transaction: DatabaseTransaction,
  event: Insertable<Tables['orderEvents']>,
): Promise<void> {
  await transaction.insertInto('orderEvents').values(event).execute();
}

export async function lockOrder(transaction: DatabaseTransaction, orderId: string): Promise<void> {
  await transaction.selectFrom('orders').select('id').where('id', '=', orderId).forUpdate().execute();
}

/** Locks and returns the drafts and open orders of `userId`. */
export async function lockUnfinishedOrders(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<Pick<OrderHeader, 'id' | 'number' | 'state' | 'storeId'>[]> {
  const query = transaction
    .selectFrom('orders')
    .select(['id', ORDER_NUMBER.as('number'), 'state', 'storeId'])
    .where('userId', '=', userId)
    .where('stateGroup', 'in', ['draft', 'active'])
    .orderBy('id')
    .forUpdate();
  // If the first statement waits for a pickup, only the second sees the remainder order that it created.
  await query.execute();
  return query.execute();
}

export function findIdempotencyRecord(
  database: Database,
  userId: string,
  idempotencyKey: string,
): Promise<{ orderId: string; requestHash: string | null } | undefined> {
  return database
    .selectFrom('orders')
    .select(['id as orderId', 'requestHash'])
    .where('userId', '=', userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
}
