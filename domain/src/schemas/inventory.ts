import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

export const stockLevelSchema = z
  .object({
    storeId: idSchema,
    /** The physical count, goods that wait for pickup included. */
    onHand: z.int(),
    reserved: z.int(),
    /** The time of the count; null when the store was never counted. */
    updatedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'StockLevel' });
export type StockLevel = z.infer<typeof stockLevelSchema>;

export const inventoryQuerySchema = z.object({ productId: idSchema });
