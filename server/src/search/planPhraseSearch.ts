import {
  isMeasurement,
  isRatingTerm,
  isStopWord,
  PHRASE_END,
  readPartRatings,
  splitTerms,
  tokenizeText,
} from '@coilside/domain/search';
import { partition, without } from 'es-toolkit';
import { joinOperands, type Lookup, type NumberLookup, type SearchPlan } from './lookup';
import { listNumericSpans, listWordSpans, type NumberSpan } from './numberSpans';
import { listRatedLookups } from './ratedLookups';
import type { SearchRequest } from './searchRequest';
import {
  createLiteralCondition,
  expandTerms,
  formatCondition,
  isSatisfiable,
  type TermCondition,
} from './termConditions';
import {
  buildHeadCondition,
  buildVerbatimCondition,
  listFullLookups,
  listLooseLookups,
  listPartialLookups,
} from './textLookups';
import type { Vocabulary } from './Vocabulary';

interface Phrase extends SearchRequest {
  vocabulary: Vocabulary;
  words: string[];
  tokens: string[];
  stopWords: string[];
  /** For the spec filters, then for the typed terms. */
  conditions: TermCondition[];
  /** Those that `ratings` does not account for, such as a brand. */
  unratedConditions: TermCondition[];
  spans: NumberSpan[];
  /** The spans that are also looked up as the start of a number, and with a typo. */
  fuzzySpans: NumberSpan[];
}

const MIN_FUZZY_KEY_LENGTH = 3;
const MAX_FUZZY_SPAN_COUNT = 3;

function listFilterConditions(vocabulary: Vocabulary, specs: Record<string, string>): TermCondition[] {
  return splitTerms(Object.values(specs).join('; ')).map((term) =>
    createLiteralCondition(vocabulary, [term]),
  );
}

function parsePhrase(vocabulary: Vocabulary, request: SearchRequest): Phrase {
  const { text, ratings } = request;
  const words = text.split(' ');
  const tokens = without(tokenizeText(text), PHRASE_END);
  const [stopWords, terms] = partition(tokens, isStopWord);
  const conditions = expandTerms(vocabulary, terms);
  const spans = listNumericSpans(words);
  return {
    ...request,
    vocabulary,
    words,
    tokens,
    stopWords,
    conditions: [...listFilterConditions(vocabulary, request.specs), ...conditions],
    unratedConditions: conditions.filter(
      ({ term, readings }) => !ratings || !isRatingTerm(ratings, readings[0]?.[0] ?? term),
    ),
    spans,
    // In "cap 55/5 440", 440 is a rating, and a part number that resembles it is a coincidence.
    fuzzySpans: spans
      .filter((span) => span.key.length >= MIN_FUZZY_KEY_LENGTH && (span.isDistinctive || !ratings))
      .slice(0, MAX_FUZZY_SPAN_COUNT),
  };
}

/** Returns the lookup of `span` among the products that the query's other words describe. */
function listDescribedLookups(
  vocabulary: Vocabulary,
  span: NumberSpan,
  depth: NumberLookup['depth'],
): Lookup[] {
  const conditions = expandTerms(vocabulary, splitTerms(span.otherText));
  if (!conditions.every(isSatisfiable)) return [];
  return [{ key: span.key, depth, filter: joinOperands(conditions.map(formatCondition), '&') }];
}

/** For "NAC14030A capacitor": returns the lookup of that model's components that are what the other words name. */
function listComponentLookups(vocabulary: Vocabulary, span: NumberSpan): Lookup[] {
  const filter =
    span.isDistinctive && buildHeadCondition(vocabulary, expandTerms(vocabulary, splitTerms(span.otherText)));
  return filter ? [{ key: span.key, depth: 'components', filter }] : [];
}

/** Returns the lookups of the distinctive spans, whatever the other words say. */
function listLoneNumberLookups(spans: readonly NumberSpan[], depth: NumberLookup['depth']): Lookup[] {
  return spans.filter((span) => span.isDistinctive).map(({ key }) => ({ key, depth, isApproximate: true }));
}

