import { compact, sortBy } from 'es-toolkit';
import type { Product, ProductSummary } from '../schemas/product';

export interface ProductSpec {
  label: string;
  value: string;
}

/** The labels by which the trade identifies a part, most significant first. */
const LEADING_SPEC_LABELS = [
  'Capacitance',
  'Capacity',
  'Power',
  'Size',
  'Poles',
  'Amps',
  'Speed',
  'Refrigerant',
  'Voltage',
  'Phase',
];
const MAX_KEY_SPEC_COUNT = 4;
/** The character count that fits side by side on a phone. */
const MAX_KEY_SPECS_LENGTH = 38;

/** Returns `description` with `brand` before it once: "Northaire 2.5 ton air conditioner". */
export function formatProductName({
  brand,
  description,
}: Pick<ProductSummary, 'brand' | 'description'>): string {
  return description.toLowerCase().startsWith(brand.toLowerCase()) ? description : `${brand} ${description}`;
}

/** Returns such as "Northaire · 2.5 ton · R-410A · 208-230 V", or the name when `specs` lack those values. */
export function formatEquipmentSummary(model: Pick<Product, 'brand' | 'description' | 'specs'>): string {
  const { Capacity: capacity, Refrigerant: refrigerant, Voltage: voltage } = model.specs;
  if (!capacity || !refrigerant) return formatProductName(model);
  return compact([model.brand, capacity, refrigerant, voltage]).join(' · ');
}

/** Lists `specs` with the identifying ones first; the others keep their order. */
export function listSpecs(specs: Product['specs']): ProductSpec[] {
  return sortBy(
    Object.entries(specs).map(([label, value]) => ({ label, value })),
    [({ label }) => [...LEADING_SPEC_LABELS, label].indexOf(label)],
  );
}

/** Returns the first entries of `listSpecs` that fit one line together. */
export function selectKeySpecs(specs: Product['specs']): ProductSpec[] {
  let remainingLength = MAX_KEY_SPECS_LENGTH;
  return listSpecs(specs)
    .slice(0, MAX_KEY_SPEC_COUNT)
    .filter(({ label, value }) => {
      const length = Math.max(label.length, value.length);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
}
