import { sum } from 'es-toolkit';

export interface Condition {
  evaporatingTempF: number;
  condensingTempF: number;
}

/** An AHRI 540 polynomial of the capacity in Btu/h, and the conditions for which it holds. */
export interface CapacityMap {
  /** C1 to C10. */
  coefficients: number[];
  minEvaporatingTempF: number;
  maxEvaporatingTempF: number;
  minCondensingTempF: number;
  maxCondensingTempF: number;
}

/** Returns the condensing temperature that makers pair with `evaporatingTempF`: 45/130, 20/120 and -25/105 °F. */
export function getUsualCondensingTempF(evaporatingTempF: number): number {
  if (evaporatingTempF >= 40) return 130;
  return evaporatingTempF <= -20 ? 105 : 120;
}

export function isInMapRange(map: CapacityMap, { evaporatingTempF, condensingTempF }: Condition): boolean {
  return (
    evaporatingTempF >= map.minEvaporatingTempF &&
    evaporatingTempF <= map.maxEvaporatingTempF &&
    condensingTempF >= map.minCondensingTempF &&
    condensingTempF <= map.maxCondensingTempF
  );
}

export function calculateMapCapacity({ coefficients }: CapacityMap, condition: Condition): number {
  // S and D are the standard's names for the suction and discharge dew points.
  const { evaporatingTempF: s, condensingTempF: d } = condition;
  const terms = [1, s, d, s * s, s * d, d * d, s ** 3, d * s * s, s * d * d, d ** 3];
  return Math.round(sum(terms.map((term, index) => term * (coefficients[index] ?? 0))));
}
