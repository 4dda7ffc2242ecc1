import { z } from 'zod';
import { createTextSchema, idSchema, MAX_QUERY_LENGTH, pageQuerySchema, timestampSchema } from './common';

const decisionSchema = z.enum(['approved', 'blocked']);

export const matchDecisionRequestSchema = z
  .object({
    /** Any spelling of the old compressor's model, or its part number. */
    sourceModel: createTextSchema(MAX_QUERY_LENGTH).regex(/[A-Za-z0-9]/, 'Enter a model number'),
    /** As in a lookup: `sourceModel` is neither repaired nor completed. */
    asTyped: z.boolean().optional(),
    /** The replacement. */
    partNo: createTextSchema(MAX_QUERY_LENGTH).min(1, 'Enter a part number'),
    decision: decisionSchema,
    /** Technicians see it. */
    reason: createTextSchema(300).default(''),
    /** The version that the manager saw, or 0 for none. Another stored version is a conflict. */
    version: z.int().min(0).max(2_147_483_647).optional(),
  })
  .refine(({ decision, reason }) => decision === 'approved' || reason !== '', {
    path: ['reason'],
    message: 'Say why it is blocked',
  });
export type MatchDecisionRequest = z.infer<typeof matchDecisionRequestSchema>;

export const matchDecisionSchema = z
  .object({
    id: idSchema,
    /** Canonical. The decision holds whatever the suffix. */
    sourceModel: z.string(),
    productId: idSchema,
    partNo: z.string(),
    decision: decisionSchema,
    reason: z.string(),
    version: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'MatchDecision' });
export type MatchDecision = z.infer<typeof matchDecisionSchema>;

/** `sourceModel`, in any spelling, selects the decisions about one model. */
export const matchDecisionQuerySchema = pageQuerySchema.extend({
  sourceModel: createTextSchema(MAX_QUERY_LENGTH).optional(),
});
export type MatchDecisionQuery = z.infer<typeof matchDecisionQuerySchema>;
