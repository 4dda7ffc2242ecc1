import type { CrossRefQuery, List } from '@coilside/domain';
import {
  LOOKUP_RETENTION_DAYS,
  type MatchReview,
  matchReviewSchema,
  type ReviewedModel,
} from '@coilside/domain/admin';
import type { ServerContext } from '../../context';
import { selectAvailableCounts } from '../../models/catalogProducts';
import { countUndecidedModels, selectLookupTotals, selectReviewedModels } from '../../models/lookupCounts';
import { getSourceKey, selectMatchDecisions } from '../../models/matchDecisions';
import { findReplacements } from '../crossReference';
import { getPeriod } from '../lookups/period';
import { identifyModel } from '../matchDecisions';

const MAX_MODEL_COUNT = 100;
const MAX_DECISION_COUNT = 1000;

export async function listReviewedModels(context: ServerContext): Promise<List<ReviewedModel>> {
  const period = await getPeriod(context, { dayCount: LOOKUP_RETENTION_DAYS });
  return { items: await selectReviewedModels(context.database, period, MAX_MODEL_COUNT) };
}

export async function countUnreviewedModels(context: ServerContext): Promise<{ count: number }> {
  const period = await getPeriod(context, { dayCount: LOOKUP_RETENTION_DAYS });
  return { count: await countUndecidedModels(context.database, period, MAX_MODEL_COUNT) };
}

export async function getMatchReview(context: ServerContext, query: CrossRefQuery): Promise<MatchReview> {
  const { database } = context;
  const lookup = await findReplacements(context, { viewer: null, query });
  const { sourceModel } = await identifyModel(database, query);
  const period = await getPeriod(context, { dayCount: LOOKUP_RETENTION_DAYS });
  const { lookupCount } = await selectLookupTotals(database, period, getSourceKey(sourceModel));
  const availableCounts = await selectAvailableCounts(
    database,
    lookup.matches.map(({ productId }) => productId),
  );
  // Parsing drops what only the app shows, such as each match's comparison.
  return matchReviewSchema.parse({
    ...lookup,
    sourceModel,
    matches: lookup.matches.map((match) => ({
      ...match,
      availableCount: availableCounts.get(match.productId) ?? 0,
    })),
    decisions: sourceModel
      ? await selectMatchDecisions(database, { limit: MAX_DECISION_COUNT }, sourceModel)
      : [],
    lookupCount,
  } satisfies MatchReview);
}
