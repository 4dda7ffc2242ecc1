import { defineParts, type SampleProduct } from '../sampleProduct';

const BRAND = 'Northaire';

export const HEATING_PARTS: SampleProduct[] = [
  ...defineParts(BRAND, 'control_board', [
    ['BRD-F100', 'Furnace control board, standing pilot', 142],
    ['BRD-F210', 'Furnace control board, single stage', 186, { Stages: '1', Ignition: 'Hot surface' }],
    ['BRD-F220', 'Furnace control board, two stage', 264, { Stages: '2', Ignition: 'Hot surface' }],
    ['BRD-D30', 'Heat pump defrost board', 118, { Interval: '30, 60 or 90 min' }],
    ['BRD-A40', 'Air handler control board', 132, { 'Control voltage': '24 V' }],
    ['BRD-R50', 'Rooftop unit control board', 318, { 'Control voltage': '24 V' }],
    ['BRD-A2L', 'Refrigerant leak detection board with sensor', 214, { Refrigerant: 'R-454B' }],
  ]),
  ...defineParts(BRAND, 'ignition', [
    ['IGN-SN120', 'Hot surface igniter, silicon nitride', 39.5, { Voltage: '120 V' }],
    ['IGN-SC120', 'Hot surface igniter, silicon carbide', 27.8, { Voltage: '120 V' }],
    ['IGN-SPK', 'Spark electrode with lead', 34.1, { Gap: '1/8 in' }],
    ['IGN-PB34', 'Pilot burner N3400A1024 with flame rod', 58.7],
    ['FLS-90', 'Flame sensor, 90° rod', 16.4],
  ]),
  ...defineParts(BRAND, 'valve', [
    ['GSV-1', 'Gas valve, single stage, 1/2 in', 138, { Stages: '1', 'Coil voltage': '24 V' }],
    ['GSV-2', 'Gas valve, two stage, 1/2 in', 192, { Stages: '2', 'Coil voltage': '24 V' }],
  ]),
  ...defineParts(BRAND, 'motor', [
    ['IND-80', 'Draft inducer, 80% furnace', 224, { Voltage: '115 V', Speed: '3000 rpm' }],
    ['IND-96', 'Draft inducer, condensing furnace', 298, { Voltage: '115 V', Speed: '3400 rpm' }],
  ]),
  ...defineParts(
    BRAND,
    'pressure_switch',
    ['0.40', '0.60', '0.90', '1.20'].map((setpoint) => [
      `DPS-${setpoint.replace('.', '')}`,
      `Draft pressure switch, ${setpoint} in w.c.`,
      32.6,
      { Setpoint: `${setpoint} in w.c.` },
    ]),
  ),
  ...defineParts(
    BRAND,
    'limit_switch',
    [150, 170, 180, 200, 250, 300].map((openTempF) => [
      `LIM-${openTempF}`,
      `Limit switch, opens at ${openTempF} °F`,
      15.9,
      { Opens: `${openTempF} °F`, Reset: openTempF >= 250 ? 'Manual' : 'Automatic' },
    ]),
  ),
  ...defineParts(
    BRAND,
    'heat_kit',
    [5, 8, 10, 15, 20].map((kilowatts) => [
      `EHK-${kilowatts}`,
      `Electric heat kit with breaker, ${kilowatts} kW`,
      96 + kilowatts * 11,
      { Power: `${kilowatts} kW`, Voltage: '240 V' },
    ]),
  ),
];
