import { compact, uniq, uniqBy } from 'es-toolkit';
import { foldLookalikes } from '../catalog/lookalikes';
import { normalizePartNumber } from '../catalog/partNumber';
import { COMPRESSOR_REFRIGERANTS } from '../compressor/matching/attributes/refrigerantGroups';
import { parseVoltages } from '../compressor/matching/attributes/voltage';
import { REFRIGERANT_NAMES } from '../refrigerant/refrigerants';
import type { Phase } from '../schemas/compressor';
import { LRA_LABEL, PHASE_LABEL, VOLTAGE_LABEL } from './labels';
import {
  createLineSpan,
  findSpans,
  getSpanText,
  listLabelledValues,
  listRowLines,
  type Located,
  type Span,
} from './layout';
import type { RecognizedLine } from './recognizedText';

export interface PrintedRatings {
  voltage?: Located<string>;
  phase?: Located<Phase>;
  refrigerant?: Located<string>;
  lra?: Located<number>;
}

/** A rating with a less certain digit is dropped: the user is then asked, while a misread one would pass unseen. */
const MIN_DIGIT_PROBABILITY = 0.7;
/** Any other number is a misreading, a pressure or an inverter's range. */
const RATED_VOLTS =
  '100 110 115 120 127 200 208 220 230 240 265 277 380 400 415 420 440 460 480 500 575 600'.split(' ');
const VOLTS_PATTERN = /(?<![\d./-])[1-6]\d\d(?:[-/][1-6]\d\d){0,3}/;
/** What shows that a number is volts: `V`, or the phase and frequency of `460-3-60`. */
const VOLTS_SUFFIX_PATTERN = /^ ?(?:V|[-/ ]?[13][-/~ ]*[56]0)/;
/** Ratings that exist only at 50 Hz, for a row whose frequency is not legible. */
const VOLTAGE_AT_50_HZ_PATTERN = /(?:100|220|220-240|400|415|420|500)$/;
const FREQUENCY_PATTERN = /(?<!\d)(?:50\/60|60\/50|[56][0O])(?= ?H|$)/;

const PHASE_PATTERN = new RegExp(
  [
    String.raw`(?:(?<![\d.])[13]|\bI|SINGLE|THREE)(?=[- ]?PH)`,
    String.raw`(?<=\d{3} ?V? ?[-/]? ?)[13](?= ?~|[-/ ]*[56]0(?!\d))`,
    String.raw`^[13](?= ?[X~] ?\d{3})`,
  ].join('|'),
);

const KNOWN_REFRIGERANTS = uniq([...COMPRESSOR_REFRIGERANTS, ...REFRIGERANT_NAMES]);
const REFRIGERANT_PATTERN = /(?<=^|[^A-Z\d]|WITH|ANT)(?:R|HFC)[- ]?\d[\dOIS]{1,2}[A-F]?(?![\dA-Z]*-|[K\d])/;

function isLegible({ line, start, end }: Span): boolean {
  return line.characters
    .slice(start, end)
    .every(
      ({ probability }, index) =>
        probability >= MIN_DIGIT_PROBABILITY || !/[\dI]/.test(line.text.charAt(start + index)),
    );
}

function findValues<Value>(
  span: Span,
  pattern: RegExp,
  parseValue: (text: string) => Value | undefined,
): Located<Value>[] {
  return findSpans(span, pattern).flatMap((match) => {
    const value = parseValue(getSpanText(match));
    return value === undefined || !isLegible(match) ? [] : [{ value, span: match }];
  });
}

function parseVoltage(text: string): string | undefined {
  const numbers = text.split(/[-/]/);
  const isValid =
    numbers.every((volts) => RATED_VOLTS.includes(volts)) && uniq(numbers).length === numbers.length;
  return isValid ? parseVoltages(text).join('/') : undefined;
}

function parsePhase(text: string): Phase {
  return text === '3' || text === 'THREE' ? 3 : 1;
}

function parseRefrigerant(text: string): string | undefined {
  const key = foldLookalikes(text.replace(/^(R|HFC)[- ]?/, 'R'));
  const names = KNOWN_REFRIGERANTS.filter((name) =>
    [name, name.replace(/[a-z]$/i, '')].some((form) => foldLookalikes(normalizePartNumber(form)) === key),
  );
  return names.length === 1 ? names[0] : undefined;
}

function isAt60Hz(lines: readonly RecognizedLine[], { value, span }: Located<string>): boolean {
  const rowTexts = [
    span.line.text.slice(span.end),
    span.line.text,
    ...listRowLines(lines, span).map(({ text }) => text),
  ];
  const [frequency] = compact(rowTexts.map((text) => FREQUENCY_PATTERN.exec(text.trim())?.[0]));
  // In a tilted photo, `rowTexts` can include the "60 Hz" of the next row. So a voltage that is typical of 50 Hz
  // counts only if its own line states the frequency.
  if (VOLTAGE_AT_50_HZ_PATTERN.test(value) && !FREQUENCY_PATTERN.test(span.line.text)) return false;
  return frequency === undefined || frequency.includes('6');
}

/** Ignores 50 Hz ratings: a 265 V motor's 220-240 V at 50 Hz would pass for 208-230 V. */
function findVoltage(lines: readonly RecognizedLine[]): Located<string> | undefined {
  const findVoltages = (span: Span): Located<string>[] => findValues(span, VOLTS_PATTERN, parseVoltage);
  const labelledLines = listLabelledValues(lines, VOLTAGE_LABEL, (span) => findVoltages(span)[0]?.span.line);
  return lines
    .flatMap((line) => findVoltages(createLineSpan(line)))
    .filter(({ value, span: { line, end } }) => {
      const suffix = line.text.slice(end);
      if (VOLTS_SUFFIX_PATTERN.test(suffix)) return true;
      return (
        /^( |$)/.test(suffix) && (labelledLines.includes(line) || (value.includes('-') && suffix === ''))
      );
    })
    .find((voltage) => isAt60Hz(lines, voltage));
}

/** A plate that shows two values, such as two approved refrigerants, does not say which one the system has. */
function findOnlyValue<Value>(values: Located<Value>[]): Located<Value> | undefined {
  const [first, second] = uniqBy(values, ({ value }) => value);
  return second ? undefined : first;
}

export function findRatings(lines: readonly RecognizedLine[]): PrintedRatings {
  const spans = lines.map(createLineSpan);
  return {
    voltage: findVoltage(lines),
    phase: findOnlyValue([
      ...spans.flatMap((span) => findValues(span, PHASE_PATTERN, parsePhase)),
      ...listLabelledValues(
        lines,
        PHASE_LABEL,
        (span) => findValues(span, /^[13](?= |$|[56]0)/, parsePhase)[0],
      ),
    ]),
    refrigerant: findOnlyValue(
      spans.flatMap((span) => findValues(span, REFRIGERANT_PATTERN, parseRefrigerant)),
    ),
    lra: [
      ...spans.flatMap((span) => findValues(span, /(?<=^| )[1-9]\d{0,2}(?:\.\d+)?(?= ?LRA$)/, Number)),
      ...listLabelledValues(
        lines,
        LRA_LABEL,
        (span) => findValues(span, /^[1-9]\d{0,2}(?:\.\d+)?(?= ?A\b| |$)/, Number)[0],
      ),
    ][0],
  };
}
