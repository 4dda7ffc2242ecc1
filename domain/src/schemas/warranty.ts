import { z } from 'zod';
import { calendarDateSchema, createTextSchema } from './common';

export const serialSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9]*$/, 'Use only letters and digits, with no spaces or dashes')
  .min(6, 'A serial has 6 to 20 letters and digits')
  .max(20, 'A serial has 6 to 20 letters and digits')
  .toUpperCase();

export const warrantyQuerySchema = z.object({ serial: serialSchema, model: createTextSchema(40).optional() });
export type WarrantyQuery = z.infer<typeof warrantyQuerySchema>;

export const coverageSchema = z.object({ part: z.string(), termYears: z.int(), endDate: calendarDateSchema });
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
