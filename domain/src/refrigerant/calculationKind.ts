export type CalculationKind = 'pressureToTemperature' | 'temperatureToPressure' | 'superheat' | 'subcooling';

/** Returns true for the kinds that compare a line temperature with saturation. */
export function isLineCalculation(kind: CalculationKind): kind is 'superheat' | 'subcooling' {
  return kind === 'superheat' || kind === 'subcooling';
}
