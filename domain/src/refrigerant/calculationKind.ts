import type { Quantity } from './units';

export type CalculationKind = 'pressureToTemperature' | 'temperatureToPressure' | 'superheat' | 'subcooling';

/** Returns true for the kinds that compare a line temperature with saturation. */
export function isLineCalculation(kind: CalculationKind): kind is 'superheat' | 'subcooling' {
  return kind === 'superheat' || kind === 'subcooling';
}

/** The optional inputs that give a superheat or a subcooling its target. */
export const TARGET_FIELDS = ['wetBulbTemp', 'outdoorTemp', 'targetSubcooling'] as const;
export type TargetField = (typeof TARGET_FIELDS)[number];

export const INPUT_QUANTITIES = {
  pressure: 'pressure',
  temperature: 'temperature',
  wetBulbTemp: 'temperature',
  outdoorTemp: 'temperature',
  targetSubcooling: 'temperatureDifference',
} satisfies Record<string, Quantity>;
export type InputField = keyof typeof INPUT_QUANTITIES;
