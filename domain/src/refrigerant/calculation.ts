import { round } from 'es-toolkit';
import type { Units } from '../schemas';
import { type CalculationKind, isLineCalculation, type TargetField } from './calculationKind';
import type { ElevationOptions } from './elevation';
import type { RefrigerantName } from './refrigerants';
import {
  calculateSaturationPressure,
  calculateSaturationTemperature,
  calculateSubcooling,
  calculateSuperheat,
  getTableRange,
  isBlend,
  type SaturationCurve,
} from './saturation';
import { MAX_TABLE_TEMP_F, MIN_TABLE_TEMP_F } from './saturationTable';
import { convertInputRange, convertQuantity } from './units';

export type MeasuredQuantity = 'pressure' | 'temperature';

/** Every number except `elevationFt` is in `units`. `pressure` and `temperature` are null until entered. */
export interface CalculationInput
  extends Record<MeasuredQuantity, number | null>, Partial<Record<TargetField, number>>, ElevationOptions {
  kind: CalculationKind;
  refrigerant: RefrigerantName;
  units: Units;
}

export interface SaturationPoint extends Record<MeasuredQuantity, number> {
  curve: SaturationCurve;
}

type Outcome =
  | { status: 'incomplete'; quantity: MeasuredQuantity }
  | { status: 'out_of_range'; quantity: MeasuredQuantity; min: number; max: number }
  /** `isNegative` applies to superheat and subcooling, as displayed to one decimal. */
  | { status: 'complete'; point: SaturationPoint; result: number; isNegative: boolean };

/** Every number is in `input.units`. `points` has one item for each applicable curve that covers the input. */
export type Calculation = Outcome & { input: CalculationInput; points: SaturationPoint[] };
export type CompleteCalculation = Extract<Calculation, { status: 'complete' }>;

export function listApplicableCurves({ kind, refrigerant }: CalculationInput): SaturationCurve[] {
  if (kind === 'subcooling') return ['bubble'];
  return kind !== 'superheat' && isBlend(refrigerant) ? ['dew', 'bubble'] : ['dew'];
}

/** Returns the point of `curve` at which `quantity` equals `value`, or null outside the curve. */
export function findSaturationPoint(
  { refrigerant, units, elevationFt }: CalculationInput,
  curve: SaturationCurve,
  quantity: MeasuredQuantity,
  value: number,
): SaturationPoint | null {
  const imperialValue = convertQuantity(quantity, value, units, 'imperial');
  if (quantity === 'pressure') {
    const tempF = calculateSaturationTemperature(refrigerant, imperialValue, { elevationFt })[
      `${curve}TempF`
    ];
    if (tempF === null) return null;
    return { curve, pressure: value, temperature: convertQuantity('temperature', tempF, 'imperial', units) };
  }
  const psig = calculateSaturationPressure(refrigerant, imperialValue, { elevationFt })[`${curve}Psig`];
  if (psig === null) return null;
  return { curve, pressure: convertQuantity('pressure', psig, 'imperial', units), temperature: value };
}

function buildRangeOutcome(input: CalculationInput, quantity: MeasuredQuantity): Outcome {
  const range = getTableRange(input.refrigerant, listApplicableCurves(input), input);
  // A line can be warmer than the critical point at which a table ends.
  const maxTempF = input.kind === 'temperatureToPressure' ? range.maxTempF : MAX_TABLE_TEMP_F;
  const [min, max] = quantity === 'pressure' ? [range.minPsig, range.maxPsig] : [range.minTempF, maxTempF];
  return { status: 'out_of_range', quantity, ...convertInputRange(quantity, { min, max }, input.units) };
}

function evaluateLineTemperature(input: CalculationInput, point: SaturationPoint): Outcome {
  const { kind, refrigerant, units, temperature } = input;
  if (temperature === null) return { status: 'incomplete', quantity: 'temperature' };
  const lineTempF = convertQuantity('temperature', temperature, units, 'imperial');
  if (lineTempF < MIN_TABLE_TEMP_F || lineTempF > MAX_TABLE_TEMP_F)
    return buildRangeOutcome(input, 'temperature');
  const pressurePsig = convertQuantity('pressure', point.pressure, units, 'imperial');
  const calculateDifference = kind === 'superheat' ? calculateSuperheat : calculateSubcooling;
  const differenceF = calculateDifference(refrigerant, pressurePsig, lineTempF, input);
  if (differenceF === null) return buildRangeOutcome(input, 'pressure');
  const result = convertQuantity('temperatureDifference', differenceF, 'imperial', units);
  return { status: 'complete', point, result, isNegative: round(result, 1) < 0 };
}

export function evaluateCalculation(input: CalculationInput): Calculation {
  const quantity = input.kind === 'temperatureToPressure' ? 'temperature' : 'pressure';
  const value = input[quantity];
  if (value === null) return { input, points: [], status: 'incomplete', quantity };
  const points = listApplicableCurves(input).flatMap(
    (curve) => findSaturationPoint(input, curve, quantity, value) ?? [],
  );
  const [point] = points;
  if (!point) return { input, points, ...buildRangeOutcome(input, quantity) };
  if (isLineCalculation(input.kind)) return { input, points, ...evaluateLineTemperature(input, point) };
  const result = quantity === 'pressure' ? point.temperature : point.pressure;
  return { input, points, status: 'complete', point, result, isNegative: false };
}
