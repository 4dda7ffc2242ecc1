import { describe, expect, it } from 'vitest';
import { createEntry, createPair, createRating, lookUpReplacements } from '../../../test/compressorFixtures';

const REQUIRED_COLUMNS_ONLY = {
  type: null,
  voltage: null,
  phase: null,
  frequenciesHz: null,
  ratings: [createRating('R-410A', null, null)],
};

describe('a catalog row with missing columns', () => {
  it('is sized by its model number when it has no capacity', async () => {
    const entries = ['ZP42K5E-PFV', 'ZP51K5E-PFV'].map((model) => createEntry(model, REQUIRED_COLUMNS_ONLY));
    expect((await lookUpReplacements({ model: 'ZP42K6E-PFV' }, entries)).matches).toMatchObject([
      {
        model: 'ZP42K5E-PFV',
        compatibility: 'unverified',
        changeSummary: expect.stringContaining('model number'),
      },
    ]);
  });

  it('is excluded from a listed pair when its model number gives the wrong size', async () => {
    const entry = createEntry('ZP51K5E-PFV', REQUIRED_COLUMNS_ONLY);
    const pairs = [createPair('listed', 'ZP31K5E-PFV', entry)];
    expect(await lookUpReplacements({ model: 'ZP31K5E-PFV' }, [entry], { pairs })).toMatchObject({
      matches: [],
      excluded: [{ reasons: [expect.stringContaining('too large')] }],
    });
  });

  it('does not replace a 50 Hz compressor when its frequency is blank', async () => {
    const entries = [
      createEntry('QX-50', { voltage: '220-240', frequenciesHz: [50] }),
      createEntry('QX-BLANK', { frequenciesHz: null }),
      createEntry('ZP31K5E-PFV', { frequenciesHz: null }),
    ];
    expect((await lookUpReplacements({ model: 'QX-50' }, entries)).matches).toMatchObject([
      { model: 'QX-50' },
    ]);
  });

  it.each([
    [{ phase: null }, [{ field: 'phase', options: ['1', '3'] }]],
    [{ voltage: null }, [{ field: 'voltage', options: ['115', '208-230', '265'] }]],
  ])('asks only for what %j leaves open', async (columns, expected) => {
    expect(
      (await lookUpReplacements({ model: 'QX-300' }, [createEntry('QX-300', columns)])).questions,
    ).toMatchObject(expected);
  });

  it('asks for the voltage when rows of one model differ in it', async () => {
    const entries = ['115', '460'].map((voltage) =>
      createEntry('QX-300', { partNo: `P${voltage}`, voltage, phase: null }),
    );
    expect((await lookUpReplacements({ model: 'QX-300' }, entries)).questions[0].field).toBe('voltage');
  });
});

describe('a truncated model', () => {
  it('asks for the refrigerant that its missing characters name', async () => {
    const entry = createEntry('NT6222GK', {
      voltage: '115',
      ratings: [createRating('R-404A', 'medium', 6200, 20)],
    });
    const query = { model: 'NT6222', voltage: '115', application: 'medium' };
    expect((await lookUpReplacements(query, [entry])).questions).toMatchObject([{ field: 'refrigerant' }]);
    expect((await lookUpReplacements({ ...query, refrigerant: 'R-404A' }, [entry])).matches).toHaveLength(1);
    expect((await lookUpReplacements({ ...query, refrigerant: 'R-290' }, [entry])).matches).toEqual([]);
  });

  it('is not sized by a completion for another refrigerant', async () => {
    const rating = createRating('R-22', 'high', 4000, 45);
    const entries = [
      createEntry('AE4440E-AA1A', { voltage: '115', ratings: [rating] }),
      createEntry('QX-40', { voltage: '115', ratings: [rating, createRating('R-134a', 'high', 2400, 45)] }),
    ];
    expect(
      await lookUpReplacements({ model: 'AE4440', voltage: '115', refrigerant: 'R-134a' }, entries),
    ).toMatchObject({
      matches: [],
      questions: [{ field: 'capacityBtuh' }],
    });
  });

  it('finds a plain part that completes it, but not one with a longer size', async () => {
    const entries = ['ZB11MCE-PFV', 'ZB21KCE-PFV', 'ZB220KCE-PFV'].map((model) =>
      createEntry(model, { ratings: [] }),
    );
    const query = { voltage: '208-230', phase: 1, refrigerant: 'R-404A' };
    expect((await lookUpReplacements({ ...query, model: 'ZB21' }, entries)).matches).toMatchObject([
      { model: 'ZB21KCE-PFV', compatibility: 'unverified' },
    ]);
    expect((await lookUpReplacements({ ...query, model: 'ZB22' }, entries)).matches).toEqual([]);
  });

  it.each([
    ['ZF13', ['ZF13K4E', 'ZF13KVE']],
    ['ZR16', ['ZR16K5E', 'ZR16M3E']],
  ])('asks which model %s is when its completions differ in modulation or size', async (text, frames) => {
    const entries = frames.map((frame) => createEntry(`${frame}-PFV`));
    expect((await lookUpReplacements({ model: text }, entries)).questions[0]).toMatchObject({
      field: 'model',
      options: frames,
    });
  });
});
