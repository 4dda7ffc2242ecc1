import { splitTerms } from '@coilside/domain/search';
import type { SearchPlan } from './lookup';
import type { SearchRequest } from './searchRequest';
import { expandTerms } from './termConditions';
import { listFullLookups } from './textLookups';
import type { Vocabulary } from './Vocabulary';

/** A code that could also be a rating: 36000, 208-230, MERV8. */
const RATING_PATTERN = /^(\d+00|\d{2,3}-\d{2,3}|[a-z]{4,}-?\d\d?)$/i;
/** A code this short, such as 1075 or GV90, is in the index of descriptions but not among their numbers. */
const MAX_SHORT_KEY_LENGTH = 4;

export function* planCodeSearch(vocabulary: Vocabulary, { text, key, limit }: SearchRequest): SearchPlan {
  const matches = yield [{ key, depth: 'fuzzy' }];
  // After the first three characters of a number, a full list needs no more rows.
  if (matches.includes('exact') || (key.length < MAX_SHORT_KEY_LENGTH && matches.length >= limit)) return;
  if (matches.length === 0 || key.length <= MAX_SHORT_KEY_LENGTH || RATING_PATTERN.test(text)) {
    yield listFullLookups(vocabulary, expandTerms(vocabulary, splitTerms(text)), { match: 'description' });
  }
}
