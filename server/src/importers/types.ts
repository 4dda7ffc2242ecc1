import type { ImportMapping, ImportProgress, SampleRow } from '@coilside/domain/admin';
import type pg from 'pg';
import type { ImportProblem, ImportRefusal } from './errors';
import type { NumericCell } from './tabular/types';

export type DecimalMark = 'point' | 'comma';

export interface ImportOptions extends ImportMapping {
  filePath: string;
  /** Documents and promotions: the directory that their paths are relative to, and must stay inside. */
  attachmentDirectory?: string;
  /** Returns the name under which `attachmentDirectory` holds the file for a row's path. Defaults to that path. */
  getAttachmentName?: (path: string) => string;
  onMissingAttachment?: (path: string) => void;
  /** Receives the files of documents and promotions. */
  filesDirectory: string;
  dryRun?: boolean;
  skipInvalid?: boolean;
  /** A CSV file that receives the problems of every skipped row. */
  skippedFilePath?: string;
  /** Reads the file again, to add each row's cells to `skippedFilePath`, and `sampleRows` to a dry run's summary. */
  reportsCells?: boolean;
  /** Inventory and prices: accepts a file that looks truncated. */
  force?: boolean;
  /** Inventory: a missing row keeps its count. Prices: `replace` leaves a missing account alone. */
  partial?: boolean;
  /** Inventory: the exact time of the count. */
  asOf?: Date;
  /** Inventory: when the export was written. It estimates the time of the count when `asOf` is absent. */
  fileModifiedAt?: Date;
  /** Kinds that link products to a model or an account: removes the stored rows that the file lacks. */
  replace?: boolean;
  onProgress?: (progress: ImportProgress) => void;
}

export type ReferenceTable = 'products' | 'stores' | 'accounts';

/** Returns the id of the row of `table` that a cell names, or throws a CellError. */
export type ReferenceResolver = (table: ReferenceTable, ...cell: Parameters<CellParser>) => number;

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
  /** An optional column that only stored rows can do without. The kind rejects the new rows that lack it. */
  requiredForNewRows?: boolean;
  /** The value of an empty cell. Defaults to null. */
  emptyValue?: string | boolean;
  /** Makes an empty cell, like an absent column, keep the stored value. A new row gets the value of this SQL expression. */
  defaultSql?: string;
  /** An SQL expression that turns the staged value back into what the file says, for messages. */
  displaySql?: string;
}

export interface NamedColumn extends Column {
  name: string;
}

/** A column, located in one file. */
export interface BoundColumn extends NamedColumn {
  field: string;
  /** -1 when the file does not have the column. */
  cellIndex: number;
  /** The text that the mapping gives every row. */
  constant?: string;
}

/**
 * An import in progress. Its valid rows are in the table `staged_rows`, and the others in `invalid_rows`.
 * `writeRows` can also read `skipped_rows`, which `resolveSkippedRows` describes.
 */
export interface ImportRun {
  client: pg.PoolClient;
  options: ImportOptions;
  columns: BoundColumn[];
  addWarning(warning: ImportProblem): void;
  /** Reports a part of the file that is left out while the rest is imported. */
  addRefusal(refusal: ImportRefusal): void;
}

export interface ChangeCounts {
  addedCount: number;
  changedCount: number;
  unchangedCount: number;
  /** Stored rows that were deleted or, for inventory, zeroed because the file lacks them. */
  removedCount: number;
}

/** The columns and the writer of one kind of file. */
export interface Importer {
  columns: Record<string, Column>;
  /** Defines the column for a header that `columns` does not name. */
  createExtraColumn?(header: string): NamedColumn | undefined;
  /** The columns that identify a row, each with the SQL expression by which it compares. */
  key: Record<string, string>;
  /**
   * The column list of an index on `staged_rows`. PostgreSQL fills it while this process parses the file,
   * so that later statements need not sort the rows.
   */
  stagingIndexSql?: string;
  /** The tables that `ParseContext.resolveReference` is called with. */
  references?: ReferenceTable[];
  /** The tables to analyze after a large change. */
  tables: string[];
  /** Prepares the staged rows before duplicates are looked for. */
  prepareRows?(run: ImportRun): Promise<void>;
  /** Rejects the staged rows that break a rule that spans several cells or rows. */
  validateRows?(run: ImportRun): Promise<void>;
  writeRows(run: ImportRun): Promise<ChangeCounts>;
  /** Replaces `row_changes`. It selects each written row's line, whether it is new, and its stored values as JSON. */
  changesSql?: string;
}

export interface ImportSummary extends ChangeCounts {
  rowCount: number;
  /** Rows that repeat an earlier row exactly. */
  duplicateCount: number;
  skippedCount: number;
  /** The problems of the first MAX_REPORTED_COUNT skipped rows. */
  problems: ImportProblem[];
  warningCount: number;
  /** The first MAX_REPORTED_COUNT warnings, and all that concern the whole file. */
  warnings: ImportProblem[];
  ignoredColumns: string[];
  /** The parts of the file that were not imported, such as the stock of a store that looks truncated. */
  refusals: ImportRefusal[];
  sampleRows?: SampleRow[];
}
