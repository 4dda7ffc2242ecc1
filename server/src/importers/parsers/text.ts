import { accountNoSchema, emailSchema, formatCount } from '@coilside/domain';
import { CellError } from '../errors';
import { MAX_CELL_LENGTH } from '../limits';
import type { NumericCell } from '../tabular/types';
import type { CellParser } from '../types';
import { multiplyByHundred } from './multiplyByHundred';

const MAX_CODE_LENGTH = 64;
const MONTH_PATTERN = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const SPREADSHEET_DATE = new RegExp(`^(\\d{1,2}-${MONTH_PATTERN}|${MONTH_PATTERN}-\\d{2})$`);

function assertMaxLength(text: string, maxLength: number): void {
  if (text.length > maxLength)
    throw new CellError(`exceeds the limit of ${formatCount(maxLength, 'character')}`);
}

/** Removes what exports and copied text add around a value, and rejects what is not a value. */
export function cleanCellText(rawText: string): string {
  const trimmedText = rawText.trim();
  assertMaxLength(trimmedText, MAX_CELL_LENGTH);
  if (!/[^ -~]|^[=#']/.test(trimmedText)) return trimmedText;
  const text = trimmedText
    .normalize('NFC')
    .replace(/\0+$|[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/\r\n?|\v/g, '\n')
    .replace(/[\t\p{Zs}]/gu, ' ')
    // Exports write ="0012" or '0012 to keep a spreadsheet from dropping the zeros.
    .replace(/^="([^"]*)"$|^'(\d+)$/, '$1$2')
    // Our own downloads write '-96.6 or '+1 972 555 0100, so that a spreadsheet does not evaluate the cell.
    .replace(/^'(?=[=+\-@])/, '')
    .trim();
  if (/(?!\n)[\p{Control}\p{Surrogate}]/u.test(text)) throw new CellError('holds a control character');
  if (/^#(N\/A|NAME\?|[A-Z/0]+!|#{3,})$/.test(text)) {
    throw new CellError('is a spreadsheet error, not a value; correct the cell and save the file again');
  }
  return text;
}

/** Converts full-width characters and typographic dashes to ASCII. */
export function normalizeSymbols(text: string): string {
  return text.normalize('NFKC').replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Rejects a value such as `3/8` that a spreadsheet has replaced with a date. */
export function assertNotDate(text: string, numericCell?: NumericCell): void {
  if (numericCell?.type === 'date' || SPREADSHEET_DATE.test(text)) {
    throw new CellError(
      'was turned into a date by a spreadsheet; format the column as Text and enter it again',
    );
  }
}

/** Creates a parser for one line of text. */
export function createTextParser(maxLength: number): CellParser<string> {
  return (text, context, numericCell) => {
    assertMaxLength(text, maxLength);
    if (numericCell?.type === 'date') context.addWarning('is a date cell, and was stored as this text');
    if (numericCell?.type === 'percent') return `${multiplyByHundred(numericCell.value)}%`;
    return text.includes('\n') ? text.replace(/\s+/g, ' ') : text;
  };
}

/** Parses an identifier, such as a part number, whose every character matters. */
export const parseCode: CellParser<string> = (text, _context, numericCell) => {
  assertNotDate(text, numericCell);
  if (/^\d([.,]\d+)?E\+\d+$/i.test(text) || Math.abs(numericCell?.value ?? 0) >= 1e15) {
    throw new CellError(
      'lost digits when a spreadsheet turned it into scientific notation; export it again with the column formatted as Text',
    );
  }
  const code = normalizeSymbols(text).replace(/\s+/g, ' ');
  assertMaxLength(code, MAX_CODE_LENGTH);
  if (!/[a-z\d]/i.test(code)) throw new CellError('must hold a letter or a digit');
  return code;
};

export const parseAccountNo: CellParser<string> = (...cell) => {
  const result = accountNoSchema.safeParse(parseCode(...cell));
  if (!result.success) throw new CellError(`exceeds the limit of ${accountNoSchema.maxLength} characters`);
  return result.data;
};

export function parseEmail(text: string): string {
  const result = emailSchema.safeParse(text.replace(/^mailto:|^[^<>@]*<([^<>]*)>$/i, '$1'));
  if (!result.success) throw new CellError('must be one email address, such as name@company.com');
  return result.data;
}
