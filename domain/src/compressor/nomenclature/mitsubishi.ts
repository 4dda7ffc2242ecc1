import {
  AC_DUTY,
  FAMILY,
  INVERTER,
  UNCONFIRMED_REFRIGERANT,
  defineAcFamilyCode,
  defineDisplacementField,
  defineOpaqueMotorField,
  definePatternField,
  defineSizeField,
} from './fields';
import type { BrandNomenclature, FormatDefinition, ModelFacts, ModelField } from './modelFormat';

const REFRIGERANTS_BY_SECOND_LETTER: Record<string, string> = { N: 'R-410A', V: 'R-32', H: 'R-22' };

const INVERTER_MOTOR_FIELD = defineOpaqueMotorField(/F\w{0,6}/);
const TWO_DIGIT_SIZE_FIELD = defineSizeField(/[2-9]\d/);

function defineFormat(
  type: 'rotary' | 'scroll',
  familyPattern: RegExp,
  facts: ModelFacts,
  fields: ModelField[],
): FormatDefinition {
  const typeName = type === 'rotary' ? 'Rotary' : 'Scroll';
  const familyField = definePatternField(FAMILY, familyPattern, (text) => {
    const refrigerant = REFRIGERANTS_BY_SECOND_LETTER[text.charAt(1)];
    return refrigerant
      ? defineAcFamilyCode(typeName, refrigerant, facts)
      : { ...AC_DUTY, ...facts, meaning: typeName };
  });
  return { type, minimumFieldCount: 3, isPermissive: true, fields: [familyField, ...fields] };
}

export const MITSUBISHI: BrandNomenclature = {
  name: 'Mitsubishi',
  aliases: ['siam', 'melco'],
  defineFormats: () => [
    // SNB220FBGMT
    defineFormat('rotary', /[KST][NVPBE]B/, INVERTER, [
      defineDisplacementField(/[0-3]\d\d/),
      INVERTER_MOTOR_FIELD,
    ]),
    // LNB42FSCMC
    defineFormat('rotary', /[LM][NVPB]B/, INVERTER, [TWO_DIGIT_SIZE_FIELD, INVERTER_MOTOR_FIELD]),
    // ANB52FKRMT
    defineFormat('scroll', /[ABDH][NV]B|A[DEGP]B/, INVERTER, [TWO_DIGIT_SIZE_FIELD, INVERTER_MOTOR_FIELD]),
    // RH207VHAT
    defineFormat('rotary', /[RPN][HNE]/, UNCONFIRMED_REFRIGERANT, [
      defineSizeField(/\d{2,3}/),
      defineOpaqueMotorField(/[NVWY][A-Z]{3,4}/),
    ]),
  ],
};
