/** Returns `code` as a GTIN-14, or null unless it has 8, 12, 13 or 14 digits and a valid check digit. */
export function normalizeGtin(code: string): string | null {
  if (!/^(\d{8}|\d{12,14})$/.test(code)) return null;
  const gtin = code.padStart(14, '0');
  const checksum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return checksum % 10 === 0 ? gtin : null;
}
