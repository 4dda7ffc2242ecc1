import { normalizeGtin } from '../catalog/gtin';
import { serialSchema } from '../schemas';

const MIN_SERIAL_DIGIT_COUNT = 4;
const MEASUREMENT_PATTERN = /^(\d+(BTUH?|CFM|MFD|PSIG?|RPM|UF|VAC|VOLTS?)|\d{1,2}X\d{1,2}X\d)$/;

/** Returns `text` as a serial without its separators, or null when that is not a valid serial. */
export function normalizeSerial(text: string): string | null {
  return serialSchema.safeParse(text.replace(/[\s._/\u2010-\u2015-]/g, '')).data ?? null;
}

/** Returns the serial to offer as "Use AB1234CD", when only separators make `input` invalid. */
export function suggestSerial(input: string): string | null {
  return serialSchema.safeParse(input).success ? null : normalizeSerial(input);
}

/** Returns the serial that a search `query` could be. A word, a measurement or a barcode number is none. */
export function detectSerial(query: string): string | null {
  const serial = serialSchema.safeParse(query).data;
  if (!serial || MEASUREMENT_PATTERN.test(serial) || normalizeGtin(serial)) return null;
  return serial.replace(/\D/g, '').length >= MIN_SERIAL_DIGIT_COUNT ? serial : null;
}
