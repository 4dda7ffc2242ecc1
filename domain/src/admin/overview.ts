import { z } from 'zod';
import { calendarDateSchema, idSchema, timestampSchema } from '../schemas/common';

export const LOOKUP_RETENTION_DAYS = 90;
export const MAX_MISS_COUNT = 50;

export const periodQuerySchema = z.object({
  /** The period ends today. */
  dayCount: z.coerce.number().int().min(1).max(LOOKUP_RETENTION_DAYS).default(7),
  /** An order's pickup store, and the default store of whoever searched. */
  storeId: idSchema.optional(),
});
export type PeriodQuery = z.infer<typeof periodQuerySchema>;

export const missQuerySchema = periodQuerySchema.extend({
  limit: z.coerce.number().int().min(1).max(MAX_MISS_COUNT).default(MAX_MISS_COUNT),
});
export type MissQuery = z.infer<typeof missQuerySchema>;

const orderActivitySchema = z.object({
  /** Submitted orders. One that continues an earlier order is not counted again. */
  orderCount: z.int(),
  /** The median time from arrival to pickup; null without such a pickup. */
  curbWaitMinutes: z.number().nullable(),
});
export type OrderActivity = z.infer<typeof orderActivitySchema>;

const activityTotalsSchema = orderActivitySchema.extend({ lookupCount: z.int(), matchedCount: z.int() });
export type ActivityTotals = z.infer<typeof activityTotalsSchema>;

export const activitySchema = z.object({
  firstDate: calendarDateSchema,
  lastDate: calendarDateSchema,
  days: z.array(orderActivitySchema.extend({ date: calendarDateSchema })),
  totals: activityTotalsSchema,
  /** For the equally long period before. Its lookups are 0 when some have expired. */
  previousTotals: activityTotalsSchema,
});
export type Activity = z.infer<typeof activitySchema>;

export const stockAgeSchema = z.object({
  storeCode: z.string(),
  storeName: z.string(),
  /** Null before the store's first stock file. */
  countedAt: timestampSchema.nullable(),
  isStale: z.boolean(),
});
export type StockAge = z.infer<typeof stockAgeSchema>;

export const missedSearchSchema = z.object({ text: z.string(), count: z.int() });
export type MissedSearch = z.infer<typeof missedSearchSchema>;

export const countedModelSchema = z.object({
  model: z.string(),
  /** The further parameters of `GET /crossref`, such as `refrigerant`. */
  answers: z.record(z.string(), z.string()),
  count: z.int(),
});
export type CountedModel = z.infer<typeof countedModelSchema>;

export const missedCompressorSchema = countedModelSchema.extend({
  refrigerant: z.string().nullable(),
  outcome: z.enum(['no_match', 'missing_specs', 'unrecognized']),
});
export type MissedCompressor = z.infer<typeof missedCompressorSchema>;
export type LookupOutcome = MissedCompressor['outcome'] | 'matched';
