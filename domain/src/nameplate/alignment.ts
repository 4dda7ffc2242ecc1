import { minBy } from 'es-toolkit';
import { getLookalikes } from '../catalog/lookalikes';
import type { Span } from './layout';
import type { ModelText } from './modelTexts';
import type { RecognizedCharacter } from './recognizedText';

/** A letter or digit of a ModelText. */
export interface ReadCharacter extends Omit<RecognizedCharacter, 'offset'> {
  text: string;
  /** Its index in the ModelText. */
  index: number;
  span: Span | null;
}

export interface Alignment {
  /** The negative log odds that a plate with the key was read as the characters. */
  cost: number;
  /** For each character of the key, the one that was read there. */
  sources: (ReadCharacter | null)[];
}

const LOOKALIKE_COST = 2;
const MIN_SUBSTITUTION_COST = 2.5;
const MAX_EDIT_COST = 8;
const OMISSION_COST = 3.5;
/** Glare and the edge of a detected line hide the ends of a text more often than its middle. */
const END_OMISSION_COST = 2.5;

export function listReadCharacters({ text, span }: Omit<ModelText, 'score'>): ReadCharacter[] {
  return [...text.matchAll(/[A-Z\d]/g)].map(({ 0: character, index }) => {
    const start = (span?.start ?? 0) + index;
    const { probability = 1, alternatives = [] } = span?.line.characters[start] ?? {};
    return {
      text: character,
      index,
      probability,
      alternatives,
      span: span && { ...span, start, end: start + 1 },
    };
  });
}

/** The cost of an edit to `character` that recognition offers no evidence for. It grows with `probability`. */
function getEditCost({ probability }: ReadCharacter): number {
  return Math.min(MIN_SUBSTITUTION_COST - Math.log(Math.max(0, 1 - probability)), MAX_EDIT_COST);
}

function getSubstitutionCost(character: ReadCharacter, text: string): number {
  if (character.text === text) return 0;
  if (!character.span) return Infinity;
  const alternative = character.alternatives.find((entry) => entry.text === text);
  return Math.min(
    getEditCost(character),
    getLookalikes(character.text).includes(text) ? LOOKALIKE_COST : Infinity,
    alternative ? Math.max(Math.log(character.probability / alternative.probability), 0.1) : Infinity,
  );
}

function extendAlignment(
  { cost, sources }: Alignment,
  addedCost: number,
  ...addedSources: Alignment['sources']
): Alignment {
  return { cost: cost + addedCost, sources: [...sources, ...addedSources] };
}

/** Computes the edit distance from `characters` to `key`, weighted by the certainty of each character. */
export function alignCharacters(characters: readonly ReadCharacter[], key: string): Alignment {
  const unreachable: Alignment = { cost: Infinity, sources: [] };
  let previousRow: Alignment[] = [];
  for (let readCount = 0; readCount <= characters.length; readCount++) {
    const character = characters[readCount - 1];
    const omissionCost =
      readCount === 0 || readCount === characters.length ? END_OMISSION_COST : OMISSION_COST;
    const row: Alignment[] = [];
    for (let keyCount = 0; keyCount <= key.length; keyCount++) {
      const [left, above, diagonal] = [row[keyCount - 1], previousRow[keyCount], previousRow[keyCount - 1]];
      const options = [
        character && diagonal
          ? extendAlignment(diagonal, getSubstitutionCost(character, key.charAt(keyCount - 1)), character)
          : unreachable,
        character && above ? extendAlignment(above, getEditCost(character)) : unreachable,
        left ? extendAlignment(left, omissionCost, null) : unreachable,
      ];
      row.push(
        readCount + keyCount === 0
          ? { cost: 0, sources: [] }
          : (minBy(options, ({ cost }) => cost) ?? unreachable),
      );
    }
    previousRow = row;
  }
  return previousRow[key.length] ?? unreachable;
}
