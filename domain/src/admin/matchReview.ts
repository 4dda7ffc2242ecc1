import { z } from 'zod';
import { crossRefResponseSchema } from '../schemas/crossref';
import { matchDecisionSchema } from '../schemas/matchDecision';
import { countedModelSchema } from './overview';

export const reviewedModelSchema = countedModelSchema.extend({ decisionCount: z.int() });
export type ReviewedModel = z.infer<typeof reviewedModelSchema>;

const reviewedMatchSchema = crossRefResponseSchema.shape.matches.element
  .pick({
    productId: true,
    partNo: true,
    description: true,
    capacityDifferencePercent: true,
    compatibility: true,
    matchBasis: true,
    changeSummary: true,
  })
  .extend({
    /** At all stores together. */
    availableCount: z.int(),
  });
export type ReviewedMatch = z.infer<typeof reviewedMatchSchema>;

/** What a technician's lookup returns, with the decisions about its model. */
export const matchReviewSchema = crossRefResponseSchema
  .pick({
    status: true,
    sourceCompressor: true,
    questions: true,
    facts: true,
    excluded: true,
    notices: true,
    noMatchReason: true,
  })
  .extend({
    /** The model that a decision is saved for. */
    sourceModel: z.string(),
    matches: z.array(reviewedMatchSchema),
    decisions: z.array(matchDecisionSchema),
    lookupCount: z.int(),
  });
export type MatchReview = z.infer<typeof matchReviewSchema>;

/** The version that the manager saw. Another stored version is a conflict. */
export const removalQuerySchema = z.object({ version: z.coerce.number().int().optional() });
export type RemovalQuery = z.infer<typeof removalQuerySchema>;
