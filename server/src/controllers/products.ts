import { compareComponents, type Product, type StoreQuery } from '@coilside/domain';
import { listCompressorSpecs } from '@coilside/domain/lookup';
import { createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import { findProduct } from '../models/products';
import type { Viewer } from './viewer';
import { resolveStoreId } from './viewerStore';

export async function getProduct(
  { database }: ServerContext,
  viewer: Viewer | null,
  productId: string,
  query: StoreQuery,
): Promise<Product> {
  const row = await findProduct(database, viewer, productId, resolveStoreId(viewer, query));
  if (!row) throw createNotFoundError('Product', productId);
  const { compressor, ...product } = row;
  return {
    ...product,
    specs: { ...(compressor && listCompressorSpecs(compressor)), ...product.specs },
    components: product.components.toSorted(compareComponents),
  };
}
