import { z } from 'zod';
import { calendarDateSchema, centsSchema, idSchema, pageQuerySchema } from './common';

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
    /** Taken off the account's price of each listed product. */
    discountPercent: z.number().nullish(),
    productCount: z.int().optional(),
  })
  .meta({ id: 'Promotion' });
export type Promotion = z.infer<typeof promotionSchema>;

export const promotionProductsQuerySchema = pageQuerySchema.extend({ storeId: idSchema.optional() });
export type PromotionProductsQuery = z.infer<typeof promotionProductsQuerySchema>;

/** A promotion's discount, applied to one product for one account. */
export const offerSchema = z.object({
  promotionId: idSchema,
  title: z.string(),
  validTo: calendarDateSchema,
  discountPercent: z.number(),
  priceCents: centsSchema,
  /** The account's price without the discount. */
  regularPriceCents: centsSchema,
});
export type Offer = z.infer<typeof offerSchema>;
