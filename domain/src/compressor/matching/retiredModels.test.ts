import { describe, expect, it } from 'vitest';
import {
  createEntry,
  createPair,
  createRating,
  listModels,
  listOptions,
  lookUpReplacements,
} from '../../../test/compressorFixtures';
import { calculateMapCapacity } from './attributes/capacityMap';
import { buildCompressorProfile } from './attributes/profile';

const SPECS = {
  refrigerant: 'R-410A',
  voltage: '208-230',
  phase: 1,
  application: 'ac',
  modulation: 'single_stage',
};

/** 10,000 Btu/h at 20/120 °F, 200 more per degree evaporating and 100 less per degree condensing. */
const MAP = {
  coefficients: [18_000, 200, -100, 0, 0, 0, 0, 0, 0, 0],
  minEvaporatingTempF: 0,
  maxEvaporatingTempF: 40,
  minCondensingTempF: 50,
  maxCondensingTempF: 120,
};

function createRatedModel(refrigerant, application, model = 'OLD-1000') {
  const ratings = [{ ...createRating(refrigerant, application, null), map: MAP }];
  return buildCompressorProfile({ model, voltage: '208-230', phase: 1, ratings });
}

function createRatedEntry(model, ...rating) {
  return createEntry(model, { ratings: [createRating(...rating)] });
}

describe('a capacity map', () => {
  it('takes its coefficients in AHRI 540 order', () => {
    const terms = MAP.coefficients.map((_value, index, all) =>
      calculateMapCapacity(
        { ...MAP, coefficients: all.map((_other, otherIndex) => Number(otherIndex === index)) },
        { evaporatingTempF: 2, condensingTempF: 3 },
      ),
    );
    expect(terms).toEqual([1, 2, 3, 4, 6, 9, 8, 12, 18, 27]);
  });

  it('is compared at each candidate’s own rating point, within its range', async () => {
    const entries = [
      createRatedEntry('AT-0', 'R-22', 'medium', 6000, 0),
      createRatedEntry('AT-25-100', 'R-22', 'medium', 13_000, 25, 100),
      createRatedEntry('LARGE-AT-0', 'R-22', 'medium', 10_000, 0),
      createRatedEntry('BELOW-RANGE', 'R-22', 'medium', 5000, -5),
      createRatedEntry('ABOVE-RANGE', 'R-22', 'medium', 9000, 20, 130),
    ];
    const { matches } = await lookUpReplacements({ model: 'old1000' }, entries, {
      ratedModels: [createRatedModel('R-22', 'medium')],
    });
    expect(matches).toMatchObject(
      ['AT-0', 'AT-25-100'].map((model) => ({
        model,
        capacityDifferencePercent: 0,
        compatibility: 'with_changes',
      })),
    );
  });

  it('takes precedence over the capacity in the model number', async () => {
    const entries = [createRatedEntry('AT-0', 'R-404A', 'medium', 6000, 0)];
    const ratedModels = [createRatedModel('R-404A', 'medium', 'CS12K6E-PFV')];
    expect(
      await lookUpReplacements({ model: 'CS12K6E-PFV', refrigerant: 'R-404A' }, entries, { ratedModels }),
    ).toMatchObject({ sourceCompressor: { capacityBtuh: 10_000 }, matches: [{ model: 'AT-0' }] });
  });

  it('on another refrigerant does not size a model that the catalog rates', async () => {
    const ratings = [createRating('R-404A', 'medium', 10_000, 20), createRating('R-134a', 'medium', null)];
    const candidate = createEntry('NEW-1000', { ratings });
    const records = { ratedModels: [createRatedModel('R-404A', 'medium', 'CS12K6E-PFV')] };
    const entries = [candidate, createRatedEntry('CS12K6E-PFV', 'R-134a', 'medium', 6000, 20)];
    const result = await lookUpReplacements(
      { model: 'CS12K6E-PFV', refrigerant: 'R-134a' },
      entries,
      records,
    );
    expect(listModels(result)).toEqual(['CS12K6E-PFV']);
  });

  it('for high temperature holds at 45/130 °F, and finds an A/C model to check', async () => {
    const entries = [
      createRatedEntry('HIGH', 'R-22', 'high', 14_000, 45),
      createRatedEntry('AC', 'R-22', 'ac', 14_000),
    ];
    const { matches } = await lookUpReplacements({ model: 'OLD-1000' }, entries, {
      ratedModels: [createRatedModel('R-22', 'high')],
    });
    expect(matches).toMatchObject([
      { model: 'HIGH', capacityDifferencePercent: 0, compatibility: 'with_changes' },
      {
        model: 'AC',
        compatibility: 'unverified',
        changeSummary: expect.stringContaining('Rated for air conditioning'),
      },
    ]);
  });
});

