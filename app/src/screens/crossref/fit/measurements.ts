import type { Measurements } from '@coilside/domain';
import { formatTubeSize } from '@coilside/domain/lookup';
import type { CrossRefParams } from '../../../navigation/routes';

export type MeasurementName = keyof Measurements;

export interface Measurement {
  name: MeasurementName;
  /** Marks the measurement in the drawing. */
  letter: string;
  label: string;
  hint: string;
  unit: string;
  formatValue(value: string): string;
  /** Returns the values that one tap enters, for a compressor of `capacityBtuh`. */
  listPresets(capacityBtuh: number): string[];
}

/** Outside diameters of refrigeration tube, in inches. */
export const TUBE_SIZES_IN = [3, 4, 5, 6, 8, 10, 12, 14, 18, 22, 26, 34, 42, 50].map((sixteenths) =>
  String(sixteenths / 16),
);
const PRESET_COUNT = 3;

/** The smallest tubes that compressors of up to `maxBtuh` commonly have, in inches. */
const COMMON_TUBES = [
  { maxBtuh: 5_000, suctionIn: 1 / 4, dischargeIn: 3 / 16 },
  { maxBtuh: 15_000, suctionIn: 1 / 2, dischargeIn: 5 / 16 },
  { maxBtuh: 70_000, suctionIn: 5 / 8, dischargeIn: 3 / 8 },
  { maxBtuh: Infinity, suctionIn: 9 / 8, dischargeIn: 3 / 4 },
];

function createTubeMeasurement(
  name: 'suctionIn' | 'dischargeIn',
  letter: string,
  label: string,
): Measurement {
  return {
    name,
    letter,
    label,
    hint: 'Outside of the tube, inches',
    unit: 'in',
    formatValue: (value) => formatTubeSize(Number(value)),
    listPresets(capacityBtuh) {
      const smallestSize = COMMON_TUBES.find(({ maxBtuh }) => capacityBtuh <= maxBtuh)?.[name] ?? 0;
      return TUBE_SIZES_IN.filter((size) => Number(size) >= smallestSize).slice(0, PRESET_COUNT);
    },
  };
}

export const MEASUREMENTS: [Measurement, ...Measurement[]] = [
  createTubeMeasurement('suctionIn', 'A', 'Suction'),
  createTubeMeasurement('dischargeIn', 'B', 'Discharge'),
  {
    name: 'lra',
    letter: 'C',
    label: 'LRA',
    hint: 'Locked rotor amps, on the plate',
    unit: 'A',
    formatValue: (value) => `${value} A`,
    listPresets: () => [],
  },
  {
    name: 'capacitorMfd',
    letter: 'D',
    label: 'Capacitor',
    hint: 'Run capacitor, HERM side, µF',
    unit: 'µF',
    formatValue: (value) => `${value} µF`,
    listPresets(capacityBtuh) {
      if (capacityBtuh < 18_000) return ['15', '25', '30'];
      return capacityBtuh < 40_000 ? ['35', '40', '45'] : ['60', '70', '80'];
    },
  },
  {
    name: 'mountIn',
    letter: 'E',
    label: 'Bolt spacing',
    hint: 'Center to center, inches',
    unit: 'in',
    formatValue: (value) => `${value.replace('x', ' × ')} in`,
    listPresets: (capacityBtuh) => (capacityBtuh <= 5_000 ? ['6.5x4', '8x4.8'] : ['7.5x7.5', '8x4.8']),
  },
  {
    name: 'clearanceIn',
    letter: 'F',
    label: 'Clearance',
    hint: 'Base pan to what is above, inches',
    unit: 'in',
    formatValue: (value) => `${value} in`,
    listPresets: () => [],
  },
];

export function countMeasurements(params: CrossRefParams): number {
  return MEASUREMENTS.filter(({ name }) => params[name]).length;
}
