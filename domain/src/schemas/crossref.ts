import { z } from 'zod';
import { idSchema } from './common';
import {
  compressorApplicationSchema,
  compressorTypeSchema,
  modulationSchema,
  phaseSchema,
} from './compressor';
import { productAvailabilitySchema } from './product';

const crossRefChoiceSchema = z.object({
  value: z.string(),
  label: z.string(),
  detail: z.string().nullable(),
  /** Further query parameters that this choice sets, such as `confirmedVoltage`. */
  answers: z.record(z.string(), z.string()).optional(),
});
export type CrossRefChoice = z.infer<typeof crossRefChoiceSchema>;

const crossRefQuestionSchema = z.object({
  /** The query parameter that takes the answer. */
  field: z.enum([
    'model',
    'refrigerant',
    'voltage',
    'phase',
    'application',
    'heatPump',
    'modulation',
    'capacityBtuh',
    'evaporatingTempF',
  ]),
  /** `capacityBtuh` and `evaporatingTempF` take any number, and may list none. */
  options: z.array(z.string()),
  prompt: z.string(),
  hint: z.string(),
  /** `options` in the trade's words, in the same order. A `conflict` adds the disputed answer, to confirm it. */
  choices: z.array(crossRefChoiceSchema),
  /** On a `model` question: "None of these: my plate reads as typed". */
  asTypedChoice: crossRefChoiceSchema.optional(),
  /** Says what disagrees, when that is the reason for the question. */
  conflict: z.string().optional(),
});
export type CrossRefQuestion = z.infer<typeof crossRefQuestionSchema>;
export type CrossRefField = CrossRefQuestion['field'];

/** A value that decides the matches. `choices` are its alternatives, itself included. */
const crossRefFactSchema = crossRefQuestionSchema
  .pick({ field: true, prompt: true, hint: true, choices: true })
  .extend({
    /** Null for an optional fact that nothing states, such as `heatPump`. */
    value: z.string().nullable(),
    /** Such as "208-230 V". */
    label: z.string(),
    /** `text` is what was typed beside the model number. */
    origin: z.enum(['answer', 'text', 'model', 'catalog', 'equipment', 'assumed', 'unknown']),
    /** False when only another model number changes it. */
    isChangeable: z.boolean(),
  });
export type CrossRefFact = z.infer<typeof crossRefFactSchema>;
export type FactOrigin = CrossRefFact['origin'];

export const cautionSchema = z.object({
  kind: z.enum(['heat_pump', 'clearance', 'modulation', 'discontinued']),
  /** One short line, such as "No heat-pump rating on file". */
  text: z.string(),
});
export type Caution = z.infer<typeof cautionSchema>;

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
  isHeatPump: z.boolean().nullable(),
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

const crossRefMatchSchema = productAvailabilitySchema
  .pick({ priceCents: true, offer: true, offers: true, inventory: true })
  .extend({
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
    isSameFamily: z.boolean(),
    /** True for the original model and listed replacements in a lookup with `underWarranty`. */
    isWarrantyChoice: z.boolean(),
    /** The zero-based index among the matches of all pages. */
    rank: z.int(),
    /** What the card itself must show. */
    cautions: z.array(cautionSchema),
    /** The card's line: the changes, and what to check. */
    changeSummary: z.string(),
    /** `changeSummary` after the distributor's own note on a listed pair. */
    matchNotes: z.string(),
    /** Different rows first, then unknown, then same. */
    comparison: z.array(comparisonRowSchema),
    /** Notes that belong to no row of `comparison`. */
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
  /** The system's refrigerant if the compressor is rated on it, else its own. */
  refrigerant: z.string().nullable(),
  capacityBtuh: z.number().nullable(),
});
export type ExcludedCompressor = z.infer<typeof excludedCompressorSchema>;

export const crossRefResponseSchema = z
  .object({
    status: z.enum(['resolved', 'needs_input', 'not_found']),
    sourceCompressor: sourceCompressorSchema.optional(),
    /**
     * With `needs_input`, each has options. With `not_found`, the answers describe the unknown compressor. `resolved`
     * has one only when a capacity that must be typed is all that is missing.
     */
    questions: z.array(crossRefQuestionSchema),
    /** Every settled value that decides the matches. */
    facts: z.array(crossRefFactSchema),
    /** The model number of `equipmentId`. */
    equipmentModelNo: z.string().nullable(),
    /** Best fit first. `inventory` omits the stores that have none. */
    matches: z.array(crossRefMatchSchema),
    /** The number of matches, and of direct ones, on all pages. */
    matchCount: z.int(),
    directCount: z.int(),
    nextCursor: z.string().optional(),
    /** Listed pairs and lookalikes that are ruled out; without a match, the nearest sizes too. */
    excluded: z.array(excludedCompressorSchema),
    /** Compressors that fit, except that the catalog does not list them for the refrigerant. */
    notRated: z.array(excludedCompressorSchema),
    /** The catalog's product for the old compressor, which a warranty claim names. */
    originalPart: productAvailabilitySchema.nullable(),
    /** The model's own refrigerants, then those that such a system is retrofitted to. */
    refrigerantOptions: z.array(z.string()),
    /** What was repaired, assumed or overruled on the way to this answer. */
    notices: z.array(z.string()),
    /** Set when `matches` is empty, unless a missing answer is the only reason. */
    noMatchReason: z.string().nullable(),
  })
  .meta({ id: 'CrossRefResponse' });
export type CrossRefResponse = z.infer<typeof crossRefResponseSchema>;
