import { sumBy, uniq } from 'es-toolkit';
import type { ModelField } from '../nomenclature/modelFormat';
import { contradictsContext, isBrandNamed, type ReadContext } from './readContext';
import { isChanged, listPath, type Match } from './search';
import { findWordEnd, type Phrase } from './tokenize';

/** A match that differs from the typed text. */
export interface Repair {
  match: Match;
  /** The end of the last word that the repair explains. */
  endIndex: number;
  /** Whether an edit produced the text of the suffix, which makes that text a guess. */
  isSuffixGuessed: boolean;
  /** Lower is more plausible. */
  cost: number;
  /** Orders repairs of equal cost: the positions of its codes among the common ones. */
  rank: number;
  changedFields: ModelField[];
}

const LOOKALIKE_COST = 1;
const EDIT_COST = 4;
/** A transposition keeps every typed character, so it is better evidence than another edit. */
const TRANSPOSITION_COST = 3.5;
export const UNCOMMON_CODE_COST = 1;
const UNCOMMON_CODE_RANK = 100;
const MAX_DISCARDED_LENGTH = 6;

/** How many characters of a complete model must be right when the others are lookalikes. */
const MIN_LITERAL_LENGTH = 3;
/**
 * In a permissive format, the right characters must outnumber the lookalikes by this many. Otherwise the part number
 * `5C156` would be offered as Secop's SC15G.
 */
const MIN_PERMISSIVE_LITERAL_MARGIN = 5;

/** How many characters must be right before an edit is tried. Fewer suffice when the input names the brand. */
const MIN_INTACT_LENGTH = { withBrandName: 5, withoutBrandName: 6 };
/** Each lookalike beside an edit needs this many more characters; with fewer, serial numbers start to match. */
const LENGTH_PER_LOOKALIKE = 3;

/** Tells whether `phrase` is long enough after `startIndex` for a repair with an edit to be accepted. */
export function meetsMinimumEditLength(phrase: Phrase, startIndex: number): boolean {
  return phrase.text.length - startIndex >= MIN_INTACT_LENGTH.withBrandName;
}

export function isCommonCode({ field, text }: Match): boolean {
  return field.commonCodes?.includes(text) ?? true;
}

function isTypedWord({ text, endIndex }: Match, phrase: Phrase): boolean {
  const startIndex = endIndex - text.length;
  return phrase.boundaries.has(startIndex) && phrase.text.startsWith(text, startIndex);
}

function createRepair(match: Match, phrase: Phrase, endIndex: number): Repair {
  const path = listPath(match);
  const editedValue = path.find(({ edit }) => edit !== null);
  const discardsSuffix = endIndex > match.endIndex;
  const changedValues = path.filter(isChanged);
  const omitsUsualField = match.position.format.fields.some(
    (field) => field.presence === 'usual' && !path.some((value) => value.field === field),
  );
  const uncommonCount =
    changedValues.filter((value) => !isCommonCode(value)).length + Number(omitsUsualField);
  const editCount = Number(match.edit !== null || discardsSuffix);
  const editCost = match.edit === 'transposition' ? TRANSPOSITION_COST : EDIT_COST;
  return {
    match,
    endIndex,
    isSuffixGuessed: editedValue?.field.role === 'suffix' && !isTypedWord(editedValue, phrase),
    cost: match.lookalikeCount * LOOKALIKE_COST + editCount * editCost + uncommonCount * UNCOMMON_CODE_COST,
    rank: sumBy(path, (value) =>
      isCommonCode(value) ? (value.field.commonCodes?.indexOf(value.text) ?? 0) : UNCOMMON_CODE_RANK,
    ),
    changedFields: changedValues.map(({ field }) => field),
  };
}

