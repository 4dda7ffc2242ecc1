import { normalizePartNumber, type SearchResult } from '@coilside/domain';
import { compareRatings, type PartRatings } from '@coilside/domain/search';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Database } from '../database/connection';
import { type LookupRow, selectLookupRows } from '../models/search';
import type { Lookup } from './lookup';
import { planSearch, type SearchPlan } from './planSearch';
import { listRatedLookups } from './ratedLookups';
import type { SearchRequest } from './searchRequest';
import type { Vocabulary } from './Vocabulary';
import { getCachedVocabulary, reloadVocabulary } from './vocabularyCache';

/** A search result as a guest sees it, with the product's ratings. */
export type Match = SearchResult & { ratings?: PartRatings };

function classifyRow(lookup: Lookup, { matchedKey, matchedNumber }: LookupRow): SearchResult['match'] {
  if ('match' in lookup) return lookup.match;
  if (lookup.isApproximate || matchedKey === null) return 'approximate';
  if (matchedKey === lookup.key) return matchedNumber?.type === 'description' ? 'description' : 'exact';
  return matchedKey.includes(lookup.key) ? 'number' : 'approximate';
}

function createMatch(vocabulary: Vocabulary, lookup: Lookup, row: LookupRow): Match {
  const { lookupIndex, matchedKey, matchedNumber, ratingTerm, indexVersion, ...product } = row;
  return {
    ...product,
    match: classifyRow(lookup, row),
    successorPartNo: product.successor?.partNo ?? null,
    matchedNumber: matchedNumber ?? undefined,
    substitution: 'match' in lookup ? lookup.substitution : undefined,
    ratings: vocabulary.ratingsByTerm.get(ratingTerm ?? ''),
  };
}

/** Runs a plan. Its first statement also tells whether the vocabulary was current; if not, the plan runs again. */
async function runPlan(
  database: Database,
  { limit, ratings }: Pick<SearchRequest, 'limit' | 'ratings'>,
  createPlan: (vocabulary: Vocabulary) => SearchPlan,
  reloadedVocabulary?: Vocabulary,
): Promise<Match[]> {
  const vocabulary = reloadedVocabulary ?? (await getCachedVocabulary(database));
  const plan = createPlan(vocabulary);
  const matches: Match[] = [];
  let isVerified = reloadedVocabulary !== undefined;
  for (let stage = plan.next(); !stage.done;) {
    const lookups = stage.value;
    const { rows = [], indexVersion } =
      lookups.length > 0 || !isVerified ? await selectLookupRows(database, lookups, limit) : {};
    if (!isVerified && indexVersion !== vocabulary.version) {
      return runPlan(database, { limit, ratings }, createPlan, await reloadVocabulary(database));
    }
    isVerified = true;
    const stageMatches = rows.flatMap((row) => {
      const lookup = lookups[row.lookupIndex] as Lookup;
      const match = createMatch(vocabulary, lookup, row);
      const isWholeNumber = 'key' in lookup && lookup.key === row.matchedKey;
      return isWholeNumber || !violatesRatings(ratings, match) ? match : [];
    });
    matches.push(...stageMatches);
    stage = plan.next(stageMatches.map(({ match }) => match));
  }
  return matches;
}

function violatesRatings(required: PartRatings | null, { ratings }: Match): boolean {
  return (
    ratings !== undefined &&
    required?.family === ratings.family &&
    compareRatings(required, ratings).fit === 'violation'
  );
}

/** Orders by kind of match. Where two kinds compete, the first ten rows hold some of each. */
function orderMatches(matches: Match[], { text, isDescriptive }: SearchRequest): Match[] {
  const [exact = [], numbers = [], descriptions = [], substitutes = [], approximate = []] = (
    ['exact', 'number', 'description', 'substitute', 'approximate'] as const
  ).map((kind) => matches.filter(({ match }) => match === kind));
  const bestExactFirst = sortBy(exact, [
    ({ partNo }) => partNo.toUpperCase() !== text.toUpperCase(),
    ({ matchedNumber }) => matchedNumber !== undefined,
    ({ discontinued }) => discontinued,
  ]);
  const described = [...descriptions, ...substitutes];
  const groups = isDescriptive
    ? [described.slice(0, 7), numbers.slice(0, 3), described, numbers.slice(0, 7), approximate.slice(0, 3)]
    : [numbers.slice(0, 5), described.slice(0, 5), numbers.slice(0, 7), approximate.slice(0, 3)];
  return uniqBy([bestExactFirst, ...groups, numbers, described, approximate].flat(), ({ id }) => id);
}

/** Returns the products for `request`, best first. There are more than `request.limit` when several lookups match. */
export async function findMatches(database: Database, request: SearchRequest): Promise<Match[]> {
  return orderMatches(
    await runPlan(database, request, (vocabulary) => planSearch(vocabulary, request)),
    request,
  );
}

/** Returns the parts that have the `required` ratings, then their substitutes. */
export function findRatedMatches(database: Database, required: PartRatings, limit: number): Promise<Match[]> {
  return runPlan(database, { limit, ratings: required }, function* planRatedSearch(vocabulary) {
    yield listRatedLookups(vocabulary, required, ['same', 'substitute']);
  });
}

/** Returns the products that have one of `numbers`, a part of it, or a similar number. */
export function findNumberMatches(
  database: Database,
  numbers: readonly string[],
  limit: number,
): Promise<Match[]> {
  return runPlan(database, { limit, ratings: null }, function* planNumberSearch() {
    yield numbers.map((number) => ({ key: normalizePartNumber(number), depth: 'fuzzy' }));
  });
}
