import { calculateGaugeOffsetPsi, type ElevationOptions } from './elevation';
import { findRefrigerantName } from './refrigerants';
import { MIN_TABLE_TEMP_F, SATURATION_TABLE } from './saturationTable';

export type SaturationCurve = 'bubble' | 'dew';

function getCurves(refrigerant: string): Record<SaturationCurve, readonly number[]> {
  const name = findRefrigerantName(refrigerant);
  if (!name) throw new RangeError(`refrigerant must be in the saturation table, received "${refrigerant}"`);
  const { bubble, dew = bubble }: { bubble: number[]; dew?: number[] } = SATURATION_TABLE[name];
  return { bubble, dew };
}

function interpolateTemperature(pressuresPsig: readonly number[], pressurePsig: number): number | null {
  const upperIndex = pressuresPsig.findIndex((rowPsig) => rowPsig >= pressurePsig);
  const lowerPsig = pressuresPsig[upperIndex - 1];
  const upperPsig = pressuresPsig[upperIndex];
  if (upperPsig === pressurePsig) return MIN_TABLE_TEMP_F + upperIndex;
  if (lowerPsig === undefined || upperPsig === undefined) return null;
  return MIN_TABLE_TEMP_F + upperIndex - (upperPsig - pressurePsig) / (upperPsig - lowerPsig);
}

function interpolatePressure(
  pressuresPsig: readonly number[],
  tempF: number,
  offsetPsi: number,
): number | null {
  const fractionalIndex = tempF - MIN_TABLE_TEMP_F;
  const lowerPsig = pressuresPsig[Math.floor(fractionalIndex)];
  const upperPsig = pressuresPsig[Math.ceil(fractionalIndex)];
  if (lowerPsig === undefined || upperPsig === undefined) return null;
  return lowerPsig + (upperPsig - lowerPsig) * (fractionalIndex % 1) + offsetPsi;
}

/** Each temperature is null when `pressurePsig` is outside its curve. Throws for an unknown `refrigerant`. */
export function calculateSaturationTemperature(
  refrigerant: string,
  pressurePsig: number,
  options?: ElevationOptions,
): { bubbleTempF: number | null; dewTempF: number | null } {
  const { bubble, dew } = getCurves(refrigerant);
  const seaLevelPsig = pressurePsig - calculateGaugeOffsetPsi(options);
  return {
    bubbleTempF: interpolateTemperature(bubble, seaLevelPsig),
    dewTempF: interpolateTemperature(dew, seaLevelPsig),
  };
}

/** Both pressures are null when `tempF` is outside the table. Throws for an unknown `refrigerant`. */
export function calculateSaturationPressure(
  refrigerant: string,
  tempF: number,
  options?: ElevationOptions,
): { bubblePsig: number | null; dewPsig: number | null } {
  const { bubble, dew } = getCurves(refrigerant);
  const offsetPsi = calculateGaugeOffsetPsi(options);
  return {
    bubblePsig: interpolatePressure(bubble, tempF, offsetPsi),
    dewPsig: interpolatePressure(dew, tempF, offsetPsi),
  };
}

/** Returns the line temperature minus the dew temperature in °F, or null outside the dew curve. */
export function calculateSuperheat(
  refrigerant: string,
  suctionPsig: number,
  lineTempF: number,
  options?: ElevationOptions,
): number | null {
  const { dewTempF } = calculateSaturationTemperature(refrigerant, suctionPsig, options);
  return dewTempF === null ? null : lineTempF - dewTempF;
}

/** Returns the bubble temperature minus the line temperature in °F, or null outside the bubble curve. */
export function calculateSubcooling(
  refrigerant: string,
  liquidPsig: number,
  lineTempF: number,
  options?: ElevationOptions,
): number | null {
  const { bubbleTempF } = calculateSaturationTemperature(refrigerant, liquidPsig, options);
  return bubbleTempF === null ? null : bubbleTempF - lineTempF;
}

export function isBlend(refrigerant: string): boolean {
  const { bubble, dew } = getCurves(refrigerant);
  return bubble !== dew;
}

/** Returns the range that at least one of `curves` covers. */
export function getTableRange(
  refrigerant: string,
  curves: readonly SaturationCurve[],
  options?: ElevationOptions,
): { minTempF: number; maxTempF: number; minPsig: number; maxPsig: number } {
  const table = getCurves(refrigerant);
  const pressuresPsig = curves.flatMap((curve) => table[curve]);
  const offsetPsi = calculateGaugeOffsetPsi(options);
  return {
    minTempF: MIN_TABLE_TEMP_F,
    maxTempF: MIN_TABLE_TEMP_F + table.bubble.length - 1,
    minPsig: Math.min(...pressuresPsig) + offsetPsi,
    maxPsig: Math.max(...pressuresPsig) + offsetPsi,
  };
}