/** Tells whether enough of the text is intact that it is a mistyped model and not some other number. */
function hasEnoughEvidence(
  match: Match,
  length: number,
  discardedLength: number,
  hasBrandName: boolean,
): boolean {
  const { edit, lookalikeCount, position } = match;
  if (position.format.isPermissive) {
    const isDistinctive = position.isComplete && length - 2 * lookalikeCount >= MIN_PERMISSIVE_LITERAL_MARGIN;
    if (discardedLength > 0 || !(hasBrandName || isDistinctive)) return false;
  }
  if (edit === null && discardedLength === 0) {
    const minimumLength = position.isComplete || hasBrandName ? MIN_LITERAL_LENGTH : MIN_LITERAL_LENGTH + 1;
    return lookalikeCount > 0 && length - lookalikeCount >= minimumLength;
  }
  if (
    discardedLength > 0 &&
    (edit !== null || !position.isComplete || discardedLength > MAX_DISCARDED_LENGTH)
  )
    return false;
  if (!hasBrandName && !position.isComplete && listPath(match)[0]?.edit) return false;
  const intactLength = length - LENGTH_PER_LOOKALIKE * lookalikeCount - Number(edit !== 'insertion');
  return (
    position.hasFrame &&
    intactLength >= MIN_INTACT_LENGTH[hasBrandName ? 'withBrandName' : 'withoutBrandName']
  );
}

function changesCriticalField(match: Match): boolean {
  return listPath(match).some((value) => value.field.isCritical && isChanged(value));
}

function countSuffixLookalikes({ field, previous, lookalikeCount }: Match): number {
  return field.role === 'suffix' && previous ? lookalikeCount - previous.lookalikeCount : 0;
}

function filterByMaxScore(matches: Match[], getScore: (match: Match) => number): Match[] {
  const highestScore = matches.reduce((score, match) => Math.max(score, getScore(match)), -Infinity);
  return matches.filter((match) => getScore(match) === highestScore);
}

/** Returns the repairs among `matches` that explain the most words with the fewest operations, cheapest first. */
export function rankRepairs(
  matches: Match[],
  phrase: Phrase,
  startIndex: number,
  context: ReadContext,
): Repair[] {
  const getEndIndex = (match: Match): number => findWordEnd(phrase, match.endIndex - 1);
  const countOperations = (match: Match): number =>
    match.lookalikeCount + Number(match.edit !== null || getEndIndex(match) > match.endIndex);
  const plausibleMatches = matches.filter(
    (match) =>
      hasEnoughEvidence(
        match,
        match.endIndex - startIndex,
        getEndIndex(match) - match.endIndex,
        isBrandNamed(match, context),
      ) && !(contradictsContext(match, context) && changesCriticalField(match)),
  );
  // The complete model with the fewest operations decides `endIndex`. In `ZP31KSE-PFV 12` that is the end of PFV,
  // although one more edit would turn the next word into a suffix.
  const completeMatches = plausibleMatches.filter(({ position }) => position.isComplete);
  const leastChangedMatches = filterByMaxScore(
    completeMatches,
    (match) => countSuffixLookalikes(match) - countOperations(match),
  );
  const longestMatches = filterByMaxScore(
    leastChangedMatches.length > 0 ? leastChangedMatches : plausibleMatches,
    getEndIndex,
  );
  const endIndex = longestMatches[0] ? getEndIndex(longestMatches[0]) : startIndex;
  const spanMatches = plausibleMatches.filter((match) => getEndIndex(match) === endIndex);
  // A worn plate causes several misreadings at once. So the best repair of lookalikes alone (two, in `ZPSIK5E` for
  // ZP51K5E) is kept even when a repair with an edit needs fewer operations.
  const lookalikeMatches = spanMatches.filter((match) => countOperations(match) === match.lookalikeCount);
  return uniq(
    [spanMatches, lookalikeMatches].flatMap((group) =>
      filterByMaxScore(group, (match) => -countOperations(match)),
    ),
  )
    .map((match) => createRepair(match, phrase, endIndex))
    .sort((first, second) => first.cost - second.cost || second.match.endIndex - first.match.endIndex);
}
