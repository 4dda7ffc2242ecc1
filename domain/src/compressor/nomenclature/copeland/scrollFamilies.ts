import { AC_DUTY, POE_OIL, UNCONFIRMED_REFRIGERANT, shareCode, splitCodes } from '../fields';
import type { AlternateDuty, ModelFacts } from '../modelFormat';
import { PROPANE_OIL, type CapacityRange, type CopelandFamily } from './family';

const LARGE_SCROLL_CODES = 'TW5 TWD TE5 TED TWC TEC TF5 TFD TWE TEE';
// No size lies in the 500s, so `ZP540K5E` is recognized as a misread `ZPS40K5E`.
const AC_SCROLL_RANGES: CapacityRange[] = [
  [10_000, 71_000, 'PFV TF5 TFD PFJ TFE'],
  [72_000, 99_000, 'TF5 TFD TFE'],
  [100_000, 149_000, 'TF5 TFD TFE', '13CFWZ'],
  [150_000, 499_000, LARGE_SCROLL_CODES, '13CWZ'],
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
const TWO_STAGE = { modulation: 'two_stage', commonSizes: '20 21 26 30 31 35 40 42 49 51 54 60 67' } as const;
const RARE_VARIANT = { ...UNCONFIRMED_REFRIGERANT, isRare: true };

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
  oilCodes: { E: POE_OIL },
};
const ZR: CopelandFamily = {
  ...ZP,
  meaning: 'Scroll R-22',
  refrigerants: ['R-22'],
  oil: 'Mineral',
  commonSizes:
    '16 18 21 22 24 25 26 28 30 32 34 36 38 40 42 44 46 47 48 49 54 57 61 68 72 81 94 108 125 144 160 190 250 310 380',
  commonSeries: '5 3 C A',
  oilCodes: { E: { ...POE_OIL, refrigerants: ['R-22', 'R-407C'] } },
};
const YA: CopelandFamily = { ...ZP, meaning: 'Scroll R-454B', refrigerants: ['R-454B'], commonSeries: '1' };
const YP: CopelandFamily = {
  ...YA,
  meaning: 'Scroll R-32',
  refrigerants: ['R-32'],
  oil: null,
  oilCodes: { T: { meaning: 'Oil for R-32' }, E: POE_OIL },
};

const COOLER_POINT = { evaporatingTempF: 20, condensingTempF: 120 };
const FREEZER_POINT = { evaporatingTempF: -25, condensingTempF: 105 };
const R22_ONLY: ModelFacts = { refrigerants: ['R-22'], oil: 'Mineral' };

/** A ZF in a cooler delivers 2.24 to 2.53 times its number. */
function defineCoolerDuty(refrigerant: string): AlternateDuty {
  return { ...COOLER_POINT, refrigerant, application: 'medium', capacityFactor: 2.37 };
}

const COOLER_RANGES: CapacityRange[] = [
  [3_000, 42_000, 'PFV TF5 TFD TFE'],
  [43_000, 99_000, 'TF5 TFD TFC TWC TWD TFE'],
];
const LARGE_COOLER_CODES = 'TWC TWD TFD TWE';

const ZS: CopelandFamily = {
  meaning: 'Scroll, cooler',
  design: 'scroll',
  applications: ['medium', 'high'],
  ratingPoint: COOLER_POINT,
  refrigerants: splitCodes('R-404A R-507A R-407A R-407C R-448A R-449A R-22 R-134a'),
  multipliers: 'KM',
  commonSizes: '09 11 13 15 19 21 26 29 30 33 38 45 56 75 92',
  commonSeries: 'A 4',
  // 11M is the only larger size, so `ZS106KQE` (a misread `ZSI06KQE`) is no valid model.
  ranges: [...COOLER_RANGES, [110_000, 110_000, LARGE_COOLER_CODES]],
  oilCodes: { E: POE_OIL, U: PROPANE_OIL },
  mineralOilFacts: R22_ONLY,
};
const ZB: CopelandFamily = {
  ...ZS,
  applications: ['medium'],
  commonSizes: '10 11 13 14 15 19 21 26 29 30 38 42 45 48 50 57 58 66 76 88 95 114',
  commonSeries: 'C 5 A Q',
  ranges: [...COOLER_RANGES, [100_000, 220_000, LARGE_COOLER_CODES]],
  mineralOilFacts: {
    ...R22_ONLY,
    alternateDuties: [
      { ...AC_DUTY.ratingPoint, refrigerant: 'R-22', application: 'high', capacityFactor: 1.5 },
    ],
  },
};
const ZF: CopelandFamily = {
  ...ZS,
  meaning: 'Scroll, freezer',
  applications: ['low'],
  ratingPoint: FREEZER_POINT,
  alternateDuties: [
    { ...FREEZER_POINT, refrigerant: 'R-22', application: 'low', capacityFactor: 0.97 },
    defineCoolerDuty('R-404A'),
    defineCoolerDuty('R-22'),
  ],
  multipliers: 'K',
  commonSizes: '06 08 09 11 13 15 18 24 25 28 33 34 40 41 48 49 54',
  commonSeries: '4 V 5',
  ranges: [
    [3_000, 23_000, 'PFV TF5 TFD TFC TFE'],
    [24_000, 60_000, 'TWC TWD TFC TFD TF5 TWE'],
  ],
  seriesCodes: { V: { meaning: 'Vapor injection', modulation: 'vapor_injected', alternateDuties: [] } },
};

