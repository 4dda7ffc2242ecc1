import Papa from 'papaparse';

/** Formats `rows` as CSV lines in which no cell can run as a spreadsheet formula. */
export function formatCsv(rows: (string | number | undefined)[][]): string {
  // Papa's default pattern misses a formula that holds a line break.
  return rows.length === 0
    ? ''
    : `${Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/, newline: '\n' })}\n`;
}
