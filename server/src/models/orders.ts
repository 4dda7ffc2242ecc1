import { calculateOrderTotals, getOrderGroup, type OrderHeader, type OrderLine } from '@coilside/domain';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import type { Tables } from './tables';

type DerivedColumn = 'stateGroup' | 'totals' | 'version';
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
      compressor_model, qty, unit_price_cents, backordered_qty, short_note)
    SELECT ${orderId}, line.* FROM json_to_recordset(${JSON.stringify(rows)}) AS line (
      "lineIndex" integer, "productId" bigint, "partNo" text, description text, brand text, kind text, category text,
      "compressorModel" text, qty integer, "unitPriceCents" integer, "backorderedQty" integer, "shortNote" text)
  `.execute(transaction);
}

export async function insertOrder(
  transaction: DatabaseTransaction,
  { lines, ...values }: NewOrder,
): Promise<string> {
  const totals = JSON.stringify(calculateOrderTotals(lines));
  const { id } = await transaction
    .insertInto('orders')
    .values({ ...values, totals, stateGroup: getOrderGroup(values.state) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await insertOrderLines(transaction, id, lines);
  return id;
}

/** Writes the defined fields and increments the version. `lines` replaces all lines. */
export async function updateOrder(
  transaction: DatabaseTransaction,
  orderId: string,
  { lines, ...values }: OrderUpdate,
): Promise<void> {
  await transaction
    .updateTable('orders')
    .set({
      ...values,
      stateGroup: values.state && getOrderGroup(values.state),
      totals: lines && JSON.stringify(calculateOrderTotals(lines)),
      version: sql`version + 1`,
    })
    .where('id', '=', orderId)
    .execute();
  if (!lines) return;
  await transaction.deleteFrom('orderLines').where('orderId', '=', orderId).execute();
  await insertOrderLines(transaction, orderId, lines);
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
export function lockUnfinishedOrders(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<Pick<OrderHeader, 'id' | 'number' | 'state' | 'storeId'>[]> {
  return transaction
    .selectFrom('orders')
    .select(['id', 'id as number', 'state', 'storeId'])
    .where('userId', '=', userId)
    .where('stateGroup', 'in', ['draft', 'active'])
    .orderBy('id')
    .forUpdate()
    .execute();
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
