import { normalizePartNumber, type SearchResult } from '@coilside/domain';
import {
  isMeasurement,
  isRatingTerm,
  isStopWord,
  type PartRatings,
  PHRASE_END,
  readPartRatings,
  splitTerms,
  tokenizeText,
} from '@coilside/domain/search';
import { joinOperands, type Lookup, type NumberLookup } from './lookup';
import { listNumberSpans, type NumberSpan } from './numberSpans';
import { listRatedLookups } from './ratedLookups';
import type { SearchRequest } from './searchRequest';
import {
  createLiteralCondition,
  expandTerms,
  formatCondition,
  isSatisfiable,
  type TermCondition,
} from './termConditions';
import { listFullLookups, listLooseLookups, listPartialLookups } from './textLookups';
import type { Vocabulary } from './Vocabulary';

/**
 * Yields the lookups of one stage at a time, from the strictest to the most lenient, and receives the `match` of
 * each product that the stage found. It ends when a further stage could add only worse products.
 */
export type SearchPlan = Generator<Lookup[], void, SearchResult['match'][]>;

/** A code that could also be a rating: 1075, 36000, 208-230, MERV8. */
const RATING_CODE_PATTERN = /^(\W*(\w\W*){1,4}|\d+00|\d{2,3}-\d{2,3}|[a-z]{4,}-?\d\d?)$/i;
const MAX_FUZZY_SPAN_COUNT = 3;

function listFilterConditions(vocabulary: Vocabulary, specs: Record<string, string>): TermCondition[] {
  return Object.values(specs)
    .flatMap(splitTerms)
    .map((term) => createLiteralCondition(vocabulary, [term]));
}

/** Returns the lookup of `span` among the products that the query's other words describe. */
function listDescribedLookups(
  vocabulary: Vocabulary,
  span: NumberSpan,
  depth: NumberLookup['depth'],
): NumberLookup[] {
  const conditions = expandTerms(vocabulary, span.otherTerms);
  if (!conditions.every(isSatisfiable)) return [];
  return [{ key: span.key, depth, filter: joinOperands(conditions.map(formatCondition), '&') }];
}

/** "2p 30a breaker" has a contactor's ratings but asks for something else, while "45/5 for my unit" does not. */
function asksForRatedPart(text: string, { family }: PartRatings, otherConditions: TermCondition[]): boolean {
  return (
    family === 'capacitor' ||
    !otherConditions.some(isSatisfiable) ||
    readPartRatings({ description: text }) !== null
  );
}

function* planCodeSearch(vocabulary: Vocabulary, { text, limit }: SearchRequest, key: string): SearchPlan {
  const matches = yield [{ key, depth: 'fuzzy' }];
  if (matches.includes('exact')) return;
  const mayBeRating = RATING_CODE_PATTERN.test(text) && (matches.length < limit || key.length > 3);
  if (matches.length > 0 && !mayBeRating) return;
  yield listFullLookups(vocabulary, expandTerms(vocabulary, splitTerms(text)), { match: 'description' });
}

function* planPhraseSearch(vocabulary: Vocabulary, request: SearchRequest, key: string): SearchPlan {
  const { text, ratings } = request;
  const words = text.split(' ');
  const tokens = tokenizeText(text);
  const typedConditions = expandTerms(
    vocabulary,
    tokens.filter((token) => !isStopWord(token)),
  );
  const conditions = [...listFilterConditions(vocabulary, request.specs), ...typedConditions];
  const spans = listNumberSpans(vocabulary, words);
  const stopWords = tokens.filter((token) => isStopWord(token) && token !== PHRASE_END);
  const hint = joinOperands(
    stopWords.map((word) => `${word}:*`),
    '&',
  );

  const matches = yield [
    { key, depth: 'prefix' },
    ...spans.flatMap((span) => listDescribedLookups(vocabulary, span, 'whole')),
    ...listFullLookups(vocabulary, conditions, { match: 'description', hint }),
  ];
  const unratedFilters = listFilterConditions(vocabulary, request.unratedSpecs);
  const unratedConditions = typedConditions.filter(
    ({ term, readings }) => !ratings || !isRatingTerm(ratings, readings[0]?.[0] ?? term),
  );
  if (ratings && matches.filter((match) => match !== 'number').length < request.limit) {
    const otherConditions = [...unratedFilters, ...unratedConditions];
    matches.push(...(yield listRatedLookups(vocabulary, ratings, ['same', 'substitute'], otherConditions)));
  }
  // Of two numbers, one may be exact and the other mistyped.
  const fuzzySpans = spans.filter(({ isLikely }) => isLikely).slice(0, MAX_FUZZY_SPAN_COUNT);
  const hasSeveralNumbers = fuzzySpans.filter(({ isDistinctive }) => isDistinctive).length > 1;
  if (matches.some((match) => match !== 'number') && !hasSeveralNumbers) return;

  // In "cap 55/5 440", the numbers are ratings, and a part number that resembles them is a coincidence.
  const mayBeNumber = (span: NumberSpan): boolean => !ratings || span.isDistinctive;
  const isWholeNumber = !ratings && (words.length === 1 || (/\d/.test(key) && !words.some(isMeasurement)));
  const distinctiveSpans = spans.filter(({ isDistinctive }) => isDistinctive);
  matches.push(
    ...(yield [
      ...fuzzySpans.filter(mayBeNumber).flatMap((span) => listDescribedLookups(vocabulary, span, 'fuzzy')),
      ...distinctiveSpans.map((span): Lookup => ({ key: span.key, depth: 'whole', isApproximate: true })),
      ...listLooseLookups(vocabulary, conditions),
      ...(isWholeNumber ? [{ key, depth: 'fuzzy' } as const] : []),
    ]),
  );
  if (matches.length > 0) return;

  if (ratings && asksForRatedPart(text, ratings, unratedConditions)) {
    const lookups = listRatedLookups(
      vocabulary,
      ratings,
      ['same', 'substitute', 'unconfirmed'],
      unratedFilters,
    );
    const ratedMatches = yield lookups.map((lookup) =>
      lookup.match === 'description' ? { ...lookup, match: 'approximate' } : lookup,
    );
    if (ratedMatches.length > 0) return;
  }
  if (words.length === 1) return;
  yield [
    ...fuzzySpans
      .filter(({ isDistinctive }) => isDistinctive)
      .map((span): Lookup => ({ key: span.key, depth: 'fuzzy', isApproximate: true })),
    ...listPartialLookups(vocabulary, conditions),
  ];
}

export function* planSearch(vocabulary: Vocabulary, request: SearchRequest): SearchPlan {
  const key = normalizePartNumber(request.text);
  if (key === '') return;
  yield* (request.isDescriptive ? planPhraseSearch : planCodeSearch)(vocabulary, request, key);
}
