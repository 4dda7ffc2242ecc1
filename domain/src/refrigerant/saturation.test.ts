import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { REFRIGERANT_NAMES, REFRIGERANTS } from './refrigerants';
import {
  calculateSaturationPressure,
  calculateSaturationTemperature,
  calculateSubcooling,
  calculateSuperheat,
  getTableRange,
  isBlend,
} from './saturation';

describe('chart facts', () => {
  it('R-22 at 68.5 psig is 40.0 °F on both curves', () => {
    const { bubbleTempF, dewTempF } = calculateSaturationTemperature('R-22', 68.5);
    expect(dewTempF).toBeCloseTo(40, 1);
    expect(bubbleTempF).toBe(dewTempF);
  });

  it.each([
    ['R-407C', 40, 80.2, 63.2],
    ['R-134a', 40, 35.0, 35.0],
    ['R-22', 100, 195.9, 195.9],
    ['R-32', 40, 121.0, 121.0],
  ])('%s at %d °F is %d psig bubble and %d psig dew', (refrigerant, tempF, bubblePsig, dewPsig) => {
    expect(calculateSaturationPressure(refrigerant, tempF)).toEqual({
      bubblePsig: expect.closeTo(bubblePsig, 1),
      dewPsig: expect.closeTo(dewPsig, 1),
    });
  });

  it('R-410A at 118 psig has a dew temperature of 40 °F', () => {
    expect(calculateSaturationTemperature('R-410A', 118).dewTempF).toBeCloseTo(40, 0);
  });

  it('classifies the flammable and toxic refrigerants', () => {
    const listNames = (safetyClass: string) =>
      REFRIGERANT_NAMES.filter((name) => REFRIGERANTS[name].safetyClass === safetyClass);
    expect(listNames('A2L')).toEqual([
      'R-32',
      'R-454A',
      'R-454B',
      'R-454C',
      'R-455A',
      'R-1234yf',
      'R-1234ze(E)',
    ]);
    expect(listNames('A3')).toEqual(['R-290', 'R-600a']);
    expect([listNames('B1'), listNames('B2L')]).toEqual([['R-123'], ['R-717']]);
  });
});

describe('table', () => {
  it('has 40 refrigerants, of which the 400 and 500 series are blends', () => {
    expect(REFRIGERANT_NAMES).toHaveLength(40);
    expect(REFRIGERANT_NAMES.filter(isBlend)).toEqual(
      REFRIGERANT_NAMES.filter((name) => /^R-[45]\d\d/.test(name)),
    );
  });

  it.each(REFRIGERANT_NAMES)('%s converts in both directions over its whole range', (name) => {
    const { minTempF, maxTempF } = getTableRange(name, ['dew']);
    expect([minTempF, maxTempF]).toEqual([-40, name === 'R-744' ? 87 : 150]);
    for (const halfDegreeCount of range(minTempF * 2, maxTempF * 2 + 1)) {
      const tempF = halfDegreeCount / 2;
      const { bubblePsig, dewPsig } = calculateSaturationPressure(name, tempF);
      expect(bubblePsig).toBeGreaterThanOrEqual(dewPsig!);
      expect(calculateSaturationTemperature(name, bubblePsig!).bubbleTempF).toBeCloseTo(tempF, 6);
      expect(calculateSaturationTemperature(name, dewPsig!).dewTempF).toBeCloseTo(tempF, 6);
    }
  });

  it('interpolates linearly between rows', () => {
    const getPsig = (tempF: number) => calculateSaturationPressure('R-22', tempF).dewPsig!;
    expect(getPsig(-10.25)).toBeCloseTo(0.75 * getPsig(-10) + 0.25 * getPsig(-11), 9);
  });

  it.each([-40.01, 150.01, NaN, Infinity])('has no pressure at %d °F', (tempF) => {
    expect(calculateSaturationPressure('R-22', tempF)).toEqual({ bubblePsig: null, dewPsig: null });
  });

  it.each([-20, 0, 400, NaN, -Infinity])('has no R-22 temperature at %d psig', (pressurePsig) => {
    expect(calculateSaturationTemperature('R-22', pressurePsig)).toEqual({
      bubbleTempF: null,
      dewTempF: null,
    });
  });

  it('checks the range of each curve separately', () => {
    expect(calculateSaturationTemperature('R-407C', 0)).toEqual({
      bubbleTempF: null,
      dewTempF: expect.any(Number),
    });
    expect(calculateSaturationTemperature('R-407C', 420)).toEqual({
      bubbleTempF: expect.any(Number),
      dewTempF: null,
    });
  });

  it('accepts any spelling of a name, and rejects an unknown refrigerant', () => {
    expect(calculateSaturationTemperature('r410a', 118)).toEqual(
      calculateSaturationTemperature('R-410A', 118),
    );
    expect(() => calculateSaturationTemperature('R-999', 118)).toThrow('received "R-999"');
  });
});

it('takes superheat from the dew curve and subcooling from the bubble curve', () => {
  expect(calculateSuperheat('R-407C', 63.2, 52)).toBeCloseTo(12, 1);
  expect(calculateSubcooling('R-407C', 80.2, 30)).toBeCloseTo(10, 1);
  expect(calculateSuperheat('R-407C', 420, 52)).toBeNull();
  expect(calculateSubcooling('R-407C', 0, 30)).toBeNull();
});
