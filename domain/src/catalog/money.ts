const DOLLAR_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export function formatPrice(priceCents: number | null): string {
  return priceCents === null ? 'Price at counter' : DOLLAR_FORMAT.format(priceCents / 100);
}
