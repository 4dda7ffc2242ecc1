import {
  ANY_TEXT,
  APPLICATION,
  CAPACITY,
  FAMILY,
  OIL,
  POE_OIL,
  SERIES,
  defineCapacityCode,
  defineCodeField,
  definePatternField,
  defineSeriesField,
  defineSizeField,
  defineSuffixField,
  shareCode,
  splitCodes,
} from '../fields';
import type { FieldCode, FormatDefinition, ModelField } from '../modelFormat';
import { ELECTRICAL_FIELDS } from './motors';
import { MINERAL_OIL } from './weldedFamilies';

/** The oil decides which refrigerants are possible. */
const REFRIGERANT_OIL = { ...OIL, isCritical: true };
const POE_OIL_CODE: FieldCode = {
  ...POE_OIL,
  refrigerants: splitCodes('R-404A R-507A R-407A R-407C R-407F R-448A R-449A R-22 R-134a R-502 R-12'),
};
const MINERAL_OIL_CODE: FieldCode = { ...MINERAL_OIL, meaning: 'Mineral oil', capacityBtuh: undefined };
/** Service replacements end in A or L. The catalog lists them without their oil or refrigerant. */
const SERVICE_OIL_CODES = shareCode('A L', { meaning: 'Oil', capacityBtuh: undefined });

/** Motors go up in small steps to 10 hp, then in whole horsepower. Other digits are a serial or part number. */
const HORSEPOWER_PATTERN = /00[2-7]|0[1-9][0-25-7]|10[01]|1[2579]0|2[27]0|[2-6][05]0/;

/** `-075E`: tenths of a horsepower, then the oil. A mineral-oil model has another digit in place of the letter. */
const HORSEPOWER_FIELDS = [
  definePatternField({ label: 'Horsepower', hyphenAfter: /^.{4}$/ }, HORSEPOWER_PATTERN, () => ({
    meaning: 'Motor size',
  })),
  defineCodeField(REFRIGERANT_OIL, {
    E: POE_OIL_CODE,
    ...shareCode('0 1 2 3 5 6', MINERAL_OIL_CODE),
    ...SERVICE_OIL_CODES,
  }),
];

/**
 * `F33KE`: the rating condition, the capacity and the oil. The number after F or S is rated on R-404A. After R it is
 * rated on R-22 for some models and on R-134a for others, so it yields no nominal rating.
 */
const CAPACITY_FIELDS = [
  defineCodeField(APPLICATION, {
    // On R-134a, a freezer model serves the warmer applications.
    F: {
      meaning: 'Low-temp rating',
      applications: ['low', 'medium', 'high'],
      ratingPoint: { evaporatingTempF: -25, condensingTempF: 105 },
    },
    S: {
      meaning: 'Medium temp',
      applications: ['medium'],
      ratingPoint: { evaporatingTempF: 20, condensingTempF: 120 },
    },
    R: { meaning: 'High-temp rating', applications: ['medium', 'high', 'ac'] },
  }),
  definePatternField(CAPACITY, /[1-9]\d[KM]/, (text) =>
    defineCapacityCode(parseInt(text, 10) * (text.endsWith('K') ? 1_000 : 10_000)),
  ),
  defineCodeField(REFRIGERANT_OIL, { E: POE_OIL_CODE, 0: MINERAL_OIL_CODE, ...SERVICE_OIL_CODES }),
];

/** The number does not say whether cylinder unloaders are fitted, so only a digital model has a known modulation. */
const DISCUS_FIELDS = [
  defineCodeField(
    FAMILY,
    shareCode('2D 3D 4D 6D 8D 9D', { meaning: 'Discus', familyGroup: 'Discus', modulation: null }),
  ),
  defineSizeField(/[A-HJ-NP-Y]/),
  definePatternField({ ...SERIES, isCritical: true }, /[1-9ADFHNPX]/, (text) =>
    text === 'D' ? { meaning: 'Digital', modulation: 'digital' } : { meaning: `Series ${text}` },
  ),
];
/** The A that takes the place of the hyphen in `3DA3A075E`. Models with and without it share their keys. */
const VALVE_SERIES_FIELD = defineCodeField(
  { ...SERIES, presence: 'optional' },
  { A: { meaning: 'Series A', keyText: '', isRare: true } },
);
const COPELAMETIC_FIELDS = [
  defineCodeField(
    FAMILY,
    shareCode('HA KA KW EA ER EW 3A 3R LA LW NR MR 9R 9T 4R 6R 6T 8R', {
      meaning: 'Copelametic',
      familyGroup: 'Copelametic',
      modulation: null,
    }),
  ),
  defineSizeField(/[A-HJ-NP-Y]/),
  defineSeriesField(/[1-7ABC]/),
];

/** Defines Discus (`3DB3F33KE-TFC`, earlier `3DB3-075E-TFC`) and Copelametic (`KAGB-005E-CAV`). */
export function defineSemiHermeticFormats(): FormatDefinition[] {
  const rows: [frameFields: ModelField[], commonElectricalCodes: string][] = [
    [[...DISCUS_FIELDS, ...CAPACITY_FIELDS], 'TFC TFD TSK TFE'],
    [[...DISCUS_FIELDS, VALVE_SERIES_FIELD, ...HORSEPOWER_FIELDS], 'TFC TFD TSK TFE'],
    [[...COPELAMETIC_FIELDS, ...HORSEPOWER_FIELDS], 'TAC TAD CAV CAB IAA TFC TFD TSK'],
  ];
  return rows.map(([frameFields, commonElectricalCodes]) => ({
    type: 'semi_hermetic',
    minimumFieldCount: frameFields.length,
    bodyFieldCount: 2,
    isPermissive: true,
    fields: [
      ...frameFields,
      { ...ELECTRICAL_FIELDS.semiHermetic, commonCodes: splitCodes(commonElectricalCodes) },
      defineSuffixField(/[\dA-C]\d\d/, { hyphenAfter: ANY_TEXT }),
    ],
  }));
}