describe('a CFC', () => {
  it.each([
    ['AEA4440AXA', 'R-12', 'R-134a'],
    ['AJA2425JXA', 'R-502', 'R-404A'],
    ['QX-77123 R12', 'R-12', 'R-134a'],
  ])('on the plate %s asks what the system runs on now', async (model, ...expected) => {
    expect(listOptions(await lookUpReplacements({ model }, [])).refrigerant.slice(0, 2)).toEqual(expected);
  });

  it('names the old refrigerant when the old capacity is interpolated', async () => {
    const ratings = [createRating('R-12', 'medium', 6000, 0), createRating('R-12', 'medium', 10_000, 25)];
    const ratedModels = [
      buildCompressorProfile({ model: 'OLD-1000', voltage: '208-230', phase: 1, ratings }),
    ];
    const { matches } = await lookUpReplacements(
      { model: 'OLD-1000', refrigerant: 'R-134a' },
      [createRatedEntry('FITS', 'R-134a', 'medium', 9100, 20)],
      { ratedModels },
    );
    expect(matches[0].changeSummary).toContain('capacity on R-12');
  });

  it('sizes the replacement on the new refrigerant by the old capacity, unverified', async () => {
    const entries = [
      createRatedEntry('FITS', 'R-134a', 'medium', 11_000, 25),
      createRatedEntry('SMALL', 'R-134a', 'medium', 9000, 25),
    ];
    const { matches } = await lookUpReplacements({ model: 'OLD-1000', refrigerant: 'R-134a' }, entries, {
      ratedModels: [createRatedModel('R-12', 'medium')],
    });
    expect(matches).toMatchObject([
      {
        model: 'FITS',
        compatibility: 'unverified',
        changeSummary: expect.stringContaining('capacity on R-12'),
      },
    ]);
  });
});

