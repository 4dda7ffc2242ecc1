import { z } from 'zod';
import { createTextSchema, idSchema, MAX_QUERY_LENGTH } from './common';
import { compressorApplicationSchema } from './compressor';
import { cautionSchema } from './crossref';
import { booleanAnswerSchema, refrigerantAnswerSchema } from './crossrefQuery';
import { productAvailabilitySchema } from './product';

export const kitQuerySchema = z.object({
  /** The replacement compressor. */
  productId: idSchema,
  refrigerant: refrigerantAnswerSchema.optional(),
  application: compressorApplicationSchema.optional(),
  heatPump: booleanAnswerSchema.optional(),
  /** An equipment model, whose specs and components preselect the options. */
  equipmentId: idSchema.optional(),
  originalModel: createTextSchema(MAX_QUERY_LENGTH).optional(),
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
    'flush',
    'refrigerant',
  ]),
  title: z.string(),
  advice: z.string(),
  /** `required` starts checked and `optional` unchecked; `burnout` and `burnout_optional` likewise, with that switch. */
  inclusion: z.enum(['required', 'optional', 'burnout', 'burnout_optional']),
  /** The question that chooses among `options`; null when there is only one. */
  prompt: z.string().nullable(),
  options: z.array(kitOptionSchema),
  /** Null when the data cannot decide, and the user has to pick. */
  defaultOptionLabel: z.string().nullable(),
});
export type KitSlot = z.infer<typeof kitSlotSchema>;
export type KitCategory = KitSlot['category'];

export const kitSchema = z
  .object({
    slots: z.array(kitSlotSchema),
    refrigerant: z.string().nullable(),
    cautions: z.array(cautionSchema),
  })
  .meta({ id: 'ChangeOutKit' });
export type Kit = z.infer<typeof kitSchema>;
