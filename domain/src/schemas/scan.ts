import { z } from 'zod';
import { createTextSchema } from './common';
import { productSummarySchema } from './product';

const MAX_SCANNED_CODE_LENGTH = 1000;

export const scanQuerySchema = z.object({ code: createTextSchema(MAX_SCANNED_CODE_LENGTH) });

/** A nameplate's code can hold both a model and a serial; the model decides `kind`, and `serial` is kept. */
export const scanResultSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('product'), product: productSummarySchema, serial: z.string().nullable() }),
  z.object({ kind: z.literal('compressor_model'), model: z.string(), serial: z.string().nullable() }),
  z.object({ kind: z.literal('serial'), serial: z.string(), model: z.string().nullable() }),
  /** `searchText` prefills a manual search, and is empty when the code holds nothing to search for. */
  z.object({ kind: z.literal('unrecognized'), searchText: z.string() }),
]);
export type ScanResult = z.infer<typeof scanResultSchema>;
