import { parseInches } from '@coilside/domain/lookup';
import { CellError } from '../errors';
import type { CellParser } from '../types';
import { createNumberParser } from './numbers';
import { assertNotDate, normalizeSymbols } from './text';

const INCH_UNIT = /(["”]|''|′′|in\.?|inch(es)?)?( ?OD[FMS]?)?$/i;
const DENOMINATORS = [2, 4, 8, 16, 32, 64];

/** Creates a parser for inches written as `1-1/8`, `1 1/8"`, `1⅛` or `1.125`. */
export function createInchParser(maxInches: number): CellParser<number> {
  const parseDecimalInches = createNumberParser({ min: 0.1, max: maxInches });
  return (text, context, numericCell) => {
    assertNotDate(text, numericCell);
    const sizeText = normalizeSymbols(text.replace(/(\d)([¼-¾⅛-⅞])/, '$1 $2'))
      .replace('⁄', '/')
      .replace(INCH_UNIT, '')
      .trim();
    if (!sizeText.includes('/')) return parseDecimalInches(sizeText, context, numericCell);
    const [, numerator, denominator] = /^(?:\d+[- ]+)?(\d+)\/(\d+)$/.exec(sizeText) ?? [];
    // 11/8 is usually 1-1/8 without its dash, so an improper fraction is not read as 1.375.
    if (!DENOMINATORS.includes(Number(denominator)) || Number(numerator) >= Number(denominator)) {
      throw new CellError('must be a size in inches, such as 7/8, 1-1/8 or 1.125');
    }
    return parseDecimalInches(String(parseInches(sizeText)), context);
  };
}

const parseBoltDistance = createInchParser(100);

/** Parses a bolt pattern such as `7-1/2 x 7-1/2` to `7.5x7.5`. */
export const parseMountSpacing: CellParser<string> = (text, context) =>
  text
    .split(/[x×]|by/i)
    .map((distance) => parseBoltDistance(distance.trim(), context))
    .join('x');
