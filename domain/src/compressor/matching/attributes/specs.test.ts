import { expect, test } from 'vitest';
import { readRefrigerants } from './specs';

test.each([
  ['R22/410a', ['R-22', 'R-410A']],
  ['HFC-134a, R-452B', ['R-134a', 'R-452B']],
  ['Opteon XL41', ['R-454B']],
  ['R-438A (MO99)', ['R-438A']],
  ['Puron, 6 lb 12 oz', ['R-410A']],
  ['R-1234ze(E)', ['R-1234ze(E)']],
  ['Genetron AZ-20', []],
])('readRefrigerants(%j) returns %j', (text, expectedNames) => {
  expect(readRefrigerants(text)).toEqual(expectedNames);
});
