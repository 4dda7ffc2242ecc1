import { compact, sum, uniq } from 'es-toolkit';

/** Returns the GTIN-14 whose first 13 digits are `digits`. */
function appendCheckDigit(digits: string): string {
  const checksum = sum([...digits].map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1)));
  return `${digits}${(10 - (checksum % 10)) % 10}`;
}

/** Returns `code` as a GTIN-14, or null unless it has 8, 12, 13 or 14 digits and a valid check digit. */
export function normalizeGtin(code: string): string | null {
  if (!/^(\d{8}|\d{12,14})$/.test(code)) return null;
  const gtin = code.padStart(14, '0');
  return appendCheckDigit(gtin.slice(0, 13)) === gtin ? gtin : null;
}

export function isCaseCode(code: string): boolean {
  return code.length === 14 && normalizeGtin(code) !== null;
}

/** A UPC-E is a UPC-A without a run of zeros. Its seventh digit says where they go: 04252614 is 042100005264. */
const UPC_E_EXPANSIONS: [pattern: RegExp, replacement: string][] = [
  [/^(?<start>[01]\d{2})(?<item>\d{3})(?<digit>[0-2])(?=\d$)/, '$<start>$<digit>0000$<item>'],
  [/^(?<start>[01]\d{3})(?<item>\d{2})3(?=\d$)/, '$<start>00000$<item>'],
  [/^(?<start>[01]\d{4})(?<item>\d)4(?=\d$)/, '$<start>00000$<item>'],
  [/^(?<start>[01]\d{5})(?<item>[5-9])(?=\d$)/, '$<start>0000$<item>'],
];

/** Returns the UPC-A of the 8-digit UPC-E `code`, or null when `code` is no valid UPC-E. */
export function expandUpcE(code: string): string | null {
  const expansion = UPC_E_EXPANSIONS.find(([pattern]) => pattern.test(code));
  const upc = expansion ? code.replace(...expansion) : '';
  return normalizeGtin(upc) && upc;
}

/**
 * Returns the GTIN-14s of the products that the barcode number `code` can stand for. Eight digits are a UPC-E or an
 * EAN-8. An ITF-14 case code is its item's number behind a packaging digit of 1 to 8, with a new check digit.
 */
export function listGtinReadings(code: string): string[] {
  const gtin = normalizeGtin(code);
  const itemGtin = gtin && /^[1-8]/.test(gtin) && appendCheckDigit(`0${gtin.slice(1, 13)}`);
  return uniq(compact([normalizeGtin(expandUpcE(code) ?? ''), gtin, itemGtin]));
}
