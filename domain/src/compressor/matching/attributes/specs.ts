import { memoize, uniq } from 'es-toolkit';
import { normalizePartNumber } from '../../../catalog/partNumber';
import { normalizeRefrigerantName } from '../../../refrigerant/refrigerantName';
import { findRefrigerantName } from '../../../refrigerant/refrigerants';
import { replaceTradeNames } from '../../../refrigerant/tradeNames';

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

/** Reads `R22/410a`, `Puron` or `R-410A, 96 oz`. A number without its R counts only if it is a known refrigerant. */
export function readRefrigerants(specValue: string): string[] {
  const text = replaceTradeNames(specValue).replace(/[\d.]+ ?(oz|lbs?|k?g)\b/gi, '');
  const names = [...text.matchAll(/(\bR[- ]?)?\d{2,4}[a-z]{0,2}\b(\([EZ]\))?/gi)].flatMap(
    ([name, prefix]) => (prefix ? normalizeRefrigerantName(name) : findRefrigerantName(name)) ?? [],
  );
  return uniq(names);
}
