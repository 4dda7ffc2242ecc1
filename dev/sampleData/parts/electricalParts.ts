import { defineParts, type PartRow, type SampleProduct } from '../sampleProduct';

const BRAND = 'Voltara';
const COMPRESSOR_MFDS = [25, 30, 35, 40, 45, 50, 55, 60, 70, 80];
const MOTOR_MFDS = [3, 4, 5, 7.5, 10, 12.5, 15, 20];
const CONTACTOR_AMPS_BY_POLES = { 1: [30, 40], 2: [30, 40, 50], 3: [30, 40, 50, 60] };

export function getCapacitorPartNo(mfd: number, fanMfd?: number): string {
  return (fanMfd ? `CAP-${mfd}${fanMfd}R` : `CAP-${mfd}V`).replace('.', '');
}

export function getContactorPartNo(poles: number, amps: number, coilVolts = 24): string {
  return `CON-${poles}${amps}${coilVolts === 24 ? '' : `-${coilVolts}`}`;
}

function buildRunCapacitor(mfd: number, fanMfd?: number, volts = 440): PartRow {
  const capacitance = fanMfd ? `${mfd}/${fanMfd} µF` : `${mfd} µF`;
  return [
    `${getCapacitorPartNo(mfd, fanMfd)}${volts === 440 ? '' : `-${volts}`}`,
    `${fanMfd ? 'Dual run' : 'Run'} capacitor, ${capacitance}, ${volts} V`,
    5.4 + mfd * 0.24 + (fanMfd ?? 0) * 0.62,
    { Capacitance: capacitance, Voltage: `${volts} V`, Tolerance: '±6%', Case: fanMfd ? 'Round' : 'Oval' },
  ];
}

/** A second brand, sold under the distributor's own SKUs. */
function buildDielexCapacitor(partNo: string, mfd: number, volts: number, shape: string): SampleProduct {
  return {
    partNo,
    mfgPartNo: `DX${mfd}5${shape.charAt(0)}${volts}`,
    brand: 'Dielex',
    category: 'run_capacitor',
    description: `Dual run capacitor, ${mfd}/5 µF, ${volts} V, ${shape.toLowerCase()}`,
    listPrice: mfd * 0.24 + volts * 0.02 + (shape === 'Oval' ? 0.5 : 0),
    specs: { Capacitance: `${mfd}/5 µF`, Voltage: `${volts} V`, Tolerance: '±6%', Case: shape },
  };
}

function buildContactor(poles: number, amps: number, coilVolts: number): PartRow {
  return [
    getContactorPartNo(poles, amps, coilVolts),
    `Contactor, ${poles} pole, ${amps} A, ${coilVolts} V coil`,
    11.95 + poles * amps * 0.32 + (coilVolts === 24 ? 0 : 2.5),
    { Poles: String(poles), Amps: `${amps} A`, 'Coil voltage': `${coilVolts} V` },
  ];
}

