import { z } from 'zod';
import { splitTerms } from '../catalog/terms/tokenize';
import { createTextSchema, idSchema, MAX_QUERY_LENGTH } from './common';
import { aliasTypeSchema, stockedProductSchema, storeQuerySchema } from './product';

export const DEFAULT_SEARCH_LIMIT = 10;
export const MAX_SEARCH_LIMIT = 50;

const MAX_SPEC_FILTERS_LENGTH = 1000;

const specFiltersSchema = createTextSchema(MAX_SPEC_FILTERS_LENGTH)
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('Must be a JSON object, such as {"Case":"Round"}');
      return z.NEVER;
    }
  })
  .pipe(z.record(createTextSchema(MAX_SPEC_FILTERS_LENGTH), createTextSchema(MAX_SPEC_FILTERS_LENGTH)));

export const facetQuerySchema = z.object({
  q: createTextSchema(MAX_QUERY_LENGTH),
  /** Keeps the products that have these spec values: a JSON object by label. */
  specs: specFiltersSchema.optional(),
});
export type FacetQuery = z.infer<typeof facetQuerySchema>;

export const searchQuerySchema = facetQuerySchema.extend({
  ...storeQuerySchema.shape,
  /** Keeps what the store can sell now. It has no effect without a store or the right to see stock. */
  inStock: z.stringbool().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_SEARCH_LIMIT).default(DEFAULT_SEARCH_LIMIT),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const substitutionSchema = z.object({
  /** Heads the substitutes in a list: "Higher voltage also works". */
  reason: z.string(),
  /** The required rating that differs: "370 V". Null when all ratings are the same. */
  replaces: z.string().nullable(),
  /** What to compare with the old part before buying, such as "frame" or "coil voltage". */
  checks: z.array(z.string()),
});
export type Substitution = z.infer<typeof substitutionSchema>;

export const matchedNumberSchema = z.object({
  number: z.string(),
  /**
   * `alias` is an alias without a type, `model` a compressor's model, `description` a number inside the description
   * or specs, and `equipment` a model that has the product as a component.
   */
  type: z.enum([...aliasTypeSchema.options, 'alias', 'model', 'description', 'equipment']),
});
export type MatchedNumber = z.infer<typeof matchedNumberSchema>;

const searchMatchSchema = z.enum([
  /** The part number, an alias, the compressor model or a barcode, ignoring case and punctuation. */
  'exact',
  /** The start or the middle of a number. */
  'number',
  /** Every word and rating of the query, or a whole number inside the description. */
  'description',
  /** Other ratings than the query's, which do the same job. */
  'substitute',
  /** A number that differs by a typo, or a description that has only some of the words. */
  'approximate',
  /** Not a match itself: it replaces the item before it. */
  'successor',
]);

const motorCapacitorSchema = z.object({
  /** Such as "5 µF, 370 V". */
  size: z.string(),
  /** Null when the catalog has none that fits. */
  product: stockedProductSchema.nullable(),
});
export type MotorCapacitor = z.infer<typeof motorCapacitorSchema>;

export const searchResultSchema = stockedProductSchema.extend({
  match: searchMatchSchema,
  /** The part number at the end of the product's supersession chain. */
  successorPartNo: z.string().nullable(),
  /** Present when a number other than `partNo` matched. */
  matchedNumber: matchedNumberSchema.optional(),
  /** Present when `match` is `substitute`. */
  substitution: substitutionSchema.optional(),
  /** Present for a motor that states its run capacitor. */
  capacitor: motorCapacitorSchema.optional(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchResponseSchema = z.object({
  /** Best first. */
  items: z.array(searchResultSchema),
  /** Whether a larger `limit` returns more items. */
  hasMore: z.boolean(),
  /** When a model leads `items`: a few components of the exact match, else of every listed model. */
  modelParts: z.array(stockedProductSchema),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;

const facetSchema = z.object({
  /** The spec's label. */
  label: z.string(),
  /** Sizes are in numeric order. */
  values: z.array(z.string()),
  /** The value of a `spec` filter, or the one that `q` states. */
  selectedValue: z.string().nullable(),
  /** The words of `q` that state `selectedValue`. */
  typedText: z.string().nullable(),
});
export type Facet = z.infer<typeof facetSchema>;

export const facetResponseSchema = z.object({
  /** The category of the best match; null when it has none, and `facets` is then empty. */
  category: z.string().nullable(),
  facets: z.array(facetSchema),
});
export type FacetResponse = z.infer<typeof facetResponseSchema>;

export const substitutesResponseSchema = z.object({
  /** Parts that do the product's job, those that the store has first. Each has a `substitution`. */
  items: z.array(searchResultSchema),
  /** The product's own capacitor, when it is a motor that states one. */
  capacitor: motorCapacitorSchema.optional(),
});
export type SubstitutesResponse = z.infer<typeof substitutesResponseSchema>;

export const MAX_SYNONYM_TERM_COUNT = 3;
const MAX_SYNONYM_LENGTH = 60;
const MAX_SYNONYM_ALTERNATIVE_COUNT = 10;

const synonymPhraseSchema = createTextSchema(MAX_SYNONYM_LENGTH)
  .refine((phrase) => splitTerms(phrase).length > 0, 'Enter a word that search does not skip')
  .refine(
    (phrase) => splitTerms(phrase).length <= MAX_SYNONYM_TERM_COUNT,
    `Use ${MAX_SYNONYM_TERM_COUNT} words or fewer`,
  );

/** A query for `phrase` also finds each of `alternatives`. With `isTwoWay`, all of them find each other. */
export const synonymInputSchema = z.object({
  phrase: synonymPhraseSchema,
  alternatives: z
    .array(synonymPhraseSchema)
    .min(1, 'Enter what it should also find')
    .max(MAX_SYNONYM_ALTERNATIVE_COUNT, `Enter ${MAX_SYNONYM_ALTERNATIVE_COUNT} or fewer`),
  isTwoWay: z.boolean(),
});
export type SynonymInput = z.infer<typeof synonymInputSchema>;

export const synonymSchema = z.object({
  id: idSchema,
  version: z.int(),
  phrase: z.string(),
  alternatives: z.array(z.string()),
  isTwoWay: z.boolean(),
});
export type Synonym = z.infer<typeof synonymSchema>;
