import { z } from 'zod';
import {
  calendarDateSchema,
  centsSchema,
  createTextSchema,
  idSchema,
  MAX_QUERY_LENGTH,
} from '../schemas/common';
import { availabilityQuerySchema, productSummarySchema } from '../schemas/product';
import { offerSchema, promotionSchema } from '../schemas/promotion';
import { versionSchema } from './common';
import { storedFileNameSchema } from './files';
import { creationKeySchema, editedDateSchema } from './recordFields';

/** Their ids must fit in a request body of 100 kB. */
export const MAX_PROMOTION_PRODUCT_COUNT = 8000;

const DISCOUNT_MESSAGE = 'Enter 1 to 100, or leave it empty';

const promotionInputSchema = z
  .object({
    title: createTextSchema(200).min(1, 'Enter a title'),
    body: createTextSchema(4000).min(1, 'Enter a message'),
    imageFileName: storedFileNameSchema.nullable(),
    /** Empty means all stores. */
    storeIds: z.array(idSchema),
    validFrom: editedDateSchema,
    validTo: editedDateSchema,
    discountPercent: z
      .number(DISCOUNT_MESSAGE)
      .min(1, DISCOUNT_MESSAGE)
      .max(100, DISCOUNT_MESSAGE)
      .nullable(),
    productIds: z
      .array(idSchema)
      .max(MAX_PROMOTION_PRODUCT_COUNT, `List ${MAX_PROMOTION_PRODUCT_COUNT} parts or fewer`),
    sendsNotification: z.boolean(),
    /** True for a draft. */
    withdrawn: z.boolean(),
  })
  .refine(({ validFrom, validTo }) => validFrom <= validTo, {
    path: ['validTo'],
    message: 'End on or after the start',
  })
  .refine(
    ({ discountPercent, productIds, withdrawn }) =>
      withdrawn || discountPercent === null || productIds.length > 0,
    {
      path: ['discountPercent'],
      message: 'Add the parts that get this discount',
    },
  );
export type PromotionInput = z.infer<typeof promotionInputSchema>;

export const newPromotionSchema = promotionInputSchema.safeExtend({ creationKey: creationKeySchema });
export type NewPromotion = z.infer<typeof newPromotionSchema>;

export const promotionEditSchema = promotionInputSchema.safeExtend({ version: versionSchema });
export type PromotionEdit = z.infer<typeof promotionEditSchema>;

/** Starts the `code` of a promotion that a manager created. */
export const CREATED_PROMOTION_PREFIX = 'ADMIN-';

export const promotionSummarySchema = promotionSchema.omit({ imageUrl: true }).extend({
  /** The `promotion_code` by which an import names it. */
  code: z.string(),
  imageFileName: z.string().nullable(),
  discountPercent: z.number().nullable(),
  productCount: z.int(),
  status: z.enum(['draft', 'scheduled', 'live', 'ended']),
});
export type PromotionSummary = z.infer<typeof promotionSummarySchema>;
export type PromotionStatus = PromotionSummary['status'];

export const promotionDetailSchema = promotionSummarySchema.extend({
  productIds: z.array(idSchema),
  sendsNotification: z.boolean(),
  withdrawn: z.boolean(),
  version: versionSchema,
});
export type PromotionDetail = z.infer<typeof promotionDetailSchema>;

export const promotionOptionsSchema = z.object({
  /** The images of the latest promotions. */
  images: z.array(z.object({ fileName: z.string(), title: z.string() })),
  categories: z.array(z.object({ name: z.string(), productCount: z.int() })),
  /** The users who have offers turned on. */
  subscriberCount: z.int(),
});
export type PromotionOptions = z.infer<typeof promotionOptionsSchema>;

export const categoryQuerySchema = z.object({ category: createTextSchema(MAX_QUERY_LENGTH) });

export const pricePreviewQuerySchema = availabilityQuerySchema.extend({
  discountPercent: z.coerce.number().min(1).max(100).optional(),
  /** Without it, prices start from the list price. */
  accountId: idSchema.optional(),
  /** The promotion that is being edited, whose stored discount is ignored. */
  promotionId: idSchema.optional(),
  /** Other promotions are compared on this day, or today if that is later. */
  validFrom: calendarDateSchema.optional(),
});
export type PricePreviewQuery = z.infer<typeof pricePreviewQuerySchema>;

export const pricePreviewSchema = productSummarySchema
  .pick({ id: true, partNo: true, description: true, discontinued: true })
  .extend({
    regularPriceCents: centsSchema.nullable(),
    offerPriceCents: centsSchema.nullable(),
    /** Another promotion that gives a lower price, and so applies in place of this one. */
    betterOffer: offerSchema.pick({ title: true, priceCents: true }).nullable(),
  });
export type PricePreview = z.infer<typeof pricePreviewSchema>;
