import type { StoreQuery } from '@coilside/domain';
import type { Viewer } from './viewer';

/** Returns the store that a request is about: the one that it names, else the user's default store. */
export function resolveStoreId(viewer: Viewer | null, { storeId }: StoreQuery): string | null {
  return storeId ?? viewer?.user.defaultStoreId ?? null;
}
