import type { ImportMapping } from '@coilside/domain/admin';

/** A cell that a workbook stores as a number. */
export interface NumericCell {
  type: 'number' | 'percent' | 'date';
  value: number;
  /** The digits, with the leading zeros of the number format; ISO 8601 for a date. */
  text: string;
}

export type Cell = string | NumericCell;

export interface Row {
  /** The line on which the row starts, or its row number in a worksheet. */
  line: number;
  cells: Cell[];
}

export type ReadOptions = Pick<ImportMapping, 'encoding' | 'sheetName'>;

/** One way to read a file as a table: a delimiter of a text file, or a worksheet of a workbook. */
export interface TableSource {
  delimiter?: string;
  sheetName?: string;
  /** The visible worksheets of the same workbook. */
  sheetNames?: string[];
  /** The first rows, up to SAMPLE_ROW_COUNT. */
  sampleRows: Cell[][];
  /** Streams, in batches, the rows that follow the one at `headerIndex` of `sampleRows`. */
  readRows(headerIndex: number): AsyncIterable<Row[]>;
}

export const SAMPLE_ROW_COUNT = 500;

export function getCellText(cell: Cell): string {
  return typeof cell === 'string' ? cell : cell.text;
}

export function hasText(cell: Cell): boolean {
  return getCellText(cell).trim() !== '';
}
