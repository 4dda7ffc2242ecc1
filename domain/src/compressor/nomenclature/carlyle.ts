import {
  ELECTRICAL,
  FAMILY,
  SIZE,
  UNCONFIRMED_VOLTAGE,
  UNLISTED_CODE,
  defineCodeField,
  defineOpaqueMotorField,
  definePatternField,
  defineSizeField,
  defineSupplyCode,
  shareCode,
} from './fields';
import type { BrandNomenclature, FieldCode, FormatDefinition, ModelField } from './modelFormat';

// One model runs on many refrigerants, and the refrigerant shifts its range: a 06DR is a freezer compressor on R-507
// and a cooler's on R-134a. The duty letter therefore only narrows the applications.
const LOW_TEMPERATURE: FieldCode = { meaning: 'Low-temp motor', applications: ['low', 'medium', 'high'] };
const MEDIUM_TEMPERATURE: FieldCode = { meaning: 'Medium temp', applications: ['medium', 'high'] };
const DUTY_FIELD = defineCodeField(
  { label: 'Duty' },
  {
    ...shareCode('R Y', LOW_TEMPERATURE),
    ...shareCode('M Z', MEDIUM_TEMPERATURE),
    ...shareCode<FieldCode>('A B C D E F G H J K S T X', {
      meaning: 'A/C motor',
      applications: ['ac', 'high', 'medium'],
    }),
  },
);

const DISPLACEMENTS_CFM = [8, 9, 13, 16, 17, 18, 19, 20, 24, 25, 28, 37, 41, 50, 65, 66, 75, 99];

/** A motor size digit, then the displacement. Spare parts have other digits there: `06EA660137`. */
const SIZE_FIELD = definePatternField(SIZE, /\d{3}/, (text) => {
  const displacementCfm = Number(text.slice(1));
  return DISPLACEMENTS_CFM.includes(displacementCfm) ? { meaning: `${displacementCfm} cfm` } : null;
});

const VOLTS_230 = defineSupplyCode(3, ['208-230']);
const VOLTS_460 = defineSupplyCode(3, ['460']);
const VOLTS_575 = defineSupplyCode(3, ['575']);
const DUAL_VOLTAGE = defineSupplyCode(3, ['208-230', '460']);

/** Defines all that follows the size. Only its voltage code, which `getVoltageText` extracts, belongs to `modelKey`. */
function defineOptionsField(
  pattern: RegExp,
  getVoltageText: (text: string) => string,
  voltages: Record<string, FieldCode>,
): ModelField {
  return definePatternField({ ...ELECTRICAL, presence: 'optional' }, pattern, (text) => {
    const keyText = getVoltageText(text);
    return { ...(voltages[keyText] ?? UNLISTED_CODE), keyText };
  });
}

/** The number does not say whether cylinder unloaders are fitted, so the modulation is unknown. */
function defineFormat(names: string, family: FieldCode, fields: ModelField[]): FormatDefinition {
  return {
    type: 'semi_hermetic',
    minimumFieldCount: fields.length,
    isPermissive: true,
    fields: [defineCodeField(FAMILY, shareCode(names, { ...family, modulation: null })), ...fields],
  };
}

export const CARLYLE: BrandNomenclature = {
  name: 'Carlyle',
  aliases: [],
  defineFormats: () => [
    // 06DR3370DA3650
    defineFormat('06D', { meaning: 'Semi-hermetic' }, [
      DUTY_FIELD,
      SIZE_FIELD,
      defineOptionsField(/\d[A-Z]\w\d\d\w{0,5}/, (text) => text.slice(3, 5), {
        ...shareCode('12 32', VOLTS_230),
        ...shareCode('06 36', VOLTS_460),
        31: VOLTS_575,
      }),
    ]),
    // 06EA250360
    defineFormat('06E', { meaning: 'Semi-hermetic' }, [
      DUTY_FIELD,
      SIZE_FIELD,
      defineOptionsField(/\d\d\w{1,3}/, (text) => text.charAt(0), {
        3: DUAL_VOLTAGE,
        6: VOLTS_460,
        1: VOLTS_575,
      }),
    ]),
    // 06CY337D103
    defineFormat('06CC 06CY', { meaning: 'Compound, freezer', familyGroup: '06C', applications: ['low'] }, [
      SIZE_FIELD,
      defineOptionsField(/[A-Z]\d{3}/, (text) => text.charAt(0), {
        D: VOLTS_230,
        G: VOLTS_460,
        J: VOLTS_575,
        E: DUAL_VOLTAGE,
        F: { ...VOLTS_460, ...UNCONFIRMED_VOLTAGE },
      }),
    ]),
    // 06TRE048
    defineFormat('06TR 06TA', { meaning: 'Screw', familyGroup: '06T' }, [
      defineSizeField(/[A-K][01]\d\d/),
      defineOpaqueMotorField(/[A-Z]\d\w{2,5}/, { presence: 'optional' }),
    ]),
  ],
};
