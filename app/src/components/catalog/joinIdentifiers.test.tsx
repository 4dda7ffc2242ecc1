import { joinIdentifiers } from './joinIdentifiers';

it.each([
  ['Added CAP-455R.', 'Added CAP-\u2060455R.'],
  ['Runs on R-134a', 'Runs on R-\u2060134a'],
  ['45/7.5\u00A0µF oval', '45/\u20607.5\u00A0µF oval'],
  ['Call (972) 555-0142', 'Call (972)\u00A0555-\u20600142'],
  ['Open until 4:30 PM', 'Open until 4:30\u00A0PM'],
  ['Build change-out kit', 'Build change-out kit'],
])('allows no line break inside an identifier of "%s"', (text, expected) => {
  expect([joinIdentifiers(text)].flat().join('')).toBe(expected);
});
