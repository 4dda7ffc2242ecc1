import { range, uniq, uniqBy } from 'es-toolkit';
import type { CompressorApplication } from '../../../schemas';
import { CAPACITY_LIMIT_PERCENT } from '../fit/capacity';
import { calculateMapCapacity } from '../attributes/capacityMap';
import { type CapacitySpan, isPointSpan, listCapacitySpans } from '../fit/capacitySpans';
import type { CompressorProfile, MotorSupply } from '../attributes/profile';
import type { Rating } from '../attributes/ratings';
import { classifyVoltage } from '../attributes/voltage';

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

const MAP_STEP_F = 10;

type Bounds = Omit<CapacityBox, 'dutyKey'> & { refrigerant: string };

function getSpanBounds(span: CapacitySpan): Bounds {
  const { low, high } = span;
  const marginF = isPointSpan(span) ? 0 : OPEN_INTERVAL_MARGIN_F;
  return {
    refrigerant: low.refrigerant,
    application: isPointSpan(span) ? low.application : null,
    minTempF: low.evaporatingTempF + marginF,
    maxTempF: high.evaporatingTempF - marginF,
    minBtuh: Math.min(low.capacityBtuh, high.capacityBtuh),
    maxBtuh: Math.max(low.capacityBtuh, high.capacityBtuh),
  };
}

/** Covers a map in steps of evaporating temperature, each bounded by samples over its condensing range. */
function listMapBounds({ map, refrigerant, application }: Rating): Bounds[] {
  if (!map) return [];
  const condensingTempsF = [
    ...range(map.minCondensingTempF, map.maxCondensingTempF, MAP_STEP_F),
    map.maxCondensingTempF,
  ];
  return range(map.minEvaporatingTempF, map.maxEvaporatingTempF, MAP_STEP_F).map((minTempF) => {
    const maxTempF = Math.min(minTempF + MAP_STEP_F, map.maxEvaporatingTempF);
    const capacities = [minTempF, maxTempF].flatMap((evaporatingTempF) =>
      condensingTempsF.map((condensingTempF) =>
        calculateMapCapacity(map, { evaporatingTempF, condensingTempF }),
      ),
    );
    return {
      refrigerant,
      application,
      minTempF,
      maxTempF,
      minBtuh: Math.min(...capacities),
      maxBtuh: Math.max(...capacities),
    };
  });
}

export function getSupplyKey({ voltage, phase }: Pick<MotorSupply, 'voltage' | 'phase'>): string {
  return `${phase}/${classifyVoltage(voltage)}`;
}

export function getDutyKey(refrigerant: string, supply: Pick<MotorSupply, 'voltage' | 'phase'>): string {
  return `${refrigerant}/${getSupplyKey(supply)}`;
}

export function listCapacityBoxes(
  ratings: readonly Rating[],
  supplies: readonly Pick<MotorSupply, 'voltage' | 'phase'>[],
): CapacityBox[] {
  return [...listCapacitySpans(ratings).map(getSpanBounds), ...ratings.flatMap(listMapBounds)].flatMap(
    ({ refrigerant, ...bounds }) =>
      uniq(supplies.map((supply) => getDutyKey(refrigerant, supply))).map((dutyKey) => ({
        dutyKey,
        ...bounds,
      })),
  );
}

/** Returns the boxes that the index holds for a product. The capacity in a plain part's model number gets none. */
export function listEntryBoxes({ hasCatalogRatings, ratings, supplies }: CompressorProfile): CapacityBox[] {
  return hasCatalogRatings ? listCapacityBoxes(ratings, supplies) : [];
}

/** Widens the original's boxes by the capacity limit, and drops duplicates. */
export function widenCapacityBoxes(boxes: readonly CapacityBox[]): CapacityBox[] {
  return uniqBy(boxes, (box) => Object.values(box).join()).map((box) => ({
    ...box,
    minBtuh: Math.floor(box.minBtuh * (1 - CAPACITY_LIMIT_PERCENT / 100)),
    maxBtuh: Math.ceil(box.maxBtuh * (1 + CAPACITY_LIMIT_PERCENT / 100)),
  }));
}

/** Models that look alike on a shelf share their body, or brand, first character and size digits: ZP31K5E, ZR31K5E. */
export function getLookalikeKey({ brand, frameKey, bodyKey }: CompressorProfile): string {
  if (bodyKey) return bodyKey;
  const [sizeDigits = frameKey] = (frameKey.match(/\d+/g) ?? []).sort(
    (left, right) => right.length - left.length,
  );
  return `${brand.toUpperCase()}/${frameKey.slice(0, 1)}/${sizeDigits}`;
}
