import {
  CAPACITY,
  ELECTRICAL,
  SERIES,
  UNCONFIRMED_SUPPLY,
  defineCapacityCode,
  defineCodeField,
  definePatternField,
  defineSuffixField,
  defineSupplyCode,
  splitCodes,
} from '../fields';
import type { FormatDefinition, ModelField } from '../modelFormat';

const VOLTAGE_FIELD = defineCodeField(
  { ...ELECTRICAL, label: 'Voltage', hyphenAfter: /\d$/ },
  {
    1: defineSupplyCode(1, ['208-230'], [], { usesRunCapacitor: true }),
    2: defineSupplyCode(3, ['208-230']),
    3: defineSupplyCode(3, ['200-230']),
    4: defineSupplyCode(3, ['460'], ['400']),
    5: defineSupplyCode(1, [], ['220-240'], UNCONFIRMED_SUPPLY),
    6: defineSupplyCode(3, [], ['230'], UNCONFIRMED_SUPPLY),
    7: defineSupplyCode(3, ['575'], [], UNCONFIRMED_SUPPLY),
    9: defineSupplyCode(3, ['380'], [], UNCONFIRMED_SUPPLY),
  },
);

/** The approval index is on the plate (`SM090S4VC`) and not in the order form (`SM090-4VI`). */
export const APPROVAL_INDEX = definePatternField(
  { ...SERIES, presence: 'optional', isCritical: true },
  /[ABCST]/,
  (text) => ({
    meaning: `Series ${text}`,
    keyText: '',
  }),
);

/** Defines a three-digit size between the first and last of `commonSizes`. Without `btuhPerUnit` it is no capacity. */
export function defineRangeField(commonSizes: string, btuhPerUnit?: number): ModelField {
  const commonCodes = splitCodes(commonSizes);
  return definePatternField({ ...CAPACITY, commonCodes }, /\d{3}/, (text) => {
    if (text < commonSizes.slice(0, 3) || text > commonSizes.slice(-3)) return null;
    const code = btuhPerUnit
      ? defineCapacityCode(Number(text) * btuhPerUnit)
      : { meaning: `Size ${Number(text)}` };
    // Another size is Danfoss's only when a voltage digit follows: `SH356` alone begins a Highly rotary.
    return commonCodes.includes(text) ? code : { ...code, followedBy: /^[A-Z]?\d/ };
  });
}

/** Defines a fixed-speed model: `frameFields`, a voltage digit and a suffix. */
export function defineFormat(
  type: FormatDefinition['type'],
  frameFields: ModelField[],
  commonVoltageCodes: string,
  suffixPattern: RegExp,
): FormatDefinition {
  const voltageField = { ...VOLTAGE_FIELD, commonCodes: splitCodes(commonVoltageCodes) };
  return {
    type,
    minimumFieldCount: 2,
    fields: [...frameFields, voltageField, defineSuffixField(suffixPattern)],
  };
}
