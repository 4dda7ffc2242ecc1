import type { Product, ProductAvailability } from '../schemas/product';
import { getAvailableCount } from '../store/stock';

const MAX_KEY_SPEC_COUNT = 4;
/** The characters that fit side by side on a phone. */
const MAX_KEY_SPECS_LENGTH = 36;

/** A discontinued product sells until its stock is gone. Without `inventory`, submit decides. */
export function isOrderable({
  discontinued,
  inventory,
}: Pick<ProductAvailability, 'discontinued' | 'inventory'>): boolean {
  return !discontinued || !inventory || inventory.some((stock) => getAvailableCount(stock) > 0);
}

/** Returns the first of `specs` that fit one line together. */
export function selectKeySpecs(specs: Product['specs']): { label: string; value: string }[] {
  let remainingLength = MAX_KEY_SPECS_LENGTH;
  return Object.entries(specs)
    .slice(0, MAX_KEY_SPEC_COUNT)
    .map(([label, value]) => ({ label, value }))
    .filter(({ label, value }) => {
      const length = Math.max(label.length, value.length);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
}
