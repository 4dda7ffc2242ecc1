import { z } from 'zod';
import { createTextSchema, idSchema, MAX_QUERY_LENGTH, pageQuerySchema } from './common';

export const documentTypeSchema = z.enum(['spec', 'wiring', 'install', 'consumer', 'other']);
export type DocumentType = z.infer<typeof documentTypeSchema>;

export const documentSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    type: documentTypeSchema,
    modelIds: z.array(idSchema),
    modelNos: z.array(z.string()),
    /** A path on the API's origin, `/api/files/<name>`. It changes when the file's content does. */
    url: z.string(),
    sizeKb: z.int(),
  })
  .meta({ id: 'Document' });
export type ProductDocument = z.infer<typeof documentSchema>;

export const documentQuerySchema = pageQuerySchema.extend({
  type: documentTypeSchema.optional(),
  modelId: idSchema.optional(),
  /** Words of the title, type or brand, and a model number or a part of one. */
  q: createTextSchema(MAX_QUERY_LENGTH).optional(),
});
export type DocumentQuery = z.infer<typeof documentQuerySchema>;
