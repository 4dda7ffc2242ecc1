import { expect, test } from 'vitest';
import { normalizeRefrigerantName } from './refrigerantName';

test.each([
  ['r410a', 'R-410A'],
  ['410', 'R-410A'],
  ['R 134A', 'R-134a'],
  ['R-507', 'R-507A'],
  ['HCFC-22', 'R-22'],
  ['R–454b', 'R-454B'],
  ['R1234ZE(E)', 'R-1234ze(E)'],
  ['R-22/R-407C', null],
  ['freon', null],
])('normalizeRefrigerantName(%j) returns %j', (text, expectedName) => {
  expect(normalizeRefrigerantName(text)).toBe(expectedName);
});
