import { z } from 'zod';
import { parseVoltages } from '../compressor/matching/attributes/voltage';
import { normalizeRefrigerantName } from '../refrigerant/refrigerantName';
import { createTextSchema, idSchema, MAX_QUERY_LENGTH } from './common';
import {
  compressorApplicationSchema,
  compressorTypeSchema,
  modulationSchema,
  phaseSchema,
} from './compressor';
import { productAvailabilitySchema } from './product';

export const refrigerantAnswerSchema = createTextSchema(20)
  .refine((text) => normalizeRefrigerantName(text) !== null, 'Use a refrigerant number, such as R-404A')
  .overwrite((text) => normalizeRefrigerantName(text) ?? text);

const voltageAnswerSchema = createTextSchema(20)
  .refine((text) => parseVoltages(text).length > 0, 'Use volts as on the plate, such as 208-230')
  .overwrite((text) => parseVoltages(text).join('/'));

const CAPACITY_MESSAGE = 'Enter a capacity from 100 to 5,000,000 Btu/h';

export const crossRefQuerySchema = z
  .object({
    /** The text of the plate. The answer to a `model` question replaces it. */
    model: createTextSchema(MAX_QUERY_LENGTH).optional(),
    refrigerant: refrigerantAnswerSchema.optional(),
    voltage: voltageAnswerSchema.optional(),
    phase: z.coerce.number().pipe(phaseSchema).optional(),
    application: compressorApplicationSchema.optional(),
    /** With `model`, used only when neither the catalog nor the model number gives a capacity. */
    capacityBtuh: z.coerce
      .number(CAPACITY_MESSAGE)
      .min(100, CAPACITY_MESSAGE)
      .max(5_000_000, CAPACITY_MESSAGE)
      .optional(),
    /** The condition of `capacityBtuh`; the default is the application's rating point. */
    evaporatingTempF: z.coerce.number().min(-60).max(60).optional(),
    /** An equipment model, whose specs answer what the plate and this query leave open. */
    equipmentId: idSchema.optional(),
  })
  .refine((query) => Boolean(query.model) || query.capacityBtuh !== undefined, {
    path: ['model'],
    message: 'Enter a model number, or a capacity to search by specs',
  });
export type CrossRefQuery = z.infer<typeof crossRefQuerySchema>;

const crossRefQuestionSchema = z.object({
  /** The query parameter that takes the answer. */
  field: z.enum(['model', 'refrigerant', 'voltage', 'phase', 'application']),
  options: z.array(z.string()),
  prompt: z.string(),
  hint: z.string(),
  /** `options` in the trade's words, in the same order. */
  choices: z.array(
    z.object({
      value: z.string(),
      label: z.string(),
      detail: z.string().nullable(),
      /** Further query parameters that this choice sets: the supply, when a model is picked by it. */
      answers: z.record(z.string(), z.string()).optional(),
    }),
  ),
});
export type CrossRefQuestion = z.infer<typeof crossRefQuestionSchema>;

/** The old compressor and the duty that it was matched for. Null is unknown or not yet answered. */
const sourceCompressorSchema = z.object({
  brand: z.string(),
  /** Canonical; empty in a search by specs. */
  model: z.string(),
  /** Such as "Copeland scroll · air conditioning". */
  description: z.string(),
  type: compressorTypeSchema.nullable(),
  modulation: modulationSchema.nullable(),
  refrigerant: z.string().nullable(),
  application: compressorApplicationSchema.nullable(),
  voltage: z.string().nullable(),
  phase: phaseSchema.nullable(),
  frequencyHz: z.number().nullable(),
  capacityBtuh: z.number().nullable(),
  evaporatingTempF: z.number().nullable(),
  oil: z.string().nullable(),
  runCapacitorMfd: z.number().nullable(),
});
export type SourceCompressor = z.infer<typeof sourceCompressorSchema>;

export const comparisonRowSchema = z.object({
  label: z.string(),
  status: z.enum(['different', 'unknown', 'same']),
  /** Null is "Not on file". */
  original: z.string().nullable(),
  replacement: z.string().nullable(),
  advice: z.string().optional(),
});
export type ComparisonRow = z.infer<typeof comparisonRowSchema>;

const crossRefMatchSchema = productAvailabilitySchema.pick({ priceCents: true, inventory: true }).extend({
  productId: idSchema,
  partNo: z.string(),
  brand: z.string(),
  model: z.string(),
  /** Such as "LG scroll". */
  description: z.string(),
  /** On `refrigerant`, at the compared condition. */
  capacityBtuh: z.number().nullable(),
  capacityDifferencePercent: z.number().nullable(),
  voltagePhase: z.string(),
  refrigerant: z.string(),
  compatibility: z.enum(['direct', 'with_changes', 'unverified']),
  matchBasis: z.enum(['same_model', 'listed', 'computed']),
  /** The card's line: the changes, and what to check. */
  changeSummary: z.string(),
  /** `changeSummary` after the distributor's own note on a listed pair. */
  matchNotes: z.string(),
  /** Different rows first, then unknown, then same. */
  comparison: z.array(comparisonRowSchema),
  /** Cautions that belong to no row of `comparison`. */
  installNotes: z.array(z.string()),
});
export type CrossRefMatch = z.infer<typeof crossRefMatchSchema>;
export type MatchGrade = CrossRefMatch['compatibility'];
export type MatchBasis = CrossRefMatch['matchBasis'];

const excludedCompressorSchema = z.object({
  productId: idSchema,
  partNo: z.string(),
  brand: z.string(),
  model: z.string(),
  reasons: z.array(z.string()),
});
export type ExcludedCompressor = z.infer<typeof excludedCompressorSchema>;

export const crossRefResponseSchema = z
  .object({
    status: z.enum(['resolved', 'needs_input', 'not_found']),
    sourceCompressor: sourceCompressorSchema.optional(),
    questions: z.array(crossRefQuestionSchema),
    /** Best fit first. `inventory` omits the stores that have none. */
    matches: z.array(crossRefMatchSchema),
    /** Lookalikes that are ruled out. */
    excluded: z.array(excludedCompressorSchema),
    /** Compressors that fit, except that the catalog does not list them for the refrigerant. */
    notRated: z.array(excludedCompressorSchema),
    /** The catalog's product for the old compressor, which a warranty claim names. */
    originalPart: productAvailabilitySchema.nullable(),
    /** The model's own refrigerants, then those that such a system is retrofitted to. */
    refrigerantOptions: z.array(z.string()),
    /** What was repaired, assumed or overruled on the way to this answer. */
    notices: z.array(z.string()),
    /** Set when `matches` is empty and there is no question. */
    noMatchReason: z.string().nullable(),
  })
  .meta({ id: 'CrossRefResponse' });
export type CrossRefResponse = z.infer<typeof crossRefResponseSchema>;
