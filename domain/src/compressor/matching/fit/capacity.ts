import { maxBy, minBy, round, uniq, uniqBy } from 'es-toolkit';
import type { CompressorApplication } from '../../../schemas';
import {
  type CapacitySpan,
  containsCondition,
  interpolateCapacity,
  isPointSpan,
  listCapacitySpans,
  type RatedPoint,
} from './capacitySpans';
import { getUsualCondensingTempF } from '../attributes/capacityMap';
import { evaluateMap, listRetrofitRatings, measureConditionOffset, type Rating } from '../attributes/ratings';

export const CAPACITY_LIMIT_PERCENT = 10;
export const CLOSE_CAPACITY_PERCENT = 5;

export interface CapacityComparison {
  /** The rating at whose refrigerant and condition both capacities hold. */
  condition: RatedPoint;
  /** The distance of both ratings from the usual condition of the application. */
  conditionOffset: number;
  originalBtuh: number;
  replacementBtuh: number;
  differencePercent: number;
  /** The difference at the less favorable end of an interpolation; without one, the unrounded difference. */
  worstDifferencePercent: number;
  method:
    | 'same_condition'
    | 'interpolated'
    | 'other_refrigerant'
    | 'retrofit'
    | 'unknown_condition'
    | 'nominal_replacement'
    | 'estimated_original';
  isOriginalNominal: boolean;
  /** With the method `retrofit`, the refrigerant that `originalBtuh` holds on. */
  earlierRefrigerant?: string;
}

function classifyMethod(original: CapacitySpan, replacement: CapacitySpan): CapacityComparison['method'] {
  if (original.low.origin === 'estimated') return 'estimated_original';
  if (original.low.origin === 'guessed' || replacement.low.origin === 'guessed') return 'unknown_condition';
  if (replacement.low.origin === 'nominal') return 'nominal_replacement';
  return isPointSpan(original) && isPointSpan(replacement) ? 'same_condition' : 'interpolated';
}

function compareSpans(original: CapacitySpan, replacement: CapacitySpan): CapacityComparison[] {
  const [pointSpan, otherSpan] = isPointSpan(original) ? [original, replacement] : [replacement, original];
  const condition = pointSpan.low;
  if (!isPointSpan(pointSpan) || !containsCondition(otherSpan, condition)) return [];
  const originalBtuh = interpolateCapacity(original, condition.evaporatingTempF);
  const replacementBtuh = interpolateCapacity(replacement, condition.evaporatingTempF);
  const linearPercent = (replacementBtuh.linear / originalBtuh.linear - 1) * 100;
  const geometricPercent = (replacementBtuh.geometric / originalBtuh.geometric - 1) * 100;
  return [
    {
      condition,
      conditionOffset:
        measureConditionOffset(condition) +
        measureConditionOffset(isPointSpan(otherSpan) ? otherSpan.low : condition),
      originalBtuh: Math.round(originalBtuh.linear),
      replacementBtuh: Math.round(replacementBtuh.linear),
      differencePercent: round(linearPercent, 1) || 0,
      worstDifferencePercent: round(maxBy([linearPercent, geometricPercent], Math.abs), 6),
      method: classifyMethod(original, replacement),
      isOriginalNominal: original.low.origin === 'nominal',
    },
  ];
}

/** Rates the map of `original` at the condition of the point `replacement`. */
function compareWithMap({ low: original }: CapacitySpan, replacement: CapacitySpan): CapacityComparison[] {
  const { evaporatingTempF, isCondensingStated } = replacement.low;
  const condensingTempF =
    (isCondensingStated && replacement.low.condensingTempF) || getUsualCondensingTempF(evaporatingTempF);
  const capacityBtuh = evaluateMap(original, { evaporatingTempF, condensingTempF });
  if (capacityBtuh === null) return [];
  const point = { ...original, capacityBtuh, evaporatingTempF, condensingTempF };
  return compareSpans({ low: point, high: point }, replacement);
}

