import { addEmailBreaks, joinIdentifiers } from './joinIdentifiers';

it.each([
  ['Added CAP-455R.', 'Added CAP-\u2060455R.'],
  ['Runs on R-134a', 'Runs on R-\u2060134a'],
  ['45/7.5\u00A0µF oval', '45/\u20607.5\u00A0µF oval'],
  ['Call (972) 555-0142', 'Call (972)\u00A0555-\u20600142'],
  ['Open until 4:30 PM', 'Open until 4:30\u00A0PM'],
  ['Needs 45/5 µF (was 40 µF)', 'Needs 45/\u20605\u00A0µF (was 40\u00A0µF)'],
  ['Build change-out kit', 'Build change-out kit'],
])('allows no line break inside an identifier of "%s"', (text, expected) => {
  expect([joinIdentifiers(text)].flat().join('')).toBe(expected);
});

it('allows a line break before the "@" and each dot of an email', () => {
  expect(addEmailBreaks('sam.carter@example.com')).toBe('sam\u200B.carter\u200B@example\u200B.com');
});
