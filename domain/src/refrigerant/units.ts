import { round } from 'es-toolkit';
import type { Units } from '../schemas';

/** Pressure is gauge pressure in both unit systems. */
export type Quantity = 'pressure' | 'temperature' | 'temperatureDifference' | 'elevation';

const KPA_PER_PSI = 6.89476;
const PSI_PER_INCH_OF_MERCURY = 0.491154;
export const ATMOSPHERIC_PRESSURE_PSI = 14.696;
/** Removes floating-point error, which would put 150 °F outside the table after a round trip through °C. */
const ROUND_TRIP_PRECISION = 9;

/** metric = (imperial − offset) × factor */
const CONVERSIONS: Record<Quantity, { offset: number; factor: number }> = {
  pressure: { offset: 0, factor: KPA_PER_PSI },
  temperature: { offset: 32, factor: 1 / 1.8 },
  temperatureDifference: { offset: 0, factor: 1 / 1.8 },
  elevation: { offset: 0, factor: 0.3048 },
};

export const UNIT_SYMBOLS: Record<Units, Record<Quantity, string>> = {
  imperial: { pressure: 'psig', temperature: '°F', temperatureDifference: '°F', elevation: 'ft' },
  metric: { pressure: 'kPa', temperature: '°C', temperatureDifference: '°C', elevation: 'm' },
};

export function convertQuantity(quantity: Quantity, value: number, from: Units, to: Units): number {
  if (from === to) return value;
  const { offset, factor } = CONVERSIONS[quantity];
  return to === 'metric' ? (value - offset) * factor : round(value / factor + offset, ROUND_TRIP_PRECISION);
}

export interface InputRange {
  min: number;
  max: number;
}

/** Converts an imperial range to `units`, and rounds it inward to one decimal, so that each limit is a valid input. */
export function convertInputRange(quantity: Quantity, { min, max }: InputRange, units: Units): InputRange {
  return {
    min: Math.ceil(convertQuantity(quantity, min, 'imperial', units) * 10) / 10,
    max: Math.floor(convertQuantity(quantity, max, 'imperial', units) * 10) / 10,
  };
}

/** Returns inches of mercury below atmospheric pressure, or null if `pressure` is not a possible vacuum. */
export function calculateVacuumInHg(pressure: number, units: Units): number | null {
  const vacuumPsi = -convertQuantity('pressure', pressure, units, 'imperial');
  return vacuumPsi > 0 && vacuumPsi <= ATMOSPHERIC_PRESSURE_PSI ? vacuumPsi / PSI_PER_INCH_OF_MERCURY : null;
}

/** Formats `value` with one decimal, never as "-0.0". */
export function formatTenths(value: number): string {
  return round(value, 1).toFixed(1);
}

export function formatQuantity(quantity: Quantity, value: number, units: Units): string {
  return `${formatTenths(value)} ${UNIT_SYMBOLS[units][quantity]}`;
}

/** Returns such as "5,280 ft" or "1,609 m". */
export function formatElevation(elevationFt: number, units: Units): string {
  const elevation = Math.round(convertQuantity('elevation', elevationFt, 'imperial', units)) || 0;
  return `${elevation.toLocaleString('en-US')} ${UNIT_SYMBOLS[units].elevation}`;
}
