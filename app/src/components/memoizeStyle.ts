import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Returns `createStyle` with one style sheet entry for each distinct list of arguments. In a browser an entry is a
 * list of CSS classes, while a plain object is converted again on every render. Entries are never removed, so pass
 * only theme values and constants.
 */
export function memoizeStyle<Args extends (string | number | boolean | undefined)[]>(
  createStyle: (...args: Args) => TextStyle,
): (...args: Args) => TextStyle {
  const stylesByKey: Record<string, TextStyle> = {};
  return (...args) => (stylesByKey[args.join()] ??= StyleSheet.create({ style: createStyle(...args) }).style);
}
