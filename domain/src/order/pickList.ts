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

/** Formats a price for a spreadsheet or an ERP: "1234.80", or empty for "Price at counter". */
export function formatDecimalPrice(priceCents: number | null): string {
  return priceCents === null ? '' : (priceCents / 100).toFixed(2);
}

/** Returns one row per line, without a header: part number, quantity, unit price (may be empty), description. */
export function formatLinesAsTsv(
  lines: readonly Pick<OrderLine, 'partNo' | 'qty' | 'unitPriceCents' | 'description'>[],
): string {
  return lines
    .map(({ partNo, qty, unitPriceCents, description }) =>
      [escapeCell(partNo), qty, formatDecimalPrice(unitPriceCents), escapeCell(description)].join('\t'),
    )
    .join('\n');
}
