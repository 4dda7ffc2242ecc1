import { CellError } from '../errors';

/** Returns the lower-case letters and digits of `text`. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Creates a parser for one of `values` or of their `synonyms`, ignoring case and punctuation. */
export function createKeywordParser<Value extends string>(
  values: readonly Value[],
  synonyms: Partial<Record<Value, string[]>> = {},
): (text: string) => Value {
  const valuesByKeyword = new Map(
    values.flatMap((value) =>
      [value, ...(synonyms[value] ?? [])].map((keyword) => [normalizeKeyword(keyword), value] as const),
    ),
  );
  return (text) => {
    const value = valuesByKeyword.get(normalizeKeyword(text.replace(/^(\d)[.,]0+$/, '$1')));
    if (value === undefined) throw new CellError(`must be one of ${values.join(', ')}`);
    return value;
  };
}

const parseYesOrNo = createKeywordParser(['yes', 'no'], {
  yes: ['y', 'true', 't', '1', 'x', 'on'],
  no: ['n', 'false', 'f', '0', 'off'],
});

export function parseBoolean(text: string): boolean {
  return parseYesOrNo(text) === 'yes';
}
