import {
  AC_DUTY,
  HIGH_DUTY,
  LOW_DUTY,
  MEDIUM_DUTY,
  POE_OIL,
  UNCONFIRMED_REFRIGERANT,
  shareCode,
  splitCodes,
} from '../fields';
import type { ModelFacts } from '../modelFormat';
import { PROPANE_OIL, type CopelandFamily } from './family';

/** Before POE oil, one body was sold for several refrigerants. */
export const MINERAL_OIL: ModelFacts = { oil: 'Mineral', refrigerants: splitCodes('R-22 R-502 R-12') };
const UNRATED_MINERAL_OIL: ModelFacts = { ...MINERAL_OIL, capacityBtuh: undefined };

const CS: CopelandFamily = {
  ...MEDIUM_DUTY,
  meaning: 'Recip, cooler',
  design: 'reciprocating',
  refrigerants: splitCodes('R-404A R-507A R-22 R-134a'),
  multipliers: 'K',
  commonSizes: '08 10 12 14 18 20 27 33',
  commonSeries: '6',
  ranges: [[3_000, 40_000, 'PFV TF5 TFD']],
  oilCodes: { E: POE_OIL },
};
export const CR: CopelandFamily = {
  ...CS,
  ...AC_DUTY,
  meaning: 'Recip R-22',
  refrigerants: ['R-22'],
  oil: 'Mineral',
  commonSizes: '16 18 20 22 24 26 28 30 32 33 34 35 36 37 38 41 42 47 53 60',
  commonSeries: '6 Q F 7',
  ranges: [[12_000, 72_000, 'PFV TF5 TFD PFJ']],
  oilCodes: {
    E: { ...POE_OIL, refrigerants: ['R-22', 'R-407C'] },
    M: { meaning: 'Mineral oil', isRare: true },
  },
};

const FRACTIONAL = {
  design: 'reciprocating',
  multipliers: 'CK',
  requiresMultiplier: true,
  commonSeries: '1',
  ranges: [[300, 15_000, 'CAA CAV IAA IAV PFA PFV']],
  oilCodes: { E: POE_OIL, U: PROPANE_OIL },
  mineralOilFacts: UNRATED_MINERAL_OIL,
} satisfies Partial<CopelandFamily>;
const A_LINE = {
  multipliers: 'C',
  requiresMultiplier: false,
  commonSeries: '3 4',
  ranges: [[200, 9_900, 'IAA IAV CAA CAV SAA']],
} satisfies Partial<CopelandFamily>;

// In these two groups the oil letter E does not decide the refrigerant. Each size is built for one, and its number is
// the rating on that one: RS40C1E gives 3,990 Btu/h on R-134a, and RS43C1E gives 4,170 on R-404A.
const COOLER: CopelandFamily = {
  ...FRACTIONAL,
  ...MEDIUM_DUTY,
  meaning: 'Recip, cooler',
  refrigerants: splitCodes('R-404A R-134a R-507A R-407C R-22'),
  alternateDuties: [
    { ...MEDIUM_DUTY.ratingPoint, refrigerant: 'R-134a', application: 'medium', capacityFactor: 1 },
  ],
  mineralOilFacts: { ...UNCONFIRMED_REFRIGERANT, oil: 'Mineral', refrigerants: ['R-22'] },
};
const FREEZER: CopelandFamily = {
  ...FRACTIONAL,
  ...LOW_DUTY,
  meaning: 'Recip, freezer',
  refrigerants: ['R-404A', 'R-134a'],
  alternateDuties: [
    { ...LOW_DUTY.ratingPoint, refrigerant: 'R-134a', application: 'low', capacityFactor: 1 },
  ],
};
const HIGH_TEMPERATURE: CopelandFamily = {
  ...FRACTIONAL,
  ...HIGH_DUTY,
  meaning: 'Recip, high temp',
  applications: ['high', 'medium'],
  refrigerants: ['R-134a'],
};
const LOW_OR_MEDIUM: ModelFacts = { applications: ['low', 'medium'] };

export const WELDED_FAMILIES: Record<string, CopelandFamily> = {
  CR,
  QR: {
    ...CR,
    ...UNCONFIRMED_REFRIGERANT,
    isRare: true,
    hasUnknownRating: true,
    multipliers: 'KM',
    requiresMultiplier: true,
    ranges: [[70_000, 160_000, 'TFC TFD']],
  },
  CS,
  CF: {
    ...CS,
    ...LOW_DUTY,
    meaning: 'Recip, freezer',
    refrigerants: ['R-404A'],
    commonSizes: '04 06 09 12',
    mineralOilFacts: UNCONFIRMED_REFRIGERANT,
  },
  RS: { ...COOLER, commonSeries: '1 2' },
  // One RST or RFT model runs on several refrigerants, so its number is no rating on R-134a.
  RST: { ...COOLER, familyGroup: 'RS', alternateDuties: [] },
  JS: COOLER,
  RF: { ...FREEZER, ...LOW_OR_MEDIUM, commonSeries: '1 2' },
  RFT: { ...FREEZER, familyGroup: 'RF', alternateDuties: [] },
  JF: { ...FREEZER, ...LOW_OR_MEDIUM },
  ...shareCode('RR RRT', { ...HIGH_TEMPERATURE, familyGroup: 'RR' }),
  JR: HIGH_TEMPERATURE,
  ARE: { ...HIGH_TEMPERATURE, ...A_LINE },
  ASE: {
    ...COOLER,
    ...A_LINE,
    refrigerants: splitCodes('R-404A R-507A R-407C'),
    mineralOilFacts: { oil: 'Mineral', refrigerants: ['R-22'] },
  },
  AFE: { ...FREEZER, ...A_LINE, hasUnknownRating: true },
  ...shareCode('ARB ART ASB AST AFB AFT', {
    ...FRACTIONAL,
    meaning: 'Recip',
    isRare: true,
    hasUnknownRating: true,
  }),
};
