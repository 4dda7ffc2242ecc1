const DOLLAR_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export function formatPrice(priceCents: number | null): string {
  return priceCents === null ? 'Price at counter' : DOLLAR_FORMAT.format(priceCents / 100);
}

/** Replaces each dollar amount in `text`: "$12.90 → $14.48" becomes "$••• → $•••". */
export function maskPrices(text: string): string {
  return text.replace(/\$ ?\.?\d+(?:[,.]\d+)*/g, '$•••');
}
