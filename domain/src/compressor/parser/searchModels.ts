import { range } from 'es-toolkit';
import { applyNamedBrands, isBrandNamed, type ReadContext } from './readContext';
import { searchMatches, type Match, type SearchLimits } from './search';
import { findWordEnd, type Phrase } from './tokenize';

/** Tells whether the last field of `match` takes text from another word, such as the quantity in `NEK6213GK 2`. */
function takesUnrelatedWord(match: Match, previous: Match, phrase: Phrase): boolean {
  const { field, code, endIndex, position } = match;
  const followsSpace = (index: number): boolean => phrase.boundaries.get(index) === 'space';
  // One edit would turn the second word of `AH5540E dead` into the voltage DS and the annotation AD.
  const endsEditedWord = match.edit !== null && followsSpace(previous.previous?.endIndex ?? 0);
  if (field.isAnnotation && (followsSpace(previous.endIndex) || endsEditedWord)) return true;
  if (position.format.isPermissive) {
    const mayFollowSpace = field.presence === 'required' || field.hyphenAfter !== undefined;
    return range(previous.endIndex + Number(mayFollowSpace), endIndex).some(followsSpace);
  }
  const fieldStartIndex = Math.max(previous.endIndex, endIndex - match.text.length);
  return (
    (code.isTerminal === true || field.role === 'suffix') && findWordEnd(phrase, fieldStartIndex) < endIndex
  );
}

function takesOnlyRelatedWords(match: Match, phrase: Phrase): boolean {
  const { previous } = match;
  return (
    !previous || (!takesUnrelatedWord(match, previous, phrase) && takesOnlyRelatedWords(previous, phrase))
  );
}

/** Beside its brand's name, the family and size of a permissive format are enough: `Highly SH356`. */
function identifiesModel(match: Match, context: ReadContext): boolean {
  const { position, previous, text } = match;
  if (position.isIdentified || !position.format.isPermissive) return position.isIdentified;
  return previous?.previous === null && /^\d+$/.test(text) && isBrandNamed(match, context);
}

/** Returns the matches at `startIndex` that have enough fields to name a model. */
export function searchModels(
  phrase: Phrase,
  startIndex: number,
  limits: SearchLimits,
  context: ReadContext,
): Match[] {
  // A hyphenated letter begins another number: Panasonic's `C-SD205H` is not Highly's SD205H.
  const followsLetterPrefix =
    phrase.boundaries.get(startIndex) === 'hyphen' &&
    phrase.boundaries.has(startIndex - 1) &&
    /[A-Z]/.test(phrase.text.charAt(startIndex - 1));
  const matches = searchMatches(phrase.text, startIndex, limits).filter(
    (match) =>
      !(followsLetterPrefix && match.position.format.isPermissive) &&
      identifiesModel(match, context) &&
      takesOnlyRelatedWords(match, phrase),
  );
  return applyNamedBrands(matches, context);
}
