import { getCompressor, type SampleCompressor } from '../compressors';
import { getCapacitorPartNo, getContactorPartNo } from '../parts/electricalParts';
import { getExpansionValvePartNo } from '../parts/refrigerationParts';
import { findStep } from '../sampleProduct';
import type { Component, EquipmentModel } from './types';

/** Largest size in tons, motor, blade, motor capacitor. */
const CONDENSER_FANS = [
  [2, 'MTR-18825', 'FAN-183', 5],
  [3, 'MTR-16825', 'FAN-223', 5],
  [5, 'MTR-14825', 'FAN-263', 7.5],
] as const;
const FAN_MOTOR_AMPS = 1.2;

function buildCircuitSpecs({ series, voltage, phase, ratings }: SampleCompressor): Record<string, string> {
  return {
    Refrigerant: String(series.refrigerants[0]),
    Voltage: `${voltage.replace('200-', '208-')} V`,
    Phase: String(phase),
    'Liquid line': '3/8 in',
    'Suction line': `${ratings.suctionIn} in`,
    'Minimum circuit ampacity': `${(ratings.rla * 1.25 + FAN_MOTOR_AMPS).toFixed(1)} A`,
    'Maximum breaker': `${Math.max(15, Math.floor((ratings.rla * 2.25 + FAN_MOTOR_AMPS) / 5) * 5)} A`,
  };
}

export function buildSplitUnit(
  partNo: string,
  tons: number,
  compressorPartNo: string,
  isHeatPump = false,
): EquipmentModel {
  const compressor = getCompressor(compressorPartNo);
  const { runCapacitorMfd = 0, rla, suctionIn, listPrice } = compressor.ratings;
  const [, fanMotor, fanBlade, fanMfd] = findStep(CONDENSER_FANS, tons);
  const usesR22 = compressor.series.refrigerants.includes('R-22');
  const heatPumpComponents: Component[] = [
    ['Reversing valve', tons <= 3 ? 'RVV-3' : 'RVV-5'],
    ['Defrost board', 'BRD-D30'],
    ['Defrost sensor', 'SNS-DEF'],
    ['Crankcase heater', 'CCH-40'],
  ];
  return {
    partNo,
    description: `${tons} ton ${compressor.series.stages ? 'two-stage ' : ''}${isHeatPump ? 'heat pump' : 'air conditioner'}`,
    listPrice: Math.round(listPrice * (isHeatPump ? 2.5 : 2)),
    specs: {
      Capacity: `${tons} ton`,
      Application: isHeatPump ? 'Heat pump' : 'Air conditioning',
      ...buildCircuitSpecs(compressor),
      'Fan capacitor': `${fanMfd} µF`,
      'Control voltage': '24 V',
    },
    components: [
      ['Compressor', compressorPartNo],
      ['Condenser fan motor', fanMotor],
      ['Run capacitor', getCapacitorPartNo(runCapacitorMfd, fanMfd)],
      ['Contactor', getContactorPartNo(1, rla > 22 ? 40 : 30)],
      ['Filter drier', `${isHeatPump ? 'BFD' : 'DRI'}-${tons <= 3 ? '083' : '163'}S`],
      ['Fan blade', fanBlade],
      ['High pressure switch', usesR22 ? 'HPS-425' : 'HPS-610'],
      ['Low pressure switch', usesR22 || isHeatPump ? 'LPS-25' : 'LPS-50'],
      ['Liquid service valve', 'SVV-38'],
      ['Suction service valve', `SVV-${suctionIn.replace('/', '')}`],
      ['Power plug', 'PLG-1048'],
      ['Mounting grommets', 'GRM-4'],
      ...(isHeatPump ? heatPumpComponents : []),
    ],
  };
}

export function buildPackageUnit(partNo: string, tons: number, compressorPartNo: string): EquipmentModel {
  const compressor = getCompressor(compressorPartNo);
  const is460Volt = compressor.voltage === '460';
  const specs = buildCircuitSpecs(compressor);
  return {
    partNo,
    description: `${tons} ton gas/electric package unit, ${specs.Voltage}`,
    listPrice: 3900 + tons * 640,
    specs: { Capacity: `${tons} ton`, Application: 'Air conditioning', ...specs, 'Control voltage': '24 V' },
    components: [
      ['Compressor', compressorPartNo],
      ['Condenser fan motor', is460Volt ? 'MTH-131075' : 'MTR-131075'],
      ['Fan capacitor', getCapacitorPartNo(7.5)],
      ['Fan blade', 'FAN-244'],
      ['Contactor', getContactorPartNo(3, 30), 2],
      ['Filter drier', 'DRI-163S'],
      ['Expansion valve', getExpansionValvePartNo('R-410A', tons)],
      ['Crankcase heater', is460Volt ? 'CCH-70-480' : 'CCH-40'],
      ['Phase monitor', 'PHM-3'],
      ['Control board', 'BRD-R50'],
      ['Supply blower motor', tons <= 3 ? 'BDM-11725' : 'BDM-21725'],
      ['Supply blower belt', 'BLT-AX42'],
      ['Gas valve', 'GSV-2'],
      ['Igniter', 'IGN-SPK'],
      ['Return air filter', 'FLT-16252', 4],
    ],
  };
}

export function buildWalkInUnit(
  partNo: string,
  horsepower: number,
  compressorPartNo: string,
): EquipmentModel {
  const compressor = getCompressor(compressorPartNo);
  const { capacityBtuh, runCapacitorMfd, listPrice } = compressor.ratings;
  const isFreezer = compressor.series.application === 'low';
  const capacitors: Component[] = runCapacitorMfd
    ? [['Run capacitor', getCapacitorPartNo(runCapacitorMfd)]]
    : [];
  return {
    partNo,
    description: `${horsepower} hp walk-in ${isFreezer ? 'freezer' : 'cooler'} condensing unit`,
    listPrice: Math.round(listPrice * 2.6),
    specs: {
      Capacity: `${capacityBtuh.toLocaleString('en-US')} Btu/h`,
      Application: isFreezer ? 'Freezer' : 'Cooler',
      ...buildCircuitSpecs(compressor),
      'Control voltage': '240 V',
    },
    components: [
      ['Compressor', compressorPartNo],
      ...capacitors,
      ['Condenser fan motor', 'MTR-161075'],
      ['Fan blade', 'FAN-184'],
      ['Contactor', getContactorPartNo(compressor.phase === 3 ? 3 : 2, 30, 240)],
      ['Filter drier', 'DRI-083S'],
      ['Sight glass', 'SGL-38'],
      ['Liquid line solenoid', 'SOL-38'],
      ['High pressure switch', 'HPS-425'],
      ['Low pressure switch', isFreezer ? 'LPS-5' : 'LPS-25'],
      ['Crankcase heater', 'CCH-40'],
      ['Defrost timer', 'DFT-240'],
    ],
  };
}
