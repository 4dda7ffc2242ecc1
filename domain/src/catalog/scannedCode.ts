import { compact, uniq } from 'es-toolkit';
import { MAX_MODEL_NUMBER_LENGTH, MAX_QUERY_LENGTH } from '../schemas';
import { normalizeSerial } from '../warranty/serial';
import { normalizeGtin } from './gtin';
import {
  readDataIdentifierFields,
  readGs1Fields,
  readLabelledFields,
  readUrlFields,
  type ScannedFields,
} from './scannedFields';

/** The values in the text of a code. `classifyText` says what they can be. */
export interface ScannedCode {
  /** A GTIN-14. */
  gtin: string | null;
  /** Candidate part and model numbers, most specific first. */
  partNumbers: string[];
  /** The value that the code labels as its model. */
  model: string | null;
  serial: string | null;
}

/** An AIM symbology identifier such as `]C1`, and control characters such as a leading FNC1. */
const SCANNER_PREFIX_PATTERN = /^(\][A-Za-z]\d)?[^!-~]*/;
/** The AIM identifiers of GS1-128, GS1 DataBar, GS1 DataMatrix and GS1 QR Code, and a leading FNC1. */
const GS1_PREFIXES = [']C1', ']e0', ']d2', ']Q3', '\u001d'];

function isPartNumberLike(text: string): boolean {
  return (
    text.length <= MAX_QUERY_LENGTH && /^[ -~]+$/.test(text) && /[a-z\d]/i.test(text) && !/[:;=]/.test(text)
  );
}

/** A labelled value runs to the end of its line, which can hold other text: `AB1234CD Made in USA`. */
function getFirstWord(value = ''): string {
  return value.replace(/\s.*/s, '');
}

function readSerial(text = ''): string | null {
  return /\d/.test(text) ? normalizeSerial(text) : null;
}

function interpretFields({ gtin = '', partNo, model, serial }: ScannedFields): ScannedCode {
  const modelNumber = getFirstWord(model);
  return {
    gtin: normalizeGtin(getFirstWord(gtin)) ?? normalizeGtin(getFirstWord(partNo)),
    partNumbers: uniq(compact([partNo, getFirstWord(partNo), model, modelNumber])).filter(isPartNumberLike),
    model:
      isPartNumberLike(modelNumber) && modelNumber.length <= MAX_MODEL_NUMBER_LENGTH ? modelNumber : null,
    serial: readSerial(getFirstWord(serial)) ?? readSerial(serial),
  };
}

function removeScannerPrefix(code: string): string {
  return code.replace(SCANNER_PREFIX_PATTERN, '').trim();
}

/** Returns the values that `code` labels in any of the known formats, or null for a bare text. */
export function readCodeFields(code: string): ScannedFields | null {
  const text = removeScannerPrefix(code);
  const isMarkedGs1 = GS1_PREFIXES.some((prefix) => code.startsWith(prefix));
  return (
    readUrlFields(text) ??
    readGs1Fields(text, isMarkedGs1) ??
    readDataIdentifierFields(text) ??
    readLabelledFields(text)
  );
}

/** Reads a GTIN, part number, model or serial out of the text of a barcode. */
export function parseScannedCode(code: string): ScannedCode {
  const text = removeScannerPrefix(code);
  const fields = readCodeFields(code);
  if (fields) return interpretFields(fields);
  const gtin = normalizeGtin(text);
  return {
    gtin,
    partNumbers: [text].filter(isPartNumberLike),
    model: null,
    serial: gtin ? null : readSerial(text),
  };
}
