/** Returns the LIKE pattern for values that contain `text`, in which `%` and `_` are ordinary characters. */
export function buildContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
