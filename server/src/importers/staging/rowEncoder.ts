import { CellError, FileFormatError, ImportError, type ImportProblem } from '../errors';
import { MAX_CELL_LENGTH } from '../limits';
import { cleanCellText } from '../parsers/text';
import type { Table } from '../tabular/openTable';
import { type Cell, getCellText, type Row } from '../tabular/types';
import type { BoundColumn, CellParser, ImportRun, ParseContext, RowFilter } from '../types';
import type { ReferenceResolver } from './references';

export interface EncodedRow {
  /** One line of COPY text: the line number, the value of each column, and the problems as JSON. */
  copyLine: string;
  isValid: boolean;
}

const NULL_MARKER = /^(n\/a|null|\\N|-+|[–—])$/i;
const TOTAL_LABEL = /^(grand |sub-?)?totals?\b/i;
const COPY_ESCAPES: Record<string, string> = { '\\': '\\\\', '\n': '\\n', '\r': '\\r', '\t': '\\t' };
const EMPTY_CELL_MESSAGE = 'must not be empty';

function encodeValue(value: ReturnType<CellParser>): string {
  if (value === null) return '\\N';
  if (typeof value !== 'string') return String(value);
  return value.replace(/[\\\n\r\t]/g, (character) => COPY_ESCAPES[character] ?? character);
}

function hasText(cell: Cell): boolean {
  return getCellText(cell).trim() !== '';
}

function truncateCell(cell: Cell): string {
  return getCellText(cell).slice(0, MAX_CELL_LENGTH);
}

function parseCell(cell: Cell, column: BoundColumn, context: ParseContext): ReturnType<CellParser> {
  if (typeof cell !== 'string') return column.parse(cell.text, context, cell);
  const text = cleanCellText(cell);
  if (column.optional && (text === '' || NULL_MARKER.test(text))) return column.emptyValue ?? null;
  if (text === '') throw new CellError(EMPTY_CELL_MESSAGE);
  return column.parse(text, context);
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
  rowFilter?: RowFilter,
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
    const values: ReturnType<CellParser>[] = [];
    for (const column of columns) {
      const cell = column.cellIndex < 0 ? '' : (cells[column.cellIndex] ?? '');
      let value: ReturnType<CellParser> = null;
      try {
        value = parseCell(cell, column, context);
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        const problem = { column: column.name, value: truncateCell(cell), message: error.message };
        if (error instanceof FileFormatError) {
          throw new ImportError('The file has a format in which other rows would be misread.', [
            { line, ...problem },
          ]);
        }
        problems.push(problem);
      }
      if (cellWarning)
        addWarning({ line, column: column.name, value: getCellText(cell), message: cellWarning });
      cellWarning = undefined;
      values.push(value);
    }
    if (
      maxCellCount &&
      cells.length > headers.length &&
      (cells.length > maxCellCount || hasText(cells.at(-1) ?? ''))
    ) {
      const message = `has ${cells.length} values, but the header has ${headers.length}; quote any value that holds the delimiter`;
      problems = [{ value: truncateCell(cells.join(' | ')), message }];
    }
    const isValid = problems.length === 0;
    if (rowFilter?.omitRow(line, values, isValid)) return { copyLine: '', isValid };
    if (!isValid && isTotalRow(cells, problems)) {
      addWarning({ line, message: 'is a row of totals, and was ignored' });
      return undefined;
    }
    let copyLine = String(line);
    for (const value of values) copyLine += `\t${encodeValue(value)}`;
    return { copyLine: `${copyLine}\t${encodeValue(isValid ? null : JSON.stringify(problems))}\n`, isValid };
  };
}
