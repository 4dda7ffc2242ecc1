import { minBy } from 'es-toolkit';
import type { Rating } from '../attributes/ratings';

export type RatedPoint = Rating & { capacityBtuh: number; evaporatingTempF: number };

/** One rating (`low` and `high` are the same object), or the open interval between two adjacent ratings. */
export interface CapacitySpan {
  low: RatedPoint;
  high: RatedPoint;
}

export function isPointSpan(span: CapacitySpan): boolean {
  return span.low === span.high;
}

/** True when the condensing temperatures differ, unless both are only assumed from rating points. */
function hasCondensingConflict(left: Rating, right: Rating): boolean {
  return (
    left.condensingTempF !== null &&
    right.condensingTempF !== null &&
    left.condensingTempF !== right.condensingTempF &&
    (left.isCondensingStated || right.isCondensingStated) === true
  );
}

function isRatedPoint(rating: Rating): rating is RatedPoint {
  return rating.capacityBtuh !== null && rating.evaporatingTempF !== null;
}

/** Lists where the capacity of `ratings` is known. A rating whose condition is assumed bounds no interval. */
export function listCapacitySpans(ratings: readonly Rating[]): CapacitySpan[] {
  const points = ratings.filter(isRatedPoint);
  const spans = points.map((point) => ({ low: point, high: point }));
  const curvePoints = points.filter(({ origin }) => origin === 'published' || origin === 'estimated');
  for (const low of curvePoints) {
    const warmerPoints = curvePoints.filter(
      (point) =>
        point.refrigerant === low.refrigerant &&
        point.evaporatingTempF > low.evaporatingTempF &&
        !hasCondensingConflict(point, low),
    );
    const high = minBy(warmerPoints, (point) => point.evaporatingTempF);
    if (high) spans.push({ low, high });
  }
  return spans;
}

export function containsCondition(span: CapacitySpan, point: RatedPoint): boolean {
  const { low, high } = span;
  const containsTemp = isPointSpan(span)
    ? low.evaporatingTempF === point.evaporatingTempF
    : low.evaporatingTempF < point.evaporatingTempF && point.evaporatingTempF < high.evaporatingTempF;
  return containsTemp && !hasCondensingConflict(low, point) && !hasCondensingConflict(high, point);
}

/**
 * Estimates the capacity at `evaporatingTempF` inside `span`. Capacity rises faster than linearly and slower than
 * exponentially with that temperature, so the true value lies between `geometric` and `linear`.
 */
export function interpolateCapacity(
  span: CapacitySpan,
  evaporatingTempF: number,
): { linear: number; geometric: number } {
  const { low, high } = span;
  const fraction = isPointSpan(span)
    ? 0
    : (evaporatingTempF - low.evaporatingTempF) / (high.evaporatingTempF - low.evaporatingTempF);
  return {
    linear: low.capacityBtuh + fraction * (high.capacityBtuh - low.capacityBtuh),
    geometric: low.capacityBtuh * (high.capacityBtuh / low.capacityBtuh) ** fraction,
  };
}
