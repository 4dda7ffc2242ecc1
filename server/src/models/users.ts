import type { Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import type { Tables } from './tables';

/** Returns the id of the user with `email`, and creates that user when there is none. */
export async function upsertUser(database: Database, email: string, now: Date): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await database.updateTable('users').set(changes).where('id', '=', userId).execute();
}

/** Returns the staff of `storeId` who have signed in at least once. */
export async function selectStaffUserIds(database: Database, storeId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('staffMembers')
    .innerJoin('users', 'users.email', 'staffMembers.email')
    .select('users.id')
    .where('storeId', '=', storeId)
    .execute();
  return rows.map((row) => row.id);
}

/** Locks the user's row without blocking foreign key checks. Resolves to false when the user was deleted. */
export async function lockUser(transaction: DatabaseTransaction, userId: string): Promise<boolean> {
  const query = transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate();
  return (await query.executeTakeFirst()) !== undefined;
}

/** Cascades to the user's sessions, orders and notifications. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
