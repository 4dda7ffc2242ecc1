import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createEntry,
  createPair,
  createRating,
  listModels,
  lookUpReplacements,
} from '../../../../test/compressorFixtures';
import { compareCapacity, exceedsCapacityLimit } from './capacity';
import { checkCompatibility } from './compatibility';
import { findModelContradiction } from '../importChecks';
import { listCapacityBoxes, widenCapacityBoxes } from '../catalog/searchKeys';
import { coversVoltage, parseVoltages } from '../attributes/voltage';

const DUTY = {
  refrigerant: 'R-410A',
  application: 'ac',
  voltage: '208-230',
  phase: 1,
  frequencyHz: 60,
  isHeatPump: null,
};

function listBrokenRules(candidateColumns, originalColumns = {}) {
  const { exclusions } = checkCompatibility(
    createEntry('OLD', originalColumns).profile,
    createEntry('NEW', candidateColumns).profile,
    DUTY,
  );
  return exclusions.map((exclusion) => exclusion.rule);
}

function compareRatings(originalRatings, replacementRatings, refrigerant = 'R-404A', application = 'medium') {
  const completeRatings = (ratings) => createEntry('ANY', { ratings }).profile.ratings;
  return compareCapacity(
    completeRatings(originalRatings),
    completeRatings(replacementRatings),
    refrigerant,
    application,
  );
}

describe('voltage', () => {
  it.each([
    ['208/230V', ['208-230']],
    ['208-230/460', ['208-230', '460']],
    ['230/460', ['230', '460']],
    ['380–420 VAC', ['380-420']],
    ['2300', []],
    ['high', []],
  ])('parses %s', (text, expected) => expect(parseVoltages(text)).toEqual(expected));

  it.each([
    ['200-230', '208-230', true],
    ['208-230', '200-230', true],
    ['208-230', '240', true],
    ['460', '480', true],
    ['115', '115-127', true],
    ['230', '208-230', false],
    ['200', '208-230', false],
    ['265', '230', false],
  ])('motor %s covers supply %s: %s', (motor, supply, expected) =>
    expect(coversVoltage(motor, supply)).toBe(expected),
  );
});

