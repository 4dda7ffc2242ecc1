import {
  AC_DUTY,
  CAPACITY,
  DIGIT,
  ELECTRICAL,
  FAMILY,
  MEDIUM_DUTY,
  SERIES,
  UNCONFIRMED_REFRIGERANT,
  UNCONFIRMED_SUPPLY,
  defineCapacityCode,
  defineCodeField,
  definePatternField,
  defineSeriesField,
  defineSuffixField,
  defineSupplyCode,
  splitCodes,
} from './fields';
import type { BrandNomenclature, FieldCode, ModelField, FormatDefinition } from './modelFormat';

const VOLTAGE_FIELD = defineCodeField(
  { ...ELECTRICAL, label: 'Voltage', hyphenAfter: /\d$/ },
  {
    1: defineSupplyCode(1, ['208-230'], [], { usesRunCapacitor: true }),
    2: defineSupplyCode(3, ['208-230']),
    3: defineSupplyCode(3, ['200-230']),
    4: defineSupplyCode(3, ['460'], ['400']),
    5: defineSupplyCode(1, [], ['220-240'], UNCONFIRMED_SUPPLY),
    6: defineSupplyCode(3, [], ['230'], UNCONFIRMED_SUPPLY),
    7: defineSupplyCode(3, ['575'], [], UNCONFIRMED_SUPPLY),
    9: defineSupplyCode(3, ['380'], [], UNCONFIRMED_SUPPLY),
  },
);

function defineAcScroll(refrigerant: string, oil: string): FieldCode {
  return { ...AC_DUTY, meaning: `Scroll ${refrigerant}`, refrigerants: [refrigerant], oil };
}

const H_SERIES_R22 = defineAcScroll('R-22', 'Alkylbenzene');
const H_SERIES_R407C = { ...defineAcScroll('R-407C', 'PVE'), ...UNCONFIRMED_REFRIGERANT };
const H_SERIES_R410A = { ...defineAcScroll('R-410A', 'PVE'), ...UNCONFIRMED_REFRIGERANT };

/** Defines a three-digit size between the first and last of `commonSizes`. */
function defineSizeField(commonSizes: string, btuhPerUnit: number | null): ModelField {
  const commonCodes = splitCodes(commonSizes);
  return definePatternField({ ...CAPACITY, commonCodes }, [[DIGIT, DIGIT, DIGIT]], (text) => {
    if (text < commonSizes.slice(0, 3) || text > commonSizes.slice(-3)) return null;
    return btuhPerUnit === null
      ? { meaning: `Size ${Number(text)}` }
      : defineCapacityCode(Number(text) * btuhPerUnit);
  });
}

function defineFormat(
  type: FormatDefinition['type'],
  frameFields: ModelField[],
  commonVoltageCodes: string,
  suffixShapes: string[][],
): FormatDefinition {
  const voltageField = { ...VOLTAGE_FIELD, commonCodes: splitCodes(commonVoltageCodes) };
  return {
    type,
    minimumFieldCount: 2,
    fields: [...frameFields, voltageField, defineSuffixField(suffixShapes)],
  };
}

/** The approval index is on the plate (`SM090S4VC`) and not in the order form (`SM090-4VI`). */
const APPROVAL_INDEX = definePatternField(
  { ...SERIES, presence: 'optional', isCritical: true },
  [['ABCST']],
  (text) => ({
    meaning: `Series ${text}`,
    keyText: '',
  }),
);
const SMALL_SCROLL_SUFFIXES = [['L'], ['L', 'PCTQ'], ['L', 'PCTQ', DIGIT], ['L', 'PCTQ', DIGIT, 'A']];
const REFRIGERATION_SUFFIXES = [
  ['L', 'BR', DIGIT],
  ['L', 'BR', DIGIT, 'AB'],
  ['V', 'IM'],
];

/** Each size has one displacement code, which the order form (`MTZ160-4`) omits. */
function defineManeuropFormat(sizes: string, commonVoltageCodes: string): FormatDefinition {
  return defineFormat(
    'reciprocating',
    [
      defineCodeField(FAMILY, {
        MT: {
          ...AC_DUTY,
          ...UNCONFIRMED_REFRIGERANT,
          meaning: 'Recip R-22',
          applications: ['ac', 'medium'],
          refrigerants: ['R-22'],
          oil: 'Mineral',
        },
        MTZ: {
          ...AC_DUTY,
          meaning: 'Recip, POE oil',
          familyGroup: 'MT',
          applications: ['ac', 'medium', 'low'],
          refrigerants: splitCodes('R-407C R-404A R-507A R-134a R-502'),
          oil: 'POE',
        },
      }),
      defineCodeField(
        CAPACITY,
        Object.fromEntries(
          splitCodes(sizes).flatMap((keyText) => {
            const size = parseInt(keyText, 10);
            const code = { ...defineCapacityCode(size * 1_000), keyText };
            return [keyText, String(size), String(size).padStart(3, '0')].map((text) => [text, code]);
          }),
        ),
      ),
    ],
    commonVoltageCodes,
    [
      ['V', 'EIM'],
      ['ABCD', 'V', 'EIM'],
    ],
  );
}

