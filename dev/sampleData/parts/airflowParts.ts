import { defineParts, type PartRow, type SampleProduct } from '../sampleProduct';

const BRAND = 'Torqon';
const FILTER_SIZES = ['14×20', '14×25', '16×20', '16×25', '20×20', '20×25', '20×30'];

const PSC_CAPACITOR_MFDS: Record<string, number> = { '1/3': 7.5, '1/2': 10, '3/4': 15 };

function buildDriveSpecs(name: string, horsepower: string): Record<string, string> {
  if (name.startsWith('Three-phase')) return { Phase: '3', Frame: '56' };
  if (name.startsWith('ECM')) return { Type: 'ECM', Phase: '1', Frame: '48Y' };
  return {
    Type: 'PSC',
    Phase: '1',
    Frame: '48Y',
    Capacitor: `${PSC_CAPACITOR_MFDS[horsepower] ?? 5} µF, 370 V`,
  };
}

function buildMotors(
  prefix: string,
  name: string,
  rpm: number,
  voltage: string,
  priceByHorsepower: Record<string, number>,
): PartRow[] {
  return Object.entries(priceByHorsepower).map(([horsepower, price]) => [
    `${prefix}-${horsepower.replace('/', '')}${rpm}`,
    `${name}, ${horsepower} hp, ${rpm} rpm`,
    price,
    {
      Power: `${horsepower} hp`,
      Speed: `${rpm} rpm`,
      Voltage: `${voltage} V`,
      Shaft: '1/2 in',
      Rotation: 'Reversible',
      ...buildDriveSpecs(name, horsepower),
    },
  ]);
}

export const AIRFLOW_PARTS: SampleProduct[] = [
  ...defineParts(BRAND, 'motor', [
    ...buildMotors('MTR', 'Condenser fan motor', 825, '208-230', {
      '1/8': 176,
      '1/6': 189,
      '1/4': 204,
      '1/3': 226,
    }),
    ...buildMotors('MTR', 'Condenser fan motor', 1075, '208-230', {
      '1/6': 168,
      '1/4': 182,
      '1/3': 199,
      '1/2': 238,
    }),
    ...buildMotors('MTR', 'Condenser fan motor', 1100, '208-230', { '1/3': 207 }),
    ...buildMotors('MTH', '460 V condenser fan motor', 1075, '460', { '1/3': 254, '1/2': 289 }),
    ...buildMotors('BLM', 'PSC blower motor', 1075, '115', {
      '1/4': 142,
      '1/3': 154,
      '1/2': 173,
      '3/4': 208,
    }),
    ...buildMotors('ECM', 'ECM blower motor', 1050, '115/230', {
      '1/3': 348,
      '1/2': 386,
      '3/4': 432,
      '1': 489,
    }),
    ...buildMotors('BDM', 'Three-phase blower motor', 1725, '208-230/460', { '1': 372, '2': 448 }),
    ...buildMotors('EVM', 'Evaporator fan motor', 1550, '208-230', { '1/20': 118, '1/15': 132 }),
  ]),
  ...defineParts(
    BRAND,
    'fan_blade',
    [18, 20, 22, 24, 26].flatMap((diameter) =>
      [3, 4].map((bladeCount): PartRow => [
        `FAN-${diameter}${bladeCount}`,
        `Condenser fan blade, ${diameter} in, ${bladeCount} blades`,
        diameter * 1.9 + bladeCount * 4.25,
        { Diameter: `${diameter} in`, Bore: '1/2 in', Rotation: 'Clockwise' },
      ]),
    ),
  ),
  ...defineParts(
    BRAND,
    'blower_wheel',
    ['10×8', '10×10', '11×10', '12×12'].map((size, index) => [
      `WHL-${size.replace('×', '')}`,
      `Blower wheel, ${size} in`,
      68.5 + index * 12,
      { Size: `${size} in`, Bore: '1/2 in', Rotation: 'Clockwise' },
    ]),
  ),
  ...defineParts(
    BRAND,
    'belt',
    [34, 36, 38, 40, 42, 44, 46, 48, 51, 54].map((length) => [
      `BLT-AX${length}`,
      `Cogged V-belt, AX${length}`,
      6.1 + length * 0.21,
      { Section: 'AX', 'Outside length': `${length + 2} in` },
    ]),
  ),
  ...defineParts(
    'AirWeave',
    'air_filter',
    FILTER_SIZES.flatMap((size, index) =>
      [1, 2, 4].map((depth): PartRow => {
        const rating = depth === 4 ? 'MERV 11' : 'MERV 8';
        return [
          `FLT-${size.replace('×', '')}${depth}`,
          `Pleated air filter, ${size}×${depth} in, ${rating}`,
          (5.2 + index * 0.35) * depth,
          { Size: `${size}×${depth} in`, Rating: rating },
        ];
      }),
    ),
  ),
];
