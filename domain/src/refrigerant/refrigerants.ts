import { normalizeRefrigerantName } from './refrigerantName';
import type { SATURATION_TABLE } from './saturationTable';

export type RefrigerantName = keyof typeof SATURATION_TABLE;

/** The ASHRAE 34 class: the letter is toxicity, the rest is flammability. */
export type SafetyClass = 'A1' | 'A2L' | 'A3' | 'B1' | 'B2L';

export const SAFETY_HAZARDS: Record<SafetyClass, string | null> = {
  A1: null,
  A2L: 'Mildly flammable',
  A3: 'Highly flammable',
  B1: 'Toxic',
  B2L: 'Toxic, flammable',
};

/** In numerical order. `alias` is the trade or common name on the cylinder. */
export const REFRIGERANTS: Record<RefrigerantName, { safetyClass: SafetyClass; alias?: string }> = {
  'R-11': { safetyClass: 'A1' },
  'R-12': { safetyClass: 'A1' },
  'R-22': { safetyClass: 'A1', alias: 'Freon 22' },
  'R-32': { safetyClass: 'A2L' },
  'R-123': { safetyClass: 'B1' },
  'R-134a': { safetyClass: 'A1' },
  'R-290': { safetyClass: 'A3', alias: 'Propane' },
  'R-401A': { safetyClass: 'A1', alias: 'MP39' },
  'R-402A': { safetyClass: 'A1', alias: 'HP80' },
  'R-404A': { safetyClass: 'A1', alias: 'HP62' },
  'R-407A': { safetyClass: 'A1' },
  'R-407C': { safetyClass: 'A1' },
  'R-407F': { safetyClass: 'A1', alias: 'Performax LT' },
  'R-408A': { safetyClass: 'A1', alias: 'FX-10' },
  'R-409A': { safetyClass: 'A1', alias: 'FX-56' },
  'R-410A': { safetyClass: 'A1', alias: 'Puron' },
  'R-417A': { safetyClass: 'A1', alias: 'MO59' },
  'R-421A': { safetyClass: 'A1' },
  'R-422B': { safetyClass: 'A1', alias: 'NU-22B' },
  'R-422D': { safetyClass: 'A1', alias: 'MO29' },
  'R-427A': { safetyClass: 'A1' },
  'R-438A': { safetyClass: 'A1', alias: 'MO99' },
  'R-448A': { safetyClass: 'A1', alias: 'Solstice N40' },
  'R-449A': { safetyClass: 'A1', alias: 'Opteon XP40' },
  'R-450A': { safetyClass: 'A1', alias: 'Solstice N13' },
  'R-452A': { safetyClass: 'A1', alias: 'Opteon XP44' },
  'R-454A': { safetyClass: 'A2L', alias: 'Opteon XL40' },
  'R-454B': { safetyClass: 'A2L', alias: 'Opteon XL41, Puron Advance' },
  'R-454C': { safetyClass: 'A2L', alias: 'Opteon XL20' },
  'R-455A': { safetyClass: 'A2L', alias: 'Solstice L40X' },
  'R-500': { safetyClass: 'A1' },
  'R-502': { safetyClass: 'A1' },
  'R-507A': { safetyClass: 'A1', alias: 'AZ-50' },
  'R-513A': { safetyClass: 'A1', alias: 'Opteon XP10' },
  'R-515B': { safetyClass: 'A1', alias: 'Solstice N15' },
  'R-600a': { safetyClass: 'A3', alias: 'Isobutane' },
  'R-717': { safetyClass: 'B2L', alias: 'Ammonia' },
  'R-744': { safetyClass: 'A1', alias: 'Carbon dioxide, CO2' },
  'R-1234yf': { safetyClass: 'A2L', alias: 'Opteon YF' },
  'R-1234ze(E)': { safetyClass: 'A2L', alias: 'Solstice ze' },
};

export const REFRIGERANT_NAMES = Object.keys(REFRIGERANTS) as RefrigerantName[];

/** Returns the table's name for `text` in any spelling, or null if the table lacks that refrigerant. */
export function findRefrigerantName(text: string): RefrigerantName | null {
  const normalizedName = normalizeRefrigerantName(text);
  return REFRIGERANT_NAMES.find((name) => name === normalizedName) ?? null;
}
