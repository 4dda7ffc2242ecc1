import { clamp } from 'es-toolkit';
import type { CompressorApplication } from '../../../schemas';
import type { DecodedModel } from '../../decodedModel';
import { type CapacityMap, getUsualCondensingTempF } from './capacityMap';
import {
  type CatalogRating,
  CLASS_RATING_TEMPS_F,
  COMPRESSOR_APPLICATIONS,
  evaluateMap,
  FREEZER_RATING_TEMPS_F,
  listApplicationsRatedAt,
  type Rating,
  UNKNOWN_CAPACITY,
} from './ratings';

function inferApplications(rating: CatalogRating, decoded: DecodedModel | null): CompressorApplication[] {
  if (rating.application) return [rating.application];
  const evaporatingTempF = rating.evaporatingTempF ?? decoded?.ratingPoint?.evaporatingTempF;
  if (evaporatingTempF === undefined) return decoded?.applications ?? [];
  const applications = listApplicationsRatedAt(evaporatingTempF);
  const familyApplications = applications.filter((name) => decoded?.applications.includes(name));
  return familyApplications.length > 0 ? familyApplications : applications;
}

/** Rates `map` at the point in its range that is nearest to the rating point of each class that it covers. */
function completeMapRating(row: CatalogRating, map: CapacityMap): Rating[] {
  return (row.application ? [row.application] : COMPRESSOR_APPLICATIONS).flatMap((application) => {
    const classTempF = CLASS_RATING_TEMPS_F[application] ?? FREEZER_RATING_TEMPS_F[1];
    const isStatedAt45 = row.application !== null && classTempF === 45;
    const evaporatingTempF = isStatedAt45
      ? classTempF
      : clamp(classTempF, map.minEvaporatingTempF, map.maxEvaporatingTempF);
    if (!row.application && !listApplicationsRatedAt(evaporatingTempF).includes(application)) return [];
    const usualTempF = getUsualCondensingTempF(evaporatingTempF);
    const condensingTempF =
      evaporatingTempF === 45
        ? usualTempF
        : clamp(usualTempF, map.minCondensingTempF, map.maxCondensingTempF);
    const capacityBtuh = evaluateMap({ map, application }, { evaporatingTempF, condensingTempF });
    return { ...row, application, capacityBtuh, evaporatingTempF, condensingTempF, origin: 'rating_point' };
  });
}

/** Fills a missing application, and a missing condition from the family's rating point, else the class's. */
function completeRating(row: CatalogRating, decoded: DecodedModel | null): Rating[] {
  if (row.map) return completeMapRating(row, row.map);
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

/** Completes a part's `rows`. When none has a capacity or a map, the one that its model number encodes stands in. */
export function completeRatings(rows: readonly CatalogRating[], decoded: DecodedModel | null): Rating[] {
  const hasCapacity = rows.some(({ capacityBtuh, map }) => capacityBtuh !== null || map);
  const nominalRating = hasCapacity ? null : decoded?.nominalRating;
  return rows
    .flatMap((row) => completeRating(row, decoded))
    .map((rating) =>
      rating.refrigerant === nominalRating?.refrigerant && rating.application === nominalRating.application
        ? { ...nominalRating, origin: 'nominal' }
        : rating,
    );
}

/** Returns a rating for each refrigerant and application of `decoded`. Only the nominal one has a capacity. */
export function listDecodedRatings({ refrigerants, applications, nominalRating }: DecodedModel): Rating[] {
  return refrigerants.flatMap((refrigerant) =>
    (applications.length > 0 ? applications : COMPRESSOR_APPLICATIONS).map((application): Rating => {
      const isNominal =
        nominalRating?.refrigerant === refrigerant && nominalRating.application === application;
      return {
        ...(isNominal ? nominalRating : UNKNOWN_CAPACITY),
        refrigerant,
        application,
        origin: 'nominal',
      };
    }),
  );
}

/** Returns the rating for a capacity that the user entered. */
export function createEnteredRating(
  entry: Pick<Rating, 'refrigerant' | 'application' | 'capacityBtuh'>,
  enteredTempF: number | undefined,
): Rating {
  const evaporatingTempF = enteredTempF ?? CLASS_RATING_TEMPS_F[entry.application];
  const assumedOrigin = evaporatingTempF === null ? 'guessed' : 'rating_point';
  return {
    ...entry,
    evaporatingTempF: evaporatingTempF ?? FREEZER_RATING_TEMPS_F[0],
    condensingTempF: null,
    isEntered: true,
    origin: enteredTempF === undefined ? assumedOrigin : 'published',
  };
}
