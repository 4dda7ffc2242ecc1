import type { CompressorApplication } from '../../../schemas';
import type { DecodedModel } from '../../decodedModel';

/** One row of the catalog's ratings. */
export interface CatalogRating {
  refrigerant: string;
  application: CompressorApplication | null;
  capacityBtuh: number | null;
  evaporatingTempF: number | null;
  condensingTempF: number | null;
}

export interface Rating extends CatalogRating {
  application: CompressorApplication;
  /**
   * `published`: the catalog states the condition. `rating_point`: the condition is the family's or the class's.
   * `nominal`: the model number encodes the capacity. `guessed`: nothing states the condition.
   */
  origin: 'published' | 'rating_point' | 'nominal' | 'guessed';
  /** True when the catalog itself gives `condensingTempF`. */
  isCondensingStated?: true;
}

export const COMPRESSOR_APPLICATIONS: readonly CompressorApplication[] = ['ac', 'high', 'medium', 'low'];

/** Makers rate low-temperature models at either of these, so that class has no rating point. */
export const FREEZER_RATING_TEMPS_F = [-10, -25] as const;
const CLASS_RATING_TEMPS_F = { ac: 45, high: 45, medium: 20, low: null };

function listApplicationsRatedAt(evaporatingTempF: number): CompressorApplication[] {
  if (evaporatingTempF >= 32) return ['ac', 'high'];
  return evaporatingTempF >= 0 ? ['medium'] : ['low'];
}

function inferApplications(rating: CatalogRating, decoded: DecodedModel | null): CompressorApplication[] {
  if (rating.application) return [rating.application];
  const evaporatingTempF = rating.evaporatingTempF ?? decoded?.ratingPoint?.evaporatingTempF;
  if (evaporatingTempF === undefined) return decoded?.applications ?? [];
  const applications = listApplicationsRatedAt(evaporatingTempF);
  const familyApplications = applications.filter((name) => decoded?.applications.includes(name));
  return familyApplications.length > 0 ? familyApplications : applications;
}

/** Fills a missing application, and a missing condition from the family's rating point, else the class's. */
function completeRating(row: CatalogRating, decoded: DecodedModel | null): Rating[] {
  const rating = row.condensingTempF === null ? row : { ...row, isCondensingStated: true as const };
  const applications = inferApplications(rating, decoded);
  const origin = applications.length > 0 ? 'rating_point' : 'guessed';
  const familyPoint = decoded?.ratingPoint;
  return (applications.length > 0 ? applications : COMPRESSOR_APPLICATIONS).map((application) => {
    if (rating.evaporatingTempF !== null) return { ...rating, application, origin: 'published' };
    const point =
      familyPoint && listApplicationsRatedAt(familyPoint.evaporatingTempF).includes(application)
        ? familyPoint
        : { evaporatingTempF: CLASS_RATING_TEMPS_F[application], condensingTempF: null };
    const condensingTempF = rating.condensingTempF ?? point.condensingTempF;
    return { ...rating, application, evaporatingTempF: point.evaporatingTempF, condensingTempF, origin };
  });
}

/** Completes a part's `rows`. When none has a capacity, the one that its model number encodes stands in. */
export function completeRatings(rows: readonly CatalogRating[], decoded: DecodedModel | null): Rating[] {
  const nominal = rows.every((row) => row.capacityBtuh === null) ? decoded?.nominalRating : null;
  return rows
    .flatMap((row) => completeRating(row, decoded))
    .map((rating) =>
      rating.refrigerant === nominal?.refrigerant && rating.application === nominal.application
        ? { ...nominal, origin: 'nominal' }
        : rating,
    );
}

/** Returns a rating for each refrigerant and application of `decoded`. Only the nominal one has a capacity. */
export function listDecodedRatings({ refrigerants, applications, nominalRating }: DecodedModel): Rating[] {
  const blankRating = { capacityBtuh: null, evaporatingTempF: null, condensingTempF: null };
  return refrigerants.flatMap((refrigerant) =>
    (applications.length > 0 ? applications : COMPRESSOR_APPLICATIONS).map((application): Rating => {
      const isNominal =
        nominalRating?.refrigerant === refrigerant && nominalRating.application === application;
      return { ...(isNominal ? nominalRating : blankRating), refrigerant, application, origin: 'nominal' };
    }),
  );
}

/** Returns the rating for a capacity that the user entered. */
export function createEnteredRating(
  entry: Pick<Rating, 'refrigerant' | 'application' | 'capacityBtuh'>,
  enteredTempF: number | undefined,
): Rating {
  const evaporatingTempF = enteredTempF ?? CLASS_RATING_TEMPS_F[entry.application];
  return {
    ...entry,
    evaporatingTempF: evaporatingTempF ?? FREEZER_RATING_TEMPS_F[0],
    condensingTempF: null,
    origin: evaporatingTempF === null ? 'guessed' : 'rating_point',
  };
}

/** Orders ratings by their distance from the usual rating condition of their class. */
export function measureConditionOffset({ application, evaporatingTempF, condensingTempF }: Rating): number {
  const usualEvaporatingTempF = CLASS_RATING_TEMPS_F[application] ?? FREEZER_RATING_TEMPS_F[0];
  const usualCondensingTempF = usualEvaporatingTempF > 32 ? 130 : 120;
  return (
    Math.abs((evaporatingTempF ?? 999) - usualEvaporatingTempF) * 100 +
    Math.abs((condensingTempF ?? usualCondensingTempF) - usualCondensingTempF)
  );
}

/** True when `ratings` give a capacity at a known condition for `application`, on any refrigerant. */
export function hasComparableCapacity(
  ratings: readonly Rating[],
  application: CompressorApplication | null,
): boolean {
  return ratings.some(
    (rating) =>
      rating.application === application && rating.capacityBtuh !== null && rating.evaporatingTempF !== null,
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
