import { type List, listUpcomingClosures, type Store } from '@coilside/domain';
import type { ServerContext } from '../context';
import { selectStores } from '../models/stores';

export async function listStores({ database, clock }: ServerContext): Promise<List<Store>> {
  const stores = await selectStores(database);
  const now = clock.getTime();
  return { items: stores.map((store) => ({ ...store, closures: listUpcomingClosures(store, now) })) };
}
