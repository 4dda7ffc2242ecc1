import {
  createListSchema,
  getPromotionAudience,
  isPromotionVisible,
  type Promotion,
  promotionSchema,
  type StockedProduct,
  stockedProductSchema,
} from '@coilside/domain';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { usePreferencesStore } from '../state/preferences';
import { useStoresQuery } from './stores';
import { encodePath } from './urls';
import { useApiInfiniteQuery, useApiQuery } from './useApiQuery';

const promotionListSchema = createListSchema(promotionSchema);
const productListSchema = createListSchema(stockedProductSchema);

/** Lists the default store's promotions, newest first. A cached one that has expired at `now` is omitted. */
export function usePromotionsQuery(now: Date): UseQueryResult<Promotion[]> {
  const storeId = usePreferencesStore((state) => state.defaultStoreId);
  const stores = useStoresQuery().data;
  const audience = stores
    ? getPromotionAudience(stores, storeId)
    : { storeId, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
  return useApiQuery({
    queryKey: ['promotions', storeId],
    path: '/promotions',
    params: { storeId },
    schema: promotionListSchema,
    select: ({ items }) => items.filter((promotion) => isPromotionVisible(promotion, audience, now)),
    meta: { isShared: true },
  });
}

/** Lists a promotion's products with their price and stock at the default store. */
export function usePromotionProductsQuery(promotionId: string): UseInfiniteQueryResult<StockedProduct[]> {
  const storeId = usePreferencesStore((state) => state.defaultStoreId);
  return useApiInfiniteQuery({
    queryKey: ['promotionProducts', promotionId, storeId],
    path: encodePath`/promotions/${promotionId}/products`,
    params: { storeId },
    schema: productListSchema,
  });
}
