import { expect, test } from 'vitest';
import { listMentionedNumbers } from './partNumbers';

test.each([
  ['Pilot burner (Q3400A1024), 24V', ['Q3400A1024']],
  ['Limit switch; replaces 47-21900-01A, 42-102-11A and 626602.', ['47-21900-01A', '42-102-11A', '626602']],
  ['Motor HC39GE237/HC39GE238, Q3400A1024/U', ['HC39GE237', 'HC39GE238', 'Q3400A1024/U']],
  ['Motor 208-230V 1075RPM 50/60HZ 208-230/1/60', []],
  ['Start capacitor 88-108 MFD, 45/5MFD440V', []],
  ['18-Piece set, 16x25x1, 36000 Btu, R-410A, 12.375 in', []],
])('finds in %j the numbers %j', (text, expectedNumbers) => {
  expect(listMentionedNumbers(text)).toEqual(expectedNumbers);
});
