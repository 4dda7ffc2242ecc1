import { z } from 'zod';
import { createTextSchema, MAX_QUERY_LENGTH } from './common';
import { stockedProductSchema, storeQuerySchema } from './product';

export const DEFAULT_SEARCH_LIMIT = 10;
export const MAX_SEARCH_LIMIT = 50;

export const searchQuerySchema = storeQuerySchema.extend({
  q: createTextSchema(MAX_QUERY_LENGTH),
  limit: z.coerce.number().int().min(1).max(MAX_SEARCH_LIMIT).default(DEFAULT_SEARCH_LIMIT),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const searchMatchSchema = z.enum([
  /** The part number, compressor model or UPC, ignoring case and punctuation. */
  'exact',
  /** The start or the middle of a number. */
  'number',
  /** Every word of the query. */
  'description',
  /** A number that differs by a typo, or a description that has only some of the words. */
  'approximate',
  /** Not a match itself: it replaces the item before it. */
  'successor',
]);

const searchResultSchema = stockedProductSchema.extend({
  match: searchMatchSchema,
  /** The part number at the end of the product's supersession chain. */
  successorPartNo: z.string().nullable(),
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
