import { BYTES_PER_MB } from './limits';

/** An error or a warning, with as much of its location as is known. */
export interface ImportProblem {
  line?: number;
  column?: string;
  value?: string;
  message: string;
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
export class ImportError extends Error {
  constructor(
    reason: string,
    readonly problems: ImportProblem[] = [],
  ) {
    super([reason, ...problems.map((problem) => `  ${formatProblem(problem)}`)].join('\n'));
  }
}

/** One cell is invalid. The message is a predicate of the value, such as "must be a number". */
export class CellError extends Error {}

/** A cell that shows that other cells may be misread. It refuses the file, also with `skipInvalid`. */
export class FileFormatError extends CellError {}