/** A scroll of which sources give little more than the name. */
const UNRATED: CopelandFamily = {
  meaning: 'Scroll',
  design: 'scroll',
  isRare: true,
  hasUnknownRating: true,
  modulation: null,
  multipliers: 'KMH',
  requiresMultiplier: true,
  commonSeries: 'C',
  seriesCodes: { S: { meaning: 'Series S' } },
  ranges: [[3_000, 990_000, 'TFD TF5 PFV']],
  oilCodes: { E: POE_OIL, ...shareCode('P T U G', { meaning: 'Oil' }) },
};
const VAPOR_INJECTED: CopelandFamily = {
  ...UNRATED,
  meaning: 'Vapor injection',
  modulation: 'vapor_injected',
};

export const SCROLL_FAMILIES: Record<string, CopelandFamily> = {
  ZP,
  ZPS: { ...ZP, ...TWO_STAGE, meaning: '2-stage R-410A', commonSeries: '5 6 4 7' },
  ZPD: { ...ZP, meaning: 'Digital R-410A', modulation: 'digital' },
  ZPT: { ...ZP, ...TANDEM, meaning: 'Tandem R-410A' },
  ZPDT: { ...ZP, ...TANDEM, meaning: 'Digital tandem', modulation: 'digital', multipliers: 'MK' },
  ...shareCode('ZPU ZPY', { ...ZP, ...TANDEM, ...RARE_VARIANT, meaning: 'Tandem R-410A' }),
  ZR,
  ZRS: { ...ZR, ...TWO_STAGE, ...UNCONFIRMED_REFRIGERANT, meaning: '2-stage R-22' },
  ZRD: { ...ZR, meaning: 'Digital R-22', modulation: 'digital' },
  ZRT: { ...ZR, ...UNCONFIRMED_REFRIGERANT, ...TANDEM, meaning: 'Tandem R-22' },
  ...shareCode('ZRU ZRY', { ...ZR, ...TANDEM, ...RARE_VARIANT, meaning: 'Tandem R-22' }),
  YA,
  YAS: { ...YA, ...TWO_STAGE, ...UNCONFIRMED_REFRIGERANT, meaning: '2-stage R-454B' },
  YAD: { ...YA, ...UNCONFIRMED_REFRIGERANT, meaning: 'Digital R-454B', modulation: 'digital' },
  YAT: { ...YA, ...TANDEM, ...RARE_VARIANT, meaning: 'Tandem R-454B' },
  YP,
  YPS: { ...YP, ...TWO_STAGE, ...UNCONFIRMED_REFRIGERANT, meaning: '2-stage R-32' },
  YPD: { ...YP, ...RARE_VARIANT, meaning: 'Digital R-32', modulation: 'digital' },
  YPT: { ...YP, ...TANDEM, ...RARE_VARIANT, meaning: 'Tandem R-32' },
  ZB,
  ZBD: { ...ZB, meaning: 'Digital, cooler', modulation: 'digital' },
  ZS,
  ZF,
  ZFD: {
    ...ZF,
    meaning: 'Digital, freezer',
    modulation: 'digital',
    alternateDuties: [],
    seriesCodes: { V: { meaning: 'Vapor injection' } },
  },
  ...shareCode('ZFI ZHI VRI VPI', VAPOR_INJECTED),
  ...shareCode('VR VP ZW ZH ZRH ZRHV ZBH ZFH ZSI YB YF YH', UNRATED),
};
