import { expect, test } from 'vitest';
import { splitTerms } from './tokenize';

test.each([
  ['Motors 1/4 HP 208-230V', 'motor 0.25#hp 208#volt 230#volt'],
  ['HP .25; Voltage 460/3/60', '0.25#hp voltage 460#volt 3#phase 60'],
  ['1½ ton, 36k btu', '1.5#ton 36000#btu'],
  ['45uF/5uF', '45+5#mfd'],
  ['45-5 MFD', '45+5#mfd'],
  ['45/5/440', '45+5#mfd 440'],
  ['45/5MFD440V', '45+5#mfd 440#volt'],
  ['45/5 µF 370/440 V', '45+5#mfd 370#volt 440#volt'],
  ['2p30a', '2#pole 30#amp'],
  ['2P30A24V', '2#pole 30#amp 24#volt'],
  ['2P/30A/24V', '2#pole 30#amp 24#volt'],
  ['1-3/8" x 1/2&quot; ODF', '1.375#inch 0.5#inch odf'],
  ['16 x 25 x 1 merv8', '16*25*1 8#merv'],
  ['R-410A or 454b', 'r410a r454b'],
  ['Vent-Rite no. 1', 'vent rite 1'],
  ['Owner’s guide for the a/c', 'owner guide ac'],
  ['need 66795T and 12W34', '66795t 12w34'],
  ['Válvula batteries switches', 'valvula battery switch'],
])('splits %j into %j', (text, expectedTerms) => {
  expect(splitTerms(text).join(' ')).toBe(expectedTerms);
});
