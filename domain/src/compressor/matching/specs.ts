import { normalizePartNumber } from '../../catalog';
import { normalizeRefrigerantName } from '../../refrigerant';

export type ProductSpecs = Readonly<Record<string, string>>;

/** Returns the value of the first of `names` in `specs`, ignoring case, punctuation and a unit in parentheses. */
export function readSpec(specs: ProductSpecs, ...names: string[]): string {
  const values = new Map(
    Object.entries(specs).map(([name, value]) => [normalizePartNumber(name.replace(/\(.*\)/, '')), value]),
  );
  return names.map((name) => values.get(normalizePartNumber(name))).find(Boolean) ?? '';
}

/** Returns the numbers in `text`: `45/5 µF` gives 45 and 5. A tolerance such as `±6%` is skipped. */
export function readNumbers(text: string): number[] {
  const digits = text.replace(/\d+\s*%/g, '').replace(/,(?=\d{3}\b)/g, '');
  return (digits.match(/\d*\.?\d+/g) ?? []).map(Number);
}

export function readRefrigerants(text: string): string[] {
  return (text.match(/\d{2,4}[a-z]{0,2}\b/gi) ?? []).flatMap((name) => normalizeRefrigerantName(name) ?? []);
}
