import { mapValues } from 'es-toolkit';
import {
  ANY_TEXT,
  FAMILY,
  POE_OIL,
  SIZE,
  defineCapacityCode,
  defineCodeField,
  definePatternField,
  defineSeriesField,
  defineSizeField,
  shareCode,
  splitCodes,
} from '../fields';
import type { FieldCode, FormatDefinition, ModelField } from '../modelFormat';
import { BILL_OF_MATERIAL, ELECTRICAL_FIELDS } from './motors';
import { CR, MINERAL_OIL } from './weldedFamilies';

/** Btu/h on R-22 at 45/130 °F and 60 Hz, by the displacement letter. Motor variants lie within 2% of it. */
const CR_CAPACITIES_BTUH = {
  A: 15_800,
  B: 17_500,
  C: 20_700,
  D: 22_100,
  E: 25_400,
  F: 27_000,
  G: 30_000,
  H: 32_000,
  I: 34_200,
  J: 35_000,
  K: 38_600,
  L: 43_800,
  M: 49_300,
  T: 51_900,
  P: 54_500,
  N: 58_500,
};
const COMMON_HORSEPOWERS =
  '0050 0075 0100 0125 0150 0175 0200 0225 0250 0275 0290 0300 0325 0350 0400 0450 0500';

/** Hundredths of a horsepower. On a model with POE oil, E replaces the last digit: `0225` becomes `022E`. */
function defineHorsepowerField(pattern: RegExp, poeOilCode: FieldCode = POE_OIL): ModelField {
  const commonCodes = splitCodes(COMMON_HORSEPOWERS).flatMap((text) => [text, `${text.slice(0, 3)}E`]);
  return definePatternField({ label: 'Horsepower', hyphenAfter: ANY_TEXT, commonCodes }, pattern, (text) => {
    const digits = commonCodes.find((code) => code.startsWith(text.slice(0, 3))) ?? text.replace('E', '0');
    return {
      ...(text.endsWith('E') && poeOilCode),
      meaning: `${Number(digits) / 100} hp${text.endsWith('E') ? ' POE oil' : ''}`,
      isRare: !commonCodes.includes(text),
    };
  });
}

/** Defines the welded models whose number is horsepower: `CRNQ-0500-TFD-556`, `REK3-0125-PFV`. */
export function defineLegacyWeldedFormats(): FormatDefinition[] {
  return [
    {
      type: 'reciprocating',
      minimumFieldCount: 4,
      fields: [
        defineCodeField(FAMILY, { CR }),
        defineCodeField(SIZE, {
          ...mapValues(CR_CAPACITIES_BTUH, defineCapacityCode),
          Z: { meaning: 'Size Z' },
        }),
        defineSeriesField(/[1-6Q]/),
        defineHorsepowerField(/0[1-5]\d[\dE]/, CR.oilCodes.E),
        { ...ELECTRICAL_FIELDS.reciprocating, commonCodes: splitCodes('PFV TF5 TFD PFJ') },
        BILL_OF_MATERIAL,
      ],
    },
    {
      type: 'reciprocating',
      minimumFieldCount: 4,
      isPermissive: true,
      fields: [
        defineCodeField(
          FAMILY,
          shareCode('JF JR JS RE RF RR RS BR SR SS YR', { ...MINERAL_OIL, meaning: 'Recip' }),
        ),
        defineSizeField(/[A-Z]/),
        defineSeriesField(/[1-9]/),
        defineHorsepowerField(/[01]\d\d[\dE]/, { ...POE_OIL, refrigerants: [] }),
        { ...ELECTRICAL_FIELDS.reciprocating, commonCodes: splitCodes('IAA IAV CAA CAV PFV TFC') },
        BILL_OF_MATERIAL,
      ],
    },
  ];
}