describe('a model without a rating on file', () => {
  it('finds the semi-hermetics of its body first, unverified', async () => {
    const columns = {
      type: 'semi_hermetic',
      phase: 3,
      ratings: [createRating('R-404A', 'low', 33_000, -25)],
    };
    const entries = [createEntry('3DB3F33KE-TFC', columns), createEntry('3DA3F28KE-TFC', columns)];
    const { matches } = await lookUpReplacements(
      { model: '3DB3-0750-TFC', refrigerant: 'R-404A', application: 'low' },
      entries,
    );
    expect(matches).toMatchObject([
      {
        model: '3DB3F33KE-TFC',
        compatibility: 'unverified',
        changeSummary: expect.stringContaining('motor size'),
      },
      { model: '3DA3F28KE-TFC', compatibility: 'unverified' },
    ]);
  });

  describe('is sized by its displacement', () => {
    const query = { model: 'KAKB-0200-CAV', refrigerant: 'R-22', application: 'medium' };
    const entries = [
      createRatedEntry('COOLER-12', 'R-22', 'medium', 12_500, 20),
      createRatedEntry('COOLER-14', 'R-22', 'medium', 14_000, 25),
      createRatedEntry('COOLER-16', 'R-22', 'medium', 16_000, 20),
      createRatedEntry('RETROFIT-12', 'R-448A', 'medium', 12_000, 20),
    ];

    it('at each candidate’s rating point, and never as a confirmed fit', async () => {
      const { matches, facts } = await lookUpReplacements(query, entries);
      expect(matches.map(({ model, compatibility }) => `${model} ${compatibility}`).sort()).toEqual([
        'COOLER-12 unverified',
        'COOLER-14 unverified',
      ]);
      expect(facts.at(-1)).toMatchObject({
        label: 'About 12,200 Btu/h',
        origin: 'assumed',
        isChangeable: true,
      });
    });

    it('at −10 °F by its own factor, which is below the line from −25 to 0 °F', async () => {
      const freezerEntries = [
        createRatedEntry('FREEZER-52', 'R-22', 'low', 5200, -10),
        createRatedEntry('FREEZER-62', 'R-22', 'low', 6200, -10),
      ];
      const { matches } = await lookUpReplacements({ ...query, application: 'low' }, freezerEntries);
      expect(matches).toMatchObject([{ model: 'FREEZER-52' }]);
    });

    it('on a retrofit refrigerant too', async () => {
      const { matches } = await lookUpReplacements({ ...query, refrigerant: 'R-448A' }, entries);
      expect(matches).toMatchObject([{ model: 'RETROFIT-12', compatibility: 'unverified' }]);
    });

    it('but a listed replacement outweighs the estimate, and its duty is offered first', async () => {
      const listedEntry = createRatedEntry('LISTED-14', 'R-22', 'medium', 14_000, 20);
      const records = { pairs: [createPair('listed', query.model, listedEntry)] };
      const { application } = listOptions(
        await lookUpReplacements({ model: query.model }, [listedEntry], records),
      );
      expect(application[0]).toBe('medium');
      const { matches } = await lookUpReplacements(query, [listedEntry], records);
      expect(matches).toMatchObject([{ matchBasis: 'listed' }]);
    });

    it('until the user gives its capacity', async () => {
      const { matches } = await lookUpReplacements({ ...query, capacityBtuh: 15_500 }, entries);
      expect(matches).toMatchObject([{ model: 'COOLER-16' }]);
    });
  });

  it('asks last for a capacity that has no options, and not as needs_input', async () => {
    const query = { model: 'LAH1-0310-CAB', refrigerant: 'R-502' };
    expect(Object.keys(listOptions(await lookUpReplacements(query, [])))).toEqual(['application']);
    expect(await lookUpReplacements({ ...query, application: 'low' }, [])).toMatchObject({
      status: 'resolved',
      questions: [{ field: 'capacityBtuh', options: [] }],
      noMatchReason: expect.stringContaining('not on file'),
    });
  });

  it('asks whether a freezer scroll is in a cooler', async () => {
    const result = await lookUpReplacements({ model: 'ZF13K4-PFV' }, []);
    expect(listOptions(result)).toEqual({ application: ['low', 'medium'] });
  });

  it('is sized for an unusual application by what its number implies there', async () => {
    const entries = [
      createRatedEntry('COOLER-30', 'R-404A', 'medium', 30_000),
      createRatedEntry('COOLER-13', 'R-404A', 'medium', 13_000),
    ];
    const { matches } = await lookUpReplacements(
      { model: 'ZF13K4E-PFV', refrigerant: 'R-404A', application: 'medium' },
      entries,
    );
    expect(matches).toMatchObject([{ model: 'COOLER-30' }]);
  });

  it('of the piston type finds a high-temperature model to check, but not for a heat pump', async () => {
    const entries = [
      createRatedEntry('AC-30', 'R-22', 'ac', 30_000),
      createRatedEntry('HIGH-30', 'R-22', 'high', 30_000),
    ];
    const listGrades = async (query) =>
      (await lookUpReplacements(query, entries)).matches.map((match) => match.compatibility);
    expect(await listGrades({ model: 'CRG3-0250-PFV' })).toEqual(['with_changes', 'unverified']);
    expect(await listGrades({ model: 'CRG3-0250-PFV', heatPump: true })).toEqual(['with_changes']);
    expect(await listGrades({ model: 'ZR30K3-PFV' })).toEqual(['with_changes']);
  });

  it('is not asked for a phase that its code confirms', async () => {
    expect(Object.keys(listOptions(await lookUpReplacements({ model: 'ZP49K5E-TFM' }, [])))).toEqual([
      'voltage',
    ]);
  });
});

