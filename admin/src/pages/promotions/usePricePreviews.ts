import {
  type AccountSummary,
  type PricePreview,
  pricePreviewSchema,
  type PromotionEdit,
  promotionEditSchema,
} from '@coilside/domain/admin';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useApiList } from '../../lib/queries';

export interface Pricing {
  /** Null starts from list prices. */
  account: AccountSummary | null;
  promotionId: string | undefined;
}

/** Has the server price `productIds` with the unsaved values of the surrounding Form, at the first of its stores. */
export function usePricePreviews(
  productIds: string[],
  { account, promotionId }: Pricing,
): UseInfiniteQueryResult<PricePreview[]> {
  const [discountPercent, validFrom, storeIds] = useWatch<
    PromotionEdit,
    ['discountPercent', 'validFrom', 'storeIds']
  >({ name: ['discountPercent', 'validFrom', 'storeIds'] });
  const { shape } = promotionEditSchema;
  const params = {
    productIds: productIds.join(),
    discountPercent: shape.discountPercent.safeParse(discountPercent).data ?? undefined,
    validFrom: shape.validFrom.safeParse(validFrom).data,
    storeId: storeIds[0],
    accountId: account?.id,
    promotionId,
  };
  return useApiList('/admin/price-previews', pricePreviewSchema, params, { enabled: productIds.length > 0 });
}
