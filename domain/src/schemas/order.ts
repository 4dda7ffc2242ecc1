import { z } from 'zod';
import { centsSchema, createTextSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { productSummarySchema } from './product';
import { storeSchema } from './store';

export const MAX_ORDER_LINE_COUNT = 200;
export const MAX_LINE_QTY = 999;
export const MAX_PO_NAME_LENGTH = 40;
export const MAX_ORDER_NOTE_LENGTH = 500;
export const MAX_VEHICLE_LENGTH = 80;
export const MAX_STAFF_NOTE_LENGTH = 200;
export const MAX_ETA_MINUTES = 480;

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

export const orderActorSchema = z.enum(['customer', 'staff']);
export type OrderActor = z.infer<typeof orderActorSchema>;

export const arrivalStatusSchema = orderStateSchema.extract(['on_the_way', 'arrived']);
export type ArrivalStatus = z.infer<typeof arrivalStatusSchema>;

/** The product fields are a snapshot: a later catalog import does not change them. */
export const orderLineSchema = productSummarySchema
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

export const orderTotalsSchema = z.object({
  /** The sum of the lines' quantities. */
  itemCount: z.int(),
  /** Before tax, and without the lines that have no price. */
  subtotalCents: z.int(),
  unpricedLineCount: z.int(),
});
export type OrderTotals = z.infer<typeof orderTotalsSchema>;

export const orderEventSchema = z.object({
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

const orderHeaderSchema = z.object({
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

export const queueOrderSchema = orderHeaderSchema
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

const QTY_MESSAGE = `qty must be an integer from 1 to ${MAX_LINE_QTY}`;

const orderLineRequestSchema = z.object({
  productId: idSchema,
  qty: z.int(QTY_MESSAGE).min(1, QTY_MESSAGE).max(MAX_LINE_QTY, QTY_MESSAGE),
  /** The price that the user saw, null for "Price at counter". When absent, the price is not checked. */
  expectedUnitPriceCents: centsSchema.nullable().optional(),
});
export type OrderLineRequest = z.infer<typeof orderLineRequestSchema>;

const orderLineRequestsSchema = z
  .array(orderLineRequestSchema)
  .max(MAX_ORDER_LINE_COUNT, `An order holds at most ${MAX_ORDER_LINE_COUNT} lines`)
  .refine(
    (lines) => new Set(lines.map((line) => line.productId)).size === lines.length,
    'Each productId must appear in only one line',
  );

/** The cart's text fields. */
export const orderDetailsSchema = z.object({
  poName: createTextSchema(MAX_PO_NAME_LENGTH),
  note: createTextSchema(MAX_ORDER_NOTE_LENGTH),
});
export type OrderDetails = z.infer<typeof orderDetailsSchema>;

export const createOrderSchema = orderDetailsSchema.partial().extend({
  storeId: idSchema,
  lines: orderLineRequestsSchema,
  submit: z.boolean(),
  allowBackorder: z.boolean().optional(),
});
export type CreateOrderRequest = z.infer<typeof createOrderSchema>;

/** An absent field keeps its value; `lines` replaces all lines. */
export const updateOrderSchema = createOrderSchema
  .omit({ submit: true })
  .partial()
  .extend({ version: z.int() });
export type UpdateOrderRequest = z.infer<typeof updateOrderSchema>;

export const idempotencyKeySchema = z
  .string()
  .regex(/^[ -~]{1,255}$/, 'Must be 1 to 255 printable ASCII characters');
export const createOrderHeadersSchema = z.object({ 'idempotency-key': idempotencyKeySchema.optional() });

export const arrivalDetailsSchema = z.object({
  etaMinutes: z.int().min(0).max(MAX_ETA_MINUTES).nullish(),
  /** Absent keeps the order's vehicle; null or empty removes it. */
  vehicle: createTextSchema(MAX_VEHICLE_LENGTH).nullish(),
});
export type ArrivalDetails = z.infer<typeof arrivalDetailsSchema>;

export const reportArrivalSchema = arrivalDetailsSchema.extend({ status: arrivalStatusSchema });
export type ReportArrivalRequest = z.infer<typeof reportArrivalSchema>;

export const transitionOrderSchema = arrivalDetailsSchema.extend({
  to: orderStateSchema,
  version: z.int().optional(),
  allowBackorder: z.boolean().optional(),
});
export type TransitionOrderRequest = z.infer<typeof transitionOrderSchema>;

export const staffCancelSchema = z.object({
  reason: createTextSchema(MAX_STAFF_NOTE_LENGTH).min(1, 'Tell the customer why'),
});
export type StaffCancelRequest = z.infer<typeof staffCancelSchema>;

export const markLineShortSchema = z.object({
  note: createTextSchema(MAX_STAFF_NOTE_LENGTH).min(1, 'Tell the customer what is missing'),
});
export type MarkLineShortRequest = z.infer<typeof markLineShortSchema>;

export const orderLineParamsSchema = z.object({ id: idSchema, productId: idSchema });

export const orderListQuerySchema = pageQuerySchema.extend({
  group: orderGroupSchema.optional(),
  /** Selects the order, if any, that was created with this `Idempotency-Key`. */
  idempotencyKey: idempotencyKeySchema.optional(),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

export const shortageSchema = z.object({
  productId: idSchema,
  partNo: z.string(),
  qty: z.int(),
  availableCount: z.int(),
});
export type Shortage = z.infer<typeof shortageSchema>;

export const priceChangeSchema = z.object({
  productId: idSchema,
  partNo: z.string(),
  expectedUnitPriceCents: centsSchema.nullable(),
  unitPriceCents: centsSchema.nullable(),
});
export type PriceChange = z.infer<typeof priceChangeSchema>;

/** The `code` and extra members of every 409 from the order endpoints and `DELETE /me`. */
export const orderConflictSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('insufficient_stock'), lines: z.array(shortageSchema) }),
  z.object({ code: z.literal('product_discontinued'), lines: z.array(shortageSchema) }),
  z.object({ code: z.literal('price_changed'), lines: z.array(priceChangeSchema) }),
  z.object({ code: z.literal('idempotency_conflict'), orderId: idSchema }),
  z.object({ code: z.enum(['curbside_unavailable', 'empty_order']) }),
  z.object({
    code: z.enum(['version_conflict', 'illegal_transition', 'order_not_editable', 'store_locked']),
    order: orderSchema,
  }),
  z.object({
    code: z.literal('orders_in_progress'),
    orders: z.array(orderHeaderSchema.pick({ id: true, number: true, state: true, storeId: true })),
  }),
]);
export type OrderConflict = z.infer<typeof orderConflictSchema>;
