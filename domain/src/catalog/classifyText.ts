import { compact, uniq, without } from 'es-toolkit';
import { decodeExactModel } from '../compressor/parser/decodeExactModel';
import { formatModelHeadline } from '../compressor/parser/formatModel';
import { parseCompressorModel } from '../compressor/parser/parseCompressorModel';
import { MAX_MODEL_NUMBER_LENGTH } from '../schemas';
import { detectSerial, normalizeSerial } from '../warranty/serial';
import { listGtinReadings, normalizeGtin } from './gtin';
import { normalizePartNumber } from './partNumber';
import { parseScannedCode, readCodeFields, type ScannedCode } from './scannedCode';

/** A person makes typos and writes phrases. A scanner makes none, but reads prefixes that a label does not print. */
export type TextSource = 'typed' | 'scanned';

export interface SerialReading {
  serial: string;
  /** To look up when `serial` has no record: the S of `SAB1234CD` can be a label's prefix or part of the serial. */
  alternateSerial?: string;
  /** The unit's model, when the text has that too. */
  model?: string;
  /** The text says that this is a serial. Otherwise it is only the last guess. */
  isLabelled: boolean;
}

interface CompressorReading {
  /** As given, since that keeps what the canonical model omits, such as a distributor's voltage digit. */
  text: string;
  /** `model` and `summary` are null when `text` has several readings. */
  model: string | null;
  summary: string | null;
  /** False when a character had to be repaired. */
  isExact: boolean;
}

/** Everything that a text can be, in order of precedence: a catalog product, a compressor model, a serial. */
export interface TextClassification {
  /** GTIN-14s, most specific first. */
  gtins: string[];
  /** Part and model numbers, most specific first. */
  partNumbers: string[];
  compressor: CompressorReading | null;
  serial: SerialReading | null;
  /** What to search the catalog for. Empty when the text holds nothing to search for. */
  searchText: string;
}

/** The data identifier `1P` or the GS1 identifier `240` before a part number. `1P30A` is a contactor's rating. */
const PART_PREFIX_PATTERN = /^(?:1P(?!\d{2,3}A)|240(?=[A-Z]))(\S{4,})$/;
/** The data identifier `S` before a serial, but not the S of `SN-12345`. */
const SERIAL_PREFIX_PATTERN = /^S(?!N-)([A-Z\d-]{6,})$/;
const NUMBER_PAIR_PATTERN = /^([a-z\d./-]{6,})[^a-z\d./-]{1,3}([a-z\d-]{6,})$/i;

function readCompressor(texts: readonly string[], source: TextSource): CompressorReading | null {
  const text = source === 'typed' ? texts[0] : texts.find((candidate) => decodeExactModel(candidate));
  if (!text) return null;
  const result = parseCompressorModel(text);
  if (result.status === 'unrecognized') return null;
  const decoded = result.status === 'ambiguous' ? null : result.decoded;
  return {
    text,
    model: decoded && decoded.model,
    summary: decoded && formatModelHeadline(decoded),
    isExact: result.status === 'decoded',
  };
}

/** Returns the numbers that the bare code `text` can stand for besides itself: a case's item, or what follows `1P`. */
export function listImpliedNumbers(text: string): string[] {
  return compact([
    ...without(listGtinReadings(text), normalizeGtin(text)),
    PART_PREFIX_PATTERN.exec(text)?.[1],
  ]);
}

/** Splits a model and a serial that have no labels, such as `NAC14030A,AB1234CD`. */
function readNumberPair(text: string): { model: string; serial: string } | null {
  const [, model = '', serialText = ''] = NUMBER_PAIR_PATTERN.exec(text) ?? [];
  const serial = detectSerial(serialText);
  const isModel = /\d/.test(model) && /[a-z]/i.test(model) && model.length <= MAX_MODEL_NUMBER_LENGTH;
  return serial && isModel ? { model, serial } : null;
}

/** Reads all of an unlabelled `text` as a serial. A barcode number counts: one numeric serial in ten passes its check. */
function guessSerial(text: string, code: ScannedCode, source: TextSource): SerialReading | null {
  const plainSerial = source === 'typed' ? detectSerial(text) : code.serial;
  const serial = code.gtin ? text : plainSerial;
  if (!serial) return null;
  const unprefixedSerial = normalizeSerial(SERIAL_PREFIX_PATTERN.exec(text)?.[1] ?? '');
  if (!unprefixedSerial) return { serial, isLabelled: false };
  return source === 'scanned'
    ? { serial: unprefixedSerial, alternateSerial: serial, isLabelled: false }
    : { serial, alternateSerial: unprefixedSerial, isLabelled: false };
}

function classifyBareText(
  text: string,
  code: ScannedCode,
  source: TextSource,
): Omit<TextClassification, 'compressor'> {
  const [bareText = ''] = code.partNumbers;
  const pair = readNumberPair(bareText || text);
  const unprefixedNumber = PART_PREFIX_PATTERN.exec(bareText)?.[1];
  return {
    gtins: listGtinReadings(bareText),
    partNumbers: uniq(compact([bareText, unprefixedNumber, pair?.model, pair?.serial])),
    serial: pair ? { ...pair, isLabelled: false } : guessSerial(bareText, code, source),
    searchText: source === 'typed' ? text : (pair?.model ?? unprefixedNumber ?? bareText),
  };
}

function classifyLabelledText(
  text: string,
  { gtin, partNumbers, model, serial }: ScannedCode,
  source: TextSource,
): Omit<TextClassification, 'compressor'> {
  // In "mod motor" or "capacitor for model NAC14030A", what looks like a label is one of the words to search for.
  const isPhrase = source === 'typed' && serial === null && /^\w.*\s/.test(text);
  const searchText = partNumbers[0] ?? gtin ?? serial ?? (source === 'typed' ? text : '');
  return {
    gtins: listGtinReadings(gtin ?? ''),
    partNumbers,
    serial: serial === null ? null : { serial, ...(model && { model }), isLabelled: true },
    searchText: isPhrase ? text : searchText,
  };
}

/** Classifies the text of the search field, a barcode or the serial field. It needs no catalog. */
export function classifyText(input: string, source: TextSource): TextClassification {
  const text = input.trim();
  const code = parseScannedCode(text);
  const hasLabels = readCodeFields(text) !== null;
  const classification = (hasLabels ? classifyLabelledText : classifyBareText)(text, code, source);
  const { partNumbers, searchText, serial } = classification;
  const compressor = readCompressor(source === 'typed' ? [searchText] : partNumbers, source);
  return { ...classification, compressor, serial: compressor?.isExact && !hasLabels ? null : serial };
}

/** Returns the serial that the text holds together with the product number `number`, or null without both. */
export function findSerialBeside(
  { gtins, partNumbers, serial }: TextClassification,
  number: string,
): string | null {
  if (!serial || !(serial.isLabelled || serial.model)) return null;
  const key = normalizePartNumber(number);
  // A nameplate's model can extend the catalog's number with a revision: NAC14036A01.
  const hasNumber = gtins.length > 0 || partNumbers.some((text) => normalizePartNumber(text).startsWith(key));
  if (!hasNumber) return null;
  if (serial.serial !== key) return serial.serial;
  // An unlabelled pair can have the serial first.
  return serial.isLabelled ? null : detectSerial(serial.model ?? '');
}
