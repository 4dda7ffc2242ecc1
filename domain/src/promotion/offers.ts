import type { Offer, ProductAvailability } from '../schemas';

export type StorePrices = Pick<ProductAvailability, 'priceCents' | 'offer' | 'offers'>;

type ListedOffer = NonNullable<StorePrices['offers']>[number];

/** Returns the best offer at the store: discounts do not add up. Without a store, it must apply at every store. */
export function findStoreOffer(offers: StorePrices['offers'], storeId: string | null): ListedOffer | null {
  return (
    offers?.find(({ storeIds }) => storeIds.length === 0 || storeIds.some((id) => id === storeId)) ?? null
  );
}

/** Returns `product` with the `priceCents` and `offer` that the server calculated for `storeId`. */
export function selectStorePrice<Product extends StorePrices>(
  product: Product,
  storeId: string | undefined,
): Product {
  const regularPriceCents = product.offers?.[0]?.regularPriceCents;
  if (regularPriceCents === undefined || storeId === undefined) return product;
  const offer = findStoreOffer(product.offers, storeId);
  return { ...product, offer, priceCents: offer?.priceCents ?? regularPriceCents };
}

export function formatDiscount({ discountPercent }: Pick<Offer, 'discountPercent'>): string {
  return `${discountPercent}% off`;
}
