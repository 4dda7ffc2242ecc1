import { expect, it } from 'vitest';
import { calculateSaturationPressure, calculateSaturationTemperature, evaluateCalculation } from '.';
import { resolveElevation } from './elevation';

const DENVER = { elevationFt: 5280 };

it('gives R-404A at 16 psig and 5,280 ft a dew temperature of -23.9 °F, and inverts it', () => {
  const { dewTempF } = calculateSaturationTemperature('R-404A', 16, DENVER);
  expect(dewTempF).toBeCloseTo(-23.9, 1);
  expect(calculateSaturationPressure('R-404A', dewTempF, DENVER).dewPsig).toBeCloseTo(16, 6);
});

it('shows that superheat 3.9 °F higher than at sea level', () => {
  const input = {
    kind: 'superheat',
    refrigerant: 'R-404A',
    units: 'imperial',
    pressure: 16,
    temperature: -14,
  };
  expect(evaluateCalculation(input).result).toBeCloseTo(6, 1);
  expect(evaluateCalculation({ ...input, ...DENVER }).result).toBeCloseTo(9.9, 1);
});

it.each([NaN, 52_800])('throws for an elevationFt of %d', (elevationFt) => {
  expect(() => calculateSaturationTemperature('R-22', 68, { elevationFt })).toThrow('elevationFt must be');
});

it.each([
  [null, null, 0, false],
  [null, 999, 0, false],
  [null, 1000, 1000, true],
  [{ elevationFt: 0, storeElevationFt: 5280 }, 5280, 0, false],
  [{ elevationFt: 9000, storeElevationFt: 5280 }, 5400, 9000, false],
  [{ elevationFt: 9000, storeElevationFt: 5280 }, null, 9000, false],
  [{ elevationFt: 5000, storeElevationFt: null }, 5280, 5000, false],
  [{ elevationFt: 5280, storeElevationFt: 5280 }, 550, 0, false],
  [{ elevationFt: 550, storeElevationFt: 550 }, 5280, 5280, true],
])(
  'resolves the choice %j with a store at %s ft to %d ft',
  (choice, storeFt, elevationFt, needsConfirmation) => {
    expect(resolveElevation(choice, storeFt)).toEqual({ elevationFt, needsConfirmation });
  },
);
