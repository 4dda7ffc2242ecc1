import {
  AC_DUTY,
  CAPACITY,
  ELECTRICAL,
  FAMILY,
  LOW_DUTY,
  MEDIUM_DUTY,
  REFRIGERANT,
  SUFFIX,
  UNCONFIRMED_VOLTAGE,
  UNLISTED_CODE,
  defineCapacityCode,
  defineCodeField,
  defineMotorField,
  definePatternField,
  defineSeriesField,
  defineSuffixField,
  defineSupplyCode,
  shareCode,
  splitCodes,
  type MotorRow,
} from './fields';
import type { BrandNomenclature, FieldCode, FormatDefinition } from './modelFormat';

const AC_REFRIGERANTS: Record<string, FieldCode> = {
  2: { meaning: 'R-22', refrigerants: ['R-22'] },
  7: { meaning: 'R-407C', refrigerants: ['R-407C'] },
  8: { meaning: 'R-410A', refrigerants: ['R-410A'] },
  9: { meaning: 'R-22, R-407C', refrigerants: ['R-22', 'R-407C'] },
};
const REFRIGERATION_REFRIGERANTS: Record<string, FieldCode> = {
  2: { meaning: 'R-22', refrigerants: ['R-22'] },
  6: { meaning: 'R-404A', refrigerants: ['R-404A'] },
};

/** Refrigeration models deliver only 61-86% of their number, so it is a size and not a capacity. */
type ApplicationRow = [
  letter: string,
  code: FieldCode,
  refrigerants: Record<string, FieldCode>,
  number: 'capacity' | 'size',
  commonElectricalCodes: string,
];

const APPLICATIONS: ApplicationRow[] = [
  ['H', { ...AC_DUTY, meaning: 'A/C' }, AC_REFRIGERANTS, 'capacity', 'ABC DBL DBD DBE DBV DPD DPE'],
  [
    'T',
    { ...AC_DUTY, meaning: '2-stage A/C', modulation: 'two_stage' },
    AC_REFRIGERANTS,
    'capacity',
    'BBC CBC',
  ],
  [
    'M',
    { ...MEDIUM_DUTY, meaning: 'Medium temp' },
    REFRIGERATION_REFRIGERANTS,
    'size',
    'BBC DBL DBD DBV DBE',
  ],
  ['L', { ...LOW_DUTY, meaning: 'Low temp' }, REFRIGERATION_REFRIGERANTS, 'size', 'BBC DBL DBD DBV DBE'],
];

const RECIPROCATING: FieldCode = { meaning: 'Recip' };
const SCROLL: FieldCode = { meaning: 'Scroll', type: 'scroll' };
const TYPE_FIELD = defineCodeField(
  { label: 'Type', isCritical: false },
  { A: RECIPROCATING, B: RECIPROCATING, G: RECIPROCATING, J: RECIPROCATING, C: SCROLL, R: SCROLL },
);

const SINGLE_PHASE_VOLTAGES = { C: defineSupplyCode(1, ['208-230']), ...shareCode('H K Y', UNLISTED_CODE) };
const THREE_PHASE_VOLTAGES = {
  D: defineSupplyCode(3, ['208-230']),
  L: defineSupplyCode(3, ['208-230']),
  E: defineSupplyCode(3, ['460']),
  V: defineSupplyCode(3, ['460']),
  F: defineSupplyCode(3, ['575'], [], UNCONFIRMED_VOLTAGE),
};
const MOTORS: MotorRow[] = [
  ['AB BB CB', SINGLE_PHASE_VOLTAGES, { usesRunCapacitor: true }],
  ['DB DP DR FB FP FR', THREE_PHASE_VOLTAGES, {}],
  ['GB GP GR', THREE_PHASE_VOLTAGES, { modulation: 'two_stage' }],
];
const ELECTRICAL_FIELD = defineMotorField(ELECTRICAL, MOTORS);

function defineApplicationFormat([
  letter,
  code,
  refrigerants,
  number,
  commonElectricalCodes,
]: ApplicationRow): FormatDefinition {
  return {
    type: 'reciprocating',
    minimumFieldCount: 5,
    fields: [
      defineCodeField(FAMILY, { [letter]: code }),
      defineCodeField(REFRIGERANT, refrigerants),
      defineSeriesField(/[\dA-ENR]/),
      TYPE_FIELD,
      // Two digits, then the count of zeros, or a letter for thousands: 423 and 42B are 42,000.
      definePatternField(CAPACITY, number === 'capacity' ? /\d\d[2345ABCQU]/ : /\d\d[23]/, (text) => {
        // In a two-stage model, a last 4 or 5 is no count of zeros: T29A384 is a residential size.
        if (text.endsWith('5') || (letter === 'T' && text.endsWith('4'))) return UNLISTED_CODE;
        const value = Number(text.slice(0, 2)) * 10 ** (Number(text.charAt(2)) || 3);
        if (value < 4_000 || value > 320_000) return null;
        return number === 'capacity' ? defineCapacityCode(value) : { meaning: `Size ${text}` };
      }),
      { ...ELECTRICAL_FIELD, commonCodes: splitCodes(commonElectricalCodes) },
      defineSuffixField(/[A-FHKP]/),
      defineCodeField(
        { ...SUFFIX, isAnnotation: true },
        { R: { meaning: 'Rotalock' }, S: { meaning: 'Sweat' } },
      ),
    ],
  };
}

export const BRISTOL: BrandNomenclature = {
  name: 'Bristol',
  aliases: [],
  defineFormats: () => APPLICATIONS.map(defineApplicationFormat),
};
