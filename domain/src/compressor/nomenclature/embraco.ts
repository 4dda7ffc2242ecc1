import {
  AC_DUTY,
  APPLICATION,
  DIGIT,
  ELECTRICAL,
  FAMILY,
  HIGH_DUTY,
  LOW_DUTY,
  REFRIGERANT,
  SUFFIX,
  UNCONFIRMED_REFRIGERANT,
  defineCodeField,
  definePatternField,
  defineSuffixField,
  defineSupplyCode,
  splitCodes,
} from './fields';
import type { BrandNomenclature, FieldCode, ModelFacts, ModelField } from './modelFormat';

const R12: FieldCode = { meaning: 'R-12', refrigerants: ['R-12'] };
const R22: FieldCode = { meaning: 'R-22', refrigerants: ['R-22'] };
const R134A: FieldCode = { meaning: 'R-134a', refrigerants: ['R-134a'] };
const R404A: FieldCode = { meaning: 'R-404A', refrigerants: ['R-404A'] };
const R290: FieldCode = { meaning: 'R-290', refrigerants: ['R-290'], ...UNCONFIRMED_REFRIGERANT };
const R600A: FieldCode = { meaning: 'R-600a', refrigerants: ['R-600a'], ...UNCONFIRMED_REFRIGERANT };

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
    5: { ...MEDIUM_OR_HIGH, startingTorque: 'low' },
    6: { ...MEDIUM_OR_HIGH, startingTorque: 'high' },
    7: { ...AC_DUTY, meaning: 'A/C' },
    9: { ...MEDIUM_OR_HIGH, startingTorque: 'high', ratingPoint: null },
  }),
  definePatternField({ label: 'Size' }, [['12', '123456789', DIGIT]], (text) => ({
    meaning: `Size ${text}`,
  })),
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
  defineSuffixField([['V']]),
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
const LETTER_FIELDS: ModelField[] = [
  defineCodeField(
    { ...REFRIGERANT, commonCodes: splitCodes('HBX HBK HAX HAK HER HHR BX BK ER') },
    {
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
    },
  ),
  defineSuffixField([['W']]),
  VOLTAGE_DIGIT,
];

const DECIMAL_SIZE = defineCodeField(
  { label: 'Size' },
  Object.fromEntries(
    splitCodes('6 7.5 8.5 10 11.5 12').map((spelling) => [
      spelling.replace('.', ''),
      { meaning: `Size ${spelling}`, spelling },
    ]),
  ),
);
const INTEGER_SIZE = definePatternField(
  { label: 'Size' },
  [
    ['23456789', '05'],
    ['1', '0123456', '05'],
  ],
  (text) => ({
    meaning: `Size ${text}`,
  }),
);

const SERIES_ROWS: [names: string, fields: ModelField[], minimumFieldCount: number][] = [
  ['NE NEK NEU NT NTU NJ NJX NB EMT EMX', ASPERA_FIELDS, 3],
  // One letter and four digits is a common part number, so these need their refrigerant code.
  ['J T E', ASPERA_FIELDS, 4],
  ['FF FFI', [DECIMAL_SIZE, ...LETTER_FIELDS], 3],
  ['FFU EM EMI EG EGAS', [INTEGER_SIZE, ...LETTER_FIELDS], 3],
];

export const EMBRACO: BrandNomenclature = {
  name: 'Embraco',
  aliases: ['aspera'],
  defineFormats: () =>
    SERIES_ROWS.map(([names, fields, minimumFieldCount]) => ({
      type: 'reciprocating',
      minimumFieldCount,
      fields: [
        defineCodeField(
          FAMILY,
          Object.fromEntries(splitCodes(names).map((name) => [name, { meaning: 'Recip' }])),
        ),
        ...fields,
      ],
    })),
};
