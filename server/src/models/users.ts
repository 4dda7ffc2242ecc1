import type { Updateable } from 'kysely';
import type { Database } from '../database/connection';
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
  await database.updateTable('users').set(changes).where('id', '=', userId).execute();
}

/** Returns the staff of `storeId` who have signed in at least once, or of every store when it is null. */
export async function selectStaffUserIds(database: Database, storeId: string | null): Promise<string[]> {
  const query = database
    .selectFrom('staffMembers')
    .innerJoin('users', 'users.email', 'staffMembers.email')
    .select('users.id');
  const rows = await (storeId ? query.where('storeId', '=', storeId) : query).execute();
  return rows.map((row) => row.id);
}
