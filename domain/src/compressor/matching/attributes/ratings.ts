import type { CompressorApplication } from '../../../schemas';
import {
  calculateMapCapacity,
  type CapacityMap,
  type Condition,
  getUsualCondensingTempF,
  isInMapRange,
} from './capacityMap';
import { addRetrofitRefrigerants } from './refrigerantGroups';

/** One row of the catalog's ratings. */
export interface CatalogRating {
  refrigerant: string;
  application: CompressorApplication | null;
  capacityBtuh: number | null;
  evaporatingTempF: number | null;
  condensingTempF: number | null;
  /** Stands in for the three values above. A `Rating` holds them for the rating point of its class. */
  map?: CapacityMap;
}

export interface Rating extends CatalogRating {
  application: CompressorApplication;
  /**
   * `published`: the catalog or the user states the condition. `rating_point`: the condition is the family's or the class's.
   * `nominal`: the model number encodes the capacity. `estimated`: it follows from a semi-hermetic's displacement.
   * `guessed`: nothing states the condition.
   */
  origin: 'published' | 'rating_point' | 'nominal' | 'estimated' | 'guessed';
  /** True when the catalog itself gives `condensingTempF`. */
  isCondensingStated?: true;
  /** The user's answers describe the system, and say nothing about what the model is built for. */
  isEntered?: true;
  /** The refrigerant that the capacity was measured on, when it is carried over to a retrofit. */
  earlierRefrigerant?: string;
}

export const UNKNOWN_CAPACITY = { capacityBtuh: null, evaporatingTempF: null, condensingTempF: null };

export const COMPRESSOR_APPLICATIONS: readonly CompressorApplication[] = ['ac', 'high', 'medium', 'low'];

/** Makers rate low-temperature models at either of these, so that class has no rating point. */
export const FREEZER_RATING_TEMPS_F = [-10, -25] as const;
export const CLASS_RATING_TEMPS_F = { ac: 45, high: 45, medium: 20, low: null };

/** The two classes that share the rating point 45/130 °F. */
export const SIBLING_APPLICATIONS: Partial<Record<CompressorApplication, CompressorApplication>> = {
  ac: 'high',
  high: 'ac',
};

/** Returns the capacity by the map of `rating`, or null outside its range. An A/C or high map also holds at 45/130 °F. */
export function evaluateMap(
  { map, application }: Pick<Rating, 'map' | 'application'>,
  condition: Condition,
): number | null {
  const isClassPoint =
    application in SIBLING_APPLICATIONS &&
    condition.evaporatingTempF === 45 &&
    condition.condensingTempF === 130;
  const capacityBtuh =
    map && (isClassPoint || isInMapRange(map, condition)) ? calculateMapCapacity(map, condition) : 0;
  return capacityBtuh > 0 ? capacityBtuh : null;
}

export function listApplicationsRatedAt(evaporatingTempF: number): CompressorApplication[] {
  if (evaporatingTempF >= 32) return ['ac', 'high'];
  return evaporatingTempF >= 0 ? ['medium'] : ['low'];
}

/**
 * Returns a sort key: the distance of a rating from the usual condition of its class. The evaporating temperature
 * decides, the condensing temperature breaks a tie, and a rating without a condition comes last.
 */
export function measureConditionOffset({ application, evaporatingTempF, condensingTempF }: Rating): number {
  const usualEvaporatingTempF = CLASS_RATING_TEMPS_F[application] ?? FREEZER_RATING_TEMPS_F[0];
  const usualCondensingTempF = getUsualCondensingTempF(usualEvaporatingTempF);
  return (
    Math.abs((evaporatingTempF ?? 999) - usualEvaporatingTempF) * 100 +
    Math.abs((condensingTempF ?? usualCondensingTempF) - usualCondensingTempF)
  );
}

function isComparable(rating: Rating, application: CompressorApplication | null): boolean {
  return (
    rating.application === application && rating.capacityBtuh !== null && rating.evaporatingTempF !== null
  );
}

/**
 * A retrofit leaves the load as it was, so the replacement must deliver on `refrigerant` what the original did on
 * the one before. Returns those of `ratings` under the name `refrigerant`; none if the original is rated on it.
 */
export function listRetrofitRatings(
  ratings: readonly Rating[],
  refrigerant: string,
  application: CompressorApplication | null,
): Rating[] {
  const isRated = ratings.some(
    (rating) =>
      rating.refrigerant === refrigerant &&
      rating.application === application &&
      (rating.origin !== 'nominal' || rating.capacityBtuh !== null),
  );
  if (isRated) return [];
  const earlierRefrigerant = ratings.find(
    (rating) =>
      isComparable(rating, application) &&
      addRetrofitRefrigerants([rating.refrigerant]).includes(refrigerant),
  )?.refrigerant;
  return ratings
    .filter((rating) => rating.refrigerant === earlierRefrigerant)
    .map((rating) => ({ ...rating, refrigerant, earlierRefrigerant }));
}

/** True when `ratings` give a capacity at a known condition for this duty, or for it before a retrofit. */
export function hasComparableCapacity(
  ratings: readonly Rating[],
  { refrigerant, application }: { refrigerant: string | null; application: CompressorApplication | null },
): boolean {
  return (
    ratings.some((rating) => rating.refrigerant === refrigerant && isComparable(rating, application)) ||
    (refrigerant !== null && listRetrofitRatings(ratings, refrigerant, application).length > 0)
  );
}

/** Returns the rating with a capacity that best stands for the compressor in this duty. */
export function findMainRating(
  ratings: readonly Rating[],
  refrigerant: string | null,
  application: CompressorApplication | null,
): Rating | undefined {
  return ratings
    .filter((rating) => rating.capacityBtuh !== null && rating.refrigerant === refrigerant)
    .filter((rating) => application === null || rating.application === application)
    .sort((left, right) => measureConditionOffset(left) - measureConditionOffset(right))[0];
}
