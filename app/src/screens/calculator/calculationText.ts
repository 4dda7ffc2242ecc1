import {
  calculateVacuumInHg,
  type CalculationKind,
  formatElevation,
  formatQuantity,
  formatTenths,
  type InputField,
  isLineCalculation,
  UNIT_SYMBOLS,
  type Units,
} from '@coilside/domain';
import {
  type Calculation,
  type CalculationInput,
  listApplicableCurves,
  type SaturationCurve,
} from '@coilside/domain/refrigerant';
import { compact } from 'es-toolkit';

export const OUT_OF_RANGE_MESSAGE = 'Outside table range';
export const NEGATIVE_RESULT_MESSAGE = 'Check readings: negative value';

export const RESULT_TITLES: Record<CalculationKind, string> = {
  pressureToTemperature: 'Saturation temp',
  temperatureToPressure: 'Saturation pressure',
  superheat: 'Superheat',
  subcooling: 'Subcooling',
};

export const FIELD_LABELS: Record<CalculationKind, Partial<Record<InputField, string>>> = {
  pressureToTemperature: { pressure: 'Pressure' },
  temperatureToPressure: { temperature: 'Temperature' },
  superheat: {
    pressure: 'Suction pressure',
    temperature: 'Suction line temp',
    wetBulbTemp: 'Indoor wet bulb',
    outdoorTemp: 'Outdoor temp',
  },
  subcooling: {
    pressure: 'Liquid pressure',
    temperature: 'Liquid line temp',
    targetSubcooling: 'Target subcooling on the plate',
  },
};

const CURVE_LABELS: Record<SaturationCurve, string> = { dew: 'Dew (vapor)', bubble: 'Bubble (liquid)' };

interface ResultFigure {
  /** Present when the result has one figure for each curve. */
  label?: string;
  /** Null when an input is missing or outside the figure's curve. */
  value: number | null;
  unit: string;
  vacuumText?: string;
}

export function formatVacuum(pressure: number | null, units: Units): string | undefined {
  const vacuumInHg = pressure === null ? null : calculateVacuumInHg(pressure, units);
  return vacuumInHg === null ? undefined : `${formatTenths(vacuumInHg)} inHg vacuum`;
}

export function listResultFigures(calculation: Calculation): ResultFigure[] {
  const { input, points } = calculation;
  const symbols = UNIT_SYMBOLS[input.units];
  if (isLineCalculation(input.kind)) {
    return [
      {
        value: calculation.status === 'complete' ? calculation.result : null,
        unit: symbols.temperatureDifference,
      },
    ];
  }
  const quantity = input.kind === 'pressureToTemperature' ? 'temperature' : 'pressure';
  const curves = listApplicableCurves(input);
  return curves.map((curve) => {
    const value = points.find((point) => point.curve === curve)?.[quantity] ?? null;
    return {
      label: curves.length > 1 ? CURVE_LABELS[curve] : undefined,
      value,
      unit: symbols[quantity],
      vacuumText: quantity === 'pressure' ? formatVacuum(value, input.units) : undefined,
    };
  });
}

/** Returns "At 118.0 psig" or "At 68.5 psig and 52.0 °F · 5,280 ft". */
export function describeInput({ pressure, temperature, units, elevationFt }: CalculationInput): string {
  const measurements = compact([
    pressure !== null && formatQuantity('pressure', pressure, units),
    temperature !== null && formatQuantity('temperature', temperature, units),
  ]);
  return `At ${measurements.join(' and ')}${elevationFt ? ` · ${formatElevation(elevationFt, units)}` : ''}`;
}

/** Returns the line under the result: its derivation, the valid range, or the next input to enter. */
export function explainResult(calculation: Calculation): string {
  const { input, points } = calculation;
  const { kind, refrigerant, units, temperature } = input;
  if (calculation.status === 'out_of_range') {
    const { quantity, min, max } = calculation;
    return `${FIELD_LABELS[kind][quantity]} must be ${formatTenths(min)} to ${formatQuantity(quantity, max, units)}`;
  }
  const [point] = points;
  const saturationText =
    point && `${formatQuantity('temperature', point.temperature, units)} saturation (${point.curve})`;
  if (calculation.status === 'incomplete') {
    return saturationText
      ? `${saturationText}. Enter the line temp.`
      : `Enter the ${FIELD_LABELS[kind][calculation.quantity]?.toLowerCase()}`;
  }
  if (isLineCalculation(kind) && temperature !== null) {
    const lineText = `${formatQuantity('temperature', temperature, units)} line`;
    return kind === 'superheat' ? `${lineText} − ${saturationText}` : `${saturationText} − ${lineText}`;
  }
  return listApplicableCurves(input).length > 1
    ? 'Use dew for superheat, bubble for subcooling'
    : `Dew and bubble are the same for ${refrigerant}`;
}