export const ELECTRICAL_PARTS: SampleProduct[] = [
  ...defineParts(BRAND, 'run_capacitor', [
    ...COMPRESSOR_MFDS.flatMap((mfd) => [5, 7.5, 10].map((fanMfd) => buildRunCapacitor(mfd, fanMfd))),
    ...[...MOTOR_MFDS, ...COMPRESSOR_MFDS].map((mfd) => buildRunCapacitor(mfd)),
  ]),
  ...defineParts(BRAND, 'run_capacitor', [buildRunCapacitor(35, 5, 370)]).map((part) => ({
    ...part,
    supersededBy: getCapacitorPartNo(35, 5),
  })),
  buildDielexCapacitor('610554', 55, 370, 'Round'),
  buildDielexCapacitor('610555', 55, 370, 'Oval'),
  buildDielexCapacitor('610457', 45, 440, 'Oval'),
  buildDielexCapacitor('610557', 55, 440, 'Oval'),
  ...defineParts(
    BRAND,
    'contactor',
    Object.entries(CONTACTOR_AMPS_BY_POLES).flatMap(([poles, ratings]) =>
      ratings.flatMap((amps) =>
        [24, 120, 240].map((coilVolts) => buildContactor(Number(poles), amps, coilVolts)),
      ),
    ),
  ),
  ...defineParts(BRAND, 'start_kit', [
    [
      'HSK-1',
      'Hard start kit, 1.5 to 3 ton',
      42.5,
      { Fits: 'ZP16K, ZP20K, ZP25K, ZP31K, ZP36K, ZR21K, ZR28K, ZR34K' },
    ],
    ['HSK-2', 'Hard start kit, 3.5 to 5 ton', 48.75, { Fits: 'ZP42K, ZP49K, ZP54K, ZR42K, ZR47K, ZR57K' }],
    ['HSK-CS', 'Start kit for CS compressors', 64.2, { Fits: 'CS10K6E-PFV, CS14K6E-PFV, CS18K6E-PFV' }],
  ]),
  ...defineParts(BRAND, 'start_relay', [
    ['REL-C115', 'Current start relay, 115 V', 17.4, { Fits: 'AEA4440YXA, AEA4448YXA' }],
    ['REL-P230', 'Potential start relay, 230 V', 28.9, { Fits: 'AWA7512ZXD, AWA7515ZXD' }],
  ]),
  ...defineParts(
    BRAND,
    'start_capacitor',
    Object.entries({
      '88-108': '',
      '108-130': '',
      '145-175': 'AWA7512ZXD, AWA7515ZXD',
      '189-227': '',
      '270-324': 'AEA4440YXA, AEA4448YXA',
    }).map(([mfd, fits]) => [
      `STC-${parseInt(mfd)}`,
      `Start capacitor, ${mfd} µF, 330 V`,
      8.2 + parseInt(mfd) * 0.05,
      { Capacitance: `${mfd} µF`, Voltage: '330 V', Fits: fits },
    ]),
  ),
  ...defineParts(
    BRAND,
    'fuse',
    [15, 20, 25, 30, 35, 40, 45, 50, 60].map((amps) => [
      `FUS-${amps}TD`,
      `Time-delay fuse, ${amps} A, 250 V`,
      amps <= 30 ? 7.85 : 12.6,
      { Amps: `${amps} A`, Voltage: '250 V', Class: 'RK5' },
    ]),
  ),
  ...defineParts(
    BRAND,
    'transformer',
    [40, 50, 75].map((voltAmps) => [
      `TRN-${voltAmps}`,
      `Control transformer, ${voltAmps} VA, 24 V`,
      voltAmps * 0.56,
      { Rating: `${voltAmps} VA`, Primary: '120/208/240 V', Secondary: '24 V' },
    ]),
  ),
  ...defineParts(BRAND, 'electrical', [
    ['DSC-30F', 'Fused disconnect, 30 A', 24.9, { Amps: '30 A', Enclosure: 'NEMA 3R' }],
    ['DSC-60N', 'Non-fused disconnect, 60 A', 17.5, { Amps: '60 A', Enclosure: 'NEMA 3R' }],
    ['WHP-126', 'Conduit whip, 1/2 in × 6 ft', 19.8, { Wire: '10 AWG', Length: '6 ft' }],
    ['WHP-346', 'Conduit whip, 3/4 in × 6 ft', 28.4, { Wire: '8 AWG', Length: '6 ft' }],
    ['SRG-240', 'Surge protector, 120/240 V', 84, { 'Surge current': '50 kA' }],
    ['PHM-3', 'Three-phase line monitor, 190-480 V', 96.5, { Voltage: '190-480 V' }],
    ['CCH-40', 'Crankcase heater, 40 W, 240 V', 38.6, { Power: '40 W', Voltage: '240 V' }],
    ['CCH-70-480', 'Crankcase heater, 70 W, 480 V', 52.3, { Power: '70 W', Voltage: '480 V' }],
    ['PLG-1048', 'Molded compressor plug, 10 AWG, 48 in', 31.2, { Wire: '10 AWG', Length: '48 in' }],
    ['REL-FAN', 'Blower relay, SPDT, 24 V coil', 11.7, { 'Coil voltage': '24 V' }],
    ['SEQ-2', 'Heat sequencer, 2 stage', 21.3, { 'Coil voltage': '24 V' }],
  ]),
];
