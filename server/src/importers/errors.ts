import { BYTES_PER_MB } from '@coilside/domain/admin';

/**
 * Why a file, or a part of it, is refused. A message states the cause and what to change in the file. Where an
 * input of the import is the remedy, each front end words that by the code, since only it knows its controls.
 */
export type ImportErrorCode =
  | 'attachment_changed'
  | 'column_repeated'
  | 'column_unknown'
  | 'columns_missing'
  | 'constant_invalid'
  | 'count_outdated'
  | 'count_time_in_future'
  | 'count_time_missing'
  | 'encoding_mismatch'
  | 'encoding_unknown'
  | 'file_empty'
  | 'file_malformed'
  | 'file_not_found'
  | 'file_truncated'
  | 'file_type_unsupported'
  | 'header_not_found'
  | 'import_busy'
  | 'limit_exceeded'
  | 'no_valid_rows'
  | 'option_unsupported'
  | 'rows_invalid'
  | 'sheet_ambiguous'
  | 'sheet_not_found';

/** The invalid cells and the warnings whose remedy is not in the file. */
export type ProblemCode =
  | 'attachment_not_found'
  | 'decimal_mark_ambiguous'
  | 'decimal_mark_mismatch'
  | 'file_time_in_future'
  | 'full_count_missing'
  | 'staff_revoked'
  | 'unlisted_accounts_kept';

/** An error or a warning, with as much of its location as is known. */
export interface ImportProblem {
  line?: number;
  column?: string;
  value?: string;
  message: string;
  code?: ProblemCode;
}

export interface ImportRefusal {
  code: ImportErrorCode;
  /** The cause, without `problems`. */
  reason: string;
  problems: ImportProblem[];
  /** The missing columns, the worksheets to choose from, or the unsupported option. */
  names?: string[];
}

const MAX_QUOTED_LENGTH = 80;

export function quoteValue(value: string): string {
  return JSON.stringify(value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value);
}

export function formatProblem({ line, column, value, message }: ImportProblem): string {
  const location = [
    line && `line ${line}`,
    column && `column ${column}`,
    value && `value ${quoteValue(value)}`,
  ];
  return [location.filter(Boolean).join(', '), message].filter(Boolean).join(': ');
}

export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / BYTES_PER_MB).toLocaleString('en-US')} MB`;
}

/** The file is refused, and nothing is written. */
export class ImportError extends Error implements ImportRefusal {
  constructor(
    readonly code: ImportErrorCode,
    readonly reason: string,
    readonly problems: ImportProblem[] = [],
    readonly names?: string[],
  ) {
    super([reason, ...problems.map((problem) => `  ${formatProblem(problem)}`)].join('\n'));
  }
}

/** One cell is invalid. The message is a predicate of the value, such as "must be a number". */
export class CellError extends Error {
  constructor(
    message: string,
    readonly code?: ProblemCode,
  ) {
    super(message);
  }
}

/** A cell that shows that other cells may be misread. It refuses the file, also with `skipInvalid`. */
export class FileFormatError extends CellError {}
