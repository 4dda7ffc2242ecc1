import type { ProductAlias } from '@coilside/domain';
import type { Database } from '../../database/connection';
import { deleteAlias, upsertAlias } from '../../models/aliases';
import { refreshCompressorIndex } from '../../models/compressorIndex';
import { runAuditedChange } from './audit';
import { getCatalogProduct } from './catalog';
import type { AdminContext } from './context';

// The next search indexes a single changed product by itself, so these never wait for an import's search lock.

/** `change` resolves to whether it changed anything. */
async function changeAliases(
  context: AdminContext,
  productId: string,
  change: (database: Database) => Promise<boolean>,
  summaryStart: string,
): Promise<void> {
  const { partNo } = await getCatalogProduct(context, productId);
  await runAuditedChange(
    context,
    async (transaction) => {
      const isChanged = await change(transaction);
      if (isChanged) await refreshCompressorIndex(transaction, [productId]);
      return isChanged;
    },
    (isChanged) => (isChanged ? `${summaryStart} ${partNo}` : null),
  );
}

/** Adds an alias to a product, or changes its spelling or type. */
export function saveAlias(context: AdminContext, productId: string, alias: ProductAlias): Promise<void> {
  return changeAliases(
    context,
    productId,
    (database) => upsertAlias(database, productId, alias),
    `Added alias ${alias.alias} to`,
  );
}

/** Does nothing when the product has no such alias. */
export function removeAlias(context: AdminContext, productId: string, alias: string): Promise<void> {
  return changeAliases(
    context,
    productId,
    (database) => deleteAlias(database, productId, alias),
    `Removed alias ${alias} from`,
  );
}
