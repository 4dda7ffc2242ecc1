import { normalizePartNumber } from '@coilside/domain';
import { listImpliedNumbers } from '@coilside/domain/lookup';
import type { PartRatings } from '@coilside/domain/search';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Database } from '../database/connection';
import type { SearchPlan } from './lookup';
import { planCodeSearch } from './planCodeSearch';
import { planPhraseSearch } from './planPhraseSearch';
import { listRatedLookups } from './ratedLookups';
import { type Match, runPlan } from './runPlan';
import type { SearchRequest } from './searchRequest';
import type { Vocabulary } from './Vocabulary';

function* planSearch(vocabulary: Vocabulary, request: SearchRequest): SearchPlan {
  const { text, key, labeledKey, isDescriptive } = request;
  // A scanner in the search field types "1PCAP-455R" or a case code; a person types "P/N CAP-455R".
  const impliedKeys = listImpliedNumbers(text).map(normalizePartNumber);
  const labeledKeys = labeledKey === key ? [] : [labeledKey];
  const wholeKeys = impliedKeys.length > 0 ? [key, ...impliedKeys] : labeledKeys;
  const wholeMatches =
    wholeKeys.length === 0 ? [] : yield wholeKeys.map((wholeKey) => ({ key: wholeKey, depth: 'whole' }));
  if (wholeMatches.length === 0)
    yield* (isDescriptive ? planPhraseSearch : planCodeSearch)(vocabulary, request);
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
  if (request.key === '') return [];
  return orderMatches(
    await runPlan(database, request, (vocabulary) => planSearch(vocabulary, request)),
    request,
  );
}

/** Returns the parts that have the `required` ratings or replace them, those on hand at `storeId` first. */
export async function findRatedMatches(
  database: Database,
  required: PartRatings,
  limit: number,
  storeId: string | null,
): Promise<Match[]> {
  const matches = await runPlan(database, { limit, storeId }, function* planRatedSearch(vocabulary) {
    yield listRatedLookups(vocabulary, required, ['same', 'substitute']);
  });
  return uniqBy(matches, ({ id }) => id);
}

/** Returns up to `limit` products that have one of `numbers`, a part of it, or a similar number. */
export async function findNumberMatches(
  database: Database,
  numbers: readonly string[],
  limit: number,
): Promise<Match[]> {
  const matches = await runPlan(database, { limit }, function* planNumberSearch() {
    yield numbers.map((number) => ({ key: normalizePartNumber(number), depth: 'fuzzy' }));
  });
  return uniqBy(matches, ({ id }) => id).slice(0, limit);
}
