import type { User } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';

export interface SessionUser extends User {
  /** Null unless `accountStatus` is `approved`. */
  accountId: string | null;
  lastUsedAt: string;
}

/** Derives role and account status from the current rows, so that a revocation applies to the next request. */
export async function findSessionUser(
  database: Database,
  tokenHash: Buffer,
): Promise<SessionUser | undefined> {
  const { rows } = await sql<SessionUser>`
    SELECT users.id, users.email, users.name, users.phone, users.default_store_id, users.units,
      users.default_refrigerant, users.notify_promos, users.promos_asked,
      users.created_at, sessions.push_token, sessions.last_used_at,
      staff_members.store_id AS staff_store_id,
      CASE WHEN staff_members.store_id IS NULL THEN 'tech' ELSE 'staff' END AS role,
      (SELECT true FROM managers WHERE email = users.email) IS NOT NULL AS is_manager,
      accounts.id AS account_id, accounts.name AS account_name,
      coalesce(accounts.account_no, pending.account_no) AS customer_account_no,
      CASE WHEN accounts.id IS NOT NULL THEN pending.account_no END AS pending_account_no,
      CASE WHEN accounts.id IS NOT NULL THEN 'approved' WHEN pending.id IS NOT NULL THEN 'pending' ELSE 'none' END
        AS account_status
    FROM sessions
    JOIN users ON users.id = sessions.user_id
    LEFT JOIN staff_members ON staff_members.email = users.email
    LEFT JOIN accounts ON accounts.account_no = users.customer_account_no
      AND (SELECT true FROM account_access WHERE user_id = users.id AND account_id = accounts.id)
    LEFT JOIN account_requests pending ON pending.user_id = users.id AND pending.status = 'pending'
      -- An import may have made the user a contact of the requested account.
      AND (SELECT true FROM account_access JOIN accounts requested ON requested.id = account_id
        WHERE user_id = pending.user_id AND requested.account_no = pending.account_no) IS NULL
    WHERE sessions.token_hash = ${tokenHash}
  `.execute(database);
  return rows[0];
}

export async function insertSession(
  database: Database,
  tokenHash: Buffer,
  userId: string,
  now: Date,
): Promise<void> {
  await database.insertInto('sessions').values({ tokenHash, userId, lastUsedAt: now }).execute();
}

export async function updateSessionLastUsed(database: Database, tokenHash: Buffer, now: Date): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastUsedAt: now })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

/** Moves `pushToken` to this session: a device token belongs to the user who last signed in with it. */
export async function assignPushToken(
  transaction: DatabaseTransaction,
  tokenHash: Buffer,
  pushToken: string | null,
): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${`push_token:${pushToken}`}, 0))`.execute(
    transaction,
  );
  await transaction
    .updateTable('sessions')
    .set({ pushToken: null })
    .where('pushToken', '=', pushToken)
    .execute();
  await transaction.updateTable('sessions').set({ pushToken }).where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSession(database: Database, tokenHash: Buffer): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSessionsIdleSince(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('sessions').where('lastUsedAt', '<', cutoff.toISOString()).execute();
}
