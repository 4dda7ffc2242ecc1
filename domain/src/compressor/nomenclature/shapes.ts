import { memoize, range } from 'es-toolkit';

export const ALPHANUMERIC = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A character or a character class, then an optional `?`, `{n}` or `{min,max}`. */
const TOKEN_PATTERN = /(\[.+?\]|\\?\w)(?:(\?)|\{(\d)(?:,(\d))?\})?/g;

const listClassCharacters = memoize((characterClass: string): string =>
  (ALPHANUMERIC.match(new RegExp(characterClass, 'g')) ?? []).join(''),
);

function listSequenceShapes(sequence: string): string[][] {
  let shapes: string[][] = [[]];
  for (const [, characterClass = '', optionalMark, minimum = 1, maximum = minimum] of sequence.matchAll(
    TOKEN_PATTERN,
  )) {
    const counts = range(optionalMark ? 0 : Number(minimum), Number(maximum) + 1);
    const repetitions = counts.map((count) => Array<string>(count).fill(listClassCharacters(characterClass)));
    shapes = shapes.flatMap((shape) => repetitions.map((repetition) => [...shape, ...repetition]));
  }
  return shapes;
}

/**
 * Expands `pattern`, which has no groups and no unbounded quantifiers, into the sequences of character sets that it
 * matches: `/[AB]C?/` gives `[['AB'], ['AB', 'C']]`.
 */
export function listPatternShapes(pattern: RegExp): string[][] {
  return pattern.source.split('|').flatMap(listSequenceShapes);
}
