import { COPELAND_FAMILIES, CR, type CopelandFamily } from './copelandFamilies';
import {
  AC_DUTY,
  ANY_TEXT,
  CAPACITY,
  DIGIT,
  ELECTRICAL,
  FAMILY,
  SERIES,
  UNCONFIRMED_REFRIGERANT,
  UNCONFIRMED_VOLTAGE,
  defineCapacityCode,
  defineCodeField,
  defineMotorField,
  definePatternField,
  defineSeriesField,
  defineSuffixField,
  defineSupplyCode,
  splitCodes,
  type MotorRow,
} from './fields';
import type { BrandNomenclature, FieldCode, ModelFacts, ModelField, FormatDefinition } from './modelFormat';

const MULTIPLIERS: Record<string, number> = { C: 100, K: 1_000, L: 1_000, M: 10_000 };
const MIN_LARGE_SCROLL_BTUH = 100_000;
const SERIES_CHARACTERS = '12345678ACFQWX';

const SINGLE_PHASE_VOLTAGES: Record<string, FieldCode> = {
  A: defineSupplyCode(1, ['115'], ['100']),
  V: defineSupplyCode(1, ['208-230'], ['200']),
  J: defineSupplyCode(1, ['265'], ['220-240']),
  B: defineSupplyCode(1, ['230']),
  H: defineSupplyCode(1, ['208'], [], UNCONFIRMED_VOLTAGE),
  Z: defineSupplyCode(1, [], ['220-240'], UNCONFIRMED_VOLTAGE),
};
const THREE_PHASE_VOLTAGES: Record<string, FieldCode> = {
  5: defineSupplyCode(3, ['200-230'], ['200-220']),
  C: defineSupplyCode(3, ['208-230'], ['200-220']),
  D: defineSupplyCode(3, ['460'], ['380-420']),
  K: defineSupplyCode(3, ['208-230', '460']),
  E: defineSupplyCode(3, ['575'], ['500'], UNCONFIRMED_VOLTAGE),
  7: defineSupplyCode(3, ['380'], [], UNCONFIRMED_VOLTAGE),
  M: defineSupplyCode(3, [], ['380-420'], UNCONFIRMED_VOLTAGE),
};

const THREE_PHASE_SCROLL_MOTORS: MotorRow = ['TF TW TE TS', THREE_PHASE_VOLTAGES, {}];
const SCROLL_MOTORS: MotorRow[] = [
  ['PF', SINGLE_PHASE_VOLTAGES, { usesRunCapacitor: true }],
  THREE_PHASE_SCROLL_MOTORS,
];
const RECIPROCATING_MOTORS: MotorRow[] = [
  ['PF PA', SINGLE_PHASE_VOLTAGES, { usesRunCapacitor: true }],
  ['CA CF', SINGLE_PHASE_VOLTAGES, { usesRunCapacitor: true, startingTorque: 'high' }],
  ['IA IF', SINGLE_PHASE_VOLTAGES, { usesRunCapacitor: false, startingTorque: 'high' }],
  ['SA SF', SINGLE_PHASE_VOLTAGES, { usesRunCapacitor: false, startingTorque: 'low' }],
  ['TF TA', THREE_PHASE_VOLTAGES, {}],
];

const ELECTRICAL_CODE = { ...ELECTRICAL, hyphenAfter: ANY_TEXT };
const ELECTRICAL_FIELDS = {
  scroll: defineMotorField(ELECTRICAL_CODE, SCROLL_MOTORS),
  largeScroll: defineMotorField(ELECTRICAL_CODE, [THREE_PHASE_SCROLL_MOTORS]),
  reciprocating: defineMotorField(ELECTRICAL_CODE, RECIPROCATING_MOTORS),
};

// Letters that resemble a digit are excluded, so that `83O` is repaired to `830`.
const BILL_OF_MATERIAL = defineSuffixField([[DIGIT, `${DIGIT}X`, `${DIGIT}ACEFHJKMNPRTUVWXY`]], {
  hyphenAfter: ANY_TEXT,
});

function defineCapacityField(family: CopelandFamily, minimumBtuh: number, maximumBtuh: number): ModelField {
  const defaultMultiplier = family.multipliers.charAt(0);
  const commonCodes = family.commonSizes?.split(' ').map((size) => size + defaultMultiplier);
  const numbers = [
    [DIGIT, DIGIT],
    ['123456789', DIGIT, DIGIT],
  ];
  const shapes = [
    ...(family.requiresMultiplier ? [] : numbers),
    ...numbers.map((digits) => [...digits, family.multipliers]),
  ];
  return definePatternField({ ...CAPACITY, commonCodes }, shapes, (text) => {
    const multiplier = MULTIPLIERS[text.slice(-1)];
    const size = parseInt(text, 10);
    const capacityBtuh = size * (multiplier ?? MULTIPLIERS[defaultMultiplier] ?? 0);
    if (capacityBtuh < minimumBtuh || capacityBtuh > maximumBtuh) return null;
    const code = defineCapacityCode(capacityBtuh);
    const isTerminal = multiplier === undefined;
    return family.hasUnknownRatingRefrigerant
      ? { meaning: code.meaning, isTerminal }
      : { ...code, isTerminal };
  });
}

