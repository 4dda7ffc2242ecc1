import { describe, expect, it } from 'vitest';
import { createEntry, createRating, lookUpReplacements } from '../../../test/compressorFixtures';
import { identifySource, readModelInput } from './source/identification';

const REQUIRED_COLUMNS_ONLY = {
  type: null,
  voltage: null,
  phase: null,
  frequenciesHz: null,
  ratings: [createRating('R-410A', null, null)],
};

describe('a catalog row with missing columns', () => {
  it('is sized by its model number when it has no capacity', () => {
    const entries = ['ZP42K5E-PFV', 'ZP51K5E-PFV'].map((model) => createEntry(model, REQUIRED_COLUMNS_ONLY));
    expect(lookUpReplacements({ model: 'ZP42K6E-PFV' }, entries).matches).toMatchObject([
      {
        model: 'ZP42K5E-PFV',
        compatibility: 'unverified',
        changeSummary: expect.stringContaining('model number'),
      },
    ]);
  });

  it('is excluded from a listed pair when its model number gives the wrong size', () => {
    const entry = createEntry('ZP51K5E-PFV', REQUIRED_COLUMNS_ONLY);
    const listedPairs = [
      { sourceModel: 'ZP31K5E-PFV', replacementId: entry.productId, matchNotes: '', isSuccessor: false },
    ];
    expect(lookUpReplacements({ model: 'ZP31K5E-PFV' }, [entry], { listedPairs })).toMatchObject({
      matches: [],
      excluded: [{ reasons: [expect.stringContaining('too large')] }],
    });
  });

  it('does not replace a 50 Hz compressor when its frequency is blank', () => {
    const entries = [
      createEntry('QX-50', { voltage: '220-240', frequenciesHz: [50] }),
      createEntry('QX-BLANK', { frequenciesHz: null }),
      createEntry('ZP31K5E-PFV', { frequenciesHz: null }),
    ];
    expect(lookUpReplacements({ model: 'QX-50' }, entries).matches).toMatchObject([{ model: 'QX-50' }]);
  });

  it.each([
    [{ phase: null }, [{ field: 'phase', options: ['1', '3'] }]],
    [{ voltage: null }, [{ field: 'voltage', options: ['115', '208-230', '265'] }]],
  ])('asks only for what %j leaves open', (columns, expected) => {
    expect(lookUpReplacements({ model: 'QX-300' }, [createEntry('QX-300', columns)]).questions).toMatchObject(
      expected,
    );
  });

  it('asks for the voltage when rows of one model differ in it', () => {
    const entries = ['115', '460'].map((voltage) =>
      createEntry('QX-300', { partNo: `P${voltage}`, voltage, phase: null }),
    );
    expect(lookUpReplacements({ model: 'QX-300' }, entries).questions[0].field).toBe('voltage');
  });
});

describe('a truncated model', () => {
  it('asks for the refrigerant that its missing characters name', () => {
    const entry = createEntry('NT6222GK', {
      voltage: '115',
      ratings: [createRating('R-404A', 'medium', 6200, 20)],
    });
    const query = { model: 'NT6222', voltage: '115', application: 'medium' };
    expect(lookUpReplacements(query, [entry]).questions).toMatchObject([{ field: 'refrigerant' }]);
    expect(lookUpReplacements({ ...query, refrigerant: 'R-404A' }, [entry]).matches).toHaveLength(1);
    expect(lookUpReplacements({ ...query, refrigerant: 'R-290' }, [entry]).matches).toEqual([]);
  });

  it('is not sized by a completion for another refrigerant', () => {
    const rating = createRating('R-22', 'high', 4000, 45);
    const entries = [
      createEntry('AE4440E-AA1A', { voltage: '115', ratings: [rating] }),
      createEntry('QX-40', { voltage: '115', ratings: [rating, createRating('R-134a', 'high', 2400, 45)] }),
    ];
    expect(
      lookUpReplacements({ model: 'AE4440', voltage: '115', refrigerant: 'R-134a' }, entries),
    ).toMatchObject({
      matches: [],
      noMatchReason: expect.stringContaining('search by specs'),
    });
  });

  it('finds a plain part that completes it, but not one with a longer size', () => {
    const entries = ['ZB11MCE-PFV', 'ZB21KCE-PFV', 'ZB220KCE-PFV'].map((model) =>
      createEntry(model, { ratings: [] }),
    );
    const query = { voltage: '208-230', phase: 1, refrigerant: 'R-404A' };
    expect(lookUpReplacements({ ...query, model: 'ZB21' }, entries).matches).toMatchObject([
      { model: 'ZB21KCE-PFV', compatibility: 'unverified' },
    ]);
    expect(lookUpReplacements({ ...query, model: 'ZB22' }, entries).matches).toEqual([]);
  });

  it.each([
    ['ZF13', ['ZF13K4E', 'ZF13KVE']],
    ['ZR16', ['ZR16K5E', 'ZR16M3E']],
  ])('asks which model %s is when its completions differ in modulation or size', (text, frames) => {
    const entries = frames.map((frame) => createEntry(`${frame}-PFV`));
    expect(identifySource(readModelInput(text), { entries, listedPairs: [] })).toMatchObject({
      status: 'ambiguous',
      candidates: frames.map((model) => ({ model })),
    });
  });
});
