import type { AvailabilityQuery, List, ProductAvailability, StockLevel } from '@coilside/domain';
import { createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import { selectProductAvailability } from '../models/productAvailability';
import type { Viewer } from './viewer';

export async function listInventory(
  { database }: ServerContext,
  viewer: Viewer,
  productId: string,
): Promise<List<StockLevel>> {
  const [product] = await selectProductAvailability(database, viewer, [productId]);
  if (!product) throw createNotFoundError('Product', productId);
  return { items: product.inventory ?? [] };
}

export async function listAvailability(
  { database }: ServerContext,
  viewer: Viewer,
  { productIds, storeId }: AvailabilityQuery,
): Promise<List<ProductAvailability>> {
  return { items: await selectProductAvailability(database, viewer, productIds, { storeId }) };
}
