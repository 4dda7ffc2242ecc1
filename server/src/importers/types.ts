import type pg from 'pg';
import type { ImportProblem } from './errors';
import type { ReferenceResolver, ReferenceTable } from './staging/references';
import type { NumericCell, ReadOptions } from './tabular/types';

export type DecimalMark = 'point' | 'comma';

export interface ImportOptions extends ReadOptions {
  filePath: string;
  /** Receives the files of documents and promotions. */
  filesDirectory: string;
  dryRun?: boolean;
  skipInvalid?: boolean;
  /** A CSV file that receives the problems of every skipped row. */
  skippedFilePath?: string;
  /** Column names by the file's own headers. An empty name ignores the header. */
  columnMap?: Record<string, string>;
  decimalMark?: DecimalMark;
  /** Inventory: accepts a snapshot that looks truncated. */
  force?: boolean;
  /** Inventory: the file lists changes, so a missing row keeps its count. */
  partial?: boolean;
  /** Inventory: the time of the count. Defaults to the file's modification time. */
  asOf?: Date;
  /** Components, crossrefs and prices: removes the unlisted rows of each model or account in the file. */
  replace?: boolean;
  onProgress?: (message: string) => void;
}

export interface ParseContext {
  /** Null when the file does not show which mark it uses. */
  decimalMark: DecimalMark | null;
  resolveReference: ReferenceResolver;
  /** Reports a warning about the current cell. */
  addWarning(message: string): void;
}

/**
 * Converts the trimmed, non-empty `text` of a cell, or throws a CellError.
 * `numericCell` is present when a workbook stores the cell as a number or a date.
 */
export type CellParser<Value = string | number | boolean | null> = (
  text: string,
  context: ParseContext,
  numericCell?: NumericCell,
) => Value;

export interface Column {
  /** The SQL type of the parsed value. */
  type: string;
  parse: CellParser;
  /** The name in the staging table and in the target table. Defaults to the column's name. */
  field?: string;
  /** The column may be absent, and its cells empty. */
  optional?: boolean;
  /** The value of an empty cell. Defaults to null. */
  emptyValue?: string | boolean;
  /** An SQL expression that turns the staged value back into what the file says, for messages. */
  displaySql?: string;
}

/** A column, located in one file. */
export interface BoundColumn extends Column {
  name: string;
  field: string;
  /** -1 when the file does not have the column. */
  cellIndex: number;
}

/** An import in progress. Its valid rows are in the table `staged_rows`, the others in `invalid_rows`. */
export interface ImportRun {
  client: pg.PoolClient;
  options: ImportOptions;
  columns: BoundColumn[];
  fileModifiedAt: Date;
  addWarning(warning: ImportProblem): void;
}

export interface ChangeCounts {
  addedCount: number;
  changedCount: number;
  unchangedCount: number;
  /** Stored rows that were deleted or, for inventory, zeroed because the file lacks them. */
  removedCount: number;
}

/** Keeps rows that need no write out of the staging table. */
export interface RowFilter {
  /** Sees every row, with `values` in column order, and returns true for a valid one that is not to be staged. */
  omitRow(line: number, values: ReturnType<CellParser>[], isValid: boolean): boolean;
  /** Runs after the last row. */
  finishStaging(): Promise<void>;
}

/** The columns and the writer of one kind of file. */
export interface Importer {
  columns: Record<string, Column>;
  /** Defines the column for a header that `columns` does not name. */
  createExtraColumn?(header: string, cellIndex: number): BoundColumn | undefined;
  /** The columns that identify a row, each with the SQL expression by which it compares. */
  key: Record<string, string>;
  /** The tables that `ParseContext.resolveReference` is called with. */
  references?: ReferenceTable[];
  /** The tables to analyze after a large change. */
  tables: string[];
  createRowFilter?(run: ImportRun): Promise<RowFilter> | undefined;
  /** Prepares the staged rows before duplicates are looked for. */
  prepareRows?(run: ImportRun): Promise<void>;
  /** Rejects the staged rows that break a rule that spans several cells or rows. */
  validateRows?(run: ImportRun): Promise<void>;
  writeRows(run: ImportRun): Promise<ChangeCounts>;
}

export interface ImportSummary extends ChangeCounts {
  /** Rows that repeat an earlier row exactly. */
  duplicateCount: number;
  skippedCount: number;
  /** The problems of the first MAX_REPORTED_COUNT skipped rows. */
  problems: ImportProblem[];
  warningCount: number;
  /** The first MAX_REPORTED_COUNT warnings. */
  warnings: ImportProblem[];
  ignoredColumns: string[];
}
