import { getCapacitorPartNo } from '../parts/electricalParts';
import { getExpansionValvePartNo } from '../parts/refrigerationParts';
import { findStep } from '../sampleProduct';
import type { EquipmentModel } from './types';

/** Largest airflow in cfm, motor horsepower as in its part number, wheel, filter. */
const BLOWERS = [
  [1200, '13', 'WHL-108', 'FLT-16201'],
  [1600, '12', 'WHL-1010', 'FLT-16251'],
  [2000, '34', 'WHL-1110', 'FLT-20251'],
] as const;

export function buildFurnace(efficiency: 80 | 96, inputKbtuh: number): EquipmentModel {
  const isCondensing = efficiency === 96;
  const airflowCfm = inputKbtuh * 20;
  const [, horsepower, wheel, filter] = findStep(BLOWERS, airflowCfm);
  return {
    partNo: `NGF${efficiency}${String(inputKbtuh).padStart(3, '0')}A`,
    description: `${inputKbtuh},000 Btu/h gas furnace, ${efficiency}% AFUE`,
    listPrice: (isCondensing ? 1640 : 920) + inputKbtuh * 5,
    specs: {
      Capacity: `${inputKbtuh},000 Btu/h`,
      Efficiency: `${efficiency}% AFUE`,
      Fuel: 'Natural gas',
      Voltage: '115 V',
      Phase: '1',
      Airflow: `${airflowCfm} cfm`,
      Vent: isCondensing ? '2 in PVC' : '4 in type B',
      'Maximum breaker': '15 A',
    },
    components: [
      ['Control board', isCondensing ? 'BRD-F220' : 'BRD-F210'],
      ['Gas valve', isCondensing ? 'GSV-2' : 'GSV-1'],
      ['Igniter', 'IGN-SN120'],
      ['Flame sensor', 'FLS-90'],
      ['Draft inducer', `IND-${efficiency}`],
      ['Pressure switch', isCondensing ? 'DPS-120' : 'DPS-060'],
      ['High limit switch', 'LIM-180'],
      ['Rollout switch', 'LIM-300', 2],
      ['Blower motor', isCondensing ? `ECM-${horsepower}1050` : `BLM-${horsepower}1075`],
      isCondensing ? ['Condensate trap', 'TRP-34'] : ['Blower capacitor', getCapacitorPartNo(10)],
      ['Blower wheel', wheel],
      ['Transformer', 'TRN-40'],
      ['Return air filter', filter],
    ],
  };
}

export function buildAirHandler(tons: number): EquipmentModel {
  const airflowCfm = tons * 400;
  const [, horsepower, wheel, filter] = findStep(BLOWERS, airflowCfm);
  return {
    partNo: `NAH0${tons * 12}A`,
    description: `${tons} ton multi-position air handler`,
    listPrice: 980 + tons * 165,
    specs: {
      Capacity: `${tons} ton`,
      Refrigerant: 'R-410A',
      Voltage: '208-230 V',
      Phase: '1',
      Airflow: `${airflowCfm} cfm`,
      Drain: '3/4 in NPT',
    },
    components: [
      ['Blower motor', `ECM-${horsepower}1050`],
      ['Blower wheel', wheel],
      ['Control board', 'BRD-A40'],
      ['Expansion valve', getExpansionValvePartNo('R-410A', tons)],
      ['Heat kit', tons <= 3 ? 'EHK-10' : 'EHK-15'],
      ['Heat sequencer', 'SEQ-2'],
      ['Transformer', 'TRN-40'],
      ['Float switch', 'FLO-34'],
      ['Return air filter', filter],
    ],
  };
}
