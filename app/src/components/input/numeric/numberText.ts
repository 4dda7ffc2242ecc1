const NUMBER_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;
const INCOMPLETE_NUMBER_PATTERN = /^-?\.?$/;
const GROUPED_NUMBER_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/** Removes the commas that group thousands, as in "1,000". Any other comma is a decimal point, as in "52,5". */
export function replaceCommas(text: string): string {
  return text.replaceAll(',', GROUPED_NUMBER_PATTERN.test(text) ? '' : '.');
}

/** Parses the `value` of a `NumberField`. Returns null when `text` is empty, incomplete or not a number. */
export function parseNumberText(text: string): number | null {
  return NUMBER_PATTERN.test(text) ? Number(text) : null;
}

/** Returns true when no further character can make `text` a number. */
export function isInvalidNumberText(text: string): boolean {
  return !NUMBER_PATTERN.test(text) && !INCOMPLETE_NUMBER_PATTERN.test(text);
}
