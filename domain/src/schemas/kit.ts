import { z } from 'zod';
import { idSchema } from './common';
import { compressorApplicationSchema } from './compressor';
import { refrigerantAnswerSchema } from './crossref';
import { productAvailabilitySchema } from './product';

export const kitQuerySchema = z.object({
  /** The replacement compressor. */
  productId: idSchema,
  refrigerant: refrigerantAnswerSchema.optional(),
  application: compressorApplicationSchema.optional(),
  /** An equipment model, whose specs and components preselect the options. */
  equipmentId: idSchema.optional(),
  originalCapacitorMfd: z.coerce.number().positive().max(1000).optional(),
});
export type KitQuery = z.infer<typeof kitQuerySchema>;

/** `detail` is a line such as "45/5 µF · 440 V". `inventory` omits the stores that have none. */
const kitProductSchema = productAvailabilitySchema.extend({ detail: z.string() });
export type KitProduct = z.infer<typeof kitProductSchema>;

const kitOptionSchema = z.object({
  /** Unique within the slot. */
  label: z.string(),
  /** Products that each do the job, the best first. Empty when the catalog has none. */
  products: z.array(kitProductSchema),
  /** What the order's note asks for when `products` is empty. */
  request: z.string(),
});
export type KitOption = z.infer<typeof kitOptionSchema>;

export const kitSlotSchema = z.object({
  /** The `category` of the slot's products. */
  category: z.enum([
    'compressor',
    'run_capacitor',
    'start_kit',
    'start_relay',
    'start_capacitor',
    'liquid_line_drier',
    'contactor',
    'suction_line_drier',
    'acid_test',
  ]),
  title: z.string(),
  advice: z.string(),
  /** `required` starts checked and `optional` unchecked; `burnout` appears, checked, with that switch. */
  inclusion: z.enum(['required', 'optional', 'burnout']),
  /** The question that chooses among `options`; null when there is only one. */
  prompt: z.string().nullable(),
  options: z.array(kitOptionSchema),
  /** Null when the data cannot decide, and the user has to pick. */
  defaultOptionLabel: z.string().nullable(),
});
export type KitSlot = z.infer<typeof kitSlotSchema>;
export type KitCategory = KitSlot['category'];

export const kitSchema = z.object({ slots: z.array(kitSlotSchema) }).meta({ id: 'ChangeOutKit' });
export type Kit = z.infer<typeof kitSchema>;
