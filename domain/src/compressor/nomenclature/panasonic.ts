import {
  FAMILY,
  INVERTER,
  UNCONFIRMED_REFRIGERANT,
  defineAcFamilyCode,
  defineDisplacementField,
  defineOpaqueMotorField,
  definePatternField,
  defineSeriesField,
  defineSizeField,
  shareCode,
} from './fields';
import type { BrandNomenclature, FieldCode } from './modelFormat';

const FAMILIES_BY_FIRST_DIGIT: Record<string, FieldCode> = {
  2: defineAcFamilyCode('Rotary', 'R-22'),
  5: defineAcFamilyCode('Rotary', 'R-410A'),
  7: defineAcFamilyCode('Rotary', 'R-290'),
  4: defineAcFamilyCode('Rotary', 'R-407C', UNCONFIRMED_REFRIGERANT),
  9: defineAcFamilyCode('Rotary', 'R-32', UNCONFIRMED_REFRIGERANT),
};
const DRIVES_BY_LETTER: Record<string, FieldCode> = {
  ...shareCode('D E', { meaning: 'Fixed speed' }),
  ...shareCode('X Z', { ...INVERTER, meaning: 'Inverter motor' }),
};

function decodeRotaryFamily(text: string): FieldCode | null {
  return FAMILIES_BY_FIRST_DIGIT[text.charAt(0)] ?? null;
}

export const PANASONIC: BrandNomenclature = {
  name: 'Panasonic',
  aliases: ['matsushita', 'sanyo'],
  defineFormats: () => [
    // 5KS170EBA21
    {
      type: 'rotary',
      minimumFieldCount: 4,
      isPermissive: true,
      fields: [
        definePatternField(FAMILY, /[24579][SRPKVJ][SD]/, decodeRotaryFamily),
        defineDisplacementField(/\d{3}/),
        definePatternField(
          { label: 'Motor' },
          /[A-Z]/,
          (text) => DRIVES_BY_LETTER[text] ?? { meaning: 'Motor', modulation: null },
        ),
        defineOpaqueMotorField(/[A-Z]{1,2}|[A-Z]{2}\d\d/),
      ],
    },
    // 2P17S225ANQ
    {
      type: 'rotary',
      minimumFieldCount: 4,
      isPermissive: true,
      fields: [
        definePatternField(FAMILY, /2[RPKVJ]/, decodeRotaryFamily),
        defineSizeField(/[1-5]\d/),
        defineSeriesField(/[CST]/),
        defineOpaqueMotorField(/\d\w\d\w{1,7}/),
      ],
    },
    // C-SBR180H16A, a scroll first sold as Sanyo
    {
      type: 'scroll',
      minimumFieldCount: 3,
      isPermissive: true,
      fields: [
        definePatternField(FAMILY, /CS[BCD][NPRS]?/, (text) => ({
          meaning: 'Scroll',
          spelling: `C-${text.slice(1)}`,
          modulation: null,
        })),
        defineSizeField(/\d{3}/),
        defineOpaqueMotorField(/[HL]\d\d?[A-Z]/),
      ],
    },
  ],
};
