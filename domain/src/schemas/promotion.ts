import { z } from 'zod';
import { calendarDateSchema, idSchema } from './common';

export const promotionSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    body: z.string(),
    /** A path on the API's origin, `/api/files/<name>`. */
    imageUrl: z.string().nullable(),
    /** Empty means all stores. */
    storeIds: z.array(idSchema),
    validFrom: calendarDateSchema,
    validTo: calendarDateSchema,
  })
  .meta({ id: 'Promotion' });
export type Promotion = z.infer<typeof promotionSchema>;
