import type { CompressorApplication, Phase } from '../../../schemas';
import type { Duty } from '../attributes/duty';
import { getOnlyItem } from '../getOnlyItem';
import { type ProductSpecs, readRefrigerants, readSpec } from '../attributes/specs';
import { parseVoltages } from '../attributes/voltage';

export interface SpecifiedPart {
  id: string;
  category: string | null;
  description?: string;
  specs: ProductSpecs;
}

/** What a lookup reads of an equipment model. */
export interface EquipmentSpecs {
  partNo: string;
  description: string;
  specs: ProductSpecs;
  components?: { id: string }[];
}

export interface EquipmentModel extends EquipmentSpecs {
  components: SpecifiedPart[];
}

export type EquipmentFacts = Omit<Duty, 'frequencyHz' | 'siblingApplication'>;

const HEAT_PUMP_PATTERN = /heat[\s_-]*pump/i;
const APPLICATION_PATTERNS: [CompressorApplication, RegExp][] = [
  ['ac', /heat[\s_-]*pump|air[\s_-]*condition|\bA\/C\b|^ac$|rooftop/i],
  ['high', /^high$|high[\s_-]*temp|water cooler/i],
  ['medium', /^medium$|medium[\s_-]*temp|(?<!water )cooler/i],
  ['low', /^low$|low[\s_-]*temp|freezer/i],
];

function readPhase(phaseText: string, supplyText: string): Phase | null {
  const word = getOnlyItem((phaseText || supplyText).match(/(?<!\d)[13](?!\d)|single|three/gi) ?? []);
  if (!word) return null;
  return /1|single/i.test(word) ? 1 : 3;
}

/** Reads the duty from an equipment model's specs. A spec that allows several values decides nothing. */
export function readEquipmentFacts(equipment: EquipmentSpecs | null): EquipmentFacts {
  const { specs = {}, description = '' } = equipment ?? {};
  const supplyText = readSpec(specs, 'Voltage', 'Volts', 'Power supply', 'Electrical');
  const applicationSpec = readSpec(specs, 'Application');
  const applications = APPLICATION_PATTERNS.filter(([, pattern]) =>
    pattern.test(applicationSpec || description),
  );
  const application = getOnlyItem(applications)?.[0] ?? null;
  return {
    refrigerant: getOnlyItem(readRefrigerants(readSpec(specs, 'Refrigerant', 'Refrigerants'))),
    application,
    voltage: getOnlyItem(parseVoltages(/\d{3}(\s*V?\s*[-–/]\s*\d{3})*/i.exec(supplyText)?.[0] ?? '')),
    phase: readPhase(readSpec(specs, 'Phase', 'Phases'), supplyText),
    isHeatPump: application ? HEAT_PUMP_PATTERN.test(`${applicationSpec} ${description}`) : null,
  };
}
