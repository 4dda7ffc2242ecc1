import { memoize } from 'es-toolkit';
import { normalizePartNumber } from '../../../catalog/partNumber';
import { normalizeRefrigerantName } from '../../../refrigerant/refrigerantName';

export type ProductSpecs = Readonly<Record<string, string>>;

/** A catalog has few spec names, and a kit reads them on thousands of parts. */
const normalizeSpecName = memoize((name: string): string => normalizePartNumber(name.replace(/\(.*\)/, '')));

/** Returns the value of the first of `names` in `specs`, ignoring case, punctuation and a unit in parentheses. */
export function readSpec(specs: ProductSpecs, ...names: string[]): string {
  const specNames = Object.keys(specs).reverse();
  for (const name of names) {
    const specName = specNames.find((candidate) => normalizeSpecName(candidate) === normalizeSpecName(name));
    if (specName && specs[specName]) return specs[specName];
  }
  return '';
}

/** Returns the numbers in `text`: `45/5 µF` gives 45 and 5. A tolerance such as `±6%` is skipped. */
export function readNumbers(text: string): number[] {
  const digits = text.replace(/\d+\s*%/g, '').replace(/,(?=\d{3}\b)/g, '');
  return (digits.match(/\d*\.?\d+/g) ?? []).map(Number);
}

export function readRefrigerants(text: string): string[] {
  return (text.match(/\d{2,4}[a-z]{0,2}\b/gi) ?? []).flatMap((name) => normalizeRefrigerantName(name) ?? []);
}
