import { compareComponents, type Product, type StoreQuery } from '@coilside/domain';
import { listCompressorSpecs } from '@coilside/domain/lookup';
import { createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import { addInventory, addStoreStock } from '../models/productAvailability';
import { findProduct } from '../models/products';
import type { Viewer } from './viewer';
import { resolveStoreId } from './viewerStore';

export async function getProduct(
  { database }: ServerContext,
  viewer: Viewer | null,
  productId: string,
  query: StoreQuery,
): Promise<Product> {
  const row = await findProduct(database, productId);
  if (!row) throw createNotFoundError('Product', productId);
  const storeId = resolveStoreId(viewer, query);
  const [{ compressor, ...product } = row] = await addInventory(database, viewer, [row], { storeId });
  return {
    ...product,
    specs: { ...(compressor && listCompressorSpecs(compressor)), ...product.specs },
    components: await addStoreStock(
      database,
      viewer,
      product.components.toSorted(compareComponents),
      storeId,
    ),
  };
}