export const DANFOSS: BrandNomenclature = {
  name: 'Danfoss',
  aliases: ['maneurop'],
  defineFormats: () => [
    defineFormat(
      'scroll',
      [
        defineCodeField(FAMILY, {
          HRM: H_SERIES_R22,
          HLM: H_SERIES_R22,
          HCM: H_SERIES_R22,
          HRP: H_SERIES_R407C,
          HLP: H_SERIES_R407C,
          HCP: H_SERIES_R407C,
          HRH: H_SERIES_R410A,
          HLH: H_SERIES_R410A,
          HLJ: H_SERIES_R410A,
          HCJ: H_SERIES_R410A,
        }),
        defineSizeField(
          '021 025 029 031 032 034 036 038 039 040 041 042 044 045 047 048 049 051 054 056 058 060 061 068 072 075 078 081 083 091 094 106 109 120 121',
          1_000,
        ),
        defineSeriesField('TU'),
      ],
      '1 2 4 7',
      SMALL_SCROLL_SUFFIXES,
    ),
    defineFormat(
      'scroll',
      [
        defineCodeField(FAMILY, {
          MLZ: {
            ...MEDIUM_DUTY,
            meaning: 'Scroll, cooler',
            refrigerants: splitCodes('R-404A R-407A R-22 R-134a'),
          },
          MLM: {
            ...MEDIUM_DUTY,
            ...UNCONFIRMED_REFRIGERANT,
            meaning: 'Scroll, cooler',
            refrigerants: ['R-22'],
          },
        }),
        // Published ratings are 94-97% of the number.
        defineSizeField('015 019 021 026 030 038 042 045 048 058 066 076', 950),
        defineSeriesField('T'),
      ],
      '1 2 4 7',
      SMALL_SCROLL_SUFFIXES,
    ),
    defineFormat(
      'scroll',
      [
        defineCodeField(FAMILY, {
          SM: defineAcScroll('R-22', 'Mineral'),
          SY: { ...defineAcScroll('R-22', 'POE'), ...UNCONFIRMED_REFRIGERANT },
          SZ: { ...defineAcScroll('R-407C', 'POE'), ...UNCONFIRMED_REFRIGERANT },
          SH: defineAcScroll('R-410A', 'POE'),
          DSH: {
            ...defineAcScroll('R-410A', 'POE'),
            meaning: 'Scroll, A/C',
            refrigerants: splitCodes('R-410A R-454B R-452B'),
          },
        }),
        defineSizeField(
          '084 090 100 105 110 112 115 120 124 125 140 147 148 160 161 175 180 184 185 240 295 300 380 381 485 600',
          1_000,
        ),
        APPROVAL_INDEX,
      ],
      '3 4 7',
      [
        ['ACMPQRVW', 'ABCILM'],
        ['ACMPQRVW', 'ABCL', 'ABCEFIM'],
      ],
    ),
    defineManeuropFormat('18JA 22JC 28JE 32JF 36JG 40JH 44HJ 45HJ 50HK 51HK 56HL 57HL 64HM 65HM', '1 3 4 7'),
    defineManeuropFormat('72HN 73HN 80HP 81HP 100HS 125HU 144HV 160HW', '3 4 7'),
    defineFormat(
      'reciprocating',
      [
        defineCodeField(FAMILY, {
          NTZ: { meaning: 'Recip, freezer', applications: ['low'], refrigerants: ['R-404A'], oil: 'POE' },
        }),
        defineSizeField('048 068 096 108 136 215 271', null),
        APPROVAL_INDEX,
      ],
      '1 3 4',
      REFRIGERATION_SUFFIXES,
    ),
    defineFormat(
      'reciprocating',
      [
        defineCodeField(FAMILY, {
          MPZ: { ...MEDIUM_DUTY, meaning: 'Recip, cooler', refrigerants: ['R-404A'] },
        }),
        defineSizeField('038 048 054 061 068 086 108 122 136', null),
        APPROVAL_INDEX,
      ],
      '1 3 4',
      REFRIGERATION_SUFFIXES,
    ),
  ],
};
