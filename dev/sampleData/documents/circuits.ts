import type { EquipmentCategory } from '../equipment/types';

export type CircuitSymbol = 'contact' | 'switch' | 'capacitor' | 'load' | 'heater';

export const DEVICES = {
  C1: ['contact', 'Contactor pole'],
  CC: ['load', 'Contactor coil'],
  COMP: ['load', 'Compressor'],
  OL: ['switch', 'Internal overload'],
  OFM: ['load', 'Outdoor fan motor'],
  IBM: ['load', 'Indoor blower motor'],
  IDM: ['load', 'Draft inducer motor'],
  RC: ['capacitor', 'Run capacitor'],
  SW: ['heater', 'Start winding'],
  CCH: ['heater', 'Crankcase heater'],
  CHT: ['switch', 'Heater thermostat'],
  HPS: ['switch', 'High pressure switch'],
  LPS: ['switch', 'Low pressure switch'],
  Y: ['contact', 'Call for cooling'],
  W: ['contact', 'Call for heat'],
  G: ['contact', 'Call for fan'],
  O: ['contact', 'Cooling mode'],
  RV: ['load', 'Reversing valve'],
  DFT: ['switch', 'Defrost control'],
  BR: ['load', 'Blower relay coil'],
  BR1: ['contact', 'Blower relay'],
  IR: ['contact', 'Inducer relay'],
  HR: ['contact', 'Heat relay'],
  IGN: ['heater', 'Igniter'],
  LIM: ['switch', 'High limit switch'],
  PS: ['switch', 'Draft pressure switch'],
  GV: ['load', 'Gas valve'],
  HTR: ['heater', 'Electric heat'],
  SEQ: ['load', 'Heat sequencer'],
  TC: ['switch', 'Box thermostat'],
  LLS: ['load', 'Liquid line solenoid'],
} satisfies Record<string, [CircuitSymbol, string]>;

export type DeviceCode = keyof typeof DEVICES;
export type Rung = DeviceCode[];

// prettier-ignore
export const CIRCUITS: Record<EquipmentCategory, { power: Rung[]; control: Rung[] }> = {
  air_conditioner: {
    power: [['C1', 'OL', 'COMP'], ['C1', 'RC', 'SW'], ['C1', 'OFM'], ['CHT', 'CCH']],
    control: [['Y', 'HPS', 'LPS', 'CC'], ['G', 'BR']],
  },
  heat_pump: {
    power: [['C1', 'OL', 'COMP'], ['C1', 'RC', 'SW'], ['C1', 'DFT', 'OFM'], ['CHT', 'CCH']],
    control: [['Y', 'HPS', 'LPS', 'CC'], ['O', 'RV']],
  },
  furnace: {
    power: [['BR1', 'IBM'], ['IR', 'IDM'], ['HR', 'IGN']],
    control: [['W', 'LIM', 'PS', 'GV'], ['G', 'BR'], ['Y', 'CC']],
  },
  air_handler: {
    power: [['BR1', 'IBM'], ['HR', 'LIM', 'HTR'], ['HR', 'LIM', 'HTR']],
    control: [['G', 'BR'], ['W', 'SEQ']],
  },
  package_unit: {
    power: [['C1', 'OL', 'COMP'], ['C1', 'OFM'], ['BR1', 'IBM']],
    control: [['Y', 'HPS', 'LPS', 'CC'], ['W', 'LIM', 'PS', 'GV'], ['G', 'BR']],
  },
  condensing_unit: {
    power: [['C1', 'OL', 'COMP'], ['C1', 'OFM'], ['CHT', 'CCH']],
    control: [['HPS', 'LPS', 'CC'], ['DFT', 'TC', 'LLS']],
  },
};
