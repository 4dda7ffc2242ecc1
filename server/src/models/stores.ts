import type { Store } from '@coilside/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from './tables';

function buildStoreQuery(database: Database): SelectQueryBuilder<Tables, 'stores', Store> {
  return database
    .selectFrom('stores')
    .select(['id', 'code', 'name', 'street', 'city', 'state', 'zip', 'lat', 'lng'])
    .select(['phone', 'timeZone', 'hours', 'curbsideEnabled'])
    .where('withdrawn', '=', false);
}

export function selectStores(database: Database): Promise<Store[]> {
  return buildStoreQuery(database).orderBy('name').execute();
}

/** Resolves to undefined for an unknown or withdrawn store. */
export function findStore(database: Database, storeId: string): Promise<Store | undefined> {
  return buildStoreQuery(database).where('id', '=', storeId).executeTakeFirst();
}
