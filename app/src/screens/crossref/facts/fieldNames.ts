import type { CrossRefField } from '@coilside/domain';

export const FIELD_NAMES: Record<CrossRefField, string> = {
  model: 'Model',
  refrigerant: 'Refrigerant',
  voltage: 'Voltage',
  phase: 'Phase',
  application: 'What it cools',
  heatPump: 'System',
  modulation: 'Stages',
  capacityBtuh: 'Capacity',
  evaporatingTempF: 'Rating temperature',
};
