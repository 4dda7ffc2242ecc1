import { normalizeGtin } from '../catalog/gtin';
import { serialSchema } from '../schemas';

const MIN_SERIAL_DIGIT_COUNT = 4;
const MEASUREMENT_PATTERN = /^(\d+(BTUH?|CFM|MFD|PSIG?|RPM|UF|VAC|VOLTS?)|\d{1,2}X\d{1,2}X\d)$/;
const UNIT_PATTERN = /\b\d{1,3} ?(a|amps?|ft|hp|hz|in|kw|mfd|ph|uf|v|vac|volts?|w|x)\b/i;

/** Returns `text` as a serial without its separators, or null when that is not a valid serial. */
export function normalizeSerial(text: string): string | null {
  return serialSchema.safeParse(text.replace(/[\s._/\u2010-\u2015-]/g, '')).data ?? null;
}

/** Returns the serial to offer as "Use AB1234CD", when only separators make `input` invalid. */
export function suggestSerial(input: string): string | null {
  return serialSchema.safeParse(input).success ? null : normalizeSerial(input);
}

/** Separators also occur in sizes and phrases, such as `45/5 370v`, `208-230v` and `fan motor 1075`. */
function isGroupedNumber(text: string): boolean {
  const isPhrase = /\s/.test(text) && /\b[a-z]{3,}\b/i.test(text);
  return !isPhrase && !/[./]/.test(text) && !UNIT_PATTERN.test(text);
}

/** Returns the serial that a typed `query` could be. A word, a measurement or a barcode number is none. */
export function detectSerial(query: string): string | null {
  const serial = isGroupedNumber(query) ? normalizeSerial(query) : serialSchema.safeParse(query).data;
  if (!serial || MEASUREMENT_PATTERN.test(serial) || normalizeGtin(serial)) return null;
  return serial.replace(/\D/g, '').length >= MIN_SERIAL_DIGIT_COUNT ? serial : null;
}
