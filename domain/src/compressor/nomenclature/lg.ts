import {
  AC_DUTY,
  CAPACITY,
  ELECTRICAL,
  FAMILY,
  INVERTER,
  REFRIGERANT,
  UNCONFIRMED_REFRIGERANT,
  UNCONFIRMED_SUPPLY,
  UNLISTED_CODE,
  defineAcFamilyCode,
  defineCapacityCode,
  defineCodeField,
  defineDisplacementField,
  defineOpaqueMotorField,
  definePatternField,
  defineRefrigerantCode,
  defineSizeField,
  defineSuffixField,
  defineSupplyCode,
  shareCode,
  splitCodes,
} from './fields';
import type { BrandNomenclature, FieldCode, FormatDefinition } from './modelFormat';

const MOTOR = { ...ELECTRICAL, commonCodes: splitCodes('K R W') };
const SINGLE_PHASE_MOTOR = defineSupplyCode(1, ['208-230'], [], { usesRunCapacitor: true });
const MOTORS: Record<string, FieldCode> = {
  // A data sheet confirms K on a rotary, and none does on a scroll.
  K: { ...SINGLE_PHASE_MOTOR, ...UNCONFIRMED_SUPPLY },
  P: defineSupplyCode(1, [], ['220-240'], { ...UNCONFIRMED_SUPPLY, usesRunCapacitor: true }),
  C: defineSupplyCode(1, ['115'], [], { ...UNCONFIRMED_SUPPLY, usesRunCapacitor: true }),
  R: defineSupplyCode(3, ['208-230'], [], UNCONFIRMED_SUPPLY),
  W: defineSupplyCode(3, ['460'], [], UNCONFIRMED_SUPPLY),
  ...shareCode('D M', { ...INVERTER, meaning: 'Inverter motor' }),
  ...shareCode('H J Q S T U V Y', UNLISTED_CODE),
};
const SCROLL_MOTOR_FIELD = defineCodeField(MOTOR, MOTORS);
const SUFFIX_FIELD = defineSuffixField(/[A-FJMNT][A-H]?/);

const ROTARY_FAMILIES_BY_FIRST_LETTER: Record<string, FieldCode> = {
  G: defineAcFamilyCode('Rotary', 'R-410A'),
  D: defineAcFamilyCode('Rotary', 'R-32'),
  Q: defineAcFamilyCode('Rotary', 'R-22'),
};

function decodeRotaryFamily(text: string): FieldCode | null {
  const family = ROTARY_FAMILIES_BY_FIRST_LETTER[text.charAt(0)] ?? null;
  // No source has a QA or QJ, and LG lists DXT for both R-410A and R-32.
  return family && /^Q[AJ]|X/.test(text) ? { ...family, ...UNCONFIRMED_REFRIGERANT } : family;
}

/** Defines scrolls of which only the layout is known. */
function defineUnsourcedScrollFormat(
  familyPattern: RegExp,
  suffixPresence: 'optional' | 'required',
): FormatDefinition {
  const familyField = definePatternField(FAMILY, familyPattern, () => ({
    ...AC_DUTY,
    meaning: 'Scroll',
    modulation: null,
  }));
  return {
    type: 'scroll',
    minimumFieldCount: suffixPresence === 'required' ? 4 : 3,
    isPermissive: true,
    fields: [
      familyField,
      defineSizeField(/[0-3]\d\d/),
      SCROLL_MOTOR_FIELD,
      { ...SUFFIX_FIELD, presence: suffixPresence },
    ],
  };
}

function defineScrollFormats(): FormatDefinition[] {
  return [
    // ABA051KAB
    {
      type: 'scroll',
      minimumFieldCount: 3,
      fields: [
        defineCodeField(FAMILY, {
          ...shareCode('AB AP AQ AR', defineAcFamilyCode('Scroll', 'R-410A', UNCONFIRMED_REFRIGERANT)),
          ...shareCode('YB YP YR', defineAcFamilyCode('Scroll', 'R-454B')),
          YQ: defineAcFamilyCode('Scroll', 'R-454B', UNCONFIRMED_REFRIGERANT),
        }),
        defineCodeField(
          { label: 'Series', commonCodes: splitCodes('A G M') },
          {
            ...shareCode('A B G H', { meaning: 'Single stage' }),
            M: { meaning: 'Two stage', modulation: 'two_stage' },
          },
        ),
        definePatternField(CAPACITY, /0[1-9]\d/, (text) => defineCapacityCode(Number(text) * 1_000)),
        SCROLL_MOTOR_FIELD,
        SUFFIX_FIELD,
      ],
    },
    // JBA068MAC, YGH275WA
    defineUnsourcedScrollFormat(/[HS][BQR]A|[JT][BPQR][ABCHM]|A[BPQR][CKT]|RJ[AB]|YGH/, 'optional'),
    // HQ028PAA. Two letters, three digits and a letter is a common part number, so these need their suffix.
    defineUnsourcedScrollFormat(/[HS][BQR]/, 'required'),
  ];
}

export const LG: BrandNomenclature = {
  name: 'LG',
  aliases: [],
  defineFormats: () => [
    ...defineScrollFormats(),
    // GKT208MAB. GSH and GSG are Highly's.
    {
      type: 'rotary',
      minimumFieldCount: 3,
      isPermissive: true,
      fields: [
        definePatternField(FAMILY, /[GDQ][AKJPVX][BHNST]?|[GD]ST/, decodeRotaryFamily),
        defineDisplacementField(/[0-5]\d\d/),
        defineCodeField(MOTOR, { ...MOTORS, K: SINGLE_PHASE_MOTOR }),
        SUFFIX_FIELD,
      ],
    },
    // Refrigerator compressors: SQ47LHQM. Those that begin with F or B run on an inverter: FLB075LANA.
    {
      type: 'reciprocating',
      minimumFieldCount: 4,
      isPermissive: true,
      fields: [
        definePatternField(FAMILY, /SQ|M[ABCQ]|LX|N[DS]A?|C[MS]A|F[ABC]|F[LM][A-ES]|B[MS][AGH]/, (text) => ({
          meaning: 'Recip',
          applications: ['low', 'medium', 'high'],
          ...(/^[FB]/.test(text) && INVERTER),
        })),
        defineDisplacementField(/[2-9]\d|[01]\d\d/),
        defineCodeField(REFRIGERANT, {
          L: defineRefrigerantCode('R-134a'),
          N: defineRefrigerantCode('R-600a', UNCONFIRMED_REFRIGERANT),
          P: defineRefrigerantCode('R-290', UNCONFIRMED_REFRIGERANT),
          H: UNLISTED_CODE,
        }),
        defineOpaqueMotorField(/[A-Z]{3}/),
      ],
    },
  ],
};
