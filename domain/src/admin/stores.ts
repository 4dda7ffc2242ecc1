import { z } from 'zod';
import { calendarDateSchema, createTextSchema, idSchema } from '../schemas/common';
import {
  MAX_CLOSURE_NAME_LENGTH,
  MAX_ELEVATION_FT,
  MAX_PICKUP_NOTE_LENGTH,
  MIN_ELEVATION_FT,
  storeSchema,
} from '../schemas/store';
import { versionSchema } from './common';
import { editedDateSchema } from './recordFields';

const ELEVATION_MESSAGE = `Enter whole feet from ${MIN_ELEVATION_FT} to ${MAX_ELEVATION_FT}`;

const phoneSchema = createTextSchema(64).regex(/^(\D*\d){7}/, 'Enter a phone number like 972-555-0100');

const timeRangeSchema = z
  .object({
    open: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter the opening time'),
    close: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter the closing time'),
  })
  .refine(({ open, close }) => open < close, { path: ['close'], message: 'Close later than you open' });
export type TimeRange = z.infer<typeof timeRangeSchema>;

export const storeEditSchema = z.object({
  phone: phoneSchema,
  afterHoursPhone: phoneSchema.nullable(),
  curbsideEnabled: z.boolean(),
  pickupNote: createTextSchema(MAX_PICKUP_NOTE_LENGTH).min(1).nullable(),
  elevationFt: z
    .int(ELEVATION_MESSAGE)
    .min(MIN_ELEVATION_FT, ELEVATION_MESSAGE)
    .max(MAX_ELEVATION_FT, ELEVATION_MESSAGE)
    .nullable(),
  hours: z
    .array(timeRangeSchema.safeExtend({ day: z.int().min(0).max(6) }))
    .refine((hours) => new Set(hours.map(({ day }) => day)).size === hours.length, 'List each day once'),
  version: versionSchema,
});
export type StoreEdit = z.infer<typeof storeEditSchema>;

export const storeDetailSchema = storeSchema.omit({ closures: true }).extend({
  afterHoursPhone: z.string().nullable(),
  pickupNote: z.string().nullable(),
  elevationFt: z.int().nullable(),
  version: versionSchema,
});
export type StoreDetail = z.infer<typeof storeDetailSchema>;

export const newClosureSchema = z.object({
  date: editedDateSchema,
  /** Null means every store that has no closure of its own on `date`. */
  storeId: idSchema.nullable(),
  name: createTextSchema(MAX_CLOSURE_NAME_LENGTH).min(1).nullable(),
  /** Null closes the store all day. */
  hours: timeRangeSchema.nullable(),
});
export type NewClosure = z.infer<typeof newClosureSchema>;

export const closureEditSchema = newClosureSchema.extend({ version: versionSchema });
export type ClosureEdit = z.infer<typeof closureEditSchema>;

export const managedClosureSchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  storeId: idSchema.nullable(),
  storeName: z.string().nullable(),
  name: z.string().nullable(),
  hours: z.object({ open: z.string(), close: z.string() }).nullable(),
  version: versionSchema,
});
export type ManagedClosure = z.infer<typeof managedClosureSchema>;
