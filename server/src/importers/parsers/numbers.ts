import { CellError } from '../errors';
import type { CellParser, DecimalMark } from '../types';
import { multiplyByHundred } from './multiplyByHundred';
import { assertNotDate, normalizeSymbols } from './text';

interface NumberRule {
  min: number;
  max: number;
  integer?: boolean;
  /** Matches the unit that may be written beside the number. */
  unit?: RegExp;
}

const DECIMAL_MARKS = ['point', 'comma'] as const;
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  point: /^([+-]?)(?=\.?\d)(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?(e[+-]?\d+)?$/i,
  comma: /^([+-]?)(?=,?\d)(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?(e[+-]?\d+)?$/i,
};

function readNumber(text: string, decimalMark: DecimalMark): number | undefined {
  const match = NUMBER_PATTERNS[decimalMark].exec(text);
  if (!match) return undefined;
  const [, sign, whole = '', fraction = '', exponent = ''] = match;
  return Number(`${sign}0${whole.replace(/\D/g, '')}.${fraction}0${exponent}`);
}

/** Returns the decimal mark that `texts` prove, or undefined when they prove none or both. */
export function inferDecimalMark(texts: string[]): DecimalMark | undefined {
  const provenMarks = new Set(
    texts.flatMap((text) => {
      const digits = /\d(?:[\d.,]{0,30}\d)?/.exec(text)?.[0] ?? '';
      const marks = DECIMAL_MARKS.filter((mark) => readNumber(digits, mark) !== undefined);
      return marks.length === 1 ? marks : [];
    }),
  );
  return provenMarks.size === 1 ? [...provenMarks][0] : undefined;
}

function parseNumberText(text: string, decimalMark: DecimalMark | null, { max, unit }: NumberRule): number {
  if (/^\d+$/.test(text)) return Number(text);
  const numberText = normalizeSymbols(text)
    .replace(unit ?? '', '')
    .trim()
    // Accounting programs write -3 as (3) or 3-.
    .replace(/^\((.*)\)$|^(.*)-$/, '-$1$2');
  const values = { point: readNumber(numberText, 'point'), comma: readNumber(numberText, 'comma') };
  const anyValue = values.point ?? values.comma;
  if (anyValue === undefined) throw new CellError('must be a number');
  // A value below 1,000 has no thousands separator, so either character is its decimal mark.
  if (max < 1000) return (numberText.includes(',') ? values.comma : values.point) ?? anyValue;
  if (decimalMark) {
    const value = values[decimalMark];
    if (value !== undefined) return value;
    throw new CellError(`does not use the file's decimal ${decimalMark}`, 'decimal_mark_mismatch');
  }
  if (values.comma === undefined || values.comma === anyValue) return anyValue;
  throw new CellError(
    `is ambiguous: ${values.point} with a decimal point, or ${values.comma} with a decimal comma`,
    'decimal_mark_ambiguous',
  );
}

export function createNumberParser(rule: NumberRule): CellParser<number> {
  return (text, context, numericCell) => {
    if (numericCell) assertNotDate(text, numericCell);
    const value =
      numericCell?.type === 'percent'
        ? parseNumberText(`${multiplyByHundred(numericCell.value)}%`, 'point', rule)
        : (numericCell?.value ?? parseNumberText(text, context.decimalMark, rule));
    if (rule.integer && !Number.isInteger(value)) throw new CellError('must be a whole number');
    if (value < rule.min || value > rule.max) {
      throw new CellError(
        `must be from ${rule.min.toLocaleString('en-US')} to ${rule.max.toLocaleString('en-US')}`,
      );
    }
    return value;
  };
}

const parseDollars = createNumberParser({ min: 0, max: 20_000_000, unit: /(US)?\$ *|^USD|USD$/i });

/** Parses an amount in dollars, such as `$1,234.50`, to cents. */
export const parseCents: CellParser<number> = (text, context, numericCell) => {
  const cents = multiplyByHundred(parseDollars(text, context, numericCell));
  if (!Number.isInteger(cents)) context.addWarning(`was rounded to ${(Math.round(cents) / 100).toFixed(2)}`);
  return Math.round(cents);
};