describe('checkCompatibility', { timeout: 60_000 }, () => {
  it.each([
    [{}, []],
    [{ phase: 3 }, ['phase']],
    [{ voltage: '265' }, ['voltage']],
    [{ voltage: null }, ['voltage']],
    [{ phase: null }, ['voltage']],
    [{ frequenciesHz: [50] }, ['frequency']],
    [{ frequenciesHz: null }, []],
    [{ stages: 1 }, []],
    [{ stages: 2 }, ['modulation']],
    [{ modulation: 'digital' }, ['modulation']],
    [{ ratings: [] }, ['refrigerant']],
    [{ ratings: [createRating('R-32', 'ac', 31_000)] }, ['refrigerant']],
    [{ ratings: [createRating('R-410A', 'medium', 31_000)] }, ['application']],
    [{ ratings: [createRating('R-410A', 'ac', 34_100)] }, []],
    [{ ratings: [createRating('R-410A', 'ac', 34_101)] }, ['capacity']],
    [{ ratings: [createRating('R-410A', 'ac', 27_899)] }, ['capacity']],
  ])('candidate %j breaks %j', (columns, expected) => expect(listBrokenRules(columns)).toEqual(expected));

  it('offers no other model for an inverter', () => {
    expect(listBrokenRules({ modulation: 'inverter' }, { modulation: 'inverter' })).toEqual(['modulation']);
  });

  it('excludes low starting torque for a high-torque original, but not the reverse', async () => {
    const columns = { voltage: '115', ratings: [createRating('R-134a', 'high', 4000)] };
    const entries = [createEntry('AEA4440YXA', columns), createEntry('AEA3440YXA', columns)];
    const listMatches = async (model) =>
      listModels(await lookUpReplacements({ model, refrigerant: 'R-134a' }, entries));
    expect(await listMatches('AEA4440YXA')).toEqual(['AEA4440YXA']);
    expect(await listMatches('AEA3440YXA')).toEqual(['AEA3440YXA', 'AEA4440YXA']);
  });

  it.each([
    ['ZPT364KCE-TWD', 'A single compressor; yours is a tandem pair'],
    ['ZP385KCE-TED', 'A tandem pair; yours is a single compressor'],
  ])('does not cross %s between tandem and single', async (model, reason) => {
    const columns = { voltage: '460', phase: 3, ratings: [createRating('R-410A', 'ac', 370_000)] };
    const entries = [createEntry('ZPT364KCE-TWD', columns), createEntry('ZP385KCE-TED', columns)];
    expect(await lookUpReplacements({ model }, entries)).toMatchObject({
      matches: [{ model }],
      excluded: [{ reasons: [reason] }],
    });
  });

  it('passes no generated pair with a different phase, voltage class or refrigerant', async () => {
    const voltageClasses = {
      115: 'A',
      200: 'B',
      230: 'B',
      '200-230': 'B',
      '208-230': 'B',
      265: 'C',
      460: 'D',
      575: 'E',
    };
    const compressorArbitrary = fc.record({
      voltage: fc.constantFrom(...Object.keys(voltageClasses)),
      phase: fc.constantFrom(1, 3),
      refrigerant: fc.constantFrom('R-22', 'R-407C', 'R-410A'),
      capacityBtuh: fc.integer({ min: 30_000, max: 34_000 }),
    });
    let passCount = 0;
    const property = fc.asyncProperty(
      compressorArbitrary,
      compressorArbitrary,
      fc.boolean(),
      async (original, candidate, isListed) => {
        const entries = [original, candidate].map(({ refrigerant, capacityBtuh, ...columns }, index) =>
          createEntry(`UNIT${index}`, {
            ...columns,
            ratings: [createRating(refrigerant, 'ac', capacityBtuh)],
          }),
        );
        const pairs = isListed ? [createPair('listed', 'UNIT0', entries[1])] : [];
        if (!listModels(await lookUpReplacements({ model: 'UNIT0' }, entries, { pairs })).includes('UNIT1'))
          return;
        passCount += 1;
        expect(candidate).toMatchObject({ phase: original.phase, refrigerant: original.refrigerant });
        expect(voltageClasses[candidate.voltage]).toBe(voltageClasses[original.voltage]);
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 3000 });
    expect(passCount).toBeGreaterThan(50);
  });
});

