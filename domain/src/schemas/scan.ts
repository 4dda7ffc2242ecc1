import { z } from 'zod';
import { createTextSchema } from './common';
import { stockedProductSchema } from './product';
import { matchedNumberSchema, searchResultSchema } from './search';

const MAX_SCANNED_CODE_LENGTH = 1000;

export const scanQuerySchema = z.object({ code: createTextSchema(MAX_SCANNED_CODE_LENGTH) });

/** Products to ask about: a near miss, a number inside a description, or a number that several products have. */
const suggestionsSchema = z.array(searchResultSchema).optional();

/** A nameplate's code can hold both a model and a serial; the model decides `kind`, and `serial` is kept. */
export const scanResultSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('product'),
    product: stockedProductSchema,
    /** Present when an alias matched. */
    matchedNumber: matchedNumberSchema.optional(),
    serial: z.string().nullable(),
  }),
  z.object({ kind: z.literal('compressor_model'), model: z.string(), serial: z.string().nullable() }),
  z.object({
    kind: z.literal('serial'),
    serial: z.string(),
    /** The code with its leading S, which `serial` takes for a label's prefix. Try it when `serial` has no record. */
    alternateSerial: z.string().optional(),
    model: z.string().nullable(),
    suggestions: suggestionsSchema,
  }),
  /** `searchText` prefills a manual search, and is empty when the code holds nothing to search for. */
  z.object({ kind: z.literal('unrecognized'), searchText: z.string(), suggestions: suggestionsSchema }),
]);
export type ScanResult = z.infer<typeof scanResultSchema>;
