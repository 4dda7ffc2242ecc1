import { z } from 'zod';
import { calendarDateSchema, idSchema } from './common';

export const MIN_ELEVATION_FT = -1500;
export const MAX_ELEVATION_FT = 15_000;
export const MAX_PICKUP_NOTE_LENGTH = 300;
export const MAX_CLOSURE_NAME_LENGTH = 40;

const storeHoursSchema = z.object({
  /** 0 is Sunday. */
  day: z.int().min(0).max(6),
  /** `HH:MM` in the store's time zone. */
  open: z.string(),
  /** `HH:MM`, later than `open`; `24:00` is the end of the day. */
  close: z.string(),
});
export type StoreHours = z.infer<typeof storeHoursSchema>;

const storeClosureSchema = z.object({
  /** In the store's time zone. */
  date: calendarDateSchema,
  /** Completes "Closed for", such as "Thanksgiving". */
  name: z.string().nullable(),
  /** Limits the day's usual hours, and never extends them. Null closes the store all day. */
  hours: storeHoursSchema.omit({ day: true }).nullable(),
});
export type StoreClosure = z.infer<typeof storeClosureSchema>;

export const storeSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    name: z.string(),
    street: z.string(),
    city: z.string(),
    state: z.string(),
    zip: z.string(),
    lat: z.number(),
    lng: z.number(),
    phone: z.string(),
    timeZone: z.string(),
    hours: z.array(storeHoursSchema),
    curbsideEnabled: z.boolean(),
    // The server always sends the members below, but a store that release 1.0.0 saved on a device lacks them.
    /** In date order. */
    closures: z.array(storeClosureSchema).optional(),
    afterHoursPhone: z.string().nullish(),
    /** Where to park for curbside pickup. */
    pickupNote: z.string().nullish(),
    elevationFt: z.int().nullish(),
  })
  .meta({ id: 'Store' });
export type Store = z.infer<typeof storeSchema>;
