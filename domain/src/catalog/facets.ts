import { compact, omit, range, sortBy, uniq } from 'es-toolkit';
import type { Facet, FacetQuery, Product } from '../schemas';
import { listSpecs } from './product';
import { listTokenValues } from './terms/measurements';
import { splitTerms } from './terms/tokenize';

type Specs = Product['specs'];

const MAX_FACET_COUNT = 6;
const MAX_VALUE_COUNT = 100;
/** A longer value is a note, such as a list of models, and not something to choose. */
const MAX_VALUE_LENGTH = 24;
const MAX_TYPED_WORD_COUNT = 5;

export function hasSpecs(specs: Specs, requiredSpecs: Specs): boolean {
  return Object.entries(requiredSpecs).every(([label, value]) => specs[label] === value);
}

/** Returns a spec as it is typed in a query: a bare number needs its label, as in "2 Poles". */
export function formatSpecText(label: string, value: string): string {
  return /^[\d ./-]+$/.test(value) ? `${value} ${label}` : value;
}

/** Orders by the numbers in each value, so `1/6 hp` precedes `1/4 hp`, and `45/7.5 µF` precedes `45/10 µF`. */
function sortValues(values: readonly string[]): string[] {
  const entries = values.map((value) => ({ value, numbers: listTokenValues(splitTerms(value)) }));
  const criteria = range(3).map(
    (index) => (entry: { numbers: number[] }) => entry.numbers[index] ?? (index === 0 ? Infinity : 0),
  );
  return sortBy(entries, [...criteria, 'value']).map(({ value }) => value);
}

/** Maps the terms of each run of words in `q` to the longest such run: `370#volt` to "370 v". */
function mapTypedTexts(q: string): Map<string, string> {
  const words = q.split(/\s+/);
  const texts = range(1, MAX_TYPED_WORD_COUNT + 1).flatMap((wordCount) =>
    words.map((_word, index) => words.slice(index, index + wordCount).join(' ')),
  );
  return new Map(texts.map((text) => [splitTerms(text).join(' '), text]));
}

function listValues(specsList: readonly Specs[], label: string): string[] {
  const values = specsList.map((specs) => Object.hasOwn(specs, label) && specs[label]);
  return uniq(compact(values)).filter(({ length }) => length <= MAX_VALUE_LENGTH);
}

/**
 * Returns the specs by which the matches of `query.q` differ, and those that the query has decided. `matchedSpecs`
 * are the specs of those matches before `query.specs` filters them.
 */
export function buildFacets(
  query: FacetQuery,
  matchedSpecs: readonly Specs[],
  categorySpecs: readonly Specs[],
): Facet[] {
  const filters = new Map(Object.entries(query.specs ?? {}));
  const typedTexts = mapTypedTexts(query.q);
  const facets = listSpecs(Object.assign({}, ...matchedSpecs, query.specs)).map(({ label }): Facet => {
    const categoryValues = listValues(categorySpecs, label);
    const getTypedText = (value: string): string | undefined =>
      /\d/.test(value) ? typedTexts.get(splitTerms(formatSpecText(label, value)).join(' ')) : undefined;
    const typedValue = filters.has(label) ? undefined : categoryValues.find(getTypedText);
    const otherFilters = omit(query.specs ?? {}, [label]);
    // Every match has the typed value, so its alternatives come from the whole category.
    const values = typedValue
      ? categoryValues
      : listValues(
          matchedSpecs.filter((specs) => hasSpecs(specs, otherFilters)),
          label,
        );
    const selectedValue = filters.get(label) ?? typedValue ?? null;
    return {
      label,
      values: sortValues(uniq(compact([selectedValue, ...values])).slice(0, MAX_VALUE_COUNT)),
      selectedValue,
      typedText: (typedValue && getTypedText(typedValue)) ?? null,
    };
  });
  const usefulFacets = facets.filter(
    ({ selectedValue, values }) => selectedValue !== null || values.length > 1,
  );
  return usefulFacets.filter(({ selectedValue }, index) => selectedValue !== null || index < MAX_FACET_COUNT);
}

/** Returns the query after the user picks `value` for `facet`, or clears it with null. A typed value is rewritten. */
export function applyFacetValue(
  { q, specs = {} }: FacetQuery,
  facet: Facet,
  value: string | null,
): FacetQuery {
  const { label, typedText } = facet;
  if (typedText === null)
    return { q, specs: value === null ? omit(specs, [label]) : { ...specs, [label]: value } };
  const replacement = value === null ? ' ' : ` ${formatSpecText(label, value)} `;
  return { q: ` ${q.replace(/\s+/g, ' ')} `.replace(` ${typedText} `, () => replacement).trim(), specs };
}
