import { minBy } from 'es-toolkit';
import { decodeExactModel } from '../parser';
import { checkCompatibility } from './fit/compatibility';
import { agreesWithSupply, type Duty, preferFrequency } from './attributes/duty';
import { formatVoltages } from './labels';
import type { CatalogCompressor, CompressorProfile } from './attributes/profile';
import { buildOriginalProfile, type CrossRefSource } from './source/source';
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

/** Returns why `replacement` fails in the duty of `source` that suits it best; empty when it passes in any. */
export function findListedPairFailures(source: CrossRefSource, replacement: CompressorProfile): string[] {
  const original = buildOriginalProfile(source);
  const supplies = original.supplies.length > 0 ? preferFrequency(original.supplies) : [null];
  const ratings = original.ratings.length > 0 ? original.ratings : [null];
  const outcomes = supplies.flatMap((supply) =>
    ratings.map((rating) => {
      const duty: Duty = {
        ...(supply ?? { voltage: null, phase: null, frequencyHz: null }),
        refrigerant: rating?.refrigerant ?? null,
        application: rating?.application ?? null,
        isHeatPump: null,
      };
      return checkCompatibility(original, replacement, duty).exclusions;
    }),
  );
  return (minBy(outcomes, (exclusions) => exclusions.length) ?? []).map((exclusion) => exclusion.reason);
}
