import type { MatchBasis } from '../../../schemas';
import { checkCompatibility, type Compatibility } from './compatibility';
import type { ListedPair } from '../source/identification';
import { type CatalogEntry, completesModel, isSameModel } from '../attributes/profile';
import type { Scenario } from '../searchPlan';

export interface Assessment extends Compatibility {
  entry: CatalogEntry;
  /** Null when nothing speaks for the entry: it is another model, unlisted, and its size cannot be compared. */
  basis: MatchBasis | null;
  listedPairs: ListedPair[];
}

export function assessCandidates(
  { original, duty }: Scenario,
  candidates: readonly CatalogEntry[],
  sourcePairs: readonly ListedPair[],
): Assessment[] {
  return candidates.map((entry) => {
    const { exclusions, capacity } = checkCompatibility(original, entry.profile, duty);
    const listedPairs = sourcePairs.filter((pair) => pair.replacementId === entry.productId);
    const hasUsableRatings = entry.profile.hasCatalogRatings || completesModel(entry.profile, original);
    let basis: MatchBasis | null = null;
    if (isSameModel(original, entry.profile)) basis = 'same_model';
    else if (listedPairs.length > 0) basis = 'listed';
    else if (capacity && hasUsableRatings && duty.voltage && duty.phase) basis = 'computed';
    return { entry, exclusions, capacity, basis, listedPairs };
  });
}

export function isOfferable(assessment: Assessment): assessment is Assessment & { basis: MatchBasis } {
  return assessment.basis !== null && assessment.exclusions.length === 0 && assessment.entry.isOffered;
}
