import {
  getPromotionAudience,
  isPromotionVisible,
  type List,
  type Promotion,
  type PromotionProductsQuery,
  type StockedProduct,
  type StoreQuery,
} from '@coilside/domain';
import { createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import { selectStockedProducts } from '../models/productAvailability';
import { selectCurrentPromotions, selectPromotionProductIds } from '../models/promotions';
import { selectStores } from '../models/stores';
import { createPage } from './pagination';
import type { Viewer } from './viewer';
import { resolveStoreId } from './viewerStore';

export async function listPromotions(
  { database, clock }: ServerContext,
  viewer: Viewer | null,
  query: StoreQuery,
): Promise<List<Promotion>> {
  const now = clock.getTime();
  const [stores, promotions] = await Promise.all([
    selectStores(database),
    selectCurrentPromotions(database, now),
  ]);
  const audience = getPromotionAudience(stores, resolveStoreId(viewer, query));
  return { items: promotions.filter((promotion) => isPromotionVisible(promotion, audience, now)) };
}

/** A promotion that the viewer's list would not show is 404. */
export async function getPromotion(
  context: ServerContext,
  viewer: Viewer | null,
  promotionId: string,
  query: StoreQuery,
): Promise<Promotion> {
  const { items } = await listPromotions(context, viewer, query);
  const promotion = items.find(({ id }) => id === promotionId);
  if (!promotion) throw createNotFoundError('Promotion', promotionId);
  return promotion;
}

export async function listPromotionProducts(
  context: ServerContext,
  viewer: Viewer | null,
  promotionId: string,
  query: PromotionProductsQuery,
): Promise<List<StockedProduct>> {
  const { database } = context;
  await getPromotion(context, viewer, promotionId, query);
  const productIds = await selectPromotionProductIds(database, promotionId, query);
  const products = await selectStockedProducts(database, viewer, productIds, resolveStoreId(viewer, query));
  return createPage(products, query.limit);
}