describe('an unknown plate', () => {
  const entries = [createEntry('ZP31K5E-PFV'), createRatedEntry('ZP42K5E-PFV', 'R-410A', 'ac', 42_000)];

  it('continues into the questions that its text leaves open', async () => {
    const model = 'NP-40311 R410A 230V 1PH';
    const result = await lookUpReplacements({ model }, entries);
    expect(result).toMatchObject({
      status: 'not_found',
      facts: [{ value: 'R-410A' }, { value: '230' }, { value: '1' }],
    });
    expect(Object.keys(listOptions(result))).toEqual(['application', 'modulation']);
    const sizeResult = await lookUpReplacements(
      { model, application: 'ac', modulation: 'single_stage' },
      entries,
    );
    expect(listOptions(sizeResult).capacityBtuh).toContain('30000');
    expect(
      await lookUpReplacements(
        { model, application: 'ac', modulation: 'single_stage', capacityBtuh: 30_000 },
        entries,
      ),
    ).toMatchObject({
      status: 'resolved',
      sourceCompressor: { model: 'NP-40311' },
      matches: [{ model: 'ZP31K5E-PFV' }],
    });
  });

  it('can be kept as typed in a model question', async () => {
    const [question] = (await lookUpReplacements({ model: 'QX-300124' }, [createEntry('QX-300123')]))
      .questions;
    expect(question).toMatchObject({ field: 'model', options: ['QX-300123'] });
    const { value, answers } = question.asTypedChoice;
    const result = await lookUpReplacements({ model: value, ...answers }, [createEntry('QX-300123')]);
    expect(result).toMatchObject({
      status: 'needs_input',
      sourceCompressor: { model: 'QX-300124', refrigerant: null },
    });
    expect(listOptions(result)).not.toHaveProperty('model');
  });

  it('that only a list names is matched by specs once it has a capacity', async () => {
    const records = { pairs: [createPair('listed', 'OLD-4471', entries[1])] };
    expect(
      await lookUpReplacements({ model: 'OLD-4471', ...SPECS, capacityBtuh: 30_000 }, entries, records),
    ).toMatchObject({
      matches: [{ model: 'ZP31K5E-PFV' }],
      excluded: [{ model: 'ZP42K5E-PFV' }],
    });
  });
});

it('lists the nearest sizes as ruled out when nothing matches', async () => {
  const entries = [
    createRatedEntry('HUGE', 'R-410A', 'ac', 180_000),
    createRatedEntry('LARGE', 'R-410A', 'ac', 27_000),
    createRatedEntry('OTHER-GAS', 'R-454B', 'ac', 18_200),
    createRatedEntry('SMALL', 'R-410A', 'ac', 13_500),
    createEntry('OTHER-VOLTS', { voltage: '265', ratings: [createRating('R-410A', 'ac', 18_000)] }),
  ];
  expect(await lookUpReplacements({ ...SPECS, capacityBtuh: 18_000 }, entries)).toMatchObject({
    matches: [],
    excluded: [
      { model: 'SMALL', capacityBtuh: 13_500, reasons: [expect.stringContaining('25% too small')] },
      { model: 'LARGE', reasons: [expect.stringContaining('50% too large')] },
      { model: 'OTHER-GAS', refrigerant: 'R-454B', capacityBtuh: 18_200 },
      { model: 'OTHER-VOLTS' },
    ],
  });
});

it('lists a distant size when the catalog has no nearer one', async () => {
  const entries = [createRatedEntry('HUGE', 'R-410A', 'ac', 180_000)];
  expect((await lookUpReplacements({ ...SPECS, capacityBtuh: 18_000 }, entries)).excluded).toMatchObject([
    { model: 'HUGE', reasons: [expect.stringContaining('900% too large')] },
  ]);
});

it('lists a freezer model at another rating point as ruled out when nothing matches', async () => {
  const entries = [createRatedEntry('AT-25-BELOW', 'R-404A', 'low', 6000, -25)];
  expect((await lookUpReplacements({ model: 'CF09K6E-PFV' }, entries)).excluded).toMatchObject([
    { reasons: ["Rated at −25 °F evaporating, so its size can't be compared with yours"] },
  ]);
});

it('takes a blank evaporating temperature as not given', async () => {
  const query = { ...SPECS, application: 'low', capacityBtuh: 5000, evaporatingTempF: '' };
  expect((await lookUpReplacements(query, [])).sourceCompressor.evaporatingTempF).toBe(-10);
});
