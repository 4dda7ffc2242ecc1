import type { Store, StoreClosure, StoreSchedule } from '@coilside/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from './tables';

/** The closures of the enclosing query's `stores` row. Its own row for a date overrides the row for all stores. */
export const STORE_CLOSURES = sql<StoreClosure[]>`(
  SELECT coalesce(json_agg(closure), '[]') FROM (
    SELECT DISTINCT ON (date) date, name, hours FROM store_closures
    WHERE store_id = stores.id OR store_id IS NULL ORDER BY date, store_id NULLS LAST
  ) closure)`;

function buildStoreQuery(database: Database): SelectQueryBuilder<Tables, 'stores', Store> {
  return database
    .selectFrom('stores')
    .select(['id', 'code', 'name', 'street', 'city', 'state', 'zip', 'lat', 'lng'])
    .select(['phone', 'timeZone', 'hours', 'curbsideEnabled', 'afterHoursPhone', 'pickupNote', 'elevationFt'])
    .select(STORE_CLOSURES.as('closures'))
    .where('withdrawn', '=', false);
}

export function selectStores(database: Database): Promise<Store[]> {
  return buildStoreQuery(database).orderBy('name').execute();
}

/** Resolves to undefined for an unknown or withdrawn store. */
export function findStore(database: Database, storeId: string): Promise<Store | undefined> {
  return buildStoreQuery(database).where('id', '=', storeId).executeTakeFirst();
}

/** Also answers for a withdrawn store, whose staff still finish its open orders. */
export function getStoreSchedule(database: Database, storeId: string): Promise<StoreSchedule> {
  return database
    .selectFrom('stores')
    .select(['hours', 'timeZone', STORE_CLOSURES.as('closures')])
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
}
