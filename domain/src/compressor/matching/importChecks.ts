import { decodeExactModel } from '../parser';
import { agreesWithSupply, preferFrequency } from './attributes/duty';
import { formatVoltages } from './labels';
import type { CatalogCompressor } from './attributes/profile';
import { calculateMapCapacity } from './attributes/capacityMap';
import { completeRatings } from './attributes/buildRatings';
import type { CatalogRating } from './attributes/ratings';
import { parseVoltages } from './attributes/voltage';

type ElectricalColumns = Partial<Pick<CatalogCompressor, 'voltage' | 'phase' | 'frequenciesHz'>>;

/** Returns why the `voltage` or `phase` of `row` contradicts a confirmed fact of its `model`, or null. */
export function findModelContradiction(row: ElectricalColumns & { model: string }): string | null {
  const decoded = decodeExactModel(row.model);
  const decodedPhase = decoded?.supplies[0]?.phase;
  if (!decoded || !decodedPhase) return null;
  if (row.phase && row.phase !== decodedPhase && !decoded.unconfirmedFacts.includes('phase')) {
    return `phase ${row.phase} contradicts model ${row.model}, whose code means phase ${decodedPhase}`;
  }
  if (!row.voltage || decoded.unconfirmedFacts.includes('voltage')) return null;
  const supplies = (row.frequenciesHz?.length ? row.frequenciesHz : [null]).flatMap((frequencyHz) =>
    preferFrequency(decoded.supplies, frequencyHz),
  );
  const isConsistent = parseVoltages(row.voltage).every((voltage) =>
    supplies.some((supply) => agreesWithSupply(supply, { voltage })),
  );
  return isConsistent
    ? null
    : `voltage ${row.voltage} contradicts model ${row.model}, whose code means ${formatVoltages(supplies)}`;
}

/** The minimum refuses a map in tons, kW or amps. */
const MAP_CAPACITY_LIMITS_BTUH = { min: 100, max: 10_000_000 };

/** Returns why the map of `row` cannot be a capacity in Btu/h, or null. */
export function findMapProblem(row: Required<CatalogRating>): string | null {
  const { map } = row;
  if (map.minEvaporatingTempF >= map.maxEvaporatingTempF || map.minCondensingTempF >= map.maxCondensingTempF)
    return 'starts a map with an empty range: each min column must be below its max column';
  const condensingTempF = (map.minCondensingTempF + map.maxCondensingTempF) / 2;
  const calculateCapacity = (evaporatingTempF: number): number =>
    calculateMapCapacity(map, { evaporatingTempF, condensingTempF });
  const { min, max } = MAP_CAPACITY_LIMITS_BTUH;
  const isPlausible =
    calculateCapacity(map.maxEvaporatingTempF) > calculateCapacity(map.minEvaporatingTempF) &&
    completeRatings([row], null).every(
      ({ capacityBtuh }) => capacityBtuh && capacityBtuh >= min && capacityBtuh <= max,
    );
  return isPlausible
    ? null
    : 'starts a map that gives no plausible capacity: c1 to c10 must be in AHRI 540 order, for Btu/h and °F';
}
