import { type FacetQuery, normalizePartNumber } from '@coilside/domain';
import { isMeasurement, type PartRatings, readRequiredRatings } from '@coilside/domain/search';
import { isEqual, omit, pickBy } from 'es-toolkit';

type Specs = Record<string, string>;

export interface SearchRequest {
  /** The query with single spaces, and without labels such as "P/N". */
  text: string;
  /** All of the text as one number. */
  key: string;
  /** The same with its label, since a part number can be "MODEL 500". */
  labeledKey: string;
  /** Whether the text is several words, one word, a size or a rating, as opposed to a code. */
  isDescriptive: boolean;
  /** The number of products that each lookup returns. */
  limit: number;
  /** Asks also for the best matches that this store has on hand. */
  storeId: string | null;
  /** The ratings that the text and `specs` ask for. */
  ratings: PartRatings | null;
  specs: Specs;
  /** Those of `specs` that state no rating, such as the case. A substitute must have these too. */
  unratedSpecs: Specs;
}

/** Spec filters and facets apply to this many of the best matches. */
export const FILTERED_MATCH_COUNT = 150;

const DESCRIPTIVE_PATTERN = /[ /+"]|^([a-z-]{3,}|[\d.]{1,5}-?[a-z]+|\d+x[\dx]+)$/i;
const NUMBER_LABEL_PATTERN = /(?<=^| )([pm]\/?n|sku|(part|model|item)( number| no\.?)?)[ :#]+(?=\S*\d)/gi;

export function createSearchRequest(
  { q, specs = {} }: FacetQuery,
  limit: number,
  storeId: string | null = null,
): SearchRequest {
  // A comma separates two numbers, unless it groups digits as in 36,000.
  const text = q
    .replace(/(\s|;|,(?!\d{3}(?![\d-])))+/g, ' ')
    .replace(NUMBER_LABEL_PATTERN, '')
    .trim();
  const isDescriptive = DESCRIPTIVE_PATTERN.test(text) || isMeasurement(text);
  const ratings = isDescriptive ? readRequiredRatings({ description: text, specs }) : null;
  const isUnrated = (_value: string, label: string): boolean =>
    isEqual(ratings, readRequiredRatings({ description: text, specs: omit(specs, [label]) }));
  return {
    text,
    key: normalizePartNumber(text),
    labeledKey: normalizePartNumber(q),
    isDescriptive,
    limit,
    storeId,
    ratings,
    specs,
    unratedSpecs: pickBy(specs, isUnrated) as Specs,
  };
}
