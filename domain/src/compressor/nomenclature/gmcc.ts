import {
  AC_DUTY,
  ANY_TEXT,
  FAMILY,
  INVERTER,
  defineAcFamilyCode,
  defineCodeField,
  defineDisplacementField,
  defineOpaqueMotorField,
  definePatternField,
  defineSeriesField,
  shareCode,
} from './fields';
import type { BrandNomenclature, FieldCode } from './modelFormat';

const R410A = defineAcFamilyCode('Rotary', 'R-410A');
const R22 = defineAcFamilyCode('Rotary', 'R-22');
const FAMILIES_BY_FIRST_LETTER: Record<string, FieldCode> = {
  A: R410A,
  H: R22,
  K: defineAcFamilyCode('Rotary', 'R-32'),
  D: defineAcFamilyCode('Rotary', 'R-290'),
};
const DRIVES_BY_LETTER: Record<string, FieldCode> = {
  D: { ...INVERTER, meaning: 'Inverter motor' },
  ...shareCode('V S', { meaning: 'Fixed speed' }),
};
const DISPLACEMENT_FIELD = defineDisplacementField(/[1-9]\d\d?/);

export const GMCC: BrandNomenclature = {
  name: 'GMCC',
  aliases: ['meizhi'],
  defineFormats: () => [
    // ASG240V1SFT
    {
      type: 'rotary',
      minimumFieldCount: 4,
      isPermissive: true,
      fields: [
        definePatternField(
          FAMILY,
          /[AHKD][ST][KNMFGQ]/,
          (text) => FAMILIES_BY_FIRST_LETTER[text.charAt(0)] ?? null,
        ),
        DISPLACEMENT_FIELD,
        definePatternField(
          { label: 'Motor' },
          /[DEHKNSUV]\d\d?/,
          (text) => DRIVES_BY_LETTER[text.charAt(0)] ?? { meaning: 'Motor', modulation: null },
        ),
        defineOpaqueMotorField(/[A-Z]\w{1,5}/),
      ],
    },
    // PA145G1C-4FT1
    {
      type: 'rotary',
      minimumFieldCount: 3,
      isPermissive: true,
      fields: [
        defineCodeField(FAMILY, {
          PA: R410A,
          PH: R22,
          ...shareCode('PG PJ', { ...AC_DUTY, meaning: 'Rotary' }),
        }),
        DISPLACEMENT_FIELD,
        defineSeriesField(/[GHMSX]\d[A-Z]{1,2}/),
        defineOpaqueMotorField(/\d[A-Z]\w{1,5}/, { hyphenAfter: ANY_TEXT }),
      ],
    },
  ],
};
