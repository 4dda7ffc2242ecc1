import type { StaffMember } from '@coilside/domain/admin';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';

export async function selectStaffMembers(database: Database): Promise<Omit<StaffMember, 'version'>[]> {
  const { rows } = await sql<Omit<StaffMember, 'version'>>`
    SELECT email, users.name, store_id, code AS store_code, stores.name AS store_name, is_revoked
    FROM (
      SELECT email, store_id, false AS is_revoked FROM staff_members
      UNION ALL SELECT email, store_id, true FROM staff_revocations
    ) members JOIN stores ON stores.id = store_id LEFT JOIN users USING (email)
    ORDER BY is_revoked, code, email
  `.execute(database);
  return rows;
}

/** Resolves to undefined when `email` is not staff. */
export async function lockStaffStoreId(
  transaction: DatabaseTransaction,
  email: string,
): Promise<string | undefined> {
  const member = await transaction
    .selectFrom('staffMembers')
    .select('storeId')
    .where('email', '=', email)
    .forUpdate()
    .executeTakeFirst();
  return member?.storeId;
}

export async function upsertStaffMember(database: Database, email: string, storeId: string): Promise<void> {
  await database
    .insertInto('staffMembers')
    .values({ email, storeId })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ storeId }))
    .execute();
}

export async function hasStaffMember(database: Database, storeId: string): Promise<boolean> {
  const query = database.selectFrom('staffMembers').select('email').where('storeId', '=', storeId).limit(1);
  return (await query.executeTakeFirst()) !== undefined;
}

async function moveStaffRow(
  database: Database,
  email: string,
  source: string,
  target: string,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    WITH moved AS (DELETE FROM ${sql.table(source)} WHERE email = ${email} RETURNING email, store_id)
    INSERT INTO ${sql.table(target)} (email, store_id) TABLE moved
    ON CONFLICT (email) DO UPDATE SET store_id = excluded.store_id
  `.execute(database);
  return Boolean(numAffectedRows);
}

/** Turns a staff member into a revocation. Resolves to false when `email` is not staff. */
export function insertStaffRevocation(database: Database, email: string): Promise<boolean> {
  return moveStaffRow(database, email, 'staff_members', 'staff_revocations');
}

/** Makes `email` staff of its former store again. Resolves to false when it is not revoked. */
export function deleteStaffRevocation(database: Database, email: string): Promise<boolean> {
  return moveStaffRow(database, email, 'staff_revocations', 'staff_members');
}
