import { expect, test } from 'vitest';
import { formatPrice, hasTradeAccess, maskPrices, normalizeGtin, normalizePartNumber } from '.';

test('normalizePartNumber ignores case and punctuation', () => {
  expect(normalizePartNumber(' zp31k5e-pfv 830')).toBe('ZP31K5EPFV830');
});

test('normalizeGtin maps UPC-A and its EAN-13 form to one GTIN-14', () => {
  expect(normalizeGtin('036000291452')).toBe('00036000291452');
  expect(normalizeGtin('0036000291452')).toBe('00036000291452');
});

test.each(['036000291453', '36000291452', 'AB1234CD', ''])('normalizeGtin returns null for %j', (code) => {
  expect(normalizeGtin(code)).toBeNull();
});

test('formatPrice formats cents and a missing price', () => {
  expect([123450, 0, null].map(formatPrice)).toEqual(['$1,234.50', '$0.00', 'Price at counter']);
});

test('hasTradeAccess admits approved accounts and staff only', () => {
  expect(hasTradeAccess({ accountStatus: 'approved', role: 'tech' })).toBe(true);
  expect(hasTradeAccess({ accountStatus: 'none', role: 'staff' })).toBe(true);
  expect(hasTradeAccess({ accountStatus: 'pending', role: 'tech' })).toBe(false);
  expect(hasTradeAccess(null)).toBe(false);
});

test('maskPrices hides each amount, and keeps other numbers', () => {
  expect(maskPrices('2 × CAP-405R: $1,214.48 (+$1.58), was $5.')).toBe(
    '2 × CAP-405R: $••• (+$•••), was $•••.',
  );
});
