import { z } from 'zod';
import { centsSchema, idSchema, timestampSchema } from './common';
import { productSummarySchema } from './product';
import { storeSchema } from './store';

/** In the sequence that the timeline shows. */
export const orderStateSchema = z.enum([
  'draft',
  'submitted',
  'on_the_way',
  'arrived',
  'preparing',
  'ready',
  'picked_up',
  'cancelled',
]);
export type OrderState = z.infer<typeof orderStateSchema>;

export const orderGroupSchema = z.enum(['active', 'draft', 'completed', 'cancelled']);
export type OrderGroup = z.infer<typeof orderGroupSchema>;

const orderActorSchema = z.enum(['customer', 'staff']);
export type OrderActor = z.infer<typeof orderActorSchema>;

export const arrivalStatusSchema = orderStateSchema.extract(['on_the_way', 'arrived']);
export type ArrivalStatus = z.infer<typeof arrivalStatusSchema>;

/** The product fields are a snapshot: a later catalog import does not change them. */
const orderLineSchema = productSummarySchema
  .pick({ partNo: true, description: true, brand: true, kind: true, category: true, compressorModel: true })
  .extend({
    productId: idSchema,
    qty: z.int(),
    /** Null means "Price at counter". */
    unitPriceCents: centsSchema.nullable(),
    /** The part of `qty` that reserves no stock. */
    backorderedQty: z.int(),
    /** Set when staff marked the line short. */
    shortNote: z.string().nullable(),
  })
  .meta({ id: 'OrderLine' });
export type OrderLine = z.infer<typeof orderLineSchema>;

const orderTotalsSchema = z.object({
  /** The sum of the lines' quantities. */
  itemCount: z.int(),
  /** Before tax, and without the lines that have no price. */
  subtotalCents: z.int(),
  unpricedLineCount: z.int(),
});
export type OrderTotals = z.infer<typeof orderTotalsSchema>;

const orderEventSchema = z.object({
  /** `on_the_way` and `arrived` also record an arrival report that left the state unchanged. */
  type: z.enum([...orderStateSchema.options, 'edited', 'line_short', 'line_short_cleared']),
  actor: orderActorSchema,
  /** Null when that user gave no name or was deleted. */
  actorName: z.string().nullable(),
  /** Sentences for display: the changes of an edit, a short line's note or a cancellation's reason. */
  details: z.array(z.string()),
  createdAt: timestampSchema,
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

export const orderHeaderSchema = z.object({
  id: idSchema,
  /** The short number to say aloud. */
  number: z.string(),
  storeId: idSchema,
  state: orderStateSchema,
  /** Increases with every change. */
  version: z.int(),
  poName: z.string(),
  totals: orderTotalsSchema,
  /** Counted from `onTheWayAt`. */
  etaMinutes: z.int().nullable(),
  vehicle: z.string().nullable(),
  onTheWayAt: timestampSchema.nullable(),
  arrivedAt: timestampSchema.nullable(),
  submittedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
/** The fields that every representation of an order has. */
export type OrderHeader = z.infer<typeof orderHeaderSchema>;

export const orderSummarySchema = orderHeaderSchema
  .extend({
    storeName: z.string(),
    /** Null for an empty draft. */
    firstLine: orderLineSchema.pick({ description: true, kind: true, category: true, qty: true }).nullable(),
  })
  .meta({ id: 'OrderSummary' });
export type OrderSummary = z.infer<typeof orderSummarySchema>;

const queueOrderSchema = orderHeaderSchema
  .extend({
    customerName: z.string().nullable(),
    customerPhone: z.string().nullable(),
    customerEmail: z.string(),
    accountNo: z.string(),
    accountName: z.string(),
    /** The time of the last edit after submission. */
    editedAt: timestampSchema.nullable(),
    /** Still open after the store's next business day. */
    overdue: z.boolean(),
  })
  .meta({ id: 'QueueOrder' });
export type QueueOrder = z.infer<typeof queueOrderSchema>;

export const orderQueueSchema = z.object({
  /** Every open order, the most urgent first. */
  items: z.array(queueOrderSchema),
  /** The latest picked-up and cancelled orders, newest first. */
  finished: z.array(queueOrderSchema),
});
export type OrderQueue = z.infer<typeof orderQueueSchema>;

/** The full order, the same for its customer and for staff. */
export const orderSchema = queueOrderSchema
  .extend({
    userId: idSchema,
    note: z.string(),
    /** Set when the store cancelled the order. */
    cancelReason: z.string().nullable(),
    store: storeSchema,
    lines: z.array(orderLineSchema),
    /** Oldest first. */
    history: z.array(orderEventSchema),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;
