import { CellError, FileFormatError, ImportError, type ImportProblem } from '../errors';
import { MAX_CELL_LENGTH } from '../limits';
import { cleanCellText } from '../parsers/text';
import type { Table } from '../tabular/openTable';
import { type Cell, getCellText, hasText, type Row } from '../tabular/types';
import type { BoundColumn, CellParser, ImportRun, ParseContext, ReferenceResolver } from '../types';
import { UnmatchedCodeError } from './references';

export interface EncodedRow {
  /** One line of COPY text: the line number, the value of each column, then `problems` and `candidate_ids` as JSON. */
  copyLine: string;
  isValid: boolean;
}

const NULL_MARKER = /^(n\/a|null|\\N|-+|[–—])$/i;
/** PostgreSQL reads this pattern too. */
export const TOTAL_LABEL = /^(grand |sub-?)?totals?(?!\w)/i;
export const TOTAL_ROW_MESSAGE = 'is a row of totals, and was ignored';
const COPY_ESCAPES: Record<string, string> = { '\\': '\\\\', '\n': '\\n', '\r': '\\r', '\t': '\\t' };
const EMPTY_CELL_MESSAGE = 'must not be empty';

function encodeValue(value: ReturnType<CellParser>): string {
  if (value === null) return '\\N';
  if (typeof value !== 'string') return String(value);
  return value.replace(/[\\\n\r\t]/g, (character) => COPY_ESCAPES[character] ?? character);
}

function truncateCell(cell: Cell): string {
  return getCellText(cell).slice(0, MAX_CELL_LENGTH);
}

function parseCell(cell: Cell, column: BoundColumn, context: ParseContext): ReturnType<CellParser> {
  if (typeof cell !== 'string') return column.parse(cell.text, context, cell);
  const text = cleanCellText(cell);
  if (column.optional && (text === '' || (!column.requiredForNewRows && NULL_MARKER.test(text)))) {
    return column.emptyValue ?? null;
  }
  if (text === '') throw new CellError(EMPTY_CELL_MESSAGE);
  return column.parse(text, context);
}

/** Describes an invalid cell, or throws when its cause is not limited to its row. */
function createProblem(error: CellError, line: number, cell: Cell, column: BoundColumn): ImportProblem {
  const problem = {
    column: column.name,
    value: truncateCell(cell),
    message: error.message,
    code: error.code,
  };
  if (column.constant !== undefined) {
    throw new ImportError('constant_invalid', 'The constant value of a column is invalid.', [problem]);
  }
  if (error instanceof FileFormatError) {
    throw new ImportError('file_malformed', 'The file has a format in which other rows would be misread.', [
      { line, ...problem },
    ]);
  }
  return problem;
}

function isTotalRow(cells: Cell[], problems: ImportProblem[]): boolean {
  const label = getCellText(cells.find(hasText) ?? '').trim();
  return TOTAL_LABEL.test(label) && problems.some((problem) => problem.message === EMPTY_CELL_MESSAGE);
}

/** Creates the function that parses a row. It returns nothing for an empty row, a repeated header or a total. */
export function createRowEncoder(
  { columns, headers, decimalMark, maxCellCount }: Table,
  resolveReference: ReferenceResolver,
  addWarning: ImportRun['addWarning'],
): (row: Row) => EncodedRow | undefined {
  let cellWarning: string | undefined;
  const context: ParseContext = {
    decimalMark,
    resolveReference,
    addWarning: (message) => (cellWarning = message),
  };
  const isHeaderCell = (cell: Cell, index: number): boolean =>
    getCellText(cell).trim() === (headers[index] ?? '');

  return ({ line, cells }) => {
    if (!cells.some(hasText) || cells.every(isHeaderCell)) return undefined;
    let problems: ImportProblem[] = [];
    const candidateIds: Record<string, number[]> = {};
    let copyLine = String(line);
    for (const column of columns) {
      const cell = column.cellIndex < 0 ? (column.constant ?? '') : (cells[column.cellIndex] ?? '');
      let value: ReturnType<CellParser> = null;
      try {
        value = parseCell(cell, column, context);
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        problems.push(createProblem(error, line, cell, column));
        if (error instanceof UnmatchedCodeError) candidateIds[column.field] = error.candidates;
      }
      if (cellWarning)
        addWarning({ line, column: column.name, value: getCellText(cell), message: cellWarning });
      cellWarning = undefined;
      copyLine += `\t${encodeValue(value)}`;
    }
    if (
      maxCellCount &&
      cells.length > headers.length &&
      (cells.length > maxCellCount || hasText(cells.at(-1) ?? ''))
    ) {
      const message = `has ${cells.length} values, but the header has ${headers.length}; quote any value that holds the delimiter`;
      problems = [{ value: truncateCell(cells.join(' | ')), message }];
    }
    if (problems.length === 0) return { copyLine: `${copyLine}\t\\N\t\\N\n`, isValid: true };
    if (isTotalRow(cells, problems)) {
      addWarning({ line, message: TOTAL_ROW_MESSAGE });
      return undefined;
    }
    for (const value of [problems, candidateIds]) copyLine += `\t${encodeValue(JSON.stringify(value))}`;
    return { copyLine: `${copyLine}\n`, isValid: false };
  };
}
