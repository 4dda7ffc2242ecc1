import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type CalculationInput, evaluateCalculation } from './calculation';
import { buildReadingValues, filterReadings, restoreCalculationInput } from './reading';
import { REFRIGERANT_NAMES } from './refrigerants';
import { buildSaturationPlot } from './saturationPlot';
import { calculateVacuumInHg, convertQuantity, formatTenths } from './units';

const evaluateInput = (changes: Partial<CalculationInput>) =>
  evaluateCalculation({
    kind: 'superheat',
    refrigerant: 'R-22',
    units: 'imperial',
    pressure: 68.5,
    temperature: 52,
    ...changes,
  });

const inputArbitrary = fc
  .record<CalculationInput>({
    kind: fc.constantFrom('pressureToTemperature', 'temperatureToPressure', 'superheat', 'subcooling'),
    refrigerant: fc.constantFrom(...REFRIGERANT_NAMES),
    units: fc.constantFrom('imperial', 'metric'),
    pressure: fc.integer({ min: -110, max: 1200 }),
    temperature: fc.integer({ min: -50, max: 160 }),
    elevationFt: fc.constantFrom(undefined, -200, 5280, 15_000),
  })
  .map((input) => ({
    ...input,
    pressure: input.kind === 'temperatureToPressure' ? null : input.pressure,
    temperature: input.kind === 'pressureToTemperature' ? null : input.temperature,
  }));

describe('evaluateCalculation', () => {
  it('converts a metric superheat as a difference, without the offset', () => {
    expect(evaluateInput({ units: 'metric', pressure: 472.3, temperature: 11.11 })).toMatchObject({
      result: expect.closeTo(12 / 1.8, 1),
      point: { temperature: expect.closeTo(4.4, 1) },
    });
  });

  it('gives the saturation point before the line temperature is entered', () => {
    expect(evaluateInput({ temperature: null })).toMatchObject({
      status: 'incomplete',
      quantity: 'temperature',
      points: [{ curve: 'dew', temperature: expect.closeTo(40, 1) }],
    });
  });

  it('flags a negative difference, unless it is displayed as 0.0', () => {
    expect(evaluateInput({ temperature: 39.8 })).toMatchObject({ isNegative: true });
    expect(evaluateInput({ kind: 'subcooling', temperature: 45 })).toMatchObject({ isNegative: true });
    expect(evaluateInput({ kind: 'subcooling', temperature: 40 })).toMatchObject({ isNegative: false });
    expect(formatTenths(-0.04)).toBe('0.0');
  });

  it('does not flag a saturation temperature below zero', () => {
    expect(evaluateInput({ kind: 'pressureToTemperature', pressure: 10 })).toMatchObject({
      result: expect.closeTo(-20, 0),
      isNegative: false,
    });
  });

  it('ends R-744 at its critical point, but accepts a warmer line', () => {
    const input = { refrigerant: 'R-744', pressure: 400, temperature: 95 } as const;
    expect(evaluateInput({ ...input, kind: 'temperatureToPressure' })).toMatchObject({
      status: 'out_of_range',
      max: 87,
    });
    expect(evaluateInput(input).status).toBe('complete');
    expect(evaluateInput({ ...input, temperature: 520 })).toMatchObject({ status: 'out_of_range', max: 150 });
  });

  it.each([-40, 150])('keeps %d °F in range after a conversion to metric', (tempF) => {
    const temperature = convertQuantity('temperature', tempF, 'imperial', 'metric');
    expect(evaluateInput({ kind: 'temperatureToPressure', units: 'metric', temperature }).status).toBe(
      'complete',
    );
  });

  it('accepts the limits that it reports', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const calculation = evaluateCalculation(input);
        fc.pre(calculation.status === 'out_of_range');
        const { status, quantity, min, max } = calculation;
        for (const limit of [min, max]) {
          expect(evaluateCalculation({ ...input, [quantity]: limit })).not.toMatchObject({
            status,
            quantity,
          });
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

it('gives inHg only for a possible vacuum', () => {
  expect(calculateVacuumInHg(-14.696, 'imperial')).toBeCloseTo(29.92, 2);
  expect(calculateVacuumInHg(-33.864, 'metric')).toBeCloseTo(10, 2);
  expect([0, 5, -15].map((psig) => calculateVacuumInHg(psig, 'imperial'))).toEqual([null, null, null]);
});

it('restores the input of every kind of reading', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const calculation = evaluateCalculation(input);
      fc.pre(calculation.status === 'complete');
      expect(restoreCalculationInput(buildReadingValues(calculation))).toEqual(input);
    }),
    { seed: 1 },
  );
});

it('plots complete curves, with every marker between the outer ticks', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { temperatureTicks, curves, markers } = buildSaturationPlot(evaluateCalculation(input));
      for (const { points } of curves) expect(new Set(points.map(({ pressure }) => pressure)).size).toBe(17);
      for (const { temperature } of markers) {
        expect(temperature).toBeGreaterThan(temperatureTicks[0]!);
        expect(temperature).toBeLessThan(temperatureTicks.at(-1)!);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it.each([
  ['maple alvarez', 1],
  ['r410a ALVAREZ,', 1],
  ["superheat o'neil 22", 1],
  ['attic', 2],
  ['alvarez r-22', 0],
  [' ', 2],
])('the history search for "%s" finds %d', (query, expectedCount) => {
  const readings = [
    { jobNote: 'Álvarez, Maple Ridge attic', refrigerant: 'R-410A', mode: 'pt' },
    { jobNote: 'O’Neil attic', refrigerant: 'R-22', mode: 'superheat' },
  ];
  expect(filterReadings(readings, query)).toHaveLength(expectedCount);
});
