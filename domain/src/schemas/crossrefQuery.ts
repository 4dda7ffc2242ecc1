import { z } from 'zod';
import { parseVoltages } from '../compressor/matching/attributes/voltage';
import { normalizeRefrigerantName } from '../refrigerant/refrigerantName';
import { createTextSchema, idSchema, MAX_PAGE_SIZE, MAX_QUERY_LENGTH } from './common';
import { compressorApplicationSchema, modulationSchema, phaseSchema } from './compressor';

export const refrigerantAnswerSchema = createTextSchema(20)
  .refine((text) => normalizeRefrigerantName(text) !== null, 'Use a refrigerant number, such as R-404A')
  .overwrite((text) => normalizeRefrigerantName(text) ?? text);

const voltageAnswerSchema = createTextSchema(20)
  .refine((text) => parseVoltages(text).length > 0, 'Use volts as on the plate, such as 208-230')
  .overwrite((text) => parseVoltages(text).join('/'));

const phaseAnswerSchema = z.coerce.number().pipe(phaseSchema);

/** Accepts a boolean too, so that a parsed query can be stored and parsed again. */
export const booleanAnswerSchema = z.union([
  z.boolean(),
  z
    .enum(['true', 'false'])
    .transform((text) => text === 'true')
    .pipe(z.boolean()),
]);

function createRangeSchema(min: number, max: number, message: string): z.ZodCoercedNumber {
  return z.coerce.number(message).min(min, message).max(max, message);
}

const tubeSizeSchema = createRangeSchema(0.125, 6, 'Enter a tube size from 1/8 to 6 in');

/** Coercion alone would read a blank value as 0 °F. */
const evaporatingTempSchema = z.preprocess(
  (value) => (value === '' || value === null ? undefined : value),
  createRangeSchema(-60, 60, 'Enter a temperature from −60 to 60 °F').optional(),
);

/** What the technician measured or read on the old compressor. Each value replaces the one on file. */
export const measurementsSchema = z.object({
  suctionIn: tubeSizeSchema.optional(),
  dischargeIn: tubeSizeSchema.optional(),
  lra: createRangeSchema(1, 2000, 'Enter amps from 1 to 2,000').optional(),
  capacitorMfd: createRangeSchema(1, 999, 'Enter µF from 1 to 999').optional(),
  /** Bolt spacing in inches, center to center: `7.5x7.5`. */
  mountIn: createTextSchema(20)
    .regex(/^[1-9]\d?(\.\d+)? ?[xX×] ?[1-9]\d?(\.\d+)?$/, 'Enter two lengths in inches, such as 7.5 x 7.5')
    .optional(),
  /** The free height above the mounting surface. */
  clearanceIn: createRangeSchema(4, 200, 'Enter a clearance from 4 to 200 in').optional(),
});
export type Measurements = z.infer<typeof measurementsSchema>;

export const crossRefQuerySchema = z
  .object({
    /** The text of the plate. The answer to a `model` question replaces it. */
    model: createTextSchema(MAX_QUERY_LENGTH).optional(),
    /** The answer "None of these" to a `model` question: `model` is neither repaired nor completed. */
    asTyped: booleanAnswerSchema.optional(),
    refrigerant: refrigerantAnswerSchema.optional(),
    voltage: voltageAnswerSchema.optional(),
    phase: phaseAnswerSchema.optional(),
    /** An answer that equals its `confirmed` parameter holds even where the plate says otherwise. */
    confirmedRefrigerant: refrigerantAnswerSchema.optional(),
    confirmedVoltage: voltageAnswerSchema.optional(),
    confirmedPhase: phaseAnswerSchema.optional(),
    application: compressorApplicationSchema.optional(),
    heatPump: booleanAnswerSchema.optional(),
    /** Used only when neither the catalog nor the model number gives it. */
    modulation: modulationSchema.optional(),
    /** Used only when neither the catalog nor the model number gives it. */
    capacityBtuh: createRangeSchema(
      100,
      5_000_000,
      'Enter a capacity from 100 to 5,000,000 Btu/h',
    ).optional(),
    /** The condition of `capacityBtuh`; the default is the application's rating point. */
    evaporatingTempF: evaporatingTempSchema.optional(),
    /** An equipment model, whose specs answer what the plate and this query leave open. */
    equipmentId: idSchema.optional(),
    /** Ranks the original part and listed replacements first. */
    underWarranty: booleanAnswerSchema.optional(),
    ...measurementsSchema.shape,
  })
  .refine((query) => Boolean(query.model) || query.capacityBtuh !== undefined, {
    path: ['model'],
    message: 'Enter a model number, or a capacity to search by specs',
  });
export type CrossRefQuery = z.infer<typeof crossRefQuerySchema>;

export const crossRefPageQuerySchema = crossRefQuerySchema.safeExtend({
  /** Without it, a response holds every match. */
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional(),
  cursor: z
    .string()
    .regex(/^\d{1,6}(\.\d{1,6}){0,1000}$/, 'Must be a nextCursor that the API returned')
    .optional(),
});
export type CrossRefPageQuery = z.infer<typeof crossRefPageQuerySchema>;
