import {
  AC_DUTY,
  APPLICATION,
  ELECTRICAL,
  FAMILY,
  HIGH_DUTY,
  INVERTER,
  LOW_DUTY,
  REFRIGERANT,
  SIZE,
  SUFFIX,
  UNCONFIRMED_REFRIGERANT,
  defineCodeField,
  definePatternField,
  defineRefrigerantCode,
  defineSizeField,
  defineSuffixField,
  defineSupplyCode,
  shareCode,
  splitCodes,
} from './fields';
import type { BrandNomenclature, FieldCode, FormatDefinition, ModelFacts, ModelField } from './modelFormat';

const R12 = defineRefrigerantCode('R-12');
const R22 = defineRefrigerantCode('R-22');
const R134A = defineRefrigerantCode('R-134a');
const R404A = defineRefrigerantCode('R-404A');
const R290 = defineRefrigerantCode('R-290', UNCONFIRMED_REFRIGERANT);
const R600A = defineRefrigerantCode('R-600a', UNCONFIRMED_REFRIGERANT);

const MEDIUM_OR_HIGH: FieldCode = { ...HIGH_DUTY, meaning: 'Medium, high', applications: ['high', 'medium'] };
const LOW_OR_MEDIUM: ModelFacts = { ...LOW_DUTY, applications: ['low', 'medium'] };
const ANY_TEMPERATURE: ModelFacts = { ...LOW_DUTY, applications: ['low', 'medium', 'high'] };

/** The model has no voltage; distributors append this digit to their part number. */
const VOLTAGE_DIGIT = defineCodeField(
  { ...ELECTRICAL, presence: 'optional', isAnnotation: true },
  { 1: defineSupplyCode(1, ['115']), 2: defineSupplyCode(1, ['208-230']) },
);

/** What follows the series in `NEK6213GK`. The size approximates capacity only within 20%, so it yields none. */
const ASPERA_FIELDS: ModelField[] = [
  defineCodeField(APPLICATION, {
    1: { ...LOW_DUTY, meaning: 'Low temp', startingTorque: 'low' },
    2: { ...LOW_DUTY, meaning: 'Low temp', startingTorque: 'high' },
    3: { meaning: 'Low, medium', applications: ['low', 'medium'], isRare: true },
    5: { ...MEDIUM_OR_HIGH, startingTorque: 'low' },
    6: { ...MEDIUM_OR_HIGH, startingTorque: 'high' },
    7: { ...AC_DUTY, meaning: 'A/C' },
    9: { ...MEDIUM_OR_HIGH, startingTorque: 'high', ratingPoint: null },
  }),
  defineSizeField(/[12][1-9]\d/),
  defineCodeField(
    { ...REFRIGERANT, commonCodes: splitCodes('GK Z E U GJ F') },
    {
      GK: R404A,
      GJ: R404A,
      GS: { ...R404A, ...UNCONFIRMED_REFRIGERANT },
      Z: R134A,
      E: R22,
      F: R22,
      U: R290,
      Y: R600A,
    },
  ),
  defineSuffixField(/V/),
  VOLTAGE_DIGIT,
  defineCodeField(
    { ...SUFFIX, isAnnotation: true },
    {
      CSIR: { meaning: 'Motor type', usesRunCapacitor: false },
      RSIR: { meaning: 'Motor type', usesRunCapacitor: false },
      CSR: { meaning: 'Motor type', usesRunCapacitor: true },
      PSC: { meaning: 'Motor type', usesRunCapacitor: true },
    },
  ),
];

/** The letters after the size in `FFI12HBX`: refrigerant, application and starting torque. */
const LETTER_CODES: Record<string, FieldCode> = {
  HBX: { ...R134A, ...ANY_TEMPERATURE, startingTorque: 'high' },
  HBK: { ...R134A, ...ANY_TEMPERATURE, startingTorque: 'low' },
  HAX: { ...R134A, ...LOW_OR_MEDIUM, startingTorque: 'high' },
  HAK: { ...R134A, ...LOW_OR_MEDIUM, startingTorque: 'low' },
  HHR: { ...R134A, ...ANY_TEMPERATURE },
  HER: { ...R134A, ...LOW_DUTY },
  HLR: { ...R134A, ...LOW_DUTY },
  HLP: { ...R134A, ...LOW_DUTY },
  HNR: { ...R134A, ...LOW_DUTY },
  UAX: { ...R290, ...LOW_OR_MEDIUM, startingTorque: 'high' },
  BX: { ...R12, ...ANY_TEMPERATURE, startingTorque: 'high' },
  BK: { ...R12, ...ANY_TEMPERATURE, startingTorque: 'low' },
  ER: { ...R12, ...LOW_DUTY },
};
const REFRIGERANTS_BY_LETTER: Record<string, FieldCode> = { H: R134A, C: R600A, U: R290 };

