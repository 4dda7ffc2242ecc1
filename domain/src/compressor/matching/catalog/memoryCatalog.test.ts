import { expect, test } from 'vitest';
import { createEntry, listModels, lookUpReplacements } from '../../../../test/compressorFixtures';

test.each([
  [true, ['ZP31K6E-PFV']],
  [false, []],
])(
  'when hasStock returns %s for a discontinued product, the matches are %j',
  async (isStocked, expectedModels) => {
    const entries = [createEntry('ZP31K6E-PFV', { isOffered: false })];
    const result = await lookUpReplacements({ model: 'ZP31K5E-PFV' }, entries, { hasStock: () => isStocked });
    expect(listModels(result)).toEqual(expectedModels);
  },
);
