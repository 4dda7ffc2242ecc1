import type { ProductAlias } from '@coilside/domain';
import { createNotFoundError } from '../../ApiError';
import { deleteAlias, upsertAlias } from '../../models/aliases';
import { refreshCompressorIndex } from '../../models/compressorIndex';
import type { AdminContext } from './context';

// The next search indexes a single changed product by itself, so these never wait for an import's search lock.

/** Adds an alias to a product, or changes its spelling or type. */
export function saveAlias({ database }: AdminContext, productId: string, alias: ProductAlias): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if (!(await upsertAlias(transaction, productId, alias))) throw createNotFoundError('Product', productId);
    await refreshCompressorIndex(transaction, [productId]);
  });
}

/** Does nothing when the product has no such alias. */
export function removeAlias({ database }: AdminContext, productId: string, alias: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await deleteAlias(transaction, productId, alias);
    await refreshCompressorIndex(transaction, [productId]);
  });
}
