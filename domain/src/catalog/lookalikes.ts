/** For each character, the characters that a worn plate or label may really show, most likely first. */
const LOOKALIKES: Record<string, string> = {
  O: '0QD',
  0: 'OQD',
  Q: '0O',
  D: '0',
  S: '5',
  5: 'S',
  G: '6',
  6: 'G',
  I: '1',
  L: '1I',
  1: 'IL',
  B: '8',
  8: 'B',
  Z: '2',
  2: 'Z',
};

/** Q and D are not folded: they are rarely misread, and folding them would merge many distinct part numbers. */
const FOLDED_LETTERS = 'OILSBGZ';
const FOLDED_LETTER_PATTERN = new RegExp(`[${FOLDED_LETTERS}]`, 'g');

/** Returns the characters that the upper-case `character` may be a misreading of: `0QD` for `O`. */
export function getLookalikes(character: string): string {
  return LOOKALIKES[character] ?? '';
}

/** Replaces each letter of the upper-case `key` that resembles a digit, so that `K5E` and `KSE` both give `K5E`. */
export function foldLookalikes(key: string): string {
  return key.replace(FOLDED_LETTER_PATTERN, (letter) => getLookalikes(letter).charAt(0));
}
