import { partition } from 'es-toolkit';
import type { MatchBasis } from '../../../schemas';
import {
  type CatalogEntry,
  completesModel,
  type CompressorProfile,
  isSameBody,
  isSameModel,
} from '../attributes/profile';
import type { ListedPair } from '../catalog/compressorCatalog';
import type { Scenario } from '../plan/scenario';
import { CAPACITY_LIMIT_PERCENT } from './capacity';
import { checkCompatibility, type Compatibility } from './compatibility';

export interface Assessment extends Compatibility {
  entry: CatalogEntry;
  /** Null when nothing speaks for the entry: it is another model, unlisted, and its size cannot be compared. */
  basis: MatchBasis | null;
  listedPairs: ListedPair[];
}

export type Offer = Assessment & { basis: MatchBasis };

function isSizeComparable(
  { original, duty }: Scenario,
  candidate: CompressorProfile,
  { capacity }: Compatibility,
): boolean {
  if (!duty.voltage || !duty.phase) return false;
  if (capacity) return candidate.hasCatalogRatings || completesModel(candidate, original);
  // A retired semi-hermetic has no rating here, but its body is still built under another model number.
  return candidate.hasCatalogRatings && !original.hasCatalogRatings && isSameBody(original, candidate);
}

/** An estimate from displacement can be this far from the real capacity. */
const ESTIMATE_ERROR_PERCENT = 10;

function isWithinEstimateError({ capacity }: Compatibility): boolean {
  return (
    capacity?.method === 'estimated_original' &&
    Math.abs(capacity.differencePercent) <= CAPACITY_LIMIT_PERCENT + ESTIMATE_ERROR_PERCENT
  );
}

export function assessCandidates(
  scenario: Scenario,
  candidates: readonly CatalogEntry[],
  sourcePairs: readonly ListedPair[],
): Assessment[] {
  return candidates.map((entry) => {
    const compatibility = checkCompatibility(scenario.original, entry.profile, scenario.duty);
    const [[block], listedPairs] = partition(
      sourcePairs.filter((pair) => pair.replacementId === entry.productId),
      (pair) => pair.kind === 'blocked',
    );
    // The distributor's list is better evidence of the size than an estimate.
    if (listedPairs.length > 0 && isWithinEstimateError(compatibility))
      compatibility.exclusions = compatibility.exclusions.filter(({ rule }) => rule !== 'capacity');
    if (block)
      compatibility.exclusions.push({
        rule: 'blocked',
        reason: `Ruled out by the distributor: ${block.matchNotes}`,
      });
    let basis: MatchBasis | null = null;
    if (isSameModel(scenario.original, entry.profile)) basis = 'same_model';
    else if (listedPairs.length > 0) basis = 'listed';
    else if (isSizeComparable(scenario, entry.profile, compatibility)) basis = 'computed';
    return { entry, basis, listedPairs, ...compatibility };
  });
}

export function isOfferable(assessment: Assessment): assessment is Offer {
  return assessment.basis !== null && assessment.exclusions.length === 0 && assessment.entry.isOffered;
}
