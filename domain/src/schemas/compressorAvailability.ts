import { z } from 'zod';
import { centsSchema, idSchema, timestampSchema } from './common';
import { productAvailabilitySchema } from './product';

/** The price and stock of every compressor, in a form that is small enough to keep on a phone. */
export const compressorAvailabilitySchema = z
  .object({
    /** When the server read the stock. */
    readAt: timestampSchema,
    /** The viewer's price by product id; null means "Price at counter". */
    priceCents: z.record(z.string(), centsSchema.nullable()),
    /** By product id, for the products whose price depends on the store. */
    offers: z.record(z.string(), productAvailabilitySchema.shape.offers).optional(),
    /** One entry for each store and count time. It omits the products that the store does not have. */
    stock: z.array(
      z.object({
        storeId: idSchema,
        updatedAt: timestampSchema.nullable(),
        /** `[onHand, reserved]` by product id. */
        counts: z.record(z.string(), z.tuple([z.int(), z.int()])),
      }),
    ),
  })
  .meta({ id: 'CompressorAvailability' });
export type CompressorAvailability = z.infer<typeof compressorAvailabilitySchema>;
