import {
  FAMILY,
  INVERTER,
  REFRIGERANT,
  SIZE,
  SUFFIX,
  UNCONFIRMED_REFRIGERANT,
  defineCodeField,
  definePatternField,
  defineRefrigerantCode,
  defineSizeField,
  shareCode,
} from './fields';
import type { BrandNomenclature, FieldCode, FormatDefinition, ModelFacts, ModelField } from './modelFormat';

// Secop calls these "primarily" low temperature, and they are also found in coolers.
const LOW: ModelFacts = { applications: ['low', 'medium'] };
const MEDIUM: ModelFacts = { applications: ['medium'] };
const HIGH: ModelFacts = { applications: ['high', 'medium'] };
const ANY_TEMPERATURE: ModelFacts = { applications: ['low', 'medium', 'high'] };

const R134A_UNIVERSAL = shareCode('G GH', defineRefrigerantCode('R-134a', ANY_TEMPERATURE));
const REFRIGERANT_CODES: Record<string, FieldCode> = {
  ...R134A_UNIVERSAL,
  ...shareCode('F FT', defineRefrigerantCode('R-134a', LOW)),
  MF: defineRefrigerantCode('R-134a', MEDIUM),
  CL: defineRefrigerantCode('R-404A R-507A', LOW),
  DL: defineRefrigerantCode('R-404A R-507A', HIGH),
  ML: defineRefrigerantCode('R-404A R-507A', { ...ANY_TEMPERATURE, ...UNCONFIRMED_REFRIGERANT }),
  ...shareCode('CN CNL', defineRefrigerantCode('R-290', LOW)),
  MN: defineRefrigerantCode('R-290', { ...ANY_TEMPERATURE, ...UNCONFIRMED_REFRIGERANT }),
  ...shareCode('K KT', defineRefrigerantCode('R-600a', LOW)),
  D: defineRefrigerantCode('R-22', HIGH),
  ...shareCode('BM CM', defineRefrigerantCode('R-22', LOW)),
  ...shareCode('A AT', defineRefrigerantCode('R-12', LOW)),
  B: defineRefrigerantCode('R-12', ANY_TEMPERATURE),
};

const MAX_SMALL_DISPLACEMENT_CC = 15;

/** Separators are removed before a field is read, so the `85` of these small series is 8.5 cm³. */
const SMALL_DISPLACEMENT_FIELD = definePatternField(SIZE, /[2-9]|[1-9]\d|1[0-5]\d/, (text) => {
  const spelling = Number(text) > MAX_SMALL_DISPLACEMENT_CC ? `${text.slice(0, -1)}.${text.slice(-1)}` : text;
  return { meaning: `${spelling} cc`, spelling };
});
/** A twin names the displacement of both its compressors: `SC18/18CL`. */
const LARGE_DISPLACEMENT_FIELD = definePatternField(SIZE, /[1-3]\d|[12]\d[12]\d/, (text) => {
  if (text.length === 2) return { meaning: `${text} cc` };
  const size = text.slice(2);
  return text.startsWith(size) ? { meaning: 'Twin', spelling: `${size}/${size}`, isTandem: true } : null;
});

/** Defines `SC18CLX.2`: series, size, refrigerant and application, starting torque, generation. It has no voltage. */
function defineFormat(
  familyPattern: RegExp,
  sizeField: ModelField,
  refrigerantCodes = REFRIGERANT_CODES,
): FormatDefinition {
  return {
    type: 'reciprocating',
    minimumFieldCount: 3,
    isPermissive: true,
    fields: [
      definePatternField(FAMILY, familyPattern, (text) => ({
        meaning: 'Recip',
        familyGroup: text.slice(0, 2),
        ...(/^BD|V$/.test(text) && INVERTER),
      })),
      sizeField,
      defineCodeField(REFRIGERANT, refrigerantCodes),
      defineCodeField(
        { label: 'Starting torque', presence: 'optional' },
        {
          K: { meaning: 'Low torque', startingTorque: 'low' },
          X: { meaning: 'High torque', startingTorque: 'high' },
        },
      ),
      definePatternField(SUFFIX, /[1-4]/, (text) => ({ meaning: `Series ${text}`, spelling: `.${text}` })),
    ],
  };
}

export const SECOP: BrandNomenclature = {
  name: 'Secop',
  aliases: ['danfoss'],
  defineFormats: () => [
    defineFormat(/[TN][LF][ESYXUV]?|[TN]LES|DL[ESYXUV]|FR|SLV/, SMALL_DISPLACEMENT_FIELD),
    // With any other refrigerant letter, FF is Embraco's.
    defineFormat(/FF/, SMALL_DISPLACEMENT_FIELD, R134A_UNIVERSAL),
    defineFormat(/SCE?|GS/, LARGE_DISPLACEMENT_FIELD),
    defineFormat(/PLE?|BD/, defineSizeField(/[2358][05]/)),
  ],
};