/** Every word counts. */
function listStrictLookups({ vocabulary, key, spans, conditions, tokens }: Phrase): Lookup[] {
  const verbatim = buildVerbatimCondition(vocabulary, tokens);
  return [
    { key, depth: 'prefix' },
    ...spans.flatMap((span) => listDescribedLookups(vocabulary, span, 'whole')),
    ...spans.flatMap((span) => listComponentLookups(vocabulary, span)),
    ...listFullLookups(vocabulary, conditions, { match: 'description', verbatim }),
  ];
}

/** Every word counts, but the ratings are compared by the trade's rules. */
function listSubstituteLookups({ vocabulary, ratings, unratedSpecs, unratedConditions }: Phrase): Lookup[] {
  if (!ratings) return [];
  const conditions = [...listFilterConditions(vocabulary, unratedSpecs), ...unratedConditions];
  return listRatedLookups(vocabulary, ratings, ['same', 'substitute'], conditions);
}

/** A number may be mistyped or incomplete, or stand beside words that do not fit it. */
function listLenientLookups(phrase: Phrase): Lookup[] {
  const { vocabulary, key, words, stopWords, ratings } = phrase;
  const maySpellNumber =
    /\d/.test(key) && stopWords.every(({ length }) => length < 3) && !words.some(isMeasurement);
  const isOneNumber = !ratings && (words.length === 1 || maySpellNumber);
  return [
    ...listWordSpans(words).flatMap((span) => listDescribedLookups(vocabulary, span, 'whole')),
    ...phrase.fuzzySpans.flatMap((span) => listDescribedLookups(vocabulary, span, 'fuzzy')),
    ...listLoneNumberLookups(phrase.spans, 'whole'),
    ...listLooseLookups(vocabulary, phrase.conditions),
    ...(isOneNumber ? [{ key, depth: 'fuzzy' } as const] : []),
  ];
}

function namesRatedPart({ text }: Phrase): boolean {
  return readPartRatings({ description: text }) !== null;
}

/** Only the ratings count. */
function listRatingOnlyLookups(phrase: Phrase): Lookup[] {
  const { vocabulary, ratings, unratedSpecs, unratedConditions } = phrase;
  if (!ratings) return [];
  // "2p 30a breaker" has a contactor's ratings but asks for something else, while "45/5 for a condenser" does not.
  if (ratings.family !== 'capacitor' && unratedConditions.some(isSatisfiable) && !namesRatedPart(phrase))
    return [];
  const conditions = listFilterConditions(vocabulary, unratedSpecs);
  return listRatedLookups(vocabulary, ratings, ['same', 'substitute', 'unconfirmed'], conditions).map(
    (lookup) => (lookup.match === 'description' ? { ...lookup, match: 'approximate' } : lookup),
  );
}

/** Only one similar number counts, or only some of the words. */
function listFallbackLookups(phrase: Phrase): Lookup[] {
  if (phrase.words.length === 1) return [];
  return [
    ...listLoneNumberLookups(phrase.fuzzySpans, 'fuzzy'),
    ...listPartialLookups(phrase.vocabulary, phrase.conditions, namesRatedPart(phrase)),
  ];
}

export function* planPhraseSearch(vocabulary: Vocabulary, request: SearchRequest): SearchPlan {
  const phrase = parsePhrase(vocabulary, request);
  const matches = yield listStrictLookups(phrase);
  // A number that merely starts like the query, as 45512 does for "45/5", does not end the search.
  const countFullMatches = (): number => matches.filter((match) => match !== 'number').length;
  if (countFullMatches() < request.limit) matches.push(...(yield listSubstituteLookups(phrase)));
  // Of two numbers, one may be exact and the other mistyped.
  const hasSeveralNumbers = phrase.fuzzySpans.filter((span) => span.isDistinctive).length > 1;
  if (countFullMatches() === 0 || hasSeveralNumbers) matches.push(...(yield listLenientLookups(phrase)));
  if (matches.length === 0) matches.push(...(yield listRatingOnlyLookups(phrase)));
  if (matches.length === 0) yield listFallbackLookups(phrase);
}
