import { z } from 'zod';
import { centsSchema, createTextSchema, idSchema } from './common';
import { documentSchema } from './document';
import { stockLevelSchema } from './inventory';
import { offerSchema } from './promotion';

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
  /** The offer that `priceCents` includes, at the request's `storeId` or else the user's default store. */
  offer: offerSchema.nullish(),
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

export const aliasTypeSchema = z.enum(['manufacturer', 'oem', 'competitor', 'barcode']);
export type AliasType = z.infer<typeof aliasTypeSchema>;

const MAX_ALIAS_LENGTH = 64;

export const productAliasSchema = z.object({
  alias: createTextSchema(MAX_ALIAS_LENGTH).regex(/[A-Za-z\d]/, 'Enter a number with a letter or a digit'),
  type: aliasTypeSchema.nullable(),
});
export type ProductAlias = z.infer<typeof productAliasSchema>;

const storeStockSchema = stockLevelSchema.extend({
  /** When the store has none to sell: the store closest to it that has some. Otherwise null. */
  nearestAvailable: z.object({ storeId: idSchema, availableCount: z.int() }).nullish(),
});

const stockedSummarySchema = productSummarySchema.extend({ stock: storeStockSchema.optional() });

/** A product with its stock at one store. `stock` is absent without a store or the right to see stock. */
export const stockedProductSchema = stockedSummarySchema.extend({
  /** The end of the product's supersession chain. It has no `successor` member itself. */
  successor: stockedSummarySchema.nullish(),
});
export type StockedProduct = z.infer<typeof stockedProductSchema>;

const inventorySummarySchema = productSummarySchema.extend({
  inventory: z.array(stockLevelSchema).optional(),
  /** Every current offer, best first, with the stores that give it. Empty `storeIds` means all stores. */
  offers: z.array(offerSchema.extend({ storeIds: z.array(idSchema) })).nullish(),
});

/** A product with its stock at every store. `inventory` is absent without the right to see stock. */
export const productAvailabilitySchema = inventorySummarySchema.extend({
  /** The end of the product's supersession chain. It has no `successor` member itself. */
  successor: inventorySummarySchema.nullish(),
});
export type ProductAvailability = z.infer<typeof productAvailabilitySchema>;

const modelComponentSchema = stockedProductSchema.extend({
  position: z.string(),
  qtyPerUnit: z.int(),
});
export type ModelComponent = z.infer<typeof modelComponentSchema>;

export const productSchema = productAvailabilitySchema
  .extend({
    upc: z.string().nullable(),
    mfgPartNo: z.string().nullish(),
    /** The product's other numbers, in order of type and number. */
    aliases: z.array(productAliasSchema).optional(),
    /** Values by label. A compressor's catalog attributes come first. */
    specs: z.record(z.string(), z.string()),
    /** Empty unless `kind` is `model`. Compressors come first. */
    components: z.array(modelComponentSchema),
    documents: z.array(documentSchema),
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof productSchema>;

/** `storeId` selects the store of `stock` and `priceCents`; it defaults to the user's default store. */
export const storeQuerySchema = z.object({ storeId: idSchema.optional() });
export type StoreQuery = z.infer<typeof storeQuerySchema>;

const MAX_AVAILABILITY_PRODUCT_COUNT = 200;

export const availabilityQuerySchema = storeQuerySchema.extend({
  /** Comma-separated ids. The response leaves out those that do not exist. */
  productIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(idSchema).max(MAX_AVAILABILITY_PRODUCT_COUNT)),
});
export type AvailabilityQuery = z.infer<typeof availabilityQuerySchema>;
