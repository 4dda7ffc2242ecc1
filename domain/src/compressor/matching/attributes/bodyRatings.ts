import { BODY_LINES } from '../../nomenclature/copeland/bodies';
import { getUsualCondensingTempF } from './capacityMap';
import { listApplicationsRatedAt, type Rating } from './ratings';
import { addRetrofitRefrigerants } from './refrigerantGroups';

/**
 * Estimates the ratings of a semi-hermetic on `refrigerant` from its displacement. A retrofit without factors of its
 * own, such as R-448A, takes those of the refrigerant that it replaces. An unknown `bodyKey` gives no ratings.
 */
export function estimateBodyRatings(bodyKey: string, refrigerant: string): Rating[] {
  return BODY_LINES.flatMap(({ referenceCapacitiesBtuh, factorsByRefrigerant }) => {
    const referenceBtuh = referenceCapacitiesBtuh[bodyKey];
    if (!referenceBtuh) return [];
    const [, replacedFactors = {}] =
      Object.entries(factorsByRefrigerant).find(([name]) =>
        addRetrofitRefrigerants([name]).includes(refrigerant),
      ) ?? [];
    return Object.entries(factorsByRefrigerant[refrigerant] ?? replacedFactors).flatMap(
      ([tempText, factor]) => {
        const evaporatingTempF = Number(tempText);
        return listApplicationsRatedAt(evaporatingTempF).map((application): Rating => ({
          refrigerant,
          application,
          capacityBtuh: Number((referenceBtuh * factor).toPrecision(3)),
          evaporatingTempF,
          condensingTempF: getUsualCondensingTempF(evaporatingTempF),
          origin: 'estimated',
        }));
      },
    );
  });
}
