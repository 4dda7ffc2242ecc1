import {
  AC_DUTY,
  CAPACITY,
  DIGIT,
  ELECTRICAL,
  FAMILY,
  UNCONFIRMED_REFRIGERANT,
  UNCONFIRMED_SUPPLY,
  defineCapacityCode,
  defineCodeField,
  definePatternField,
  defineSuffixField,
  defineSupplyCode,
  splitCodes,
} from './fields';
import type { BrandNomenclature, FieldCode, ModelFacts, ModelField } from './modelFormat';

type FamilyRow = [names: string, refrigerant: string, facts: ModelFacts];

const SCROLL_FAMILIES: FamilyRow[] = [
  ['AB AP AQ AR', 'R-410A', UNCONFIRMED_REFRIGERANT],
  ['YB YP YQ YR', 'R-454B', UNCONFIRMED_REFRIGERANT],
];
const ROTARY_FAMILIES: FamilyRow[] = [
  ['QP', 'R-22', {}],
  ['QA QK QJ QV', 'R-22', UNCONFIRMED_REFRIGERANT],
  ['GA GK GJ GP GV GKS GJS GPS GKT GJT GPT', 'R-410A', UNCONFIRMED_REFRIGERANT],
];

const SCROLL_SERIES: Record<string, FieldCode> = {
  A: { meaning: 'Single stage' },
  B: { meaning: 'Single stage' },
  G: { meaning: 'Single stage' },
  H: { meaning: 'Single stage' },
  M: { meaning: 'Two stage', modulation: 'two_stage' },
};

const INVERTER: FieldCode = { meaning: 'Inverter motor', modulation: 'inverter', usesRunCapacitor: false };
const MOTOR_FIELDS: ModelField[] = [
  defineCodeField(
    { ...ELECTRICAL, commonCodes: splitCodes('K R W') },
    {
      K: defineSupplyCode(1, ['208-230'], [], { ...UNCONFIRMED_SUPPLY, usesRunCapacitor: true }),
      P: defineSupplyCode(1, [], ['220-240'], { ...UNCONFIRMED_SUPPLY, usesRunCapacitor: true }),
      C: defineSupplyCode(1, ['115'], [], { ...UNCONFIRMED_SUPPLY, usesRunCapacitor: true }),
      R: defineSupplyCode(3, ['208-230'], [], UNCONFIRMED_SUPPLY),
      W: defineSupplyCode(3, ['460'], [], UNCONFIRMED_SUPPLY),
      D: INVERTER,
      M: INVERTER,
    },
  ),
  defineSuffixField([['ABCDMT'], ['ABCDMT', 'ABCDEFG']]),
];

function defineFamilyField(typeName: string, rows: FamilyRow[]): ModelField {
  const entries = rows.flatMap(([names, refrigerant, facts]) => {
    const code = { ...AC_DUTY, ...facts, meaning: `${typeName} ${refrigerant}`, refrigerants: [refrigerant] };
    return splitCodes(names).map((name) => [name, code] as const);
  });
  return defineCodeField(FAMILY, Object.fromEntries(entries));
}

export const LG: BrandNomenclature = {
  name: 'LG',
  aliases: [],
  defineFormats: () => [
    {
      type: 'scroll',
      minimumFieldCount: 3,
      fields: [
        defineFamilyField('Scroll', SCROLL_FAMILIES),
        defineCodeField({ label: 'Series', commonCodes: splitCodes('A G M') }, SCROLL_SERIES),
        definePatternField(CAPACITY, [['0', '12345678', DIGIT]], (text) =>
          defineCapacityCode(Number(text) * 1_000),
        ),
        ...MOTOR_FIELDS,
      ],
    },
    {
      type: 'rotary',
      minimumFieldCount: 3,
      fields: [
        defineFamilyField('Rotary', ROTARY_FAMILIES),
        definePatternField({ label: 'Size' }, [['012345', DIGIT, DIGIT]], (text) => ({
          meaning: `${Number(text) / 10} cc`,
        })),
        ...MOTOR_FIELDS,
      ],
    },
  ],
};
