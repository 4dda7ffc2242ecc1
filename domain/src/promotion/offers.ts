import type { Offer, ProductAvailability } from '../schemas';

export type StorePrices = Pick<ProductAvailability, 'priceCents' | 'offer' | 'offers'>;

/** Returns `product` with the `priceCents` and `offer` that the server calculated for `storeId`. */
export function selectStorePrice<Product extends StorePrices>(
  product: Product,
  storeId: string | undefined,
): Product {
  const regularPriceCents = product.offers?.[0]?.regularPriceCents;
  if (regularPriceCents === undefined || storeId === undefined) return product;
  const offer =
    product.offers?.find(({ storeIds }) => storeIds.length === 0 || storeIds.includes(storeId)) ?? null;
  return { ...product, offer, priceCents: offer?.priceCents ?? regularPriceCents };
}

export function formatDiscount({ discountPercent }: Pick<Offer, 'discountPercent'>): string {
  return `${discountPercent}% off`;
}
