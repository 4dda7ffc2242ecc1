import { convertQuantity, INPUT_QUANTITIES, type InputField, type Units } from '@coilside/domain';
import type { CalculationInput } from '@coilside/domain/refrigerant';
import { mapValues, round } from 'es-toolkit';

/** A measurement in the units in which it was typed. It is converted only when read, so it never drifts. */
interface Entry {
  text: string;
  value: number | null;
  units: Units;
}

export type Entries = Partial<Record<InputField, Entry>>;

function getEntryValue(entries: Entries, field: InputField, units: Units): number | undefined {
  const entry = entries[field];
  if (entry?.value == null) return undefined;
  return convertQuantity(INPUT_QUANTITIES[field], entry.value, entry.units, units);
}

export function getEntryValues(entries: Entries, units: Units): Pick<CalculationInput, InputField> {
  const values = mapValues(INPUT_QUANTITIES, (_, field) => getEntryValue(entries, field, units));
  return { ...values, pressure: values.pressure ?? null, temperature: values.temperature ?? null };
}

/** Returns the text as typed, or its conversion to one decimal if it was typed in other units. */
export function getEntryText(entries: Entries, field: InputField, units: Units): string {
  const entry = entries[field];
  const value = getEntryValue(entries, field, units);
  return value === undefined || entry?.units === units ? (entry?.text ?? '') : String(round(value, 1));
}

export function createEntries(input: CalculationInput): Entries {
  return mapValues(INPUT_QUANTITIES, (_, field) => {
    const value = input[field];
    return value == null ? undefined : { text: String(round(value, 2)), value, units: input.units };
  });
}
