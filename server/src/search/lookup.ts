import type { SearchResult, Substitution } from '@coilside/domain';

// A lookup is one request to the index, as `run_search_lookups` takes it. Its conditions are tsquery text.

export interface NumberLookup {
  /** As `normalizePartNumber` returns it. */
  key: string;
  /**
   * `fuzzy` adds lookalikes, the middle of a number, one typo, and an unknown prefix or suffix.
   * `components` returns the parts of the equipment model that has the whole key.
   */
  depth: 'whole' | 'prefix' | 'fuzzy' | 'components';
  /** What the product's text must match. */
  filter?: string;
  /** The rest of the query was ignored, so even a whole number is no exact match. */
  isApproximate?: boolean;
}

export interface TextLookup {
  match: 'description' | 'substitute' | 'approximate';
  substitution?: Substitution;
  /** What the index is asked for: all of them at once or, with `weights`, each by itself. */
  scans: string[];
  /** What a text must match besides. */
  filter?: string;
  /** Matches the products that are what the query names, such as `^pump` for "vacuum pump". */
  head?: string;
  /** These three only rank: the terms as typed, their other forms and synonyms, and their order. */
  preferred?: string;
  alternatives?: string;
  phrase?: string;
  /** Only ranks. Matches the texts that have the query's stop words, and its words in the typed form. */
  verbatim?: string;
  /** For a partial match: the conditions, and what each is worth. */
  conditions?: string[];
  weights?: number[];
}

export type Lookup = (NumberLookup | TextLookup) & {
  /** Keeps only the products that this store has on hand. */
  storeId?: string;
};

/**
 * Yields the lookups of one stage at a time, from the strictest to the most lenient, and receives the `match` of
 * each product that the stage found. It ends when a further stage could add only worse products.
 */
export type SearchPlan = Generator<Lookup[], void, SearchResult['match'][]>;

/** Returns tsquery text that combines `operands`, or undefined when there are none. */
export function joinOperands(operands: readonly string[], operator: '&' | '|' | '<->'): string | undefined {
  return operands.length > 0 ? `(${operands.join(operator)})` : undefined;
}
