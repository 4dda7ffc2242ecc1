import { normalizePartNumber } from '../partNumber';
import { getQuantityName } from './measurements';
import { tokenizeText } from './tokenize';

/** Shorter codes, such as `48Y` or `24V`, equal a part number too often by chance. */
const MIN_KEY_LENGTH = 5;

/** Tells whether a word without spaces is a size or a rating: `45/5`, `3/8"`, `208-230V`, `R-410A`, `2p30a`. */
export function isMeasurement(word: string): boolean {
  // 42-102-11A ends like amps, but no rating has three parts without a slash.
  if (!/^(r-?)?\.?\d/i.test(word) || /^\w+-\w+-\w+$/.test(word)) return false;
  return tokenizeText(word).some((token) => getQuantityName(token) !== null || token.includes('.'));
}

/** Tells whether `word` is distinctive enough to name a part by itself. */
export function isPartNumberShaped(word: string): boolean {
  return (
    /\d.*\d/.test(word) &&
    normalizePartNumber(word).length >= MIN_KEY_LENGTH &&
    // A range such as 88-108, a round number such as 36000, or a count such as 18-Piece.
    !/^(\d{1,4}[-/]\d{1,4}(hz)?|\d{2,3}000|\d{1,3}-[a-z]{4,})$/i.test(word) &&
    !isMeasurement(word)
  );
}

/** Returns the part and model numbers inside `text`: `Q3400A1024` for "Pilot burner (Q3400A1024), 24V". */
export function listMentionedNumbers(text: string): string[] {
  const words = text.match(/[a-z\d][a-z\d./-]{3,}[a-z\d]/gi) ?? [];
  return words
    .flatMap((word) => (word.split('/').every(isPartNumberShaped) ? word.split('/') : word))
    .filter(isPartNumberShaped);
}
