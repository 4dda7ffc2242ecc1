const NUMBER_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;
const INCOMPLETE_NUMBER_PATTERN = /^-?\.?$/;

/** Parses the `value` of a `NumberField`. Returns null when `text` is empty, incomplete or not a number. */
export function parseNumberText(text: string): number | null {
  return NUMBER_PATTERN.test(text) ? Number(text) : null;
}

/** Returns true when no further character can make `text` a number. */
export function isInvalidNumberText(text: string): boolean {
  return !NUMBER_PATTERN.test(text) && !INCOMPLETE_NUMBER_PATTERN.test(text);
}
