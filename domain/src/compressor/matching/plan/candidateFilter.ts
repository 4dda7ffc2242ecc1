import { compact, uniq } from 'es-toolkit';
import { listRetrofitRatings } from '../attributes/ratings';
import type { CandidateFilter } from '../catalog/compressorCatalog';
import { getLookalikeKey, listCapacityBoxes, widenCapacityBoxes } from '../catalog/searchKeys';
import type { Scenario } from './scenario';
import type { SearchPlan } from './searchPlan';

const MAX_LOOKALIKE_ROWS = 12;
/** The models of one semi-hermetic body can be matches, so all of their motors and voltages are read. */
const MAX_SAME_BODY_ROWS = 60;

/** Returns the filter for every catalog compressor that is of a fitting size in any of `scenarios`, listed or alike. */
export function buildCandidateFilter(plan: SearchPlan, scenarios: readonly Scenario[]): CandidateFilter {
  const { plate, frameEntries } = plan.source;
  const applications = uniq(
    compact(scenarios.flatMap(({ duty }) => [duty.application, duty.siblingApplication])),
  );
  const boxes = scenarios.flatMap(
    ({ original: { ratings }, duty: { refrigerant, application, voltage, phase } }) =>
      refrigerant && voltage && phase
        ? listCapacityBoxes(
            [...ratings, ...listRetrofitRatings(ratings, refrigerant, application)],
            [{ voltage, phase }],
          )
        : [],
  );
  return {
    boxes: widenCapacityBoxes(
      boxes.filter(({ application }) => application === null || applications.includes(application)),
    ),
    applications,
    listedIds: plan.listedPairs.map((pair) => pair.replacementId),
    lookalikeKey: getLookalikeKey(plate),
    maxLookalikeCount: plate.bodyKey && frameEntries.length === 0 ? MAX_SAME_BODY_ROWS : MAX_LOOKALIKE_ROWS,
    knownIds: frameEntries.map((entry) => entry.productId),
  };
}
