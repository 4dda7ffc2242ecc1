import { z } from 'zod';
import { idSchema } from './common';

const storeHoursSchema = z.object({
  /** 0 is Sunday. */
  day: z.int().min(0).max(6),
  /** `HH:MM` in the store's time zone. */
  open: z.string(),
  /** `HH:MM`, later than `open`; `24:00` is the end of the day. */
  close: z.string(),
});
export type StoreHours = z.infer<typeof storeHoursSchema>;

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
  })
  .meta({ id: 'Store' });
export type Store = z.infer<typeof storeSchema>;
