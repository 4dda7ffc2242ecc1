import { z } from 'zod';
import { centsSchema, idSchema } from './common';
import { documentSchema } from './document';
import { stockLevelSchema } from './inventory';

export const productKindSchema = z.enum(['part', 'model', 'compressor']);
export type ProductKind = z.infer<typeof productKindSchema>;

export const productSummarySchema = z.object({
  id: idSchema,
  kind: productKindSchema,
  partNo: z.string(),
  brand: z.string(),
  description: z.string(),
  category: z.string().nullable(),
  discontinued: z.boolean(),
  /** The model to cross-reference; null unless `kind` is `compressor`. */
  compressorModel: z.string().nullable(),
  /** Absent for a viewer who may not see prices; null means "Price at counter". */
  priceCents: centsSchema.nullable().optional(),
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

/** A product with its stock at one store. `stock` is absent without a store or the right to see stock. */
export const stockedProductSchema = productSummarySchema.extend({ stock: stockLevelSchema.optional() });
export type StockedProduct = z.infer<typeof stockedProductSchema>;

/** A product with its stock at every store. `inventory` is absent without the right to see stock. */
export const productAvailabilitySchema = productSummarySchema.extend({
  inventory: z.array(stockLevelSchema).optional(),
});
export type ProductAvailability = z.infer<typeof productAvailabilitySchema>;

const modelComponentSchema = stockedProductSchema.extend({
  position: z.string(),
  qtyPerUnit: z.int(),
  /** The end of the component's supersession chain. */
  successor: stockedProductSchema.nullable(),
});
export type ModelComponent = z.infer<typeof modelComponentSchema>;

export const productSchema = productAvailabilitySchema
  .extend({
    upc: z.string().nullable(),
    /** Values by label. A compressor's catalog attributes come first. */
    specs: z.record(z.string(), z.string()),
    /** The end of the product's supersession chain. */
    successor: productAvailabilitySchema.nullable(),
    /** Empty unless `kind` is `model`. Compressors come first. */
    components: z.array(modelComponentSchema),
    documents: z.array(documentSchema),
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof productSchema>;

/** `storeId` selects the store of `stock`; it defaults to the user's default store. */
export const storeQuerySchema = z.object({ storeId: idSchema.optional() });
export type StoreQuery = z.infer<typeof storeQuerySchema>;

const MAX_AVAILABILITY_PRODUCT_COUNT = 200;

export const availabilityQuerySchema = z.object({
  /** Comma-separated ids. The response leaves out those that do not exist. */
  productIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(idSchema).max(MAX_AVAILABILITY_PRODUCT_COUNT)),
});
