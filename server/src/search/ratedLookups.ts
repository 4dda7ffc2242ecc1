import { compareRatings, type PartRatings, type RatingFit } from '@coilside/domain/search';
import { groupBy, sortBy } from 'es-toolkit';
import type { TextLookup } from './lookup';
import { createLiteralCondition, type TermCondition } from './termConditions';
import { listFullLookups } from './textLookups';
import type { Vocabulary } from './Vocabulary';

const MAX_RATING_TERM_COUNT = 100;
/** For a 30 A contactor, the list offers three larger sizes, such as 40, 50 and 60 A. */
const MAX_SUBSTITUTE_SIZE_COUNT = 3;

const MATCH_BY_FIT = { same: 'description', substitute: 'substitute', unconfirmed: 'approximate' } as const;

/** Returns the rating that a substitute may exceed. */
function getSize(ratings: PartRatings): number | undefined {
  if (ratings.family === 'motor') return undefined;
  return ratings.family === 'capacitor' ? ratings.volts : ratings.amps;
}

/** Returns the lookups of the parts whose ratings have one of `fits` and whose text satisfies `conditions`. */
export function listRatedLookups(
  vocabulary: Vocabulary,
  required: PartRatings,
  fits: readonly (keyof typeof MATCH_BY_FIT)[],
  conditions: readonly TermCondition[] = [],
): TextLookup[] {
  const candidates: { term: string; size?: number; result: RatingFit }[] = [];
  for (const [term, ratings] of vocabulary.ratingsByTerm) {
    const result = compareRatings(required, ratings);
    if (result.fit === 'violation') continue;
    candidates.push({ term, result, size: result.fit === 'substitute' ? getSize(ratings) : undefined });
  }
  return fits.flatMap((fit) => {
    const smallestFirst = sortBy(
      candidates.filter(({ result }) => result.fit === fit),
      ['size'],
    );
    const groups = Object.values(groupBy(smallestFirst, ({ size }) => `size ${size}`));
    return groups.slice(0, MAX_SUBSTITUTE_SIZE_COUNT).flatMap((group) => {
      const terms = group.slice(0, MAX_RATING_TERM_COUNT).map(({ term }) => term);
      const result = group[0]?.result;
      return listFullLookups(vocabulary, [createLiteralCondition(vocabulary, terms), ...conditions], {
        match: MATCH_BY_FIT[fit],
        substitution: result?.fit === 'substitute' ? result.substitution : undefined,
      });
    });
  });
}
