import { z } from 'zod';
import { calendarDateSchema, createTextSchema } from './common';
import { productSummarySchema } from './product';

export const serialSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9]*$/, 'Use only letters and digits, with no spaces or dashes')
  .min(6, 'A serial has 6 to 20 letters and digits')
  .max(20, 'A serial has 6 to 20 letters and digits')
  .toUpperCase();

export const MAX_MODEL_NUMBER_LENGTH = 40;

export const warrantyQuerySchema = z.object({
  serial: serialSchema,
  model: createTextSchema(MAX_MODEL_NUMBER_LENGTH).optional(),
});
export type WarrantyQuery = z.infer<typeof warrantyQuerySchema>;

const coverageSchema = z.object({ part: z.string(), termYears: z.int(), endDate: calendarDateSchema });
export type Coverage = z.infer<typeof coverageSchema>;

/** The record as the warranty source returns it. */
export const warrantyRecordSchema = z.object({
  serial: z.string(),
  model: z.string(),
  installDate: calendarDateSchema.nullish(),
  registered: z.boolean(),
  coverages: z.array(coverageSchema),
  history: z.array(z.object({ date: calendarDateSchema, work: z.string(), dealer: z.string() })),
});
export type WarrantyRecord = z.infer<typeof warrantyRecordSchema>;

const warrantyCatalogModelSchema = productSummarySchema.extend({
  /** `prefix`: the record's model only starts with this one, as it does with a revision suffix. */
  match: z.enum(['exact', 'prefix']),
  compressor: productSummarySchema.nullable(),
});
export type WarrantyCatalogModel = z.infer<typeof warrantyCatalogModelSchema>;

export const warrantyLookupSchema = warrantyRecordSchema
  .extend({
    /** Null when the catalog has no model for the record's `model`. */
    catalogModel: warrantyCatalogModelSchema.nullable(),
  })
  .meta({ id: 'WarrantyRecord' });
export type WarrantyLookup = z.infer<typeof warrantyLookupSchema>;
