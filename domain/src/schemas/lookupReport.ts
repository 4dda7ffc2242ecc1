import { z } from 'zod';
import { createTextSchema, MAX_QUERY_LENGTH } from './common';
import { crossRefQuerySchema } from './crossrefQuery';

/** What the app reports once: a finished search that found nothing, or a cross-reference. */
export const lookupReportSchema = z.union([
  z.object({ kind: z.literal('search'), q: createTextSchema(MAX_QUERY_LENGTH) }),
  z.object({ kind: z.literal('compressor'), query: crossRefQuerySchema }),
]);
export type LookupReport = z.infer<typeof lookupReportSchema>;
