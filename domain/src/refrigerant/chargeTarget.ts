import { round } from 'es-toolkit';
import type { Calculation, CalculationInput } from './calculation';
import { INPUT_QUANTITIES, TARGET_FIELDS, type TargetField } from './calculationKind';
import { OUTDOOR_RANGE_F, TARGET_SUPERHEAT_TABLE, WET_BULB_RANGE_F } from './targetSuperheatTable';
import { convertInputRange, convertQuantity, type InputRange } from './units';

/** The calculation by which a system with each metering device is charged. */
export const CHARGING_MODES = { unspecified: null, fixedOrifice: 'superheat', txv: 'subcooling' } as const;
export type MeteringDevice = keyof typeof CHARGING_MODES;

/** With less superheat, liquid can reach the compressor. */
export const MIN_SAFE_SUPERHEAT_F = 5;
const SUPERHEAT_TOLERANCE_F = 5;
const SUBCOOLING_TOLERANCE_F = 3;

const INPUT_RANGES_F: Record<TargetField, InputRange> = {
  wetBulbTemp: WET_BULB_RANGE_F,
  outdoorTemp: OUTDOOR_RANGE_F,
  targetSubcooling: { min: 1, max: 30 },
};

/** `near_saturation` is a superheat that is within the tolerance, but under `MIN_SAFE_SUPERHEAT_F`. */
export type TargetComparison = 'below' | 'near_saturation' | 'within' | 'above';

export interface TargetBand {
  value: number;
  tolerance: number;
}

/** Every number is in the units of the calculation, and rounded as it is displayed. */
export type ChargeTarget =
  | { status: 'incomplete' }
  | ({ status: 'out_of_range'; field: TargetField } & InputRange)
  /** The table's superheat would be under `MIN_SAFE_SUPERHEAT_F`. */
  | { status: 'too_low' }
  /** `comparison` is null until the calculation has a result. */
  | ({ status: 'available'; comparison: TargetComparison | null } & TargetBand);

/** Interpolates between the whole numbers around `position`. If one has no value, it returns the nearer one's. */
function interpolateValue(
  position: number,
  getValue: (wholePosition: number) => number | undefined,
): number | undefined {
  const lowerValue = getValue(Math.floor(position));
  const upperValue = getValue(Math.ceil(position));
  if (lowerValue === undefined || upperValue === undefined) return getValue(Math.round(position));
  return lowerValue + (upperValue - lowerValue) * (position % 1);
}

/** Returns the target for a fixed orifice in °F, or null outside the table and where it would be under 5 °F. */
export function calculateTargetSuperheat(wetBulbTempF: number, outdoorTempF: number): number | null {
  const targetF = interpolateValue(outdoorTempF, (rowTempF) => {
    const row = TARGET_SUPERHEAT_TABLE[rowTempF] ?? [];
    const firstWetBulbF = WET_BULB_RANGE_F.max + 1 - row.length;
    return interpolateValue(wetBulbTempF, (columnTempF) => row[columnTempF - firstWetBulbF]);
  });
  return targetF ?? null;
}

function convertDifference(differenceF: number, { units }: CalculationInput): number {
  return round(convertQuantity('temperatureDifference', differenceF, 'imperial', units), 1);
}

function getTargetComparison(
  calculation: Calculation,
  { value, tolerance }: TargetBand,
): TargetComparison | null {
  if (calculation.status !== 'complete') return null;
  const { input, isNegative } = calculation;
  const result = round(calculation.result, 1);
  const deviation = round(result - value, 1);
  if (deviation > tolerance) return 'above';
  if (deviation < -tolerance || isNegative) return 'below';
  const isNearSaturation =
    input.kind === 'superheat' && result < convertDifference(MIN_SAFE_SUPERHEAT_F, input);
  return isNearSaturation ? 'near_saturation' : 'within';
}

function compareWithTarget(calculation: Calculation, targetF: number, toleranceF: number): ChargeTarget {
  const { input } = calculation;
  const band = { value: convertDifference(targetF, input), tolerance: convertDifference(toleranceF, input) };
  return { status: 'available', ...band, comparison: getTargetComparison(calculation, band) };
}

/** Compares a superheat with the table for a fixed orifice, or a subcooling with the target on a TXV unit's plate. */
export function evaluateChargeTarget(calculation: Calculation): ChargeTarget {
  const { input } = calculation;
  const valuesF: Partial<Record<TargetField, number>> = {};
  for (const field of TARGET_FIELDS) {
    const value = input[field];
    if (value === undefined) continue;
    const range = convertInputRange(INPUT_QUANTITIES[field], INPUT_RANGES_F[field], input.units);
    const valueF = convertQuantity(INPUT_QUANTITIES[field], value, input.units, 'imperial');
    if (valueF < INPUT_RANGES_F[field].min || valueF > INPUT_RANGES_F[field].max) {
      return { status: 'out_of_range', field, ...range };
    }
    valuesF[field] = valueF;
  }
  const { wetBulbTemp, outdoorTemp, targetSubcooling } = valuesF;
  if (targetSubcooling !== undefined) {
    return compareWithTarget(calculation, targetSubcooling, SUBCOOLING_TOLERANCE_F);
  }
  if (wetBulbTemp === undefined || outdoorTemp === undefined) return { status: 'incomplete' };
  const targetF = calculateTargetSuperheat(wetBulbTemp, outdoorTemp);
  return targetF === null
    ? { status: 'too_low' }
    : compareWithTarget(calculation, targetF, SUPERHEAT_TOLERANCE_F);
}
