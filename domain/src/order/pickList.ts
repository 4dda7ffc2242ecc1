import type { OrderLine } from '../schemas';

/**
 * Keeps `text` in one cell, as text. A spreadsheet evaluates a cell that starts with `=`, `+`, `-` or `@`, and
 * reads a leading `"` as the start of a quoted cell.
 */
function escapeCell(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^[=+\-@"]/, "'$&");
}

/** Returns one row per line, without a header: part number, quantity, unit price (may be empty), description. */
export function formatLinesAsTsv(
  lines: readonly Pick<OrderLine, 'partNo' | 'qty' | 'unitPriceCents' | 'description'>[],
): string {
  return lines
    .map(({ partNo, qty, unitPriceCents, description }) => {
      const unitPrice = unitPriceCents === null ? '' : (unitPriceCents / 100).toFixed(2);
      return [escapeCell(partNo), qty, unitPrice, escapeCell(description)].join('\t');
    })
    .join('\n');
}
