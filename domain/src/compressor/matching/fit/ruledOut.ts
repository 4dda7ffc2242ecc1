import { sortBy, uniqBy } from 'es-toolkit';
import type { ExcludedCompressor } from '../../../schemas';
import type { Assessment } from './assessment';
import { isTandem } from './installNotes';
import type { CompressorProfile } from '../attributes/profile';
import { getLookalikeKey } from '../searchKeys';
import type { Scenario } from '../searchPlan';

const MAX_LOOKALIKE_COUNT = 5;
const MAX_LOOKALIKE_GAP_PERCENT = 60;
const MAX_NOT_RATED_COUNT = 8;

function createExcludedCompressor({ entry }: Assessment, reasons: string[]): ExcludedCompressor {
  const { productId, partNo, profile } = entry;
  return { productId, partNo, brand: profile.brand, model: profile.model, reasons };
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
  // The right size, refrigerant and supply, and wrong in a way that its box does not show.
  if (basis === 'computed' && rules.length === 1 && (rules[0] === 'modulation' || rules[0] === 'torque'))
    return true;
  return (
    isTandem(entry.profile) === isTandem(original) &&
    Math.abs(capacity?.differencePercent ?? 0) <= MAX_LOOKALIKE_GAP_PERCENT &&
    getLookalikeKey(entry.profile) === getLookalikeKey(original)
  );
}

/**
 * Picks, from the assessments that are no match, those worth showing. `isRetrofitPlausible` says whether a compressor
 * built for the original's refrigerants could be approved for the system's.
 */
export function listRuledOut(
  { original, duty }: Scenario,
  rejected: readonly Assessment[],
  isRetrofitPlausible: boolean,
): { excluded: ExcludedCompressor[]; notRated: ExcludedCompressor[] } {
  const sorted = sortBy(rejected, [
    ({ entry }) => entry.profile.frameKey !== original.frameKey,
    ({ exclusions }) => exclusions.length,
    ({ capacity }) => Math.abs(capacity?.differencePercent ?? 0),
    ({ entry }) => entry.partNo,
  ]);
  const notRated = isRetrofitPlausible ? sorted.filter(lacksOnlyRefrigerant) : [];
  const explained = sorted.filter(
    (assessment) =>
      !notRated.includes(assessment) && (assessment.exclusions.length > 0 || assessment.basis !== null),
  );
  const lookalikes = explained.filter(
    (assessment) => assessment.basis !== 'listed' && isLookalike(original, assessment),
  );
  const excluded = [
    ...explained.filter(({ basis }) => basis === 'listed'),
    ...uniqBy(lookalikes, ({ entry }) => entry.profile.modelKey).slice(0, MAX_LOOKALIKE_COUNT),
  ];
  return {
    excluded: excluded.map((assessment) => {
      const reasons = assessment.exclusions.map((exclusion) => exclusion.reason);
      return createExcludedCompressor(
        assessment,
        reasons.length > 0 ? reasons : ['Discontinued, and no store has one'],
      );
    }),
    notRated: notRated
      .slice(0, MAX_NOT_RATED_COUNT)
      .map((assessment) =>
        createExcludedCompressor(assessment, [
          `Not rated for ${duty.refrigerant} in this catalog. Ask the store.`,
        ]),
      ),
  };
}
