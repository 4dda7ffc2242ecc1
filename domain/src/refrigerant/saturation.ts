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

function interpolatePressure(pressuresPsig: readonly number[], tempF: number): number | null {
  const fractionalIndex = tempF - MIN_TABLE_TEMP_F;
  const lowerPsig = pressuresPsig[Math.floor(fractionalIndex)];
  const upperPsig = pressuresPsig[Math.ceil(fractionalIndex)];
  if (lowerPsig === undefined || upperPsig === undefined) return null;
  return lowerPsig + (upperPsig - lowerPsig) * (fractionalIndex % 1);
}

/** Each temperature is null when `pressurePsig` is outside its curve. Throws for an unknown `refrigerant`. */
export function calculateSaturationTemperature(
  refrigerant: string,
  pressurePsig: number,
): { bubbleTempF: number | null; dewTempF: number | null } {
  const { bubble, dew } = getCurves(refrigerant);
  return {
    bubbleTempF: interpolateTemperature(bubble, pressurePsig),
    dewTempF: interpolateTemperature(dew, pressurePsig),
  };
}

/** Both pressures are null when `tempF` is outside the table. Throws for an unknown `refrigerant`. */
export function calculateSaturationPressure(
  refrigerant: string,
  tempF: number,
): { bubblePsig: number | null; dewPsig: number | null } {
  const { bubble, dew } = getCurves(refrigerant);
  return { bubblePsig: interpolatePressure(bubble, tempF), dewPsig: interpolatePressure(dew, tempF) };
}

/** Returns the line temperature minus the dew temperature in °F, or null outside the dew curve. */
export function calculateSuperheat(
  refrigerant: string,
  suctionPsig: number,
  lineTempF: number,
): number | null {
  const { dewTempF } = calculateSaturationTemperature(refrigerant, suctionPsig);
  return dewTempF === null ? null : lineTempF - dewTempF;
}

/** Returns the bubble temperature minus the line temperature in °F, or null outside the bubble curve. */
export function calculateSubcooling(
  refrigerant: string,
  liquidPsig: number,
  lineTempF: number,
): number | null {
  const { bubbleTempF } = calculateSaturationTemperature(refrigerant, liquidPsig);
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
): { minTempF: number; maxTempF: number; minPsig: number; maxPsig: number } {
  const table = getCurves(refrigerant);
  const pressuresPsig = curves.flatMap((curve) => table[curve]);
  return {
    minTempF: MIN_TABLE_TEMP_F,
    maxTempF: MIN_TABLE_TEMP_F + table.bubble.length - 1,
    minPsig: Math.min(...pressuresPsig),
    maxPsig: Math.max(...pressuresPsig),
  };
}
