import {
  AC_DUTY,
  FAMILY,
  INVERTER,
  MEDIUM_DUTY,
  UNCONFIRMED_REFRIGERANT,
  defineAcFamilyCode,
  defineCodeField,
  defineOpaqueMotorField,
  defineSeriesField,
  defineSizeField,
  shareCode,
  splitCodes,
} from '../fields';
import type { FieldCode, FormatDefinition, ModelField } from '../modelFormat';
import { APPROVAL_INDEX, defineFormat, defineRangeField } from './layout';

const UNCONFIRMED_PVE = { ...UNCONFIRMED_REFRIGERANT, oil: 'PVE' };
const UNCONFIRMED_POE = { ...UNCONFIRMED_REFRIGERANT, oil: 'POE' };
const LARGE_SCROLL_SUFFIX = /[ACEMPQRVW][ABCGILM]|[ACEMPQRVW][ABCL][ABCEFGIM]/;

const H_SERIES: Record<string, FieldCode> = {
  ...shareCode(
    'HRM HLM HCM',
    defineAcFamilyCode('Scroll', 'R-22', { oil: 'Alkylbenzene', familyGroup: 'H' }),
  ),
  ...shareCode(
    'HRP HLP HCP',
    defineAcFamilyCode('Scroll', 'R-407C', { ...UNCONFIRMED_PVE, familyGroup: 'H' }),
  ),
  ...shareCode(
    'HRH HLH HLJ HCJ',
    defineAcFamilyCode('Scroll', 'R-410A', { ...UNCONFIRMED_PVE, familyGroup: 'H' }),
  ),
};
const H_SERIES_SIZES =
  '021 025 029 031 032 034 036 038 039 040 041 042 044 045 047 048 049 051 054 056 058 060 061 068 072 075 078 081 083 091 094 106 109 120 121';

const COOLER: FieldCode = { ...MEDIUM_DUTY, meaning: 'Scroll, cooler', familyGroup: 'ML' };
const COOLER_SERIES: Record<string, FieldCode> = {
  MLZ: { ...COOLER, refrigerants: splitCodes('R-404A R-407A R-22 R-134a') },
  MLM: { ...COOLER, ...UNCONFIRMED_REFRIGERANT, refrigerants: ['R-22'] },
};

const LARGE_SERIES: Record<string, FieldCode> = {
  SM: defineAcFamilyCode('Scroll', 'R-22', { oil: 'Mineral' }),
  SY: defineAcFamilyCode('Scroll', 'R-22', { ...UNCONFIRMED_POE, familyGroup: 'SM' }),
  SZ: defineAcFamilyCode('Scroll', 'R-407C', { ...UNCONFIRMED_POE, familyGroup: 'SM' }),
  SH: defineAcFamilyCode('Scroll', 'R-410A', { oil: 'POE' }),
  DSH: {
    ...AC_DUTY,
    meaning: 'Scroll, A/C',
    familyGroup: 'SH',
    refrigerants: splitCodes('R-410A R-454B R-452B'),
    oil: 'POE',
  },
};
const LARGE_SIZES =
  '084 090 100 105 110 112 115 120 124 125 140 147 148 160 161 175 180 184 185 240 295 300 380 381 485 600';

/** Defines `HRM038U1LP6`. */
function defineSmallScrollFormat(
  families: Record<string, FieldCode>,
  sizeField: ModelField,
): FormatDefinition {
  const frameFields = [defineCodeField(FAMILY, families), sizeField, defineSeriesField(/[TU]/)];
  return defineFormat('scroll', frameFields, '1 2 4 7', /L[PCTQ]?|L[PCTQ]\dA?/);
}

/** Defines `SM090S4VC`. */
function defineLargeScrollFormat(
  families: Record<string, FieldCode>,
  sizeField: ModelField,
): FormatDefinition {
  return defineFormat(
    'scroll',
    [defineCodeField(FAMILY, families), sizeField, APPROVAL_INDEX],
    '3 4 7',
    LARGE_SCROLL_SUFFIX,
  );
}

export function defineScrollFormats(): FormatDefinition[] {
  return [
    defineSmallScrollFormat(H_SERIES, defineRangeField(H_SERIES_SIZES, 1_000)),
    // Published ratings are 94-97% of the number.
    defineSmallScrollFormat(
      COOLER_SERIES,
      defineRangeField('015 019 021 026 030 038 042 045 048 058 066 076', 950),
    ),
    defineSmallScrollFormat(
      { HHP: { ...defineAcFamilyCode('Scroll', 'R-407C', { heatPumpRated: true }), isRare: true } },
      defineRangeField('015 019 021 026 030 038 045'),
    ),
    defineSmallScrollFormat(
      { LLZ: { meaning: 'Scroll', modulation: null, isRare: true } },
      defineRangeField('013 015 018 024 033 034'),
    ),
    defineLargeScrollFormat(LARGE_SERIES, defineRangeField(LARGE_SIZES, 1_000)),
    defineLargeScrollFormat(
      shareCode('DSF WSH', { ...AC_DUTY, meaning: 'Scroll, A/C', isRare: true }),
      defineRangeField(LARGE_SIZES),
    ),
    // VZH088AGANA
    {
      type: 'scroll',
      minimumFieldCount: 2,
      isPermissive: true,
      fields: [
        defineCodeField(FAMILY, {
          VZH: defineAcFamilyCode('Scroll', 'R-410A', INVERTER),
          ...shareCode(
            'VRJ VSH',
            defineAcFamilyCode('Scroll', 'R-410A', { ...INVERTER, ...UNCONFIRMED_REFRIGERANT }),
          ),
        }),
        defineSizeField(/[01]\d\d/),
        defineOpaqueMotorField(/[A-Z]{1,5}/, { presence: 'optional' }),
      ],
    },
  ];
}
