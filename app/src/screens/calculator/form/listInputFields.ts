import type { CalculationKind, InputField } from '@coilside/domain';

const FIELDS_BY_KIND: Record<CalculationKind, InputField[]> = {
  pressureToTemperature: ['pressure'],
  temperatureToPressure: ['temperature'],
  superheat: ['pressure', 'temperature'],
  subcooling: ['pressure', 'temperature', 'targetSubcooling'],
};

export function listInputFields(kind: CalculationKind, hasFixedOrifice: boolean): InputField[] {
  const fields = FIELDS_BY_KIND[kind];
  return kind === 'superheat' && hasFixedOrifice ? [...fields, 'wetBulbTemp', 'outdoorTemp'] : fields;
}
