import {
  ANY_TEXT,
  APPLICATION,
  ELECTRICAL,
  FAMILY,
  OIL,
  POE_OIL,
  SUFFIX,
  UNLISTED_CODE,
  defineCodeField,
  definePatternField,
  defineSizeField,
  defineSupplyCode,
  shareCode,
} from './fields';
import type { BrandNomenclature, FieldCode, FormatDefinition, ModelField } from './modelFormat';

const MOTOR_SIZE = { label: 'Motor size', hyphenAfter: ANY_TEXT };
const MOTOR_SIZE_FIELD = definePatternField(MOTOR_SIZE, /[1-3]?\d\d|\d/, () => ({ meaning: 'Motor size' }));
/** The earlier generation ends its motor size in `.2`. */
const EARLIER_MOTOR_SIZE_FIELD = definePatternField(MOTOR_SIZE, /\d\d?2/, (text) => ({
  meaning: 'Motor size',
  spelling: `${text.slice(0, -1)}.2`,
}));
const OIL_FIELD = defineCodeField({ ...OIL, presence: 'optional' }, { Y: POE_OIL });
const US_OIL_CODES: Record<string, FieldCode> = {
  Y: POE_OIL,
  A: { meaning: 'AB oil', oil: 'Alkylbenzene' },
  D: { meaning: 'Without oil' },
};
const MOTOR_FIELD = defineCodeField(
  { ...ELECTRICAL, presence: 'optional', hyphenAfter: ANY_TEXT },
  {
    '2EU': defineSupplyCode(1, ['208-230']),
    ...shareCode('2DU 2PU', defineSupplyCode(3, ['208-230'])),
    ...shareCode('4SU 4PU 4DU', defineSupplyCode(3, ['460'])),
    '2NU': defineSupplyCode(3, ['230', '460']),
    ...shareCode('5SU 5PU 20D 20P 25P 35P 40P 40S', UNLISTED_CODE),
  },
);

/** The number names no refrigerant, and does not say whether cylinder unloaders are fitted. */
function defineFormat(familyPattern: RegExp, fields: ModelField[], design = 'Recip'): FormatDefinition {
  const family: FieldCode = { meaning: design, familyGroup: design, modulation: null };
  return {
    type: 'semi_hermetic',
    minimumFieldCount: 1 + fields.filter(({ presence }) => presence === 'required').length,
    bodyFieldCount: 1,
    isPermissive: true,
    fields: [definePatternField(FAMILY, familyPattern, () => family), ...fields],
  };
}

export const BITZER: BrandNomenclature = {
  name: 'Bitzer',
  aliases: [],
  // The family is the cylinder count, a displacement letter and the series.
  defineFormats: () => [
    // 4CES-6Y-2DU
    defineFormat(/[24][B-HJKNPTV]ES|[468][FGHJNPTV]E/, [MOTOR_SIZE_FIELD, OIL_FIELD, MOTOR_FIELD]),
    // 4PCS-15.2Y
    defineFormat(/[248][C-HJKNPTV]CS?/, [EARLIER_MOTOR_SIZE_FIELD, OIL_FIELD, MOTOR_FIELD]),
    // 4H-25.2Y. Without its Y and its punctuation it looks like any short part number, so it then needs the brand name.
    defineFormat(/[46][FGHJNPT]/, [
      EARLIER_MOTOR_SIZE_FIELD,
      { ...OIL_FIELD, presence: 'required' },
      MOTOR_FIELD,
    ]),
    { ...defineFormat(/[46][FGHJNPT]/, [EARLIER_MOTOR_SIZE_FIELD, MOTOR_FIELD]), requiresBrandName: true },
    // HSK5353-35-2NU
    defineFormat(
      /HS[KN]|CS[HW]/,
      [defineSizeField(/[5-9]\d{3}/), MOTOR_SIZE_FIELD, OIL_FIELD, MOTOR_FIELD],
      'Screw',
    ),
    // The US form, 4C1480PL-2NU-Y, has the displacement in digits.
    {
      ...defineFormat(/[2468][BC]/, [
        defineSizeField(/\d{4}/),
        defineCodeField(APPLICATION, {
          ...shareCode<FieldCode>('SL PL', { meaning: 'Low-temp motor', applications: ['low', 'medium'] }),
          ...shareCode<FieldCode>('SH PH', {
            meaning: 'High-temp motor',
            applications: ['medium', 'high', 'ac'],
          }),
        }),
        MOTOR_FIELD,
        definePatternField(
          { ...SUFFIX, hyphenAfter: ANY_TEXT },
          /[YAD][12]?/,
          (text) => US_OIL_CODES[text.charAt(0)] ?? null,
        ),
      ]),
      bodyFieldCount: 2,
    },
  ],
};
