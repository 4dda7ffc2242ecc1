import type { Database } from '@coilside/server/src/database/connection';

export async function findStoreId(database: Database, storeCode: string): Promise<string> {
  const query = database.selectFrom('stores').select('id').where('code', '=', storeCode);
  return (await query.executeTakeFirstOrThrow(() => new Error(`No store has storeCode ${storeCode}`))).id;
}

export async function findProductId(database: Database, partNo: string): Promise<string> {
  const query = database.selectFrom('products').select('id').where('partNo', '=', partNo);
  return (await query.executeTakeFirstOrThrow(() => new Error(`No product has partNo ${partNo}`))).id;
}
