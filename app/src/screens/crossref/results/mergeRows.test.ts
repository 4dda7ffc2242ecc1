import type { ExcludedCompressor } from '@coilside/domain';
import type { LocatedMatch } from '@coilside/domain/lookup';
import { mergeRows } from './mergeRows';

function createMatches(ids: string, priceCents: number) {
  return [...ids].map((productId) => ({ productId, priceCents }) as LocatedMatch);
}

function describeRows(serverIds: string, { isComplete = true, excludedId = '', rowCount = 4 } = {}) {
  const excluded = [{ productId: excludedId, reasons: ['Wrong voltage'] } as ExcludedCompressor];
  const sortedMatches = createMatches(serverIds, 200);
  return mergeRows(
    createMatches('ABC', 100),
    { sortedMatches, excluded, notRated: [], isComplete },
    rowCount,
  ).map(({ match, status, reason }) => `${match.productId} ${match.priceCents} ${reason ?? status}`);
}

it('updates shown rows in place, and appends new matches up to rowCount', () => {
  expect(describeRows('XCYBA')).toEqual(['A 200 current', 'B 200 current', 'C 200 current', 'X 200 current']);
});

it('keeps a row that the server rules out, with the reason', () => {
  expect(describeRows('C', { excludedId: 'A' })).toEqual([
    'A 100 Wrong voltage',
    'B 100 The store no longer lists it as a fit',
    'C 200 current',
  ]);
});

it('does not rule out a row that a later page may hold', () => {
  expect(describeRows('C', { excludedId: 'A', isComplete: false, rowCount: 1 })).toEqual([
    'A 100 Wrong voltage',
    'B 100 unconfirmed',
    'C 200 current',
  ]);
});
