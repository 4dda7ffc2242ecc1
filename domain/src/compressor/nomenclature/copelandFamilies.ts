import { AC_DUTY, HIGH_DUTY, LOW_DUTY, MEDIUM_DUTY, UNCONFIRMED_REFRIGERANT, splitCodes } from './fields';
import type { FieldCode, ModelFacts } from './modelFormat';

/** Valid capacities, the electrical codes to suggest for them, and their series when only some exist. */
type CapacityRange = [
  minimumBtuh: number,
  maximumBtuh: number,
  commonElectricalCodes: string,
  seriesCharacters?: string,
];

export interface CopelandFamily extends FieldCode {
  design: 'scroll' | 'reciprocating';
  /** The valid capacity multipliers; the first applies when the input stops after the digits. */
  multipliers: string;
  /** Several multipliers are common, so digits alone state no capacity. */
  requiresMultiplier?: boolean;
  /** Sizes and series to suggest in a repair. Others decode too. */
  commonSizes?: string;
  commonSeries: string;
  ranges: CapacityRange[];
  oilCodes: Record<string, FieldCode>;
  /** Series that state more than a design generation. */
  seriesCodes?: Record<string, FieldCode>;
  /** The number is rated on a refrigerant that varies by model, so it yields no nominal rating. */
  hasUnknownRatingRefrigerant?: boolean;
}

const POE: FieldCode = { meaning: 'POE oil', oil: 'POE' };
const PROPANE: FieldCode = {
  meaning: 'R-290',
  refrigerants: ['R-290'],
  oil: null,
  ...UNCONFIRMED_REFRIGERANT,
};
const MEDIUM_SCROLL_POINT: ModelFacts = { ratingPoint: { evaporatingTempF: 20, condensingTempF: 120 } };

const LARGE_SCROLL_CODES = 'TW5 TWD TE5 TED TWC TEC TF5 TFD TWE TEE';
// No size lies in the 500s, so `ZP540K5E` is recognized as a misread `ZPS40K5E`.
const AC_SCROLL_RANGES: CapacityRange[] = [
  [10_000, 71_000, 'PFV TF5 TFD PFJ TFE'],
  [72_000, 99_000, 'TF5 TFD TFE'],
  [100_000, 149_000, 'TF5 TFD TFE', '13CFW'],
  [150_000, 499_000, LARGE_SCROLL_CODES, '13CW'],
  [700_000, 750_000, LARGE_SCROLL_CODES, '13CW'],
];
const TANDEM: Pick<CopelandFamily, 'isTandem' | 'commonSizes' | 'ranges'> = {
  isTandem: true,
  commonSizes: undefined,
  ranges: [
    [40_000, 299_000, 'TF5 TFD TFE'],
    [300_000, 990_000, LARGE_SCROLL_CODES],
  ],
};

const ZP: CopelandFamily = {
  ...AC_DUTY,
  meaning: 'Scroll R-410A',
  design: 'scroll',
  refrigerants: ['R-410A'],
  oil: 'POE',
  heatPumpRated: true,
  multipliers: 'KLM',
  commonSizes:
    '14 16 20 21 23 24 25 26 28 29 31 32 34 36 38 39 41 42 44 49 50 51 54 57 61 67 72 76 83 90 91 103 104 120 122 137 154 182 235 236 295 296 385 485',
  commonSeries: '5 6 7 3 C',
  ranges: AC_SCROLL_RANGES,
  oilCodes: { E: POE },
};
const ZR: CopelandFamily = {
  ...ZP,
  meaning: 'Scroll R-22',
  refrigerants: ['R-22'],
  oil: 'Mineral',
  commonSizes:
    '16 18 21 22 24 25 26 28 30 32 34 36 38 40 42 44 46 47 48 49 54 57 61 68 72 81 94 108 125 144 160 190 250 310 380',
  commonSeries: '5 3 C A',
  oilCodes: { E: { ...POE, refrigerants: ['R-22', 'R-407C'] } },
};
const YA: CopelandFamily = { ...ZP, meaning: 'Scroll R-454B', refrigerants: ['R-454B'], commonSeries: '1' };
const YP: CopelandFamily = {
  ...YA,
  meaning: 'Scroll R-32',
  refrigerants: ['R-32'],
  oil: null,
  oilCodes: { T: { meaning: 'Oil for R-32' }, E: POE },
};
const TWO_STAGE = { modulation: 'two_stage', commonSizes: '20 21 26 30 31 35 40 42 49 51 54 60 67' } as const;

const ZB: CopelandFamily = {
  ...MEDIUM_SCROLL_POINT,
  meaning: 'Scroll, cooler',
  design: 'scroll',
  applications: ['medium'],
  refrigerants: splitCodes('R-404A R-507A R-407A R-407C R-448A R-449A R-22 R-134a'),
  multipliers: 'KM',
  commonSizes: '10 11 13 14 15 19 21 26 29 30 38 42 45 48 50 57 58 66 76 88 95 114',
  commonSeries: 'C 5 A Q',
  ranges: [
    [3_000, 42_000, 'PFV TF5 TFD TFE'],
    [43_000, 99_000, 'TF5 TFD TFC TWC TWD TFE'],
    [100_000, 220_000, 'TWC TWD TFD TWE'],
  ],
  oilCodes: { E: POE, U: PROPANE },
};
const ZF: CopelandFamily = {
  ...ZB,
  meaning: 'Scroll, freezer',
  applications: ['low'],
  ratingPoint: { evaporatingTempF: -25, condensingTempF: 105 },
  multipliers: 'K',
  commonSizes: '06 08 09 11 13 15 18 24 25 28 33 34 40 41 48 49 54',
  commonSeries: '4 V 5',
  ranges: [
    [3_000, 23_000, 'PFV TF5 TFD TFC TFE'],
    [24_000, 60_000, 'TWC TWD TFC TFD TF5 TWE'],
  ],
  seriesCodes: { V: { meaning: 'Vapor injection', modulation: 'vapor_injected' } },
};

