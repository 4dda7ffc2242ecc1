import {
  createListSchema,
  getPromotionAudience,
  isPromotionVisible,
  type Promotion,
  promotionSchema,
} from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { usePreferencesStore } from '../state/preferences';
import { useStoresQuery } from './stores';
import { useApiQuery } from './useApiQuery';

const promotionListSchema = createListSchema(promotionSchema);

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
