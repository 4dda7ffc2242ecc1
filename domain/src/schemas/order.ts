import { z } from 'zod';
import { calendarDateSchema, idSchema, timestampSchema } from './common';
import { orderLineSchema, shelfStockSchema } from './orderLine';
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

/** Covers `qty` until pickup, and the picked quantities after it. */
const orderTotalsSchema = z.object({
  /** The sum of the lines' quantities. */
  itemCount: z.int(),
  /** Before tax, and without the lines that have no price. */
  subtotalCents: z.int(),
  unpricedLineCount: z.int(),
});
export type OrderTotals = z.infer<typeof orderTotalsSchema>;

/** What a list needs to know of an order's lines. */
const orderFulfillmentSchema = z.object({
  orderedQty: z.int(),
  /** The quantity that was handed over, or that would be now. */
  pickedQty: z.int(),
  backorderedQty: z.int(),
  /** The latest date of the backordered lines; null unless each has one. */
  expectedDate: calendarDateSchema.nullable(),
  hasShortLine: z.boolean(),
  hasPendingSubstitute: z.boolean(),
  hasWarrantyLine: z.boolean(),
});
export type OrderFulfillment = z.infer<typeof orderFulfillmentSchema>;

const orderEventSchema = z.object({
  /** `on_the_way` and `arrived` also record an arrival report that left the state unchanged. */
  type: z.enum([
    ...orderStateSchema.options,
    'edited',
    'line_short',
    'line_short_cleared',
    'stock_expected',
    'stock_arrived',
    'substitute_proposed',
    'substitute_withdrawn',
    'substitute_accepted',
    'substitute_declined',
  ]),
  actor: z.enum([...orderActorSchema.options, 'system']),
  /** Null when that user gave no name or was deleted. */
  actorName: z.string().nullable(),
  /** Sentences for display, such as the changes of an edit or a cancellation's reason. */
  details: z.array(z.string()),
  createdAt: timestampSchema,
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

export const orderHeaderSchema = z.object({
  id: idSchema,
  /** The short number to say aloud: 1042, or 1042-2 for the order that continues it. */
  number: z.string(),
  storeId: idSchema,
  state: orderStateSchema,
  /** Increases with every change, except an ERP number that the webhook returns. */
  version: z.int(),
  poName: z.string(),
  totals: orderTotalsSchema,
  fulfillment: orderFulfillmentSchema,
  erpNumber: z.string().nullable(),
  /** The order that took over what was missing at pickup. */
  remainderOrderId: idSchema.nullable(),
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

export const queueOrderSchema = orderHeaderSchema
  .extend({
    customerName: z.string().nullable(),
    customerPhone: z.string().nullable(),
    customerEmail: z.string(),
    accountNo: z.string(),
    accountName: z.string(),
    /** The time of the last edit after submission. */
    editedAt: timestampSchema.nullable(),
    /** Still open after the store's next business day, and not waiting for stock. */
    overdue: z.boolean(),
    /** The order is open, and its user may no longer use its account. */
    accessRevoked: z.boolean(),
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
    /** By product id, for the lines and proposed substitutes of an open order. */
    shelfStock: z.record(z.string(), shelfStockSchema),
    /** The order that this one continues, after a partial pickup or a move to another store. */
    previousOrder: orderHeaderSchema.pick({ id: true, number: true }).nullable(),
    /** The order that replaced this cancelled one at another store. */
    movedToOrderId: idSchema.nullable(),
    /** Oldest first. */
    history: z.array(orderEventSchema),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;
