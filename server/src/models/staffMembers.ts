import { sql } from 'kysely';
import type { Database } from '../database/connection';

export interface StaffMember {
  email: string;
  storeCode: string;
  storeName: string;
}

export function selectStaffMembers(database: Database): Promise<StaffMember[]> {
  return database
    .selectFrom('staffMembers')
    .innerJoin('stores', 'stores.id', 'staffMembers.storeId')
    .select(['email', 'code as storeCode', 'name as storeName'])
    .orderBy('code')
    .orderBy('email')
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
