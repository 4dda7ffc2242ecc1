import { z } from 'zod';
import { centsSchema, idSchema } from './common';
import { orderHeaderSchema, orderSchema } from './order';

const shortageSchema = z.object({
  productId: idSchema,
  partNo: z.string(),
  qty: z.int(),
  availableCount: z.int(),
});
export type Shortage = z.infer<typeof shortageSchema>;

const priceChangeSchema = z.object({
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
  z.object({ code: z.literal('substitute_excluded'), reasons: z.array(z.string()) }),
  z.object({ code: z.literal('idempotency_conflict'), orderId: idSchema }),
  z.object({ code: z.enum(['curbside_unavailable', 'empty_order']) }),
  z.object({
    code: z.enum([
      'version_conflict',
      'illegal_transition',
      'order_not_editable',
      'store_locked',
      'substitute_changed',
      'access_revoked',
    ]),
    order: orderSchema,
  }),
  z.object({
    code: z.literal('orders_in_progress'),
    orders: z.array(orderHeaderSchema.pick({ id: true, number: true, state: true, storeId: true })),
  }),
]);
export type OrderConflict = z.infer<typeof orderConflictSchema>;
