import { crossRefQuerySchema, type NameplateField, normalizeSerial, serialSchema } from '@coilside/domain';
import { COMPRESSOR_REFRIGERANTS, STANDARD_SUPPLIES } from '@coilside/domain/lookup';
import { uniq } from 'es-toolkit';

/** An empty text is a missing value. */
export type PlateValues = Record<NameplateField, string>;

interface FieldText {
  label: string;
  unit?: string;
  /** The usual values, which are picked with one tap. */
  choices?: readonly string[];
}

export const FIELD_TEXTS: Record<NameplateField, FieldText> = {
  model: { label: 'Model' },
  serial: { label: 'Serial' },
  voltage: { label: 'Voltage', unit: 'V', choices: uniq(STANDARD_SUPPLIES.map(({ voltage }) => voltage)) },
  phase: { label: 'Phase', unit: 'phase', choices: ['1', '3'] },
  refrigerant: { label: 'Refrigerant', choices: COMPRESSOR_REFRIGERANTS.slice(0, 8) },
  lra: { label: 'LRA', unit: 'A' },
};

export const RATING_FIELDS = ['voltage', 'phase', 'refrigerant', 'lra'] as const;

export function formatFieldValue(field: NameplateField, value: string): string {
  const { unit } = FIELD_TEXTS[field];
  return unit ? `${value} ${unit}` : value;
}

/** Returns `text` in the form that a lookup takes, or the reason why it is invalid. */
export function parseFieldText(field: NameplateField, text: string): { value: string; error?: string } {
  if (text.trim() === '') return { value: '' };
  const { data = '', error } =
    field === 'serial'
      ? serialSchema.safeParse(normalizeSerial(text) ?? text)
      : crossRefQuerySchema.shape[field].safeParse(
          field === 'lra' ? text.replace(',', '.') : text.toUpperCase(),
        );
  return { value: String(data), error: error?.issues[0]?.message };
}
