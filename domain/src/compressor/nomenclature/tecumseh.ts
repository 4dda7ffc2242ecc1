import type { CompressorType } from '../../schemas';
import {
  AC_DUTY,
  APPLICATION,
  CAPACITY,
  ELECTRICAL,
  FAMILY,
  HIGH_DUTY,
  LOW_DUTY,
  MEDIUM_DUTY,
  REFRIGERANT,
  UNCONFIRMED_REFRIGERANT,
  UNLISTED_CODE,
  defineCapacityCode,
  defineCodeField,
  definePatternField,
  defineRefrigerantCode,
  defineSeriesField,
  defineSuffixField,
  defineSupplyCode,
  shareCode,
  splitCodes,
} from './fields';
import type { BrandNomenclature, FieldCode, FormatDefinition } from './modelFormat';

/** The capacity range rejects a wrong digit count, which would change the capacity tenfold. */
type FamilyRow = [
  names: string,
  type: CompressorType,
  minimumBtuh: number,
  maximumBtuh: number,
  commonVoltageCodes: string,
];

const FAMILIES: FamilyRow[] = [
  ['AE CAE', 'reciprocating', 200, 9_900, 'XA XD AA DS NA'],
  ['AZ', 'reciprocating', 150, 4_000, 'XA XD'],
  ['TH', 'reciprocating', 150, 4_000, 'XA XD'],
  ['TP', 'reciprocating', 300, 5_000, 'XA XD'],
  ['TY', 'reciprocating', 1_000, 17_000, 'XA XD'],
  ['AL', 'reciprocating', 1_000, 17_000, 'DS NA'],
  ['TC TS TW', 'reciprocating', 150, 4_000, 'DS XA'],
  ['AK', 'reciprocating', 1_000, 17_000, 'XA XD XV'],
  ['AJ CAJ', 'reciprocating', 1_000, 26_000, 'XA XD XV'],
  ['AH FH', 'reciprocating', 2_500, 55_000, 'XD XF XT XG'],
  ['AW', 'reciprocating', 2_500, 45_000, 'XN XD XT XG XV'],
  ['AV', 'reciprocating', 4_000, 65_000, 'XN XT XG XH'],
  ['AG', 'reciprocating', 8_000, 85_000, 'XN XT XG XH'],
  ['AB', 'reciprocating', 15_000, 45_000, 'XD XN XT'],
  ['AN', 'reciprocating', 20_000, 170_000, 'XT XG XH'],
  ['SA SF', 'reciprocating', 5_000, 170_000, 'XT XG XH'],
  ['TAJ', 'reciprocating', 1_000, 26_000, 'XT XG'],
  ['TFH TAG', 'reciprocating', 2_500, 85_000, 'XT XG'],
  ['RG HG', 'rotary', 2_000, 14_000, 'XA XD XV'],
  ['RK', 'rotary', 5_000, 20_000, 'XA XD XV'],
  ['VS', 'scroll', 4_000, 90_000, 'NA XT TB XG'],
];
const RARE_FAMILIES = splitCodes('AB TY AL TC TS TW HG');
const TYPE_MEANINGS: Partial<Record<CompressorType, string>> = { rotary: 'Rotary', scroll: 'Scroll' };

const AIR_CONDITIONING: FieldCode = {
  ...AC_DUTY,
  meaning: 'A/C',
  startingTorque: 'low',
  usesRunCapacitor: true,
};
const APPLICATION_FIELD = defineCodeField(APPLICATION, {
  1: { ...LOW_DUTY, meaning: 'Low temp', startingTorque: 'low' },
  2: { ...LOW_DUTY, meaning: 'Low temp', startingTorque: 'high' },
  3: { ...HIGH_DUTY, meaning: 'High temp', startingTorque: 'low' },
  4: { ...HIGH_DUTY, meaning: 'High temp', startingTorque: 'high' },
  5: AIR_CONDITIONING,
  6: { ...MEDIUM_DUTY, meaning: 'Medium temp', startingTorque: 'low' },
  7: { ...MEDIUM_DUTY, meaning: 'Medium temp', startingTorque: 'high' },
  8: { ...AIR_CONDITIONING, ratingPoint: { evaporatingTempF: 49, condensingTempF: null } },
  9: { ...MEDIUM_DUTY, meaning: 'Medium temp', startingTorque: 'high' },
  0: { ...MEDIUM_DUTY, meaning: 'Medium temp', startingTorque: 'low' },
  A: { ...MEDIUM_DUTY, meaning: 'Medium, low', applications: ['medium', 'low'], startingTorque: 'low' },
  X: UNLISTED_CODE,
});
const SCROLL_APPLICATION_FIELD = defineCodeField(APPLICATION, {
  2: { ...LOW_DUTY, meaning: 'Low temp' },
  5: { ...AC_DUTY, meaning: 'A/C' },
  9: { ...MEDIUM_DUTY, meaning: 'Medium temp' },
  G: { meaning: 'Low temp', applications: ['low'] },
});

