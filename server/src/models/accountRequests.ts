import type { AccountRequest } from '@coilside/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';

/**
 * Resolves to false when the same request is already pending or approved. The approval for a closed account gives no
 * access, so it becomes a pending request again, which staff can answer.
 */
export async function insertAccountRequest(
  database: Database,
  userId: string,
  accountNo: string,
  now: Date,
): Promise<boolean> {
  const row = await database
    .insertInto('accountRequests')
    .values({ userId, accountNo, status: 'pending', createdAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'accountNo'])
        .doUpdateSet({ status: 'pending', createdAt: now })
        .where('accountRequests.status', '=', 'approved')
        .where(sql<boolean>`(SELECT closed FROM accounts WHERE account_no = ${accountNo})`),
    )
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteOtherPendingRequests(
  database: Database,
  userId: string,
  accountNo: string,
): Promise<void> {
  await database
    .deleteFrom('accountRequests')
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .where('accountNo', '<>', accountNo)
    .execute();
}

/** A request goes to the staff of the user's default store, or to all staff when that is unset or has none. */
function buildApproverCondition(
  staffStoreId: RawBuilder<unknown>,
  defaultStoreId: RawBuilder<unknown>,
): RawBuilder<boolean> {
  return sql`(${staffStoreId} = ${defaultStoreId}
    OR NOT EXISTS (SELECT FROM staff_members WHERE store_id = ${defaultStoreId}))`;
}

/** Returns the staff users who decide the request of a user with `defaultStoreId`. */
export async function selectApproverIds(
  database: Database,
  defaultStoreId: string | null,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT users.id FROM staff_members JOIN users USING (email)
    WHERE ${buildApproverCondition(sql`store_id`, sql`${defaultStoreId}`)}
  `.execute(database);
  return rows.map((row) => row.id);
}

export interface Approver {
  id: string;
  /** Null for a manager, who decides the requests of every store. */
  staffStoreId: string | null;
}

/** Returns the requests that `approver` may decide, oldest first. Nobody decides their own. */
export async function selectPendingRequests(
  database: Database,
  approver: Approver,
): Promise<AccountRequest[]> {
  const storeCondition =
    approver.staffStoreId === null
      ? sql`true`
      : buildApproverCondition(sql`${approver.staffStoreId}`, sql`users.default_store_id`);
  const { rows } = await sql<AccountRequest>`
    SELECT requests.id, requests.user_id, users.email, users.name, users.phone, account_no,
      accounts.name AS account_name, requests.created_at,
      EXISTS (SELECT FROM account_revocations WHERE email = users.email AND account_id = accounts.id) AS was_revoked
    FROM account_requests requests
    JOIN users ON users.id = requests.user_id
    LEFT JOIN (SELECT * FROM accounts WHERE NOT closed) accounts USING (account_no)
    WHERE status = 'pending' AND requests.user_id <> ${approver.id}
      AND ${storeCondition}
      AND NOT EXISTS (SELECT FROM account_access WHERE user_id = users.id AND account_id = accounts.id)
    ORDER BY requests.id
  `.execute(database);
  return rows;
}

/** Resolves to false when the request is no longer pending. */
export async function approvePendingRequest(database: Database, requestId: string): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('accountRequests')
    .set({ status: 'approved' })
    .where('id', '=', requestId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Resolves to false when the request is no longer pending. */
export async function deletePendingRequest(database: Database, requestId: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('accountRequests')
    .where('id', '=', requestId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function deleteAccountRequests(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('accountRequests').where('userId', '=', userId).execute();
}
