import { stringify } from 'csv-stringify/sync';

/** Formats `rows` as CSV lines in which no cell can run as a spreadsheet formula. */
export function formatCsv(rows: (string | number | null | undefined)[][]): string {
  return stringify(rows, { escape_formulas: true, quoted_match: /^[=+\-@\t]|\r/ });
}