const REFRIGERANT_FIELD = defineCodeField(REFRIGERANT, {
  E: { meaning: 'R-22', refrigerants: ['R-22'] },
  Y: { meaning: 'R-134a', refrigerants: ['R-134a', 'R-513A'] },
  Z: { meaning: 'R-404A', refrigerants: splitCodes('R-404A R-507A R-407A R-448A R-452A') },
  A: { meaning: 'R-12', refrigerants: ['R-12'] },
  B: { meaning: 'R-410A', refrigerants: ['R-410A'] },
  C: { meaning: 'R-407C', refrigerants: ['R-407C'] },
  W: { meaning: 'R-22, R-407C', refrigerants: ['R-22', 'R-407C'] },
  J: { meaning: 'R-502', refrigerants: ['R-502'] },
  U: { meaning: 'R-290', refrigerants: ['R-290'] },
  ...shareCode('F G H', { ...defineRefrigerantCode('R-22', UNCONFIRMED_REFRIGERANT), isRare: true }),
  ...shareCode('N P T', UNLISTED_CODE),
});

const VOLTAGE_FIELD = defineCodeField(
  { ...ELECTRICAL, label: 'Voltage', hyphenAfter: /^A(E\d|L)/ },
  {
    XA: defineSupplyCode(1, ['115']),
    AA: defineSupplyCode(1, ['115']),
    AB: defineSupplyCode(1, ['115']),
    DS: defineSupplyCode(1, ['115']),
    XL: defineSupplyCode(1, ['115']),
    XB: defineSupplyCode(1, ['230']),
    XC: defineSupplyCode(1, [], ['220-240']),
    XD: defineSupplyCode(1, ['208-230']),
    XN: defineSupplyCode(1, ['208-230']),
    NA: defineSupplyCode(1, ['208-230']),
    XP: defineSupplyCode(1, ['220']),
    XU: defineSupplyCode(1, ['100']),
    XV: defineSupplyCode(1, ['265']),
    XF: defineSupplyCode(3, ['208-230']),
    XT: defineSupplyCode(3, ['200-230']),
    TB: defineSupplyCode(3, ['200-230']),
    XG: defineSupplyCode(3, ['460']),
    XH: defineSupplyCode(3, ['575']),
    FZ: defineSupplyCode(1, [], ['220-240']),
    ...shareCode('ES GS KS CZ GZ HZ KZ TZ', UNLISTED_CODE),
  },
);

/** A European name has a letter before the family: C on a single-phase model (CAJ), T on a three-phase one (TAJ). */
function defineFamilyCode(name: string, type: CompressorType): FieldCode {
  return {
    meaning: TYPE_MEANINGS[type] ?? 'Recip',
    familyGroup: name.slice(-2),
    isRare: RARE_FAMILIES.includes(name),
    ...(/^T../.test(name) && { phase: 3 }),
  };
}

function defineFamilyFormat([
  names,
  type,
  minimumBtuh,
  maximumBtuh,
  commonVoltageCodes,
]: FamilyRow): FormatDefinition {
  return {
    type,
    minimumFieldCount: 4,
    fields: [
      defineCodeField(
        FAMILY,
        Object.fromEntries(splitCodes(names).map((name) => [name, defineFamilyCode(name, type)])),
      ),
      defineSeriesField(/[A-HJKMTZ]/, { presence: 'usual', commonCodes: splitCodes('A B C G') }),
      type === 'scroll' ? SCROLL_APPLICATION_FIELD : APPLICATION_FIELD,
      // The digit count of the capacity, then its two leading digits: 440 is 4,000 Btu/h.
      definePatternField(CAPACITY, /[3-6][1-9]\d/, (text) => {
        const capacityBtuh = Number(text.slice(1)) * 10 ** (Number(text.charAt(0)) - 2);
        return capacityBtuh >= minimumBtuh && capacityBtuh <= maximumBtuh
          ? defineCapacityCode(capacityBtuh)
          : null;
      }),
      REFRIGERANT_FIELD,
      { ...VOLTAGE_FIELD, commonCodes: splitCodes(commonVoltageCodes) },
      defineSuffixField(/\d[A-Z]|\d[A-Z]\d\d/),
      defineSuffixField(/[A-HJ-NPR-Z]\w/, { isAnnotation: true }),
    ],
  };
}

export const TECUMSEH: BrandNomenclature = {
  name: 'Tecumseh',
  aliases: ['hermetique'],
  defineFormats: () => FAMILIES.map(defineFamilyFormat),
};
