import { convertQuantity, type Units } from '@coilside/domain';
import type { CalculationInput, MeasuredQuantity } from '@coilside/domain/refrigerant';
import { round } from 'es-toolkit';

/** A measurement in the units in which it was typed. It is converted only when read, so it never drifts. */
interface Entry {
  text: string;
  value: number | null;
  units: Units;
}

export type Entries = Partial<Record<MeasuredQuantity, Entry>>;

function getEntryValue(entries: Entries, quantity: MeasuredQuantity, units: Units): number | null {
  const entry = entries[quantity];
  return entry?.value == null ? null : convertQuantity(quantity, entry.value, entry.units, units);
}

export function getEntryValues(entries: Entries, units: Units): Pick<CalculationInput, MeasuredQuantity> {
  return {
    pressure: getEntryValue(entries, 'pressure', units),
    temperature: getEntryValue(entries, 'temperature', units),
  };
}

/** Returns the text as typed, or its conversion to one decimal if it was typed in other units. */
export function getEntryText(entries: Entries, quantity: MeasuredQuantity, units: Units): string {
  const entry = entries[quantity];
  const value = getEntryValue(entries, quantity, units);
  return value === null || entry?.units === units ? (entry?.text ?? '') : String(round(value, 1));
}

export function createEntries({ pressure, temperature, units }: CalculationInput): Entries {
  const createEntry = (value: number | null): Entry | undefined =>
    value === null ? undefined : { text: String(round(value, 2)), value, units };
  return { pressure: createEntry(pressure), temperature: createEntry(temperature) };
}
