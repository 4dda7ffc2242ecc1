import type { Manager } from '@coilside/domain/admin';
import type { Database, DatabaseTransaction } from '../database/connection';

export function selectManagers(database: Database): Promise<Manager[]> {
  return database
    .selectFrom('managers')
    .leftJoin('users', 'users.email', 'managers.email')
    .select(['managers.email', 'name'])
    .orderBy('managers.email')
    .execute();
}

/** Locks every manager and returns their emails, so that two managers cannot remove each other at once. */
export async function lockManagers(transaction: DatabaseTransaction): Promise<string[]> {
  const rows = await transaction
    .selectFrom('managers')
    .select('email')
    .orderBy('email')
    .forUpdate()
    .execute();
  return rows.map(({ email }) => email);
}

/** Resolves to false when `email` is a manager already. */
export async function insertManager(database: Database, email: string): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('managers')
    .values({ email })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Boolean(numInsertedOrUpdatedRows);
}

export async function deleteManager(database: Database, email: string): Promise<void> {
  await database.deleteFrom('managers').where('email', '=', email).execute();
}