function listDutySpans(
  ratings: readonly Rating[],
  refrigerant: string,
  application: CompressorApplication,
): CapacitySpan[] {
  return listCapacitySpans(ratings.filter((rating) => rating.refrigerant === refrigerant)).filter(
    (span) => !isPointSpan(span) || span.low.application === application,
  );
}

export function exceedsCapacityLimit({ worstDifferencePercent }: CapacityComparison): boolean {
  return Math.abs(worstDifferencePercent) > CAPACITY_LIMIT_PERCENT;
}

/**
 * Returns the comparison that decides the match. A difference over `CAPACITY_LIMIT_PERCENT` decides when it is at a
 * temperature that both are rated at, or nearest to the application's rating point (+20 °F for a cooler). Otherwise the
 * shared temperature nearest to that point decides, and without one, the nearest interpolation.
 */
function compareCurves(
  original: CapacitySpan[],
  replacement: CapacitySpan[],
): CapacityComparison | undefined {
  const comparisons = original
    .flatMap((originalSpan) =>
      replacement.flatMap((span) =>
        originalSpan.low.map && isPointSpan(span)
          ? compareWithMap(originalSpan, span)
          : compareSpans(originalSpan, span),
      ),
    )
    .sort((left, right) => left.conditionOffset - right.conditionOffset);
  const sharedPoints = uniqBy(
    comparisons.filter((comparison) => comparison.method !== 'interpolated'),
    (comparison) => comparison.condition.evaporatingTempF,
  );
  const [nearest] = comparisons;
  if (nearest && Math.abs(nearest.differencePercent) > CAPACITY_LIMIT_PERCENT) return nearest;
  return sharedPoints.find(exceedsCapacityLimit) ?? sharedPoints[0] ?? nearest;
}

/**
 * Returns the original's ratings that may size a replacement on another refrigerant than the system's. That is already
 * an estimate, so it takes only the best evidence for `application`: rating rows, else maps, else the model number.
 */
function listTransferableRatings(ratings: readonly Rating[], application: CompressorApplication): Rating[] {
  const statedRatings = ratings.filter(
    (rating) => rating.application === application && rating.origin !== 'nominal',
  );
  const hasRatingRow = statedRatings.some(
    ({ capacityBtuh, map, isEntered, origin }) =>
      capacityBtuh && !map && !isEntered && origin !== 'estimated',
  );
  return ratings.filter(({ map, origin }) =>
    origin === 'nominal' ? statedRatings.length === 0 : !(map && hasRatingRow),
  );
}

/**
 * Compares two compressors on the same refrigerant at the same condition, never extrapolating. When either has no
 * capacity for `refrigerant`, compares on another that both share, else with the original before its retrofit.
 * Returns null when nothing is comparable.
 */
export function compareCapacity(
  original: readonly Rating[],
  replacement: readonly Rating[],
  refrigerant: string,
  application: CompressorApplication,
): CapacityComparison | null {
  const originalSpans = listDutySpans(original, refrigerant, application);
  const replacementSpans = listDutySpans(replacement, refrigerant, application);
  const comparison = compareCurves(originalSpans, replacementSpans);
  if (comparison) return comparison;
  if (originalSpans.some(isPointSpan) && replacementSpans.some(isPointSpan)) return null;

  const transferableRatings = listTransferableRatings(original, application);
  const substitutes = uniq(transferableRatings.map((rating) => rating.refrigerant)).flatMap(
    (name) =>
      compareCurves(
        listDutySpans(transferableRatings, name, application),
        listDutySpans(replacement, name, application),
      ) ?? [],
  );
  const substitute = minBy(substitutes, ({ method }) => Number(method !== 'same_condition'));
  if (substitute) return { ...substitute, method: 'other_refrigerant' };
  const retrofitRatings = listRetrofitRatings(original, refrigerant, application);
  const retrofit = compareCurves(listDutySpans(retrofitRatings, refrigerant, application), replacementSpans);
  const earlierRefrigerant = retrofitRatings[0]?.earlierRefrigerant;
  return retrofit ? { ...retrofit, method: 'retrofit', earlierRefrigerant } : null;
}
