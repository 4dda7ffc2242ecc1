import {
  ANY_TEXT,
  ELECTRICAL,
  FAMILY,
  UNCONFIRMED_REFRIGERANT,
  defineAcFamilyCode,
  defineDisplacementField,
  definePatternField,
  defineSuffixField,
} from './fields';
import type { BrandNomenclature, FieldCode, ModelField } from './modelFormat';

/** An R-22 family has no refrigerant letter, so it begins with the S of its series. */
const FAMILIES_BY_FIRST_LETTER: Record<string, FieldCode> = {
  S: defineAcFamilyCode('Rotary', 'R-22'),
  A: defineAcFamilyCode('Rotary', 'R-410A'),
  G: defineAcFamilyCode('Rotary', 'R-32'),
  P: defineAcFamilyCode('Rotary', 'R-290'),
  B: defineAcFamilyCode('Rotary', 'R-134a', UNCONFIRMED_REFRIGERANT),
};

/** Two letters follow the displacement. A Danfoss SH has a voltage digit there: `SH295A4`. */
const MOTOR_LAYOUTS: ModelField[][] = [
  // SH295RY-C7PUA
  [
    definePatternField(ELECTRICAL, /[A-Z][VY][A-Z]?/, () => ({ meaning: 'Fixed speed' })),
    defineSuffixField(/[A-Z][3-9]\w{0,4}|[12]/, { hyphenAfter: ANY_TEXT }),
  ],
  // ATH356SDPC9FQ
  [
    definePatternField(ELECTRICAL, /[BCDHRSTU][CDFGKNTW]\w{0,7}/, () => ({
      meaning: 'Motor, design',
      modulation: null,
    })),
  ],
];

export const HIGHLY: BrandNomenclature = {
  name: 'Highly',
  aliases: ['hitachi'],
  defineFormats: () =>
    MOTOR_LAYOUTS.map((motorFields) => ({
      type: 'rotary',
      minimumFieldCount: 3,
      isPermissive: true,
      fields: [
        definePatternField(
          FAMILY,
          /[AGPB]?S[DGLH]|[AG]T[DELH]/,
          (text) => FAMILIES_BY_FIRST_LETTER[text.charAt(0)] ?? null,
        ),
        defineDisplacementField(/\d{3}/),
        ...motorFields,
      ],
    })),
};
