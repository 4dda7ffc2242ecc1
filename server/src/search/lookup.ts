import type { Substitution } from '@coilside/domain';

// A lookup is one request to the index, as `run_search_lookups` takes it. Members other than `key` hold tsquery text.

export interface NumberLookup {
  /** As `normalizePartNumber` returns it. */
  key: string;
  /** `fuzzy` adds lookalikes, the middle of a number, one typo, and an unknown prefix or suffix. */
  depth: 'whole' | 'prefix' | 'fuzzy';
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
  /** These four only rank: the terms as typed, their other forms and synonyms, their order, and the stop words. */
  preferred?: string;
  alternatives?: string;
  phrase?: string;
  hint?: string;
  /** For a partial match: the conditions, and what each is worth. */
  conditions?: string[];
  weights?: number[];
}

export type Lookup = NumberLookup | TextLookup;

/** Returns tsquery text that combines `operands`, or undefined when there are none. */
export function joinOperands(operands: readonly string[], operator: '&' | '|' | '<->'): string | undefined {
  return operands.length > 0 ? `(${operands.join(operator)})` : undefined;
}
