import { z } from 'zod';
import { calendarDateSchema, centsSchema, idSchema, timestampSchema } from './common';
import { crossRefResponseSchema } from './crossref';
import { crossRefQuerySchema } from './crossrefQuery';
import { productSummarySchema } from './product';

/** A quantity of a product at a price. The product fields are a copy that later catalog imports leave as is. */
const pricedItemSchema = productSummarySchema
  .pick({ partNo: true, description: true, brand: true, kind: true, category: true, compressorModel: true })
  .extend({
    productId: idSchema,
    qty: z.int(),
    /** Null means "Price at counter". */
    unitPriceCents: centsSchema.nullable(),
  });
export type PricedItem = z.infer<typeof pricedItemSchema>;

/** The cross-reference's grade of a substitute. */
const substituteFitSchema = crossRefResponseSchema.shape.matches.element.pick({
  compatibility: true,
  changeSummary: true,
});

/** A part that staff propose for `qty` units of a line. Its stock is reserved until the answer. */
const substituteSchema = pricedItemSchema.extend({
  /** An answer names it, so that it cannot apply to a later proposal. */
  id: z.uuid(),
  note: z.string().nullable(),
  /** Null unless the line is a compressor. */
  fit: substituteFitSchema.nullable(),
  proposedAt: timestampSchema,
});
export type Substitute = z.infer<typeof substituteSchema>;

/** What staff see of a part before they propose it. */
export const substituteQuoteSchema = pricedItemSchema.extend({
  fit: substituteFitSchema.nullable(),
  availableCount: z.int(),
  /** A part with any reason cannot be proposed. */
  exclusionReasons: z.array(z.string()),
});
export type SubstituteQuote = z.infer<typeof substituteQuoteSchema>;

export const orderLineSchema = pricedItemSchema
  .extend({
    /** The part of `qty` that waits for stock. After pickup, the part that moved to the remainder order. */
    backorderedQty: z.int(),
    /** The part of `backorderedQty` that the count showed and staff did not find. */
    shortQty: z.int(),
    /** Null until staff check the line off or mark the order ready; `getPickedQty` applies the default. */
    pickedQty: z.int().nullable(),
    /** What staff wrote about the missing units. */
    shortNote: z.string().nullable(),
    /** When staff expect the backordered units. */
    expectedDate: calendarDateSchema.nullable(),
    /** Arriving stock goes to the earliest line. A remainder keeps the time; it is null in a draft. */
    orderedAt: timestampSchema.nullable(),
    /** The proposal that awaits the customer's answer. */
    substitute: substituteSchema.nullable(),
    /** Set on an accepted substitute. */
    replacesPartNo: z.string().nullable(),
    /** The cross-reference query, with answers and measurements, that a compressor was chosen for. */
    lookup: crossRefQuerySchema.nullable(),
    /** The serial of the unit whose warranty the customer wants to claim. */
    warrantySerial: z.string().nullable(),
  })
  .meta({ id: 'OrderLine' });
export type OrderLine = z.infer<typeof orderLineSchema>;

/** A product's current count at an order's store. */
export const shelfStockSchema = z.object({
  bin: z.string().nullable(),
  onHand: z.int(),
  /** A short pick contradicts `onHand`, so none of it is promised to further orders. */
  hasShortage: z.boolean(),
});
export type ShelfStock = z.infer<typeof shelfStockSchema>;

export const shelfShortageSchema = pricedItemSchema
  .pick({ productId: true, partNo: true, description: true })
  .extend({ ...shelfStockSchema.omit({ hasShortage: true }).shape, reportedAt: timestampSchema });
export type ShelfShortage = z.infer<typeof shelfShortageSchema>;
