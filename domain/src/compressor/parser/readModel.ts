import { maxBy } from 'es-toolkit';
import { buildModel, decodeMatch } from './buildModel';
import { findSharedPhase, listCompletions } from './completions';
import { decodeAsTyped } from './decodeAsTyped';
import type { ReadContext } from './readContext';
import { meetsMinimumEditLength, rankRepairs } from './repairs';
import { resolveRepairs, type RecognizedResult } from './resolveRepairs';
import { EXACT_LIMITS, LOOKALIKE_LIMITS, REPAIR_LIMITS, isFieldPrefix, listPath, type Match } from './search';
import { searchModels } from './searchModels';
import { findWordEnd, type Phrase } from './tokenize';

/** A model found in a phrase, and the index after its last word. */
export interface Reading {
  result: RecognizedResult;
  endIndex: number;
}

const MAX_PREFIX_LENGTH = 8;
const MAX_UNREADABLE_LENGTH = 6;
const MIN_DISTINCTIVE_LENGTH = 7;

function findLongestMatch(matches: Match[], phrase: Phrase): Match | undefined {
  return maxBy(
    matches.filter(({ endIndex }) => phrase.boundaries.has(endIndex)),
    ({ endIndex }) => endIndex,
  );
}

function getRestOfWord(phrase: Phrase, index: number): string {
  return phrase.text.slice(index, findWordEnd(phrase, index));
}

function createReading(status: 'decoded' | 'repaired', match: Match, endIndex = match.endIndex): Reading {
  return { result: { status, decoded: decodeMatch(match) }, endIndex };
}

/** Tells whether the voltage digit of `match` is an extra size digit, since another follows the hyphen: `MTZ445-4`. */
function precedesVoltageDigit({ field, text, endIndex }: Match, phrase: Phrase): boolean {
  return (
    field.role === 'electrical' &&
    !field.isAnnotation &&
    text.length === 1 &&
    !phrase.boundaries.has(endIndex - 1) &&
    phrase.boundaries.get(endIndex) === 'hyphen' &&
    field.decodeText(phrase.text.charAt(endIndex)) !== null
  );
}

/**
 * Tells whether the exact `match` makes a search for repairs needless. One of a permissive format does not when its
 * word goes on: `FR32K3-PFV` begins with Secop's FR3.2K.3, and is a mistyped ZR32K3-PFV.
 */
function isConclusive(match: Match, phrase: Phrase): boolean {
  const { isComplete, format } = match.position;
  if (format.isPermissive) return isComplete && phrase.boundaries.get(match.endIndex) !== 'hyphen';
  return isComplete && !precedesVoltageDigit(match, phrase);
}

/** Reads a model with two electrical codes, as in `ZP31K5E-TF5/TFD`. Shorter or free-form codes may be words. */
function readAlternativeCodes(exactMatch: Match, phrase: Phrase): Reading | null {
  const { field, previous, position } = exactMatch;
  const text = getRestOfWord(phrase, exactMatch.endIndex);
  if (
    !previous ||
    field.role !== 'electrical' ||
    !field.commonCodes ||
    text.length < 3 ||
    text === exactMatch.text ||
    !isFieldPrefix(previous, text)
  )
    return null;
  const code = field.decodeText(text);
  if (!code) return null;
  const alternative = buildModel(position.format, [...listPath(previous), { field, text, code }]);
  return {
    result: { status: 'ambiguous', candidates: [decodeMatch(exactMatch), alternative] },
    endIndex: exactMatch.endIndex + text.length,
  };
}

/** Reads a valid, complete model. Only a suffix after it may be repaired, as in `ZP31K5E-PFV-83O`. */
function readCompleteModel(
  exactMatch: Match,
  phrase: Phrase,
  startIndex: number,
  context: ReadContext,
): Reading {
  if (exactMatch.endIndex === phrase.text.length) return createReading('decoded', exactMatch);
  // A separate word without a digit, such as the label in `AKA9446EXD BM`, is not a mistyped suffix.
  const precedesWord =
    phrase.boundaries.get(exactMatch.endIndex) === 'space' &&
    !/\d/.test(getRestOfWord(phrase, exactMatch.endIndex));
  const extensions = searchModels(phrase, startIndex, LOOKALIKE_LIMITS, context).filter(
    (match) =>
      !precedesWord &&
      match.endIndex > exactMatch.endIndex &&
      listPath(match).every(({ field, lookalikeCount }) => field.role === 'suffix' || lookalikeCount === 0),
  );
  const extension = findLongestMatch(extensions, phrase);
  if (extension && !context.isAsTyped) return createReading('repaired', extension);
  // A lone character between words, as in `MT160 4 cylinders`, is not trusted as the voltage code.
  const isLoneCharacter = [exactMatch.endIndex - 1, exactMatch.endIndex].every(
    (index) => phrase.boundaries.get(index) === 'space',
  );
  const isDoubtful =
    exactMatch.field.role === 'electrical' && exactMatch.text.length === 1 && isLoneCharacter;
  return createReading('decoded', (isDoubtful && exactMatch.previous) || exactMatch);
}

