import type { ManagedClosure, NewClosure, StoreDetail, StoreEdit } from '@coilside/domain/admin';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import type { Tables } from './tables';

export type StoreRow = Omit<StoreDetail, 'version'>;
export type ClosureRow = Omit<ManagedClosure, 'version'>;

function buildStoreQuery(database: Database, id: string): SelectQueryBuilder<Tables, 'stores', StoreRow> {
  return database
    .selectFrom('stores')
    .select(['id', 'code', 'name', 'street', 'city', 'state', 'zip', 'lat', 'lng', 'timeZone'])
    .select(['phone', 'afterHoursPhone', 'curbsideEnabled', 'pickupNote', 'elevationFt', 'hours'])
    .where('id', '=', id)
    .where('withdrawn', '=', false);
}

export function findStoreDetail(database: Database, id: string): Promise<StoreRow | undefined> {
  return buildStoreQuery(database, id).executeTakeFirst();
}

/** The lock does not hold up new orders, whose foreign key needs only the store's id. */
export function lockStoreDetail(transaction: DatabaseTransaction, id: string): Promise<StoreRow | undefined> {
  return buildStoreQuery(transaction, id).forNoKeyUpdate().executeTakeFirst();
}

export async function updateStore(
  database: Database,
  id: string,
  values: Omit<StoreEdit, 'version'>,
): Promise<void> {
  const hours = JSON.stringify(values.hours.toSorted((left, right) => left.day - right.day));
  await database
    .updateTable('stores')
    .set({ ...values, hours })
    .where('id', '=', id)
    .execute();
}

function buildClosureQuery(database: Database): SelectQueryBuilder<Tables, 'storeClosures', ClosureRow> {
  return database
    .selectFrom('storeClosures')
    .select(['id', 'date', 'storeId', 'name', 'hours'])
    .select(sql<string | null>`(SELECT name FROM stores WHERE id = store_id)`.as('storeName'));
}

export function selectClosuresFrom(database: Database, firstDate: string): Promise<ClosureRow[]> {
  return buildClosureQuery(database)
    .where('date', '>=', firstDate)
    .orderBy('date')
    .orderBy(sql`store_name NULLS FIRST`)
    .execute();
}

export function findClosureById(database: Database, id: string): Promise<ClosureRow | undefined> {
  return buildClosureQuery(database).where('id', '=', id).executeTakeFirst();
}

export function findClosureByKey(
  database: Database,
  { date, storeId }: NewClosure,
): Promise<ClosureRow | undefined> {
  return buildClosureQuery(database)
    .where('date', '=', date)
    .where('storeId', 'is not distinct from', storeId)
    .executeTakeFirst();
}

/** Blocks other writers, so that a free date stays free until the commit. Readers are not blocked. */
export async function lockClosures(transaction: DatabaseTransaction): Promise<void> {
  await sql`LOCK store_closures IN SHARE ROW EXCLUSIVE MODE`.execute(transaction);
}

/** Returns the new closure's id. */
export async function insertClosure(database: Database, values: NewClosure): Promise<string> {
  const { id } = await database
    .insertInto('storeClosures')
    .values({ ...values, hours: values.hours && JSON.stringify(values.hours) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateClosure(database: Database, id: string, values: NewClosure): Promise<void> {
  await database
    .updateTable('storeClosures')
    .set({ ...values, hours: values.hours && JSON.stringify(values.hours) })
    .where('id', '=', id)
    .execute();
}

export async function deleteClosure(database: Database, id: string): Promise<void> {
  await database.deleteFrom('storeClosures').where('id', '=', id).execute();
}