function defineFamilyFormats([name, family]: [string, CopelandFamily]): FormatDefinition[] {
  const { design: type, seriesCodes = {} } = family;
  const familyField = defineCodeField(FAMILY, { [name]: family });
  const defineFamilySeries = (characters = SERIES_CHARACTERS): ModelField =>
    definePatternField(
      { ...SERIES, commonCodes: splitCodes(family.commonSeries) },
      [[characters + Object.keys(seriesCodes).join('')]],
      (text) => seriesCodes[text] ?? { meaning: `Series ${text}` },
    );
  const oilField = defineCodeField(
    {
      label: 'Oil',
      presence: family.oil === 'Mineral' ? 'optional' : 'usual',
      isCritical: false,
      impliedKeyText: family.oil === 'POE' ? 'E' : undefined,
      commonCodes: Object.keys(family.oilCodes).slice(0, 1),
    },
    family.oilCodes,
  );
  return family.ranges.map(([minimumBtuh, maximumBtuh, commonElectricalCodes, seriesCharacters]) => ({
    type,
    minimumFieldCount: 2,
    fields: [
      familyField,
      defineCapacityField(family, minimumBtuh, maximumBtuh),
      defineFamilySeries(seriesCharacters),
      oilField,
      {
        ...ELECTRICAL_FIELDS[minimumBtuh >= MIN_LARGE_SCROLL_BTUH ? 'largeScroll' : type],
        commonCodes: splitCodes(commonElectricalCodes),
      },
      BILL_OF_MATERIAL,
    ],
  }));
}

/** Hundredths of a horsepower. On a model with POE oil, E replaces the last digit. */
const HORSEPOWER_FIELD = defineCodeField(
  { label: 'Horsepower', hyphenAfter: ANY_TEXT },
  Object.fromEntries(
    splitCodes('0100 0125 0150 0175 0200 0225 0250 0275 0300 0325 0350 0375 0400 0450 0500').flatMap(
      (text) => {
        const meaning = `${Number(text) / 100} hp`;
        return [
          [text, { meaning }],
          [`${text.slice(0, 3)}E`, { ...CR.oilCodes.E, meaning: `${meaning} POE oil` }],
        ];
      },
    ),
  ),
);

/** `CRNQ-0500-TFD-556`: the number is horsepower and encodes no capacity. */
const LEGACY_CR_FORMAT: FormatDefinition = {
  type: 'reciprocating',
  minimumFieldCount: 4,
  fields: [
    defineCodeField(FAMILY, { CR }),
    definePatternField({ label: 'Size' }, [['ABCDEFGHIJKLMNPTZ']], (text) => ({ meaning: `Size ${text}` })),
    defineSeriesField('123456Q'),
    HORSEPOWER_FIELD,
    { ...ELECTRICAL_FIELDS.reciprocating, commonCodes: splitCodes('PFV TF5 TFD PFJ') },
    BILL_OF_MATERIAL,
  ],
};

/** `ZPV0382E-2E9-130`: the number is displacement, and the motor code names a drive, not a line supply. */
const INVERTER: ModelFacts = { ...AC_DUTY, modulation: 'inverter', usesRunCapacitor: false };
const INVERTER_FORMAT: FormatDefinition = {
  type: 'scroll',
  minimumFieldCount: 2,
  fields: [
    defineCodeField(FAMILY, {
      ZPV: { ...INVERTER, meaning: 'Inverter R-410A', refrigerants: ['R-410A'] },
      YAV: { ...INVERTER, ...UNCONFIRMED_REFRIGERANT, meaning: 'Inverter R-454B', refrigerants: ['R-454B'] },
      YPV: { ...INVERTER, ...UNCONFIRMED_REFRIGERANT, meaning: 'Inverter R-32', refrigerants: ['R-32'] },
    }),
    definePatternField({ label: 'Size' }, [['01', DIGIT, DIGIT]], (text) => ({
      meaning: `Size ${Number(text)}`,
    })),
    defineSeriesField(SERIES_CHARACTERS),
    defineCodeField(
      { label: 'Oil' },
      { E: { meaning: 'POE oil', oil: 'POE' }, T: { meaning: 'Oil for R-32' } },
    ),
    definePatternField({ ...ELECTRICAL, hyphenAfter: ANY_TEXT }, [[DIGIT, 'EX', '9']], () => ({
      meaning: 'Drive motor',
    })),
    BILL_OF_MATERIAL,
  ],
};

export const COPELAND: BrandNomenclature = {
  name: 'Copeland',
  aliases: ['emerson'],
  defineFormats: () => [
    ...Object.entries(COPELAND_FAMILIES).flatMap(defineFamilyFormats),
    LEGACY_CR_FORMAT,
    INVERTER_FORMAT,
  ],
};
