import { uniq } from 'es-toolkit';
import { normalizePartNumber } from '../../../catalog';

const CONFUSED_CHARACTERS: Record<string, string> = { O: '0', S: '5', G: '6', I: '1', B: '8' };
const FOLDED_ALPHABET = [...'0123456789ACDEFHJKLMNPQRTUVWXYZ'];
const MIN_KEY_LENGTH = 6;
const MAX_KEY_LENGTH = 20;
const MAX_SUFFIX_LENGTH = 4;
const MAX_STEM_COUNT = 3;

/** Maps the characters that are confused on a worn plate to one of them. */
export function foldModelKey(key: string): string {
  return key.replace(/[OSGIB]/g, (character) => CONFUSED_CHARACTERS[character] ?? character);
}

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

/**
 * Lists the folded keys of the catalog models that `text` may be a misspelling of: `keys` are one edit or a short
 * suffix away, and `prefixes` are their possible beginnings.
 */
export function listNearMissKeys(text: string): { keys: string[]; prefixes: string[] } {
  const prefixes = uniq([text, ...text.split(/\s+/)].map(normalizePartNumber))
    .filter((key) => key.length >= MIN_KEY_LENGTH && key.length <= MAX_KEY_LENGTH && /\d/.test(key))
    .slice(0, MAX_STEM_COUNT)
    .map(foldModelKey);
  return { keys: uniq(prefixes.flatMap(listSingleEdits)), prefixes };
}