const CS: CopelandFamily = {
  ...MEDIUM_DUTY,
  meaning: 'Recip, cooler',
  design: 'reciprocating',
  refrigerants: splitCodes('R-404A R-507A R-22 R-134a'),
  multipliers: 'K',
  commonSizes: '08 10 12 14 18 20 27 33',
  commonSeries: '6',
  ranges: [[3_000, 40_000, 'PFV TF5 TFD']],
  oilCodes: { E: POE },
};
export const CR: CopelandFamily = {
  ...CS,
  ...AC_DUTY,
  ...UNCONFIRMED_REFRIGERANT,
  meaning: 'Recip R-22',
  refrigerants: ['R-22'],
  oil: 'Mineral',
  commonSizes: '16 18 20 22 24 26 28 30 32 33 34 35 36 37 38 41 42 47 53 60',
  commonSeries: '6 Q F 7',
  ranges: [[12_000, 72_000, 'PFV TF5 TFD PFJ']],
  oilCodes: ZR.oilCodes,
};
const FRACTIONAL: Omit<CopelandFamily, 'meaning'> = {
  design: 'reciprocating',
  multipliers: 'CK',
  requiresMultiplier: true,
  commonSeries: '1',
  ranges: [[300, 15_000, 'CAA CAV IAA IAV PFA PFV']],
  oilCodes: { E: POE, U: PROPANE },
};
const A_LINE: Omit<CopelandFamily, 'meaning'> = {
  ...FRACTIONAL,
  multipliers: 'C',
  requiresMultiplier: false,
  commonSeries: '3 4',
  ranges: [[200, 9_900, 'IAA IAV CAA CAV SAA']],
};
const R22_OR_R404A: FieldCode & Pick<CopelandFamily, 'oilCodes'> = {
  ...MEDIUM_DUTY,
  meaning: 'Recip, cooler',
  refrigerants: ['R-22'],
  oil: 'Mineral',
  oilCodes: { E: { ...POE, refrigerants: ['R-404A', 'R-507A', 'R-407C'] }, U: PROPANE },
};
const R134A: FieldCode = {
  ...HIGH_DUTY,
  meaning: 'Recip R-134a',
  applications: ['high', 'medium'],
  refrigerants: ['R-134a'],
};
const FREEZER: FieldCode = { ...LOW_DUTY, meaning: 'Recip, freezer', refrigerants: ['R-404A', 'R-134a'] };

export const COPELAND_FAMILIES: Record<string, CopelandFamily> = {
  ZP,
  ZPS: { ...ZP, ...TWO_STAGE, meaning: '2-stage R-410A', commonSeries: '5 6 4 7' },
  ZPD: { ...ZP, meaning: 'Digital R-410A', modulation: 'digital' },
  ZPT: { ...ZP, ...TANDEM, meaning: 'Tandem R-410A' },
  ZPDT: {
    ...ZP,
    meaning: 'Digital tandem',
    modulation: 'digital',
    multipliers: 'MK',
    ...TANDEM,
  },
  ZR,
  ZRS: { ...ZR, ...TWO_STAGE, ...UNCONFIRMED_REFRIGERANT, meaning: '2-stage R-22' },
  ZRD: { ...ZR, meaning: 'Digital R-22', modulation: 'digital' },
  ZRT: { ...ZR, ...UNCONFIRMED_REFRIGERANT, ...TANDEM, meaning: 'Tandem R-22' },
  YA,
  YAS: { ...YA, ...TWO_STAGE, ...UNCONFIRMED_REFRIGERANT, meaning: '2-stage R-454B' },
  YAD: { ...YA, ...UNCONFIRMED_REFRIGERANT, meaning: 'Digital R-454B', modulation: 'digital' },
  YP,
  YPS: { ...YP, ...TWO_STAGE, ...UNCONFIRMED_REFRIGERANT, meaning: '2-stage R-32' },
  ZB,
  ZBD: { ...ZB, meaning: 'Digital, cooler', modulation: 'digital' },
  ZS: {
    ...ZB,
    applications: ['medium', 'high'],
    commonSizes: '09 11 13 15 19 21 26 29 30 33 38 45 56 75 92',
    commonSeries: 'A 4',
  },
  ZF,
  ZFD: {
    ...ZF,
    meaning: 'Digital, freezer',
    modulation: 'digital',
    seriesCodes: { V: { meaning: 'Vapor injection' } },
  },
  CR,
  CS,
  CF: { ...CS, ...FREEZER, refrigerants: ['R-404A'], commonSizes: '04 06 09 12' },
  RS: { ...FRACTIONAL, ...R22_OR_R404A, ...UNCONFIRMED_REFRIGERANT, commonSeries: '1 2' },
  RST: { ...FRACTIONAL, ...R22_OR_R404A, ...UNCONFIRMED_REFRIGERANT },
  RF: { ...FRACTIONAL, ...FREEZER, refrigerants: ['R-404A'], commonSeries: '1 2' },
  RFT: { ...FRACTIONAL, ...FREEZER },
  RRT: { ...FRACTIONAL, ...R134A },
  ARE: { ...A_LINE, ...R134A },
  ASE: { ...A_LINE, ...R22_OR_R404A },
  AFE: { ...A_LINE, ...FREEZER, hasUnknownRatingRefrigerant: true },
};
