import type { SearchResult } from '@coilside/domain';
import { compareRatings, type PartRatings } from '@coilside/domain/search';
import type { Database } from '../database/connection';
import { type LookupRow, selectLookupRows } from '../models/search';
import type { Lookup, SearchPlan } from './lookup';
import type { Vocabulary } from './Vocabulary';
import { getCachedVocabulary, reloadVocabulary } from './vocabularyCache';

/** A search result as a guest sees it, with the product's ratings. */
export type Match = SearchResult & { ratings?: PartRatings };

interface PlanOptions {
  limit: number;
  /** A part that contradicts these is dropped, unless its whole number was typed. */
  ratings?: PartRatings | null;
  storeId?: string | null;
}

/** A product is not identified by a number that it only mentions, or that names a unit which it is part of. */
const INDIRECT_NUMBER_TYPES = new Set(['description', 'equipment']);

function classifyRow(lookup: Lookup, { matchedKey, matchedNumber }: LookupRow): SearchResult['match'] {
  if ('match' in lookup) return lookup.match;
  if (lookup.isApproximate || !matchedKey?.includes(lookup.key)) return 'approximate';
  if (matchedKey !== lookup.key) return 'number';
  return matchedNumber && INDIRECT_NUMBER_TYPES.has(matchedNumber.type) ? 'description' : 'exact';
}

function createMatch(vocabulary: Vocabulary, lookup: Lookup, row: LookupRow): Match {
  return Object.assign(row.product, {
    match: classifyRow(lookup, row),
    successorPartNo: row.product.successor?.partNo ?? null,
    matchedNumber: row.matchedNumber ?? undefined,
    substitution: 'match' in lookup ? lookup.substitution : undefined,
    ratings: vocabulary.ratingsByTerm.get(row.ratingTerm ?? ''),
  });
}

function violatesRatings({ ratings }: Match, required: PlanOptions['ratings']): boolean {
  return (
    !!ratings && required?.family === ratings.family && compareRatings(required, ratings).fit === 'violation'
  );
}

/** The unfiltered lookups stay, so that a part which is merely sold out does not lead to a more lenient stage. */
function addStockedLookups(lookups: Lookup[], storeId: PlanOptions['storeId']): Lookup[] {
  if (!storeId) return lookups;
  return [...lookups.map((lookup) => ({ ...lookup, storeId })), ...lookups];
}

/** Runs a plan. Its first statement also tells whether the vocabulary was current; if not, the plan runs again. */
export async function runPlan(
  database: Database,
  options: PlanOptions,
  createPlan: (vocabulary: Vocabulary) => SearchPlan,
  reloadedVocabulary?: Vocabulary,
): Promise<Match[]> {
  const vocabulary = reloadedVocabulary ?? (await getCachedVocabulary(database));
  const plan = createPlan(vocabulary);
  const matches: Match[] = [];
  let isCurrent = reloadedVocabulary !== undefined;
  let stage = plan.next();
  while (!stage.done) {
    const lookups = addStockedLookups(stage.value, options.storeId);
    const { rows = [], indexVersion } =
      isCurrent && lookups.length === 0 ? {} : await selectLookupRows(database, lookups, options.limit);
    isCurrent ||= indexVersion === vocabulary.version;
    if (!isCurrent) return runPlan(database, options, createPlan, await reloadVocabulary(database));
    const stageMatches = rows.flatMap((row) => {
      const lookup = lookups[row.lookupIndex];
      if (!lookup || !row.product) return [];
      const match = createMatch(vocabulary, lookup, row);
      const isWholeNumber = 'key' in lookup && lookup.depth !== 'components' && lookup.key === row.matchedKey;
      return isWholeNumber || !violatesRatings(match, options.ratings) ? match : [];
    });
    matches.push(...stageMatches);
    stage = plan.next(stageMatches.map(({ match }) => match));
  }
  return matches;
}
