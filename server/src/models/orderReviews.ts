import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import { HAS_ACCOUNT_ACCESS } from './orderViews';

export interface StockHold {
  id: string;
  storeId: string;
  stockHeldSince: string;
}

/** Returns the open orders that hold stock and have had no reminder after `lastReminderCutoff`. */
export async function selectStockHolds(database: Database, lastReminderCutoff: Date): Promise<StockHold[]> {
  const { rows } = await sql<StockHold>`
    SELECT id, store_id, stock_held_since FROM orders
    WHERE state_group = 'active' AND stock_held_since IS NOT NULL AND (reminded_at > ${lastReminderCutoff}) IS NOT TRUE
    ORDER BY id
  `.execute(database);
  return rows;
}

/** Resolves to false if another process has recorded a reminder after `lastReminderCutoff`. */
export async function recordReminder(
  transaction: DatabaseTransaction,
  orderId: string,
  { now, lastReminderCutoff }: { now: Date; lastReminderCutoff: Date },
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    UPDATE orders SET reminded_at = ${now} WHERE id = ${orderId} AND (reminded_at > ${lastReminderCutoff}) IS NOT TRUE
  `.execute(transaction);
  return numAffectedRows === 1n;
}

/** Returns the open orders whose user has lost or regained account access since the last report. */
export async function selectOrderIdsWithAccessChange(database: Database, userId?: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM orders WHERE state_group = 'active' AND is_revocation_reported = ${HAS_ACCOUNT_ACCESS}
      AND ${userId ? sql`user_id = ${userId}` : sql`true`}
    ORDER BY id
  `.execute(database);
  return rows.map((row) => row.id);
}

/** Resolves to false if another process has stored the same value. */
export async function recordAccessChange(
  transaction: DatabaseTransaction,
  orderId: string,
  isRevoked: boolean,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    UPDATE orders SET is_revocation_reported = ${isRevoked} WHERE id = ${orderId} AND is_revocation_reported <> ${isRevoked}
  `.execute(transaction);
  return numAffectedRows === 1n;
}
