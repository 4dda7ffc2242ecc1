import { negate, sortBy, uniq, uniqBy } from 'es-toolkit';
import type { ExcludedCompressor } from '../../../schemas';
import { formatEvaporatingTemp } from '../attributes/measurements';
import type { CompressorProfile } from '../attributes/profile';
import { getLookalikeKey } from '../catalog/searchKeys';
import type { Scenario } from '../plan/scenario';
import type { Assessment } from './assessment';
import { findShownRating, selectNearestSizes } from './nearestSizes';

const MAX_LOOKALIKE_COUNT = 5;
const MAX_LOOKALIKE_GAP_PERCENT = 60;
const MAX_NOT_RATED_COUNT = 8;

function createExcludedCompressor(
  scenario: Scenario,
  assessment: Assessment,
  reasons: string[],
): ExcludedCompressor {
  const {
    entry: { productId, partNo, profile },
    capacity,
  } = assessment;
  const rating = findShownRating(scenario, assessment);
  const isCompared = capacity && capacity.condition.refrigerant === rating?.refrigerant;
  return {
    productId,
    partNo,
    brand: profile.brand,
    model: profile.model,
    reasons,
    refrigerant: rating?.refrigerant ?? null,
    capacityBtuh: isCompared ? capacity.replacementBtuh : (rating?.capacityBtuh ?? null),
  };
}

function listReasons(scenario: Scenario, assessment: Assessment): string[] {
  if (assessment.exclusions.length > 0) return assessment.exclusions.map((exclusion) => exclusion.reason);
  if (!assessment.entry.isOffered) return ['Discontinued, and not known to be in stock'];
  const tempF = findShownRating(scenario, assessment)?.evaporatingTempF ?? null;
  const cause =
    tempF === null
      ? 'Its rating condition is not on file'
      : `Rated at ${formatEvaporatingTemp(tempF)} evaporating`;
  return [`${cause}, so its size can't be compared with yours`];
}

function lacksOnlyRefrigerant({ entry, basis, exclusions }: Assessment): boolean {
  return (
    entry.isOffered && basis !== null && exclusions.length === 1 && exclusions[0]?.rule === 'refrigerant'
  );
}

function isLookalike(
  original: CompressorProfile,
  { entry, basis, exclusions, capacity }: Assessment,
): boolean {
  if (entry.profile.frameKey === original.frameKey) return true;
  const rules = exclusions.map((exclusion) => exclusion.rule);
  if (rules.includes('voltage') || rules.includes('phase')) return false;
  // The right size, refrigerant and supply, and wrong in a way that its carton does not show.
  if (basis === 'computed' && ['modulation', 'tandem', 'torque', 'blocked'].includes(rules.join()))
    return true;
  return (
    entry.profile.isTandem === original.isTandem &&
    Math.abs(capacity?.differencePercent ?? 0) <= MAX_LOOKALIKE_GAP_PERCENT &&
    getLookalikeKey(entry.profile) === getLookalikeKey(original)
  );
}

/**
 * Picks, from the assessments that are no match, those worth showing. `isRetrofitPlausible` says whether a compressor
 * built for the original's refrigerants could be approved for the system's.
 */
export function listRuledOut(
  scenario: Scenario,
  rejections: readonly Assessment[],
  { isRetrofitPlausible, hasMatches }: { isRetrofitPlausible: boolean; hasMatches: boolean },
): { excluded: ExcludedCompressor[]; notRated: ExcludedCompressor[] } {
  const { original, duty } = scenario;
  const sortedRejections = sortBy(rejections, [
    ({ entry }) => entry.profile.frameKey !== original.frameKey,
    ({ exclusions }) => exclusions.length,
    ({ capacity }) => Math.abs(capacity?.differencePercent ?? 0),
    ({ entry }) => entry.partNo,
  ]);
  const isNotRated = (assessment: Assessment): boolean =>
    isRetrofitPlausible && lacksOnlyRefrigerant(assessment);
  const explainedRejections = sortedRejections.filter(
    (assessment) =>
      !isNotRated(assessment) && (assessment.exclusions.length > 0 || assessment.basis !== null),
  );
  const lookalikes = explainedRejections.filter(
    (assessment) => assessment.basis !== 'listed' && isLookalike(original, assessment),
  );
  const excluded = uniq([
    ...(hasMatches ? [] : selectNearestSizes(scenario, sortedRejections.filter(negate(isNotRated)))),
    ...explainedRejections.filter(({ basis }) => basis === 'listed'),
    ...uniqBy(lookalikes, ({ entry }) => entry.profile.modelKey).slice(0, MAX_LOOKALIKE_COUNT),
  ]);
  return {
    excluded: excluded.map((assessment) =>
      createExcludedCompressor(scenario, assessment, listReasons(scenario, assessment)),
    ),
    notRated: sortedRejections
      .filter(isNotRated)
      .slice(0, MAX_NOT_RATED_COUNT)
      .map((assessment) =>
        createExcludedCompressor(scenario, assessment, [
          `Not rated for ${duty.refrigerant} in this catalog. Ask the store.`,
        ]),
      ),
  };
}