/** Reads a whole frame whose word continues with an unreadable electrical code, as in `CF04K6E05945`. */
function readFrame(exactMatches: Match[], phrase: Phrase, startIndex: number): Reading | null {
  const frame = exactMatches.find(
    ({ position, endIndex, text, code }) =>
      !code.isUnlisted &&
      // The E of `ZR79KC-ER` belongs to the unreadable word, and is no oil letter.
      (phrase.boundaries.has(endIndex) || !phrase.boundaries.has(endIndex - text.length)) &&
      position.remainingFields[0]?.role === 'electrical' &&
      !position.format.isPermissive &&
      endIndex - startIndex >= MIN_DISTINCTIVE_LENGTH &&
      getRestOfWord(phrase, endIndex).length <= MAX_UNREADABLE_LENGTH,
  );
  return frame ? createReading('decoded', frame, findWordEnd(phrase, frame.endIndex - 1)) : null;
}

/** Reads a complete model that is joined to a prefix, as in `COMZP31K5EPFV`. */
function readPrefixedModel(phrase: Phrase, startIndex: number, context: ReadContext): Reading | null {
  const lastIndex = Math.min(startIndex + MAX_PREFIX_LENGTH, findWordEnd(phrase, startIndex) - 2);
  for (let index = startIndex + 1; index <= lastIndex; index += 1) {
    const match = findLongestMatch(searchModels(phrase, index, EXACT_LIMITS, context), phrase);
    if (!match?.position.isComplete || match.position.format.isPermissive) continue;
    if (match.endIndex - index > MIN_DISTINCTIVE_LENGTH) return createReading('decoded', match);
  }
  return null;
}

/** Reads a model that has an invalid code and extends past `validEndIndex`, the end of what is valid as typed. */
function readInvalidModel(
  phrase: Phrase,
  startIndex: number,
  validEndIndex: number,
  context: ReadContext,
): Reading | null {
  // Any one-letter word is one edit from a code, so it is no evidence of a typing error.
  const hasUnreadText =
    getRestOfWord(phrase, validEndIndex).length > 1 || phrase.boundaries.get(validEndIndex) === 'hyphen';
  const allowsEdit = hasUnreadText && meetsMinimumEditLength(phrase, startIndex);
  const matches = searchModels(phrase, startIndex, allowsEdit ? REPAIR_LIMITS : LOOKALIKE_LIMITS, context);
  const repairs = rankRepairs(matches, phrase, startIndex, context);
  const [best] = repairs;
  if (!best || best.endIndex <= validEndIndex) return null;
  const { endIndex } = best;
  const result = resolveRepairs(best, repairs);
  if (!context.isAsTyped || result.status === 'decoded') return { result, endIndex };
  const decoded = decodeAsTyped(repairs, phrase, startIndex, context);
  return decoded && { result: { status: 'decoded', decoded }, endIndex };
}

/** Reads a frame and the beginning of its electrical code, which may already state the phase: `ZP31K5E-TF`. */
function readUnfinishedModel(match: Match, phrase: Phrase): Reading {
  const decoded = decodeMatch(match);
  const phase = decoded.phase ?? findSharedPhase(listCompletions(match, phrase.text.slice(match.endIndex)));
  return { result: { status: 'decoded', decoded: { ...decoded, phase } }, endIndex: phrase.text.length };
}

/** Tells whether text that looks unfinished is also a complete model with a dropped character: `AE4440-AA`. */
function offersOtherFrame(repairedReading: Reading | null, unfinishedMatch: Match): boolean {
  if (repairedReading?.result.status !== 'ambiguous') return false;
  const { frameKey } = decodeMatch(unfinishedMatch);
  return repairedReading.result.candidates.some(
    (candidate) => candidate.supplies.length > 0 && !candidate.frameKey.startsWith(frameKey),
  );
}

/** Reads the model that starts with the word at `startIndex`. Returns null when there is none. */
export function readModel(phrase: Phrase, startIndex: number, context: ReadContext): Reading | null {
  const exactMatches = searchModels(phrase, startIndex, EXACT_LIMITS, context);
  const exactMatch = findLongestMatch(exactMatches, phrase);
  const alternativesReading = exactMatch && readAlternativeCodes(exactMatch, phrase);
  if (alternativesReading) return alternativesReading;
  if (exactMatch && isConclusive(exactMatch, phrase))
    return readCompleteModel(exactMatch, phrase, startIndex, context);
  if (exactMatch?.endIndex === phrase.text.length) return createReading('decoded', exactMatch);

  const unfinishedMatch = maxBy(
    exactMatches.filter(
      (match) =>
        match.position.hasFrame &&
        !match.position.isComplete &&
        isFieldPrefix(match, phrase.text.slice(match.endIndex)),
    ),
    ({ endIndex }) => endIndex,
  );
  const repairedReading = readInvalidModel(phrase, startIndex, exactMatch?.endIndex ?? startIndex, context);
  if (unfinishedMatch && !offersOtherFrame(repairedReading, unfinishedMatch))
    return readUnfinishedModel(unfinishedMatch, phrase);
  if (repairedReading) return repairedReading;

  const frameReading = readFrame(exactMatches, phrase, startIndex);
  if (frameReading || !exactMatch) return frameReading ?? readPrefixedModel(phrase, startIndex, context);

  // A few valid characters that continue with other digits, such as the coil `CR33-48C`, are some other number.
  const isOtherNumber =
    exactMatch.endIndex - startIndex < MIN_DISTINCTIVE_LENGTH - 1 &&
    phrase.boundaries.get(exactMatch.endIndex) === 'hyphen' &&
    /\d/.test(getRestOfWord(phrase, exactMatch.endIndex));
  return isOtherNumber ? null : createReading('decoded', exactMatch);
}
