import { expect, it } from 'vitest';
import { calculateTargetSuperheat, evaluateCalculation, evaluateChargeTarget } from '.';
import { buildReadingValues, restoreCalculationInput } from './reading';
import { TARGET_SUPERHEAT_TABLE } from './targetSuperheatTable';

// R-22 saturates at 40.0 °F at this pressure.
const BASE_INPUT = { kind: 'superheat', refrigerant: 'R-22', units: 'imperial', pressure: 68.56 };
const evaluateTarget = (changes) => evaluateChargeTarget(evaluateCalculation({ ...BASE_INPUT, ...changes }));

it.each([
  [55, 50, 9],
  [55, 76, 45],
  [65, 52, 6],
  [70, 63, 19],
  [75, 60, 12],
  [85, 66, 15],
  [95, 66, 10],
  [106, 72, 17],
  [115, 76, 23],
])(
  "is within 1 °F of a manufacturer's chart at %d °F outdoors and %d °F wet bulb",
  (outdoor, wetBulb, expected) => {
    expect(Math.abs(calculateTargetSuperheat(wetBulb, outdoor) - expected)).toBeLessThanOrEqual(1);
  },
);

it('has no value under 5 °F, and falls smoothly with the outdoor temperature', () => {
  const rows = Object.values(TARGET_SUPERHEAT_TABLE).map((row) => row.toReversed());
  expect(Math.min(...rows.flat())).toBe(5);
  const steps = rows
    .slice(1)
    .flatMap((row, rowIndex) => row.map((value, index) => rows[rowIndex][index] - value));
  expect(steps.filter((step) => !(step > 0.1 && step < 1))).toEqual([]);
});

it('interpolates between cells, and takes the nearest cell beside a dash', () => {
  expect(calculateTargetSuperheat(66.5, 94.5)).toBeCloseTo((10.6 + 12.5 + 10 + 12) / 4);
  expect(calculateTargetSuperheat(63.9, 95)).toBe(5.6);
  expect(calculateTargetSuperheat(63.4, 95)).toBeNull();
});

it.each([
  [{ outdoorTemp: 104, wetBulbTemp: 63 }, { status: 'too_low' }],
  [{ outdoorTemp: 95 }, { status: 'incomplete' }],
  [
    { outdoorTemp: 54.9, wetBulbTemp: 63 },
    { status: 'out_of_range', field: 'outdoorTemp', min: 55, max: 115 },
  ],
  [
    { wetBulbTemp: 25, units: 'metric' },
    { status: 'out_of_range', field: 'wetBulbTemp', min: 10, max: 24.4 },
  ],
  [
    { outdoorTemp: 35, wetBulbTemp: 20, units: 'metric' },
    { status: 'available', value: 7.7, tolerance: 2.8, comparison: null },
  ],
])('evaluates %j as %j', (changes, expected) => {
  expect(evaluateTarget({ temperature: null, ...changes })).toEqual(expected);
});

it.each([
  [66, 55.1, 'above'],
  [66, 55, 'within'],
  [66, 45, 'within'],
  [66, 44.9, 'below'],
  [64, 42, 'near_saturation'],
])(
  'at 95 °F outdoors and %d °F wet bulb, a %d °F suction line is %s',
  (wetBulbTemp, temperature, comparison) => {
    expect(evaluateTarget({ outdoorTemp: 95, wetBulbTemp, temperature })).toMatchObject({ comparison });
  },
);

it.each([
  [10, 26.9, 'above'],
  [10, 33, 'within'],
  [10, 33.1, 'below'],
  [2, 40.5, 'below'],
])('with a plate target of %d °F, a %d °F liquid line is %s', (targetSubcooling, temperature, comparison) => {
  expect(evaluateTarget({ kind: 'subcooling', targetSubcooling, temperature })).toMatchObject({ comparison });
});

it('saves the target inputs with a reading', () => {
  const input = { ...BASE_INPUT, temperature: 52, outdoorTemp: 95, wetBulbTemp: 66 };
  expect(restoreCalculationInput(buildReadingValues(evaluateCalculation(input)))).toEqual(input);
});
