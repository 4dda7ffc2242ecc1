import type { List, Store } from '@coilside/domain';
import type { ServerContext } from '../context';
import { selectStores } from '../models/stores';

export async function listStores({ database }: ServerContext): Promise<List<Store>> {
  return { items: await selectStores(database) };
}
