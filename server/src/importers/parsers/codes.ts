import { expandUpcE, normalizeGtin } from '@coilside/domain';
import { attempt } from 'es-toolkit';
import { CellError } from '../errors';
import type { CellParser } from '../types';
import { parseCode } from './text';

/** Data tools write a code that they took for a number as `75040.0`. */
const ZERO_FRACTION = /\.0{1,2}$/;

export const parseUpc: CellParser<string | null> = (text, context, numericCell) => {
  const digits = parseCode(text, context, numericCell).replace(ZERO_FRACTION, '').replace(/[ -]/g, '');
  if (/^0+$/.test(digits)) return null;
  // Eight digits that start with 0 are a UPC-E, which a scanner can report in its 12-digit form.
  const expandedUpc = digits.startsWith('0') && expandUpcE(digits);
  if (expandedUpc) return expandedUpc;
  if (normalizeGtin(digits)) return digits;
  if (/^(\d{8}|\d{12,14})$/.test(digits)) {
    context.addWarning('has a wrong check digit, so a scan will not find it; it was stored as given');
    return digits;
  }
  if (!/^\d{9,11}$/.test(digits)) throw new CellError('must be a UPC or EAN of 8, 12, 13 or 14 digits');
  const paddedDigits = digits.padStart(12, '0');
  if (!normalizeGtin(paddedDigits)) {
    throw new CellError(
      `has ${digits.length} digits, and leading zeros do not make it a valid UPC; export all 12 digits as Text`,
    );
  }
  context.addWarning(`had lost its leading zeros, and was stored as ${paddedDigits}`);
  return paddedDigits;
};

/** Parses a ZIP code, restoring the leading zeros that a spreadsheet drops, or a Canadian postal code. */
export const parseZip: CellParser<string> = (...cell) => {
  const code = parseCode(...cell)
    .replace(ZERO_FRACTION, '')
    .toUpperCase();
  if (/^[A-Z]\d[A-Z] ?\d[A-Z]\d$/.test(code)) return code;
  const [, zip, extension] = /^(\d{3,5})(?:[- ]?(\d{4}))?$/.exec(code) ?? [];
  if (!zip) throw new CellError('must be a ZIP code, such as 75040 or 75040-1234');
  return zip.padStart(5, '0') + (extension ? `-${extension}` : '');
};

export const parsePhone: CellParser<string> = (...cell) => {
  const phone = parseCode(...cell);
  if (phone.replace(/\D/g, '').length < 7)
    throw new CellError('must be a phone number, such as 972-555-0100');
  return phone;
};

export function parseTimeZone(text: string): string {
  const timeZone = text.replaceAll(' ', '_');
  const [, canonicalName] = attempt(
    () => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
  );
  // An abbreviation such as EST is a fixed offset, which is wrong during daylight saving time.
  if (!canonicalName || !/\/|^UTC$/i.test(timeZone)) {
    throw new CellError('must be an IANA time zone, such as America/Chicago');
  }
  return canonicalName.toLowerCase() === timeZone.toLowerCase() ? canonicalName : timeZone;
}