/** Of three letters that are not in `LETTER_CODES`, such as `HDR`, the first still names the refrigerant. */
function decodeLetters(text: string): FieldCode | null {
  const refrigerant = REFRIGERANTS_BY_LETTER[text.charAt(0)];
  return (
    LETTER_CODES[text] ??
    (refrigerant ? { ...refrigerant, applications: ANY_TEMPERATURE.applications, isRare: true } : null)
  );
}

const LETTER_FIELDS: ModelField[] = [
  definePatternField(
    { ...REFRIGERANT, commonCodes: splitCodes('HBX HBK HAX HAK HER HHR BX BK ER') },
    /[HCU][ABDEHJLNS][CKPRTX]|B[XK]|ER/,
    decodeLetters,
  ),
  defineSuffixField(/W/),
  VOLTAGE_DIGIT,
];

const DECIMAL_SIZE = defineCodeField(
  SIZE,
  Object.fromEntries(
    splitCodes('6 7.5 8.5 10 11.5 12').map((spelling) => [
      spelling.replace('.', ''),
      { meaning: `Size ${spelling}`, spelling },
    ]),
  ),
);
const INTEGER_SIZE = definePatternField(SIZE, /[2-9]\d|1[0-6][05]/, (text) => ({
  meaning: `Size ${text}`,
  isRare: Number(text) % 5 !== 0,
}));

type SeriesRow = [names: string, rareNames: string, fields: ModelField[], minimumFieldCount: number];

const SERIES_ROWS: SeriesRow[] = [
  ['NE NEK NEU NT NTU NJ NJX NB EMT EMX', 'NEX NTX NBT NBU NBY EMC EMY EMU EHU', ASPERA_FIELDS, 3],
  ['FF FFI', 'FFC FFV', [DECIMAL_SIZE, ...LETTER_FIELDS], 3],
  [
    'FFU FFUS EM EMI EMIS EG EGAS',
    'FFC FG FGS FGU EMC EMIE EMR EMT EMU EMX EMY EMYE EMZ EGU EGX EGY EGYS EGZ EGZS EM2C EM2P EM2S EM2U EM2X EM2Y EM2Z EM3D EM3U EM3Y EM3Z',
    [INTEGER_SIZE, ...LETTER_FIELDS],
    3,
  ],
];

function defineSeriesFormat([names, rareNames, fields, minimumFieldCount]: SeriesRow): FormatDefinition {
  const familyField = defineCodeField(FAMILY, {
    ...shareCode(names, { meaning: 'Recip' }),
    ...shareCode(rareNames, { meaning: 'Recip', isRare: true }),
  });
  return { type: 'reciprocating', minimumFieldCount, fields: [familyField, ...fields] };
}

/**
 * Defines `J9238GK`. One letter and four digits is a common part number, so these need their refrigerant code, and a
 * dropped or extra character is repaired only beside the brand's name.
 */
function defineOneLetterFormats(): FormatDefinition[] {
  const format = defineSeriesFormat(['J T E', 'B', ASPERA_FIELDS, 4]);
  return [
    { ...format, isPermissive: true },
    { ...format, requiresBrandName: true },
  ];
}

/** Defines the variable-speed refrigerator compressors: `VEGY7H`. */
function defineInverterFormat(): FormatDefinition {
  const family: FieldCode = {
    ...INVERTER,
    ...LOW_OR_MEDIUM,
    ...UNCONFIRMED_REFRIGERANT,
    meaning: 'Inverter',
  };
  return {
    type: 'reciprocating',
    minimumFieldCount: 3,
    isPermissive: true,
    fields: [
      definePatternField(FAMILY, /VE[MGS][A-Z]/, () => family),
      defineSizeField(/[3-9]|1[01]/),
      defineCodeField(REFRIGERANT, REFRIGERANTS_BY_LETTER),
    ],
  };
}

export const EMBRACO: BrandNomenclature = {
  name: 'Embraco',
  aliases: ['aspera'],
  defineFormats: () => [
    ...SERIES_ROWS.map(defineSeriesFormat),
    ...defineOneLetterFormats(),
    defineInverterFormat(),
  ],
};
