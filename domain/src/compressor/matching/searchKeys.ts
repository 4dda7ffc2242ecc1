import { uniq, uniqBy } from 'es-toolkit';
import type { CompressorApplication } from '../../schemas';
import { CAPACITY_LIMIT_PERCENT } from './fit/capacity';
import { isPointSpan, listCapacitySpans } from './fit/capacitySpans';
import type { CompressorProfile, MotorSupply } from './attributes/profile';
import type { Rating } from './attributes/ratings';
import { classifyVoltage } from './attributes/voltage';

/**
 * The bounding box of a capacity span on one supply. A candidate's capacity can be within the limit only where one
 * of its boxes overlaps a search box of the original, so a database index over them prefilters without loss.
 */
export interface CapacityBox {
  /** Refrigerant, phase and voltage class. */
  dutyKey: string;
  /** Null for the interval between two ratings. */
  application: CompressorApplication | null;
  minTempF: number;
  maxTempF: number;
  minBtuh: number;
  maxBtuh: number;
}

/** Turns an open temperature interval into a closed one. */
const OPEN_INTERVAL_MARGIN_F = 0.001;

export function listCapacityBoxes(
  ratings: readonly Rating[],
  supplies: readonly Pick<MotorSupply, 'voltage' | 'phase'>[],
): CapacityBox[] {
  const supplyKeys = uniq(supplies.map(({ voltage, phase }) => `${phase}/${classifyVoltage(voltage)}`));
  return listCapacitySpans(ratings).flatMap((span) => {
    const { low, high } = span;
    const marginF = isPointSpan(span) ? 0 : OPEN_INTERVAL_MARGIN_F;
    return supplyKeys.map((supplyKey) => ({
      dutyKey: `${low.refrigerant}/${supplyKey}`,
      application: isPointSpan(span) ? low.application : null,
      minTempF: low.evaporatingTempF + marginF,
      maxTempF: high.evaporatingTempF - marginF,
      minBtuh: Math.min(low.capacityBtuh, high.capacityBtuh),
      maxBtuh: Math.max(low.capacityBtuh, high.capacityBtuh),
    }));
  });
}

/** Widens the original's boxes by the capacity limit, and drops duplicates. */
export function widenCapacityBoxes(boxes: readonly CapacityBox[]): CapacityBox[] {
  return uniqBy(boxes, (box) => Object.values(box).join()).map((box) => ({
    ...box,
    minBtuh: Math.floor(box.minBtuh * (1 - CAPACITY_LIMIT_PERCENT / 100)),
    maxBtuh: Math.ceil(box.maxBtuh * (1 + CAPACITY_LIMIT_PERCENT / 100)),
  }));
}

/** Models that look alike on a shelf share brand, first character and size digits: ZP31K5E, ZR31K5E, ZPS31K5E. */
export function getLookalikeKey({ brand, frameKey }: CompressorProfile): string {
  const [sizeDigits = frameKey] = (frameKey.match(/\d+/g) ?? []).sort(
    (left, right) => right.length - left.length,
  );
  return `${brand.toUpperCase()}/${frameKey.slice(0, 1)}/${sizeDigits}`;
}
