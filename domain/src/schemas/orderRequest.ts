import { z } from 'zod';
import {
  calendarDateSchema,
  centsSchema,
  createTextSchema,
  idSchema,
  MAX_QUERY_LENGTH,
  pageQuerySchema,
} from './common';
import { crossRefQuerySchema } from './crossrefQuery';
import { arrivalStatusSchema, orderGroupSchema, orderStateSchema } from './order';
import { serialSchema } from './warranty';

export const MAX_ORDER_LINE_COUNT = 200;
export const MAX_LINE_QTY = 999;
export const MAX_PO_NAME_LENGTH = 40;
export const MAX_ORDER_NOTE_LENGTH = 500;
export const MAX_VEHICLE_LENGTH = 80;
export const MAX_STAFF_NOTE_LENGTH = 200;
export const MAX_ERP_NUMBER_LENGTH = 40;
const MAX_ETA_MINUTES = 480;

const QTY_MESSAGE = `qty must be an integer from 1 to ${MAX_LINE_QTY}`;

const orderLineRequestSchema = z.object({
  productId: idSchema,
  qty: z.int(QTY_MESSAGE).min(1, QTY_MESSAGE).max(MAX_LINE_QTY, QTY_MESSAGE),
  /** The price that the user saw, null for "Price at counter". When absent, the price is not checked. */
  expectedUnitPriceCents: centsSchema.nullable().optional(),
  /** In an edit of a submitted order, an absent `lookup` or `warrantySerial` keeps its value. */
  lookup: crossRefQuerySchema.nullish(),
  warrantySerial: serialSchema.nullish(),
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

const backorderConsentSchema = z.object({
  /** Accepts any shortage as a backorder. */
  allowBackorder: z.boolean().optional(),
  /** Accepts a shortage of up to `qty` of each listed product. */
  acceptedBackorders: z
    .array(orderLineRequestSchema.pick({ productId: true, qty: true }))
    .max(MAX_ORDER_LINE_COUNT)
    .optional(),
});
export type BackorderConsent = z.infer<typeof backorderConsentSchema>;

export const createOrderSchema = orderDetailsSchema.partial().extend({
  storeId: idSchema,
  lines: orderLineRequestsSchema,
  submit: z.boolean(),
  ...backorderConsentSchema.shape,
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

export const reportArrivalSchema = arrivalDetailsSchema.extend({ status: arrivalStatusSchema });
export type ReportArrivalRequest = z.infer<typeof reportArrivalSchema>;

export const transitionOrderSchema = arrivalDetailsSchema.extend({
  to: orderStateSchema,
  version: z.int().optional(),
  /** Confirms `picked_up` for an order with `accessRevoked`. */
  allowRevoked: z.boolean().optional(),
  ...backorderConsentSchema.shape,
});
export type TransitionOrderRequest = z.infer<typeof transitionOrderSchema>;

export const staffCancelSchema = z.object({
  reason: createTextSchema(MAX_STAFF_NOTE_LENGTH).min(1, 'Tell the customer why'),
});

export const markLineShortSchema = z.object({
  note: createTextSchema(MAX_STAFF_NOTE_LENGTH).min(1, 'Tell the customer what is missing'),
});

export const orderLineParamsSchema = z.object({ id: idSchema, productId: idSchema });
export type OrderLineParams = z.infer<typeof orderLineParamsSchema>;

export const pickLineSchema = z.object({
  pickedQty: z.int().min(0).max(MAX_LINE_QTY),
  /** Tells the customer about the missing units. Absent keeps the line's note; empty removes it. */
  note: createTextSchema(MAX_STAFF_NOTE_LENGTH).optional(),
  /** Confirms units that the count does not show for this order, such as those of a new delivery. */
  allowUncounted: z.boolean().optional(),
});
export type PickLineRequest = z.infer<typeof pickLineSchema>;

export const addLineSchema = orderLineRequestSchema.extend({
  version: z.int(),
  ...backorderConsentSchema.shape,
});
export type AddLineRequest = z.infer<typeof addLineSchema>;

export const setExpectedDateSchema = z.object({ expectedDate: calendarDateSchema.nullable() });

export const proposeSubstituteSchema = z.object({
  productId: idSchema,
  /** The number of the line's units to replace, one for one. The default is `getDefaultSubstituteQty`. */
  qty: orderLineRequestSchema.shape.qty.optional(),
  note: createTextSchema(MAX_STAFF_NOTE_LENGTH).optional(),
});
export type ProposeSubstituteRequest = z.infer<typeof proposeSubstituteSchema>;

export const answerSubstituteSchema = z.object({
  substituteId: z.uuid(),
  decision: z.enum(['accept', 'decline']),
});
export type AnswerSubstituteRequest = z.infer<typeof answerSubstituteSchema>;

export const moveOrderSchema = backorderConsentSchema.extend({ storeId: idSchema, version: z.int() });
export type MoveOrderRequest = z.infer<typeof moveOrderSchema>;

/** Null or empty removes the number. */
export const setErpNumberSchema = z.object({ erpNumber: createTextSchema(MAX_ERP_NUMBER_LENGTH).nullable() });

export const orderSearchQuerySchema = pageQuerySchema.extend({
  /** Words of an order's number, ERP number, customer, company, account, phone, PO or parts. */
  q: createTextSchema(MAX_QUERY_LENGTH).default(''),
  /** Selects the open and picked-up orders without an ERP number. */
  notInErp: z.stringbool().default(false),
});
export type OrderSearchQuery = z.infer<typeof orderSearchQuerySchema>;

export const orderListQuerySchema = pageQuerySchema.extend({
  group: orderGroupSchema.optional(),
  /** Selects the order, if any, that was created with this `Idempotency-Key`. */
  idempotencyKey: idempotencyKeySchema.optional(),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;
