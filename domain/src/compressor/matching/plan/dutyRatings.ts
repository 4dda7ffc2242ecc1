import type { CompressorApplication } from '../../../schemas';
import { estimateBodyRatings } from '../attributes/bodyRatings';
import { type Duty, MAINS_FREQUENCY_HZ } from '../attributes/duty';
import type { CompressorProfile } from '../attributes/profile';
import { hasComparableCapacity, type Rating, SIBLING_APPLICATIONS } from '../attributes/ratings';
import type { CrossRefSource } from '../source/source';
import type { SearchPlan } from './searchPlan';

/**
 * Returns the `alternateRatings` of the model number, such as that of a ZF freezer scroll in a cooler. Where `ratings`
 * hold published ones, it keeps only those on a published refrigerant and for an unpublished application.
 */
export function listAlternateRatings({ decoded }: CrossRefSource, ratings: readonly Rating[]): Rating[] {
  const publishedRatings = ratings.filter((rating) => rating.origin !== 'nominal');
  return (decoded?.alternateRatings ?? []).flatMap((alternate) => {
    const ownRatings = publishedRatings.filter((rating) => rating.refrigerant === alternate.refrigerant);
    const isApplicable =
      (publishedRatings.length === 0 || ownRatings.length > 0) &&
      !ownRatings.some((rating) => rating.application === alternate.application);
    return isApplicable ? { ...alternate, origin: 'nominal' } : [];
  });
}

/** Displacement sizes a model only where the catalog, the model number and the user give no capacity for `duty`. */
function listEstimatedRatings({ answers }: SearchPlan, original: CompressorProfile, duty: Duty): Rating[] {
  const { bodyKey, hasCatalogRatings, ratings } = original;
  if (!bodyKey || !duty.refrigerant || duty.frequencyHz !== MAINS_FREQUENCY_HZ) return [];
  if (hasCatalogRatings || answers.capacityBtuh || hasComparableCapacity(ratings, duty)) return [];
  return estimateBodyRatings(bodyKey, duty.refrigerant);
}

/**
 * Returns the ratings that size `original` in `duty`.
 *
 * A/C and high temperature share the rating point 45/130 °F, and makers often publish one rating for both. So a rating
 * for either also sizes the other, and `siblingApplication` admits the other's compressors, in three cases: the original
 * serves the class that it is not built for, it is a retired piston model, or the rating is a map or an estimate.
 */
export function collectDutyRatings(
  plan: SearchPlan,
  original: CompressorProfile,
  duty: Duty,
): { ratings: Rating[]; siblingApplication?: CompressorApplication } {
  const { source } = plan;
  const { application, isHeatPump } = duty;
  const ratings = [
    ...original.ratings,
    ...listAlternateRatings(source, original.ratings),
    ...listEstimatedRatings(plan, original, duty),
  ];
  const siblingApplication = application && SIBLING_APPLICATIONS[application];
  if (!siblingApplication) return { ratings };
  const isClassKnown =
    original.ratings.some((rating) => rating.application === application) &&
    (original.type !== 'reciprocating' || source.frameEntries.length > 0);
  const sharedRatings = ratings
    .filter((rating) => rating.application in SIBLING_APPLICATIONS)
    .filter(({ map, origin }) => !isClassKnown || map || origin === 'estimated')
    .map((rating) => ({ ...rating, application }));
  return {
    ratings: [...ratings, ...sharedRatings],
    // A heat pump evaporates far below the range of a high-temperature compressor.
    siblingApplication: sharedRatings.length > 0 && !isHeatPump ? siblingApplication : undefined,
  };
}
