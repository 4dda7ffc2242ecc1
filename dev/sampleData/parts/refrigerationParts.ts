import { defineParts, type PartRow, type SampleProduct } from '../sampleProduct';

const BRAND = 'DriLine';
const DRIER_REFRIGERANTS = 'R-410A, R-454B, R-32, R-22, R-407C, R-404A, R-134a';
const TUBE_SIZE_BY_EIGHTHS: Record<number, string> = {
  2: '1/4',
  3: '3/8',
  4: '1/2',
  5: '5/8',
  6: '3/4',
  7: '7/8',
  9: '1-1/8',
};

/** A drier's size code is its volume in cubic inches, then its connection in eighths of an inch. */
const LIQUID_DRIER_TONS = {
  '032': 1,
  '052': 2,
  '053': 2,
  '083': 5,
  '084': 6,
  '163': 6,
  '164': 9,
  '165': 12,
  '303': 7,
  '304': 10,
  '305': 15,
};
const BI_FLOW_DRIER_TONS = { '083': 4, '163': 5, '164': 8 };
const SUCTION_DRIER_TONS = { '083': 1, '164': 2, '165': 3, '166': 4, '167': 5, '307': 8, '309': 12 };

const DRIER_STYLES = {
  sweat: {
    prefix: 'DRI',
    suffix: 'S',
    name: 'Filter drier',
    fitting: 'sweat',
    flow: 'One-way',
    basePrice: 15.2,
  },
  flare: {
    prefix: 'DRI',
    suffix: 'F',
    name: 'Filter drier',
    fitting: 'flare',
    flow: 'One-way',
    basePrice: 17.6,
  },
  biFlow: {
    prefix: 'BFD',
    suffix: 'S',
    name: 'Heat pump filter drier',
    fitting: 'sweat',
    flow: 'Bi-flow',
    basePrice: 26.4,
  },
  suction: {
    prefix: 'SLD',
    suffix: 'S',
    name: 'Suction line drier',
    fitting: 'sweat',
    flow: 'One-way',
    basePrice: 31.8,
  },
};

function buildDriers(style: keyof typeof DRIER_STYLES, tonsBySizeCode: Record<string, number>): PartRow[] {
  const { prefix, suffix, name, fitting, flow, basePrice } = DRIER_STYLES[style];
  return Object.entries(tonsBySizeCode).map(([sizeCode, tons]) => {
    const volume = Number(sizeCode.slice(0, 2));
    const connection = `${TUBE_SIZE_BY_EIGHTHS[Number(sizeCode.slice(2))]} in ${fitting}`;
    return [
      `${prefix}-${sizeCode}${suffix}`,
      `${name}, ${connection}, ${volume} cu in`,
      basePrice + volume * 0.9 + tons * 0.35,
      { Connection: connection, Capacity: `${tons} ton`, Flow: flow, Refrigerants: DRIER_REFRIGERANTS },
    ];
  });
}

export function getExpansionValvePartNo(refrigerant: string, tons: number): string {
  return `TXV-${refrigerant.slice(2)}-${Math.ceil(tons)}`;
}

export const REFRIGERATION_PARTS: SampleProduct[] = [
  ...defineParts(BRAND, 'liquid_line_drier', [
    ...buildDriers('sweat', LIQUID_DRIER_TONS),
    ...buildDriers('flare', LIQUID_DRIER_TONS),
    ...buildDriers('biFlow', BI_FLOW_DRIER_TONS),
  ]),
  ...defineParts(BRAND, 'suction_line_drier', buildDriers('suction', SUCTION_DRIER_TONS)),
  ...defineParts(BRAND, 'acid_test', [
    ['ACD-1', 'Acid test kit, one use', 16.9, { Oils: 'POE, PVE, mineral, alkylbenzene' }],
  ]),
  ...defineParts(
    BRAND,
    'expansion_valve',
    ['R-410A', 'R-454B', 'R-22', 'R-404A'].flatMap((refrigerant) =>
      [1, 2, 3, 4, 5].map((tons): PartRow => [
        getExpansionValvePartNo(refrigerant, tons),
        `Expansion valve (TXV), ${tons} ton, ${refrigerant}`,
        84 + tons * 6.5,
        { Refrigerant: refrigerant, Capacity: `${tons} ton`, Equalizer: 'External' },
      ]),
    ),
  ),
  ...defineParts(BRAND, 'valve', [
    ['RVV-3', 'Reversing valve with coil, up to 3 ton', 164, { 'Coil voltage': '24 V' }],
    ['RVV-5', 'Reversing valve with coil, up to 5 ton', 198, { 'Coil voltage': '24 V' }],
    ['SVV-38', 'Liquid service valve, 3/8 in', 36.4, { Connection: '3/8 in sweat' }],
    ['SVV-34', 'Suction service valve, 3/4 in', 52.8, { Connection: '3/4 in sweat' }],
    ['SVV-78', 'Suction service valve, 7/8 in', 58.1, { Connection: '7/8 in sweat' }],
    [
      'SOL-38',
      'Liquid line solenoid valve, 3/8 in',
      92.5,
      { Connection: '3/8 in sweat', 'Coil voltage': '240 V' },
    ],
    ['SGL-38', 'Sight glass with moisture indicator, 3/8 in', 29.7, { Connection: '3/8 in sweat' }],
    ['VCR-25', 'Valve cores, pack of 25', 12.4],
  ]),
  ...defineParts(BRAND, 'pressure_switch', [
    ...[425, 590, 610].map((psig): PartRow => [
      `HPS-${psig}`,
      `High pressure switch, opens at ${psig} psig`,
      33.8,
      { Opens: `${psig} psig`, Reset: 'Automatic' },
    ]),
    ...[5, 25, 50].map((psig): PartRow => [
      `LPS-${psig}`,
      `Low pressure switch, opens at ${psig} psig`,
      31.4,
      { Opens: `${psig} psig`, Reset: 'Automatic' },
    ]),
  ]),
  ...defineParts(
    'Fieldline',
    'refrigerant',
    // prettier-ignore
    ([['R-410A', 25, 329], ['R-454B', 20, 612], ['R-32', 20, 348], ['R-407C', 25, 365], ['R-404A', 24, 418], ['R-134a', 30, 356]] as const).map(
      ([name, pounds, price]) => [`REF-${name.slice(2).toUpperCase()}-${pounds}`, `${name} refrigerant, ${pounds} lb cylinder`, price, { Refrigerant: name, Weight: `${pounds} lb` }],
    ),
  ),
  ...defineParts('Fieldline', 'refrigerant', [
    [
      'REF-22-30',
      'R-22 reclaimed refrigerant, 30 lb cylinder',
      undefined,
      { Refrigerant: 'R-22', Weight: '30 lb' },
    ],
  ]),
  ...defineParts(
    'Fieldline',
    'copper',
    Object.entries({ CPL: 'coupling', ELL: 'long-radius elbow', TEE: 'tee' }).flatMap(
      ([prefix, name], index) =>
        Object.entries(TUBE_SIZE_BY_EIGHTHS).map(([eighths, size]): PartRow => [
          `${prefix}-${size.replace(/\D/g, '')}`,
          `Copper ${name}, ${size} in`,
          0.45 + Number(eighths) * 0.31 * (index + 1),
          { Connection: `${size} in sweat` },
        ]),
    ),
  ),
];
