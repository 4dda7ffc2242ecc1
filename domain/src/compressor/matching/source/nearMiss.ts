import { uniq } from 'es-toolkit';
import { foldLookalikes } from '../../../catalog/lookalikes';
import { normalizePartNumber } from '../../../catalog/partNumber';
import type { NearMissKeys } from '../catalog/compressorCatalog';
import { listNonRatingWords } from './statedFacts';

const FOLDED_ALPHABET = uniq([...foldLookalikes('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ')]);
const MIN_KEY_LENGTH = 6;
const MAX_KEY_LENGTH = 20;
const MAX_SUFFIX_LENGTH = 4;
const MAX_PREFIX_COUNT = 3;

/** True when `key` is long enough, and has the digit, to be a model or part number and not a word. */
export function isNumberKey(key: string): boolean {
  return key.length >= MIN_KEY_LENGTH && key.length <= MAX_KEY_LENGTH && /\d/.test(key);
}

/** Lists `key` with one character dropped, swapped, replaced or inserted, and without a short suffix. */
function listSingleEdits(key: string): string[] {
  return [...key].flatMap((character, index) => {
    const head = key.slice(0, index);
    const tail = key.slice(index + 1);
    return [
      head + tail,
      head + tail.slice(0, 1) + character + tail.slice(1),
      ...(index >= Math.max(MIN_KEY_LENGTH, key.length - MAX_SUFFIX_LENGTH) ? [head] : []),
      ...FOLDED_ALPHABET.flatMap((other) => [head + other + tail, head + other + character + tail]),
    ];
  });
}

/** Lists the folded keys of the catalog numbers that `text` may be a misspelling or the beginning of. */
export function listNearMissKeys(text: string): NearMissKeys {
  const words = listNonRatingWords(text);
  const prefixes = uniq([words.join(''), ...words].map(normalizePartNumber))
    .filter(isNumberKey)
    .slice(0, MAX_PREFIX_COUNT)
    .map(foldLookalikes);
  return { keys: uniq(prefixes.flatMap(listSingleEdits)), prefixes };
}
