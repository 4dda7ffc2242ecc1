import type { Measurements } from '@coilside/domain';
import {
  formatTubeSize,
  listCommonCapacitorSizes,
  listCommonMounts,
  listCommonTubeSizes,
} from '@coilside/domain/lookup';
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
    listPresets: (capacityBtuh) => listCommonTubeSizes(name, capacityBtuh).map(String),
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
    listPresets: (capacityBtuh) => listCommonCapacitorSizes(capacityBtuh).map(String),
  },
  {
    name: 'mountIn',
    letter: 'E',
    label: 'Bolt spacing',
    hint: 'Center to center, inches',
    unit: 'in',
    formatValue: (value) => `${value.replace('x', ' × ')} in`,
    listPresets: listCommonMounts,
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