describe('compareCapacity', { timeout: 60_000 }, () => {
  const createCurve = (zeroBtuh, warmBtuh) => [
    createRating('R-404A', 'medium', zeroBtuh, 0),
    createRating('R-404A', 'medium', warmBtuh, 25),
  ];
  const withoutCondition = [createRating('R-404A', 'medium', 19_700)];

  it('compares a rating without a condition only at its class rating point', () => {
    expect(compareRatings(withoutCondition, createCurve(19_700, 34_700))).toMatchObject({
      method: 'interpolated',
      replacementBtuh: 31_700,
    });
  });

  it.each([
    [10_700, 21_800, false],
    [10_700, 22_400, true],
    [11_200, 20_000, true],
  ])('exceeds the limit when any shared point does: %i and %i Btu/h', (zeroBtuh, warmBtuh, expected) => {
    expect(
      exceedsCapacityLimit(compareRatings(createCurve(10_000, 20_000), createCurve(zeroBtuh, warmBtuh))),
    ).toBe(expected);
  });

  it('exceeds the limit at the rating point although the only shared point fits', () => {
    const original = [
      createRating('R-404A', 'medium', 10_000, 0),
      createRating('R-404A', 'medium', 15_000, 20),
    ];
    expect(compareRatings(original, createCurve(10_000, 20_000))).toMatchObject({ differencePercent: 20 });
  });

  it('never extrapolates', () => {
    expect(
      compareRatings([createRating('R-404A', 'medium', 22_000, 26)], createCurve(12_000, 22_000)),
    ).toBeNull();
  });

  it('excludes a wide interpolation that fits only on a straight line', () => {
    const curve = [createRating('R-404A', 'medium', 10_000, 0), createRating('R-404A', 'ac', 30_000, 45)];
    const comparison = compareRatings(withoutCondition, curve);
    expect(comparison.differencePercent).toBe(-4.1);
    expect(exceedsCapacityLimit(comparison)).toBe(true);
  });

  it('does not compare across known condensing temperatures, and takes the usual one for an unknown', () => {
    const ratings = [
      createRating('R-404A', 'medium', 24_000, 20, 100),
      createRating('R-404A', 'medium', 20_000, 20, 120),
    ];
    expect(compareRatings([createRating('R-404A', 'medium', 20_000, 20, 110)], ratings)).toBeNull();
    expect(compareRatings(withoutCondition, ratings).replacementBtuh).toBe(20_000);
  });

  it('has no class rating point for low temperature', () => {
    const ratings = [createRating('R-404A', 'low', 4000)];
    expect(compareRatings(ratings, ratings, 'R-404A', 'low')).toBeNull();
  });

  it('compares on a shared refrigerant when the listed one has no capacity', () => {
    const ratings = [...withoutCondition, createRating('R-407A', 'medium', null)];
    expect(compareRatings(ratings, ratings, 'R-407A')).toMatchObject({
      method: 'other_refrigerant',
      condition: { refrigerant: 'R-404A' },
    });
  });

  it('accepts no capacity that the index prefilter would miss', () => {
    const ratingsArbitrary = fc
      .array(
        fc.tuple(
          fc.constantFrom('R-404A', 'R-22'),
          fc.constantFrom('high', 'medium', 'low'),
          fc.option(fc.integer({ min: 8000, max: 16_000 })),
          fc.option(fc.constantFrom(-10, 0, 20, 25, 45)),
        ),
        { minLength: 1, maxLength: 5 },
      )
      .map(
        (rows) => createEntry('ANY', { ratings: rows.map((row) => createRating(...row)) }).profile.ratings,
      );
    const property = fc.property(ratingsArbitrary, ratingsArbitrary, (original, candidate) => {
      const comparison = compareCapacity(original, candidate, 'R-404A', 'medium');
      fc.pre(comparison !== null && !exceedsCapacityLimit(comparison));
      const hasOverlap = widenCapacityBoxes(listCapacityBoxes(original, [DUTY])).some((search) =>
        listCapacityBoxes(candidate, [DUTY]).some(
          (box) =>
            box.dutyKey === search.dutyKey &&
            (box.application ?? search.application) === 'medium' &&
            box.minTempF <= search.maxTempF &&
            box.maxTempF >= search.minTempF &&
            box.minBtuh <= search.maxBtuh &&
            box.maxBtuh >= search.minBtuh,
        ),
      );
      expect(hasOverlap).toBe(true);
    });
    fc.assert(property, { seed: 5, numRuns: 300 });
  });
});

describe('findModelContradiction', () => {
  it.each([
    [{ model: 'ZP182KCE-TWD-950', voltage: '208-230', phase: 3 }, /voltage 208-230 .* 460 V/],
    [{ model: 'ZP31K5E-PFV', voltage: '208-230', phase: 3 }, /phase 3 .* phase 1/],
    [{ model: 'ZR21K5E-PFJ', voltage: '208-230', phase: 1 }, /265 V/],
  ])('reports %j', (row, expected) => expect(findModelContradiction(row)).toMatch(expected));

  it.each([
    { model: 'ZP31K5E-TF5', voltage: '208-230', phase: 3 },
    { model: 'ZP31K5E-TFD', voltage: '380-420', phase: 3, frequenciesHz: [50] },
    { model: 'ABA051KAB', voltage: '460', phase: 3 },
    { model: 'NEK6213GK', voltage: '115', phase: 1 },
    { model: 'ZP31K5E-PFV', voltage: null, phase: null },
  ])('accepts %j', (row) => expect(findModelContradiction(row)).toBeNull());
});
