import type { CalculationKind, InputField } from '@coilside/domain';

const FIELDS_BY_KIND: Record<CalculationKind, { required: InputField[]; target?: InputField[] }> = {
  pressureToTemperature: { required: ['pressure'] },
  temperatureToPressure: { required: ['temperature'] },
  superheat: { required: ['pressure', 'temperature'], target: ['wetBulbTemp', 'outdoorTemp'] },
  subcooling: { required: ['pressure', 'temperature'], target: ['targetSubcooling'] },
};

export function listInputFields(kind: CalculationKind, hasTarget: boolean): InputField[] {
  const { required, target = [] } = FIELDS_BY_KIND[kind];
  return hasTarget ? [...required, ...target] : required;
}
